import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { Refusal } from './errors';

const urlOf = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be a URL like ${example}` }).optional();

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

/** Every environment variable that the server reads. docs/operations.md describes them. */
const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  PUBLIC_URL: urlOf(/^https?$/, 'https://cards.example.com'),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((path) => resolve(path)),
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().default('Card Scanner <no-reply@localhost>'),
  SENTRY_DSN: urlOf(/^https?$/, 'https://key@host/1'),
  TRUST_PROXY: z.stringbool({ error: 'must be true or false' }).default(false),
  SCAN_WORKERS: wholeNumber(1, 256).default(availableParallelism()),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Refusal('invalid', ['Check these settings:', ...faults].join('\n'));
}
