import type { Layers } from '../image/layers';
import type { Pose } from '../image/pose';
import type { Picture } from '../index/reader';
import type { TextLine } from '../reading/line';
import type { RgbImage } from '../types';

/** A recognised card, and what is already known about it. */
export interface CardInPhoto {
  image: RgbImage;
  photo: Layers;
  /** As printed: a landscape card's pose is wider than it is high. */
  pose: Pose;
  printing: {
    game: string;
    setCode: string;
    name: string;
    language: string;
    /** YYYY-MM-DD. */
    releaseDate: string | null;
  };
  /** The reference that `pose` is aligned to, which may be a twin's. Null when named by print alone. */
  picture: Picture | null;
  /** The lines that were read for the number and set code. */
  numberLines: TextLine[];
  /** The label of the slab that the card is in. */
  labelLines?: TextLine[];
}

/** A grading company has had the card in hand, so its word outranks the photo. */
export function labelSays({ labelLines = [] }: CardInPhoto, words: RegExp): boolean {
  return labelLines.some(({ text }) => words.test(text));
}

/** Whether the card may have come out in those years. One without a date may have. */
export function mayDateFrom({ printing }: CardInPhoto, first: number, last: number): boolean {
  const year = Number.parseInt(printing.releaseDate ?? '');
  return !(year < first || year > last);
}
