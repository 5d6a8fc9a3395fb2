import type { CardCorners, ScanAnswer, ScanHints, ScanReply } from '@tcscan/contracts/scan';
import type { Recognition } from '@tcscan/vision/types';
import type { Database } from '../../db/database';
import { certificateHeldIn } from '../collection/certificates';
import { withSlabValues } from '../prices/slab-values';
import type { Candidates } from './candidates';

/** Well under a pixel in the largest photo. */
const rounded = (fraction: number): number => Math.round(fraction * 1e5) / 1e5;

export const roundedCorners = (corners: CardCorners): CardCorners =>
  corners.map(([x, y]) => [rounded(x), rounded(y)]);

/** Turns what the recogniser saw into what a scan answers. */
export class Answers {
  constructor(
    private readonly db: Database,
    private readonly candidates: Candidates,
  ) {}

  async to(recognition: Recognition, hints: ScanHints): Promise<ScanAnswer> {
    const identified = await this.candidates.of(recognition, hints);
    const { corners, size, severalCards } = recognition;
    return {
      ...identified,
      candidates: await withSlabValues(this.db, identified.candidates, identified.seen.slab),
      corners: corners && roundedCorners(corners.map(([x, y]) => [x / size[0], y / size[1]])),
      severalCards,
    };
  }

  async certHeldIn(userId: string, { seen }: ScanAnswer): Promise<ScanReply['certHeldIn']> {
    return seen.slab ? certificateHeldIn(this.db, userId, seen.slab) : [];
  }
}
