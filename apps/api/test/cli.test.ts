import { expect, test } from 'bun:test';
import { cpSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getMe } from '@tcscan/contracts/account';
import { createClient } from '@tcscan/contracts/client';
import { uploadMedia } from '@tcscan/contracts/media';
import { FIXTURES } from '@tcscan/samples/catalog';
import { serveInProcess, tcscan, tokenOf } from './support/cli';
import { freshInstallation, POSTGRES_URL } from './support/data-dir';
import { photoWithMetadata } from './support/photos';
import { catalogFolder, photoFileOf } from './support/samples';
import { scratchDir } from './support/scratch';

const linesOf = ({ stdout }) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const printingIn = async (photo: string, env) =>
  linesOf(await tcscan(['scan', '--json', photo], env))[0].candidates.find(
    ({ confidence }) => confidence >= 0.3,
  )?.card.printingId;

test('wrong settings are all named before anything starts', async () => {
  const env = {
    DATA_DIR: scratchDir(),
    PORT: 'eighty',
    DATABASE_URL: 'mysql://db',
    S3_BUCKET: 'cards',
  };
  const { code, stderr } = await tcscan(['serve'], env);
  expect(code).toBe(1);
  for (const name of ['PORT', 'DATABASE_URL', 'S3_ENDPOINT']) expect(stderr).toContain(`${name}:`);
});

test('commands work with and without a running server', async () => {
  const { env, drop } = await freshInstallation();
  const photo = await photoFileOf(FIXTURES.tenDollar);
  const { stdout: token } = await tcscan(['user', 'A@example.com', '--print-token'], env);
  expect(token).toMatch(/^\w+\n$/);

  const server = await serveInProcess(env);
  const call = createClient({ baseUrl: server.url, token: () => token.trim() });
  expect(
    (await tcscan(['user', 'a@example.com', '--tier', 'pro', '--role', 'agent'], env)).code,
  ).toBe(0);
  expect(await call(getMe)).toMatchObject({ email: 'a@example.com', tier: 'pro', role: 'agent' });
  expect((await tcscan(['user', 'not-an-address'], env)).code).toBe(1);

  expect(
    (await tcscan(['import', await catalogFolder({ one: FIXTURES.tenDollar })], env)).code,
  ).toBe(0);
  writeFileSync(join(dirname(photo), 'notes.txt'), 'not a photo');
  const scanned = await tcscan(['scan', '--json', 'notes.txt', 'photo.jpg'], env, dirname(photo));
  expect(scanned.code).toBe(1);
  expect(linesOf(scanned)).toMatchObject([
    { file: 'notes.txt', error: expect.stringContaining('not a photo') },
    { file: 'photo.jpg', ms: expect.any(Number), candidates: [{ card: { printingId: 'one' } }] },
  ]);
  expect(linesOf(await tcscan(['scan', '--all', '--json', photo], env))).toMatchObject([
    {
      file: photo,
      cards: [{ candidates: [{ card: { printingId: 'one' } }], corners: expect.any(Array) }],
    },
  ]);

  const stopped = await server.stop();
  expect(stopped.code).toBe(0);
  expect(stopped.stdout + stopped.stderr).not.toContain(token.trim());
  expect((await tcscan(['scan', photo], env)).stdout).toContain('Card one');
  await drop();
});

test('a damaged index is rebuilt, and one made for another database is never used', async () => {
  const [first, second] = [await freshInstallation(), await freshInstallation()];
  const photo = await photoFileOf(FIXTURES.tenDollar);
  const indexOf = ({ DATA_DIR }) =>
    join(DATA_DIR, 'instances', readdirSync(join(DATA_DIR, 'instances'))[0], 'index');
  await Promise.all([
    tcscan(['import', await catalogFolder({ one: FIXTURES.tenDollar })], first.env),
    tcscan(['import', await catalogFolder({ other: FIXTURES.nmOnly })], second.env),
  ]);

  // Both databases have a picture 1, of different cards.
  rmSync(indexOf(second.env), { recursive: true });
  cpSync(indexOf(first.env), indexOf(second.env), { recursive: true });
  for (const file of readdirSync(indexOf(first.env))) {
    if (file !== 'lineage.json') truncateSync(join(indexOf(first.env), file), 100);
  }
  expect(await Promise.all([printingIn(photo, first.env), printingIn(photo, second.env)])).toEqual([
    'one',
    undefined,
  ]);
  await Promise.all([first.drop(), second.drop()]);
});

if (!POSTGRES_URL) {
  test('a backup of a running server restores whole, and a bad restore changes nothing', async () => {
    const { env } = await freshInstallation();
    const archive = join(scratchDir(), 'backup.tgz');
    const server = await serveInProcess(env);
    const token = await tokenOf('a@example.com', env);
    const call = createClient({ baseUrl: server.url, token: () => token });
    const { url } = await call(uploadMedia, { body: { photo: await photoWithMetadata() } });
    await tcscan(['import', await catalogFolder({ one: FIXTURES.tenDollar })], env);
    expect((await tcscan(['backup', archive], env)).code).toBe(0);
    expect((await tcscan(['restore', archive, '--replace'], env)).stderr).toContain(
      'Stop the server',
    );
    expect((await tcscan(['serve'], { ...env, PORT: '0' })).stderr).toContain('already using');
    await server.stop();

    const cut = join(scratchDir(), 'cut.tgz');
    writeFileSync(
      cut,
      await Bun.file(archive)
        .slice(0, Bun.file(archive).size >> 1)
        .bytes(),
    );
    expect((await tcscan(['restore', archive], env)).stderr).toContain('already holds data');
    expect((await tcscan(['restore', cut, '--replace'], env)).stderr).toContain('not a whole');
    expect(readdirSync(env.DATA_DIR).sort()).toEqual(['database', 'files', 'instances']);

    const elsewhere = { ...env, DATA_DIR: join(scratchDir(), 'new') };
    expect((await tcscan(['restore', archive], elsewhere)).code).toBe(0);
    const restored = await serveInProcess(elsewhere);
    const me = await createClient({ baseUrl: restored.url, token: () => token })(getMe);
    expect([me.email, (await fetch(restored.url + url)).status]).toEqual(['a@example.com', 200]);
    expect(await printingIn(await photoFileOf(FIXTURES.tenDollar), elsewhere)).toBe('one');
    await restored.stop();
  });
}
