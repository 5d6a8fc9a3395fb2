import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { GAMES, gameSchema } from '@tcscan/contracts/games';
import { z } from 'zod';
import { Refusal } from './errors';

const urlOf = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be a URL like ${example}` }).optional();

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const commaSeparated = z
  .string()
  .transform((list): string[] => list.toLowerCase().match(/[^,\s]+/g) ?? []);
const hostSchema = z.string().regex(/^[^/*@]+$/, 'must list host names, like cdn.example.com');

const sourceSchema = (local: string): z.ZodOptional<z.ZodString> =>
  z
    .string()
    .regex(
      /^(?!\w+:\/\/)|^https?:\/\/[^/@]+(\/|$)/,
      `must be ${local}, or an http(s) URL without a password`,
    )
    .optional();
const chosenSetSchema = z
  .string()
  .regex(/^[a-z-]+:\d{1,9}$/, 'must list sets as game:groupId, like pokemon:604')
  .transform((set) => ({ game: set.split(':')[0], id: Number(set.split(':')[1]) }))
  .pipe(z.object({ game: gameSchema, id: z.number() }));

const PROVIDERS_RULE = 'must be a JSON list of { "name", "issuer", "clientId", "clientSecret" }';
const providerField = z.string({ error: 'is required' }).min(1, 'is required');
const providersSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(PROVIDERS_RULE);
    }
  })
  .pipe(
    z.array(
      z.object({
        name: providerField,
        issuer: z
          .url()
          .regex(/^https:|^http:\/\/(localhost|127\.0\.0\.1)[:/]/, 'must be an https URL'),
        clientId: providerField,
        clientSecret: providerField.optional(),
      }),
      { error: PROVIDERS_RULE },
    ),
  );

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
  S3_ENDPOINT: urlOf(/^https?$/, 'https://s3.example.com'),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  OIDC_PROVIDERS: providersSchema.default([]),
  SENTRY_DSN: urlOf(/^https?$/, 'https://key@host/1'),
  TERMS_URL: urlOf(/^https?$/, 'https://example.com/terms'),
  TRUST_PROXY: z.stringbool({ error: 'must be true or false' }).optional(),
  PHOTO_QUOTA_MB: wholeNumber(1, 1_000_000).default(2048),
  MIN_FREE_DISK_MB: wholeNumber(48, 1_000_000_000).optional(),
  PICTURE_HOSTS: commaSeparated.pipe(z.array(hostSchema)).default([]),
  SYNC_SOURCE: sourceSchema('a folder'),
  SYNC_SCHEDULE: z
    .string()
    .regex(/^(\S+ ){4}\S+$/, 'must be a cron line, like "30 21 * * *"')
    .default('30 21 * * *'),
  RATES_SOURCE: sourceSchema('a file'),
  SYNC_SETS: commaSeparated.pipe(z.array(chosenSetSchema)).default([]),
  SYNC_GAMES: commaSeparated.pipe(z.array(gameSchema)).default(GAMES),
  SCAN_WORKERS: wholeNumber(1, 256).default(availableParallelism()),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  const faults = (parsed.error?.issues ?? []).map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  const unsetForS3 = S3_SETTINGS.filter((name) => !environment[name]);
  if (unsetForS3.length < S3_SETTINGS.length) {
    faults.push(...unsetForS3.map((name) => `  ${name}: is needed with the other S3 settings`));
  }
  if (parsed.success && faults.length === 0) return parsed.data;
  throw new Refusal('invalid', ['Check these settings:', ...faults].join('\n'));
}
