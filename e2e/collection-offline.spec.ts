import { signOut } from '@tcscan/contracts/account';
import { addEntry, deleteEntry, listCollection } from '@tcscan/contracts/collection';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, freshEmail, signInByMail, test } from './support';
import {
  button,
  cardIdOf,
  choose,
  createBinderNamed,
  pickCard,
  rowOf,
  setQuantity,
  storedOn,
  totalOf,
} from './support/collection';

const { tenDollar, unpriced } = FIXTURES;
const API = '**/api/v1/**';

/** Opens a collection of two cards, then cuts off the API, which unlike the network spares a reload. */
async function openThenCutOff(page, { api }) {
  const entries = [];
  for (const printing of [tenDollar, unpriced])
    entries.push(await api(addEntry, { body: { cardId: await cardIdOf(api, printing) } }));
  await page.goto('/collection');
  await expect(totalOf(page)).toContainText('$10.00');
  await expect(rowOf(page, tenDollar)).toBeVisible();
  await page.route(API, (route) => route.abort());
  return entries;
}

test('edits show at once, outlast a restart and a 401, and arrive in order', async ({
  page,
  signIn,
  newAccount,
}) => {
  const account = await signIn();
  await openThenCutOff(page, account);
  await createBinderNamed(page, 'Show');
  await setQuantity(page, tenDollar, 5);
  await rowOf(page, tenDollar).click();
  await page.getByLabel('Quantity').fill('2');
  await choose(page, 'Binder', 'Show');
  await button(page, 'Save').click();
  await expect(totalOf(page)).toContainText('$20.00');

  await page.reload();
  await expect(page.getByText(/3 edits waiting to be sent\s+Prices as of/)).toBeVisible();
  await choose(page, 'Binder', 'Show');
  await expect(totalOf(page)).toContainText('$20.002 cards');

  await account.api(signOut);
  await page.unroute(API);
  await expect(page.getByText('Your session has ended')).toBeVisible({ timeout: 60_000 });
  await signInByMail(page, account.user.email);
  const { api } = await newAccount({ email: account.user.email });
  await expect
    .poll(async () => (await api(listCollection)).items[1])
    .toMatchObject({ quantity: 2, binderId: expect.any(String) });
  await expect(totalOf(page)).toContainText('$20.00');
});

test('an edit whose reply is lost is applied once, and counted once meanwhile', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await page.goto('/collection');
  await expect(totalOf(page)).toContainText('$0.00');
  let applied = 0;
  let dropping = true;
  await page.route('**/collection/batch', async (route) => {
    if (!dropping) return route.continue();
    if ((await route.fetch()).ok()) applied++;
    await route.abort('connectionreset');
  });
  await button(page, 'Add a card').click();
  await pickCard(page, tenDollar);
  await button(page, 'Add').click();
  await expect.poll(() => applied).toBeGreaterThan(1);
  await page.reload();
  await expect(page.getByText('1 edit waiting to be sent')).toBeVisible();
  await expect(totalOf(page)).toContainText('$10.001 card');

  dropping = false;
  await expect(page.getByText('waiting to be sent')).toBeHidden({ timeout: 60_000 });
  expect((await api(listCollection)).items).toMatchObject([{ quantity: 1 }]);
  await expect(rowOf(page, tenDollar)).toHaveCount(1);
  await expect(page.getByText('Not saved')).toBeHidden();
});

test('a refused edit is shown and does not hold up the next', async ({ page, signIn, context }) => {
  const account = await signIn();
  const [, gone] = await openThenCutOff(page, account);
  await context.setOffline(true);
  await setQuantity(page, unpriced, 4);
  await setQuantity(page, tenDollar, 3);
  await expect(page.getByText("You're offline")).toBeVisible();
  await account.api(deleteEntry, { params: { id: gone.id } });
  await page.unroute(API);
  await context.setOffline(false);

  await expect(totalOf(page)).toContainText('$30.003 cards', { timeout: 60_000 });
  expect((await account.api(listCollection)).items).toMatchObject([{ quantity: 3 }]);
  await page.reload();
  await expect(page.getByText(`Not saved: editing ${unpriced.name}`)).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Not saved')).toBeHidden();
});

test('signing out warns of unsent edits, and the next account sees nothing of them', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await openThenCutOff(page, account);
  await setQuantity(page, tenDollar, 7);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change could not be sent yet.')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');
  await page.unroute(API);

  await signInByMail(page, freshEmail());
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('Scan your first card')).toBeVisible();
  expect(await storedOn(page)).not.toContain(account.user.id);
});
