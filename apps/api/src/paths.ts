import { join } from 'node:path';

const fromRoot = (path: string): string => join(import.meta.dir, '../../..', path);

/** The files that ship beside the code. */
export const PATHS = {
  migrations: fromRoot('apps/api/drizzle'),
  webApp: fromRoot('apps/mobile/dist'),
  console: fromRoot('apps/console/dist'),
  scanWorker: fromRoot('apps/api/src/services/recognition/scan-worker.ts'),
  indexWorker: fromRoot('apps/api/src/services/recognition/index-worker.ts'),
};
