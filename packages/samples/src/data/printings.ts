import { GAMES, type Game } from '@tcscan/contracts/games';
import { cycle, seededRandom, times } from '../random';
import { PALETTES, SUBJECTS, TERRAINS, type Artwork } from './themes';

export interface SamplePrinting {
  id: string;
  game: Game;
  setCode: string;
  setName: string;
  number: string;
  name: string;
  artNote: string;
  language: 'en' | 'ja';
  releaseDate: string;
  /** Plainest first. */
  variants: string[];
  artwork: Artwork;
  /** The second face of a double-faced card. Its picture's id is the printing's plus `-back`. */
  backArtwork?: Artwork;
  /** False for cards that show no number or set, as the earliest ones do not. */
  numbered: boolean;
  /** In the layout of the Pokemon sets that had a 1st Edition. */
  vintage: boolean;
  /** False when the demo's catalog lacks its picture. It can still be drawn, to photograph. */
  pictured: boolean;
}

const ARTWORKS_PER_GAME = 7;
const SET_STARTS =
  'Amber Broken Crystal Distant Endless Fabled Golden Hidden Iron Jasper Kindred Lunar Molten Northern Opal Painted Quiet Rising'.split(
    ' ',
  );
const SET_ENDS = 'Horizons Tides Crowns Echoes Legends Skies Relics'.split(' ');

const VARIANTS: Partial<Record<Game, string[][]>> = {
  pokemon: [['Normal'], ['Normal', 'Holofoil', 'Reverse Holofoil'], ['Normal', 'Reverse Holofoil']],
  'pokemon-japan': [['Normal'], ['Holofoil']],
  yugioh: [['Normal', '1st Edition'], ['Normal']],
  magic: [['Normal'], ['Normal', 'Holofoil']],
};

/** Each one's first card has reprints that nothing tells apart. */
const STARTS_UNNUMBERED: Game[] = ['lorcana', 'magic'];

/** The list lengths are coprime, so no two serial numbers give the same subject and palette. */
function artwork(serial: number, overrides: Partial<Artwork> = {}): Artwork {
  const random = seededRandom(`artwork ${serial}`);
  const subject = overrides.subject ?? cycle(SUBJECTS, serial);
  const palette = cycle(PALETTES, serial);
  const swims = ['Whale', 'Galleon', 'Koi', 'Lotus'].includes(subject);
  return {
    key: `artwork ${serial}`,
    title: `${random.pick(palette.words)} ${subject}`,
    subject,
    terrain: swims ? 'Waves' : random.pick(TERRAINS),
    palette,
    fullArt: false,
    landscape: false,
    ...overrides,
  };
}

function printing(
  game: Game,
  setIndex: number,
  position: number,
  art: Artwork,
  overrides: Partial<SamplePrinting> = {},
): SamplePrinting {
  const gameIndex = GAMES.indexOf(game);
  const start = cycle(SET_STARTS, gameIndex + setIndex * 5);
  const end = cycle(SET_ENDS, gameIndex + setIndex);
  const setCode = `${start.slice(0, 2)}${end[0]}${setIndex + 1}`.toUpperCase();
  const number = String(position).padStart(3, '0');
  return {
    id: `sample-${game}-${setCode.toLowerCase()}-${number}`,
    game,
    setCode,
    setName: `${start} ${end}`,
    number,
    name: art.title,
    artNote: '',
    language: game === 'pokemon-japan' ? 'ja' : 'en',
    releaseDate: `${2019 + setIndex}-${String((gameIndex % 12) + 1).padStart(2, '0')}-15`,
    variants: ['Normal'],
    artwork: art,
    numbered: true,
    vintage: false,
    pictured: true,
    ...overrides,
  };
}

function regularPrintings(game: Game, gameIndex: number): SamplePrinting[] {
  const random = seededRandom(game);
  const originals = times(ARTWORKS_PER_GAME, (slot) =>
    printing(
      game,
      slot < 4 ? 0 : 1,
      slot * 14 + random.integer(1, 14),
      artwork(gameIndex * ARTWORKS_PER_GAME + slot),
      {
        variants: cycle(VARIANTS[game] ?? [['Normal']], slot),
        numbered: slot > 0 || !STARTS_UNNUMBERED.includes(game),
      },
    ),
  );
  const reprint = printing(game, 1, random.integer(100, 140), cycle(originals, 3).artwork);
  return [...originals, reprint];
}

