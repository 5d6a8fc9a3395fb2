import { ERROR_STATUS, type ErrorReply } from '@tcscan/contracts/errors';
import { Refusal } from '../errors';
import type { Platform } from '../platform';
import { withoutParameters } from '../log';

// Socket errors, and Postgres's classes for lost connections, shutdown and deadlock.
const PASSING_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57P|40P01)/;
const PASSING_MESSAGE = /Connection terminated|connection error|timeout exceeded when trying/;

function isPassing(thrown: unknown): boolean {
  const error = withoutParameters(thrown) as NodeJS.ErrnoException | undefined;
  return PASSING_CODE.test(error?.code ?? '') || PASSING_MESSAGE.test(error?.message ?? '');
}

function toResponse({ code, message, details }: Refusal): Response {
  const { fields, retryAfterSeconds = code === 'unavailable' ? 5 : undefined } = details;
  return Response.json({ code, message, fields } satisfies ErrorReply, {
    status: ERROR_STATUS[code],
    headers: retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {},
  });
}

/** A refusal explains itself; any other error is reported and its internals stay hidden. */
export function errorReply(error: unknown, call: string, { log, reportFault }: Platform): Response {
  if (error instanceof Refusal) {
    if (error.cause) log.warn({ error: error.cause, call }, error.message);
    return toResponse(error);
  }
  if (isPassing(error)) {
    log.warn({ error, call }, 'The database is unavailable');
    return toResponse(new Refusal('unavailable', 'The service is briefly unavailable. Try again.'));
  }
  reportFault(error, call);
  return toResponse(new Refusal('internal', 'Something went wrong on our side. Try again.'));
}

export function answerUnknownPath(): Response {
  return toResponse(new Refusal('not_found', 'There is nothing at this address.'));
}
