import { hasAccess, type User } from '@tcscan/contracts/account';
import { GRADING_COMPANIES, type Card, type GradingCompany } from '@tcscan/contracts/cards';
import type { ReplyOf } from '@tcscan/contracts/endpoint';
import { fromCents, toCents } from '@tcscan/contracts/money';
import {
  FRESH_DAYS,
  RECENT_DAYS,
  type CardPrices,
  type GradedComp,
  type GradedValue,
  type listCurrentPrices,
  type Prediction,
} from '@tcscan/contracts/prices';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import type { CardReader } from '../catalog/card-reader';
import { catalogRevision } from '../catalog/revision';
import { gradedValue } from './graded-value';
import { forecast, HORIZON_DAYS } from './prediction';
import { priceHistory, type DatedPrice } from './price-history';

const COMPS_PER_GRADE = 20;

const dayOf = (date: string): number => Date.parse(date) / millisecondsInDay;
const dateOf = (day: number): string =>
  new Date(day * millisecondsInDay).toISOString().slice(0, 10);

const today = (): string => new Date().toISOString().slice(0, 10);

function predict(cardId: string, history: DatedPrice[]): Prediction | null {
  const series = history.flatMap(({ condition, date, market }) =>
    condition === 'NM' && market ? [{ day: dayOf(date), market: toCents(market) }] : [],
  );
  const [newest, expected] = [series.at(-1), forecast(series)];
  // A forecast from old prices would be for a day that is near, or past.
  if (!newest || !expected || dayOf(today()) - newest.day > FRESH_DAYS) return null;
  return {
    cardId,
    horizonDays: HORIZON_DAYS,
    date: dateOf(newest.day + HORIZON_DAYS),
    predictedMarket: fromCents(expected.market),
    low: fromCents(expected.low),
    high: fromCents(expected.high),
    generatedAt: new Date().toISOString(),
  };
}

/** Everything known about one card's prices, as far as the user's tier may see it. */
export class CardPricing {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async current(cardIds: string[]): Promise<ReplyOf<typeof listCurrentPrices>> {
    const { revision } = onlyRow(
      await this.db.rows<{ revision: string }>(sql`SELECT ${catalogRevision} AS revision`),
    );
    const cards = [...(await this.cards.byIds(cardIds))];
    return {
      revision,
      items: cards.map(([cardId, { prices, estimates }]) => ({ cardId, prices, estimates })),
    };
  }

  async of(user: User, cardId: string): Promise<CardPrices> {
    const { card, prices, estimates } = await this.cards.require(cardId);
    if (!hasAccess(user, 'collector')) {
      const { newest } = onlyRow(
        await this.db.rows<{ newest: string | null }>(
          sql`SELECT max(date)::text AS newest FROM prices WHERE card_id = ${card.id}`,
        ),
      );
      const since = newest && dateOf(dayOf(newest) - RECENT_DAYS + 1);
      return {
        prices,
        estimates,
        history: since ? await priceHistory(this.db, card.id, since) : [],
      };
    }
    const [history, comps] = await Promise.all([priceHistory(this.db, card.id), this.comps(card)]);
    const gradedValues = comps.length > 0 ? await this.gradedValues(card) : [];
    return {
      prices,
      estimates,
      history,
      comps,
      gradedValues,
      prediction: predict(card.id, history),
    };
  }

  /** The newest sales at each company and grade. */
  private async comps({ id: cardId, printingId, variant }: Card): Promise<GradedComp[]> {
    // Sales of unknown variant have a limit of their own, so they cannot crowd out the others.
    const sales = await this.db.rows<Omit<GradedComp, 'cardId'>>(sql`
      SELECT company, grade, sold_price AS "soldPrice", sold_at::text AS "soldAt",
        variant IS NULL AS "variantUnknown"
      FROM (
        SELECT *, row_number() OVER (
          PARTITION BY company, grade, variant ORDER BY sold_at DESC, id DESC
        ) AS recency
        FROM graded_sales
        WHERE printing_id = ${printingId} AND (variant = ${variant} OR variant IS NULL)
      ) sales
      WHERE recency <= ${COMPS_PER_GRADE} ORDER BY sold_at DESC, id DESC`);
    return sales.map((sale) => ({ ...sale, cardId, soldPrice: fromCents(sale.soldPrice) }));
  }

  private async gradedValues({ id, printingId, variant }: Card): Promise<GradedValue[]> {
    const slab = { cardId: sql`${id}`, company: sql`held.company`, grade: sql`held.grade` };
    const rows = await this.db.rows<{
      company: GradingCompany;
      grade: number;
      cents: number | null;
      soldOn: string[];
    }>(sql`
      SELECT company, grade, slab.cents, slab.sold_on AS "soldOn"
      FROM (
        SELECT DISTINCT company, grade FROM graded_sales
        WHERE printing_id = ${printingId} AND (variant = ${variant} OR variant IS NULL)
      ) held, LATERAL ${gradedValue(slab)} slab
      ORDER BY array_position(${sql.param(GRADING_COMPANIES)}::text[], company), grade DESC`);
    return rows.map(({ cents, ...row }) => ({ ...row, value: fromCents(cents) }));
  }
}
