import { expect, test } from 'bun:test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { networkAddressOf } from '../src/plugins/network-address';
import { readSettings } from '../src/settings';
import { serveInProcess } from './support/cli';
import { freshInstallation } from './support/data-dir';
import { scratchDir } from './support/scratch';
import { startTestServer } from './support/server';
import { until } from './support/until';

const example = (name: string) =>
  readFileSync(join(import.meta.dir, '../../../deploy', name), 'utf8');
const CADDY = Bun.which('caddy');

test('the example settings are valid', () => {
  const uncommented = example('.env.example')
    .replace(/^# (\w+=)/gm, '$1')
    .replace(/=$/gm, '=key');
  expect(readSettings(parseEnv(uncommented))).toMatchObject({ S3_BUCKET: 'cards' });
});

test.each([
  ['a proxy on this machine', '::ffff:127.0.0.1', undefined, '203.0.113.9'],
  ['a stranger', '198.51.100.1', undefined, '198.51.100.1'],
  ['a trusted proxy elsewhere', '198.51.100.1', true, '203.0.113.9'],
  ['a distrusted proxy', '127.0.0.1', false, '127.0.0.1'],
  ['an IPv6 household', '2001:db8:0:1::42', undefined, '2001:db8:0:1::'],
])('the network of a request from %s', (_, peer, trustProxy, network) => {
  const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.9' };
  expect(networkAddressOf(new Request('http://localhost', { headers }), peer, trustProxy)).toBe(
    network,
  );
});

test('--https prints a QR code, and keeps its certificate across restarts', async () => {
  const { env, drop } = await freshInstallation();
  let ca;
  for (let start = 0; start < 2; start++) {
    const server = await serveInProcess(env, ['--https', '--host', '127.0.0.1']);
    ca ??= (await Bun.file(join(env.DATA_DIR, 'https.json')).json()).cert;
    const health = await fetch(`${server.url}/api/v1/health`, { tls: { ca } }).finally(() =>
      server.stop(),
    );
    expect([server.url, health.status]).toEqual([expect.stringMatching(/^https:/), 200]);
    expect(server.output.stdout).toContain('█');
  }
  await drop();
});

if (CADDY)
  test('behind the example proxy, each client has a rate limit of its own', async () => {
    const server = await startTestServer();
    const listener = Bun.listen({ hostname: '127.0.0.1', port: 0, socket: { data() {} } });
    const url = `http://127.0.0.1:${listener.port}`;
    listener.stop(true);
    const home = scratchDir();
    const site = example('Caddyfile')
      .replace('cards.example.com', url)
      .replace('127.0.0.1:3000', server.url);
    await Bun.write(join(home, 'Caddyfile'), `{\nadmin off\ndefault_bind 127.0.0.1\n}\n${site}`);
    const caddy = Bun.spawn([CADDY, 'run'], { cwd: home, env: { HOME: home }, stderr: 'ignore' });

    const askFrom = async (address: string) =>
      Bun.$`curl -s -o /dev/null -w %{http_code} --noproxy ${'*'} --interface ${address} -H ${`X-Forwarded-For: ${crypto.randomUUID()}`} -d ${'{"email":"a@example.com"}'} ${url}/api/v1/auth/code`
        .nothrow()
        .text();
    try {
      await until(() => fetch(`${url}/api/v1/info`).catch(() => null));
      const statuses = [];
      for (let count = 0; count < 7; count++) statuses.push(await askFrom('127.0.0.2'));
      expect([...statuses.slice(-2), await askFrom('127.0.0.3')]).toEqual(['200', '429', '200']);
    } finally {
      caddy.kill();
      await server.stop();
    }
  });
