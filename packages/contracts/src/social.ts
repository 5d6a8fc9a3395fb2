import { z } from 'zod';
import { sessionSchema } from './account';
import { endpoint, idSchema } from './endpoint';

/** The app's URL scheme, as in its Expo configuration. */
export const APP_SIGN_IN_URL = 'tcscan://sign-in';

/** The client keeps this to itself until the provider has answered. */
export const socialAttemptSchema = z.object({
  provider: idSchema,
  returnTo: z.enum(['web', 'app']),
  verifier: z.string().min(43).max(128),
});
export type SocialAttempt = z.infer<typeof socialAttemptSchema>;

export const startSocialSignIn = endpoint({
  method: 'POST',
  path: '/auth/social/start',
  summary: 'Begin a social sign-in; open `url` in a browser and keep `attempt`',
  access: 'public',
  body: socialAttemptSchema.omit({ verifier: true }),
  reply: z.object({ url: z.string(), attempt: socialAttemptSchema }),
});

export const returnFromProvider = endpoint({
  method: 'GET',
  path: '/auth/social/callback',
  summary: "The providers' redirect URI; passes their answer to the sign-in screen as `answer`",
  access: 'public',
});

export const finishSocialSignIn = endpoint({
  method: 'POST',
  path: '/auth/social/exchange',
  summary: "Exchange a provider's answer for a session token",
  access: 'public',
  body: z.object({ attempt: socialAttemptSchema, answer: z.base64url().max(10_000) }),
  reply: sessionSchema,
});
