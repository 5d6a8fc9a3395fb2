import { blankPlane, COLOUR_STEP, type Layers, layersOf, pyramidOf } from '../image/layers';
import { clamp } from '../image/linear';
import { boxPose, type Pose, quarterTurned } from '../image/pose';
import type { RgbImage } from '../types';

export const THUMBNAIL_WIDTH = 64;
export const THUMBNAIL_HEIGHT = 88;
export const WHOLE_THUMBNAIL = boxPose(0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);

const LUMA_BYTES = THUMBNAIL_WIDTH * THUMBNAIL_HEIGHT;
const COLOUR_BYTES = LUMA_BYTES / COLOUR_STEP ** 2;
/** Brightness, two colour planes, and one byte that says whether the picture was turned. */
export const THUMBNAIL_BYTES = LUMA_BYTES + 2 * COLOUR_BYTES + 1;

export interface Thumbnail extends Layers {
  /** A landscape picture, kept a quarter turn clockwise so that every thumbnail is upright. */
  turned: boolean;
}

export function packThumbnail(image: RgbImage, turned: boolean): Uint8Array {
  const { luma, red, blue } = layersOf(image);
  const bytes = new Uint8Array(THUMBNAIL_BYTES);
  bytes.set(luma[0].data);
  [red, blue].forEach(([{ data }], plane) => {
    const levels = data.map((value) => clamp(Math.round(value) + 128, 0, 255));
    bytes.set(levels, LUMA_BYTES + plane * COLOUR_BYTES);
  });
  bytes[THUMBNAIL_BYTES - 1] = Number(turned);
  return bytes;
}

export function unpackThumbnail(bytes: Uint8Array): Thumbnail {
  const luma = blankPlane(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT, 1);
  luma.data.set(bytes.subarray(0, LUMA_BYTES));
  const [red, blue] = [LUMA_BYTES, LUMA_BYTES + COLOUR_BYTES].map((start) => {
    const plane = blankPlane(luma.width / COLOUR_STEP, luma.height / COLOUR_STEP, 1 / COLOUR_STEP);
    for (let i = 0; i < COLOUR_BYTES; i++) plane.data[i] = bytes[start + i] - 128;
    return [plane];
  });
  const turned = bytes[THUMBNAIL_BYTES - 1] === 1;
  return { width: luma.width, height: luma.height, luma: pyramidOf(luma), red, blue, turned };
}

/** The pose of the catalog's picture itself, given the pose of its thumbnail. */
export function asPrinted(pose: Pose, { turned }: Thumbnail): Pose {
  return turned ? quarterTurned(pose) : pose;
}
