import type { Greys } from '../image/layers';
import { factorise, solveLower, solveUpper } from '../image/linear';
import { compose, type Pose } from '../image/pose';
import type { Template } from './template';

export interface Alignment {
  pose: Pose;
  /** The mean correlation of the blocks, from -1 to 1. */
  fit: number;
}

const PARAMETERS = 8;
/** Holds back skew and perspective more than shift, where the blocks leave them open. */
const STIFFNESS = [0.3, 0.3, 0.3, 0.6, 0.6, 0.3, 0.3, 0.3];
const SETTLED_PIXELS = 0.06;
const TO_CENTRE = Float64Array.of(1, 0, -0.5, 0, 1, -0.5, 0, 0, 1);
const FROM_CENTRE = Float64Array.of(1, 0, 0.5, 0, 1, 0.5, 0, 0, 1);

const normal = new Float64Array(PARAMETERS ** 2);
const change = new Float64Array(PARAMETERS);
const moveX = new Float64Array(PARAMETERS);
const moveY = new Float64Array(PARAMETERS);

/** Whether that point of the card lies inside the photo. */
export function inView({ width, height }: Greys, pose: Pose, u: number, v: number): boolean {
  const depth = pose[6] * u + pose[7] * v + pose[8];
  const x = (pose[0] * u + pose[1] * v + pose[2]) / depth;
  const y = (pose[3] * u + pose[4] * v + pose[5]) / depth;
  return x > 0 && y > 0 && x < width && y < height;
}

/** Adds what one block says about the eight parameters to the normal equations. */
function addBlock(template: Template, block: number, weight: number): void {
  const { grid, structure, pull, agreement } = template;
  const { width, height } = grid;
  const u = grid.u[block] - 0.5;
  const v = grid.v[block] - 0.5;
  moveX[0] = width;
  moveY[1] = height;
  moveX[2] = width * u;
  moveX[3] = width * v;
  moveY[4] = height * u;
  moveY[5] = height * v;
  moveX[6] = -width * u * u;
  moveY[6] = -height * u * v;
  moveX[7] = -width * u * v;
  moveY[7] = -height * v * v;
  const firmness = weight * Math.max(agreement[block], 0.6);
  const xx = firmness * structure[3 * block];
  const xy = firmness * structure[3 * block + 1];
  const yy = firmness * structure[3 * block + 2];
  for (let i = 0; i < PARAMETERS; i++) {
    change[i] -= weight * (moveX[i] * pull[2 * block] + moveY[i] * pull[2 * block + 1]);
    const x = moveX[i] * xx + moveY[i] * xy;
    const y = moveX[i] * xy + moveY[i] * yy;
    for (let j = 0; j <= i; j++) normal[i * PARAMETERS + j] += x * moveX[j] + y * moveY[j];
  }
}

/**
 * Moves the pose until the photo's blocks correlate best with the template's (Lucas-Kanade).
 * Blocks that disagree, under a finger or glare, lose their say. `focus` weighs the blocks further.
 * The template is left compared at the returned pose.
 */
export function align(
  template: Template,
  photo: Greys,
  start: Pose,
  steps: number,
  focus?: Float32Array,
): Alignment {
  const { grid, detail } = template;
  let pose = start;
  for (let left = steps; ; left--) {
    const agreement = template.compare(photo.luma, pose);
    normal.fill(0);
    change.fill(0);
    let fit = 0;
    let total = 1e-6;
    for (let block = 0; block < agreement.length; block++) {
      const weight = detail[block] * (focus ? focus[block] : 1);
      if (weight === 0 || !inView(photo, pose, grid.u[block], grid.v[block])) continue;
      fit += weight * agreement[block];
      total += weight;
      if (left > 0) addBlock(template, block, weight * (0.05 + Math.max(agreement[block], 0) ** 2));
    }
    if (left <= 0) return { pose, fit: fit / total };

    for (let i = 0; i < PARAMETERS; i++) {
      normal[i * (PARAMETERS + 1)] += STIFFNESS[i] * 0.02 * grid.width * grid.height;
    }
    factorise(normal, PARAMETERS);
    solveLower(normal, change);
    solveUpper(normal, change);
    const [x, y, xu, xv, yu, yv, du, dv] = change;
    const step = Float64Array.of(1 + xu, xv, x, yu, 1 + yv, y, du, dv, 1);
    pose = compose(pose, compose(FROM_CENTRE, compose(step, TO_CENTRE)));
    const moved = Math.hypot(x, y, xu / 2, xv / 2, yu / 2, yv / 2, du / 4, dv / 4) * grid.height;
    if (moved < SETTLED_PIXELS) left = 1;
  }
}
