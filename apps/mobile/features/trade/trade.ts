import { valueAt, type Condition, type PricedCard } from '@tcscan/contracts/cards';
import type { Totals } from '@tcscan/contracts/valuation';
import { fromCents, toCents } from '@tcscan/contracts/money';

export const SIDE_NAMES = { give: 'You give', get: 'You get' } as const;
export type Side = keyof typeof SIDE_NAMES;

/** One copy of a card. */
export interface TradeLine extends PricedCard {
  key: string;
  side: Side;
  condition: Condition;
}

/** In the currency on screen. Each line is rounded first, so the total is the sum of what is shown. */
export function totalsOf(lines: TradeLine[], perDollar: number): Totals {
  const values = lines.map(({ prices, condition }) => valueAt(prices, condition));
  const cents = values.reduce((sum, { market }) => sum + toCents((market ?? 0) * perDollar), 0);
  return {
    totalValue: fromCents(cents),
    cardCount: lines.length,
    unpricedCount: values.filter(({ market }) => market === null).length,
    estimatedCount: values.filter(({ estimated }) => estimated).length,
  };
}
