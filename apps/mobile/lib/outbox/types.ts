import type { Client } from '@tcscan/contracts/client';
import type { Endpoint } from '@tcscan/contracts/endpoint';

/** Lanes send side by side, so that no upload holds up a sale. */
export type Lane = 'edits' | 'scans' | 'messages';

export interface PendingWrite<Job = unknown> {
  /** The Idempotency-Key of every attempt, so that a lost reply never doubles the job. */
  key: string;
  kind: string;
  lane: Lane;
  job: Job;
  label: string;
  changes: string[];
  needs: string[];
  /** Milliseconds since 1970, raised where needed so that each write's is above the last one's. */
  queuedAt: number;
  /** A refused write stays until it is retried or cancelled, and holds up no other. */
  state: 'waiting' | 'sending' | 'needs-plan' | 'refused';
  /** Why the last attempt did not get through. */
  reason: string | null;
  /** The fraction of its uploads that has left. */
  progress: number;
}

export interface Attempt {
  key: string;
  /** The API, with the write's key, progress and cancelling built in. */
  call: Client;
  /** For a job of several uploads, which passes its own `onProgress` to each call. */
  onProgress: (fraction: number) => void;
}

export interface WriteRules<Job, Reply> {
  /** Stored with each job. A release must go on reading the jobs that earlier ones left. */
  name: string;
  lane?: Lane;
  /** Completes "Not saved: …", such as "adding Psyduck". */
  label: (job: Job) => string;
  /** What the job changes, such as "entry:<id>". Later writes that name the same wait for it. */
  changes: (job: Job) => string[];
  /** What the job relies on and leaves as it is. */
  needs?: (job: Job) => string[];
  send: (job: Job, attempt: Attempt) => Promise<Reply>;
  /** The reads that the job outdates. */
  invalidates?: Endpoint[];
  /** Runs as the write leaves the outbox, and what it stores is saved with that. */
  onSent?: (reply: Reply, job: Job, key: string) => void;
  /** True when it has dealt with the refusal, which drops the write. */
  onRefused?: (error: unknown, job: Job, key: string) => boolean;
}
