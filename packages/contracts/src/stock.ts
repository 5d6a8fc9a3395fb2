import { z } from 'zod';
import { denominationSchema } from './books';
import { cardSchema } from './cards';
import { MAX_SEARCH_LENGTH } from './catalog';
import { totalsCurrencyQuery } from './collection';
import { copySchema } from './copy';
import {
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';
import { pricedCopySchema } from './priced-copy';
import { totalsSchema } from './valuation';

export const MAX_ADJUSTMENT = 9999;

/** Like copies of a card that came in, one after another, at one cost. */
const stockItemSchema = denominationSchema.extend({
  id: z.string(),
  userId: z.string(),
  cardId: z.string(),
  quantity: z.number(),
  unitCost: z.number(),
  ...pricedCopySchema.shape,
});
export type StockItem = z.infer<typeof stockItemSchema>;

const stockQuery = pageQuery.extend({
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
  printingId: idSchema.optional(),
});
export type StockQuery = z.output<typeof stockQuery>;

export const listStock = endpoint({
  method: 'GET',
  path: '/stock',
  summary: 'Stock, newest first. `q` searches name, set, number, variant and certificate',
  access: 'pro',
  query: stockQuery,
  reply: pageOf(stockItemSchema),
});

const stockTotalsSchema = totalsSchema.extend({ cost: z.number() });
export type StockTotals = z.infer<typeof stockTotalsSchema>;

export const getStockTotals = endpoint({
  method: 'GET',
  path: '/stock/totals',
  summary: 'The market value and the cost of all stock',
  access: 'pro',
  query: totalsCurrencyQuery,
  reply: stockTotalsSchema,
});

const CHANGE_RULE = `Add or remove 1 to ${MAX_ADJUSTMENT} copies.`;
export const newAdjustmentSchema = z.object({
  /** Copies found, or if negative lost. A change, not a count, so that it undoes no sale made meanwhile. */
  change: z
    .int({ error: CHANGE_RULE })
    .refine((change) => change !== 0 && Math.abs(change) <= MAX_ADJUSTMENT, CHANGE_RULE),
  reason: typedText('Reason', 200),
});
export type NewAdjustment = z.infer<typeof newAdjustmentSchema>;

const adjustmentSchema = z.object({
  id: z.string(),
  change: z.number(),
  reason: z.string(),
  createdAt: timestampSchema,
  card: cardSchema,
  ...copySchema.shape,
});
export type StockAdjustment = z.infer<typeof adjustmentSchema>;

export const adjustStock = endpoint({
  method: 'POST',
  path: '/stock/:id/adjustments',
  summary: 'Correct the number of copies in a stock row, with a reason',
  access: 'pro',
  params: idParams,
  body: newAdjustmentSchema,
  reply: adjustmentSchema,
});

export const listAdjustments = endpoint({
  method: 'GET',
  path: '/stock/adjustments',
  summary: 'Stock adjustments, newest first',
  access: 'pro',
  query: pageQuery,
  reply: pageOf(adjustmentSchema),
});
