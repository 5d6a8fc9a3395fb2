import { type CardInPhoto, labelSays, mayDateFrom } from './card-in-photo';
import { bodyTexture, iridescence } from './foil';

export type Finish = 'normal' | 'foil' | 'reverse';

const FIRST_REVERSE_YEAR = 2002;
/** Plain cards stay under 1.2 times their reference's unevenness, unless both are next to none. */
const PATTERNED = 1.4;
const FAINTEST_PATTERN = 0.022;
const NOISE = 0.005;
/** A body this busy is artwork, and such a card has no reverse holo. */
const FULL_ART = 0.08;

const FIRST_MAGIC_FOIL_YEAR = 1999;
/** Games that sell one printing both plain and in foil from edge to edge. */
const FOILED_WHOLE = [
  'magic',
  'lorcana',
  'star-wars-unlimited',
  'flesh-and-blood',
  'riftbound',
  'grand-archive',
  'sorcery',
  'universus',
  'dragon-ball-masters',
];
const IRIDESCENT = 0.6;

/** In log odds: that the line is there at all, and the lead of one sign over the other. */
const SURE_LINE = 4;
const SURE_SIGN = 3.5;

function isReverseHolo(card: CardInPhoto): boolean {
  const { photo, pose, picture } = card;
  if (labelSays(card, /\brev(erse|\.)? ?(foil|holo)/)) return true;
  if (!picture || !mayDateFrom(card, FIRST_REVERSE_YEAR, Infinity)) return false;
  const { seen, expected } = bodyTexture(photo, pose, picture.thumbnail);
  return (
    expected < FULL_ART &&
    seen >= FAINTEST_PATTERN &&
    seen + NOISE >= PATTERNED * (expected + NOISE)
  );
}

/** Since 2014 a star stands between set code and language on a foil, and a dot on the others. */
function magicSign({ printing, numberLines }: CardInPhoto): Finish | null {
  for (const line of printing.setCode ? numberLines : []) {
    const [star, ...dots] = [...'★•.-'].map((sign) => line.support(printing.setCode + sign));
    const dot = Math.max(...dots);
    if (Math.max(star, dot) >= SURE_LINE && Math.abs(star - dot) >= SURE_SIGN)
      return star > dot ? 'foil' : 'normal';
  }
  return null;
}

function isIridescent({ photo, pose, picture, printing }: CardInPhoto): boolean {
  if (!picture || picture.thumbnail.turned || !FOILED_WHOLE.includes(printing.game)) return false;
  return iridescence(photo, pose, picture.thumbnail) >= IRIDESCENT;
}

/** Foil can look like paper in soft light, so only Magic's printed dot ever means normal. */
export function readFinish(card: CardInPhoto): Finish | null {
  const { game } = card.printing;
  if (game.startsWith('pokemon')) return isReverseHolo(card) ? 'reverse' : null;
  if (game === 'magic' && !mayDateFrom(card, FIRST_MAGIC_FOIL_YEAR, Infinity)) return null;
  return (game === 'magic' ? magicSign(card) : null) ?? (isIridescent(card) ? 'foil' : null);
}
