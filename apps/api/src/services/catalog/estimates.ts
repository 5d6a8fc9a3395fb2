import { CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const WORN_CONDITIONS: Condition[] = CONDITIONS.slice(1);

/** Handling sets a floor under cheap cards, so wear takes less off them than off the others. */
export const CHEAP_BELOW_CENTS = 100;

/** Thousandths of the Near Mint price, for each worn condition: of cheap cards, then of the others. */
export type ConditionRatios = [cheap: number[], dear: number[]];

/** Medians over one shop's TCGplayer exports, nearly all Magic. */
export const USUAL_RATIOS: ConditionRatios = [
  [860, 730, 600, 550],
  [820, 650, 540, 520],
];

/** The shared value that holds the operator's own ratios, as an SQL array. */
export const FITTED_RATIOS = 'condition ratios';

export const asSqlArray = (ratios: ConditionRatios): string =>
  `{${ratios.map((band) => `{${band.join()}}`).join()}}`;

const ratios = sql.raw(`(coalesce(
  (SELECT value::int[] FROM shared_values WHERE name = '${FITTED_RATIOS}'),
  '${asSqlArray(USUAL_RATIOS)}'))`);

/** A worn copy's value in cents, rounded half up and never 0. Null for Near Mint, or without its price. */
export function estimateFrom(nearMintCents: SQLWrapper, condition: SQLWrapper): SQL {
  const band = sql`1 + (${nearMintCents} >= ${sql.raw(`${CHEAP_BELOW_CENTS}`)})::int`;
  const worn = sql`array_position(${sql.raw(`'{${WORN_CONDITIONS.join()}}'`)}::text[], ${condition})`;
  return sql`(CASE WHEN ${nearMintCents} IS NOT NULL AND ${condition} <> 'NM'
    THEN greatest(1, (${nearMintCents}::bigint * ${ratios}[${band}][${worn}] + 500) / 1000) END)`;
}
