import { betterAuth } from 'better-auth';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { newId } from '../../db/schema/columns';
import { identities, sessions, users, verifications } from '../../db/schema';
import type { Platform } from '../../platform';
import { startingDisplayName } from './users';

export const CODE_MINUTES = 10;
export const SESSION_DAYS = 60;

export type Auth = ReturnType<typeof createAuth>;

/** Better Auth, called from our own routes so that they share one error shape and rate limiter. */
export function createAuth({ db, secret, publicUrl }: Platform) {
  return betterAuth({
    secret,
    baseURL: publicUrl(),
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: sessions, account: identities, verification: verifications },
    }),
    session: { expiresIn: SESSION_DAYS * 86_400 },
    advanced: { database: { generateId: newId } },
    databaseHooks: {
      user: {
        create: {
          before: async (user) => ({ data: { ...user, name: startingDisplayName(), image: null } }),
        },
      },
    },
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      emailOTP({
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: 5,
        storeOTP: 'hashed',
        // SignIn mails the code itself, because the library would hide a failure to send it.
        sendVerificationOTP: async () => undefined,
      }),
    ],
  });
}
