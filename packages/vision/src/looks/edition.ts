import type { Point } from '../image/pose';
import { findLines } from '../reading/find-lines';
import type { TextLine } from '../reading/line';
import { readLine } from '../reading/read-line';
import { type Box, rectify } from '../reading/rectify';
import { type CardInPhoto, labelSays, mayDateFrom } from './card-in-photo';
import { isInPlainView } from './plain-view';
import { matchStamp } from './stamp';

export type Edition = '1st' | 'unlimited' | 'limited';

const STAMP_PLACES = {
  pokemon: [0.078, 0.555],
  trainer: [0.205, 0.917],
  energy: [0.876, 0.093],
} satisfies Record<string, Point>;
const LAST_STAMPED_YEAR = 2002;
/** Stamps fit from 0.85 even on small photos; other print in those places stays under 0.7. */
const STAMPED = 0.78;
const UNSTAMPED = 0.68;
const FAINTEST_STAMP = 0.2;

function pokemonEdition(card: CardInPhoto): Edition | null {
  const { image, photo, pose, printing, picture } = card;
  // The frame in the photo is the picture's, which may be of another year than the likeliest printing.
  const dated =
    printing.releaseDate !== null &&
    (picture?.reference.setCode ?? printing.setCode) === printing.setCode;
  const early = mayDateFrom(card, 0, LAST_STAMPED_YEAR);
  if (dated && !early) return null;
  const isEnergy =
    /\benergy\b(?! (removal|retrieval|search|flow|charge|ark|amplifier|stadium))/i.test(
      printing.name,
    );
  const places = isEnergy ? [STAMP_PLACES.energy] : [STAMP_PLACES.pokemon, STAMP_PLACES.trainer];
  const matches = places.map((place) => matchStamp(image, pose, place));
  // Without a date the card may be a later one, whose symbols in the Trainers' place can pass for a stamp.
  const least = dated ? STAMPED : STAMPED + 0.05;
  if (matches.some(({ fit, darkness }) => fit >= least && darkness >= FAINTEST_STAMP)) return '1st';
  const bare =
    matches.every(({ fit }) => fit < UNSTAMPED) &&
    places.every((place) => isInPlainView(photo, pose, place));
  // An outline alone may be too far off for a stamp to be found.
  return bare && early && printing.releaseDate && picture ? 'unlimited' : null;
}

const WORDINGS: [Edition, string[]][] = [
  // Raised endings, as in 1ˢᵗ and 1ª, are often too small to be read.
  [
    '1st',
    [
      '1st edition',
      '1 edition',
      '1ere edition',
      '1. auflage',
      '1 auflage',
      '1a edizione',
      '1a edicion',
      '1a edicao',
      '1 edizione',
      '1 edicion',
      '1 edicao',
    ],
  ],
  [
    'limited',
    [
      'limited edition',
      'limitierte auflage',
      'edition limitee',
      'edizione limitata',
      'edicion limitada',
      'edicao limitada',
    ],
  ],
];
/** After the eight-digit passcode, or on cards before 2014 under the artwork. */
const BOTTOM_LINE: Box = { left: 0.02, top: 0.935, right: 0.46, bottom: 0.985 };
const UNDER_ARTWORK: Box = { left: 0.07, top: 0.705, right: 0.44, bottom: 0.748 };
const PASSCODE: Box = { ...BOTTOM_LINE, left: 0.05, right: 0.15 };
const AFTER_PASSCODE: Box = { ...BOTTOM_LINE, left: 0.21, right: 0.31 };
const UNDER_ARTWORK_WORDS: Box = { ...UNDER_ARTWORK, left: 0.14, right: 0.26 };
/** A place with less than this share of the passcode's ink holds no words. */
const BARE = 0.5;
const CAP_HEIGHT = 0.016;
const SURE_WORDING = 5;
/** Eight digits, give or take a misread one. */
const LEGIBLE_PASSCODE = /^\W*(\D?\d){6}/;

function strongestLine({ image, pose }: CardInPhoto, region: Box): TextLine | null {
  const [box] = findLines(image, pose, region, CAP_HEIGHT);
  return box ? readLine(image, pose, box) : null;
}

/** How much the brightness changes from left to right, which letters do and rules do not. */
function inkIn({ image, pose }: CardInPhoto, box: Box): number {
  const width = Math.round((box.right - box.left) * 200);
  const { data } = rectify(image, pose, box, width, Math.round((box.bottom - box.top) * 290));
  const steps = data.map((level, at) => (at % width ? (level - data[at - 1]) ** 2 : 0));
  return Math.sqrt(steps.reduce((sum, step) => sum + step) / width);
}

function editionIn(line: TextLine | null): Edition | null {
  if (!line) return null;
  const [best] = WORDINGS.flatMap(([edition, texts]) =>
    texts.map((text) => ({ edition, support: line.support(text) })),
  ).sort((a, b) => b.support - a.support);
  // The wordings share a word, and a misread passcode can stand in for the rest of the longer one.
  const tooShort = best.edition === 'limited' && line.text.replace(/[^a-z]/g, '').length < 11;
  return best.support >= SURE_WORDING && !tooShort ? best.edition : null;
}

function yugiohEdition(card: CardInPhoto): Edition | null {
  const bottom = strongestLine(card, BOTTOM_LINE);
  const named = editionIn(bottom);
  if (named) return named;
  const isBare = (box: Box): boolean => inkIn(card, box) <= BARE * inkIn(card, PASSCODE);
  if (!isBare(UNDER_ARTWORK_WORDS)) {
    return editionIn(strongestLine(card, UNDER_ARTWORK));
  }
  // A legible passcode shows that words of that size would have been read too.
  const bare =
    LEGIBLE_PASSCODE.test(bottom?.text ?? '') &&
    isBare(AFTER_PASSCODE) &&
    isInPlainView(card.photo, card.pose, [0.2, 0.73]);
  return bare ? 'unlimited' : null;
}

/** Pokemon's stamp and Yu-Gi-Oh!'s line. Only a clear view of a bare place means unlimited. */
export function readEdition(card: CardInPhoto): Edition | null {
  if (labelSays(card, /\b([1il]st|first) ?ed/)) return '1st';
  if (card.printing.game === 'pokemon') return pokemonEdition(card);
  return card.printing.game === 'yugioh' ? yugiohEdition(card) : null;
}
