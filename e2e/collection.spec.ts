import { readFile } from 'node:fs/promises';
import { listBinders } from '@tcscan/contracts/binders';
import { addEntry, editEntries, listCollection } from '@tcscan/contracts/collection';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, test } from './support';
import {
  button,
  cardIdOf,
  choose,
  createBinderNamed,
  pickCard,
  rowOf,
  totalOf,
} from './support/collection';

const { tenDollar, unpriced, withVariants } = FIXTURES;

test('acceptance 1: a new Free user sees "Scan your first card" and a total of 0', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/more');
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('Scan your first card')).toBeVisible();
  await expect(totalOf(page)).toContainText('$0.00');
  await expectAccessible(page);
});

test('an entry is added, repriced, slabbed and deleted, and bad values lose nothing', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await page.goto('/collection');
  await button(page, 'Add a card').click();
  await pickCard(page, tenDollar);
  await page.getByRole('radio', { name: 'Graded' }).click();
  await page.getByLabel('Grade', { exact: true }).fill('9.5');
  await page.getByLabel('Quantity').fill('0');
  await page.getByLabel('Purchase price').fill('-4');
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'PSA gives 1 to 10 in half steps, but no 9.5.',
    'Enter a whole number from 1 to 9999.',
    'The amount cannot be negative.',
  ]);
  await expect(page.getByLabel('Purchase price')).toHaveValue('-4');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Raw' }).click();
  await page.getByRole('radio', { name: 'Lightly Played' }).click();
  await page.getByLabel('Quantity').fill('3');
  await page.getByLabel('Purchase price').fill('1,250');
  await button(page, 'Add').click();
  await expect(totalOf(page)).toContainText('$21.00');
  await expect(totalOf(page)).toContainText('−$3,729.00 on $3,750.00 paid');
  await expect(page.getByText('starts with its second day')).toBeVisible();
  // The toast with Undo stays clear of the next form.
  await rowOf(page, tenDollar).click();
  const bottomOf = async (locator) => ((box) => box.y + box.height)(await locator.boundingBox());
  await expect
    .poll(
      async () =>
        (await page.getByRole('button', { name: 'Variant:' }).boundingBox()).y -
        (await bottomOf(button(page, 'Undo'))),
    )
    .toBeGreaterThan(0);
  await page.getByRole('radio', { name: 'Graded' }).click();
  await page.getByLabel('Grade', { exact: true }).fill('9');
  await page.getByLabel('Certificate').fill('0012345');
  await button(page, 'Save').click();
  await expect(rowOf(page, tenDollar)).toContainText(/PSA 9 · cert 0012345.*sales median/s);
  const [slab] = (await api(listCollection)).items;
  expect(slab).toMatchObject({ kind: 'graded', quantity: 3, purchasePrice: 1250 });
  await expect(totalOf(page)).toContainText(`$${(slab.slabValue.median * 3).toFixed(2)}`);

  await rowOf(page, tenDollar).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Scan your first card')).toBeVisible();
  await expect.poll(async () => (await api(listCollection)).items).toEqual([]);
});

test('filters narrow the list and its total, and a deleted binder keeps its cards', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  for (const printing of [tenDollar, unpriced])
    await api(addEntry, { body: { cardId: await cardIdOf(api, printing) } });
  await page.goto('/collection');
  await expect(totalOf(page)).toContainText('$10.002 cards · 1 unpriced, left out');
  await expectAccessible(page);

  await choose(page, 'Game', 'Gundam');
  await expect(totalOf(page)).toContainText('—1 card · 1 unpriced');
  await choose(page, 'Raw or graded', 'Graded');
  await button(page, 'Clear filters').click();

  await createBinderNamed(page, 'Trades');
  await rowOf(page, tenDollar).click();
  await choose(page, 'Binder', 'Trades');
  await button(page, 'Save').click();
  await choose(page, 'Binder', 'Trades');
  await expect(totalOf(page)).toContainText('$10.001 card');
  await expect(rowOf(page, unpriced)).toBeHidden();

  await button(page, 'Binders').click();
  await button(page, 'Rename Trades').click();
  await page.getByLabel('Binder name').fill('x'.repeat(41));
  await button(page, 'Save').click();
  await expect(page.getByText('Binder name can have at most 40 characters.')).toBeVisible();
  await expect(page.getByLabel('Binder name')).toHaveValue('x'.repeat(41));
  await page.getByLabel('Binder name').fill('Keepers');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await api(listBinders)).items)
    .toMatchObject([{ name: 'Keepers' }]);
  await button(page, 'Delete Keepers').click();
  await button(page, 'Delete binder').click();
  await button(page, 'Close').click();
  await expect(totalOf(page)).toContainText('$10.002 cards');
  await expect.poll(async () => (await api(listBinders)).items).toEqual([]);
  expect((await api(listCollection)).items).toHaveLength(2);
});

