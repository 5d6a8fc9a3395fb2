import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { openAccountFolder } from '@/lib/session/account-store';
import { kinds, loadWrites, put, replyTo, useOutbox, type Kind } from './queue';
import type { PendingWrite, WriteRules } from './types';

export { cancelWrite, outdate, retryWrite, sendNow, useOutbox } from './queue';
export type { Attempt, PendingWrite } from './types';

const envelopeSchema = z.object({
  key: z.string(),
  queuedAt: z.number(),
  refusal: z.string().optional(),
});
type StoredWrite<Job> = z.infer<typeof envelopeSchema> & { job: Job };

export interface Write<Job, Reply> {
  /** Stores the job and sends it when it can. With the key of a waiting write, it replaces that. */
  add: (job: Job, key?: string) => void;
  /**
   * The same for a form, with its draft's key. Resolves with the reply, or with null when the job
   * stays on the device to be sent later. A refusal rejects and drops the job: the form shows it.
   */
  submit: (job: Job, key: string) => Promise<Reply | null>;
  /** Oldest first, refused ones included. */
  pending: () => PendingWrite<Job>[];
  usePending: () => PendingWrite<Job>[];
  /** The jobs that the server has yet to confirm, to show as if it had. */
  jobs: () => Job[];
  useJobs: () => Job[];
}

/** A kind of write that waits on the device for its account, and reaches the server once. */
export function defineWrite<Job, Reply>(rules: WriteRules<Job, Reply>): Write<Job, Reply> {
  const { name, lane = 'edits' } = rules;
  const toPending = ({ key, job, queuedAt, refusal }: StoredWrite<Job>): PendingWrite<Job> => ({
    key,
    kind: name,
    lane,
    job,
    label: rules.label(job),
    changes: rules.changes(job),
    needs: rules.needs?.(job) ?? [],
    queuedAt,
    state: refusal ? 'refused' : 'waiting',
    reason: refusal ?? null,
    progress: 0,
  });
  const toStored = ({ key, job, queuedAt, state, reason }: PendingWrite): StoredWrite<Job> => ({
    key,
    job: job as Job,
    queuedAt,
    ...(state === 'refused' && { refusal: reason ?? undefined }),
  });
  const read = (stored: StoredWrite<Job>): PendingWrite<Job> =>
    toPending({ ...stored, ...envelopeSchema.parse(stored) });
  const store = openAccountFolder(`outbox:${name}:1`, read, (stored) => loadWrites(name, stored));
  kinds.set(name, {
    ...(rules as unknown as Kind),
    store: (key, write) => store(key, write && toStored(write)),
  });

  const own = ({ writes }: { writes: PendingWrite[] }): PendingWrite<Job>[] =>
    writes.filter((write): write is PendingWrite<Job> => write.kind === name);
  const jobsIn = (outbox: { writes: PendingWrite[] }): Job[] =>
    own(outbox).flatMap(({ state, job }) => (state === 'refused' ? [] : [job]));

  return {
    add: (job, key = randomUUID()) => put(toPending({ key, job, queuedAt: 0 })),
    submit(job, key) {
      const write = toPending({ key, job, queuedAt: 0 });
      put(write);
      return replyTo(write) as Promise<Reply | null>;
    },
    pending: () => own(useOutbox.getState()),
    usePending: () => useOutbox(useShallow(own)),
    jobs: () => jobsIn(useOutbox.getState()),
    useJobs: () => useOutbox(useShallow(jobsIn)),
  };
}

/** Why writes of the lane are not getting through, while some wait. */
export function useDelay(lane: PendingWrite['lane'] = 'edits'): string | null {
  return useOutbox(
    ({ writes }) =>
      writes.find((write) => write.lane === lane && write.state !== 'refused' && write.reason)
        ?.reason ?? null,
  );
}
