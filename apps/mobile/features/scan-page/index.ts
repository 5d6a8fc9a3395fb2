import type { PhotoSize } from '@/lib/photo';

export { PageReview } from './PageReview';

/** Leaves each of 24 cards about 700 pixels high, which is enough to read its number. */
export const PAGE_PHOTO_SIZE: PhotoSize = { maxSide: 3000, quality: 0.8 };
