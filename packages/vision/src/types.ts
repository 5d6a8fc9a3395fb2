import type { Seen } from '@tcscan/contracts/seen';

/** One catalog picture, as the index knows it. */
export interface Reference {
  /** The caller's id for the picture: a positive 31-bit integer, never reused. */
  id: number;
  /** What `PictureLoader` needs to find the picture again. */
  pictureKey: string;
  game: string;
  /** Sample cards are searched only on request. */
  sample: boolean;
  setCode: string;
  number: string;
  name: string;
  language: string;
}

export type PictureLoader = (pictureKey: string) => Promise<Uint8Array>;

export interface SearchScope {
  game?: string;
  includeSamples: boolean;
  /** References to treat as absent, for measuring what happens to cards the catalog lacks. */
  exclude?: ReadonlySet<number>;
}

/** What the catalog says of one printing, whether or not it has a picture. */
export interface Printing {
  id: string;
  game: string;
  name: string;
  /** Equal for all printings of one card. */
  namesakeKey: string;
  setCode: string;
  setName: string;
  number: string;
  artNote: string;
  language: string;
  releaseDate: string | null;
  /** What the marketplace calls it, which is often closer to what is printed. */
  feedSetCode: string;
  productName: string | null;
  productNumber: string | null;
  /** The highest number in its set, if the catalog has about all of the set. */
  setSize: number | null;
  delisted: boolean;
  variants: string[];
  pictureIds: number[];
}

export interface Catalog {
  /** The printings that have these pictures, and all their namesakes. */
  relatives(pictureIds: number[]): Promise<Printing[]>;
  /** The names most like each of these lines of text. */
  namesLike(texts: string[], scope: SearchScope): Promise<CardName[]>;
  named(name: CardName, scope: SearchScope): Promise<Printing[]>;
}

export type CardName = Pick<Printing, 'game' | 'namesakeKey'>;

/** What the user says of a run of cards. It settles doubt, and never overrules the photo. */
export interface Hints {
  setCode?: string;
  language?: string;
}

export interface Match {
  printingId: string;
  /** The estimated chance that this is the right printing. */
  confidence: number;
  /** A rare twin of the first match, whose stamp or emblem the photo could not have shown. */
  stampHidden?: true;
}

export type FailureReason = 'blurred' | 'glare' | 'dark' | 'no-card' | 'unknown-card';

/** Corners in the decoded photo's pixels, clockwise from the reference picture's top left. */
export type Corners = [x: number, y: number][];

export interface Recognition {
  /** At most five, likeliest first. */
  matches: Match[];
  /** How many printings have, or may have, the top match's artwork, itself included. */
  twinCount: number;
  corners: Corners | null;
  /** Of the decoded photo. */
  size: [width: number, height: number];
  /** Where on the card the first match differs from the second. */
  difference: Box | null;
  seen: Seen;
  /** The photo is worth scanning as a page. */
  severalCards: boolean;
  /** Set when no match reaches 0.3. */
  failure: FailureReason | null;
}

/** Part of a card, in fractions of its size. It may reach outside the card. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}
