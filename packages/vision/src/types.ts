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

export interface Match {
  id: number;
  /** The estimated chance that this is the right printing. */
  confidence: number;
}

export type FailureReason = 'blurred' | 'glare' | 'dark' | 'no-card' | 'unknown-card';

/** Corners in the decoded photo's pixels, clockwise from the reference picture's top left. */
export type Corners = [x: number, y: number][];

export interface Recognition {
  /** At most five, likeliest first. */
  matches: Match[];
  /** How many references share the top match's artwork, itself included. */
  twinCount: number;
  corners: Corners | null;
  /** Set when no match reaches 0.3. */
  failure: FailureReason | null;
}

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}
