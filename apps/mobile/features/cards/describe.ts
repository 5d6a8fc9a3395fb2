import type { Card, Condition, PricePoint } from '@tcscan/contracts/cards';
import { formatDate } from '@/lib/format';

export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');

/** "Fossil · #53" */
export const placeOf = (card: Card): string =>
  joinFacts(card.setName || card.setCode, card.number && `#${card.number}`);

/** "1st Edition · Alternate Art" */
export const finishOf = (card: Card): string =>
  joinFacts(card.variant, card.artNote !== card.variant && card.artNote);

// Hermes has no Intl.DisplayNames.
const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  ja: 'Japanese',
  de: 'German',
  fr: 'French',
  it: 'Italian',
  es: 'Spanish',
  pt: 'Portuguese',
  ko: 'Korean',
  ru: 'Russian',
  zh: 'Chinese',
  zhs: 'Simplified Chinese',
  zht: 'Traditional Chinese',
};

export const languageOf = ({ language }: Pick<Card, 'language'>): string =>
  LANGUAGE_NAMES[language] ?? language.toUpperCase();

export const priceAt = (prices: PricePoint[], condition: Condition): PricePoint | undefined =>
  prices.find((price) => price.condition === condition);

/** The market price that a raw card's value rests on: its condition's, or else the Near Mint one. */
export const priceBehind = (prices: PricePoint[], condition: Condition): PricePoint | undefined =>
  [priceAt(prices, condition), priceAt(prices, 'NM')].find((price) => price?.market != null);

export function priceDateOf({ date, importedOn, source }: PricePoint): string {
  if (date) return `${source === 'support' ? 'set by support, ' : ''}${formatDate(date)}`;
  return importedOn ? `date unknown, imported ${formatDate(importedOn)}` : 'date unknown';
}
