import { answerTicket, getAgentTicket } from '@tcscan/contracts/console';
import { searchCards } from '@tcscan/contracts/catalog';
import { correctScan, listScans, scanPhoto } from '@tcscan/contracts/scan';
import { createTicket, getTicket, listTickets } from '@tcscan/contracts/tickets';
import { FIXTURES } from '@tcscan/samples/catalog';
import sharp from 'sharp';
import { expect, expectAccessible, mailTo, photoOf, signInByMail, test } from './support';
import { DESKTOP } from './support/console';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });

async function attach(page, buttonName: string, picture?: Buffer) {
  const buffer = picture ?? Buffer.from(await photoOf(FIXTURES.tenDollar));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'picture.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove picture 1')).toBeVisible();
}

test('a wrong-card report is fixed in the console, and the reply brings a badge and an e-mail', async ({
  page,
  context,
  camera,
  signIn,
  newAccount,
}) => {
  const [shown, right] = [FIXTURES.tenDollar, FIXTURES.nmOnly];
  const { user, api } = await signIn();
  await page.goto('/scan');
  await camera.scan(shown);
  await button(page, 'More about this card').click();
  await button(page, 'Report wrong card or price').click();
  await expect(field(page, 'Subject')).toHaveValue(`Wrong card: ${shown.name}`);
  await expect(page.getByRole('listitem')).toHaveText([
    /Your photo/,
    /Near Mint \$10\.00/,
    /Possible matches/,
    /on web/,
  ]);
  await expectAccessible(page);
  await button(page, 'Send').click();
  const [reference] = (await page.getByText(/^#\d+ · Open$/).innerText()).split(' ');
  await page.goto('/more');

  const agentPage = await context.newPage();
  await agentPage.setViewportSize(DESKTOP);
  await agentPage.goto('/console');
  await expectAccessible(agentPage);
  await signInByMail(agentPage, (await newAccount({ role: 'agent' })).user.email);
  await agentPage.getByRole('link', { name: user.email }).click();
  const report = agentPage.getByRole('region', { name: 'Report' });
  await expect(report.getByAltText('The scanned photo')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(report.getByRole('region', { name: 'Candidates' })).toContainText(shown.name);
  await expect(report).toContainText('NM $10.00');
  await expectAccessible(agentPage);

  await button(agentPage, 'Find the right card').click();
  await agentPage.getByLabel('Search cards').fill(`${right.name} ${right.number}`);
  await agentPage.getByRole('dialog').getByRole('button', { name: right.name }).first().click();
  await expect(agentPage.getByRole('region', { name: 'Corrected to' })).toContainText(right.name);
  await button(agentPage, 'Internal note').click();
  await field(agentPage, 'Note').fill('Between agents only');
  await button(agentPage, 'Add note').click();
  await expect(field(agentPage, 'Note')).toHaveValue('');
  await button(agentPage, 'Reply to user').click();
  const reply = 'We corrected it. <b>Thanks</b> for telling us!';
  await field(agentPage, 'Your reply').fill(reply);
  await attach(agentPage, 'Attach pictures');
  await button(agentPage, 'Reply').click();
  await expect(agentPage.getByRole('article').getByRole('listitem').getByText(reply)).toBeVisible();
  await expectAccessible(agentPage);

  await page.bringToFront();
  await expect(page.getByRole('tab', { name: 'More, 1 unread' })).toBeVisible();
  await button(page, /^Support/).click();
  await expect(page.getByRole('button', { name: reference })).toContainText('New reply');
  await expectAccessible(page);

  await expect.poll(() => mailTo(user.email)).toHaveLength(1);
  const [mail] = await mailTo(user.email);
  expect(mail.subject).toBe(`[${reference}] Wrong card: ${shown.name}`);
  expect(mail.text).toContain(reply);
  await page.goto(mail.text.match(/http\S+/)[0]);
  const thread = page.getByRole('log');
  await expect(thread).toContainText(reply);
  await expect(thread).toContainText(right.name);
  await expect(thread).not.toContainText('Between agents');
  await expectAccessible(page);
  expect((await api(listScans)).items[0].card.name).toBe(right.name);

  await button(page, 'Close ticket').click();
  await expect(page.getByText('You closed this ticket.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: reference })).not.toContainText('New reply');
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'More', exact: true })).toBeVisible();
});

test('a corrected scan blames its first answer, and an unsettled one has a flag too', async ({
  page,
  camera,
  signIn,
}) => {
  const { api } = await signIn();
  const [first, right] = [FIXTURES.tenDollar, FIXTURES.nmOnly];
  const { scanId } = await api(scanPhoto, { body: { photo: new Blob([await photoOf(first)]) } });
  const [card] = (await api(searchCards, { query: { q: `${right.name} ${right.number}` } })).items;
  await api(correctScan, { params: { id: scanId }, body: { cardId: card.id } });
  await page.goto(`/card/${card.id}?scanId=${scanId}`);
  await button(page, 'Report wrong card').click();
  await expect(field(page, 'Subject')).toHaveValue(`Wrong card: ${first.name}`);
  await button(page, 'Remove your photo').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('log').getByRole('listitem')).toHaveText([
    new RegExp(first.name),
    /Possible matches/,
    /App version/,
  ]);

  for (const unsettled of [null, FIXTURES.identicalTwin]) {
    await page.goto('/scan');
    await camera.scan(unsettled);
    await button(page, 'Report this scan').last().click();
    await expect(field(page, 'Subject')).toHaveValue('Card not found');
    await expect(button(page, 'Your photo')).toBeVisible();
  }
});

test('a wrong price is reported offline, without what the user took off', async ({
  page,
  context,
  signIn,
  newAccount,
}) => {
  const { api } = await signIn();
  const { name, number } = FIXTURES.tenDollar;
  const [card] = (await api(searchCards, { query: { q: `${name} ${number}` } })).items;
  await page.goto(`/card/${card.id}`);
  await page.getByRole('radio', { name: 'Lightly Played' }).click();
  await context.setOffline(true);
  await button(page, 'Report wrong price').click();
  await button(page, 'Remove app version').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(page.getByText(/^#\d+ · Open$/)).toBeVisible();

  const { items } = await api(listTickets);
  expect(items).toHaveLength(1);
  await expect(page).toHaveURL(`/support/${items[0].id}`);
  const agent = await newAccount({ role: 'agent' });
  expect((await agent.api(getAgentTicket, { params: items[0] })).report).toMatchObject({
    kind: 'wrong-price',
    card: { id: card.id },
    price: { condition: 'LP', market: 7 },
    device: null,
  });
});

test('a draft outlasts an error and a restart, with its screenshot', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/support');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/support/new?subject=Move me to Pro %26 bill me');
  await button(page, 'Send').click();
  await expect(page.getByText('Message is required.')).toBeVisible();
  await expect(field(page, 'Message')).toBeFocused();
  await field(page, 'Message').fill('x'.repeat(10_001));
  await expect(page.getByText('Message can have at most 10000 characters.')).toBeInViewport();
  await field(page, 'Message').fill('I sell at shows.');
  await attach(page, 'Add a screenshot');
  await expectAccessible(page);

  await page.goto('/support');
  await page.getByRole('button', { name: 'Draft' }).click();
  await expect(field(page, 'Subject')).toHaveValue('Move me to Pro & bill me');
  await expect(field(page, 'Message')).toHaveValue('I sell at shows.');
  await button(page, 'Send').click();
  await expect(page.getByRole('log').getByRole('button', { name: 'Picture 1' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Move me to Pro' })).toHaveText(/Open#\d+/);
  expect((await api(listTickets)).items).toMatchObject([{ screenshotKey: expect.any(String) }]);
});

test('a message whose reply is lost waits through a restart, arrives once and reopens the ticket', async ({
  page,
  signIn,
  newAccount,
}) => {
  const { api } = await signIn();
  const agent = await newAccount({ role: 'agent' });
  const { id } = await api(createTicket, { body: { subject: 'Camera', body: 'It stays dark.' } });
  const params = { id };
  await page.goto(`/support/${id}`);
  await expect(page.getByText('It stays dark.')).toBeVisible();
  await agent.api(answerTicket, { params, body: { text: 'Allow it in Settings.', close: true } });
  await expect(page.getByText('Support closed this ticket.')).toBeVisible();

  await page.route('**/messages', (route) => route.abort());
  await field(page, 'Reply').fill('Still dark.');
  await attach(page, 'Attach a picture');
  await button(page, 'Send').click();
  await expect(field(page, 'Reply')).toHaveValue('');
  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expectAccessible(page);

  // Coming back to the app ends the pause between attempts.
  const resume = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await resume();
  await expect(page.getByText(/^#\d+ · Open$/)).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('Still dark.')).toHaveCount(1);
  const delivered = page.waitForResponse('**/messages', { timeout: 90_000 });
  await page.unrouteAll({ behavior: 'wait' });
  await resume();
  await delivered;
  expect((await api(getTicket, { params })).messages).toMatchObject([
    { from: 'agent' },
    { text: 'Still dark.', attachments: [{ url: expect.any(String) }] },
  ]);
});

test('a message that the server refuses is shown, and can be edited', async ({ page, signIn }) => {
  const { api } = await signIn();
  const { id } = await api(createTicket, { body: { subject: 'Long', body: 'A long thread.' } });
  const json = { code: 'conflict', message: 'This ticket is full. Please start a new one.' };
  await page.route('**/messages', (route) => route.fulfill({ status: 409, json }));
  await page.goto(`/support/${id}`);
  await field(page, 'Reply').fill('One more thing');
  await button(page, 'Send').click();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Reply')).toHaveValue('One more thing');
});

test('a long reply opens at its start, with its link; a slow picture shows progress and can be cancelled', async ({
  page,
  context,
  signIn,
  newAccount,
}) => {
  const [{ api }, agent] = await Promise.all([signIn(), newAccount({ role: 'agent' })]);
  const { id } = await api(createTicket, { body: { subject: 'Steps', body: 'How?\n'.repeat(60) } });
  const params = { id };
  const text = `Read https://example.com/a_(b), then:\n${'A step.\n'.repeat(80)}`;
  await agent.api(answerTicket, { params, body: { text } });
  await page.goto(`/support/${id}`);
  const link = page.getByRole('log').getByRole('link');
  await expect(link).toHaveAttribute('href', 'https://example.com/a_(b)');
  await expect(link).toBeInViewport();
  await expectAccessible(page);

  const network = await context.newCDPSession(page);
  const uploadAt = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await uploadAt(16_000);
  await attach(page, 'Attach a picture');
  await button(page, 'Send').click();
  await expect(page.getByRole('progressbar', { name: 'Sending pictures' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Cancel message').click();
  await uploadAt(-1);

  const clear = { width: 300, height: 200, channels: 4, background: '#0000' };
  await attach(page, 'Attach a picture', await sharp({ create: clear }).png().toBuffer());
  await button(page, 'Send').click();
  await button(page.getByRole('log'), 'Picture 1').click();
  const picture = page.getByRole('dialog').getByRole('img', { name: 'Picture 1' });
  const widthOf = async () => (await picture.boundingBox()).width;
  await expect.poll(widthOf).toBe(page.viewportSize().width);
  await button(page, 'Zoom in').click();
  await expect.poll(widthOf).toBe(2 * page.viewportSize().width);
  await expectAccessible(page);
  const { messages } = await api(getTicket, { params });
  expect(messages).toMatchObject([{ from: 'agent' }, { text: '' }]);
  const stored = await (await page.request.get(messages[1].attachments[0].url)).body();
  expect((await sharp(stored).stats()).channels[0].min).toBeGreaterThan(250);
});
