import type { User } from '@tcscan/contracts/account';
import {
  isUndecided,
  MAX_LOT_ITEMS,
  type Acceptance,
  type Lot,
  type LotForm,
  type LotItem,
  type LotItemChanges,
  type LotStatus,
  type NewLot,
  type NewLotItem,
} from '@tcscan/contracts/lots';
import { toCents } from '@tcscan/contracts/money';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { lotItems, lots } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { given } from '../catalog/write/batches';
import { denominationToday, lockVendorRecords } from './books';
import type { Deals } from './deals';
import type { LotReader, LotRow } from './lot-reader';

const itemOf = (lotId: string, id: string): SQL | undefined =>
  and(eq(lotItems.lotId, lotId), eq(lotItems.id, id));

function requireUndecided(lot: Pick<Lot, 'status'>): void {
  if (!isUndecided(lot))
    throw new Refusal('conflict', `That lot was ${lot.status}, so it can no longer change.`);
}

function requireAgreement({ totals }: Lot, { expectedOffer, confirmed }: Acceptance): void {
  if (expectedOffer !== undefined && toCents(expectedOffer) !== toCents(totals.offer))
    throw new Refusal('conflict', 'The offer has changed. Check the new total, then accept again.');
  if (totals.estimatedCount + totals.unpricedCount > 0 && !confirmed) {
    const message = 'Confirm the estimated and unpriced cards before accepting this lot.';
    throw new Refusal('conflict', message, { fields: { confirmed: message } });
  }
}

export class Lots {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly reader: LotReader,
    private readonly deals: Deals,
  ) {}

  async create(user: User, { buyPct = user.defaultBuyPct, ...lot }: NewLot): Promise<Lot> {
    const money = await denominationToday(this.db, lot.currency);
    const [row] = await this.db
      .insert(lots)
      .values({ ...lot, ...money, buyPct, userId: user.id })
      .returning();
    return this.reader.present(row);
  }

  async update(userId: string, id: string, changes: Partial<LotForm>): Promise<Lot> {
    return this.reader.present(await this.reopen(userId, id, changes));
  }

  async addItem(userId: string, lotId: string, item: NewLotItem): Promise<LotItem> {
    const lot = await this.reopen(userId, lotId);
    if ((await this.db.$count(lotItems, eq(lotItems.lotId, lotId))) >= MAX_LOT_ITEMS)
      throw new Refusal('conflict', `A lot holds at most ${MAX_LOT_ITEMS} cards. Start another.`);
    const { id, cardId, condition = 'NM', offerOverride } = item;
    const rows = await this.db
      .insert(lotItems)
      .values({ id, lotId, condition, ...(await this.stored(cardId, offerOverride)) })
      .onConflictDoNothing()
      .returning();
    if (rows.length === 0) throw new Refusal('conflict', 'That item is in the lot already.');
    return (await this.reader.presentItems(lot, rows))[0];
  }

  async updateItem(
    userId: string,
    lotId: string,
    id: string,
    { cardId, condition, offerOverride }: LotItemChanges,
  ): Promise<LotItem> {
    const lot = await this.reopen(userId, lotId);
    const [current] = await this.db.select().from(lotItems).where(itemOf(lotId, id));
    found(current, 'item');
    const rows = await this.db
      .update(lotItems)
      .set({ condition, ...(await this.stored(cardId ?? current.cardId, offerOverride)) })
      .where(itemOf(lotId, id))
      .returning();
    return (await this.reader.presentItems(lot, rows))[0];
  }

  async removeItem(userId: string, lotId: string, id: string): Promise<void> {
    await this.reopen(userId, lotId);
    const [row] = await this.db.delete(lotItems).where(itemOf(lotId, id)).returning();
    found(row, 'item');
  }

  offer(userId: string, id: string): Promise<Lot> {
    return this.settle(userId, id, 'offered');
  }

  decline(userId: string, id: string): Promise<Lot> {
    return this.settle(userId, id, 'declined');
  }

  async accept(userId: string, id: string, acceptance: Acceptance): Promise<Lot> {
    const lot = await this.settle(userId, id, 'accepted');
    if (lot.dealId) return lot;
    requireAgreement(lot, acceptance);
    const dealId = await this.deals.enter(userId, {
      type: 'buy',
      lotId: id,
      showId: acceptance.showId,
      currency: lot.currency,
      perDollar: lot.perDollar,
      items: lot.items.toReversed().map(({ cardId, condition, offer }) => ({
        cardId,
        condition,
        price: offer ?? 0,
        direction: 'in',
      })),
    });
    return { ...lot, dealId };
  }

  /** Every edit starts here: it voids an offer that was made, and is refused after a decision. */
  private async reopen(userId: string, id: string, changes?: Partial<LotForm>): Promise<LotRow> {
    await lockVendorRecords(this.db, userId);
    const lot = await this.reader.owned(userId, id);
    requireUndecided(lot);
    if (lot.status === 'open' && !changes) return lot;
    const [row] = await this.db
      .update(lots)
      .set({ ...changes, status: 'open' })
      .where(eq(lots.id, id))
      .returning();
    return row;
  }

  /** Moves a lot on, at the prices that it shows now. One that is there already stays as it is. */
  private async settle(userId: string, id: string, status: LotStatus): Promise<Lot> {
    await lockVendorRecords(this.db, userId);
    const lot = await this.reader.get(userId, id);
    if (lot.status === status) return lot;
    requireUndecided(lot);
    if (status !== 'declined' && lot.items.length === 0)
      throw new Refusal('conflict', 'Add a card to the lot first.');
    const frozen = lot.items.map(({ id, marketValue, estimated }) => ({
      id,
      cents: marketValue === null ? null : toCents(marketValue),
      estimated,
    }));
    await this.db.rows(sql`
      UPDATE lot_items item SET market_value = given.cents, estimated = given.estimated
      FROM ${given(frozen, { id: 'text', cents: 'bigint', estimated: 'boolean' })}
      WHERE item.lot_id = ${id} AND item.id = given.id`);
    await this.db.update(lots).set({ status }).where(eq(lots.id, id));
    return { ...lot, status };
  }

  /** An override that is not given stays undefined, so an update leaves it alone. */
  private async stored(
    cardId: string,
    override: number | null | undefined,
  ): Promise<{ cardId: string; offerOverride?: number | null }> {
    const { card } = await this.cards.require(cardId);
    return { cardId: card.id, offerOverride: override == null ? override : toCents(override) };
  }
}
