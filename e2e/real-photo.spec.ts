import { copyFile, cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { devices, expect, test } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { button, priceOn, resultOn } from './support/scan';
import { createAccount, startServer, tcscan } from './support/server';
import { enterAccount } from './support/session';

// playwright.config.ts includes this file only when REAL_DATA_DIR is set.
test('a real photo, played by the browser as its camera, shows its card and real prices', async ({
  playwright,
}) => {
  test.slow();
  const data = resolve(process.env.REAL_DATA_DIR);
  const server = await startServer([]);
  const work = join(server.dataDir, 'input');
  await mkdir(work);
  await copyFile(join(data, 'photos/032.jpg'), join(work, 'camera.mjpeg'));
  const browser = await playwright.chromium.launch(launchOptions(join(work, 'camera.mjpeg')));
  try {
    const [header, ...rows] = (await readFile(join(data, 'cards/catalog.csv'), 'utf8')).split('\n');
    await writeFile(
      join(work, 'catalog.csv'),
      [header, ...rows.filter((row) => row.startsWith('pokemon-base3-'))].join('\n'),
    );
    await cp(join(data, 'cards/images/pokemon'), join(work, 'images/pokemon'), {
      recursive: true,
      filter: (path) => /(pokemon|base3-[^/]*)$/.test(path),
    });
    await tcscan(server, 'import', join(work, 'catalog.csv'), join(data, 'feeds/tcgcsv'));

    const page = await browser.newPage({ ...devices['Pixel 7'], permissions: ['camera'] });
    await enterAccount(page, server, await createAccount(server));
    await page.goto(`${server.url}/scan`);
    await button(page, 'Scan card').click();
    await expect(resultOn(page)).toContainText(
      /Psyduck.*Fossil\s· #53.*Italian.*Stand-in: English/,
    );
    await expect(priceOn(page)).toHaveText('$1.68');
    await expect(resultOn(page)).not.toContainText('Sample');
    await button(page, /^1st Edition/).click();
    await expect(priceOn(page)).toHaveText('$10.29');
  } finally {
    await browser.close();
    await server.stop();
  }
});
