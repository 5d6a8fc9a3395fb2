import { readFile } from 'node:fs/promises';
import { signOut } from '@tcscan/contracts/account';
import { listCollection } from '@tcscan/contracts/collection';
import { scanPhoto } from '@tcscan/contracts/scan';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, freshEmail, photoOf, signInByMail, test } from './support';
import {
  button,
  candidatesOn,
  fillList,
  historyOf,
  pressAgain,
  resultOn,
  tallyOn,
} from './support/scan';

const { tenDollar, withVariants, nmOnly, identicalTwin } = FIXTURES;

test('the list is corrected, sorted, searched, grouped and exported, and joins the collection', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  await page.goto('/scan');
  for (const [place, printing] of [tenDollar, nmOnly, tenDollar, withVariants].entries()) {
    await camera.scan(printing);
    await expect(tallyOn(page)).toContainText(`${place + 1} card`);
  }
  await expect(resultOn(page)).toContainText(withVariants.name);
  await page.reload();
  await tallyOn(page).click();
  const list = page.getByRole('dialog', { name: 'Scanned cards' });
  const details = page.getByRole('dialog', { name: 'Scanned card', exact: true });
  const rowsOf = (printing) => button(list, new RegExp(`^${printing.name}`));
  const isAbove = async (upper, lower) =>
    (await rowsOf(upper).first().boundingBox())?.y < (await rowsOf(lower).first().boundingBox())?.y;
  await expect(rowsOf(tenDollar)).toHaveCount(2);
  await expectAccessible(page);

  await rowsOf(withVariants).click();
  await details.getByRole('radio', { name: 'Reverse Holofoil' }).click();
  await details.getByRole('radio', { name: 'Lightly Played' }).click();
  await button(details, 'Increase quantity').click();
  await button(details, 'Close').click();
  await expect(rowsOf(withVariants)).toContainText(/2 × \$.*Reverse Holofoil · LP/);

  expect(await isAbove(withVariants, tenDollar)).toBe(true);
  await button(list, 'Sort: Newest').click();
  await page.getByRole('radio', { name: 'Value' }).click();
  await expect.poll(() => isAbove(tenDollar, withVariants)).toBe(true);
  await list.getByRole('switch', { name: 'Group copies' }).click();
  await expect(rowsOf(tenDollar)).toHaveText([/\$20\.00.*2 × \$10\.00/]);
  await list.getByLabel('Search the list').fill(nmOnly.name.toUpperCase());
  await expect(rowsOf(tenDollar)).toBeHidden();
  await button(list, `Remove ${nmOnly.name}`).click();
  await expect(list).toContainText('No card in the list matches');

  const download = page.waitForEvent('download');
  await button(list, 'Export as CSV').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(4);
  expect(lines[1]).toMatch(new RegExp(`"${tenDollar.name}".*"NM".*,1,10,"USD",false`));

  await button(list, 'Add all to collection').click();
  await expect(tallyOn(page)).toContainText('0 cards · $0.00');
  const collection = async () =>
    (await account.api(listCollection)).items
      .map(
        ({ card, condition, quantity }) => `${quantity} ${card.name} ${card.variant} ${condition}`,
      )
      .sort();
  const plain = `1 ${tenDollar.name} ${tenDollar.variants[0]} NM`;
  await expect
    .poll(collection)
    .toEqual([plain, plain, `2 ${withVariants.name} Reverse Holofoil LP`]);
  await expect
    .poll(async () => (await historyOf(account))[0].card.variant)
    .toBe('Reverse Holofoil');

  await test.step('of 5,000 cards it draws only those in view', async () => {
    await camera.scan(tenDollar);
    await expect(tallyOn(page)).toContainText('1 card');
    await page.reload();
    await fillList(page, 5000);
    await expect(tallyOn(page)).toContainText('5,000 cards · $50,000.00');
    await tallyOn(page).click();
    await expect(rowsOf(tenDollar).first()).toBeVisible();
    expect(await rowsOf(tenDollar).count()).toBeLessThan(50);
  });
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

test('history pages, settles and corrects scans, and clears one or all with their photos', async ({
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
  await page.unrouteAll();
  await expectAccessible(page);
  await button(page, 'No card chosen').click();
  await candidatesOn(page).first().click();
  await expect(button(page, `Delete scan of ${identicalTwin.name}`)).toBeVisible();

  await button(page, `Correct scan of ${nmOnly.name}`).click();
  await page.getByRole('radio', { name: 'Heavily Played' }).click();
  await button(page, 'Close').click();
  await expect(button(page, new RegExp(`^${nmOnly.name}`))).toContainText('HP');
  await expect.poll(async () => (await historyOf(account))[2].corrections.condition).toBe('HP');

  await button(page, `Delete scan of ${nmOnly.name}`).click();
  await expect(button(page, 'Delete scan of')).toHaveCount(2);
  await button(page, 'Undo').click();
  await pressAgain(button(page, `Delete scan of ${nmOnly.name}`));
  await expect(button(page, 'Delete scan of')).toHaveCount(2);
  await button(page, '$10.00').click();
  await expect(page).toHaveURL(`/card/${records[0].cardId}?scanId=${records[0].id}&condition=NM`);
  await page.goBack();
  await button(page, 'Clear all').click();
  await button(page, 'Delete all').click();
  await expect(page.getByText('No scans yet')).toBeVisible();
  for (const { photoUrl } of records)
    await expect.poll(async () => (await page.request.get(photoUrl)).status()).toBe(404);
});
