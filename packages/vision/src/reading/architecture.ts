import type { Plane } from '../image/layers';
import { ALPHABET } from './alphabet';

export const STRIP_HEIGHT = 24;
/** The network gives one frame of character chances for this many columns of a strip. */
export const FRAME_WIDTH = 2;
/** A strip's width is a multiple of this. */
export const COLUMN_GROUP = 16;

/** A convolution. Values are stored by column, then row, then channel. */
export interface Layer {
  kernel: [across: number, down: number];
  step: [across: number, down: number];
  /** Zeros before the first column and row. */
  margin: [across: number, down: number];
  inputs: number;
  outputs: number;
  inputRows: number;
  outputRows: number;
  kind: 'rectified' | 'residual' | 'linear';
}

type Design = Pick<Layer, 'kernel' | 'step' | 'margin' | 'outputs' | 'kind'>;

const CONTEXT: Design = {
  kernel: [3, 1],
  step: [1, 1],
  margin: [1, 0],
  outputs: 160,
  kind: 'residual',
};
const DESIGN: Design[] = [
  { kernel: [6, 6], step: [2, 2], margin: [2, 2], outputs: 24, kind: 'rectified' },
  { kernel: [3, 3], step: [1, 2], margin: [1, 0], outputs: 48, kind: 'rectified' },
  { kernel: [4, 3], step: [2, 2], margin: [1, 0], outputs: 72, kind: 'rectified' },
  { kernel: [3, 3], step: [1, 3], margin: [1, 0], outputs: 160, kind: 'rectified' },
  CONTEXT,
  CONTEXT,
  CONTEXT,
  // Two frames from each column, since narrow letters stand closer than the columns do.
  { kernel: [1, 1], step: [1, 1], margin: [0, 0], outputs: 2 * ALPHABET.length, kind: 'linear' },
];

export const LAYERS = DESIGN.reduce<Layer[]>((layers, design) => {
  const { outputs: inputs, outputRows: inputRows } = layers.at(-1) ?? {
    outputs: 1,
    outputRows: STRIP_HEIGHT,
  };
  return [...layers, { ...design, inputs, inputRows, outputRows: inputRows / design.step[1] }];
}, []);

/** How many values one output sees. A layer's weights are that many rows, and a row of biases. */
export function patchSize({ kernel, inputs }: Layer): number {
  return kernel[0] * kernel[1] * inputs;
}

const LIGHT_RADIUS = 20;
const IGNORED_ROWS = 4;
/** Grey levels. Keeps the grain of blank paper from being stretched into letters. */
const LEAST_CONTRAST = 1.5;

/** The network's input: the strip by columns, with even brightness and contrast along it. */
export function normalise({ data, width }: Plane): Float32Array {
  const sums = new Float64Array(width + 1);
  const squares = new Float64Array(width + 1);
  for (let x = 0; x < width; x++) {
    let [sum, square] = [sums[x], squares[x]];
    for (let y = IGNORED_ROWS; y < STRIP_HEIGHT - IGNORED_ROWS; y++) {
      const level = data[y * width + x];
      sum += level;
      square += level * level;
    }
    sums[x + 1] = sum;
    squares[x + 1] = square;
  }
  const input = new Float32Array(width * STRIP_HEIGHT);
  for (let x = 0; x < width; x++) {
    const from = Math.max(0, x - LIGHT_RADIUS);
    const to = Math.min(width, x + LIGHT_RADIUS);
    const count = (to - from) * (STRIP_HEIGHT - 2 * IGNORED_ROWS);
    const mean = (sums[to] - sums[from]) / count;
    const variance = Math.max(0, (squares[to] - squares[from]) / count - mean * mean);
    const gain = 1 / (Math.sqrt(variance) + LEAST_CONTRAST);
    for (let y = 0; y < STRIP_HEIGHT; y++) {
      input[x * STRIP_HEIGHT + y] = Math.max(-4, Math.min(4, (data[y * width + x] - mean) * gain));
    }
  }
  return input;
}

/** Turns each frame's scores into chances, in place. */
export function softmax(scores: Float32Array): Float32Array {
  const classes = ALPHABET.length;
  for (let start = 0; start < scores.length; start += classes) {
    let best = -Infinity;
    for (let at = start; at < start + classes; at++) if (scores[at] > best) best = scores[at];
    let sum = 0;
    for (let at = start; at < start + classes; at++) {
      const gap = scores[at] - best;
      sum += scores[at] = gap < -16 ? 1e-7 : Math.exp(gap);
    }
    for (let at = start; at < start + classes; at++) scores[at] /= sum;
  }
  return scores;
}
