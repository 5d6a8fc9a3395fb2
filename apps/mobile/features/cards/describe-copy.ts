import type { Card } from '@tcscan/contracts/cards';
import type { Copy, Slab } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { valueOf } from '@tcscan/contracts/valuation';
import { formatDate } from '@/lib/format';
import { formatAmount, NO_PRICE } from '@/lib/money';
import { joinFacts, languageOf, priceAt, priceDateOf } from './describe';

/** An amount that is in `currency` already. A missing one is a dash. */
export const formatValue = (amount: number | null, { currency }: { currency: string }): string =>
  amount === null ? NO_PRICE : formatAmount(amount, currency);

/** "PSA 9" */
export const slabNameOf = ({ company, grade }: Slab): string =>
  [company && company !== 'other' ? company : 'Slab', grade].filter(Boolean).join(' ');

export const languageNameOf = (language: string): string => languageOf({ language });

export const LANGUAGE_OPTIONS = [
  'en',
  'ja',
  'de',
  'fr',
  'it',
  'es',
  'pt',
  'ko',
  'zh',
  'zht',
  'ru',
].map((value) => ({ value, label: languageNameOf(value) }));

export const variantOf = (card: Card, copy: Copy): string => copy.unlistedVariant ?? card.variant;

/** The card in this copy's variant and language, for showing only. */
export const cardAsHeld = (card: Card, copy: Copy): Card => ({
  ...card,
  variant: variantOf(card, copy),
  language: copy.language ?? card.language,
});

/** "LP", or "PSA 9 · cert 65893438" */
export const stateOf = ({ condition, slab }: Copy): string =>
  slab ? joinFacts(slabNameOf(slab), slab.cert && `cert ${slab.cert}`) : condition;

const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

/** The date of the price or sales that a copy is valued by. Null when it is unpriced. */
export function valueDateOf(priced: ScannedVariant, copy: Copy): string | null {
  const { source } = valueOf(priced, copy);
  const lastSale = priced.slabValue?.soldOn[0];
  if (source === 'sales')
    return lastSale ? `sales median to ${unbroken(formatDate(lastSale))}` : null;
  const price = priceAt(priced.prices, source === 'price' ? copy.condition : 'NM');
  return source && price ? priceDateOf(price) : null;
}

/** Why a copy's value is missing or not its own, in a word or two. */
export function valueCautionOf(priced: ScannedVariant, copy: Copy): string | null {
  const { source, standIn, estimated } = valueOf(priced, copy);
  if (!source) return copy.slab?.grade && priced.slabValue === null ? 'no sales' : 'unpriced';
  return standIn ? 'stand-in price' : estimated ? 'estimated' : null;
}

/** Stands under a copy's value in a row. */
export const valueNoteOf = (priced: ScannedVariant, copy: Copy): string =>
  [valueCautionOf(priced, copy), valueDateOf(priced, copy)].filter(Boolean).join('\n');
