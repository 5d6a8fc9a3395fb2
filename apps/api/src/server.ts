import { createApp } from './app';
import { Refusal } from './errors';
import type { Services } from './services';
import type { IndexProgress } from './services/recognition/picture-index';

export interface Tls {
  cert: string;
  key: string;
}

/** A request that takes longer to finish is cut off, and its client sends it again. */
const DRAIN_MS = 3000;

export interface Server {
  port: number;
  /** Starts jobs and the scanner. Until it resolves, health and scans answer 503. */
  warmUp(onProgress?: IndexProgress): Promise<void>;
  /** Takes no new requests and resolves when those in flight have been answered. */
  stop(): Promise<void>;
}

export function startServer(services: Services, hostname: string, tls?: Tls): Server {
  const { settings, jobs } = services.platform;
  const app = createApp(services);
  try {
    // Without `reusePort: false` a second server would silently share the port.
    app.listen({ hostname, port: settings.PORT, reusePort: false, idleTimeout: 60, tls });
  } catch (cause) {
    const message = `Cannot listen on ${hostname}:${settings.PORT}. If it is in use, set another PORT.`;
    throw new Refusal('unavailable', message, { cause });
  }
  // PORT=0 asks for any free port, and links in mail need the real one.
  settings.PORT = app.server?.port ?? settings.PORT;
  return {
    port: settings.PORT,
    async warmUp(onProgress) {
      await services.sampleCatalog.load();
      await jobs.work();
      await services.scanner.start(settings.SCAN_WORKERS, onProgress);
      services.pictureIndex.watch();
      if (settings.PICTURE_HOSTS.length > 0) await jobs.enqueue('update-pictures', {});
      await services.scanner.loadNames();
    },
    async stop() {
      const listener = app.server;
      const cutOff = setTimeout(() => void listener?.stop(true), DRAIN_MS);
      await app.stop();
      clearTimeout(cutOff);
    },
  };
}
