import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { rowsAsJson, selectionOf } from '../json-rows';
import { cards } from '../../../db/schema';
import { newId } from '../../../db/schema/columns';
import { textKeyOf } from '../keys';
import { plainestFirst } from '../variant-order';
import { given } from './batches';

export const PLAIN_VARIANT = 'Normal';

export type StoredCard = typeof cards.$inferSelect;

const CARD = selectionOf(['id', 'printingId', 'variant', 'provisional', 'delisted']);

export interface VariantRef {
  printingId: string;
  variant: string;
}

export async function cardsOf(
  db: Database,
  printingIds: string[],
): Promise<Map<string, StoredCard[]>> {
  const rows = await rowsAsJson<StoredCard>(
    db,
    CARD,
    sql`cards WHERE ${isAnyOf(cards.printingId, [...new Set(printingIds)])}`,
  );
  return Map.groupBy(rows, ({ printingId }) => printingId);
}

export function findVariant<Card extends { variant: string }>(
  among: Card[] | undefined,
  variant: string,
): Card | undefined {
  return (
    among?.find((card) => card.variant === variant) ??
    among?.find((card) => textKeyOf(card.variant) === textKeyOf(variant))
  );
}

export async function saveCards(db: Database, rows: Omit<StoredCard, 'delisted'>[]): Promise<void> {
  if (rows.length === 0) return;
  await db.rows(sql`
    INSERT INTO cards (id, printing_id, variant, provisional)
    SELECT * FROM ${given(rows, { id: 'text', printingId: 'text', variant: 'text', provisional: 'bool' })}
    ON CONFLICT (id) DO UPDATE
    SET printing_id = excluded.printing_id, variant = excluded.variant, provisional = excluded.provisional`);
}

/** Gives each new printing its one card. */
export function addProvisionalCards(db: Database, printingIds: string[]): Promise<void> {
  const card = { variant: PLAIN_VARIANT, provisional: true };
  return saveCards(
    db,
    printingIds.map((printingId) => ({ id: newId(), printingId, ...card })),
  );
}

/** The rows with their card's id. Variants not seen before become cards. */
export async function withCardIds<Row extends VariantRef>(
  db: Database,
  rows: Row[],
  stored?: Map<string, StoredCard[]>,
): Promise<(Row & { cardId: string })[]> {
  const known =
    stored ??
    (await cardsOf(
      db,
      rows.map(({ printingId }) => printingId),
    ));
  const changed: StoredCard[] = [];
  const result: (Row & { cardId: string })[] = [];
  for (const [printingId, wanted] of Map.groupBy(rows, (row) => row.printingId)) {
    const own = known.get(printingId) ?? [];
    const named = own.filter((card) => !card.provisional);
    let spareId = own.find((card) => card.provisional)?.id;
    // Scans showed the provisional card as the plainest variant, so that is the one it becomes.
    if (spareId) wanted.sort((a, b) => plainestFirst(a.variant, b.variant));
    for (const row of wanted) {
      let card = findVariant(named, row.variant);
      if (!card) {
        card = {
          id: spareId ?? newId(),
          printingId,
          variant: row.variant,
          provisional: false,
          delisted: false,
        };
        spareId = undefined;
        named.push(card);
        changed.push(card);
      }
      result.push({ ...row, cardId: card.id });
    }
  }
  await saveCards(db, changed);
  return result;
}
