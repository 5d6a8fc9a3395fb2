import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, expectAccessible, tcscan, test as base } from './support';
import { openConsole } from './support/console';
import { startServer } from './support/server';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const feed = await mkdtemp(join(tmpdir(), 'tcscan-feed-'));
    const server = await startServer([], { SCAN_WORKERS: '1', SYNC_SOURCE: feed });
    await use({ ...server, feed });
    await server.stop();
    await rm(feed, { recursive: true });
  },
});

async function publish({ feed, url }, daysAgo, factor) {
  const folder = join(feed, new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10));
  const rows = ['Lamplighter', 'Ferryman', 'Bellringer'].map(
    (name, at) => `${at + 1},${name},1,10,${at + 1},${url}/api/v1/health,Normal,${10 * factor}`,
  );
  await mkdir(folder);
  const header = 'productId,name,categoryId,groupId,extNumber,url,subTypeName,marketPrice';
  await writeFile(join(folder, 'set.csv'), [header, ...rows, ''].join('\n'));
}

test('a doubtful day waits for an agent, and a price tells its source', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const agent = await signIn({ role: 'agent' });
  await publish(server, 1, 1);
  await tcscan(server, 'sync');
  await publish(server, 0, 100);
  await expect(tcscan(server, 'sync')).rejects.toThrow('held, since 3 of 3 cards');

  await page.goto('/search?q=lamplighter');
  await page.getByRole('button', { name: 'Lamplighter' }).click();
  await expect(page.getByTestId('detail-price')).toHaveText('$10.00');
  await page.getByRole('radio', { name: /^Damaged estimated \$5.20/ }).click();
  await expect(page.getByTestId('price-origin')).toContainText("the marketplace's daily prices");
  await expectAccessible(page);
  const opened = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Marketplace page' }).click();
  await expect(await opened).toHaveURL(`${server.url}/api/v1/health`);
  const cardPage = page.url();

  await openConsole(page, agent, 'held');
  await expect(page.getByRole('list', { name: 'Held files' })).toContainText('set.csv');
  await expectAccessible(page);
  page.on('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Release' }).click();
  await expect(page.getByText('Nothing is held')).toBeVisible();
  await page.goto(cardPage);
  await expect(page.getByTestId('detail-price')).toHaveText('$1,000.00');
});
