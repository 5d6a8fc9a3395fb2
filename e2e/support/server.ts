import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getMe, type Role, type Tier, type User } from '@tcscan/contracts/account';
import { createClient, type Client } from '@tcscan/contracts/client';

const BIN = fileURLToPath(new URL('../../bin/tcscan.js', import.meta.url));

export interface Server {
  url: string;
  dataDir: string;
}

export interface Account {
  user: User;
  token: string;
  api: Client;
}

// The developer's own settings must never point a test at a real database or mail server.
function environmentFor(dataDir: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    SMTP_URL: '',
    SENTRY_DSN: '',
    PUBLIC_URL: '',
  };
}

/** Runs `tcscan` beside the server and returns what it printed. */
export async function tcscan({ dataDir }: Server, ...args: string[]): Promise<string> {
  const options = { env: environmentFor(dataDir), maxBuffer: 2 ** 28 };
  return (await promisify(execFile)('node', [BIN, ...args], options)).stdout.trim();
}

/** A real `tcscan serve` on a free port and an empty data folder. */
export async function startServer(
  flags: string[],
  env: NodeJS.ProcessEnv = {},
  bin = BIN,
): Promise<Server & { stop: () => Promise<void> }> {
  const dataDir = await mkdtemp(join(tmpdir(), 'tcscan-e2e-'));
  const child = spawn('node', [bin, 'serve', ...flags], {
    env: { ...environmentFor(dataDir), PORT: '0', LOG_LEVEL: 'error', SCAN_WORKERS: '2', ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => {
        output += text;
        const announced = output.match(/Open the app at (\S+) /)?.[1];
        if (announced) resolve(announced);
      });
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  child.stderr.pipe(process.stderr);

  async function stop(): Promise<void> {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, dataDir, stop };
}

export const freshEmail = (): string => `user-${randomUUID().slice(0, 8)}@example.com`;

export async function createAccount(
  server: Server,
  {
    tier = 'free',
    role = 'user',
    email = freshEmail(),
  }: { tier?: Tier; role?: Role; email?: string } = {},
): Promise<Account> {
  const token = await tcscan(
    server,
    'user',
    email,
    '--tier',
    tier,
    '--role',
    role,
    '--print-token',
  );
  const api = createClient({ baseUrl: server.url, token: () => token });
  return { token, api, user: await api(getMe) };
}