const regular = GAMES.flatMap(regularPrintings);

export function regularOf(game: Game, slot: number): SamplePrinting {
  return cycle(
    regular.filter((candidate) => candidate.game === game),
    slot,
  );
}

const spare = GAMES.length * ARTWORKS_PER_GAME;
const identicalTwin = regularOf('lorcana', 0);
const manyTwins = regularOf('magic', 0);
const { subject, title } = regularOf('one-piece', 0).artwork;
const [front, back] = [artwork(spare + 2), artwork(spare + 3)];

/** Printings with a known property, for tests. */
export const FIXTURES = {
  /** No twin, one variant, graded sales, and exactly $10.00 NM and $7.00 LP on the last day. */
  tenDollar: regularOf('pokemon', 0),
  /** Normal, Holofoil and Reverse Holofoil. No twin. */
  withVariants: regularOf('pokemon', 1),
  /** Its artwork is reprinted in one other set, with another symbol and number. */
  twin: regularOf('pokemon', 3),
  /** One other printing has the very same picture, so a scan always opens the picker. */
  identicalTwin,
  /** One of seven printings with the very same picture: more than the picker holds. */
  manyTwins,
  /** Priced in Near Mint only. No twin. */
  nmOnly: regularOf('digimon', 0),
  /** No price and no sales. No twin. */
  unpriced: regularOf('gundam', 0),
  alternateArt: printing('one-piece', 0, 141, artwork(spare, { subject, title, fullArt: true }), {
    artNote: 'Alternate Art',
  }),
  landscape: printing('star-wars-unlimited', 0, 142, artwork(spare + 1, { landscape: true })),
  doubleFaced: printing('magic', 0, 143, front, {
    name: `${front.title} // ${back.title}`,
    backArtwork: back,
  }),
  japanese: regularOf('pokemon-japan', 0),
  /** A Pokemon card in Unlimited and 1st Edition, whose copies show the stamp. No twin. */
  stamped: printing('pokemon', 2, 53, artwork(spare + 4), {
    vintage: true,
    releaseDate: '1999-10-10',
    variants: ['Unlimited', '1st Edition'],
  }),
  /** A Yu-Gi-Oh! card in Normal and 1st Edition, whose copies show the line. No twin. */
  editionLine: regularOf('yugioh', 0),
  /** A Magic card in Normal and Holofoil, whose foil copies show the star. No twin. */
  foilStar: regularOf('magic', 1),
  /** Has no picture, but shares its artwork with a printing that has. */
  unpicturedReprint: printing('magic', 2, 19, regularOf('magic', 2).artwork, { pictured: false }),
  /** Has no picture, and no other printing has its artwork. */
  unpictured: printing('pokemon', 3, 88, artwork(spare + 5), { pictured: false }),
};

function identicalReprints(original: SamplePrinting, count: number): SamplePrinting[] {
  return times(count, (index) =>
    printing(original.game, index + 1, 150 + index, original.artwork, {
      numbered: false,
    }),
  );
}

export const PRINTINGS: SamplePrinting[] = [
  ...regular,
  FIXTURES.alternateArt,
  FIXTURES.landscape,
  FIXTURES.doubleFaced,
  FIXTURES.stamped,
  FIXTURES.unpicturedReprint,
  FIXTURES.unpictured,
  ...identicalReprints(identicalTwin, 1),
  ...identicalReprints(manyTwins, 6),
];

/** A printing's front, or its second face. */
export interface SampleFace {
  id: string;
  printing: SamplePrinting;
  artwork: Artwork;
}

const ALL_FACES: SampleFace[] = PRINTINGS.flatMap((each) => [
  { id: each.id, printing: each, artwork: each.artwork },
  ...(each.backArtwork
    ? [{ id: `${each.id}-back`, printing: each, artwork: each.backArtwork }]
    : []),
]);

/** The pictures of the demo's catalog. */
export const FACES: SampleFace[] = ALL_FACES.filter((face) => face.printing.pictured);

export function findFace(id: string): SampleFace | undefined {
  return ALL_FACES.find((face) => face.id === id);
}

/** Every printing with this one's artwork, itself included. */
export function twinsOf(original: SamplePrinting): SamplePrinting[] {
  return PRINTINGS.filter((each) => each.artwork === original.artwork);
}
