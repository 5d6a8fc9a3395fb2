import { vacuumTables } from './platform/vacuum';
import type { JobTable } from './platform/jobs';
import { forgetEndedRateWindows } from './platform/rate-limits';
import type { Services } from './services';
import { deleteStrayPictures } from './services/catalog/write/unused-pictures';
import { revalueCollections } from './services/collection/revaluation';
import { sweepExpiredPhotos, sweepStrayFiles } from './services/media/retention';
import { mailTicketReply } from './services/tickets/reply-mail';

const HOUR_S = 3600;

/** Everything that the server does outside a request. */
export function jobTable(services: Services): JobTable {
  const { platform } = services;
  return {
    'erase-deleted-scans': {
      schedule: '37 * * * *',
      run: () => services.scanHistory.eraseHidden(),
    },
    'end-pins': {
      // Each pin queues a run for its own end; this one is for a restored backup.
      schedule: '3 * * * *',
      run: () => services.cardFixes.endPins(),
    },
    'feed-sync': {
      schedule: platform.settings.SYNC_SCHEDULE,
      // The first sync, with every picture, takes hours.
      queue: { expireInSeconds: 23 * HOUR_S, retryLimit: 2, retryDelay: HOUR_S },
      run: () => services.feedSync.runScheduled(),
    },
    'forget-expired-sign-ins': {
      schedule: '27 3 * * *',
      run: () =>
        Promise.all([services.sessions.forgetExpired(), services.codeSignIn.forgetExpired()]),
    },
    'forget-idempotency-keys': {
      schedule: '17 3 * * *',
      run: () => platform.idempotency.forgetOld(),
    },
    'forget-rate-windows': {
      schedule: '7 * * * *',
      run: () => forgetEndedRateWindows(platform.db),
    },
    grade: {
      // Someone is waiting, so a grade that a crash cut short is taken up again soon.
      queue: { expireInSeconds: 60 },
      run: ({ id }) => services.grades.job.run(id),
    },
    'mail-agent': {
      run: (notice) => services.support.agentMail.send(notice),
    },
    'import-released-files': {
      queue: { expireInSeconds: HOUR_S },
      run: () => services.feedSync.importReleased(),
    },
    'mail-ticket-reply': {
      concurrency: 4,
      run: (reply) => mailTicketReply(platform, reply),
    },
    'purge-account': {
      run: ({ userId }) => services.accountDeletion.purge(userId),
    },
    'remove-photos': {
      run: ({ paths }) => services.media.removeFiles(paths),
    },
    'revalue-collections': {
      schedule: '*/5 * * * *',
      run: (progress) => platform.db.atomically(() => revalueCollections(platform, progress)),
    },
    'snapshot-portfolios': {
      schedule: '30 23 * * *',
      run: (round) => services.portfolio.takeSnapshots(round),
    },
    'sweep-expired-photos': {
      schedule: '37 * * * *',
      run: () => sweepExpiredPhotos(platform),
    },
    'sweep-stray-files': {
      schedule: '47 3 * * *',
      queue: { expireInSeconds: 4 * HOUR_S },
      run: () => sweepStrayFiles(platform),
    },
    'sweep-stray-pictures': {
      schedule: '57 3 * * 0',
      queue: { expireInSeconds: 4 * HOUR_S },
      run: () => deleteStrayPictures(platform),
    },
    'top-up-samples': {
      schedule: platform.demo ? '1 0 * * *' : undefined,
      run: () => services.sampleCatalog.load(),
    },
    'update-pictures': {
      schedule: '13 * * * *',
      queue: { expireInSeconds: 23 * HOUR_S, retryLimit: 0 },
      run: () => services.feedSync.updatePictures(),
    },
    vacuum: {
      schedule: platform.settings.DATABASE_URL ? undefined : '*/10 * * * *',
      run: () => vacuumTables(platform.db),
    },
  };
}
