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
/** Enough by itself, and enough beside a sign that looks more like a star than a dot. */
const IRIDESCENT = 0.6;
const SHIMMERING = 0.35;

/** In log odds: that the line is there at all, and the lead of each sign over the other. */
const SURE_LINE = 4;
const SURE_STAR = 2;
const SURE_DOT = 2.5;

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

/**
 * Since 2014 a star stands between Magic's set code and language on a foil, and a dot on the others.
 * The log odds of the star; 0 when the line was not read.
 */
function starLead({ printing, numberLines }: CardInPhoto): number {
  for (const line of printing.game === 'magic' && printing.setCode ? numberLines : []) {
    const [star, dot] = ['★', '•'].map((sign) => line.support(printing.setCode + sign));
    if (Math.max(star, dot) >= SURE_LINE) return star - dot;
  }
  return 0;
}

/** Foil can look like paper in soft light, so only Magic's printed dot ever means normal. */
export function readFinish(card: CardInPhoto): Finish | null {
  const { photo, pose, picture } = card;
  const { game } = card.printing;
  if (game.startsWith('pokemon')) return isReverseHolo(card) ? 'reverse' : null;
  if (!FOILED_WHOLE.includes(game)) return null;
  if (game === 'magic' && !mayDateFrom(card, FIRST_MAGIC_FOIL_YEAR, Infinity)) return null;
  const star = starLead(card);
  if (star >= SURE_STAR) return 'foil';
  const sheen =
    picture && !picture.thumbnail.turned ? iridescence(photo, pose, picture.thumbnail) : 0;
  if (star <= -SURE_DOT) return sheen < IRIDESCENT ? 'normal' : null;
  return sheen >= (star > 0 ? SHIMMERING : IRIDESCENT) ? 'foil' : null;
}
