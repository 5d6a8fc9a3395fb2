import type { Cents } from '@tcscan/contracts/money';
import type { Device, ReportKind, ShownPrice, Side, TicketStatus } from '@tcscan/contracts/tickets';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { ownerColumn, users } from './accounts';
import { cardColumn } from './catalog';
import { idColumn, moment } from './columns';
import { scans, type StoredCandidate } from './scans';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** An agent's work stays when the agent's account goes. */
const agentColumn = () => text().references(() => users.id, { onDelete: 'set null' });

export interface StoredReport {
  kind: ReportKind;
  /** The ticket's own copy of the scan's photo. */
  photoKey: string | null;
  candidates: (StoredCandidate & { market: Cents | null })[];
  price: (Omit<ShownPrice, 'market'> & { market: Cents | null }) | null;
  device: Device | null;
}

export const tickets = pgTable(
  'tickets',
  {
    id: idColumn(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: ownerColumn(),
    clientId: text(),
    subject: text().notNull(),
    body: text().notNull(),
    screenshotKey: text(),
    status: text().$type<TicketStatus>().notNull(),
    closedBy: text().$type<Side>(),
    assigneeId: agentColumn(),
    revision: integer().notNull().default(0),
    createdAt: moment().notNull(),

    // These follow the messages that the user can see, so that lists read one table.
    lastFrom: text().$type<Side>().notNull(),
    lastText: text().notNull(),
    lastAt: moment().notNull(),
    waitingSince: moment().notNull(),
    firstReplyAt: moment(),
    replies: integer().notNull().default(0),
    /** The one read marker: how many of the agents' replies the owner has seen. */
    repliesRead: integer().notNull().default(0),
    inboxRank: bigint({ mode: 'number' }).notNull(),

    report: jsonb().$type<StoredReport>(),
    scanId: text().references(() => scans.id, { onDelete: 'set null' }),
    cardId: cardColumn(),
    correctedCardId: cardColumn(),

    /** Holds the words of notes too, so only agents may search it. */
    words: tsvector().notNull(),
  },
  (table) => [
    index().on(table.userId, table.lastAt),
    index().on(table.inboxRank, table.number),
    index().on(table.status, table.inboxRank, table.number),
    index().on(table.assigneeId, table.status),
    index().on(table.createdAt),
    index().on(table.scanId),
    index().on(table.cardId),
    index().on(table.correctedCardId),
    index().using('gin', table.words).with({ fastupdate: false }),
  ],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: idColumn(),
    ticketId: text()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    /** The ticket's revision that this message made. Its gaps would betray notes to the user. */
    revision: integer().notNull(),
    clientId: text(),
    from: text().$type<Side>().notNull(),
    agentId: agentColumn(),
    internal: boolean().notNull().default(false),
    text: text().notNull(),
    /** Photos of the ticket's owner, whoever uploaded them, so that they go with that account. */
    attachmentKeys: text().array().notNull(),
    at: moment().notNull(),
  },
  (table) => [unique().on(table.ticketId, table.revision), index().on(table.agentId)],
);

export const savedReplies = pgTable('saved_replies', {
  id: idColumn(),
  title: text().notNull(),
  text: text().notNull(),
});
