import type { CardCorners, CopyCorrections } from '@tcscan/contracts/scan';
import type { Seen } from '@tcscan/contracts/seen';
import { isNotNull } from 'drizzle-orm';
import { doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from './accounts';
import { cardColumn } from './catalog';
import { createdAtColumn, idColumn, moment } from './columns';

export interface StoredCandidate {
  cardId: string;
  confidence: number;
}

export const scans = pgTable(
  'scans',
  {
    /** May be the client's choice, so it says nothing of the order. */
    id: idColumn(),
    userId: ownerColumn(),
    cardId: cardColumn(),
    firstCardId: cardColumn(),
    photoKey: text().notNull(),
    confidence: doublePrecision().notNull(),
    candidates: jsonb().$type<StoredCandidate[]>().notNull(),
    seen: jsonb().$type<Seen>(),
    corners: jsonb().$type<CardCorners>(),
    pageId: text(),
    corrections: jsonb().$type<CopyCorrections>().notNull().default({}),
    correctedAt: moment(),
    /** Set once a person has chosen the card, which a later photo must then leave alone. */
    cardChosenAt: moment(),
    deletedAt: moment(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.correctedAt).where(isNotNull(table.correctedAt)),
    index().on(table.photoKey),
    index().on(table.pageId).where(isNotNull(table.pageId)),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);
