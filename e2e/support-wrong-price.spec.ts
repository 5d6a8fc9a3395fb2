import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { updateMe } from '@tcscan/contracts/account';
import { createTicket, getTicket } from '@tcscan/contracts/tickets';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { expect, expectAccessible, tcscan, test as base } from './support';
import { openConsole } from './support/console';
import { button, priceOn, resultOn } from './support/scan';
import { startServer } from './support/server';

// A server of its own, since a pin changes the price for everyone.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startServer([], { SCAN_WORKERS: '1' });
    await use(server);
    await server.stop();
  },
});

const printing = FIXTURES.tenDollar;
const today = new Date().toISOString().slice(0, 10);
const pricesCsv = (nm, lp) =>
  `printingId,variant,condition,market,date\nc,Normal,NM,${nm},${today}\nc,Normal,LP,${lp},${today}\n`;

async function importFiles(server, files) {
  for (const [name, content] of Object.entries(files))
    await writeFile(join(server.dataDir, name), content);
  const tables = Object.keys(files).filter((name) => name.endsWith('.csv'));
  await tcscan(server, 'import', ...tables.map((name) => join(server.dataDir, name)));
}

test('a wrong price goes from scan to report to pin to the next scan', async ({
  page,
  context,
  server,
  camera,
  signIn,
  newAccount,
}) => {
  await importFiles(server, {
    'card.jpg': await drawPicture(printing.id),
    'catalog.csv': `id,game,setName,number,name,image\nc,pokemon,First Light,${printing.number},${printing.name},card.jpg\n`,
    'monday.csv': pricesCsv(10, 700),
    'rates.csv': `Date,USD,JPY\n${today},1.25,125\n`,
  });
  const [{ api }, neighbour, agent] = await Promise.all([
    signIn(),
    newAccount(),
    newAccount({ role: 'agent' }),
  ]);
  await api(updateMe, { body: { currency: 'EUR' } });

  async function scanAsLightlyPlayed() {
    await page.goto('/scan');
    await camera.scan(printing);
    await expect(priceOn(page)).toHaveText('€8.00');
    await button(page, 'Condition: Near Mint').click();
    await page.getByRole('radio', { name: 'Lightly Played' }).click();
  }

  await scanAsLightlyPlayed();
  await expect(priceOn(page)).toHaveText('€560.00');
  await button(page, 'More about this card').click();
  await button(page, 'Report wrong card or price').click();
  await page.getByRole('radio', { name: 'The price is wrong' }).click();
  await expect(page.getByLabel('Subject')).toHaveValue(`Wrong price: ${printing.name}`);
  await page.getByLabel('Message').fill('Played, it costs more than a new one.');
  await expectAccessible(page);

  // The draft keeps the price that its user saw, through an import and a restart.
  await importFiles(server, { 'tuesday.csv': pricesCsv(10, 650) });
  await page.goto('/support');
  await button(page, 'Draft').click();
  await expect(page.getByRole('listitem').filter({ hasText: 'price shown' })).toContainText(
    'Lightly Played €560.00',
  );
  await button(page, 'Send').click();
  await expect(page.getByText('#1001 · Open')).toBeVisible();
  const thread = page.url();

  const agentPage = await context.newPage();
  await openConsole(agentPage, agent, 'tickets');
  await agentPage.setViewportSize({ width: 1280, height: 800 });
  await agentPage.getByRole('link', { name: '#1001' }).click();
  const ticket = agentPage.getByRole('article');
  await expect(ticket.getByText('Played, it costs more')).toBeInViewport({ ratio: 1 });
  await expect(ticket).toContainText('LP $700.00 (seen as €560.00)');
  await expect(ticket).toContainText('Price nowLP $650.00');
  await expect(ticket.getByAltText('The scanned photo')).not.toHaveJSProperty('naturalWidth', 0);
  const cardPage = ticket.getByRole('link', { name: 'Card page' });
  const report = {
    kind: 'wrong-price',
    cardId: (await cardPage.getAttribute('href')).split('/').at(-1),
  };
  const second = await neighbour.api(createTicket, {
    body: { subject: 'Too dear', body: 'Is LP right?', report },
  });
  await expect(cardPage).toContainText('1 more report');
  await expectAccessible(agentPage);

  await cardPage.click();
  await expect(agentPage.getByRole('region', { name: 'Prices that users see' })).toContainText(
    'tuesday.csv',
  );
  await button(agentPage, 'Pin LP').click();
  await agentPage.getByLabel('Price in US$').fill('7');
  await agentPage.getByLabel('Reason').fill('The file lost its decimal point');
  await expectAccessible(agentPage);
  await button(agentPage.getByRole('dialog'), /^Pin$/).click();
  await expect(button(agentPage, 'Unpin LP')).toBeVisible();
  await agentPage.getByLabel('One reply for all').fill('Fixed. Thank you!');
  await expectAccessible(agentPage);
  await button(agentPage, 'Reply and close 2').click();
  await expect(agentPage.getByRole('region', { name: 'Open reports' })).toContainText('None.');
  expect((await neighbour.api(getTicket, { params: second })).messages).toMatchObject([
    { text: 'Fixed. Thank you!' },
  ]);

  await importFiles(server, { 'wednesday.csv': pricesCsv(10, 600) });
  await page.bringToFront();
  await page.goto(thread);
  await expect(page.getByRole('log')).toContainText('Fixed. Thank you!');
  await expectAccessible(page);
  await button(page, 'Yes').click();
  await expect(page.getByText('Did this help?')).toHaveCount(0);
  await scanAsLightlyPlayed();
  await expect(priceOn(page)).toHaveText('€5.60');
  await expect(resultOn(page)).toContainText(/set by support/i);
  await expectAccessible(page);

  await agentPage.getByRole('link', { name: 'Overview' }).click();
  await expect(agentPage.getByRole('main')).toContainText('Said it helped, 30 d1 of 1');
  await expectAccessible(agentPage);
});
