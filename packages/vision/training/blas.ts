import { dlopen } from 'bun:ffi';

const { cblas_sgemm, cblas_saxpby, cblas_snrm2 } = dlopen(
  process.env.OPENBLAS ?? 'libopenblas.so.0',
  {
    cblas_sgemm: {
      args: [
        'i32',
        'i32',
        'i32',
        'i32',
        'i32',
        'i32',
        'f32',
        'ptr',
        'i32',
        'ptr',
        'i32',
        'f32',
        'ptr',
        'i32',
      ],
    },
    cblas_saxpby: { args: ['i32', 'f32', 'ptr', 'i32', 'f32', 'ptr', 'i32'] },
    cblas_snrm2: { args: ['i32', 'ptr', 'i32'], returns: 'f32' },
  },
).symbols;

const [ROW_MAJOR, AS_IS, TRANSPOSED] = [101, 111, 112];

/** out = scale · a · b + keep · out, for an m by k and a k by n matrix. `turned` is stored transposed. */
export function multiply(
  out: Float32Array,
  a: Float32Array,
  b: Float32Array,
  [m, k, n]: [number, number, number],
  { turned, scale = 1, keep = 0 }: { turned?: 'a' | 'b'; scale?: number; keep?: number } = {},
): void {
  const [turnA, strideA] = turned === 'a' ? [TRANSPOSED, m] : [AS_IS, k];
  const [turnB, strideB] = turned === 'b' ? [TRANSPOSED, k] : [AS_IS, n];
  cblas_sgemm(ROW_MAJOR, turnA, turnB, m, n, k, scale, a, strideA, b, strideB, keep, out, n);
}

/** out = keep · out + scale · other */
export function mix(out: Float32Array, keep: number, other: Float32Array, scale: number): void {
  cblas_saxpby(out.length, scale, other, 1, keep, out, 1);
}

export function norm(values: Float32Array): number {
  return cblas_snrm2(values.length, values, 1);
}
