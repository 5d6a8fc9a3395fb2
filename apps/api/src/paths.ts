import { basename, join } from 'node:path';

// A checkout runs from apps/api/src; the installed package runs the bundle in apps/api/dist.
const bundled = basename(import.meta.dir) === 'dist';

const fromRoot = (path: string): string => join(import.meta.dir, '../../..', path);
const workerScript = (service: string, name: string): string =>
  join(import.meta.dir, bundled ? `${name}.js` : `services/${service}/${name}.ts`);

/** The files that ship beside the code. */
export const PATHS = {
  migrations: fromRoot('apps/api/drizzle'),
  webApp: fromRoot('apps/mobile/dist'),
  console: fromRoot('apps/console/dist'),
  scanWorker: workerScript('recognition', 'scan-worker'),
  indexWorker: workerScript('recognition', 'index-worker'),
  sampleWorker: workerScript('sync', 'sample-worker'),
};
