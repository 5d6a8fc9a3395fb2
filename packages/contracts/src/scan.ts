import { z } from 'zod';
import { cardSchema, pricedCardSchema } from './cards';
import { copySchema } from './copy';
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
import { FINISHES, seenSchema } from './seen';
import { slabValueSchema } from './valuation';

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

export const scannedVariantSchema = pricedCardSchema.extend({
  /** Given for a slab whose company and grade are known; null without sales at that grade. */
  slabValue: slabValueSchema.nullable().optional(),
});
export type ScannedVariant = z.infer<typeof scannedVariantSchema>;

/**
 * A printing, in the variant that the photo shows or else its plainest. `confidence` estimates the
 * chance that it is the one.
 */
export const candidateSchema = scannedVariantSchema.extend({
  confidence: z.number(),
  otherVariants: z.array(scannedVariantSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** Clockwise from the card's top left, as fractions of the upright photo's width and height. */
export const cornersSchema = z.array(z.tuple([z.number(), z.number()]));
export type CardCorners = z.infer<typeof cornersSchema>;

export const identificationSchema = z.object({
  candidates: z.array(candidateSchema),
  /** How many printings have, or may have, the top candidate's artwork, itself included. */
  twinCount: z.number(),
  /** The likely reason, when nothing was recognized. */
  failure: z.enum(SCAN_FAILURES).nullable(),
  seen: seenSchema,
  /** Where the top candidates differ, in fractions of the card as `corners` outlines it. */
  difference: z
    .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
    .nullish(),
});
export type Identification = z.infer<typeof identificationSchema>;

export const scanAnswerSchema = identificationSchema.extend({
  corners: cornersSchema.nullable(),
  /** The photo shows more cards than this one, which `POST /scan/page` would name too. */
  severalCards: z.boolean(),
});
export type ScanAnswer = z.infer<typeof scanAnswerSchema>;

export const scanReplySchema = scanAnswerSchema.extend({
  /** Null when a hands-free frame was not recorded. */
  scanId: z.string().nullable(),
  /** Where the user already has a slab with the certificate that was read. */
  certHeldIn: z.array(z.enum(['collection', 'stock'])),
});
export type ScanReply = z.infer<typeof scanReplySchema>;

const unlessBlank = <Field extends z.ZodType>(field: Field) =>
  z
    .preprocess((value) => (value === '' || value === 'auto' ? undefined : value), field.optional())
    .optional();

/** `game` narrows the search. The others settle doubt, and never overrule what was clearly seen. */
export const scanHintsSchema = z.object({
  game: unlessBlank(gameSchema),
  setCode: unlessBlank(z.string().max(100)),
  finish: unlessBlank(z.enum(FINISHES)),
  language: unlessBlank(copySchema.shape.language.unwrap()),
});
export type ScanHints = z.output<typeof scanHintsSchema>;

export const scanPhoto = endpoint({
  method: 'POST',
  path: '/scan',
  summary: 'Identify a photo and price its candidates',
  access: 'user',
  multipart: true,
  body: scanHintsSchema.extend({
    photo: photoSchema,
    /** The record's id. Sent again, it replaces that record's photo and answer, not its corrections. */
    scanId: z.guid().optional(),
    /** A hands-free frame is recorded only if it shows a card other than `inView`. */
    handsFree: z.stringbool().optional(),
    /** The printing that the previous hands-free frame showed. */
    inView: idSchema.optional(),
  }),
  reply: scanReplySchema,
});

/** Only what the user has said of the copy. */
export const copyCorrectionsSchema = copySchema.partial();
export type CopyCorrections = z.infer<typeof copyCorrectionsSchema>;

export const scanCorrectionSchema = copyCorrectionsSchema.extend({ cardId: idSchema.optional() });
export type ScanCorrection = z.infer<typeof scanCorrectionSchema>;

export const scanRecordSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The card as it stands: the correction, else a direct answer. Null while unsettled. */
  cardId: z.string().nullable(),
  /** The recogniser's own first answer, whatever happened later. So are `seen` and `confidence`. */
  firstCardId: z.string().nullable(),
  seen: seenSchema,
  confidence: z.number(),
  corrections: copyCorrectionsSchema,
  correctedAt: timestampSchema.nullable(),
  photoKey: z.string(),
  /** Null once the photo has expired. */
  photoUrl: z.string().nullable(),
  /** Shared by the cards of one photo of several. */
  pageId: z.string().nullable(),
  corners: cornersSchema.nullable(),
  createdAt: timestampSchema,
  card: cardSchema.nullable(),
  prices: pricedCardSchema.shape.prices,
  estimates: pricedCardSchema.shape.estimates,
  /** Of the card and slab as they stand. Null for a raw card, and without sales at that grade. */
  slabValue: slabValueSchema.nullable(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export const scanDetailSchema = scanRecordSchema.extend({ candidates: z.array(candidateSchema) });
export type ScanDetail = z.infer<typeof scanDetailSchema>;

export const listScans = endpoint({
  method: 'GET',
  path: '/scans',
  summary: 'Scan history, newest first',
  access: 'user',
  query: pageQuery.extend({ correctedSince: timestampSchema.optional() }),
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
  summary: 'Say which card a scan shows, or what copy of it',
  access: 'user',
  params: idParams,
  body: scanCorrectionSchema,
  reply: scanRecordSchema,
});

export const deleteScan = endpoint({
  method: 'DELETE',
  path: '/scans/:id',
  summary: 'Delete a scan and its photo',
  access: 'user',
  params: idParams,
  /** An undoable deletion hides the scan, and erases it a day later. */
  query: z.object({ undoable: z.stringbool().optional() }),
  reply: okSchema,
});

export const restoreScan = endpoint({
  method: 'POST',
  path: '/scans/:id/restore',
  summary: 'Undo the deletion of a scan',
  access: 'user',
  params: idParams,
  reply: scanRecordSchema,
});

export const clearScans = endpoint({
  method: 'DELETE',
  path: '/scans',
  summary: 'Delete every scan and its photo',
  access: 'user',
  reply: okSchema,
});
