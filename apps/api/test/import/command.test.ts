import { afterAll, expect, test } from 'bun:test';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { tcscan } from '../support/cli';
import { freshInstallation } from '../support/data-dir';
import { catalogCsv, folderOf, productsCsv } from '../support/import';
import { photoOf } from '../support/samples';

const { env, drop } = await freshInstallation();
afterAll(drop);

// The scan reads the card's print, so the files have to agree with the picture.
const { name, number } = FIXTURES.tenDollar;
const folder = await folderOf({
  'cards/catalog.csv': catalogCsv(`a,pokemon,dt,Deep Tides,${number},${name},,en,,a.jpg,7`),
  'cards/a.jpg': await drawPicture(FIXTURES.tenDollar.id),
  'feed/set_5.csv': productsCsv([
    `7,${name},${number},C,Unlimited,1.68`,
    `8,${name} (Parallel),${number},C,Foil,40`,
  ]),
  'photo.jpg': await photoOf(FIXTURES.tenDollar, { seed: 1 }),
  'notes.txt': 'Nothing for the catalog',
});
const run = (...args) => tcscan(args, env, folder);

test('when an import returns, its card scans with its price', async () => {
  const { code, stdout, stderr } = await run('import', 'feed', 'cards', '--date', '2025-03-04');
  expect(code).toBe(0);
  expect(stderr).toContain('100% Importing');
  expect(stdout).toContain('The catalog has 2 printings; 1 without a picture');

  const { candidates } = JSON.parse((await run('scan', 'photo.jpg', '--json')).stdout);
  expect(candidates[0]).toMatchObject({
    card: { printingId: 'a', variant: 'Unlimited' },
    prices: [{ market: 1.68, date: '2025-03-04' }],
  });
});

test.each([
  [['import', 'notes.txt'], 'its header is not that of a format'],
  [['import', 'feed', '--date', 'soon'], '--date: "soon" is not a date'],
  [['sync'], 'Set SYNC_SOURCE'],
])('%j fails and says why', async (args, cause) => {
  expect(await run(...args)).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
});
