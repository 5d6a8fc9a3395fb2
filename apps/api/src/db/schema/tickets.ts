import type { Priority } from '@tcscan/contracts/console';
import type { Cents } from '@tcscan/contracts/money';
import type { CardCorners } from '@tcscan/contracts/scan';
import type { Seen } from '@tcscan/contracts/seen';
import type { Device, ReportKind, ShownPrice } from '@tcscan/contracts/ticket-reports';
import type { Side, TicketStatus } from '@tcscan/contracts/tickets';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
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
  corners?: CardCorners;
  seen?: Seen;
  chosenCardId?: string;
}

export const tickets = pgTable(
  'tickets',
  {
    id: idColumn(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    /** In place of `userId`: the address, unproven, that someone gave without signing in. */
    guestEmail: text(),
    clientId: text(),
    subject: text().notNull(),
    body: text().notNull(),
    screenshotKey: text(),
    status: text().$type<TicketStatus>().notNull(),
    closedBy: text().$type<Side>(),
    assigneeId: agentColumn(),
    priority: text().$type<Priority>().notNull().default('normal'),
    tags: text().array().notNull().default([]),
    snoozedUntil: moment(),
    helped: boolean(),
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
    /** No reply has followed the correction, so closing the ticket sends one. */
    correctionUntold: boolean().notNull().default(false),

    /** The thread's first few hundred words. Those of notes too, so only agents may search it. */
    words: tsvector().notNull(),
  },
  (table) => [
    index().on(table.userId, table.lastAt),
    index().on(table.inboxRank, table.number),
    index().on(table.status, table.inboxRank, table.number),
    index().on(table.assigneeId, table.status, table.inboxRank, table.number),
    index().on(table.status, table.assigneeId, table.snoozedUntil),
    index().on(table.createdAt),
    index().on(table.scanId),
    index().on(table.cardId, table.status),
    index()
      .on(table.guestEmail)
      .where(sql`guest_email IS NOT NULL`),
    index()
      .using('gin', table.tags)
      .where(sql`tags <> '{}'`)
      .with({ fastupdate: false }),
    check('tickets_one_writer', sql`(user_id IS NULL) <> (guest_email IS NULL)`),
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
    /** Its words that the ticket's own `words` had no room for. */
    words: tsvector(),
  },
  (table) => [
    unique().on(table.ticketId, table.revision),
    index().on(table.agentId),
    index()
      .using('gin', table.words)
      .where(sql`words IS NOT NULL`)
      .with({ fastupdate: false }),
  ],
);

const titledText = () => ({ id: idColumn(), title: text().notNull(), text: text().notNull() });

export const savedReplies = pgTable('saved_replies', titledText());

export const helpAnswers = pgTable('help_answers', {
  ...titledText(),
  titleStems: text()
    .array()
    .generatedAlwaysAs(sql`text_stems(title)`),
  textStems: text()
    .array()
    .generatedAlwaysAs(sql`text_stems(text)`),
});

export const agentSettings = pgTable('agent_settings', {
  userId: ownerColumn().primaryKey(),
  mailNew: boolean().notNull(),
  mailMine: boolean().notNull(),
});
