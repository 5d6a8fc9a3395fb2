import { z } from 'zod';
import { tierSchema, userSchema } from './account';
import { endpoint } from './endpoint';

export const buyDemoTier = endpoint({
  method: 'PUT',
  path: '/me/demo-tier',
  summary: 'Take a tier for free. Only a demo server accepts this, and it holds only in a demo',
  access: 'user',
  body: z.object({ tier: tierSchema }),
  reply: userSchema,
});

export const getTerms = endpoint({
  method: 'GET',
  path: '/terms',
  summary: "The subscription terms as a web page, or a redirect to the operator's own",
  access: 'public',
});
