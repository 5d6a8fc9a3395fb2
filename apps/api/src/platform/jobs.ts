import { sql, type SQL } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Queue } from 'pg-boss';
import type { Connection, Database } from '../db/database';
import type { ReportFault } from './crash-reports';

export interface JobDefinition<Data> {
  name: string;
  /** A UTC cron line. One instance runs each occurrence. */
  schedule?: string;
  /** By default a failure is retried for about two days, at most an hour apart. */
  queue?: Omit<Queue, 'name'>;
  concurrency?: number;
  /** May run again after a crash, so it must be safe to repeat. */
  run(data: Data): Promise<unknown>;
}

/** Queues a job as part of the caller's transaction: a rollback takes it back. */
export type Enqueue<Data> = (data: Data, options?: { startAfter: number }) => Promise<void>;

export interface Jobs {
  define<Data extends object = object>(definition: JobDefinition<Data>): Enqueue<Data>;
  /** Creates the queues. Call it once every job is defined. */
  open(): Promise<void>;
  /** Starts running jobs in this process. */
  work(): Promise<void>;
  close(): Promise<void>;
}

const RETRY_PATIENTLY = {
  retryLimit: 60,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  expireInSeconds: 300,
  deleteAfterSeconds: 86_400,
};

export function createJobs(connection: Connection, db: Database, reportFault: ReportFault): Jobs {
  const boss = new PgBoss(connection.jobOptions);
  boss.on('error', (error) => reportFault(error, 'job queue'));
  const inCallersTransaction = fromDrizzle({ execute: (query) => db.rows(query as SQL) }, sql);
  const definitions: JobDefinition<never>[] = [];
  const workerIds = new Map<string, string>();

  const wake = (name: string): void => {
    const workerId = workerIds.get(name);
    if (workerId) boss.notifyWorker(workerId);
  };

  return {
    define(definition) {
      definitions.push(definition);
      return async (data, options) => {
        await boss.send(definition.name, data, { ...options, db: inCallersTransaction });
        db.afterCommit(() => wake(definition.name));
      };
    },
    async open() {
      await boss.start();
      for (const { name, queue } of definitions) {
        await boss.createQueue(name, { ...RETRY_PATIENTLY, ...queue });
        // Fills the library's queue cache, which `send` would otherwise do outside our transaction.
        await boss.findJobs(name, { id: crypto.randomUUID() });
      }
    },
    async work() {
      for (const { name, schedule, concurrency = 1, run } of definitions) {
        if (schedule) await boss.schedule(name, schedule, {}, { missed: 'once' });
        const options = { localConcurrency: concurrency, pollingIntervalSeconds: 5 };
        const workerId = await boss.work<never>(name, options, async ([job]) => {
          try {
            if (job) await run(job.data);
          } catch (error) {
            reportFault(error, `job ${name}`);
            throw new Error('The job failed; the server log has the cause.');
          } finally {
            // More may be waiting; don't leave them for the next poll.
            wake(name);
          }
        });
        workerIds.set(name, workerId);
      }
    },
    close: () => boss.stop({ graceful: true, timeout: 10_000 }),
  };
}
