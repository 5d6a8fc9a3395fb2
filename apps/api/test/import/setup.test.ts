import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { withSettings } from '../../src/cli/setup/env-file';
import { tcscan } from '../support/cli';
import { freshInstallation } from '../support/data-dir';
import { feedFiles } from '../support/feed';
import { useFileServer } from '../support/file-server';
import { folderOf } from '../support/import';
import { photoOf } from '../support/samples';

const MAIN = join(import.meta.dir, '../../src/cli/main.ts');
const [source, cdn] = [useFileServer(), useFileServer()];
const envIn = async (folder) => parseEnv(await Bun.file(join(folder, '.env')).text());
const publish = () =>
  (source.files = feedFiles(0, { 10: [6.5], 11: [1] }, (id) => ({
    imageUrl: `${cdn.url}/${id}.jpg`,
  })));

test('with flags it goes from nothing to a priced scan, and a second run fetches only what is missing', async () => {
  const { env, drop } = await freshInstallation();
  const folder = await folderOf({
    '.env': '# ours\nMAIL_FROM="A <a@example.com>"\nSYNC_GAMES=magic\n',
    'photo.jpg': await photoOf(FIXTURES.tenDollar, { seed: 1 }),
  });
  publish();
  cdn.files = { '100.jpg': await drawPicture(FIXTURES.tenDollar.id) };
  const flags = ['setup', '--source', source.url, '--games', 'Pokémon', '--sets', 'set 10'];

  const first = await tcscan(flags, env, folder);
  expect([first.code, cdn.requests]).toEqual([0, []]);
  expect(first.stdout).toMatch(
    new RegExp(`about 1 at ${cdn.host}.* MB of disk[^]*--picture-hosts ${cdn.host}`),
  );
  source.requests = [];
  expect((await tcscan([...flags, '--picture-hosts', cdn.host], env, folder)).code).toBe(0);
  expect(source.requests.filter((path) => path.endsWith('prices'))).toEqual([]);
  expect(await envIn(folder)).toEqual({
    MAIL_FROM: 'A <a@example.com>',
    SYNC_SOURCE: source.url,
    SYNC_GAMES: 'pokemon',
    SYNC_SETS: 'pokemon:10',
    PICTURE_HOSTS: cdn.host,
  });
  expect((await tcscan(['scan', 'photo.jpg'], env, folder)).stdout).toContain('$6.50');
  await drop();
});

test('without flags it asks, and asks again after a bad answer', async () => {
  const folder = await folderOf({});
  publish();
  const answers = [`${folder}/none`, source.url, '?', 'S11', 'y', '', 'no'];
  const child = Bun.spawn([process.execPath, MAIN, 'setup', '--games', 'pokemon'], {
    cwd: folder,
    stdin: Buffer.from(`${answers.join('\n')}\n`),
    stdout: 'ignore',
    stderr: 'pipe',
  });
  expect(await child.stderr.text()).toMatch(/no such file[^]*11 {2}Set 11 \(S11\)/);
  expect(await child.exited).toBe(0);
  expect(await envIn(folder)).toMatchObject({ SYNC_SETS: 'pokemon:11', PICTURE_HOSTS: cdn.host });
});

test('a source that holds no feed changes nothing', async () => {
  const folder = await folderOf({});
  const { code, stderr } = await tcscan(
    ['setup', '--source', source.url, '--games', 'magic'],
    {},
    folder,
  );
  expect([code, await Bun.file(join(folder, '.env')).exists()]).toEqual([1, false]);
  expect(stderr).toContain('has no list of sets');
});

test('any folder name survives .env, and the other lines stay', async () => {
  const path = "/my cards/#1 $HOME's";
  const text = withSettings('A=1\r\nexport SYNC_SOURCE=old\r\nB=2\r\nSYNC_SOURCE=older', {
    SYNC_SOURCE: path,
    B: '',
  });
  expect(text.split('\r\n')).toEqual(['A=1', expect.stringMatching(/^SYNC_SOURCE=/), '']);
  const printed = Bun.spawnSync([process.execPath, '-p', 'process.env.SYNC_SOURCE'], {
    cwd: await folderOf({ '.env': text }),
  });
  expect(printed.stdout.toString().trim()).toBe(path);
});
