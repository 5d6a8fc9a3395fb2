import { doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { cardColumn } from './catalog';
import { createdAtColumn, idColumn } from './columns';

export interface StoredCandidate {
  cardId: string;
  confidence: number;
}

export const scans = pgTable(
  'scans',
  {
    id: idColumn(),
    userId: ownerColumn(),
    cardId: cardColumn(),
    firstCardId: cardColumn(),
    photoKey: text().notNull(),
    confidence: doublePrecision().notNull(),
    candidates: jsonb().$type<StoredCandidate[]>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.id)],
);
