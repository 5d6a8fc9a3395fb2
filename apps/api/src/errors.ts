import type { ErrorCode } from '@tcscan/contracts/errors';

interface RefusalDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure, whose message is written for the person who asked. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message, { cause: details.cause });
  }
}

/** Another user's row is reported exactly like a missing one. */
export function found<Row>(row: Row | null | undefined, noun: string): Row {
  if (row == null) throw new Refusal('not_found', `That ${noun} was not found.`);
  return row;
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}

/** A `catch` handler that turns one system error code into null. */
export const nullWhen =
  (code: string) =>
  (error: NodeJS.ErrnoException): null => {
    if (error.code === code) return null;
    throw error;
  };