test('a long collection is totalled whole, draws only the rows in view, and ends above the tabs', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  const cardId = await cardIdOf(api, tenDollar);
  const slab = { cardId, gradeCompany: 'other', gradeValue: 9 };
  const add = Array.from({ length: 200 }, (_, at) =>
    at % 2 ? { cardId } : { ...slab, cert: `${at}` },
  );
  await api(addEntry, { body: { cardId: await cardIdOf(api, unpriced) } });
  await api(editEntries, { body: { add } });
  await page.goto('/collection');
  await expect(totalOf(page)).toContainText('$1,000.00201 cards');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    const last = await rowOf(page, unpriced).boundingBox({ timeout: 1000 });
    expect(last.y + last.height).toBeLessThanOrEqual(
      (await page.getByRole('tablist').boundingBox()).y,
    );
  }).toPass();
  expect(await rowOf(page, tenDollar).count()).toBeLessThan(80);
});

test('a file is previewed, imported, searched, corrected, exported and taken back', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  const line = ({ name, setName, number }, rest) => `"${name}","${setName}",${number},${rest}`;
  const csv = [
    'Card Name,Set Name,Card Number,Quantity,Language,Price Bought,Folder Name',
    line(withVariants, '1,Italian,,'),
    line(tenDollar, '2,English,4.00,=Trades'),
    line(tenDollar, '1,English,12.00,'),
    'Nobody,Nowhere,1,1,English,,',
  ].join('\n');
  await page.goto('/collection');
  await button(page, 'Import from another app').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  await (
    await chooser
  ).setFiles({ name: 'cards.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('radio', { name: 'Problems (1)' }).click();
  await expect(page.getByRole('dialog')).toContainText('Line 5"Nobody" is not in the catalog.');
  await expectAccessible(page);
  expect((await api(listCollection)).items).toEqual([]);
  await button(page, 'Import 4 cards').click();

  await expect(rowOf(page, tenDollar)).toContainText(/×3 · 2 places.*\$30\.00\+\$10\.00/s);
  await expect(rowOf(page, withVariants)).toContainText(/Italian.*stand-in price/s);
  await choose(page, 'Sort', 'By gain');
  const topOf = async (gain) => (await page.getByText(gain, { exact: true }).boundingBox()).y;
  await expect
    .poll(async () => (await topOf('−$2.00')) - (await topOf('+$12.00')))
    .toBeGreaterThan(0);
  await button(page, 'Show as a grid').click();
  await page.getByLabel('Search your collection').fill(withVariants.name);
  await expect(rowOf(page, tenDollar)).toHaveCount(0);
  await expectAccessible(page);

  await rowOf(page, withVariants).click();
  await choose(page, 'Variant', 'Reverse');
  await button(page, 'Save').click();
  await expect(rowOf(page, withVariants)).toContainText(/Reverse.*Italian/);
  await expect
    .poll(async () => (await api(listCollection)).items.at(-1).card.variant)
    .toContain('Reverse');

  await page.goto('/more');
  await button(page, 'Delete account').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export my collection').click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toMatch(/^\ufeffgame,name,.*Reverse[^,]*,it,NM.*,4\.00,USD,1,'=Trades,/s);

  await page.goto('/collection');
  await button(page, 'Import and export').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('Scan your first card')).toBeVisible();
  expect((await api(listBinders)).items).toEqual([]);
});

test.describe('on an evening in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("the chart ends on the user's day", async ({ page, signIn }) => {
    const { api, user } = await signIn();
    await api(addEntry, { body: { cardId: await cardIdOf(api, tenDollar) } });
    const items = ['2026-03-06', '2026-03-05'].map((date) => ({
      userId: user.id,
      date,
      totalValue: 8,
    }));
    await page.route('**/collection/snapshots*', (route) =>
      route.fulfill({ json: { items, nextCursor: null } }),
    );
    await page.clock.install({ time: new Date('2026-03-07T03:00Z') });
    await page.goto('/collection');
    await expect(page.getByRole('group', { name: 'Value over time' })).toContainText(
      '$10.006 Mar 2026',
    );
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('1,50 is one and a half, and 1,250 gets a message', async ({ page, signIn }) => {
    const { api } = await signIn();
    await api(addEntry, { body: { cardId: await cardIdOf(api, tenDollar) } });
    await page.goto('/collection');
    await rowOf(page, tenDollar).click();
    await page.getByLabel('Purchase price').fill('1,250');
    await button(page, 'Save').click();
    await expect(page.getByText('That can be read two ways')).toBeVisible();
    await page.getByLabel('Purchase price').fill('1,50');
    await button(page, 'Save').click();
    await expect.poll(async () => (await api(listCollection)).items[0].purchasePrice).toBe(1.5);
    await rowOf(page, tenDollar).click();
    await expect(page.getByLabel('Purchase price')).toHaveValue('1,50');
  });
});
