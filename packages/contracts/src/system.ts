import { z } from 'zod';
import { endpoint, okSchema } from './endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once scans can be served',
  access: 'public',
  reply: okSchema,
});

export const getServerInfo = endpoint({
  method: 'GET',
  path: '/info',
  summary: 'How this server is set up, as far as a client needs to know',
  access: 'public',
  reply: z.object({
    demo: z.boolean(),
    /** Writes are refused until the operator makes room. */
    diskFull: z.boolean(),
    socialProviders: z.array(z.string()),
    /** Where sign-in codes go: `log` when the server has no mail server. */
    codeDelivery: z.enum(['mail', 'log']),
  }),
});

export const getPrivacy = endpoint({
  method: 'GET',
  path: '/privacy',
  summary: 'A page on what is kept about users, and for how long',
  access: 'public',
});
