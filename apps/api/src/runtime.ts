import { jobTable } from './jobs';
import { openPlatform, type Instance } from './platform';
import { createServices, type Services } from './services';

/** An open database with every service on it: what both the server and the commands run on. */
export interface Runtime {
  services: Services;
  close(): Promise<void>;
}

export async function openRuntime(instance: Instance): Promise<Runtime> {
  const platform = await openPlatform(instance);
  const services = createServices(platform);
  await platform.jobs.open(jobTable(services));
  return {
    services,
    async close() {
      await Promise.all([services.feedSync.close(), services.pictureIndex.close()]);
      await platform.close();
      await services.scanner.pool.close();
    },
  };
}
