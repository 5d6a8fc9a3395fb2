import type { Point } from '../image/pose';
import { findLines } from '../reading/find-lines';
import type { Line } from '../reading/line';
import { readLine } from '../reading/read-line';
import type { Box } from '../reading/rectify';
import { type CardInPhoto, mayDateFrom } from './card-in-photo';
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
  if (!mayDateFrom(card, 0, LAST_STAMPED_YEAR)) return null;
  const { image, photo, pose, printing } = card;
  const isEnergy =
    /\benergy\b(?! (removal|retrieval|search|flow|charge|ark|amplifier|stadium))/i.test(
      printing.name,
    );
  const places = isEnergy ? [STAMP_PLACES.energy] : [STAMP_PLACES.pokemon, STAMP_PLACES.trainer];
  const matches = places.map((place) => matchStamp(image, pose, place));
  // Without a date the card may be a later one, whose symbols in the Trainers' place can pass for a stamp.
  const least = printing.releaseDate ? STAMPED : STAMPED + 0.05;
  if (matches.some(({ fit, darkness }) => fit >= least && darkness >= FAINTEST_STAMP)) return '1st';
  const bare =
    matches.every(({ fit }) => fit < UNSTAMPED) &&
    places.every((place) => isInPlainView(photo, pose, place));
  // An outline alone may be too far off for a stamp to be found.
  return bare && printing.releaseDate && card.picture ? 'unlimited' : null;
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
const CAP_HEIGHT = 0.016;
const SURE_WORDING = 5;
/** Eight digits and nothing after them, give or take a misread one. */
const PASSCODE_ALONE = /^(?=(.*\d){6}).{7,10}$/;

function strongestLine({ image, pose }: CardInPhoto, region: Box): Line | null {
  const [box] = findLines(image, pose, region, CAP_HEIGHT);
  return box ? readLine(image, pose, box, 1.2) : null;
}

function editionIn(line: Line | null): Edition | null {
  if (!line) return null;
  const fitting = WORDINGS.flatMap(([edition, texts]) =>
    texts.map((text) => ({ edition, cost: line.cost(text), support: line.support(text) })),
  ).filter(({ support }) => support >= SURE_WORDING);
  // Both wordings share a word. Cost favours the shorter and support the longer, so both must agree.
  const closest = fitting.toSorted((a, b) => a.cost - b.cost).at(0)?.edition ?? null;
  return fitting.toSorted((a, b) => b.support - a.support).at(0)?.edition === closest
    ? closest
    : null;
}

function yugiohEdition(card: CardInPhoto): Edition | null {
  const bottom = strongestLine(card, BOTTOM_LINE);
  const named = editionIn(bottom);
  if (named) return named;
  const upper = strongestLine(card, UNDER_ARTWORK);
  // A legible passcode shows that words of that size would have been read too.
  const bare =
    PASSCODE_ALONE.test(bottom?.text ?? '') &&
    (upper?.glyphs.length ?? 0) < 3 &&
    isInPlainView(card.photo, card.pose, [0.2, 0.73]);
  return editionIn(upper) ?? (bare ? 'unlimited' : null);
}

/** Pokemon's stamp and Yu-Gi-Oh!'s line. Only a clear view of a bare place means unlimited. */
export function readEdition(card: CardInPhoto): Edition | null {
  if (card.printing.game === 'pokemon') return pokemonEdition(card);
  return card.printing.game === 'yugioh' ? yugiohEdition(card) : null;
}
