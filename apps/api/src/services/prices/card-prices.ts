import { hasAccess, type User } from '@tcscan/contracts/account';
import {
  CONDITIONS,
  GRADING_COMPANIES,
  type Card,
  type GradingCompany,
  type PricePoint,
} from '@tcscan/contracts/cards';
import { fromCents, toCents } from '@tcscan/contracts/money';
import {
  RECENT_DAYS,
  type CardPrices,
  type GradedComp,
  type GradedValue,
  type Prediction,
} from '@tcscan/contracts/prices';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { priceMonths } from '../../db/schema';
import type { CardReader } from '../catalog/card-reader';
import { gradedValue } from './graded-value';
import { forecast, HORIZON_DAYS } from './prediction';

const COMPS_PER_GRADE = 20;

type Dated = PricePoint & { date: string };

const dayOf = (date: string): number => Date.parse(date) / millisecondsInDay;
const dateOf = (day: number): string =>
  new Date(day * millisecondsInDay).toISOString().slice(0, 10);

function predict(cardId: string, history: Dated[]): Prediction | null {
  const series = history.flatMap(({ condition, date, market }) =>
    condition === 'NM' && market ? [{ day: dayOf(date), market: toCents(market) }] : [],
  );
  const expected = forecast(series);
  return (
    expected && {
      cardId,
      horizonDays: HORIZON_DAYS,
      date: dateOf(series[series.length - 1].day + HORIZON_DAYS),
      predictedMarket: fromCents(expected.market),
      low: fromCents(expected.low),
      high: fromCents(expected.high),
      generatedAt: new Date().toISOString(),
    }
  );
}

/** Everything known about one card's prices, as far as the user's tier may see it. */
export class CardPricing {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async of(user: User, cardId: string): Promise<CardPrices> {
    const { card, prices } = await this.cards.require(cardId);
    if (!hasAccess(user, 'collector')) {
      const dates = prices.flatMap(({ date }) => date ?? []).sort();
      const newest = dates.at(-1);
      const since = newest && dateOf(dayOf(newest) - RECENT_DAYS + 1);
      return { prices, history: since ? await this.history(card.id, since) : [] };
    }
    const [history, comps] = await Promise.all([this.history(card.id), this.comps(card)]);
    const gradedValues = comps.length > 0 ? await this.gradedValues(card) : [];
    return { prices, history, comps, gradedValues, prediction: predict(card.id, history) };
  }

  private async history(cardId: string, since?: string): Promise<Dated[]> {
    const months = await this.db
      .select()
      .from(priceMonths)
      .where(
        and(
          eq(priceMonths.cardId, cardId),
          since ? gte(priceMonths.month, `${since.slice(0, 8)}01`) : undefined,
        ),
      );
    const points = months.flatMap(({ condition, month, market, low }) =>
      Array.from({ length: Math.max(market.length, low.length) }, (_, day) => ({
        cardId,
        condition,
        market: fromCents(market[day] ?? null),
        low: fromCents(low[day] ?? null),
        date: month.slice(0, 8) + String(day + 1).padStart(2, '0'),
      })),
    );
    const order = ({ date, condition }: Dated): string => date + CONDITIONS.indexOf(condition);
    return points
      .filter(({ market, low, date }) => (market ?? low) !== null && date >= (since ?? ''))
      .sort((a, b) => (order(a) < order(b) ? -1 : 1));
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
