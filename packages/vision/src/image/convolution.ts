import { compile } from 'watr';

/** Where something starts in a `Workspace`, and the distance from one column of it to the next. */
export interface Columns {
  start: number;
  step: number;
}

/** Weighted sums of patches of 16-bit values. Places and distances count values. */
export interface Convolution {
  /** The first value of each column's top patch. */
  input: Columns;
  /** The patches under one another in a column. */
  rows: { count: number; step: number };
  /** A patch is several runs of values, each of an even length. */
  runs: { count: number; step: number; length: number };
  /** Each row gives this many sums, a multiple of 8. They are stored row after row. */
  channels: number;
  output: Columns;
  /** Less than `MOST_WEIGHT` either way. `at` counts through the patch. */
  weight(at: number, channel: number): number;
  /** In the units of the output. */
  bias?(channel: number): number;
  /** Negative sums become 0. */
  rectified?: boolean;
  /** Is added to the output last, and laid out like it. */
  residue?: Columns;
  /** How many columns are worked on at once: up to 4 share each load of the weights. */
  together: number;
}

const WEIGHT_BITS = 13;
export const MOST_WEIGHT = 2 ** (15 - WEIGHT_BITS);
const BYTES = Int16Array.BYTES_PER_ELEMENT;
const PAGE_BYTES = 2 ** 16;
/** The values in a vector, and so the channels that are worked on at once. */
const LANES = 8;

const each = (count: number, code: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => code(index)).join('\n');
const get = (name: string): string => `(local.get $${name})`;
const set = (name: string, value: string): string => `(local.set $${name} ${value})`;
const whole = (value: number): string => `(i32.const ${value})`;
const advance = (name: string, values: number): string =>
  set(name, `(i32.add ${get(name)} ${whole(BYTES * values)})`);
const load = (from: string, values: number, kind = 'load'): string =>
  `(v128.${kind} offset=${BYTES * values} ${get(from)})`;
const repeat = (counter: string, times: string, body: string): string =>
  `${set(counter, times)} (loop $${counter} ${body}
    (br_if $${counter} (local.tee $${counter} (i32.sub ${get(counter)} ${whole(1)}))))`;

function sourceOf(convolution: Convolution, weights: number): string {
  const { input, rows, runs, channels, output, rectified, residue, together } = convolution;
  const eachSum = (code: (sum: string, half: number) => string): string =>
    each(together, (column) => each(2, (half) => code(`sum${column}${half}`, half)));
  const pairs = runs.length / 2;
  const unrolled = [4, 3, 2].find((count) => pairs % count === 0) ?? 1;

  // One instruction multiplies two neighbouring values by their weights in four channels.
  const addPair = (pair: number): string => `
    ${each(2, (half) => set(`weights${half}`, load('weight', (2 * pair + half) * LANES)))}
    ${each(together, (column) => {
      const values = set('pair', load('value', column * input.step + 2 * pair, 'load32_splat'));
      return `${values} ${each(2, (half) => {
        const product = `(i32x4.dot_i16x8_s ${get('pair')} ${get(`weights${half}`)})`;
        return set(`sum${column}${half}`, `(i32x4.add ${get(`sum${column}${half}`)} ${product})`);
      })}`;
    })}`;
  const store = (column: number): string => {
    const halves = each(
      2,
      (half) => `(i32x4.shr_s ${get(`sum${column}${half}`)} ${whole(WEIGHT_BITS)})`,
    );
    let sums = `(i16x8.narrow_i32x4_s ${halves})`;
    if (rectified) sums = `(i16x8.max_s ${sums} (v128.const i32x4 0 0 0 0))`;
    if (residue) sums = `(i16x8.add_sat_s ${sums} ${load('residue', column * residue.step)})`;
    return `(v128.store offset=${BYTES * column * output.step} ${get('output')} ${sums})`;
  };
  const addRun = `${repeat(
    'pairs',
    whole(pairs / unrolled),
    `${each(unrolled, addPair)}
      ${advance('value', 2 * unrolled)} ${advance('weight', 2 * LANES * unrolled)}`,
  )} ${advance('value', runs.step - runs.length)}`;
  const row = `
    ${eachSum((sum, half) => set(sum, load('biases', half * LANES)))}
    ${set('weight', get('biases'))} ${advance('weight', 2 * LANES)} ${set('value', get('input'))}
    ${repeat('runs', whole(runs.count), addRun)}
    ${each(together, store)}
    ${advance('input', rows.step)} ${advance('output', channels)} ${advance('residue', channels)}`;
  const tile = `${repeat('rows', whole(rows.count), row)}
    ${advance('input', together * input.step - rows.count * rows.step)}
    ${advance('output', together * output.step - rows.count * channels)}
    ${advance('residue', together * (residue?.step ?? 0) - rows.count * channels)}`;
  // Channels go outermost, so that their weights stay in the nearest cache for all columns.
  const group = `${set('input', whole(BYTES * input.start))}
    ${set('output', get('channel'))} ${advance('output', output.start)}
    ${set('residue', get('channel'))} ${advance('residue', residue?.start ?? 0)}
    ${repeat('tiles', `(i32.div_u ${get('columns')} ${whole(together)})`, tile)}
    ${set('biases', get('weight'))} ${advance('channel', LANES)}`;
  const places = 'groups tiles rows runs pairs channel input value biases weight output residue';
  return `(module (import "env" "memory" (memory 1))
    (func (export "convolve") (param $columns i32)
      ${places.replace(/\w+/g, (name) => `(local $${name} i32)`)}
      (local $pair v128) (local $weights0 v128) (local $weights1 v128)
      ${eachSum((sum) => `(local $${sum} v128)`)}
      ${set('biases', whole(BYTES * weights))}
      ${repeat('groups', whole(channels / LANES), group)}))`;
}

