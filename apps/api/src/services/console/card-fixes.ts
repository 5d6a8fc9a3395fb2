import type { AuditAction } from '@tcscan/contracts/audit';
import type { Card, Condition } from '@tcscan/contracts/cards';
import type { Agent } from '@tcscan/contracts/console';
import type { pinPrice } from '@tcscan/contracts/console-cards';
import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import { fromCents, toCents, type Cents } from '@tcscan/contracts/money';
import { differenceInSeconds } from 'date-fns';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { prices } from '../../db/schema';
import { found, invalidField } from '../../errors';
import type { Platform } from '../../platform';
import type { CardReader } from '../catalog/card-reader';
import { markCatalogChanged } from '../catalog/revision';
import { replacePicture } from '../catalog/write/pictures';
import { removeGradedSale } from '../catalog/write/sales';
import { photoBytes, refuseUnreadable } from '../media/photo-faults';
import type { AuditTrail } from '../audit/audit-trail';

type Pin = ParsedRequestOf<typeof pinPrice>['body'];

const NO_PIN = { pinnedMarket: null, pinnedOn: null, pinnedUntil: null, pinReason: null };

export const describeCard = ({ name, setName, number, variant }: Card): string =>
  [name, setName, number, variant].filter(Boolean).join(' · ');

const dollars = (cents: Cents): string => `$${fromCents(cents).toFixed(2)}`;

function endOf(until: Pin['until']): Date | null {
  if (!until) return null;
  const end = new Date(until.includes('T') ? until : `${until}T23:59:59.999Z`);
  if (end <= new Date()) throw invalidField('until', 'That end has passed already.');
  return end;
}

/** What agents can mend in the catalog. Each fix outlasts imports and enters the audit trail. */
export class CardFixes {
  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
    private readonly audit: AuditTrail,
  ) {}

  async pin(
    agent: Agent,
    cardId: string,
    { condition, market, reason, until }: Pin,
  ): Promise<void> {
    const { db, jobs } = this.platform;
    const { card } = await this.cards.require(cardId);
    const [cents, end] = [toCents(market), endOf(until)];
    const pin = {
      pinnedMarket: cents,
      pinnedOn: sql`current_date`,
      pinnedUntil: end,
      pinReason: reason,
    };
    await db
      .insert(prices)
      .values({ cardId: card.id, condition, importedOn: sql`current_date`, ...pin })
      .onConflictDoUpdate({ target: [prices.cardId, prices.condition], set: pin });
    await markCatalogChanged(db);
    if (end)
      await jobs.enqueue('end-pins', {}, { startAfter: differenceInSeconds(end, new Date()) + 1 });
    const lasting = until ? ` until ${until}` : '';
    await this.record(
      agent,
      'card.pin',
      card,
      `${condition} ${dollars(cents)}${lasting}. ${reason}`,
    );
  }

  async unpin(agent: Agent, cardId: string, condition: Condition): Promise<void> {
    const { card } = await this.cards.require(cardId);
    const lifted = await this.lift(
      and(eq(prices.cardId, card.id), eq(prices.condition, condition)),
    );
    if (lifted) await this.record(agent, 'card.unpin', card, condition);
  }

  async endPins(): Promise<void> {
    await this.platform.db.atomically(() => this.lift(lte(prices.pinnedUntil, new Date())));
  }

  async replacePicture(agent: Agent, cardId: string, photo: Blob): Promise<void> {
    const { card } = await this.cards.require(cardId);
    await replacePicture(this.platform, card.printingId, await photoBytes(photo)).catch(
      refuseUnreadable,
    );
    await this.record(agent, 'card.replace-picture', card);
  }

  async removeSale(agent: Agent, cardId: string, saleId: string): Promise<void> {
    const { card } = await this.cards.require(cardId);
    const removed = await removeGradedSale(this.platform.db, saleId);
    const sale = found(removed?.printingId === card.printingId ? removed : null, 'sale');
    const detail = `${sale.company} ${sale.grade}, ${dollars(sale.soldPrice)} on ${sale.soldAt}`;
    await this.record(agent, 'card.remove-sale', card, detail);
  }

  private async lift(chosen: SQL | undefined): Promise<boolean> {
    const { db } = this.platform;
    const pinned = and(chosen, isNotNull(prices.pinnedMarket));
    const pinAlone = and(isNull(prices.importedMarket), isNull(prices.low), isNull(prices.date));
    const deleted = await db.delete(prices).where(and(pinned, pinAlone)).returning();
    const restored = await db.update(prices).set(NO_PIN).where(pinned).returning();
    const lifted = deleted.length + restored.length > 0;
    if (lifted) await markCatalogChanged(db);
    return lifted;
  }

  private record(agent: Agent, action: AuditAction, card: Card, detail?: string): Promise<void> {
    return this.audit.record(agent, action, { id: card.id, label: describeCard(card) }, detail);
  }
}
