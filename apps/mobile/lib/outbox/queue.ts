import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError, REQUEST_TIMEOUT_MS, type Client } from '@tcscan/contracts/client';
import type { Endpoint } from '@tcscan/contracts/endpoint';
import { create } from 'zustand';
import { api, backgroundApi } from '@/lib/api/client';
import { invalidate } from '@/lib/api/query-client';
import { messageOf } from '@/lib/errors';
import { announceFailure } from '@/lib/failures';
import { useSession } from '@/lib/session/session';
import type { Lane, PendingWrite, WriteRules } from './types';

// The one outbox. A lane sends one write at a time, oldest first, passing over those that depend on
// an earlier one. A failure of the link pauses the lane; a failure of one write pauses only that.

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
/** The system's buffers can swallow a whole upload, whose progress is then not seen. */
const LONGEST_TIMEOUT_MS = 8 * REQUEST_TIMEOUT_MS;

export interface Kind extends WriteRules<never, never> {
  store: (key: string, write: PendingWrite | null) => void;
}

interface Pause {
  until: number;
  failures: number;
}

interface Waiter {
  resolve: (reply: unknown) => void;
  reject: (error: unknown) => void;
}

/** Oldest first. */
export const useOutbox = create(() => ({ writes: [] as PendingWrite[] }));
export const kinds = new Map<string, Kind>();

const sending = new Map<string, { lane: Lane; controller: AbortController }>();
/** By lane, and by the key of a write. */
const pauses = new Map<string, Pause>();
const timeouts = new Map<string, number>();
/** Someone is looking at these writes, so they leave ahead of their lane. */
const waiters = new Map<string, Waiter>();
const outdated = new Set<Endpoint>();
let timer: ReturnType<typeof setTimeout> | undefined;

const allWrites = (): PendingWrite[] => useOutbox.getState().writes;
export const writeOf = (key: string): PendingWrite | undefined =>
  allWrites().find((write) => write.key === key);
const isBusy = (lane: Lane): boolean => [...sending.values()].some((other) => other.lane === lane);

function show(key: string, changes: Partial<PendingWrite>): void {
  useOutbox.setState({
    writes: allWrites().map((write) => (write.key === key ? { ...write, ...changes } : write)),
  });
}

function takeWaiter(key: string): Waiter | undefined {
  const waiter = waiters.get(key);
  waiters.delete(key);
  return waiter;
}

function forget(key: string): void {
  sending.get(key)?.controller.abort();
  for (const byKey of [sending, pauses, timeouts]) byKey.delete(key);
  takeWaiter(key)?.resolve(null);
}

function remove({ key, kind }: PendingWrite): void {
  forget(key);
  kinds.get(kind)?.store(key, null);
  useOutbox.setState({ writes: allWrites().filter((write) => write.key !== key) });
}

/** Adds a write, or puts it in the place of the one with its key. */
export function put(write: PendingWrite): void {
  const earlier = writeOf(write.key);
  const queuedAt =
    earlier?.queuedAt ?? Math.max(Date.now(), (allWrites().at(-1)?.queuedAt ?? 0) + 1);
  // After the action that queued it, which may queue more, and before the renders that it causes.
  queueMicrotask(sendNext);
  kinds.get(write.kind)?.store(write.key, { ...write, queuedAt });
  if (earlier) show(write.key, { ...write, queuedAt });
  else useOutbox.setState({ writes: [...allWrites(), { ...write, queuedAt }] });
}

/** Takes in a kind's stored writes when an account is opened or closed. */
export function loadWrites(kind: string, stored: PendingWrite[]): void {
  for (const write of allWrites()) if (write.kind === kind) forget(write.key);
  const writes = [...allWrites().filter((write) => write.kind !== kind), ...stored];
  useOutbox.setState({ writes: writes.sort((a, b) => a.queuedAt - b.queuedAt) });
  queueMicrotask(sendNext);
}

function pause(name: string): void {
  const failures = pauses.get(name)?.failures ?? 0;
  const length = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  pauses.set(name, { until: Date.now() + length, failures: failures + 1 });
}

function fail(write: PendingWrite, kind: Kind, error: unknown): void {
  const { key, lane, label } = write;
  const code = error instanceof ApiError ? error.code : null;
  const reason = messageOf(error);
  const waiter = takeWaiter(key);
  if (error instanceof ApiError && (error.transient || code === 'unauthenticated')) {
    if (code !== 'internal') pause(lane);
    if (code === 'internal' || code === 'timeout') pause(key);
    if (code === 'timeout')
      timeouts.set(
        key,
        Math.min(2 * (timeouts.get(key) ?? REQUEST_TIMEOUT_MS), LONGEST_TIMEOUT_MS),
      );
    show(key, { state: 'waiting', reason, progress: 0 });
    return waiter?.resolve(null);
  }
  if (code === 'tier_required') {
    show(key, { state: 'needs-plan', reason, progress: 0 });
    return waiter?.resolve(null);
  }
  if (kind.onRefused?.(error, write.job as never, key)) {
    waiter?.resolve(null);
    return remove(write);
  }
  if (waiter ?? code === 'key_reused') {
    remove(write);
    return (waiter?.reject ?? announceFailure)(error);
  }
  put({ ...write, state: 'refused', reason, progress: 0 });
  announceFailure(`Not saved: ${label}. ${reason}`);
}

