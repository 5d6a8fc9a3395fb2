import { CARD_ASPECT, compose, type Pose } from '../image/pose';
import type { TextLine } from '../reading/line';
import { readLine } from '../reading/read-line';
import { type Box, rectify } from '../reading/rectify';
import type { RgbImage } from '../types';
import { type Blob, findBlobs } from './blobs';

/** Where every company's label lies, in fractions of the card, with room for a rough outline. */
export const LABEL_AREA: Box = { left: -0.16, top: -0.45, right: 1.16, bottom: -0.03 };

/** Pixels across the card while looking for letters. */
const ACROSS = 360;
const DOWN = ACROSS / CARD_ASPECT;
const LETTER_HEIGHT = { least: 6, most: 66 };
/** Shares of the card's height. */
const SMALLEST_TYPE = 0.012;
const LARGE_TYPE = 0.05;
/** In letter heights. */
const LONGEST_GRADE = 3;
const WIDEST_BLOB = 9;
const WIDEST_GAP = 1.7;
const WIDEST_GAP_PIXELS = 25;
const MOST_SIZE_RATIO = 1.6;
const STEEPEST = 0.08;

/** Words that stand together on one line. Its bounds are its capitals', in fractions of the card. */
export class Phrase implements Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  private read: TextLine | undefined;

  constructor(
    private readonly image: RgbImage,
    private readonly pose: Pose,
    { left, top, right, bottom }: Box,
    readonly light: boolean,
    readonly blobCount: number,
  ) {
    [this.left, this.top, this.right, this.bottom] = [left, top, right, bottom];
  }

  get height(): number {
    return this.bottom - this.top;
  }

  /** Its width in heights, which is about its number of characters. */
  get length(): number {
    return ((this.right - this.left) * CARD_ASPECT) / this.height;
  }

  /** As large as most companies print the grade. */
  get isLarge(): boolean {
    return this.height >= LARGE_TYPE;
  }

  get middle(): number {
    return (this.left + this.right) / 2;
  }

  /** Read when first asked for, since reading is what costs. */
  get line(): TextLine {
    return (this.read ??= this.readAgain(1, 0.5));
  }

  /** Another place on the label, where writing is expected. */
  at(box: Box): Phrase {
    return new Phrase(this.image, this.pose, box, this.light, this.blobCount);
  }

  /** `margin` is the room above and below, in its heights. */
  readAgain(stretch: number, margin: number): TextLine {
    const [across, down] = [(0.5 * this.height) / CARD_ASPECT, margin * this.height];
    const { left, top, right, bottom } = this;
    const box = {
      left: left - across,
      top: top - down,
      right: right + across,
      bottom: bottom + down,
    };
    return readLine(this.image, this.pose, box, stretch);
  }
}

const heightOf = ({ top, bottom }: Blob): number => bottom - top;
const placeOf = ({ left, right }: Blob): number => (left + right) / 2;

function quantile(values: number[], share: number): number {
  return values.sort((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

function follows(blob: Blob, last: Blob): boolean {
  const [low, high] = [
    Math.min(heightOf(blob), heightOf(last)),
    Math.max(heightOf(blob), heightOf(last)),
  ];
  const shared = Math.min(blob.bottom, last.bottom) - Math.max(blob.top, last.top);
  return (
    blob.light === last.light &&
    high <= MOST_SIZE_RATIO * low &&
    shared >= 0.65 * low &&
    blob.left - last.right <= Math.min(WIDEST_GAP * high, WIDEST_GAP_PIXELS)
  );
}

function chain(blobs: Blob[]): Blob[][] {
  const chains: Blob[][] = [];
  for (const blob of blobs.sort((a, b) => a.left - b.left)) {
    const host = chains.findLast((one) => one.slice(-3).some((last) => follows(blob, last)));
    if (host) host.push(blob);
    else chains.push([blob]);
  }
  return chains;
}

/** A label sits a little askew to its card, and the card's pose is less sure this far out. */
function slopeOf(chains: Blob[][]): number {
  const slopes = chains
    .filter((blobs) => blobs.length >= 8)
    .flatMap((blobs) =>
      blobs
        .slice(blobs.length >> 1)
        .map((far, at) => (far.bottom - blobs[at].bottom) / (placeOf(far) - placeOf(blobs[at]))),
    )
    .filter((slope) => Math.abs(slope) < STEEPEST);
  return slopes.length > 0 ? quantile(slopes, 0.5) : 0;
}

/** A gap between letters, or a letter's hole, can look like a letter of the other shade. */
function isPartOf(part: Phrase, whole: Phrase): boolean {
  const level = (part.top + part.bottom) / 2;
  return (
    part !== whole &&
    part.middle > whole.left &&
    part.middle < whole.right &&
    level > whole.top &&
    level < whole.bottom &&
    part.height < 1.3 * whole.height &&
    part.height > 0.3 * whole.height &&
    whole.blobCount > part.blobCount
  );
}

/** Whatever looks like writing above the card, top to bottom. */
export function findPhrases(image: RgbImage, card: Pose): Phrase[] {
  const { left, top, right, bottom } = LABEL_AREA;
  const [width, height] = [Math.round((right - left) * ACROSS), Math.round((bottom - top) * DOWN)];
  const blobs = findBlobs(
    rectify(image, card, LABEL_AREA, width, height),
    LETTER_HEIGHT.least,
    LETTER_HEIGHT.most,
  );
  const chains = chain(
    blobs.filter((blob) => blob.right - blob.left <= WIDEST_BLOB * heightOf(blob)),
  );
  const slope = slopeOf(chains);
  const shear = slope * CARD_ASPECT;
  const levelled = compose(card, Float64Array.of(1, 0, 0, shear, 1, -shear / 2, 0, 0, 1));
  const phrases = chains.map((letters) => {
    const drop = (blob: Blob): number => slope * (placeOf(blob) - width / 2);
    const bounds = {
      left: left + letters[0].left / ACROSS,
      right: left + Math.max(...letters.map((blob) => blob.right)) / ACROSS,
      top:
        top +
        quantile(
          letters.map((blob) => blob.top - drop(blob)),
          0.2,
        ) /
          DOWN,
      bottom:
        top +
        quantile(
          letters.map((blob) => blob.bottom - drop(blob)),
          0.5,
        ) /
          DOWN,
    };
    return new Phrase(image, levelled, bounds, letters[0].light, letters.length);
  });
  const likely = phrases.filter(
    (phrase) =>
      phrase.height >= SMALLEST_TYPE && (!phrase.isLarge || phrase.length < LONGEST_GRADE),
  );
  return likely
    .filter((phrase) => !likely.some((other) => isPartOf(phrase, other)))
    .sort((a, b) => a.top - b.top);
}
