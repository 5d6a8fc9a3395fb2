import { signOut } from '@tcscan/contracts/account';
import { listCollection } from '@tcscan/contracts/collection';
import { scanPhoto } from '@tcscan/contracts/scan';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, freshEmail, photoOf, signInByMail, test } from './support';
import { button, candidatesOn, historyOf, priceOn, resultOn, tallyOn } from './support/scan';

const { tenDollar, withVariants, nmOnly, identicalTwin } = FIXTURES;

test('the list survives a restart, is edited, and joins the collection in one step', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  await page.goto('/scan');
  for (const printing of [nmOnly, withVariants, tenDollar]) {
    await camera.scan(printing);
    await expect(resultOn(page)).toContainText(printing.name);
  }
  await page.reload();
  await expect(tallyOn(page)).toContainText('3 cards');
  await tallyOn(page).click();
  const list = page.getByRole('dialog', { name: 'Scanned cards' });
  await list.getByRole('radio', { name: 'Lightly Played' }).click();
  await button(list, 'Increase quantity').click();
  await expect(button(list, new RegExp(`^${tenDollar.name}`))).toContainText('$14.00');
  await expectAccessible(page);
  await button(list, new RegExp(`^${withVariants.name}`)).click();
  await list.getByRole('radio', { name: 'Reverse Holofoil' }).click();
  await button(list, `Remove ${nmOnly.name}`).click();
  await button(list, 'Add all to collection').click();

  await expect(tallyOn(page)).toHaveText('0 cards · $0.00');
  const collection = async () =>
    (await account.api(listCollection)).items
      .map(
        ({ card, condition, quantity }) => `${quantity} ${card.name} ${card.variant} ${condition}`,
      )
      .sort();
  await expect
    .poll(collection)
    .toEqual([
      `1 ${withVariants.name} Reverse Holofoil NM`,
      `2 ${tenDollar.name} ${tenDollar.variants[0]} LP`,
    ]);
  await expect
    .poll(async () => (await historyOf(account))[1].card.variant)
    .toBe('Reverse Holofoil');
});

test("the list outlasts an expired session, and is never another account's", async ({
  page,
  signIn,
  camera,
}) => {
  const { api, user } = await signIn();
  await page.goto('/scan');
  await camera.scan(tenDollar);
  await expect(tallyOn(page)).toContainText('1 card');
  await api(signOut);
  await page.reload();
  await signInByMail(page, freshEmail());
  await expect(tallyOn(page)).toContainText('0 cards');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();

  await signInByMail(page, user.email);
  await expect(tallyOn(page)).toContainText('1 card');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('Your list of 1 scanned card is only on this device.')).toBeVisible();
});

test('hands-free counts a held card once and a second copy again, one request at a time', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  const frames = { open: 0, mostOpen: 0, answered: 0 };
  await page.route('**/api/v1/scan', (route) => {
    frames.mostOpen = Math.max(frames.mostOpen, ++frames.open);
    return route.continue();
  });
  page.on('response', (response) => {
    if (response.url().endsWith('/api/v1/scan'))
      Object.assign(frames, { open: frames.open - 1, answered: frames.answered + 1 });
  });
  async function hold(printing) {
    await camera.show(printing);
    const before = frames.answered;
    await expect.poll(() => frames.answered, { timeout: 90_000 }).toBeGreaterThan(before + 3);
  }

  await page.goto('/scan');
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await hold(null);
  expect(await historyOf(account)).toEqual([]);
  await hold(tenDollar);
  await expect(tallyOn(page)).toHaveText('1 card · $10.00');
  await hold(null);
  await expect(priceOn(page)).toHaveText('$10.00');
  await hold(tenDollar);
  await expect(tallyOn(page)).toHaveText('2 cards · $20.00');

  await camera.show(identicalTwin);
  await candidatesOn(page).nth(1).click();
  await hold(identicalTwin);
  await expect(tallyOn(page)).toContainText('3 cards');
  expect(await historyOf(account)).toHaveLength(3);
  expect(frames.mostOpen).toBe(1);
});

test('history pages, settles a doubtful scan, and clears one or all with their photos', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const scan = async (printing) =>
    account.api(scanPhoto, { body: { photo: new Blob([await photoOf(printing)]) } });
  for (const printing of [nmOnly, identicalTwin, tenDollar]) await scan(printing);
  const records = await historyOf(account);
  await page.route('**/api/v1/scans*', (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '2');
    return route.continue({ url: url.href });
  });

  await page.goto('/scans');
  await expect(button(page, /just now|ago/)).toContainText([
    tenDollar.name,
    'No card chosen',
    nmOnly.name,
  ]);
  await expectAccessible(page);
  await button(page, 'No card chosen').click();
  await candidatesOn(page).first().click();
  await expect(button(page, `Delete scan of ${identicalTwin.name}`)).toBeVisible();

  await button(page, `Delete scan of ${nmOnly.name}`).click();
  await expect(button(page, 'Delete scan of')).toHaveCount(2);
  await button(page, '$10.00').click();
  await expect(page).toHaveURL(`/card/${records[0].cardId}?scanId=${records[0].id}`);
  await page.goBack();
  await button(page, 'Clear all').click();
  await button(page, 'Delete all').click();
  await expect(page.getByText('No scans yet')).toBeVisible();
  for (const { photoUrl } of records)
    await expect.poll(async () => (await page.request.get(photoUrl)).status()).toBe(404);
});
