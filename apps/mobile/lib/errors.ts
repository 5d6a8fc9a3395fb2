import { ApiError } from '@tcscan/contracts/client';
import { isOnline } from './online';

/** A failure on the device whose message is written for the user. */
export class UserError extends Error {}

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  if (error instanceof ApiError && error.code === 'unreachable' && !isOnline())
    return "You're offline. Reconnect and try again.";
  if (error instanceof ApiError || error instanceof UserError) return error.message;
  return 'Something went wrong. Try again.';
}
