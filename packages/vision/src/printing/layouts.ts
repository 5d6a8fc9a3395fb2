import type { Box, Printing } from '../types';

/** Where a line of print may lie: `top` and `bottom` bound its capitals. */
export interface TextPlace extends Box {
  capHeight: number;
  /** How many lines there are worth reading. */
  lines: number;
  /** Widens condensed type, or narrows wide type. */
  stretch?: number;
  /** Release dates of the printings that use the place. */
  from?: string;
  until?: string;
}

export interface Layout {
  numbers: TextPlace[];
  names: TextPlace[];
  /** Of the capitals of a second, smaller line that many of the game's names run on to. */
  subtitleHeight?: number;
  /** Printings from before this day show no number. */
  numberedFrom?: string;
  /** The days on which the game's frame changed beyond mistaking. */
  newFrames?: string[];
  /** How often a namesake has the same artwork. In some games a name is mostly another card. */
  sameArtwork: number;
}

type Range = [from: number, to: number];

function place(
  [left, right]: Range,
  [top, bottom]: Range,
  capHeight: number,
  more: Partial<TextPlace> = {},
): TextPlace {
  return { left, right, top, bottom, capHeight, lines: 1, ...more };
}

const BOTTOM_LEFT = place([0.03, 0.42], [0.93, 0.985], 0.013, { lines: 2 });
const BOTTOM_RIGHT = place([0.6, 0.97], [0.93, 0.985], 0.013, { lines: 2 });
const BOTTOM_CORNER = place([0.73, 0.985], [0.925, 0.988], 0.012, { lines: 2 });

export const TOP_NAME = place([0.04, 0.82], [0.035, 0.11], 0.03);
const CENTRED_NAME = place([0.14, 0.88], [0.025, 0.11], 0.027, { lines: 2 });
const MIDDLE_NAME = place([0.04, 0.8], [0.52, 0.64], 0.03, { lines: 2 });
const BOTTOM_NAME = place([0.12, 0.88], [0.79, 0.94], 0.031, { lines: 2 });

const POKEMON: Layout = {
  numbers: [
    place([0.05, 0.36], [0.935, 0.975], 0.013, { from: '2017-01-01' }),
    place([0.76, 0.97], [0.942, 0.982], 0.012, { until: '2017-01-01' }),
    place([0.66, 0.94], [0.885, 0.955], 0.012, {
      from: '2002-08-01',
      until: '2003-06-01',
      lines: 2,
    }),
  ],
  names: [place([0.05, 0.74], [0.03, 0.12], 0.034, { lines: 2 })],
  newFrames: [
    '2002-08-01',
    '2003-06-01',
    '2007-04-01',
    '2010-01-01',
    '2011-03-01',
    '2017-01-01',
    '2023-03-01',
  ],
  sameArtwork: 0.15,
};

const plain = (numbers: TextPlace[], names: TextPlace[], sameArtwork = 0.5): Layout => ({
  numbers,
  names,
  sameArtwork,
});

