import { compose, cornersOf, type Pose, poseOf } from '../image/pose';
import type { Recognition } from '../types';
import { centreOf, overlapOf, shareInView } from './geometry';
import type { Region } from './regions';

export interface ReadRegion {
  region: Region;
  recognition: Recognition;
}

const WHOLE_PHOTO = { width: 1, height: 1 };
/** An unrecognised card's outline may be the inside of its border, which hides less. */
const LEAST_IN_VIEW = { recognised: 0.8, outlined: 0.84 };
const SAME_CARD = 0.45;

/** Where the region's card lies, in fractions of the photo. */
export function placeOf({ region, recognition: { corners } }: ReadRegion): Pose {
  return corners ? compose(region.toPhoto, poseOf(corners)) : region.outline;
}

const heightOf = (pose: Pose): number => {
  const ys = cornersOf(pose).map(([, y]) => y);
  return Math.max(...ys) - Math.min(...ys);
};

/** Rows are followed from card to card, so that a tilted page keeps them. */
function inReadingOrder<Card extends { pose: Pose }>(cards: Card[]): Card[] {
  const rows: Card[][] = [];
  const xOf = ({ pose }: Card): number => centreOf(pose)[0];
  const yOf = ({ pose }: Card): number => centreOf(pose)[1];
  for (const card of cards.toSorted((a, b) => xOf(a) - xOf(b))) {
    const stepTo = (row: Card[]): number => Math.abs(yOf(row.at(-1)!) - yOf(card));
    const [nearest] = rows.toSorted((a, b) => stepTo(a) - stepTo(b));
    if (nearest && stepTo(nearest) < heightOf(card.pose) / 2) nearest.push(card);
    else rows.push([card]);
  }
  const levelOf = (row: Card[]): number =>
    row.reduce((sum, card) => sum + yOf(card), 0) / row.length;
  return rows.sort((a, b) => levelOf(a) - levelOf(b)).flat();
}

/** Of what the regions gave, each face-up card that is in view, once, in reading order. */
export function cardsOfPage<Read extends ReadRegion>(regions: Read[]): Read[] {
  const found = regions.map((read) => ({
    read,
    pose: placeOf(read),
    recognised: !read.recognition.failure,
  }));
  const kept: typeof found = [];
  for (const one of found.sort((a, b) => Number(b.recognised) - Number(a.recognised))) {
    const least = LEAST_IN_VIEW[one.recognised ? 'recognised' : 'outlined'];
    if (!one.recognised && !one.read.region.showsFace) continue;
    if (shareInView(WHOLE_PHOTO, one.pose) < least) continue;
    if (kept.every(({ pose }) => overlapOf(pose, one.pose) < SAME_CARD)) kept.push(one);
  }
  return inReadingOrder(kept).map(({ read }) => read);
}
