import { z } from 'zod';
import { cardSchema, conditionSchema } from './cards';
import { copySchema } from './copy';
import { dateSchema, idSchema } from './endpoint';
import { amountSchema, currencySchema } from './money';
import { cornersSchema } from './scan';
import { seenSchema } from './seen';

export const reportKindSchema = z.enum(['wrong-card', 'wrong-price']);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const REPORT_NAMES: Record<ReportKind, string> = {
  'wrong-card': 'Wrong card',
  'wrong-price': 'Wrong price',
};

const shownPriceSchema = z.object({
  condition: conditionSchema,
  /** In US dollars. Null when the app showed no price. */
  market: amountSchema.nullable(),
  date: dateSchema.nullable(),
  /** The figure was an estimate or a stand-in. */
  estimated: z.boolean().optional(),
  /** The figure on screen, where the user's currency is not the dollar. */
  converted: z.object({ amount: z.number().min(0), currency: currencySchema }).optional(),
  /** The copy that it was the price of. */
  copy: copySchema.omit({ condition: true }).optional(),
});
export type ShownPrice = z.infer<typeof shownPriceSchema>;

const deviceSchema = z.object({ appVersion: z.string().max(40), platform: z.string().max(80) });
export type Device = z.infer<typeof deviceSchema>;

/** Every part is optional, because its user may take any of them off before sending. */
export const reportRequestSchema = z.object({
  kind: reportKindSchema,
  scanId: idSchema.optional(),
  withPhoto: z.boolean().default(true),
  /** With them goes what the scan read. */
  withCandidates: z.boolean().default(true),
  /** The card on screen. A wrong card is reported as the scan's first answer, whichever this is. */
  cardId: idSchema.optional(),
  price: shownPriceSchema.optional(),
  device: deviceSchema.optional(),
});
export type ReportRequest = z.output<typeof reportRequestSchema>;

/** What the user saw when reporting, whatever has happened to the scan or the prices since. */
export const ticketReportSchema = z.object({
  kind: reportKindSchema,
  photoUrl: z.string().nullable(),
  /** Where the card is, on a photo of several. */
  corners: cornersSchema.nullable(),
  seen: seenSchema.nullable(),
  card: cardSchema.nullable(),
  price: shownPriceSchema.nullable(),
  /** `market` is the Near Mint price. */
  candidates: z.array(
    z.object({ card: cardSchema, confidence: z.number(), market: z.number().nullable() }),
  ),
  device: deviceSchema.nullable(),
  /** The card that the user had chosen in place of the scan's first answer. */
  chosenCard: cardSchema.nullable(),
  /** The card that an agent corrected the scan to. */
  correctedCard: cardSchema.nullable(),
});
export type TicketReport = z.infer<typeof ticketReportSchema>;
