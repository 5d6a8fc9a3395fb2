import { describe, expect, test } from 'bun:test';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { decodePhoto } from '../src/decode';
import { cropOf, WHOLE } from '../src/live/crop';
import { FRAME_SIDE, outlineOf, readFrame } from '../src/live/frame';
import { Gate } from '../src/live/gate';

async function frameOf(printing, effects = {}) {
  const picture = printing && (await drawPicture(printing.id));
  const photo = await simulatePhoto(picture, { seed: 'table', width: 480, ...effects });
  return readFrame(await decodePhoto(photo, FRAME_SIDE));
}

const { tenDollar, withVariants } = FIXTURES;
const [table, card, moved, blurred, dark, other] = await Promise.all([
  frameOf(null),
  frameOf(tenDollar),
  frameOf(tenDollar, { offCentre: 1, rotation: -9, fill: 0.6 }),
  frameOf(tenDollar, { blur: 9 }),
  frameOf(tenDollar, { darkness: 1 }),
  frameOf(withVariants),
]);

/** Shows each frame for so many milliseconds, and returns what was taken. */
function play(scenes, { every = 70, missed = false } = {}) {
  const gate = new Gate();
  const taken = [];
  let at = 0;
  for (const [frame, ms] of scenes)
    for (const end = at + ms; at < end; at += every)
      if (gate.judge(frame, at) === 'take')
        taken.push({ frame, stretch: Object.assign(gate.take(frame, at), { missed }).stretch });
  return taken;
}

describe.each([
  ['frames', 70],
  ['stills', 450],
])('hands-free on %s', (_, every) => {
  const framesTaken = (...scenes) => play(scenes, { every }).map(({ frame }) => frame);

  test('an empty table and a blurred card are never sent', () => {
    expect(framesTaken([table, 3000], [blurred, 3000])).toHaveLength(0);
  });

  test('a card counts once through blur, darkness and a nudge', () => {
    const scenes = [card, blurred, card, dark, card, moved, card].map((frame) => [frame, 2000]);
    expect(framesTaken(...scenes)).toHaveLength(1);
  });

  test('a second copy counts after the first has left', () => {
    const [first, second] = play(
      [card, table, card].map((frame) => [frame, 1500]),
      { every },
    );
    expect(second.stretch).not.toBe(first.stretch);
  });

  test('the next card of a stack counts without a gap', () => {
    const frames = framesTaken([card, 1000], [other, 1000]);
    expect(frames.map((frame) => [card, other].indexOf(frame))).toEqual([0, 1]);
  });

  test('a card that was not recognized gets one more try', () => {
    expect(play([[card, 9000]], { every, missed: true })).toHaveLength(2);
  });
});

test('a card that only passes by is not sent', () => {
  expect(play([table, card, moved, other, table].map((frame) => [frame, 70]))).toHaveLength(0);
});

test('a card that was scanned by hand is not sent again', () => {
  const gate = new Gate();
  gate.take(card, 0);
  expect([100, 500, 5000].map((at) => gate.judge(card, at))).toEqual(['taken', 'taken', 'taken']);
});

test('the shutter may use the outline only of a card that was just seen at rest', () => {
  const steadyAfter = (frames, ms) => {
    const gate = new Gate();
    for (const [place, frame] of frames.entries()) gate.judge(frame, 100 * place);
    return gate.steadyFrame(100 * (frames.length - 1) + ms);
  };
  expect(steadyAfter([card, card], 100)).toBe(card);
  expect(steadyAfter([card, card], 500)).toBeUndefined();
  for (const last of [other, dark, table])
    expect(steadyAfter([card, card, last], 0)).toBeUndefined();
});

test("the crop leaves out the table, and keeps the place of a slab's label", async () => {
  const frame = await frameOf(tenDollar, { fill: 0.4, offCentre: 0, holder: 'slab' });
  const { x, y, width, height } = cropOf(frame);
  expect(width * height).toBeLessThan(0.5);
  // The simulator centres the slab, which puts the top of its label 126 of 640 pixels down.
  expect(y).toBeLessThan(120 / 640);
  for (const [across, down] of outlineOf(frame)) {
    expect(across).toBeWithin(x, x + width);
    expect(down).toBeWithin(y, y + height);
  }
  expect(cropOf(table)).toEqual(WHOLE);
});
