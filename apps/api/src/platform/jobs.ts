import { sql, type SQL } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Queue } from 'pg-boss';
import type { Connection, Database } from '../db/database';
import type { ReportFault } from './crash-reports';
import type { DiskSpace } from './disk-space';

/** What each job is given. src/jobs.ts says when it runs and what it does. */
export interface JobData {
  'erase-deleted-scans': object;
  'end-pins': object;
  'feed-sync': object;
  'forget-expired-sign-ins': object;
  'forget-idempotency-keys': object;
  'forget-rate-windows': object;
  grade: { id: string };
  'mail-agent': { ticketId: string; agentId: string; event: 'new' | 'assigned' | 'written' };
  'import-released-files': object;
  'mail-ticket-reply': { ticketId: string; revision: number };
  'purge-account': { userId: string };
  'remove-photos': { paths: string[] };
  /** Empty for the scheduled job that begins a round. */
  'revalue-collections': { revision?: string; after?: [userId: string, id: string] };
  'snapshot-portfolios': { date?: string; afterUserId?: string };
  'sweep-expired-photos': object;
  'sweep-stray-files': object;
  'sweep-stray-pictures': object;
  'top-up-samples': object;
  'update-pictures': object;
  vacuum: object;
}

interface JobDefinition<Data> {
  /** A UTC cron line. One instance runs each occurrence. */
  schedule?: string;
  /** By default a failure is retried for about two days, at most an hour apart. */
  queue?: Omit<Queue, 'name'>;
  concurrency?: number;
  /** May run again after a crash, so it must be safe to repeat. */
  run(data: Data): Promise<unknown>;
}

export type JobTable = { [Name in keyof JobData]: JobDefinition<JobData[Name]> };

export interface UnfinishedJob {
  name: keyof JobData;
  data: object;
  startAfter: string;
}

export interface Jobs {
  /** Queues a job as part of the caller's transaction: a rollback takes it back. */
  enqueue<Name extends keyof JobData>(
    name: Name,
    data: JobData[Name],
    options?: { startAfter: number | string },
  ): Promise<void>;
  /** Creates the queues. */
  open(table: JobTable): Promise<void>;
  /** Starts running jobs in this process. */
  work(): Promise<void>;
  /** To queue them again in another database. */
  unfinished(): Promise<UnfinishedJob[]>;
  close(): Promise<void>;
}

/** A job that takes longer to notice a stop runs again after the next start. */
const STOP_TIMEOUT_MS = 4000;

const RETRY_PATIENTLY = {
  retryLimit: 60,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  expireInSeconds: 300,
  deleteAfterSeconds: 86_400,
};

export function createJobs(
  connection: Connection,
  db: Database,
  disk: DiskSpace,
  reportFault: ReportFault,
): Jobs {
  let working = false;
  const embedded = connection.jobOptions.db;
  const waitingForRoom = embedded && {
    ...embedded,
    async executeSql(text: string, values?: unknown[]) {
      while (working && disk.isFull()) await Bun.sleep(1000);
      return embedded.executeSql(text, values);
    },
  };
  const boss = new PgBoss({
    ...connection.jobOptions,
    // Its heartbeat measures the heap, which in Bun holds every request while it counts each object.
    registerInstance: false,
    ...(waitingForRoom && { db: waitingForRoom }),
  });
  boss.on('error', (error) => reportFault(error, 'job queue'));
  const inCallersTransaction = fromDrizzle({ execute: (query) => db.rows(query as SQL) }, sql);
  let definitions: [string, JobDefinition<never>][] = [];
  const workerIds = new Map<string, string>();

  const wake = (name: string): void => {
    const workerId = workerIds.get(name);
    if (workerId) boss.notifyWorker(workerId);
  };

  return {
    async enqueue(name, data, options) {
      await boss.send(name, data, { ...options, db: inCallersTransaction });
      db.afterCommit(() => wake(name));
    },
    async open(table) {
      definitions = Object.entries(table);
      await boss.start();
      for (const [name, { queue }] of definitions) {
        await boss.createQueue(name, { ...RETRY_PATIENTLY, ...queue });
        // Fills the library's queue cache, which `send` would otherwise do outside our transaction.
        await boss.findJobs(name, { id: crypto.randomUUID() });
      }
    },
    async work() {
      for (const [name, { schedule, concurrency = 1, run }] of definitions) {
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
      working = true;
    },
    async unfinished() {
      const rows = await db.rows<{ name: string; data: object; startAfter: string }>(sql`
        SELECT name, data, to_json(start_after) AS "startAfter" FROM pgboss.job WHERE state < 'completed'`);
      return rows.filter((job): job is UnfinishedJob =>
        definitions.some(([name]) => name === job.name),
      );
    },
    close() {
      working = false;
      return boss.stop({ graceful: true, timeout: STOP_TIMEOUT_MS });
    },
  };
}
