import type { Page, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import {
  verdictOf,
  type Candidate,
  type ScanAnswer,
  type listScans,
  type ScanCorrection,
  type ScanDetail,
  type ScanRecord,
} from '@tcscan/contracts/scan';
import { NOTHING_SEEN, type SeenSlab } from '@tcscan/contracts/seen';
import { subHours } from 'date-fns';
import { and, desc, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, isAnyOf, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { media, scans } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import type { Media } from '../media/media';
import { slabValuesOf, withSlabValues } from '../prices/slab-values';

const UNDO_HOURS = 24;

type ScanRow = typeof scans.$inferSelect;

export interface NewScan {
  id: string;
  userId: string;
  photoKey: string;
  pageId?: string;
  answer: ScanAnswer;
}

const ownScan = (userId: string, id: string): SQL | undefined =>
  and(eq(scans.userId, userId), eq(scans.id, id));
const shown = isNull(scans.deletedAt);
const positionSchema = z.tuple([z.iso.datetime(), z.string()]);

const slabOf = ({ corrections, seen }: ScanRow): SeenSlab | null =>
  corrections.slab === undefined ? (seen?.slab ?? null) : corrections.slab;

function rowOf({ answer, ...scan }: NewScan): typeof scans.$inferInsert {
  const { candidates, seen, corners } = answer;
  const verdict = verdictOf(candidates);
  const firstCardId = verdict === 'unrecognized' ? null : (candidates[0]?.card.id ?? null);
  return {
    ...scan,
    firstCardId,
    // A doubtful scan has no card, and so no price in history, until its user picks one.
    cardId: verdict === 'direct' ? firstCardId : null,
    confidence: candidates[0]?.confidence ?? 0,
    candidates: candidates.map(({ card, confidence }) => ({ cardId: card.id, confidence })),
    seen,
    corners,
  };
}

/** A record for each scanned card, with the recogniser's answer and the user's corrections. */
export class ScanHistory {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly media: Media,
  ) {}

  /** An id that is already the user's gets the new photo and answer, and keeps its corrections. */
  async save(scan: NewScan): Promise<void> {
    const row = rowOf(scan);
    const added = await this.db
      .insert(scans)
      .values(row)
      .onConflictDoNothing()
      .returning({ id: scans.id });
    if (added.length > 0) return;

    const record = ownScan(scan.userId, scan.id);
    const [earlier] = await this.db.select().from(scans).where(record).for('update');
    if (!earlier) throw new Refusal('conflict', 'That scanId is taken. Choose a random one.');
    await this.db
      .update(scans)
      .set({ ...row, cardId: earlier.cardChosenAt ? earlier.cardId : row.cardId })
      .where(record);
    await this.media.remove([earlier.photoKey]);
  }

  async savePage(userId: string, pageId: string, cards: NewScan[]): Promise<void> {
    // Two sendings of one page can arrive together, and neither would see the other's rows.
    await this.db.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${pageId}))::text`);
    await this.erase(and(eq(scans.userId, userId), eq(scans.pageId, pageId)));
    if (cards.length > 0) await this.db.insert(scans).values(cards.map(rowOf));
  }

  async list(
    userId: string,
    { cursor, limit, correctedSince }: ParsedRequestOf<typeof listScans>['query'],
  ): Promise<Page<ScanRecord>> {
    const last = cursor ? decodeCursor(cursor, positionSchema) : undefined;
    const corrected = correctedSince ? gte(scans.correctedAt, new Date(correctedSince)) : undefined;
    const older = last && sql`(${scans.createdAt}, ${scans.id}) < (${last[0]}, ${last[1]})`;
    const rows = await this.db
      .select()
      .from(scans)
      .where(and(eq(scans.userId, userId), shown, older, corrected))
      .orderBy(desc(scans.createdAt), desc(scans.id))
      .limit(limit + 1);
    const page = toPage(rows, limit, ({ createdAt, id }) => encodeCursor([createdAt, id]));
    return { ...page, items: await this.present(page.items) };
  }

  async get(userId: string, id: string): Promise<ScanDetail> {
    const rows = await this.db
      .select()
      .from(scans)
      .where(and(ownScan(userId, id), shown));
    const row = found(rows[0], 'scan');
    return { ...onlyRow(await this.present(rows)), candidates: await this.candidatesOf(row) };
  }

  async correct(
    userId: string,
    id: string,
    { cardId, ...copy }: ScanCorrection,
  ): Promise<ScanRecord> {
    const now = new Date();
    const chosen = cardId ? await this.cards.require(cardId) : undefined;
    return this.update(and(ownScan(userId, id), shown), {
      ...(chosen && { cardId: chosen.card.id, cardChosenAt: now }),
      corrections: sql`${scans.corrections} || ${JSON.stringify(copy)}::text::jsonb`,
      correctedAt: now,
    });
  }

  async hide(userId: string, id: string): Promise<void> {
    await this.update(ownScan(userId, id), { deletedAt: new Date() });
  }

  restore(userId: string, id: string): Promise<ScanRecord> {
    return this.update(ownScan(userId, id), { deletedAt: null });
  }

  async remove(userId: string, id: string): Promise<void> {
    found((await this.erase(ownScan(userId, id)))[0], 'scan');
  }

  async clear(userId: string): Promise<void> {
    await this.erase(eq(scans.userId, userId));
  }

  async eraseHidden(now = new Date()): Promise<void> {
    await this.db.atomically(() => this.erase(lt(scans.deletedAt, subHours(now, UNDO_HOURS))));
  }

  private async update(
    record: SQL | undefined,
    changes: PgUpdateSetSource<typeof scans>,
  ): Promise<ScanRecord> {
    const rows = await this.db.update(scans).set(changes).where(record).returning();
    return found((await this.present(rows))[0], 'scan');
  }

  private async erase(condition: SQL | undefined): Promise<string[]> {
    const erased = await this.db.delete(scans).where(condition).returning({ key: scans.photoKey });
    const keys = erased.map(({ key }) => key);
    if (keys.length > 0) await this.media.remove(keys);
    return keys;
  }

  private async candidatesOf(row: ScanRow): Promise<Candidate[]> {
    const cards = await this.cards.byIds(row.candidates.map(({ cardId }) => cardId));
    const variants = await this.cards.variantsOf([...cards.values()].map((c) => c.card.printingId));
    const candidates = row.candidates.flatMap(({ cardId, confidence }) => {
      const answered = cards.get(cardId);
      if (!answered) return [];
      const others = (variants.get(answered.card.printingId) ?? []).filter(
        ({ card }) => card.id !== answered.card.id,
      );
      return [{ ...answered, confidence, otherVariants: others }];
    });
    return withSlabValues(this.db, candidates, slabOf(row));
  }

  private async present(rows: ScanRow[]): Promise<ScanRecord[]> {
    const cards = await this.cards.byIds(rows.map(({ cardId }) => cardId));
    const slabValues = await slabValuesOf(
      this.db,
      rows.map((row) => ({ cardId: row.cardId, slab: slabOf(row) })),
    );
    const keys = rows.map(({ photoKey }) => photoKey);
    const kept = await this.db
      .select({ key: media.key })
      .from(media)
      .where(isAnyOf(media.key, keys));
    const keptKeys = new Set(kept.map(({ key }) => key));
    return rows.map((row, place) => {
      const priced = cards.get(row.cardId ?? '');
      return {
        ...row,
        seen: row.seen ?? NOTHING_SEEN,
        photoUrl: keptKeys.has(row.photoKey) ? this.media.urlOf(row.photoKey) : null,
        correctedAt: row.correctedAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
        card: priced?.card ?? null,
        prices: priced?.prices ?? [],
        estimates: priced?.estimates,
        slabValue: slabValues[place] ?? null,
      };
    });
  }
}
