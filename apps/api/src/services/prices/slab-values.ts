import type { GradingCompany } from '@tcscan/contracts/cards';
import { fromCents, type Cents } from '@tcscan/contracts/money';
import type { Candidate, ScannedVariant } from '@tcscan/contracts/scan';
import type { SeenSlab } from '@tcscan/contracts/seen';
import type { SlabValue } from '@tcscan/contracts/valuation';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { gradedValue } from '../prices/graded-value';

interface Grading {
  company: GradingCompany;
  grade: number;
}

interface SlabbedCard {
  cardId: string | null;
  slab: Pick<SeenSlab, 'company' | 'grade'> | null;
}

function gradingOf(slab: SlabbedCard['slab']): Grading | null {
  if (!slab?.company || slab.company === 'other' || slab.grade === null) return null;
  return { company: slab.company, grade: slab.grade };
}

/** In the order asked. Null for a raw or unsettled card, an unknown grade, and without sales. */
export async function slabValuesOf(
  db: Database,
  cards: SlabbedCard[],
): Promise<(SlabValue | null)[]> {
  const values: (SlabValue | null)[] = cards.map(() => null);
  const wanted = cards.flatMap(({ cardId, slab }, place) => {
    const grading = gradingOf(slab);
    return cardId && grading ? [{ place, card: cardId, ...grading }] : [];
  });
  if (wanted.length === 0) return values;
  const value = gradedValue({
    cardId: sql`wanted.card`,
    company: sql`wanted.company`,
    grade: sql`wanted.grade`,
  });
  const rows = await db.rows<{ place: number; cents: Cents; sold_on: string[] }>(sql`
    SELECT wanted.place, slab.*
    FROM json_to_recordset(${JSON.stringify(wanted)}::text::json)
      AS wanted(place int, card text, company text, grade float8), LATERAL ${value} slab
    WHERE slab.cents IS NOT NULL`);
  for (const { place, cents, sold_on } of rows)
    values[place] = { median: fromCents(cents), soldOn: sold_on };
  return values;
}

/** Gives each variant of each candidate its value in this slab. */
export async function withSlabValues(
  db: Database,
  candidates: Candidate[],
  slab: SeenSlab | null,
): Promise<Candidate[]> {
  if (!gradingOf(slab)) return candidates;
  const ids = candidates.flatMap((one) => [one, ...one.otherVariants]).map(({ card }) => card.id);
  const values = await slabValuesOf(
    db,
    ids.map((cardId) => ({ cardId, slab })),
  );
  const valued = <Variant extends ScannedVariant>(variant: Variant): Variant => ({
    ...variant,
    slabValue: values[ids.indexOf(variant.card.id)],
  });
  return candidates.map((one) => ({
    ...valued(one),
    otherVariants: one.otherVariants.map(valued),
  }));
}
