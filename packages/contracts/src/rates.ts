import { z } from 'zod';
import { dateSchema, endpoint } from './endpoint';

export const exchangeRatesSchema = z.object({
  date: dateSchema.nullable(),
  /** Units of each currency for one US dollar. USD is always present. */
  perDollar: z.record(z.string(), z.number()),
});
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;

export const getRates = endpoint({
  method: 'GET',
  path: '/rates',
  summary: 'The newest exchange rates',
  access: 'user',
  reply: exchangeRatesSchema,
});
