import {
  CONDITIONS,
  GRADING_COMPANIES,
  gradesGivenBy,
  type Condition,
  type GradingCompany,
} from '@tcscan/contracts/cards';
import { fromCents, toCents } from '@tcscan/contracts/money';
import { seededRandom, times } from '../random';
import { FIXTURES, PRINTINGS, type SamplePrinting } from './printings';

/** Amounts are US dollars, as in the import files. */
export interface SamplePrice {
  printingId: string;
  variant: string;
  condition: Condition;
  market: number;
  low: number;
  date: string;
}

export interface SampleSale {
  printingId: string;
  variant: string;
  company: GradingCompany;
  grade: number;
  soldPrice: number;
  soldAt: string;
}

export const HISTORY_DAYS = 120;
const DAY_MS = 86_400_000;
const CONDITION_SHARE = { NM: 1, LP: 0.7, MP: 0.52, HP: 0.36, DMG: 0.22 };
const COMPANY_PREMIUM = { PSA: 1, BGS: 1.08, CGC: 0.86, SGC: 0.8, TAG: 0.9 };
/** Cheaper cards are not worth a grading fee, so nobody sells them in slabs. */
const GRADED_FROM_DOLLARS = 25;
const DAYS_BETWEEN_SALES = 40;

const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;
const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
const rounded = (dollars: number): number => fromCents(Math.max(1, toCents(dollars)));

interface Listing {
  printing: SamplePrinting;
  variant: string;
  typical: number;
  nearMintOn(day: number): number;
}

/** A price depends on the calendar day alone, so a history topped up later has no seam. */
function listing(printing: SamplePrinting, variant: string, lastDay: number): Listing {
  const random = seededRandom(`${printing.id} ${variant}`);
  const plainest = Math.exp(seededRandom(printing.id).between(-0.5, 4.2));
  const premium = 1 + printing.variants.indexOf(variant) * random.between(0.8, 2);
  const typical = plainest * premium * (printing.artNote ? 8 : 1);
  const waves = [260, 90, 31, 11, 3.7].map((period) => ({
    period: period * random.between(0.8, 1.2),
    phase: random.between(0, 7),
    height: random.between(0.002, 0.008) * period ** 0.65,
  }));
  const swing = (day: number): number =>
    Math.exp(
      waves.reduce(
        (sum, wave) => sum + wave.height * Math.sin((day / wave.period) * 2 * Math.PI + wave.phase),
        0,
      ),
    );
  const level = printing === FIXTURES.tenDollar ? 10 / swing(lastDay) : typical;
  return { printing, variant, typical, nearMintOn: (day) => level * swing(day) };
}

function listings(lastDay: number): Listing[] {
  return PRINTINGS.filter((printing) => printing !== FIXTURES.unpriced).flatMap((printing) =>
    printing.variants.map((variant) => listing(printing, variant, lastDay)),
  );
}

/** Daily prices for `days` days ending on `lastDate` (YYYY-MM-DD), card by card, oldest first. */
export function samplePrices(lastDate: string, days: number = HISTORY_DAYS): SamplePrice[] {
  const lastDay = dayNumber(lastDate);
  const firstDay = lastDay - days + 1;
  const dates = times(days, (index) => dateOf(firstDay + index));
  return listings(lastDay).flatMap(({ printing, variant, nearMintOn }) => {
    const conditions = printing === FIXTURES.nmOnly ? (['NM'] as const) : CONDITIONS;
    return dates.flatMap((date, index) => {
      const nearMint = nearMintOn(firstDay + index);
      return conditions.map((condition) => {
        const market = rounded(nearMint * CONDITION_SHARE[condition]);
        const low = rounded(market * 0.85);
        return { printingId: printing.id, variant, condition, market, low, date };
      });
    });
  });
}

/** Sales of graded copies in the `days` days ending on `lastDate`. */
export function sampleSales(lastDate: string, days: number = HISTORY_DAYS): SampleSale[] {
  const lastDay = dayNumber(lastDate);
  const window = times(days, (age) => lastDay - age);
  return listings(lastDay)
    .filter((each) => each.typical >= GRADED_FROM_DOLLARS || each.printing === FIXTURES.tenDollar)
    .flatMap(({ printing, variant, nearMintOn }) => {
      const random = seededRandom(`sales ${printing.id} ${variant}`);
      return GRADING_COMPANIES.flatMap((company) =>
        gradesGivenBy(company)
          .filter((grade) => grade >= 9 || grade === 8)
          .flatMap((grade) => {
            const offset = random.integer(0, DAYS_BETWEEN_SALES - 1);
            const multiple = COMPANY_PREMIUM[company] * (1 + 0.5 * 3 ** (grade - 8));
            return window
              .filter((day) => day % DAYS_BETWEEN_SALES === offset)
              .map((day) => ({
                printingId: printing.id,
                variant,
                company,
                grade,
                soldPrice: rounded(nearMintOn(day) * multiple * (1 + 0.07 * Math.sin(day))),
                soldAt: dateOf(day),
              }));
          }),
      );
    });
}
