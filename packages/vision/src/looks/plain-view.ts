import { sampled } from '../image/filters';
import type { Layers } from '../image/layers';
import type { Point, Pose } from '../image/pose';
import { inView } from '../match/align';
import { poseOfBox } from '../reading/rectify';

const STEPS = 128;
const BORDER = 0.04;
/** In the units of the photo's colour planes, and as a ratio of brightness. */
const OTHER_COLOUR = 12;
const OTHER_BRIGHTNESS = 1.6;

/**
 * Whether a place near the card's edge can be seen. A finger or a patch of glare that hides it
 * also covers the border beside it, which is otherwise one colour all along.
 */
export function isInPlainView(photo: Layers, pose: Pose, [u, v]: Point): boolean {
  if (!inView(photo, pose, u, v)) return false;
  const upright = Math.min(u, 1 - u) < Math.min(v, 1 - v);
  const [across, along] = upright ? [u, v] : [v, u];
  const [from, to] = across < 0.5 ? [0, BORDER] : [1 - BORDER, 1];
  const border = upright
    ? { left: from, right: to, top: 0, bottom: 1 }
    : { left: 0, right: 1, top: from, bottom: to };
  const [width, height] = upright ? [1, STEPS] : [STEPS, 1];
  const [luma, red, blue] = [photo.luma, photo.red, photo.blue].map((pyramid) => {
    const { data } = sampled(pyramid, poseOfBox(pose, border), width, height);
    return { here: data[Math.floor(along * STEPS)], usual: data.toSorted()[STEPS / 2] };
  });
  return (
    Math.hypot(red.here - red.usual, blue.here - blue.usual) < OTHER_COLOUR &&
    Math.abs(Math.log((luma.here + 16) / (luma.usual + 16))) < Math.log(OTHER_BRIGHTNESS)
  );
}
