import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, tcscan, test as base } from './support';
import { startServer } from './support/server';

const FILES = {
  'catalog.csv': 'id,game,setName,number,name\nlamp,magic,First Light,007,Lamplighter\n',
  'prices.csv': 'printingId,variant,condition,market,low,date\nlamp,Normal,NM,12.50,9,2020-02-03\n',
  'rates.csv': 'Date,USD,JPY\n2020-02-03,1.25,125\n',
};

// A server as an operator runs it: no demo, and a catalog of their own.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startServer([], { SCAN_WORKERS: '1' });
    await use(server);
    await server.stop();
  },
});

test('outside a demo: an old price says so, follows the currency, and an agent sets the plan', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  for (const [name, text] of Object.entries(FILES))
    await writeFile(join(server.dataDir, name), text);
  await tcscan(server, 'import', ...Object.keys(FILES).map((name) => join(server.dataDir, name)));

  async function priceIn(currency) {
    await page.goto('/more');
    await page.getByRole('button', { name: /^Currency/ }).click();
    await page.getByRole('radio', { name: new RegExp(`^${currency}`) }).click();
    await expect(page.getByRole('button', { name: `Currency: ${currency}` })).toBeVisible();
    await page.goto('/search?q=7');
    await page.getByRole('button', { name: 'Lamplighter' }).click();
    return page.getByTestId('detail-price');
  }

  await expect(await priceIn('EUR')).toHaveText('€10.00');
  await expect(page.getByTestId('price-origin')).toHaveText(/own price list · 3 Feb 2020/);
  await expect(page.getByText('30 days to 3 Feb 2020')).toBeVisible();
  await expect(page.getByText(/This price was last updated \d+ years ago/)).toBeVisible();
  await expect(await priceIn('GBP')).toHaveText('$12.50');
  await expect(page.getByText(/there is no GBP rate yet/)).toBeVisible();

  await page.goto('/plans');
  await page.getByRole('region', { name: 'Pro plan' }).getByRole('button').click();
  await expect(page.getByText('A support agent sets your plan')).toBeVisible();
  await page.getByRole('button', { name: 'Open a ticket' }).click();
  await expect(page.getByLabel('Subject')).toHaveValue('Change my plan to Pro');
});
