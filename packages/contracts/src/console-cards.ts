import { z } from 'zod';
import { auditEntrySchema } from './audit';
import { cardSchema, companySchema, conditionSchema, pricePointSchema } from './cards';
import {
  dateSchema,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  timestampSchema,
  typedText,
} from './endpoint';
import { photoSchema } from './media';
import { amountSchema } from './money';
import { reportKindSchema, ticketReportSchema } from './ticket-reports';
import { messageTextSchema } from './tickets';

/** How many reports a card's page lists, and one reply answers. */
export const MAX_GROUPED_REPORTS = 200;

/** Null where the import is older than the record of origins. */
const originSchema = z
  .object({ file: z.string(), kind: z.enum(['import', 'sync']), at: timestampSchema })
  .nullable();
export type Origin = z.infer<typeof originSchema>;

const sourcedPriceSchema = z.object({
  condition: conditionSchema,
  /** What imports say, also under a pin. */
  imported: pricePointSchema
    .pick({ market: true, low: true, date: true })
    .extend({
      importedOn: dateSchema,
      origin: originSchema,
    })
    .nullable(),
  pin: z
    .object({
      market: z.number(),
      reason: z.string(),
      on: dateSchema,
      until: timestampSchema.nullable(),
    })
    .nullable(),
  /** What users are shown in want of a price. */
  estimate: z.number().nullable(),
});
export type SourcedPrice = z.infer<typeof sourcedPriceSchema>;

const saleSchema = z.object({
  id: z.string(),
  company: companySchema,
  grade: z.number(),
  soldPrice: z.number(),
  soldAt: dateSchema,
  variantUnknown: z.boolean(),
  origin: originSchema,
});
export type Sale = z.infer<typeof saleSchema>;

const openReportSchema = z.object({
  id: z.string(),
  reference: z.string(),
  revision: z.number(),
  kind: reportKindSchema,
  userEmail: z.string(),
  /** The user's latest message. */
  text: z.string(),
  price: ticketReportSchema.shape.price,
  photoUrl: z.string().nullable(),
  waitingSince: timestampSchema,
});
export type OpenReport = z.infer<typeof openReportSchema>;

const consoleCardSchema = z.object({
  card: cardSchema,
  otherVariants: z.array(cardSchema),
  /** One for each condition. */
  prices: z.array(sourcedPriceSchema),
  /** Imported prices, oldest first. */
  history: z.array(pricePointSchema),
  /** Newest first. */
  sales: z.array(saleSchema),
  /** Longest wait first. */
  reports: z.array(openReportSchema),
  events: z.array(auditEntrySchema),
});
export type ConsoleCard = z.infer<typeof consoleCardSchema>;

const onCard = { access: 'agent', params: idParams, reply: consoleCardSchema } as const;

export const getConsoleCard = endpoint({
  ...onCard,
  method: 'GET',
  path: '/console/cards/:id',
  summary: 'A card with the source of each price, its history, its sales and its open reports',
});

export const pinFields = z.object({
  condition: conditionSchema,
  market: amountSchema.positive('A price is more than 0.'),
  reason: typedText('Reason', 500),
  /** A moment, or the last day in UTC. */
  until: z
    .union([dateSchema, z.iso.datetime({ offset: true })], {
      error: 'Give a date such as 2030-01-31.',
    })
    .nullish(),
});

export const pinPrice = endpoint({
  ...onCard,
  method: 'PUT',
  path: '/console/cards/:id/price',
  summary: "Pin a condition's market price, in US dollars, whatever imports say",
  body: pinFields,
});

export const unpinPrice = endpoint({
  ...onCard,
  method: 'DELETE',
  path: '/console/cards/:id/price',
  summary: 'Go back to the imported price',
  query: z.object({ condition: conditionSchema }),
});

export const replaceCardPicture = endpoint({
  ...onCard,
  method: 'PUT',
  path: '/console/cards/:id/picture',
  summary: 'Replace the picture that a card and its variants are shown and recognized by',
  multipart: true,
  body: z.object({ photo: photoSchema }),
});

export const removeCardSale = endpoint({
  ...onCard,
  method: 'DELETE',
  path: '/console/cards/:id/sales/:saleId',
  summary: 'Remove a graded sale, which imports then leave out',
  params: idParams.extend({ saleId: idSchema }),
});

export const answerReports = endpoint({
  method: 'POST',
  path: '/console/cards/:id/replies',
  summary: 'Send one reply to several reports about a card, each in its own thread',
  access: 'agent',
  params: idParams,
  body: z.strictObject({
    tickets: z
      .array(z.object({ id: idSchema, revision: z.int() }))
      .min(1, 'Choose at least one report.')
      .max(MAX_GROUPED_REPORTS),
    text: messageTextSchema,
    close: z.boolean().default(false),
    /** Also corrects the scan of each wrong-card report to this card. */
    correctTo: idSchema.optional(),
  }),
  /** References. A ticket that has moved on since its `revision` is skipped. */
  reply: z.object({ answered: z.array(z.string()), skipped: z.array(z.string()) }),
});

export const reportedCardSchema = z.object({
  card: cardSchema,
  wrongCard: z.number(),
  wrongPrice: z.number(),
});
export type ReportedCard = z.infer<typeof reportedCardSchema>;

export const listReportedCards = endpoint({
  method: 'GET',
  path: '/console/cards',
  summary: 'The cards with the most open reports',
  access: 'agent',
  reply: pageOf(reportedCardSchema),
});