function wholeWeight(weight: number): number {
  const scaled = Math.round(weight * 2 ** WEIGHT_BITS);
  if (Math.abs(scaled) >= 2 ** 15) throw new RangeError(`A weight of ${weight} is too large`);
  return scaled;
}

/**
 * Memory in which convolutions run on vector instructions, which JavaScript lacks. General runtimes
 * cost each worker 100 MB or more.
 */
export class Workspace {
  /** All zeros at first. */
  readonly values: Int16Array;
  private readonly memory: WebAssembly.Memory;
  private used = 0;

  constructor(size: number) {
    this.memory = new WebAssembly.Memory({ initial: Math.ceil((BYTES * size) / PAGE_BYTES) });
    this.values = new Int16Array(this.memory.buffer);
  }

  /** Where `count` values may be kept. */
  reserve(count: number): number {
    const start = this.used;
    this.used += Math.ceil(count / LANES) * LANES;
    return start;
  }

  /** The result works on a number of columns, which is a multiple of `together`. */
  compile(convolution: Convolution): (columns: number) => void {
    const source = sourceOf(convolution, this.placeWeights(convolution));
    const module = new WebAssembly.Module(compile(source) as Uint8Array<ArrayBuffer>);
    const { exports } = new WebAssembly.Instance(module, { env: { memory: this.memory } });
    return exports.convolve as (columns: number) => void;
  }

  /** For each eight channels: their biases in 32 bits, then their weights for each pair of values. */
  private placeWeights({ runs, channels, weight, bias }: Convolution): number {
    const size = runs.count * runs.length;
    const start = this.reserve((size + 2) * channels);
    const scale = 2 ** WEIGHT_BITS;
    for (let first = 0, to = start; first < channels; first += LANES) {
      const biases = new Int32Array(this.memory.buffer, BYTES * to, LANES);
      // The half makes the final shift round to the nearest.
      for (let lane = 0; lane < LANES; lane++)
        biases[lane] = scale * ((bias?.(first + lane) ?? 0) + 0.5);
      to += 2 * LANES;
      for (let at = 0; at < size; at += 2) {
        for (let channel = first; channel < first + LANES; channel++) {
          this.values[to++] = wholeWeight(weight(at, channel));
          this.values[to++] = wholeWeight(weight(at + 1, channel));
        }
      }
    }
    return start;
  }
}
