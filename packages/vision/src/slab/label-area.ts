import { blankPlane, type Layers } from '../image/layers';
import {
  boxPose,
  CARD_ASPECT,
  compose,
  type Pose,
  quarterTurned,
  sizeOf,
  upsideDown,
} from '../image/pose';
import { sampleCard } from '../image/sampling';
import { inView } from '../match/align';
import type { Outlines } from '../outline/outlines';
import { isSideways } from '../page/geometry';
import { pack, rated } from '../page/places';
import type { RgbImage } from '../types';
import { type Box, poseOfBox } from '../reading/rectify';

const LABEL: Box = { left: 0, top: -0.42, right: 1, bottom: -0.05 };
const view = blankPlane(96, 37, 1);
/** The rows that every label has writing in, and the first and last that its edges may lie in. */
const WRITING = { from: 12, to: 27 };
/** A label with two short lines still counts as written on. */
const WRITING_GAIN = 4;
/** In grey levels. */
const FAIR_CHANGE = 10;

/** From 0 to 1, by a glance: writing above the card, with a long edge above it and one below. */
export function labelLikeness(photo: Layers, card: Pose): number {
  if (![0.1, 0.9].every((u) => inView(photo, card, u, -0.22))) return 0;
  sampleCard(photo.luma, poseOfBox(card, LABEL), view);
  const { data, width, height } = view;
  const edgeAt = (row: number): number => {
    // A label that sits askew keeps to one row for a third of its width.
    const thirds = [0, 0, 0];
    for (let x = 0, at = row * width; x < width; x++, at++) {
      const change = data[at + 2 * width] - data[at];
      thirds[Math.floor((3 * x) / width)] += change / (Math.abs(change) + FAIR_CHANGE);
    }
    return (Math.abs(thirds[0]) + Math.abs(thirds[1]) + Math.abs(thirds[2])) / width;
  };
  const edges = Array.from({ length: height - 2 }, (_, row) => edgeAt(row));
  let writing = 0;
  for (let at = WRITING.from * width; at < WRITING.to * width; at++) {
    const change = Math.abs(data[at + 1] - data[at]);
    writing += change / (change + FAIR_CHANGE);
  }
  writing /= (WRITING.to - WRITING.from) * width;
  const [above, below] = [Math.max(...edges.slice(0, 17)), Math.max(...edges.slice(22))];
  return Math.min(above, below, WRITING_GAIN * writing);
}

/** A slab is 80 by 135 mm, and so is most of a photo that was cropped to one. */
const SLAB_ASPECT = 0.6;
const CARD_IN_SLAB = boxPose(0.11, 0.275, 0.78, 0.65);

/** Where a card that was not recognised may lie, if it is in a slab. */
export function cardGuesses(image: RgbImage, photo: Layers, outlines: Outlines): Pose[] {
  const cardLike = pack(
    [],
    rated(image, outlines.anywhere).filter(({ pose }) => !isSideways(pose)),
  ).slice(0, 2);
  const whole = boxPose(0, 0, photo.width, photo.height);
  return [...outlines.thorough, ...outlines.inner, ...outlines.obvious, ...cardLike]
    .map(({ pose }) => pose)
    .concat([photo.width > photo.height ? quarterTurned(whole) : whole])
    .flatMap((pose) => [pose, upsideDown(pose)])
    .map((pose) => {
      const [width, height] = sizeOf(pose);
      return width / height < (SLAB_ASPECT + CARD_ASPECT) / 2 ? compose(pose, CARD_IN_SLAB) : pose;
    });
}
