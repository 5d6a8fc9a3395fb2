import { blur, sampled } from '../image/filters';
import { blankPlane, type Layers, pyramidOf } from '../image/layers';
import { type Pose, sizeOf } from '../image/pose';

const BURNT_OUT = 220;
const LAMP_SHARE = 0.01;
const DIM_MIDDLE = 150;
/** As shares of the card's height: the finest detail kept, and the reach over which light is evened. */
const GRAIN = 1 / 130;
const LIGHT_REACH = 0.04;

/**
 * Whether the card mirrors a lamp: a burnt-out spot on a card that is otherwise darker. On foil,
 * that lamp also paints rainbows over the print's own colours.
 */
export function mirrorsLamp(photo: Layers, pose: Pose): boolean {
  const levels = sampled(photo.luma, pose, 16, 22).data.sort();
  const levelAt = (share: number): number => levels[Math.floor(share * levels.length)];
  return levelAt(1 - LAMP_SHARE) >= BURNT_OUT && levelAt(0.5) <= DIM_MIDDLE;
}

/** The photo without colour and in even light, with the contrast that dark and glare took from it. */
export function evenlyLit(photo: Layers, card: Pose): Layers {
  const height = sizeOf(card)[1];
  const luma = photo.luma.findLast(({ scale }) => scale * height * GRAIN >= 1) ?? photo.luma[0];
  const light = blur(luma, Math.ceil(LIGHT_REACH * height * luma.scale)).data;
  const data = luma.data.map(
    (level, at) => 128 + (60 * (level - light[at])) / (Math.min(light[at], 300 - light[at]) + 10),
  );
  const grey = [blankPlane(2, 2, 0)];
  return { ...photo, luma: pyramidOf({ ...luma, data }), red: grey, blue: grey };
}
