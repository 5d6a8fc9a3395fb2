import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { Workspace } from '../src/image/convolution';
import { blankPlane } from '../src/image/layers';
import { clamp } from '../src/image/linear';
import { poseOf, project } from '../src/image/pose';
import { seededRandom } from '../src/image/random';
import { samplePlane } from '../src/image/sampling';

const upTo = (max, min = 1) => fc.integer({ min, max });

test('a convolution gives what plain arithmetic does', () => {
  const shapes = fc.record({
    rowCount: upTo(3),
    runCount: upTo(3),
    pairs: upTo(9),
    groups: upTo(3),
    tiles: upTo(3),
    together: upTo(4),
    rectified: fc.boolean(),
    hasResidue: fc.boolean(),
  });
  const check = ({ rowCount, runCount, pairs, groups, tiles, together, rectified, hasResidue }) => {
    const random = seededRandom(pairs);
    const noise = (length, size) => Array.from({ length }, () => size * (2 * random() - 1));
    const [channels, columns] = [8 * groups, tiles * together];
    const rows = { count: rowCount, step: 3 };
    const runs = { count: runCount, step: 31, length: 2 * pairs };
    const workspace = new Workspace(20_000);
    const [input, residue, output] = [31, 75, 80].map((step) => ({
      start: workspace.reserve(1200),
      step,
    }));
    const { values } = workspace;
    values.set(noise(output.start, 200));
    const [weights, biases] = [noise(runCount * runs.length * channels, 1), noise(channels, 100)];
    const weight = (at, channel) => weights[at * channels + channel];
    workspace.compile({
      ...{ input, rows, runs, channels, output, weight, rectified, together },
      bias: (channel) => biases[channel],
      residue: hasResidue ? residue : undefined,
    })(columns);

    for (let column = 0; column < columns; column++) {
      for (let place = 0; place < rowCount * channels; place++) {
        const [row, channel] = [Math.floor(place / channels), place % channels];
        let sum = biases[channel];
        for (let at = 0; at < runCount * runs.length; at++) {
          const inPatch = Math.floor(at / runs.length) * runs.step + (at % runs.length);
          sum +=
            weight(at, channel) *
            values[input.start + column * input.step + row * rows.step + inPatch];
        }
        if (rectified) sum = Math.max(0, sum);
        if (hasResidue) sum += values[residue.start + column * residue.step + place];
        expect(Math.abs(values[output.start + column * output.step + place] - sum)).toBeLessThan(
          0.8,
        );
      }
    }
  };
  fc.assert(fc.property(shapes, check), { seed: 1, numRuns: 30 });
});

test('samples lie where perspective puts them, and the edge repeats beyond the picture', () => {
  const [width, height] = [200, 260];
  const ramps = [(at) => at % width, (at) => Math.floor(at / width)].map((level) => {
    const plane = blankPlane(width, height, 1);
    return { ...plane, data: plane.data.map((_, at) => level(at)) };
  });
  const near = (x, y) => fc.tuple(upTo(x + 30, x - 30), upTo(y + 30, y - 30));
  const corners = fc.tuple(near(10, 10), near(190, 10), near(190, 250), near(10, 250));
  fc.assert(
    fc.property(corners, upTo(300, 16), (card, columns) => {
      const [pose, out] = [poseOf(card), blankPlane(columns, 5, 1)];
      ramps.forEach((plane, axis) => {
        samplePlane(plane, pose, out);
        const strays = out.data.map((level, at) => {
          const place = project(
            pose,
            ((at % columns) + 0.5) / columns,
            (Math.floor(at / columns) + 0.5) / 5,
          );
          return Math.abs(level - clamp(place[axis] - 0.5, 0, [width, height][axis] - 1));
        });
        expect(Math.max(...strays)).toBeLessThan(0.15);
      });
    }),
    { seed: 1 },
  );
});
