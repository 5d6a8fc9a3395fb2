import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Plane } from '../image/layers';
import { type Layer, LAYERS, normalise, patchSize, softmax, STRIP_HEIGHT } from './architecture';
import { createKernel, TILE } from './kernel';
import weightsFile from './weights.bin' with { type: 'file' };

export const WIDEST_STRIP = 1024;
const PAGES = 80;
const BYTES = Float32Array.BYTES_PER_ELEMENT;

/** Where a layer's input or output lies in the kernel's memory, with zeros around it. */
interface Tensor {
  /** The first zero, and the first value. */
  start: number;
  origin: number;
  column: number;
  channels: number;
}

const memory = new WebAssembly.Memory({ initial: PAGES });
const heap = new Float32Array(memory.buffer);
const convolve = createKernel(memory);
/** The heap starts with zeros, for the layers that add nothing to their sums. */
let used = 1024;

function reserve(count: number): number {
  used += count;
  return used - count;
}

function inputOf({ kernel, step, margin, inputs, outputRows }: Layer, width: number): Tensor {
  const column = ((outputRows - 1) * step[1] + kernel[1]) * inputs;
  const start = reserve((width + kernel[0]) * column);
  return {
    start,
    origin: start + margin[0] * column + margin[1] * inputs,
    column,
    channels: inputs,
  };
}

/** Reorders a layer's weights as the kernel reads them. */
function place(layer: Layer, stored: Float16Array): number {
  const [rows, { outputs }] = [patchSize(layer), layer];
  const start = reserve((rows + 1) * outputs);
  for (let first = 0, to = start; first < outputs; first += TILE.channels) {
    for (let row = -1; row < rows; row++) {
      const from = (row < 0 ? rows : row) * outputs + first;
      for (let channel = 0; channel < TILE.channels; channel++) heap[to++] = stored[from + channel];
    }
  }
  return start;
}

function load(): { weights: number[]; tensors: Tensor[] } {
  const file = readFileSync(resolve(import.meta.dir, weightsFile));
  let stored = new Float16Array(new Uint8Array(file).buffer);
  let width = WIDEST_STRIP;
  const [weights, tensors]: [number[], Tensor[]] = [[], []];
  for (const layer of LAYERS) {
    weights.push(place(layer, stored));
    tensors.push(inputOf(layer, width));
    stored = stored.subarray((patchSize(layer) + 1) * layer.outputs);
    width /= layer.step[0];
  }
  const channels = LAYERS.at(-1)!.outputs;
  const start = reserve(width * channels);
  return { weights, tensors: [...tensors, { start, origin: start, column: channels, channels }] };
}

const { weights, tensors } = load();

function runLayer(index: number, inputWidth: number): number {
  const { kernel, step, inputs, outputs, outputRows, kind } = LAYERS[index];
  const [input, output] = [tensors[index], tensors[index + 1]];
  // What a wider strip left here would be taken for this one's margin.
  const end = input.origin + inputWidth * input.column;
  heap.fill(0, end, end + (kernel[0] - 1 - LAYERS[index].margin[0]) * input.column);
  const width = inputWidth / step[0];
  const residual = kind === 'residual';
  for (let x = 0; x < width; x += TILE.columns) {
    for (let y = 0; y < outputRows; y++) {
      const to = output.origin + x * output.column + y * outputs;
      convolve(
        BYTES * (input.start + x * step[0] * input.column + y * step[1] * inputs),
        BYTES * step[0] * input.column,
        kernel[0],
        BYTES * input.column,
        BYTES * kernel[1] * inputs,
        BYTES * weights[index],
        BYTES * to,
        BYTES * output.column,
        BYTES * (to + outputs),
        residual ? BYTES * (input.origin + x * input.column) : 0,
        residual ? BYTES * input.column : 0,
        kind === 'linear' ? -Infinity : 0,
      );
    }
  }
  return width;
}

/** For each frame along the strip, the chance of each class of the alphabet. */
export function characterChances(strip: Plane): Float32Array {
  const levels = normalise(strip);
  const [input, output] = [tensors[0], tensors.at(-1)!];
  for (let x = 0; x < strip.width; x++) {
    heap.set(
      levels.subarray(x * STRIP_HEIGHT, (x + 1) * STRIP_HEIGHT),
      input.origin + x * input.column,
    );
  }
  const columns = LAYERS.reduce((width, _, index) => runLayer(index, width), strip.width);
  return softmax(heap.slice(output.start, output.start + columns * output.column));
}
