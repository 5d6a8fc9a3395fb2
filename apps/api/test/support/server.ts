import { afterAll, beforeAll } from 'bun:test';
import type { Role, Tier } from '@tcscan/contracts/account';
import { ApiError, createClient } from '@tcscan/contracts/client';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { openRuntime } from '../../src/runtime';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { freshInstallation } from './data-dir';
import { scratchDir } from './scratch';
import { startSmtp } from './smtp';

interface Options {
  demo?: boolean;
  /** Starts the recogniser's workers, which only tests that scan need. */
  scanner?: boolean;
  env?: Record<string, string>;
}

/** The real server on loopback, with an empty database, running jobs and a real SMTP server. */
export async function startTestServer({ demo = false, scanner = false, env }: Options = {}) {
  const [installation, smtp] = await Promise.all([freshInstallation(), startSmtp()]);
  const defaults = { PORT: '0', SCAN_WORKERS: '1', LOG_LEVEL: 'error', SMTP_URL: smtp.url };
  const settings = readSettings({ ...defaults, ...installation.env, ...env });
  const { services, close } = await openRuntime({ settings, workDir: scratchDir(), demo });
  const server = startServer(services, '127.0.0.1');
  await (scanner ? server.warmUp() : services.platform.jobs.work());
  const url = `http://127.0.0.1:${server.port}`;

  const caller = (token: string | null) => ({
    /** The typed client that the app uses. */
    call: createClient({ baseUrl: url, token: () => token }),
    /** For exact statuses and headers, and for requests that the client would not make. */
    fetch: (path: string, init: RequestInit = {}) =>
      fetch(url + API_PREFIX + path, {
        ...init,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
      }),
  });

  return {
    url,
    services,
    db: services.platform.db,
    smtp,
    caller,
    nobody: caller(null),
    async newUser(grants: { tier?: Tier; role?: Role } = {}) {
      const { id } = await services.users.findOrCreate(`${crypto.randomUUID()}@example.com`);
      const { token } = await services.sessions.open(id);
      return { ...(await services.users.grant(id, grants)), token, ...caller(token) };
    },
    async stop() {
      await server.stop();
      await close();
      await Promise.all([smtp.stop(), installation.drop()]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a file's tests. */
export function useTestServer(options?: Options): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)), 120_000);
  afterAll(() => server.stop(), 120_000);
  return server;
}

/** The error that a call is refused with. */
export async function refusalOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.catch((error) => error);
  if (outcome instanceof ApiError) return outcome;
  throw new Error(`Expected a refusal, got ${Bun.inspect(outcome)}`);
}
