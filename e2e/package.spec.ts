import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { getSamplePhoto } from '@tcscan/contracts/samples';
import { scanPhoto } from '@tcscan/contracts/scan';
import { FIXTURES } from '@tcscan/samples/catalog';
import { createAccount, startServer } from './support/server';

// As in a user's shell: the test runner's npm settings would carry the checkout's along.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(local_prefix|allow_scripts)/i.test(name),
  ),
);
const npm = (args: string[], cwd?: string) => promisify(execFile)('npm', args, { cwd, env });

test('the tarball installs outside the checkout without warnings about Node, serves and scans', async () => {
  test.setTimeout(400_000);
  const folder = await mkdtemp(join(tmpdir(), 'tcscan-package-'));
  const packed = await npm(['pack', '--ignore-scripts', '--pack-destination', folder]);
  await writeFile(join(folder, 'package.json'), '{}');
  const installed = await npm(['install', `./${packed.stdout.trim().split('\n').at(-1)}`], folder);
  expect(installed.stderr).not.toContain('EBADENGINE');

  const server = await startServer(
    ['--demo'],
    { SCAN_WORKERS: '1' },
    join(folder, 'node_modules/.bin/tcscan'),
  );
  try {
    const { api } = await createAccount(server);
    const printingId = FIXTURES.tenDollar.id;
    const photo = await (await api(getSamplePhoto, { query: { printingId } })).blob();
    const { candidates, seen } = await api(scanPhoto, { body: { photo } });
    expect([candidates[0].card.printingId, seen.number]).toEqual([printingId, expect.any(String)]);
    for (const path of ['/', '/console', '/sw.js'])
      expect((await fetch(server.url + path)).status).toBe(200);
  } finally {
    await server.stop();
    await rm(folder, { recursive: true });
  }
});
