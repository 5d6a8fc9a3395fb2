import { DELETE_WORD, deleteAccount } from '@tcscan/contracts/account';
import { listCollection } from '@tcscan/contracts/collection';
import { listDeals, recordDeal } from '@tcscan/contracts/deals';
import { createLot, getLot } from '@tcscan/contracts/lots';
import { createShow, listExpenses } from '@tcscan/contracts/shows';
import { addWish } from '@tcscan/contracts/wishlist';
import { FIXTURES } from '@tcscan/samples/catalog';
import recorded from '../apps/api/test/device/release-storage.json' with { type: 'json' };
import { expect, freshEmail, mailTo, tcscan, test } from './support';
import { button, cardIdOf, rowOf, storedOn } from './support/collection';
import { openDetails, priceOn, setCondition, tallyOn } from './support/scan';

const { tenDollar, nmOnly } = FIXTURES;
const API = '**/api/v1/**';
const cutOff = (page) => page.route(API, (route) => route.abort());

/** The server takes each such write, and its reply is lost. */
const loseReplies = (page, url) =>
  page.route(url, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    // The test may take the route away while a retry is under way.
    await route
      .fetch()
      .then(() => route.abort('connectionreset'))
      .catch(() => undefined);
  });

async function doubleTap(page, target) {
  await page.waitForTimeout(500);
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 2 });
}

test('a card is added once: by a double tap, from Card detail, and by Add all', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn();
  const conditions = async () => (await api(listCollection)).items.map((entry) => entry.condition);
  await page.goto('/scan');
  await camera.scan(nmOnly);
  await expect(priceOn(page)).toBeVisible();
  await doubleTap(page, button(page, 'Add to collection'));
  await expect.poll(conditions).toEqual(['NM']);

  await camera.scan(tenDollar);
  await expect(priceOn(page)).toHaveText('$10.00');
  await setCondition(page, 'Heavily Played');
  await button(await openDetails(page), 'Card detail').click();
  await button(page, 'Add to collection').last().click();
  await expect.poll(conditions).toEqual(['HP', 'NM']);

  await page.goto('/scan');
  await tallyOn(page).click();
  await button(page, 'Add all to collection').click();
  await expect(tallyOn(page)).toContainText('0 cards');
  expect(await conditions()).toEqual(['HP', 'NM']);
});

test('offline after a restart, the device shows what it has, and a photo finds its lot', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const { id } = await api(createLot, { body: { customerLabel: 'Red cap' } });
  await api(addWish, { body: { cardId: await cardIdOf(api, tenDollar) } });
  await page.goto('/wishlist');
  await expect(rowOf(page, tenDollar)).toBeVisible();
  await page.goto(`/lots/${id}`);
  await button(page, 'Scan').click();
  await cutOff(page);
  await camera.scan(nmOnly);
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Red cap' })).toBeVisible();
  await expect(button(page, '1 photo waiting')).toBeVisible();
  await page.goto('/search');
  await page.getByLabel('Search cards').fill(tenDollar.name);
  await expect(page.getByText('This is what the device has, as of')).toBeVisible();
  await rowOf(page, tenDollar).click();
  await expect(page.getByText('Prices as of')).toBeVisible();
  await page.goto('/wishlist');
  await expect(rowOf(page, tenDollar)).toContainText('$10.00');

  await page.unroute(API);
  await expect
    .poll(async () => (await api(getLot, { params: { id } })).items.map(({ card }) => card.name))
    .toEqual([nmOnly.name]);
});