async function attempt(write: PendingWrite, kind: Kind): Promise<void> {
  const { key, lane, job } = write;
  const controller = new AbortController();
  const { signal } = controller;
  const onProgress = (progress: number): void => {
    if (!signal.aborted) show(key, { progress });
  };
  const call = (endpoint: Endpoint, options?: object): Promise<unknown> =>
    (waiters.has(key) ? api : backgroundApi)(endpoint, {
      idempotencyKey: endpoint.method === 'GET' ? undefined : key,
      timeoutMs: timeouts.get(key),
      onProgress: endpoint.multipart && onProgress,
      ...options,
      signal,
    } as never);
  sending.set(key, { lane, controller });
  show(key, { state: 'sending' });

  const send = async (): Promise<unknown> =>
    kind.send(job as never, { key, call: call as Client, onProgress });
  const outcome = await send().then(
    (reply) => ({ reply }),
    (error: unknown) => ({ error }),
  );
  // It was cancelled, or its account was closed.
  if (signal.aborted) return;
  sending.delete(key);
  queueMicrotask(sendNext);
  const replaced = writeOf(key)?.job !== job;
  const answered = 'reply' in outcome || !(outcome.error as ApiError | null)?.transient;
  if (answered) {
    pauses.delete(lane);
    outdate(...(kind.invalidates ?? []));
  }
  if (replaced) show(key, { state: 'waiting' });
  else if ('error' in outcome) fail(write, kind, outcome.error);
  else {
    // The write is done, whatever showing it may throw.
    try {
      kind.onSent?.(outcome.reply as never, job as never, key);
    } finally {
      takeWaiter(key)?.resolve(outcome.reply);
      remove(write);
    }
  }
}

function sendNext(): void {
  clearTimeout(timer);
  if (!useSession.getState().token) return;
  const now = Date.now();
  const isPaused = (name: string): boolean => (pauses.get(name)?.until ?? 0) > now;
  const [changed, needed] = [new Set<string>(), new Set<string>()];

  for (const write of allWrites()) {
    const { key, lane, state, changes, needs } = write;
    if (state === 'refused') continue;
    const depends =
      changes.some((subject) => changed.has(subject) || needed.has(subject)) ||
      needs.some((subject) => changed.has(subject));
    for (const subject of changes) changed.add(subject);
    for (const subject of needs) needed.add(subject);
    const kind = kinds.get(write.kind);
    if (!kind || depends || state !== 'waiting' || sending.has(key)) continue;
    if (waiters.has(key) || !(isBusy(lane) || isPaused(lane) || isPaused(key)))
      void attempt(write, kind);
  }

  for (const { key, lane } of waiters.size > 0 ? allWrites() : [])
    if (!isBusy(lane)) takeWaiter(key)?.resolve(null);
  // Reads wait for the end of a run of edits, each of which would outdate them again.
  if (!isBusy('edits') && outdated.size > 0) {
    void invalidate(...outdated);
    outdated.clear();
  }
  const next = Math.min(...[...pauses.values()].map(({ until }) => until).filter((at) => at > now));
  if (next < Infinity) timer = setTimeout(sendNext, next - now);
}

/** Resolves with the reply to a write, or with null once it has to wait. A refusal rejects. */
export function replyTo({ key, lane }: PendingWrite): Promise<unknown> {
  takeWaiter(key)?.resolve(null);
  pauses.delete(lane);
  return new Promise((resolve, reject) => waiters.set(key, { resolve, reject }));
}

/** Has these read again once the edits that are under way have been sent. */
export function outdate(...endpoints: Endpoint[]): void {
  for (const endpoint of endpoints) outdated.add(endpoint);
}

/** Ends every pause. Refused writes stay as they are. */
export function sendNow(): void {
  pauses.clear();
  if (allWrites().some(({ state }) => state === 'needs-plan'))
    useOutbox.setState({
      writes: allWrites().map((write) =>
        write.state === 'needs-plan' ? { ...write, state: 'waiting' } : write,
      ),
    });
  sendNext();
}

/** Tries a write again at once, also a refused one. */
export function retryWrite(key: string): void {
  const write = writeOf(key);
  if (write?.state === 'refused') put({ ...write, state: 'waiting', reason: null });
  sendNow();
}

/** Stops and drops a write. One whose reply was lost has had its effect all the same. */
export function cancelWrite(key: string): void {
  const write = writeOf(key);
  if (!write) return;
  remove(write);
  outdate(...(kinds.get(write.kind)?.invalidates ?? []));
  queueMicrotask(sendNext);
}

onlineManager.subscribe((online) => online && sendNow());
focusManager.subscribe((focused) => focused && sendNow());
useSession.subscribe((session, before) => {
  if (session.token !== before.token || session.user?.tier !== before.user?.tier) sendNow();
});
