import { z } from 'zod';
import { cardSchema, pricedCardSchema } from './cards';
import {
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
} from './endpoint';
import { gameSchema } from './games';
import { photoSchema } from './media';

export const DIRECT_CONFIDENCE = 0.6;
export const PICKER_CONFIDENCE = 0.3;
export const MAX_CANDIDATES = 5;

export type ScanVerdict = 'direct' | 'picker' | 'unrecognized';

export function verdictOf(candidates: { confidence: number }[]): ScanVerdict {
  const top = candidates[0]?.confidence ?? 0;
  if (top >= DIRECT_CONFIDENCE) return 'direct';
  return top >= PICKER_CONFIDENCE ? 'picker' : 'unrecognized';
}

export const SCAN_FAILURES = ['blurred', 'glare', 'dark', 'no-card', 'unknown-card'] as const;
export type ScanFailure = (typeof SCAN_FAILURES)[number];

/** A printing in its plainest variant. `confidence` estimates the chance that it is the one. */
export const candidateSchema = pricedCardSchema.extend({
  confidence: z.number(),
  otherVariants: z.array(pricedCardSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const identificationSchema = z.object({
  candidates: z.array(candidateSchema),
  /** How many printings share the top candidate's artwork, itself included. */
  twinCount: z.number(),
  /** The likely reason, when nothing was recognized. */
  failure: z.enum(SCAN_FAILURES).nullable(),
});
export type Identification = z.infer<typeof identificationSchema>;

export const scanReplySchema = identificationSchema.extend({
  /** Null when a hands-free frame was not recorded. */
  scanId: z.string().nullable(),
});
export type ScanReply = z.infer<typeof scanReplySchema>;

export const scanPhoto = endpoint({
  method: 'POST',
  path: '/scan',
  summary: 'Identify a photo and price its candidates',
  access: 'user',
  multipart: true,
  body: z.object({
    photo: photoSchema,
    game: z
      .preprocess(
        (game) => (game === '' || game === 'auto' ? undefined : game),
        gameSchema.optional(),
      )
      .optional(),
    /** A hands-free frame is recorded only if it shows a card other than `inView`. */
    handsFree: z.stringbool().optional(),
    /** The printing that the previous hands-free frame showed. */
    inView: idSchema.optional(),
  }),
  reply: scanReplySchema,
});

export const scanRecordSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The card as it stands: the correction, else a direct answer. Null while unsettled. */
  cardId: z.string().nullable(),
  /** The recogniser's own first answer, whatever happened later. */
  firstCardId: z.string().nullable(),
  photoKey: z.string(),
  photoUrl: z.string(),
  confidence: z.number(),
  createdAt: timestampSchema,
  card: cardSchema.nullable(),
  prices: pricedCardSchema.shape.prices,
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export const scanDetailSchema = scanRecordSchema.extend({ candidates: z.array(candidateSchema) });
export type ScanDetail = z.infer<typeof scanDetailSchema>;

export const listScans = endpoint({
  method: 'GET',
  path: '/scans',
  summary: 'Scan history, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(scanRecordSchema),
});

export const getScan = endpoint({
  method: 'GET',
  path: '/scans/:id',
  summary: 'One scan with its candidates',
  access: 'user',
  params: idParams,
  reply: scanDetailSchema,
});

export const correctScan = endpoint({
  method: 'PATCH',
  path: '/scans/:id',
  summary: 'Say which card a scan shows',
  access: 'user',
  params: idParams,
  body: z.object({ cardId: idSchema }),
  reply: scanRecordSchema,
});

export const deleteScan = endpoint({
  method: 'DELETE',
  path: '/scans/:id',
  summary: 'Delete a scan and its photo',
  access: 'user',
  params: idParams,
  reply: okSchema,
});

export const clearScans = endpoint({
  method: 'DELETE',
  path: '/scans',
  summary: 'Delete every scan and its photo',
  access: 'user',
  reply: okSchema,
});