const LAYOUTS: Record<string, Layout> = {
  magic: {
    numbers: [
      place([0.04, 0.26], [0.925, 0.975], 0.013, { from: '2014-07-01', lines: 2 }),
      place([0.34, 0.7], [0.947, 0.968], 0.0105, { from: '2003-07-01', until: '2014-07-01' }),
      place([0.3, 0.86], [0.935, 0.968], 0.0105, { until: '2003-07-01', lines: 2 }),
    ],
    names: [TOP_NAME],
    numberedFrom: '1998-06-01',
    newFrames: ['2003-07-01', '2014-07-01'],
    sameArtwork: 0.6,
  },
  pokemon: POKEMON,
  'pokemon-japan': POKEMON,
  yugioh: plain(
    [place([0.66, 0.95], [0.715, 0.75], 0.014), place([0.06, 0.32], [0.895, 0.93], 0.014)],
    [TOP_NAME],
    1,
  ),
  'one-piece': plain([BOTTOM_CORNER], [BOTTOM_NAME], 0.15),
  lorcana: { ...plain([BOTTOM_LEFT], [MIDDLE_NAME]), subtitleHeight: 0.016 },
  'star-wars-unlimited': { ...plain([BOTTOM_RIGHT], [CENTRED_NAME]), subtitleHeight: 0.015 },
  'flesh-and-blood': plain(
    [place([0.25, 0.62], [0.945, 0.985], 0.012), BOTTOM_LEFT],
    [CENTRED_NAME],
    0.9,
  ),
  riftbound: { ...plain([BOTTOM_LEFT], [MIDDLE_NAME]), subtitleHeight: 0.018 },
  'dragon-ball-fusion-world': plain(
    [place([0.76, 0.97], [0.89, 0.925], 0.012), BOTTOM_CORNER],
    [BOTTOM_NAME],
    0.15,
  ),
  'dragon-ball-masters': plain(
    [BOTTOM_CORNER],
    [{ ...CENTRED_NAME, top: 0.015, capHeight: 0.036 }],
  ),
  digimon: plain(
    [place([0.72, 0.96], [0.745, 0.92], 0.017, { lines: 2, stretch: 1.2 }), BOTTOM_CORNER],
    [BOTTOM_NAME, CENTRED_NAME],
    0.15,
  ),
  universus: plain([BOTTOM_LEFT, BOTTOM_RIGHT], [TOP_NAME]),
  'union-arena': plain([{ ...BOTTOM_LEFT, capHeight: 0.011 }], [CENTRED_NAME], 0.15),
  sorcery: plain([BOTTOM_LEFT], [CENTRED_NAME], 0.9),
  hololive: plain([{ ...BOTTOM_CORNER, capHeight: 0.009, stretch: 0.85 }], [CENTRED_NAME], 0.15),
  gundam: plain(
    [place([0.68, 0.96], [0.012, 0.06], 0.018, { stretch: 1.35 })],
    [place([0.15, 0.9], [0.56, 0.7], 0.026, { lines: 2, stretch: 0.8 })],
  ),
  'grand-archive': plain([BOTTOM_LEFT], [CENTRED_NAME], 0.9),
};

export function layoutOf(game: string): Layout {
  return LAYOUTS[game] ?? plain([BOTTOM_LEFT, BOTTOM_RIGHT], [TOP_NAME]);
}

export function usesPlace(
  { releaseDate }: Printing,
  { from = '', until = '9' }: TextPlace,
): boolean {
  return releaseDate === null || (releaseDate >= from && releaseDate < until);
}

export function showsNumber({ game, number, releaseDate }: Printing): boolean {
  return (
    number !== '' && (releaseDate === null || releaseDate >= (layoutOf(game).numberedFrom ?? ''))
  );
}

/** How many changes of frame lie between two printings; 0 when a date is unknown. */
export function framesApart(a: Printing, b: Printing): number {
  const [first, second] = [a.releaseDate, b.releaseDate];
  if (first === null || second === null) return 0;
  return layoutOf(a.game).newFrames?.filter((day) => first < day !== second < day).length ?? 0;
}

const WHITE_BORDERED_MAGIC = /^(2ed|3ed|[4-9]ed|chr|sum|s99|s00|brb|btd|ath|itp|rqs|dkm|ptk)$/i;

/** Null in games whose border does not tell sets apart. */
export function hasWhiteBorder({ game, setCode, number }: Printing): boolean | null {
  // The foils of these sets, which a star marks, have black borders.
  return game === 'magic' ? WHITE_BORDERED_MAGIC.test(setCode) && !number.includes('★') : null;
}

/** The List and Mystery Booster copy an earlier printing, and add an emblem at the bottom left. */
export function hasListEmblem({ game, setName }: Printing): boolean {
  return game === 'magic' && /^(the list|mystery booster)/i.test(setName);
}

const LAST_POKEMON_FIRST_EDITION = '2002-03-01';
const EARLIER_SETS_WITHOUT_ONE = /^(base set 2|southern islands)$/i;

export function mayBeFirstEdition({ game, setName, releaseDate }: Printing): boolean {
  if (game !== 'pokemon') return true;
  return (
    (releaseDate ?? '') <= LAST_POKEMON_FIRST_EDITION && !EARLIER_SETS_WITHOUT_ONE.test(setName)
  );
}
