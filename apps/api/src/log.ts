import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** A failed query's own message lists its parameters, which can be tokens or users' text. */
export function withoutParameters(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function describeError(thrown: unknown): object {
  const error = withoutParameters(thrown);
  if (!(error instanceof Error)) return { message: JSON.stringify(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

/** JSON lines on standard error, which leaves standard output to a command's result. */
export function createLog({ LOG_LEVEL }: Settings): Log {
  return pino(
    {
      level: LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { error: describeError },
    },
    process.stderr,
  );
}
