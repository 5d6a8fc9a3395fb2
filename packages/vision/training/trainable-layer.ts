import { type Layer, patchSize } from '../src/reading/architecture';
import { mix, multiply, norm } from './blas';
import { bell } from './random';

const MOMENTUM = 0.93;
const DECAY = 0.02;

/** Brings a matrix's singular values near 1 by Newton-Schulz steps, as the Muon optimiser does. */
function orthogonalise(matrix: Float32Array, rows: number, columns: number): Float32Array {
  mix(matrix, 1 / (norm(matrix) + 1e-10), matrix, 0);
  let [current, next] = [matrix, new Float32Array(matrix.length) as Float32Array];
  const gram = new Float32Array(columns ** 2);
  for (let step = 0; step < 5; step++) {
    multiply(gram, current, current, [columns, rows, columns], { turned: 'a' });
    const factor = gram.slice();
    multiply(factor, gram, gram, [columns, columns, columns], { scale: 2.0315, keep: -4.775 });
    for (let at = 0; at < columns; at++) factor[at * (columns + 1)] += 3.4445;
    multiply(next, current, factor, [rows, columns, columns]);
    [current, next] = [next, current];
  }
  return current;
}

/** `runs` holds, three numbers each, where a run lies in the input and in the patches, and its length. */
function gather(runs: Int32Array, input: Float32Array, patches: Float32Array): void {
  for (let run = 0; run < runs.length; run += 3) {
    const from = runs[run];
    const to = runs[run + 1];
    const length = runs[run + 2];
    for (let at = 0; at < length; at++) patches[to + at] = input[from + at];
  }
}

function scatter(runs: Int32Array, input: Float32Array, patches: Float32Array): void {
  for (let run = 0; run < runs.length; run += 3) {
    const to = runs[run];
    const from = runs[run + 1];
    const length = runs[run + 2];
    for (let at = 0; at < length; at++) input[to + at] += patches[from + at];
  }
}

// These two have no branch, which would be mispredicted half of the time.
function keepPositive(sums: Float32Array, out: Float32Array): void {
  for (let at = 0; at < sums.length; at++) out[at] = (sums[at] + Math.abs(sums[at])) * 0.5;
}

function clearWhereNegative(signs: Int32Array, bits: Int32Array): void {
  for (let at = 0; at < signs.length; at++) bits[at] &= ~(signs[at] >> 31);
}

/** One convolution with its gradients, for inputs of a fixed width. */
export class TrainableLayer {
  /** The last row holds the biases. */
  readonly weights: Float32Array;
  readonly outputWidth: number;
  private readonly gradient: Float32Array;
  private readonly velocity: Float32Array;
  private readonly patches: Float32Array;
  private readonly patchGradient: Float32Array;
  private readonly sums: Float32Array;
  private readonly output: Float32Array;
  private readonly inputGradient: Float32Array;
  private readonly shape: [positions: number, patch: number, outputs: number];
  private readonly runs: Int32Array;

  constructor(
    private readonly layer: Layer,
    width: number,
  ) {
    const { kernel, step, margin, inputs, outputs, inputRows, outputRows, kind } = layer;
    this.outputWidth = width / step[0];
    const [positions, patch] = [this.outputWidth * outputRows, patchSize(layer) + 1];
    this.shape = [positions, patch, outputs];
    const spread = (kind === 'rectified' ? 1.3 : 0.4) / Math.sqrt(patch);
    this.weights = new Float32Array(patch * outputs).map(() => spread * bell());
    this.gradient = new Float32Array(patch * outputs);
    this.velocity = new Float32Array(patch * outputs);
    this.patches = new Float32Array(positions * patch).map((_, at) =>
      Number((at + 1) % patch === 0),
    );
    this.patchGradient = new Float32Array(positions * patch);
    this.sums = new Float32Array(positions * outputs);
    this.output = new Float32Array(positions * outputs);
    this.inputGradient = new Float32Array(width * inputRows * inputs);
    const runs: number[] = [];
    for (let position = 0; position < positions; position++) {
      const left = Math.floor(position / outputRows) * step[0] - margin[0];
      const top = (position % outputRows) * step[1] - margin[1];
      const [first, last] = [Math.max(0, top), Math.min(inputRows, top + kernel[1])];
      for (let x = Math.max(0, left); x < Math.min(width, left + kernel[0]); x++) {
        const to = position * patch + ((x - left) * kernel[1] + first - top) * inputs;
        runs.push((x * inputRows + first) * inputs, to, (last - first) * inputs);
      }
    }
    this.runs = Int32Array.from(runs);
  }

  forward(input: Float32Array): Float32Array {
    const { patches, runs, sums, output } = this;
    gather(runs, input, patches);
    multiply(sums, patches, this.weights, this.shape);
    if (this.layer.kind === 'linear') return sums;
    keepPositive(sums, output);
    if (this.layer.kind === 'residual') mix(output, 1, input, 1);
    return output;
  }

  /** Adds to the weights' gradient, and returns the input's. Overwrites `outputGradient`. */
  backward(outputGradient: Float32Array): Float32Array {
    const { patchGradient, inputGradient, runs } = this;
    const [positions, patch, outputs] = this.shape;
    if (this.layer.kind === 'residual') inputGradient.set(outputGradient);
    else inputGradient.fill(0);
    if (this.layer.kind !== 'linear') {
      clearWhereNegative(new Int32Array(this.sums.buffer), new Int32Array(outputGradient.buffer));
    }
    multiply(this.gradient, this.patches, outputGradient, [patch, positions, outputs], {
      turned: 'a',
      keep: 1,
    });
    if (this.layer.inputs === 1) return inputGradient;
    multiply(patchGradient, outputGradient, this.weights, [positions, outputs, patch], {
      turned: 'b',
    });
    scatter(runs, inputGradient, patchGradient);
    return inputGradient;
  }

  update(rate: number): void {
    const { weights, gradient, velocity } = this;
    mix(velocity, MOMENTUM, gradient, 1);
    mix(gradient, 1, velocity, MOMENTUM);
    mix(weights, 1 - rate * DECAY, orthogonalise(gradient, this.shape[1], this.shape[2]), -rate);
    gradient.fill(0);
  }
}
