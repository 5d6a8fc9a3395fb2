import { z } from 'zod';
import { denominationSchema } from './books';
import { conditionSchema, pricedCardSchema } from './cards';
import { MAX_SEARCH_LENGTH } from './catalog';
import { endpoint, pageOf, pageQuery } from './endpoint';

/** Copies of a card in one condition that came in, one after another, at one cost. */
const stockItemSchema = denominationSchema.extend({
  id: z.string(),
  userId: z.string(),
  cardId: z.string(),
  condition: conditionSchema,
  quantity: z.number(),
  unitCost: z.number(),
  ...pricedCardSchema.shape,
});
export type StockItem = z.infer<typeof stockItemSchema>;

const stockQuery = pageQuery.extend({ q: z.string().max(MAX_SEARCH_LENGTH).optional() });
export type StockQuery = z.output<typeof stockQuery>;

export const listStock = endpoint({
  method: 'GET',
  path: '/stock',
  summary: 'Stock, newest first. `q` searches name, set, number and variant',
  access: 'pro',
  query: stockQuery,
  reply: pageOf(stockItemSchema),
});
