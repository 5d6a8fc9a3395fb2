import { GAME_NAMES } from '@tcscan/contracts/games';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, tcscan, test } from './support';

const card = FIXTURES.tenDollar;
const rowOf = (page) => page.getByRole('button', { name: card.name }).first();

test('a mistyped name finds the card, and the game filter can be widened', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/search?game=hololive');
  await page.getByLabel('Search cards').fill(card.name.slice(0, 2) + card.name.slice(3));
  await expect(page.getByText('No cards found')).toBeVisible();
  await page.getByRole('button', { name: 'Search all games' }).click();
  await expect(rowOf(page)).toContainText('$10.00');
  await expectAccessible(page);
  await rowOf(page).click();
  await expect(page.getByTestId('detail-price')).toHaveText('$10.00');
});

test('the Prices tab shows movers, browses a set and searches by number', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/prices');
  await expect(page.getByRole('img', { name: /^Up / }).first()).toBeVisible();
  await page.getByRole('radio', { name: 'Falling' }).click();
  await expect(page.getByRole('img', { name: /^Down / }).first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: GAME_NAMES[card.game], exact: true }).click();
  await page.getByRole('button', { name: new RegExp(`^${card.setName}`) }).click();
  await expect(page.getByRole('heading', { name: card.setName })).toBeVisible();
  await expect(rowOf(page)).toContainText('$10.00');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search cards').fill(`${card.setCode} ${card.number}`);
  await expect(page.getByText('30-day movers')).toBeHidden();
  await expect(rowOf(page)).toBeVisible();
});

test('Restore brings back a demo purchase, and the terms open', async ({
  page,
  context,
  signIn,
  server,
}) => {
  const { user } = await signIn();
  await page.goto('/plans');
  const pro = page.getByRole('region', { name: 'Pro plan' });
  await pro.getByRole('button', { name: 'Subscribe' }).click();
  await expect(pro).toContainText('Your plan');
  await expectAccessible(page);

  await tcscan(server, 'user', user.email, '--tier', 'free');
  await page.reload();
  await expect(page.getByRole('region', { name: 'Free plan' })).toContainText('Your plan');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(pro).toContainText('Your plan');

  const opened = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Subscription terms' }).click();
  await expect((await opened).getByRole('heading', { name: 'Price and renewal' })).toBeVisible();
});
