import type { Layers } from '../image/layers';
import type { Point, Pose } from '../image/pose';
import type { Outlines } from '../outline/outlines';
import type { RgbImage } from '../types';
import { printedShare, showsFace } from './face';
import { extentOf, isSideways, shareInView, shifted } from './geometry';
import { isAligned, isSizedLike, pack, rated } from './places';

/** Of the photo. A larger card leaves no room for a second. */
const LARGEST_CARD = 0.36;
const CLEAR_RIM = 0.78;
const SEEDS = 6;
const AROUND = [-1.1, 0, 1.1]
  .flatMap((right) => [-1.05, 0, 1.05].map((down): Point => [right, down]))
  .filter(([right, down]) => right || down);

/** Most photos of one card end here, at next to no cost. */
function hasPrintAround(photo: Layers, card: Pose): boolean {
  if (extentOf(card) ** 2 > LARGEST_CARD * photo.width * photo.height) return false;
  return AROUND.map((step) => shifted(card, step)).some(
    (pose) => shareInView(photo, pose) >= 0.8 && printedShare(photo, pose) >= 0.7,
  );
}

/** Whether a photo that was scanned for one card is worth scanning as a page. */
export function showsSeveralCards(
  image: RgbImage,
  photo: Layers,
  outlines: Outlines,
  card: Pose | null,
): boolean {
  if (card && !hasPrintAround(photo, card)) return false;
  const shapes = rated(image, outlines.anywhere).filter(({ quality }) => quality >= CLEAR_RIM);
  const countLike = (model: Pose): number => {
    const alike = shapes.filter(
      ({ pose }) => isSizedLike(pose, model) && (card ?? isAligned(pose, model)),
    );
    const [, ...others] = pack([{ pose: model, quality: 1 }], alike);
    return 1 + others.filter(({ pose }) => showsFace(photo, pose)).length;
  };
  if (card) return countLike(card) >= 2;
  // Two shapes may be the halves of one card.
  const upright = shapes.filter(({ pose }) => !isSideways(pose));
  return upright.slice(0, SEEDS).some(({ pose }) => countLike(pose) >= 3);
}
