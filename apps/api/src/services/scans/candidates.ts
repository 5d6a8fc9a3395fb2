import type { PricedCard } from '@tcscan/contracts/cards';
import {
  DIRECT_CONFIDENCE,
  MAX_CANDIDATES,
  PICKER_CONFIDENCE,
  type Candidate,
  type Identification,
} from '@tcscan/contracts/scan';
import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import type { Recognition } from '@tcscan/vision/types';
import { and, eq, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { pictures, printings } from '../../db/schema';
import type { CardReader } from '../catalog/card-reader';

interface RankedPrinting {
  printingId: string;
  confidence: number;
}

/**
 * A product without a picture that shares the match's set and number could be the card in the
 * photo, and nothing can rule it out. So the match shares its chance, and the picker opens.
 */
function withUnseenTwins(ranked: RankedPrinting[], twinIds: string[]): RankedPrinting[] {
  const [top, ...others] = ranked;
  if (!top || top.confidence < PICKER_CONFIDENCE || twinIds.length === 0) return ranked;
  const share = top.confidence / (twinIds.length + 1);
  const lead = Math.min(Math.max(share, PICKER_CONFIDENCE), DIRECT_CONFIDENCE);
  const rest = [
    ...twinIds.map((printingId) => ({ printingId, confidence: share * 0.9 })),
    ...others.map((other) => ({ ...other, confidence: Math.min(other.confidence, lead * 0.95) })),
  ];
  return [{ ...top, confidence: lead }, ...rest.sort((a, b) => b.confidence - a.confidence)];
}

export function toCandidate(variants: PricedCard[] | undefined, confidence: number): Candidate[] {
  const [plainest, ...otherVariants] = variants ?? [];
  // Rounded down, so that rounding never carries a match over a threshold.
  const rounded = Math.floor(confidence * 1000 + 1e-9) / 1000;
  return plainest ? [{ confidence: rounded, ...plainest, otherVariants }] : [];
}

/** Turns matched pictures into priced printings. */
export class Candidates {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
  ) {}

  async of({ matches, twinCount, failure }: Recognition): Promise<Identification> {
    if (matches.length === 0) return { candidates: [], twinCount, failure, seen: NOTHING_SEEN };
    const owners = await this.printingsOf(matches.map(({ id }) => id));
    const ranked: RankedPrinting[] = [];
    let unseenTwins: string[] | undefined;
    for (const { id, confidence } of matches) {
      const owner = owners.find(({ pictureId }) => pictureId === id);
      // Both faces of one printing can match.
      if (!owner || ranked.some(({ printingId }) => printingId === owner.printingId)) continue;
      ranked.push({ printingId: owner.printingId, confidence });
      unseenTwins ??= owner.unseenTwins;
    }
    const offered = withUnseenTwins(ranked, unseenTwins ?? []).slice(0, MAX_CANDIDATES);
    const variants = await this.cards.variantsOf(offered.map(({ printingId }) => printingId));
    const candidates = offered.flatMap(({ printingId, confidence }) =>
      toCandidate(variants.get(printingId), confidence),
    );
    const recognized = (candidates[0]?.confidence ?? 0) >= PICKER_CONFIDENCE;
    return {
      candidates,
      twinCount: recognized ? twinCount + (unseenTwins?.length ?? 0) : 0,
      failure: recognized ? null : (failure ?? 'unknown-card'),
      seen: NOTHING_SEEN,
    };
  }

  private printingsOf(
    pictureIds: number[],
  ): Promise<{ pictureId: number; printingId: string; unseenTwins: string[] }[]> {
    const twin = alias(printings, 'twin');
    const twinPicture = alias(pictures, 'twin_picture');
    const unseenTwins = this.db
      .select({ id: twin.id })
      .from(twin)
      .where(
        and(
          eq(twin.game, printings.game),
          eq(twin.setKey, printings.setKey),
          eq(twin.numberKey, printings.numberKey),
          ne(twin.setKey, ''),
          ne(twin.numberKey, ''),
          eq(twin.sample, printings.sample),
          notExists(
            this.db
              .select({ id: twinPicture.id })
              .from(twinPicture)
              .where(eq(twinPicture.printingId, twin.id)),
          ),
        ),
      )
      .orderBy(twin.id);
    return this.db
      .select({
        pictureId: pictures.id,
        printingId: printings.id,
        unseenTwins: sql<string[]>`ARRAY${unseenTwins}`,
      })
      .from(pictures)
      .innerJoin(printings, eq(printings.id, pictures.printingId))
      .where(isAnyOf(pictures.id, pictureIds));
  }
}
