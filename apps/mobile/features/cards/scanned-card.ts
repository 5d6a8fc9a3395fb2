import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import type { PhotoSize } from '@/lib/photo';

/** Measured by `npm run bench -- shutter`; see docs/app.md. */
export const SCAN_PHOTO_SIZE: PhotoSize = { maxSide: 1280, quality: 0.75 };

/** One physical card that the user has settled on. */
export interface ScannedCard {
  /** Stays the same through every correction. */
  key: string;
  /** Null for a card found by search alone. */
  scanId: string | null;
  /** Every variant of the printing, the chosen one included. */
  variants: PricedCard[];
  chosen: PricedCard;
  condition: Condition;
}

export type Revision = Partial<Pick<ScannedCard, 'variants' | 'chosen' | 'condition'>>;

/** A card to settle on. One from a search comes without the other variants of its printing. */
export type Choice = PricedCard & { otherVariants?: PricedCard[] };

export function revisionTo({
  card,
  prices,
  otherVariants = [],
}: Choice): Pick<ScannedCard, 'variants' | 'chosen'> {
  const chosen = { card, prices };
  return { chosen, variants: [chosen, ...otherVariants] };
}
