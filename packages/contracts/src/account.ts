import { z } from 'zod';
import { endpoint, okSchema, timestampSchema, typedText, type Access } from './endpoint';
import { currencySchema, percentSchema } from './money';

export const TIERS = ['free', 'collector', 'pro'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  collector: 'Collector',
  pro: 'Pro',
};

export const ROLES = ['user', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  tier: tierSchema,
  role: z.enum(ROLES),
  freeGradesUsed: z.number(),
  currency: z.string(),
  defaultBuyPct: z.number(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export function hasAccess(user: Pick<User, 'tier' | 'role'>, access: Access): boolean {
  if (access === 'public' || access === 'user') return true;
  if (access === 'agent') return user.role === 'agent';
  return TIERS.indexOf(user.tier) >= TIERS.indexOf(access);
}

export const emailSchema = z
  .string({ error: 'Enter your e-mail address.' })
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter a valid e-mail address.'));

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const SHORT_CODE_DIGITS = 6;
/** For when wrong tries, perhaps a stranger's, have used up the short code. */
export const LONG_CODE_DIGITS = 16;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'E-mail a one-time sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema }),
  reply: okSchema,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for a session token',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((typed) => typed.replace(/[\s-]/g, ''))
      .regex(/^(\d{6}|\d{16})$/, 'Enter the six digits from the e-mail, or its long code.'),
  }),
  reply: sessionSchema,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'user',
  reply: okSchema,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in account',
  access: 'user',
  reply: userSchema.extend({ blockedUserIds: z.array(z.string()) }),
});

export const settingsSchema = z.object({
  displayName: typedText('Display name', 40),
  currency: currencySchema,
  defaultBuyPct: percentSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change display name, currency or default buy percentage',
  access: 'user',
  body: settingsSchema.partial(),
  reply: userSchema,
});

export const DELETE_WORD = 'DELETE';

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and all that it holds, and sign out everywhere',
  access: 'user',
  body: z.object({
    confirmation: z
      .string({ error: `Type ${DELETE_WORD} to confirm.` })
      .refine(
        (typed) => typed.trim().toUpperCase() === DELETE_WORD,
        `Type ${DELETE_WORD} to confirm.`,
      ),
  }),
  reply: okSchema,
});
