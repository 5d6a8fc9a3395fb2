import { z } from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  unauthenticated: 401,
  account_deleted: 401,
  forbidden: 403,
  tier_required: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  invalid: 422,
  key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode]),
  message: z.string(),
  /** A message for each request field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
