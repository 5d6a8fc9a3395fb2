import type { Condition } from '@tcscan/contracts/cards';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { writeSharedValue } from '../../platform/shared-values';
import {
  asSqlArray,
  CHEAP_BELOW_CENTS,
  FITTED_RATIOS,
  USUAL_RATIOS,
  WORN_CONDITIONS,
  type ConditionRatios,
} from './estimates';
import { giveWay, writeStep } from './write/batches';

/** The median of fewer pairs is no better than the usual ratio. */
const ENOUGH_PAIRS = 30;
const MOST_PAIRS = 5000;
/** Two prices further apart than this show the market's drift as well as the wear. */
const MOST_DAYS_APART = 7;
const FOLDS = 5;

export type PricePair = [condition: Condition, worn: number, nearMint: number];

export interface ConditionFit {
  ratios: ConditionRatios;
  pairs: number;
  /** Median of |estimate − price| / price, each pair estimated by ratios fitted without it. */
  error: number;
  /** The same, had the Near Mint price stood in. */
  errorAtNearMint: number;
}

const median = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;

const bandOf = ([, , nearMint]: PricePair): 0 | 1 => (nearMint < CHEAP_BELOW_CENTS ? 0 : 1);

function ratiosOf(pairs: PricePair[]): ConditionRatios {
  const ofBand = (band: 0 | 1): number[] => {
    // Single prices do rise with wear, but an estimate must not.
    let ceiling = 1000;
    return WORN_CONDITIONS.map((worn, at) => {
      const all = pairs.filter(([condition]) => condition === worn);
      const basis = [all.filter((pair) => bandOf(pair) === band), all].find(
        ({ length }) => length >= ENOUGH_PAIRS,
      );
      const ratio = basis
        ? Math.round(1000 * median(basis.map(([, price, nearMint]) => price / nearMint)))
        : USUAL_RATIOS[band][at];
      return (ceiling = Math.min(ceiling, ratio ?? ceiling));
    });
  };
  return [ofBand(0), ofBand(1)];
}

export function fitRatios(pairs: PricePair[]): ConditionFit {
  const errors = Array.from({ length: FOLDS }, (_, fold) => {
    const ratios = ratiosOf(pairs.filter((_pair, at) => at % FOLDS !== fold));
    return pairs
      .filter((_pair, at) => at % FOLDS === fold)
      .map((pair) => {
        const [condition, price, nearMint] = pair;
        const ratio = ratios[bandOf(pair)][WORN_CONDITIONS.indexOf(condition)] ?? NaN;
        return Math.abs((nearMint * ratio) / 1000 / price - 1);
      });
  });
  return {
    ratios: ratiosOf(pairs),
    pairs: pairs.length,
    error: median(errors.flat()),
    errorAtNearMint: median(pairs.map(([, price, nearMint]) => Math.abs(nearMint / price - 1))),
  };
}

async function pairsAt(db: Database, condition: Condition): Promise<PricePair[]> {
  const found = await db.rows<{ pairs: PricePair[] | null }>(sql`
    SELECT json_agg(pair) AS pairs FROM (
      SELECT json_build_array(condition, worn.imported_market, mint.cents) AS pair
      FROM prices worn, LATERAL (
        SELECT imported_market AS cents FROM prices
        WHERE card_id = worn.card_id AND condition = 'NM' AND imported_market > 0
          AND abs(coalesce(date, imported_on) - coalesce(worn.date, worn.imported_on)) <= ${MOST_DAYS_APART}
        OFFSET 0
      ) mint
      WHERE condition = ${condition} AND worn.imported_market > 0
        AND NOT (SELECT sample FROM cards JOIN printings ON printings.id = printing_id WHERE cards.id = card_id)
      LIMIT ${MOST_PAIRS}
    ) some_pairs`);
  await giveWay();
  return onlyRow(found).pairs ?? [];
}

/** Fits the estimates to the operator's own prices by condition. Without enough, they stay as they are. */
export async function refitRatios(db: Database): Promise<ConditionFit | undefined> {
  const pairs: PricePair[][] = [];
  for (const condition of WORN_CONDITIONS) pairs.push(await pairsAt(db, condition));
  if (pairs.every(({ length }) => length < ENOUGH_PAIRS)) return undefined;
  const fit = fitRatios(pairs.flat());
  await writeStep(db, () => writeSharedValue(db, FITTED_RATIOS, asSqlArray(fit.ratios)));
  return fit;
}
