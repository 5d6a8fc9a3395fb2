import type { PricedCard } from '@tcscan/contracts/cards';
import type { Slab } from '@tcscan/contracts/copy';
import type { SlabValue } from '@tcscan/contracts/valuation';
import type { Database } from '../../db/database';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { slabValuesOf } from './slab-values';

/** Adds to each row what `valueOf` needs: its card, that card's prices, and its slab's value. */
export async function withPrices<Row extends { cardId: string; slab: Slab | null }>(
  db: Database,
  cards: CardReader,
  rows: Row[],
): Promise<(Row & PricedCard & { slabValue: SlabValue | null })[]> {
  const priced = await cards.byIds(rows.map(({ cardId }) => cardId));
  const slabValues = await slabValuesOf(db, rows);
  return rows.map((row, at) => ({
    ...row,
    ...found(priced.get(row.cardId), 'card'),
    slabValue: slabValues[at] ?? null,
  }));
}
