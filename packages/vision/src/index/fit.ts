import type { Layers } from '../image/layers';
import { dot, factorise, multiply, solveLower, solveUpper } from '../image/linear';
import { seededRandom } from '../image/random';
import { sampleDistorted } from './distort';
import { blankPatch, FEATURE_COUNT, featuresOf, samplePatch } from './features';
import { DIMENSIONS, Projection } from './projection';
import { WHOLE_THUMBNAIL } from './thumbnail';

const MOST_DISTORTIONS = 2400;
const DISTORTIONS_PER_PICTURE = 6;
const RIDGE = 0.2;
const ROUNDS = 5;
/** A small catalog fills few dimensions; these are for the pictures that come after it. */
const SPARE_DIMENSIONS = 24;

const patch = blankPatch();
const features = new Float64Array(FEATURE_COUNT);

/** The mean outer product of the samples, as a full symmetric matrix. */
function scatter(samples: Float64Array[]): Float64Array {
  const matrix = new Float64Array(FEATURE_COUNT ** 2);
  const zero = new Float64Array(FEATURE_COUNT);
  for (let first = 0; first < samples.length; first += 4) {
    const [a, b = zero, c = zero, d = zero] = samples.slice(first, first + 4);
    for (let row = 0; row < FEATURE_COUNT; row++) {
      const [p, q, r, s] = [a[row], b[row], c[row], d[row]];
      for (let i = 0, at = row * FEATURE_COUNT; i <= row; i++, at++) {
        matrix[at] += p * a[i] + q * b[i] + r * c[i] + s * d[i];
      }
    }
  }
  for (let row = 0; row < FEATURE_COUNT; row++) {
    for (let i = 0; i <= row; i++) {
      matrix[i * FEATURE_COUNT + row] = matrix[row * FEATURE_COUNT + i] /= samples.length;
    }
  }
  return matrix;
}

function orthonormalise(axes: Float64Array[]): void {
  axes.forEach((axis, count) => {
    for (const earlier of axes.slice(0, count)) {
      const overlap = dot(axis, earlier);
      for (let i = 0; i < axis.length; i++) axis[i] -= overlap * earlier[i];
    }
    const length = Math.sqrt(dot(axis, axis));
    for (let i = 0; i < axis.length; i++) axis[i] /= length;
  });
}

/** The directions in which the samples spread most, each shortened by its spread. */
function mainAxes(samples: Float64Array[], random: () => number): Float64Array[] {
  const matrix = new Float32Array(scatter(samples));
  // Keeps the spare directions alive when there are few pictures.
  for (let i = 0; i < FEATURE_COUNT; i++) matrix[i * (FEATURE_COUNT + 1)] += 0.01;
  const spread = (axis: Float64Array): Float64Array =>
    multiply(matrix, axis, new Float64Array(FEATURE_COUNT));
  const length = Math.min(DIMENSIONS, samples.length + SPARE_DIMENSIONS);
  let axes: Float64Array[] = Array.from({ length }, () => features.map(() => random() - 0.5));
  for (let round = 0; round < ROUNDS; round++) {
    axes = axes.map(spread);
    orthonormalise(axes);
  }
  return axes.map((axis) => {
    const gain = 1 / Math.sqrt(dot(axis, spread(axis)) + 0.4);
    return axis.map((value) => value * gain);
  });
}

/**
 * Linear discriminant analysis on the catalog's own pictures: keeps the directions in which
 * cards differ from one another much more than one card differs from a bad photo of itself.
 */
export function fitProjection(thumbnails: Layers[]): Projection {
  const random = seededRandom(1);
  const clean = thumbnails.map((thumbnail) => {
    samplePatch(thumbnail, WHOLE_THUMBNAIL, patch);
    return featuresOf(patch, new Float64Array(FEATURE_COUNT));
  });
  const length = Math.min(MOST_DISTORTIONS, DISTORTIONS_PER_PICTURE * thumbnails.length);
  const mean = new Float64Array(FEATURE_COUNT);
  const errors = Array.from({ length }, (_, n) => {
    const source = n % thumbnails.length;
    sampleDistorted(thumbnails[source], random, patch);
    featuresOf(patch, features);
    for (let i = 0; i < FEATURE_COUNT; i++) mean[i] += features[i] / length;
    return features.map((value, i) => value - clean[source][i]);
  });

  const noise = scatter(errors);
  const variance = errors.reduce((sum, error) => sum + dot(error, error), 0) / length;
  // Few pictures tell little about the noise, so it is then taken to be more nearly even.
  const ridge = (RIDGE + FEATURE_COUNT / length) * (variance / FEATURE_COUNT) + 1e-6;
  for (let i = 0; i < FEATURE_COUNT; i++) noise[i * (FEATURE_COUNT + 1)] += ridge;
  factorise(noise, FEATURE_COUNT);

  for (const sample of clean) {
    for (let i = 0; i < FEATURE_COUNT; i++) sample[i] -= mean[i];
    solveLower(noise, sample);
  }
  const weights = new Float32Array((DIMENSIONS + 1) * FEATURE_COUNT);
  weights.set(mean);
  mainAxes(clean, random).forEach((axis, row) => {
    solveUpper(noise, axis);
    weights.set(axis, (row + 1) * FEATURE_COUNT);
  });
  return new Projection(weights);
}
