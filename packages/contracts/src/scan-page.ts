import { z } from 'zod';
import { endpoint } from './endpoint';
import { mediaKeySchema, photoSchema } from './media';
import { cornersSchema, scanHintsSchema, scanReplySchema } from './scan';

export const MAX_PAGE_CARDS = 24;

/** A single scan's reply, which always has a record and a place in the photo. */
export const pageCardSchema = scanReplySchema.extend({
  scanId: z.string(),
  corners: cornersSchema,
});
export type PageCard = z.infer<typeof pageCardSchema>;

export const pageReplySchema = z.object({
  pageId: z.string(),
  photoKey: z.string(),
  /** Each face-up card that is at least 80% in view, recognized or not, in reading order. */
  cards: z.array(pageCardSchema),
});
export type PageReply = z.infer<typeof pageReplySchema>;

export const scanPage = endpoint({
  method: 'POST',
  path: '/scan/page',
  summary: `Identify and price up to ${MAX_PAGE_CARDS} cards in one photo`,
  access: 'user',
  multipart: true,
  body: scanHintsSchema.extend({
    photo: photoSchema,
    /** Sent again, it replaces that page's records. */
    pageId: z.guid().optional(),
  }),
  reply: pageReplySchema,
});

const fractionSchema = z.number().min(0).max(1);

export const addPageCard = endpoint({
  method: 'POST',
  path: '/scan/page/card',
  summary: 'Identify a card that a page missed, from a point on it',
  access: 'user',
  body: scanHintsSchema.extend({
    pageId: z.guid(),
    photoKey: mediaKeySchema,
    /** Fractions of the photo's width and height. */
    x: fractionSchema,
    y: fractionSchema,
    scanId: z.guid().optional(),
  }),
  reply: pageCardSchema,
});
