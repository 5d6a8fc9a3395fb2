/** Factors a symmetric positive definite matrix in place; its lower triangle becomes L of L·Lᵀ. */
export function factorise(matrix: Float64Array, size: number): void {
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = matrix[row * size + column];
      for (let k = 0; k < column; k++) sum -= matrix[row * size + k] * matrix[column * size + k];
      matrix[row * size + column] =
        row === column ? Math.sqrt(sum) : sum / matrix[column * size + column];
    }
  }
}

/** Replaces `vector` with L⁻¹·vector. */
export function solveLower(factor: Float64Array, vector: Float64Array): void {
  const size = vector.length;
  for (let row = 0; row < size; row++) {
    let sum = vector[row];
    for (let k = 0; k < row; k++) sum -= factor[row * size + k] * vector[k];
    vector[row] = sum / factor[row * size + row];
  }
}

/** Replaces `vector` with L⁻ᵀ·vector. */
export function solveUpper(factor: Float64Array, vector: Float64Array): void {
  const size = vector.length;
  for (let row = size - 1; row >= 0; row--) {
    const value = (vector[row] /= factor[row * size + row]);
    for (let k = 0; k < row; k++) vector[k] -= factor[row * size + k] * value;
  }
}

export function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** Fills `out` with a row-major matrix times `vector`. */
export function multiply(
  matrix: Float32Array,
  vector: Float64Array,
  out: Float64Array,
): Float64Array {
  const columns = vector.length;
  // Four sums at a time keep the processor busy; the last step may repeat some rows.
  for (let next = 0; next < out.length; next += 4) {
    const row = Math.min(next, out.length - 4);
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let i = 0, at = row * columns; i < columns; i++, at++) {
      const value = vector[i];
      a += value * matrix[at];
      b += value * matrix[at + columns];
      c += value * matrix[at + 2 * columns];
      d += value * matrix[at + 3 * columns];
    }
    out[row] = a;
    out[row + 1] = b;
    out[row + 2] = c;
    out[row + 3] = d;
  }
  return out;
}

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

/** 0 at `from`, 1 at `to`, straight in between. */
export function ramp(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

export function weightedMean(values: Float32Array, weights: Float32Array): number {
  let sum = 0;
  let total = 1e-6;
  for (let i = 0; i < values.length; i++) {
    sum += weights[i] * values[i];
    total += weights[i];
  }
  return sum / total;
}
