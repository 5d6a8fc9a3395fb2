import type { Cents } from '@tcscan/contracts/money';

/** Single cards do leap like this overnight; a third of a set does not. */
const LEAP = 8;
/** For prices more than a week apart, and for just two cards. */
const HUGE_LEAP = 30;
const WEEK_DAYS = 7;
/** Below this on both sides, a few cents are a large multiple. */
const LEAST_CENTS = 50;
const FEWEST_CARDS = 3;
const LEAPING_SHARE = 1 / 3;

/** A file's price for a card beside the stored one. */
export interface Comparison {
  printingId: string;
  market: Cents | null;
  stored: Cents;
  monthAgo: Cents | null;
  daysApart: number;
}

/** How many printings show each sign of a broken export. One printing's variants count once. */
export interface Signs {
  compared: number;
  higher: number;
  lower: number;
  muchHigher: number;
  muchLower: number;
  withoutMarket: number;
}

export const NO_SIGNS: Signs = {
  compared: 0,
  higher: 0,
  lower: 0,
  muchHigher: 0,
  muchLower: 0,
  withoutMarket: 0,
};

export function addSigns(a: Signs, b: Signs): Signs {
  const sum = { ...a };
  for (const sign of Object.keys(sum) as (keyof Signs)[]) sum[sign] += b[sign];
  return sum;
}

/** A return to the price of a month ago is no leap: the stored price may be the wrong one. */
function leapt(
  { market, stored, monthAgo, daysApart }: Comparison,
  direction: 1 | -1,
  least: number,
): boolean {
  if (market === null || Math.max(market, stored) < LEAST_CENTS) return false;
  const factor = daysApart > WEEK_DAYS ? HUGE_LEAP : least;
  return [stored, monthAgo ?? stored].every((before) => (market / before) ** direction >= factor);
}

export function signsIn(comparisons: Comparison[]): Signs {
  const printings = [...Map.groupBy(comparisons, ({ printingId }) => printingId).values()];
  const showing = (sign: (comparison: Comparison) => boolean): number =>
    printings.filter((variants) => variants.some(sign)).length;
  return {
    compared: printings.length,
    higher: showing((price) => leapt(price, 1, LEAP)),
    lower: showing((price) => leapt(price, -1, LEAP)),
    muchHigher: showing((price) => leapt(price, 1, HUGE_LEAP)),
    muchLower: showing((price) => leapt(price, -1, HUGE_LEAP)),
    withoutMarket: printings.filter((variants) => variants.every(({ market }) => market === null))
      .length,
  };
}

/** Why these prices cannot be believed, if they cannot. A leap must show in `share` of them. */
export function doubtAbout(signs: Signs, share = LEAPING_SHARE): string | undefined {
  const { compared, higher, lower, muchHigher, muchLower, withoutMarket } = signs;
  const many = (count: number, least: number): boolean =>
    count >= FEWEST_CARDS && count >= compared * least;
  const all = (count: number): boolean => count > 1 && count === compared;
  const of = `of ${compared} cards compared`;
  if (many(higher, share) || all(muchHigher))
    return `${higher} ${of} cost at least ${LEAP} times their last price`;
  if (many(lower, share) || all(muchLower))
    return `${lower} ${of} fell to 1/${LEAP} of their last price or less`;
  if (many(withoutMarket, 0.5) || all(withoutMarket))
    return `${withoutMarket} ${of} have lost their market price`;
}

/** Some of its cards could be compared, and most of those show no sign. */
export const looksSound = ({ compared, higher, lower, withoutMarket }: Signs): boolean =>
  (higher + lower + withoutMarket) * 2 < compared;
