import { z } from 'zod';
import { pricedCardSchema } from './cards';
import { copySchema } from './copy';
import { slabValueSchema } from './valuation';

/** A copy with all that is needed to show and value it. */
export const pricedCopySchema = z.object({
  ...copySchema.shape,
  ...pricedCardSchema.shape,
  slabValue: slabValueSchema.nullable(),
});
export type PricedCopy = z.infer<typeof pricedCopySchema>;
