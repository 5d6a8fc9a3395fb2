import type { User } from '@tcscan/contracts/account';
import type { Endpoint, ParsedRequestOf, ReplyOf } from '@tcscan/contracts/endpoint';

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  request: Request;
  networkAddress: string;
} & (E['access'] extends 'public' ? unknown : { user: User; token: string });

type Handler<E extends Endpoint> = (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>;

/** For a write with slow work, which must not hold a transaction open. */
interface TwoStepHandler<E extends Endpoint, Prepared> {
  prepare(call: Call<E>): Promise<Prepared>;
  /** True when `commit` will write nothing, so that the call leaves no trace at all. */
  isReadOnly?(prepared: Prepared): boolean;
  commit(prepared: Prepared, call: Call<E>): Promise<ReplyOf<E>> | ReplyOf<E>;
}

export interface Route {
  endpoint: Endpoint;
  prepare?(call: never): Promise<unknown>;
  isReadOnly?(prepared: never): boolean;
  commit(prepared: never, call: never): unknown;
  /** Gives the reply in place of `commit`, also when an Idempotency-Key is used again. */
  read?(call: never): unknown;
}

/**
 * Answers an endpoint. The guard and parsing run first. A signed-in write then runs in one
 * transaction together with its Idempotency-Key, so a handler that throws changes nothing.
 */
export function route<E extends Endpoint, Prepared>(
  endpoint: E,
  handler: Handler<E> | TwoStepHandler<E, Prepared>,
): Route {
  return typeof handler === 'function'
    ? { endpoint, commit: (_, call) => handler(call) }
    : { endpoint, ...handler };
}

/**
 * Answers a write with a record that grows, such as a thread. The record is read afresh for a
 * repeated Idempotency-Key, since a stored copy for each write would add up to the square.
 */
export function changeAndRead<E extends Endpoint>(
  endpoint: E,
  change: (call: Call<E>) => Promise<void>,
  read: Handler<E>,
): Route {
  return { endpoint, commit: (_, call) => change(call), read };
}
