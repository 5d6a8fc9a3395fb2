import type { PricedCard } from '@tcscan/contracts/cards';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import {
  verdictOf,
  type Candidate,
  type ScanDetail,
  type ScanRecord,
} from '@tcscan/contracts/scan';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { olderThanCursor, toPage } from '../../db/paging';
import { scans } from '../../db/schema';
import { newId } from '../../db/schema/columns';
import { found } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import type { Media, StoredPhoto } from '../media/media';
import { toCandidate } from './candidates';

type ScanRow = typeof scans.$inferSelect;

const ownScan = (userId: string, id: string): SQL | undefined =>
  and(eq(scans.userId, userId), eq(scans.id, id));

export class ScanHistory {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly media: Media,
  ) {}

  async add(photo: StoredPhoto, candidates: Candidate[]): Promise<string> {
    const id = newId();
    const verdict = verdictOf(candidates);
    const firstCardId = verdict === 'unrecognized' ? null : candidates[0]?.card.id;
    await this.media.register(photo);
    await this.db.insert(scans).values({
      id,
      userId: photo.userId,
      photoKey: photo.key,
      firstCardId,
      // A doubtful scan has no card, and so no price in history, until its user picks one.
      cardId: verdict === 'direct' ? firstCardId : null,
      confidence: candidates[0]?.confidence ?? 0,
      candidates: candidates.map(({ card, confidence }) => ({ cardId: card.id, confidence })),
    });
    return id;
  }

  async list(userId: string, query: PageQuery): Promise<Page<ScanRecord>> {
    const rows = await this.db
      .select()
      .from(scans)
      .where(and(eq(scans.userId, userId), olderThanCursor(scans.id, query)))
      .orderBy(desc(scans.id))
      .limit(query.limit + 1);
    const page = toPage(rows, query.limit, ({ id }) => id);
    const cards = await this.cards.byIds(page.items.map(({ cardId }) => cardId));
    return {
      ...page,
      items: page.items.map((row) => this.present(row, cards.get(row.cardId ?? ''))),
    };
  }

  async get(userId: string, id: string): Promise<ScanDetail> {
    const row = found((await this.db.select().from(scans).where(ownScan(userId, id)))[0], 'scan');
    const cards = await this.cards.byIds([row.cardId, ...row.candidates.map((c) => c.cardId)]);
    const variants = await this.cards.variantsOf([...cards.values()].map((c) => c.card.printingId));
    const candidates = row.candidates.flatMap(({ cardId, confidence }) =>
      toCandidate(variants.get(cards.get(cardId)?.card.printingId ?? ''), confidence),
    );
    return { ...this.present(row, cards.get(row.cardId ?? '')), candidates };
  }

  async correct(userId: string, id: string, cardId: string): Promise<ScanRecord> {
    const priced = await this.cards.require(cardId);
    const [row] = await this.db
      .update(scans)
      .set({ cardId: priced.card.id })
      .where(ownScan(userId, id))
      .returning();
    return this.present(found(row, 'scan'), priced);
  }

  async remove(userId: string, id: string): Promise<void> {
    found((await this.removeWhere(ownScan(userId, id)))[0], 'scan');
  }

  async clear(userId: string): Promise<void> {
    await this.removeWhere(eq(scans.userId, userId));
  }

  private async removeWhere(condition: SQL | undefined): Promise<string[]> {
    const removed = await this.db.delete(scans).where(condition).returning({ key: scans.photoKey });
    const keys = removed.map(({ key }) => key);
    await this.media.remove(keys);
    return keys;
  }

  private present({ candidates, createdAt, ...row }: ScanRow, priced?: PricedCard): ScanRecord {
    return {
      ...row,
      photoUrl: this.media.urlOf(row.photoKey),
      createdAt: createdAt.toISOString(),
      card: priced?.card ?? null,
      prices: priced?.prices ?? [],
    };
  }
}
