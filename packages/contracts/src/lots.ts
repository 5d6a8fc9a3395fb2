import { z } from 'zod';
import { bookAmountSchema, denominationSchema, recordCurrencySchema } from './books';
import { copySchema } from './copy';
import {
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';
import { percentSchema } from './money';
import { lotTotalsSchema, quoteSchema } from './offer';
import { pricedCopySchema } from './priced-copy';

export const MAX_LOT_ITEMS = 2000;

const statusSchema = z.enum(['open', 'offered', 'accepted', 'declined']);
export type LotStatus = z.infer<typeof statusSchema>;

export const UNDECIDED: LotStatus[] = ['open', 'offered'];
export const isUndecided = ({ status }: { status: LotStatus }): boolean =>
  UNDECIDED.includes(status);

/** One physical card. */
const lotItemSchema = quoteSchema.extend({
  id: z.string(),
  lotId: z.string(),
  cardId: z.string(),
  offerOverride: z.number().nullable(),
  ...pricedCopySchema.shape,
});
export type LotItem = z.infer<typeof lotItemSchema>;

const lotSummarySchema = denominationSchema.extend({
  id: z.string(),
  userId: z.string(),
  customerLabel: z.string(),
  buyPct: z.number(),
  useEstimates: z.boolean(),
  status: statusSchema,
  createdAt: timestampSchema,
  totals: lotTotalsSchema,
});
export type LotSummary = z.infer<typeof lotSummarySchema>;

const lotSchema = lotSummarySchema.extend({
  /** Newest first. */
  items: z.array(lotItemSchema),
  /** The deal that accepting it made. */
  dealId: z.string().nullable(),
  dealVoided: z.boolean(),
});
export type Lot = z.infer<typeof lotSchema>;

export const lotFormSchema = z.object({
  customerLabel: typedText('Customer', 80),
  buyPct: percentSchema,
  /** A condition without a price takes its estimate instead of the Near Mint price. */
  useEstimates: z.boolean(),
});
export type LotForm = z.infer<typeof lotFormSchema>;

const lotQuery = pageQuery.extend({ undecided: z.literal('true').optional() });
export type LotQuery = z.output<typeof lotQuery>;

export const listLots = endpoint({
  method: 'GET',
  path: '/lots',
  summary: 'Buy lots with their totals, newest first',
  access: 'pro',
  query: lotQuery,
  reply: pageOf(lotSummarySchema),
});

const newLotSchema = lotFormSchema
  .partial({ buyPct: true, useEstimates: true })
  .extend({ id: z.uuid().optional(), currency: recordCurrencySchema });
export type NewLot = z.output<typeof newLotSchema>;

export const createLot = endpoint({
  method: 'POST',
  path: '/lots',
  summary: "Start a lot, at the account's default buy percentage unless told otherwise",
  access: 'pro',
  body: newLotSchema,
  reply: lotSchema,
});

const ONE_LOT = { access: 'pro', params: idParams, reply: lotSchema } as const;

export const getLot = endpoint({
  ...ONE_LOT,
  method: 'GET',
  path: '/lots/:id',
  summary: "A lot and its items: at today's prices while it is open, frozen afterwards",
});

export const updateLot = endpoint({
  ...ONE_LOT,
  method: 'PATCH',
  path: '/lots/:id',
  summary: 'Change the customer label, or the terms, which reopens an offered lot',
  body: lotFormSchema.partial(),
});

export const offerLot = endpoint({
  ...ONE_LOT,
  method: 'POST',
  path: '/lots/:id/offer',
  summary: 'Mark the lot as offered and freeze its prices',
});

const acceptanceSchema = z.object({
  showId: idSchema.nullish(),
  /** The total that the vendor is looking at. The lot is not accepted at any other. */
  expectedOffer: z.number().optional(),
  /** Required while the lot has estimated or unpriced lines. */
  confirmed: z.boolean().optional(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const acceptLot = endpoint({
  ...ONE_LOT,
  method: 'POST',
  path: '/lots/:id/accept',
  summary: 'Record the buy and stock the cards at their offers. A second call does nothing',
  body: acceptanceSchema,
});

export const declineLot = endpoint({
  ...ONE_LOT,
  method: 'POST',
  path: '/lots/:id/decline',
  summary: 'Decline the lot, which makes it read-only',
});

export const overrideSchema = z.object({ offerOverride: bookAmountSchema.nullable() });

const itemChangesSchema = overrideSchema
  .extend({
    cardId: idSchema,
    ...copySchema.shape,
    /** Refuses the edit instead of reopening an offered lot. */
    onlyIfOpen: z.boolean(),
  })
  .partial();
export type LotItemChanges = z.infer<typeof itemChangesSchema>;

/** A client may choose the id, so that its queued edits can refer to the item. An id in use adds nothing. */
const newItemSchema = itemChangesSchema.extend({ id: z.uuid().optional(), cardId: idSchema });
export type NewLotItem = z.infer<typeof newItemSchema>;

export const addLotItem = endpoint({
  method: 'POST',
  path: '/lots/:id/items',
  summary: 'Add a card, Near Mint unless told otherwise',
  access: 'pro',
  params: idParams,
  body: newItemSchema,
  reply: lotItemSchema,
});

const itemParams = idParams.extend({ itemId: idSchema });

export const updateLotItem = endpoint({
  method: 'PATCH',
  path: '/lots/:id/items/:itemId',
  summary: "Change an item's card, copy or offer override, and reprice it",
  access: 'pro',
  params: itemParams,
  body: itemChangesSchema,
  reply: lotItemSchema,
});

export const removeLotItem = endpoint({
  method: 'DELETE',
  path: '/lots/:id/items/:itemId',
  summary: 'Take an item out of a lot',
  access: 'pro',
  params: itemParams,
  reply: okSchema,
});
