import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { type Columns, Workspace } from '../image/convolution';
import type { Plane } from '../image/layers';
import { type Layer, LAYERS, normalise, patchSize, softmax, STRIP_HEIGHT } from './architecture';
import weightsFile from './weights.bin' with { type: 'file' };

export const WIDEST_STRIP = 1024;
/** Values are whole multiples of one over this. They stay under 100, and 256 would fit. */
const UNIT = 128;

/** A layer's input or output, with zeros around it. `start` is its first value. */
interface Tensor extends Columns {
  firstZero: number;
}

const workspace = new Workspace(1_200_000);
const { values } = workspace;

function inputOf({ kernel, step, margin, inputs, outputRows }: Layer, width: number): Tensor {
  const column = ((outputRows - 1) * step[1] + kernel[1]) * inputs;
  const firstZero = workspace.reserve((width + kernel[0]) * column);
  return { firstZero, start: firstZero + margin[0] * column + margin[1] * inputs, step: column };
}

/** Takes the input's width, and returns the output's. */
type Stage = (width: number) => number;

function stageOf(layer: Layer, stored: Float16Array, input: Tensor, output: Columns): Stage {
  const { kernel, step, margin, inputs, outputs, outputRows, kind } = layer;
  const convolve = workspace.compile({
    input: { start: input.firstZero, step: step[0] * input.step },
    rows: { count: outputRows, step: step[1] * inputs },
    runs: { count: kernel[0], step: input.step, length: kernel[1] * inputs },
    channels: outputs,
    output,
    weight: (at, channel) => stored[at * outputs + channel],
    bias: (channel) => UNIT * stored[patchSize(layer) * outputs + channel],
    rectified: kind !== 'linear',
    residue: kind === 'residual' ? input : undefined,
    together: 4,
  });
  return (width) => {
    // What a wider strip left here would be taken for this one's margin.
    const end = input.start + width * input.step;
    values.fill(0, end, end + (kernel[0] - 1 - margin[0]) * input.step);
    convolve(width / step[0]);
    return width / step[0];
  };
}

function load(): { input: Columns; stages: Stage[]; output: Columns } {
  let width = WIDEST_STRIP;
  const inputs = LAYERS.map((layer) => {
    const input = inputOf(layer, width);
    width /= layer.step[0];
    return input;
  });
  const step = LAYERS.at(-1)!.outputs;
  const output = { start: workspace.reserve(width * step), step };
  const file = readFileSync(resolve(import.meta.dir, weightsFile));
  let stored = new Float16Array(new Uint8Array(file).buffer);
  const stages = LAYERS.map((layer, index) => {
    const stage = stageOf(layer, stored, inputs[index], inputs[index + 1] ?? output);
    stored = stored.subarray((patchSize(layer) + 1) * layer.outputs);
    return stage;
  });
  return { input: inputs[0], stages, output };
}

const { input, stages, output } = load();

/** For each frame along the strip, the chance of each class of the alphabet. */
export function characterChances(strip: Plane): Float32Array {
  const levels = normalise(strip);
  for (let x = 0, from = 0; x < strip.width; x++) {
    for (let to = input.start + x * input.step, end = to + STRIP_HEIGHT; to < end; to++) {
      values[to] = Math.round(UNIT * levels[from++]);
    }
  }
  const columns = stages.reduce((width, stage) => stage(width), strip.width);
  const scores = new Float32Array(columns * output.step);
  for (let at = 0; at < scores.length; at++) scores[at] = values[output.start + at] / UNIT;
  return softmax(scores);
}
