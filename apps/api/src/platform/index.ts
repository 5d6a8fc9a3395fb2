import { join } from 'node:path';
import { createDatabase, type Database } from '../db/database';
import { connectEmbedded } from '../db/embedded';
import { connectPostgres } from '../db/postgres';
import { createLog, type Log } from '../log';
import type { Settings } from '../settings';
import { createFaultReporter, type ReportFault } from './crash-reports';
import { createDiskSpace, type DiskSpace } from './disk-space';
import { createFileStore, type FileStore } from './file-store';
import { createIdempotency, type Idempotency } from './idempotency';
import { createJobs, type Jobs } from './jobs';
import { createMailer, type SendMail } from './mailer';
import { createRateLimits, type SpendRate } from './rate-limits';
import { loadSecret } from './shared-values';

export interface Instance {
  settings: Settings;
  /** This process's own folder, held under its lock. */
  workDir: string;
  demo: boolean;
}

/** What services are built on: everything that reaches outside the process. */
export interface Platform extends Instance {
  db: Database;
  disk: DiskSpace;
  files: FileStore;
  jobs: Jobs;
  log: Log;
  secret: string;
  idempotency: Idempotency;
  /** Where users reach this server, with no closing slash; for links in mail. */
  publicUrl(): string;
  reportFault: ReportFault;
  sendMail: SendMail;
  spendRate: SpendRate;
  close(): Promise<void>;
}

export async function openPlatform(instance: Instance): Promise<Platform> {
  const { settings } = instance;
  const log = createLog(settings);
  const reportFault = await createFaultReporter(settings, log);
  const connection = settings.DATABASE_URL
    ? await connectPostgres(settings.DATABASE_URL, log)
    : await connectEmbedded(join(settings.DATA_DIR, 'database'));
  const disk = createDiskSpace(settings);
  const db = createDatabase(connection.drizzle, disk.requireRoom);
  const secret = await loadSecret(db);
  const jobs = createJobs(connection, db, disk, reportFault);
  return {
    ...instance,
    db,
    disk,
    jobs,
    log,
    reportFault,
    files: createFileStore(settings),
    secret,
    idempotency: createIdempotency(db),
    publicUrl: () => settings.PUBLIC_URL?.replace(/\/$/, '') ?? `http://127.0.0.1:${settings.PORT}`,
    sendMail: createMailer(settings),
    spendRate: createRateLimits(db, secret),
    async close() {
      await jobs.close();
      await connection.close();
    },
  };
}
