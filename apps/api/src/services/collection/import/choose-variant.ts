import { factsOfVariant, unlistedVariantOf } from '@tcscan/contracts/variant-names';
import { findVariant } from '../../catalog/write/cards';
import { wordsOf } from './choose-printing';

export interface VariantCard {
  id: string;
  variant: string;
}

export interface ChosenVariant {
  cardId: string;
  unlistedVariant: string | null;
}

const MAX_VARIANT_NAME = 80;
const USUAL_WORDS = wordsOf(
  'normal non foil holo holofoil reverse 1st first ed edition unlimited limited',
);

/**
 * The card of the variant that a row names, or the nearest as a stand-in, with that name kept.
 * `cards` begins with the printing's default. `artNotes` are the printing's, since a special
 * finish can be a product of its own.
 */
export function chooseVariant(
  cards: [VariantCard, ...VariantCard[]],
  wanted: string,
  artNotes: string,
): ChosenVariant {
  const listed = wanted ? findVariant(cards, wanted) : cards[0];
  if (listed) return { cardId: listed.id, unlistedVariant: null };

  const facts = factsOfVariant(wanted);
  const agreeing = cards.filter(({ variant }) => unlistedVariantOf(variant, facts) === null);
  const implied = [...USUAL_WORDS, ...wordsOf(artNotes)];
  const special = wordsOf(wanted).filter((word) => !implied.includes(word));
  // A printing that exists only in foil is its own special foil, whatever an app calls it.
  const onlyFoil = cards.length === 1 && cards[0].variant === 'Foil' && facts.finish === 'foil';
  const same = agreeing.find(
    ({ variant }) => onlyFoil || special.every((word) => wordsOf(variant).includes(word)),
  );
  if (same) return { cardId: same.id, unlistedVariant: null };

  const sameFinish = cards.find(
    ({ variant }) => facts.finish && factsOfVariant(variant).finish === facts.finish,
  );
  return exactVariant(cards, wanted, agreeing[0] ?? sameFinish ?? cards[0]);
}

/** For our own export, which names a listed variant as the catalog does, so any other is unlisted. */
export function exactVariant(
  cards: VariantCard[],
  wanted: string,
  standIn: VariantCard,
): ChosenVariant {
  const listed = wanted ? findVariant(cards, wanted) : standIn;
  if (listed) return { cardId: listed.id, unlistedVariant: null };
  return { cardId: standIn.id, unlistedVariant: wanted.slice(0, MAX_VARIANT_NAME).toWellFormed() };
}
