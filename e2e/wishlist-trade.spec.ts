import { listWishlist } from '@tcscan/contracts/wishlist';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, test } from './support';
import { button, choose, pickCard, rowOf } from './support/collection';
import { pressAgain } from './support/scan';

const { tenDollar, unpriced } = FIXTURES;

test('a wished card shows its price, takes a target, and is removed', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/more');
  await button(page, 'Wishlist').click();
  await button(page, 'Find a card').click();
  await pickCard(page, tenDollar);
  await expect(rowOf(page, tenDollar)).toContainText('$10.00');

  await button(page, 'Set a target').click();
  await page.getByLabel('Target price').fill('-1');
  await button(page, 'Save').click();
  await expect(page.getByText('The amount cannot be negative.')).toBeVisible();
  await page.getByLabel('Target price').fill('9.99');
  await button(page, 'Save').click();
  await expect(button(page, 'Target $9.99')).toBeVisible();
  await expect(page.getByText('At target')).toBeHidden();
  await button(page, 'Target $9.99').click();
  await page.getByLabel('Target price').fill('10');
  await button(page, 'Save').click();
  await expect(page.getByText('At target')).toBeVisible();
  await expectAccessible(page);

  await button(page, `Remove ${tenDollar.name}`).click();
  await expect(page.getByText('Nothing on your wishlist')).toBeVisible();
  expect((await api(listWishlist)).items).toEqual([]);
});

test('a trade is filled by scan and search, and follows each condition', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn();
  await page.goto('/more');
  await button(page, 'Trade check').click();
  const [give, get] = ['You give', 'You get'].map((name) => page.getByRole('group', { name }));
  const difference = page.getByRole('status', { name: 'Difference' });

  await button(page, 'Scan a card you give').click();
  await camera.scan(tenDollar);
  await expect(page.getByRole('dialog')).toContainText('1 card');
  await button(page, 'Close').first().click();
  await expect(difference).toContainText('You give $10.00 more');
  await button(page, 'Search for a card you get').click();
  await pickCard(page, tenDollar);
  await expect(difference).toContainText('Even trade');

  await choose(page, `Condition of ${tenDollar.name}`, 'Lightly Played');
  await expect(give).toContainText('You give$10.00');
  await expect(get).toContainText('You get$7.00');
  await button(page, 'Search for a card you get').click();
  await pickCard(page, unpriced);
  await expect(difference).toContainText('You give $3.00 more');
  await expect(difference).toContainText('leaves out 1 card without a price');
  await expectAccessible(page);

  await button(give, 'Search for a card you give').click();
  await pickCard(page, tenDollar);
  await give.getByRole('button').filter({ hasText: tenDollar.name }).first().click();
  await button(page, 'Slab').click();
  for (const name of ['PSA', '9']) await page.getByRole('radio', { name, exact: true }).click();
  await button(page, 'Save grade').click();
  await button(page, 'Close').click();
  await expect(give).toContainText(/sales median.*PSA 9/s);
  await page.reload();
  await button(give, `Remove ${tenDollar.name}`).first().click();
  await expect(difference).toContainText('You give $3.00 more');
  await pressAgain(button(give, `Remove ${tenDollar.name}`));
  await expect(difference).toContainText('You get $7.00 more');
});
