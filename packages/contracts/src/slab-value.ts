import { z } from 'zod';
import { companySchema } from './cards';
import { endpoint, idParams } from './endpoint';
import { slabValueSchema } from './valuation';

export const getSlabValue = endpoint({
  method: 'GET',
  path: '/cards/:id/slab-value',
  summary: 'What a card is worth at one company and grade',
  access: 'user',
  params: idParams,
  query: z.object({ company: companySchema, grade: z.coerce.number().min(1).max(10) }),
  reply: z.object({ slabValue: slabValueSchema.nullable() }),
});
