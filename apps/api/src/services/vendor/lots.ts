import type { User } from '@tcscan/contracts/account';
import { copyOf, foreignLanguage, type Copy } from '@tcscan/contracts/copy';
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
import { onlyRow } from '../../db/rows';
import { lotItems, lots } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { CardReader } from '../catalog/card-reader';
import { given } from '../catalog/write/batches';
import { denominationToday, inserted, lockVendorRecords } from './books';
import type { Deals } from './deals';
import type { LotReader, LotRow } from './lot-reader';

const itemOf = (lotId: string, id: string): SQL | undefined =>
  and(eq(lotItems.lotId, lotId), eq(lotItems.id, id));

type ItemFields = Copy & { cardId: string; offerOverride: number | null };

const changesNothing = (current: object, changes: object): boolean =>
  Bun.deepEquals(current, { ...current, ...changes });

function requireUndecided(lot: Pick<Lot, 'status'>): void {
  if (!isUndecided(lot))
    throw new Refusal('conflict', `That lot was ${lot.status}, so it can no longer change.`);
}

function requireOpenIfAsked({ status }: LotRow, { onlyIfOpen }: LotItemChanges): void {
  if (onlyIfOpen && status !== 'open') throw new Refusal('conflict', 'That lot has been offered.');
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
    const rows = await this.db
      .insert(lots)
      .values({ ...lot, ...money, buyPct, userId: user.id })
      .onConflictDoNothing()
      .returning();
    return this.reader.present(inserted(rows, 'lot'));
  }

  /** Another label is no reason to withdraw an offer. Other terms are. */
  async update(userId: string, id: string, changes: Partial<LotForm>): Promise<Lot> {
    const lot = await this.undecided(userId, id);
    const { customerLabel = lot.customerLabel, ...terms } = changes;
    const status = changesNothing(lot, terms) ? lot.status : 'open';
    const rows = await this.db
      .update(lots)
      .set({ ...terms, customerLabel, status })
      .where(eq(lots.id, id))
      .returning();
    return this.reader.present(onlyRow(rows));
  }

  async addItem(userId: string, lotId: string, { id, ...item }: NewLotItem): Promise<LotItem> {
    const lot = await this.undecided(userId, lotId);
    const known = id ? await this.db.select().from(lotItems).where(itemOf(lotId, id)) : [];
    if (known.length > 0) return onlyRow(await this.reader.presentItems(lot, known));
    requireOpenIfAsked(lot, item);
    if ((await this.db.$count(lotItems, eq(lotItems.lotId, lotId))) >= MAX_LOT_ITEMS)
      throw new Refusal('conflict', `A lot holds at most ${MAX_LOT_ITEMS} cards. Start another.`);
    const blank = { ...copyOf({}), cardId: item.cardId, offerOverride: null };
    const rows = await this.db
      .insert(lotItems)
      .values({ id, lotId, ...(await this.changed(blank, item)) })
      .returning();
    return onlyRow(await this.reader.presentItems(await this.reopen(lot), rows));
  }

  async updateItem(
    userId: string,
    lotId: string,
    id: string,
    changes: LotItemChanges,
  ): Promise<LotItem> {
    const lot = await this.undecided(userId, lotId);
    const current = found(
      (await this.db.select().from(lotItems).where(itemOf(lotId, id)))[0],
      'item',
    );
    const fields = await this.changed(current, changes);
    if (changesNothing(current, fields))
      return onlyRow(await this.reader.presentItems(lot, [current]));
    requireOpenIfAsked(lot, changes);
    const rows = await this.db.update(lotItems).set(fields).where(itemOf(lotId, id)).returning();
    return onlyRow(await this.reader.presentItems(await this.reopen(lot), rows));
  }

  async removeItem(userId: string, lotId: string, id: string): Promise<void> {
    await this.reopen(await this.undecided(userId, lotId));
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
      items: lot.items.toReversed().map((item) => ({
        ...copyOf(item),
        cardId: item.cardId,
        price: item.offer ?? 0,
        direction: 'in',
      })),
    });
    return { ...lot, dealId };
  }

  /** Every edit starts here, and is refused after a decision. */
  private async undecided(userId: string, id: string): Promise<LotRow> {
    await lockVendorRecords(this.db, userId);
    const lot = await this.reader.owned(userId, id);
    requireUndecided(lot);
    return lot;
  }

  /** Withdraws an offer that was made. */
  private async reopen(lot: LotRow): Promise<LotRow> {
    if (lot.status !== 'open')
      await this.db.update(lots).set({ status: 'open' }).where(eq(lots.id, lot.id));
    return { ...lot, status: 'open' };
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

  /** An item's stored fields, with only those changed that the request names. */
  private async changed(
    current: ItemFields,
    { cardId = current.cardId, offerOverride, ...changes }: LotItemChanges,
  ): Promise<ItemFields> {
    const { card } = await this.cards.require(cardId);
    const copy = copyOf({ ...current, ...changes });
    const cents = offerOverride == null ? offerOverride : toCents(offerOverride);
    return {
      ...copy,
      cardId: card.id,
      language: foreignLanguage(card, copy.language),
      offerOverride: cents === undefined ? current.offerOverride : cents,
    };
  }
}
