import type { Cents } from '@tcscan/contracts/money';

export const HORIZON_DAYS = 30;

// Fitted to the earlier half of two markets' history; bench/prediction.bench.ts tests the later half.
const MOMENTUM_DAYS = 7;
const MOMENTUM_CARRIED = 0.8;
const MOMENTUM_CAP = 0.15;
const LEAST_SPREAD = 0.06;

const LOOK_BACK_DAYS = 30;
const LEAST_PRICED_DAYS = 10;

export interface DailyPrice {
  /** Days since any fixed day. */
  day: number;
  market: Cents;
}

export interface Forecast {
  market: Cents;
  low: Cents;
  high: Cents;
}

/**
 * The price 30 days after the last of `series`, which is oldest first. Market prices average recent
 * sales and so lag: most of last week's move, capped, carries on. The range is as wide as the last
 * month's swing, and a little more.
 */
export function forecast(series: DailyPrice[]): Forecast | null {
  const [first, latest] = [series[0], series.at(-1)];
  if (!first || !latest || first.day > latest.day - LOOK_BACK_DAYS) return null;
  const month = series.filter(({ day }) => day >= latest.day - LOOK_BACK_DAYS);
  const weekAgo = month.findLast(({ day }) => day <= latest.day - MOMENTUM_DAYS);
  if (!weekAgo || month.length < LEAST_PRICED_DAYS) return null;

  const lastMove = Math.log(latest.market / weekAgo.market);
  const drift = MOMENTUM_CARRIED * Math.min(Math.max(lastMove, -MOMENTUM_CAP), MOMENTUM_CAP);
  const markets = month.map(({ market }) => market);
  const spread = LEAST_SPREAD + Math.log(Math.max(...markets) / Math.min(...markets));
  const after = (move: number): Cents => Math.max(1, Math.round(latest.market * Math.exp(move)));
  return { market: after(drift), low: after(drift - spread), high: after(drift + spread) };
}
