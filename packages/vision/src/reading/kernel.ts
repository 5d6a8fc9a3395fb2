import { compile } from 'watr';

/** The kernel works on this many neighbouring columns and output channels at a time. */
export const TILE = { columns: 4, channels: 8 };

/**
 * Convolves four neighbouring columns at one row. Arguments are byte addresses and distances.
 * A patch is `runs` runs of `runLength` bytes. For each eight channels, `weights` holds the biases
 * and then a row for each value of the patch. A sum is raised to `floor`, then `skip` is added.
 */
export type Convolve = (
  input: number,
  inputStep: number,
  runs: number,
  runStep: number,
  runLength: number,
  weights: number,
  output: number,
  outputStep: number,
  outputEnd: number,
  skip: number,
  skipStep: number,
  floor: number,
) => void;

const get = (name: string): string => `(local.get $${name})`;
const advance = (name: string, by: string | number): string =>
  `(local.set $${name} (i32.add ${get(name)} ${typeof by === 'number' ? `(i32.const ${by})` : get(by)}))`;
const inColumn = (start: string, column: number): string =>
  `(i32.add ${get(start)} (i32.mul ${get(`${start}Step`)} (i32.const ${column})))`;
const eachColumn = (code: (column: number) => string): string => [0, 1, 2, 3].map(code).join('\n');
const eachHalf = (code: (half: number) => string): string => [0, 1].map(code).join('\n');
const eachSum = (code: (sum: string, column: number, half: number) => string): string =>
  eachColumn((column) => eachHalf((half) => code(`sum${column}${half}`, column, half)));

// JavaScript has no vector instructions, and general runtimes cost each worker 100 MB or more.
const SOURCE = `(module
  (import "env" "memory" (memory 1))
  (func (export "convolve")
    (param $input i32) (param $inputStep i32) (param $runs i32) (param $runStep i32)
    (param $runLength i32) (param $weights i32) (param $output i32) (param $outputStep i32)
    (param $outputEnd i32) (param $skip i32) (param $skipStep i32) (param $floor f32)
    (local $run i32) (local $left i32) (local $end i32) (local $value v128)
    ${eachColumn((column) => `(local $at${column} i32)`)}
    ${eachHalf((half) => `(local $weight${half} v128)`)}
    ${eachSum((sum) => `(local $${sum} v128)`)}
    (loop $channels
      ${eachSum((sum, _, half) => `(local.set $${sum} (v128.load offset=${16 * half} ${get('weights')}))`)}
      (local.set $run (i32.const 0))
      (local.set $left ${get('runs')})
      (loop $patch
        ${eachColumn((column) => `(local.set $at${column} (i32.add ${inColumn('input', column)} ${get('run')}))`)}
        (local.set $end (i32.add ${get('at0')} ${get('runLength')}))
        (loop $values
          ${advance('weights', 32)}
          ${eachHalf((half) => `(local.set $weight${half} (v128.load offset=${16 * half} ${get('weights')}))`)}
          ${eachColumn(
            (column) => `(local.set $value (v128.load32_splat ${get(`at${column}`)}))
              ${eachHalf((half) => `(local.set $sum${column}${half} (f32x4.add ${get(`sum${column}${half}`)} (f32x4.mul ${get('value')} ${get(`weight${half}`)})))`)}
              ${advance(`at${column}`, 4)}`,
          )}
          (br_if $values (i32.lt_u ${get('at0')} ${get('end')})))
        ${advance('run', 'runStep')}
        ${advance('left', -1)}
        (br_if $patch ${get('left')}))
      ${eachSum(
        (sum, column, half) => `(v128.store offset=${16 * half} ${inColumn('output', column)}
          (f32x4.add (f32x4.pmax ${get(sum)} (f32x4.splat ${get('floor')}))
            (v128.load offset=${16 * half} ${inColumn('skip', column)})))`,
      )}
      ${advance('weights', 32)}
      ${advance('output', 32)}
      ${advance('skip', 32)}
      (br_if $channels (i32.lt_u ${get('output')} ${get('outputEnd')})))))`;

export function createKernel(memory: WebAssembly.Memory): Convolve {
  const module = new WebAssembly.Module(compile(SOURCE) as Uint8Array<ArrayBuffer>);
  return new WebAssembly.Instance(module, { env: { memory } }).exports.convolve as Convolve;
}
