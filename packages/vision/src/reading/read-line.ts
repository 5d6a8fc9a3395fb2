import { clamp } from '../image/linear';
import { type Pose, sizeOf } from '../image/pose';
import type { RgbImage } from '../types';
import { COLUMN_GROUP, STRIP_HEIGHT } from './architecture';
import { TextLine } from './line';
import { characterChances, WIDEST_STRIP } from './network';
import { type Box, poseOfBox, rectify } from './rectify';

/**
 * Reads the line along the middle of the box, whose capitals should fill about half its height.
 * `stretch` widens condensed type.
 */
export function readLine(image: RgbImage, pose: Pose, box: Box, stretch: number = 1): TextLine {
  const [across, down] = sizeOf(poseOfBox(pose, box));
  const groups = Math.round((stretch * STRIP_HEIGHT * across) / down / COLUMN_GROUP) || 1;
  const width = clamp(groups * COLUMN_GROUP, COLUMN_GROUP, WIDEST_STRIP);
  return new TextLine(characterChances(rectify(image, pose, box, width, STRIP_HEIGHT)), box);
}
