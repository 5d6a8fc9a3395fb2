import { ApiError } from '@tcscan/contracts/client';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { messageOf } from './errors';
import { useOnline } from './online';
import { openAccountFolder } from './session/account-store';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** As stored on the device, one entry each, since Android cannot read an entry above 2 MB. */
export interface PendingWrite<Job> {
  /** The Idempotency-Key of every attempt, so a lost reply never doubles the job. */
  key: string;
  job: Job;
  /** Milliseconds since 1970, raised where needed so that each write's is above the last one's. */
  queuedAt: number;
  /** Why the server would not take it. Such a write is passed over until retried or discarded. */
  refusal?: string;
}

interface OutboxOptions<Job> {
  name: string;
  /** Part of each entry's name. A release that raises it must carry the older letters over. */
  version: number;
  send: (job: Job, idempotencyKey: string) => Promise<unknown>;
  onRefused?: (job: Job, reason: string) => void;
}

export interface Outbox<Job> {
  add: (job: Job) => void;
  retry: (key: string) => void;
  discard: (key: string) => void;
  /** Sends what waits now. Resolves when all is settled or the server is out of reach. */
  flush: () => Promise<void>;
  /** Waiting and refused letters, oldest first. */
  usePending: () => PendingWrite<Job>[];
  /** The same, outside a component. */
  letters: () => PendingWrite<Job>[];
  /** Why the last attempt did not get through, while letters still wait. */
  useDelay: () => string | null;
  /** Writes leave only while this is mounted. Mount it once, behind the sign-in guard. */
  useDelivery: () => void;
}

const mayPassLater = (error: unknown): boolean =>
  error instanceof ApiError && (error.transient || error.code === 'unauthenticated');

/** Writes that wait on the device for the signed-in account and reach the server in order, once. */
export function createOutbox<Job>(options: OutboxOptions<Job>): Outbox<Job> {
  const useBox = create(() => ({
    letters: [] as PendingWrite<Job>[],
    delay: null as string | null,
  }));
  const letters = (): PendingWrite<Job>[] => useBox.getState().letters;
  const store = openAccountFolder(
    `outbox:${options.name}:${options.version}`,
    (stored: PendingWrite<Job>) => stored,
    (stored) =>
      useBox.setState({ letters: stored.sort((a, b) => a.queuedAt - b.queuedAt), delay: null }),
  );
  let delivering = false;
  let running: Promise<void> | null = null;
  let pause = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const next = (): PendingWrite<Job> | undefined =>
    delivering ? letters().find(({ refusal }) => !refusal) : undefined;

  /** False when the write has gone meanwhile, as it has once its account is closed. */
  function replace(
    key: string,
    change: (write: PendingWrite<Job>) => PendingWrite<Job> | null,
  ): boolean {
    const write = letters().find((candidate) => candidate.key === key);
    if (!write) return false;
    const changed = change(write);
    store(key, changed);
    useBox.setState({
      letters: letters().flatMap((other) => (other === write ? (changed ?? []) : other)),
      delay: null,
    });
    return true;
  }

  const discard = (key: string): void => void replace(key, () => null);

  async function sendAll(): Promise<void> {
    for (let write = next(); write; write = next()) {
      try {
        await options.send(write.job, write.key);
        discard(write.key);
        pause = FIRST_PAUSE_MS;
      } catch (error) {
        const reason = messageOf(error);
        if (mayPassLater(error)) {
          useBox.setState({ delay: reason });
          if (delivering) timer = setTimeout(flush, pause);
          pause = Math.min(pause * 2, LONGEST_PAUSE_MS);
          break;
        }
        if (replace(write.key, (refused) => ({ ...refused, refusal: reason })))
          options.onRefused?.(write.job, reason);
      }
    }
    running = null;
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    return (running ??= Promise.resolve().then(sendAll));
  }

  function useDelivery(): void {
    const online = useOnline();
    useEffect(() => {
      delivering = true;
      pause = FIRST_PAUSE_MS;
      void flush();
      const resumed = AppState.addEventListener('change', (state) => {
        if (state === 'active') void flush();
      });
      return () => {
        delivering = false;
        clearTimeout(timer);
        resumed.remove();
      };
    }, [online]);
  }

  return {
    add(job) {
      const queuedAt = Math.max(Date.now(), (letters().at(-1)?.queuedAt ?? 0) + 1);
      const write = { key: randomUUID(), job, queuedAt };
      store(write.key, write);
      useBox.setState({ letters: [...letters(), write] });
      void flush();
    },
    retry(key) {
      replace(key, (write) => ({ ...write, refusal: undefined }));
      void flush();
    },
    discard,
    flush,
    letters,
    usePending: () => useBox((box) => box.letters),
    useDelay: () => useBox((box) => box.delay),
    useDelivery,
  };
}
