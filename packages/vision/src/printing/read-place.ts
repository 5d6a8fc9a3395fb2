import { CARD_ASPECT, type Pose, sizeOf } from '../image/pose';
import { findLines } from '../reading/find-lines';
import type { TextLine } from '../reading/line';
import { readLine } from '../reading/read-line';
import type { RgbImage } from '../types';
import type { TextPlace } from './layouts';

/** On a landscape card print keeps its size, and its distance from the top or bottom edge. */
function onItsSide({ top, bottom, capHeight, ...place }: TextPlace): TextPlace {
  const moved = (v: number): number => (top < 0.5 ? v / CARD_ASPECT : 1 - (1 - v) / CARD_ASPECT);
  return { ...place, top: moved(top), bottom: moved(bottom), capHeight: capHeight / CARD_ASPECT };
}

/** A pose belongs to one photo, and is read again for each name that the card may have. */
const alreadyRead = new WeakMap<Pose, Map<TextPlace, TextLine[]>>();

export function readPlace(image: RgbImage, pose: Pose, place: TextPlace): TextLine[] {
  const read = alreadyRead.getOrInsertComputed(pose, () => new Map());
  return read.getOrInsertComputed(place, () => linesAt(image, pose, place));
}

function linesAt(image: RgbImage, pose: Pose, upright: TextPlace): TextLine[] {
  const [width, height] = sizeOf(pose);
  const place = width > 1.2 * height ? onItsSide(upright) : upright;
  return findLines(image, pose, place, place.capHeight)
    .slice(0, place.lines)
    .map((box) => readLine(image, pose, box, place.stretch));
}

/** Another look at a line, with `margin` of its height added above and below. */
export interface Retry {
  margin: number;
  stretch: number;
}

const retried = new WeakMap<TextLine, Map<Retry, TextLine>>();

export function readAgain(image: RgbImage, pose: Pose, line: TextLine, retry: Retry): TextLine {
  const { top, bottom } = line.box;
  const grown = retry.margin * (bottom - top);
  const box = { ...line.box, top: top - grown, bottom: bottom + grown };
  const read = retried.getOrInsertComputed(line, () => new Map());
  return read.getOrInsertComputed(retry, () => readLine(image, pose, box, retry.stretch));
}
