import { ALPHABET, BLANK } from '../src/reading/alphabet';
import { FRAME_WIDTH } from '../src/reading/architecture';
import type { Label } from './strips';

const CLASSES = ALPHABET.length;

/**
 * The CTC loss of one strip, where each character may be named only over its own ink, which spares
 * the network the slow start of finding that out. Turns `chances` into the gradient of the scores.
 */
export function ctcLoss(chances: Float32Array, labels: Label[]): number {
  const frames = chances.length / CLASSES;
  const states = 2 * labels.length + 1;
  const classOf = Int32Array.from({ length: states }, (_, s) =>
    s % 2 ? labels[s >> 1].char : BLANK,
  );
  const emitted = new Float64Array(frames * states);
  for (let t = 0; t < frames; t++) {
    const x = (t + 0.5) * FRAME_WIDTH;
    for (let s = 0; s < states; s++) {
      const allowed = s % 2 === 0 || (x >= labels[s >> 1].from && x <= labels[s >> 1].to);
      if (allowed) emitted[t * states + s] = chances[t * CLASSES + classOf[s]];
    }
  }
  const skips = (s: number): boolean => s >= 2 && s < states && classOf[s] !== classOf[s - 2];

  // 96 frames of the least chance still fit a double once training has begun, so nothing is rescaled.
  const forward = new Float64Array(frames * states);
  for (let s = 0; s < Math.min(2, states); s++) forward[s] = emitted[s];
  for (let at = states; at < forward.length; at++) {
    const s = at % states;
    const before = at - states;
    forward[at] =
      emitted[at] *
      (forward[before] + (s > 0 ? forward[before - 1] : 0) + (skips(s) ? forward[before - 2] : 0));
  }
  const total = forward[forward.length - 1] + (states > 1 ? forward[forward.length - 2] : 0);
  if (!(total > 1e-290)) {
    chances.fill(0);
    return 0;
  }

  const backward = new Float64Array(states + 2).fill(1, Math.max(0, states - 2), states);
  for (let t = frames - 1; t >= 0; t--) {
    for (let s = 0; s < states; s++) {
      chances[t * CLASSES + classOf[s]] -= (forward[t * states + s] * backward[s]) / total;
      backward[s] *= emitted[t * states + s];
    }
    for (let s = 0; s < states; s++)
      backward[s] += backward[s + 1] + (skips(s + 2) ? backward[s + 2] : 0);
  }
  return -Math.log(total);
}