test('after a lost reply, a sale and an expense are listed and recorded once', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const items = Array(2).fill({
    cardId: await cardIdOf(api, tenDollar),
    price: 6,
    direction: 'in',
  });
  await api(recordDeal, { body: { type: 'buy', items } });
  await loseReplies(page, '**/api/v1/deals');
  await page.goto('/deals/new?type=sell');
  await button(page, 'From stock').click();
  await page.getByRole('dialog').getByRole('button', { name: tenDollar.name }).click();
  await button(page, 'Record sale').click();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();

  await page.goto('/vendor');
  await page.getByRole('radio', { name: 'POS' }).click();
  await page.getByText('Kept on this device').click();
  await page.getByLabel('Price each').fill('12');
  await button(page, 'Record sale').click();
  await page.unroute('**/api/v1/deals');
  await expect(page.getByText('already recorded at $10.00')).toBeVisible();
  await expect(page).toHaveURL(/deals\/[\da-f-]{36}/);
  expect((await api(listDeals)).items.map(({ cashIn }) => cashIn)).toEqual([10, 0]);

  const { id } = await api(createShow, { body: { name: 'Expo', startDate: '2026-01-01' } });
  await loseReplies(page, '**/expenses');
  await page.goto(`/shows/${id}`);
  await button(page, 'Add expense').click();
  await page.getByLabel('Amount').fill('50');
  await button(page, 'Save expense').click();
  await expect(page.getByText('$50.00 for table')).toBeVisible();
  await expect(button(page, 'Waiting for unsent changes')).toBeDisabled();
  await page.unroute('**/expenses');
  await expect(button(page, 'Close show')).toBeEnabled();
  expect((await api(listExpenses, { params: { id } })).items).toMatchObject([{ amount: 50 }]);
});

test('the code step outlasts a restart; a new plan and a deletion arrive by themselves', async ({
  page,
  server,
  newAccount,
}) => {
  const email = freshEmail();
  await page.goto('/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.reload();
  await expect.poll(() => mailTo(email)).toHaveLength(1);
  const [, start, end] = (await mailTo(email))[0].text.match(/\b(\d{3})(\d{3})\b/);
  await page.getByLabel('Code', { exact: true }).fill(`${start} ${end}`);
  await button(page, 'Sign in').click();
  await expect(tallyOn(page)).toBeVisible();

  await tcscan(server, 'user', email, '--tier', 'pro');
  await expect(page.getByRole('tab', { name: 'Vendor' })).toBeVisible();

  const { api, user } = await newAccount({ email, tier: 'pro' });
  expect(await storedOn(page)).toContain(user.id);
  await api(deleteAccount, { body: { confirmation: DELETE_WORD } });
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain(user.id);
});

test("what release 0.1 left in the browser's local storage opens", async ({ page }) => {
  await page.goto('/api/v1/health');
  await page.evaluate(
    (entries) => Object.entries(entries).forEach((entry) => localStorage.setItem(...entry)),
    { ...recorded, 'session-token': 'offline' },
  );
  await cutOff(page);
  await page.goto('/scan');
  await expect(tallyOn(page)).toContainText('2 cards');
  await page.goto('/collection');
  await expect(rowOf(page, { name: 'Kindled Fox' })).toContainText('×3');
  await expect(page.getByText('2 edits waiting to be sent')).toBeVisible();
  await page.goto('/support/new');
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Half written');
});

test('a second tab does not store its older drafts over those of the first', async ({
  page,
  signIn,
  context,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const items = [{ cardId: await cardIdOf(api, tenDollar), price: 6, direction: 'in' }];
  await api(recordDeal, { body: { type: 'buy', items } });
  await page.goto('/vendor');
  await page.getByRole('radio', { name: 'POS' }).click();
  const other = await context.newPage();
  await other.goto('/deals/new?type=sell');
  await button(other, 'From stock').click();
  await other.getByRole('dialog').getByRole('button', { name: tenDollar.name }).click();
  await expect.poll(() => storedOn(page)).toContain(':scanned:');

  // Headless tabs never lose the focus.
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(page.getByText('not recorded')).toBeVisible();
  await button(page, 'Buy').click();
  await page.goto('/deals/new?type=sell');
  await expect(page.getByLabel('Price each')).toHaveValue(/^10/);
});
