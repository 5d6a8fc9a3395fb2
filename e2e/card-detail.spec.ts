import { searchCards } from '@tcscan/contracts/catalog';
import { createGrade, getGrade } from '@tcscan/contracts/grades';
import { uploadMedia } from '@tcscan/contracts/media';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, photoOf, test } from './support';

const PAID_SECTIONS = ['Cross-grades', 'Full history', 'Graded sales', '30-day prediction'];
const SAVED_AT = /Prices as of \d+ \w+ \d{4}, \d\d:\d\d/;

async function cardOf({ api }, printing) {
  const { items } = await api(searchCards, { query: { q: printing.name } });
  return items.find(({ printingId }) => printingId === printing.id);
}

const section = (page, name) => page.getByRole('region', { name, exact: true });
const cutOffApi = (page) => page.route('**/api/v1/**', (route) => route.abort());

test('acceptance 5: a Collector sees cross-grades, comps, prediction and full history', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'collector' });
  const card = await cardOf({ api }, FIXTURES.tenDollar);
  const photo = new Blob([await photoOf(FIXTURES.tenDollar)]);
  const { key: frontKey } = await api(uploadMedia, { body: { photo } });
  const { id } = await api(createGrade, { body: { frontKey, cardId: card.id } });
  await expect.poll(async () => (await api(getGrade, { params: { id } })).status).toBe('done');
  await page.goto(`/card/${card.id}`);

  await expect(section(page, 'Cross-grades')).toContainText(/PSA.*\d.*BGS.*\d.*SGC.*\d.*CGC/);
  await expect(section(page, '30-day prediction')).toContainText(/Likely between \$.+ and \$/);
  const since = (name) =>
    page
      .getByRole('group', { name })
      .getByText(/^Since/)
      .innerText();
  const [full, recent] = [await since('Full price history'), await since('30-day price')];
  expect(Date.parse(full.slice(6))).toBeLessThan(Date.parse(recent.slice(6)));
  await expect(page.getByText('Unlock with Collector')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'BGS' }).click();
  await page.getByRole('button', { name: /^BGS 9.5 \d sales/ }).click();
  await expect(page.getByRole('dialog')).toContainText(/Latest BGS 9.5 sales.+\$\d/);
});

test('acceptance 10: offline, Card detail shows saved prices with their time, and Grade says so', async ({
  page,
  context,
  signIn,
  camera,
}) => {
  await signIn();
  await page.goto('/scan');
  await camera.scan(FIXTURES.tenDollar);
  await expect(page.getByTestId('market-price')).toHaveText('$10.00');

  await context.setOffline(true);
  await page.getByTestId('market-price').click();
  await page.getByRole('button', { name: 'Card detail' }).click();
  await expect(page.getByTestId('detail-price')).toHaveText('$10.00');
  await expect(page.getByRole('radio', { name: /^Lightly Played \$7.00/ })).toBeVisible();
  await expect(page.getByText(SAVED_AT)).toBeVisible();

  await page.getByRole('button', { name: 'Grade', exact: true }).click();
  await expect(page).toHaveURL(/\/grade/);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});

test('saved prices outlast a restart without the server, for 24 hours', async ({
  page,
  signIn,
}) => {
  const card = await cardOf(await signIn(), FIXTURES.tenDollar);
  const chart = page.getByRole('group', { name: '30-day price' });
  await page.goto(`/card/${card.id}`);
  await expect(chart).toBeVisible();

  await cutOffApi(page);
  await page.reload();
  await expect(page.getByText(SAVED_AT)).toBeVisible();
  await expect(chart).toContainText('$10.00');

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(page.getByText("That didn't work")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('detail-price')).toHaveText('$10.00');
});

test('the condition and the chart can be read point by point', async ({ page, signIn }) => {
  const card = await cardOf(await signIn(), FIXTURES.tenDollar);
  await page.goto(`/card/${card.id}`);
  await page.getByRole('radio', { name: /^Lightly Played/ }).click();
  await expect(page.getByTestId('detail-price')).toHaveText('$7.00');

  const chart = page.getByRole('group', { name: '30-day price' });
  await expect(chart).toContainText('$7.00');
  const firstDay = (await chart.getByText(/^Since/).innerText()).slice(6);
  await chart.getByRole('img', { name: /^Range/ }).click({ position: { x: 3, y: 50 } });
  await expect(chart.getByText(firstDay, { exact: true })).toBeVisible();
  await expect(chart.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  await chart.getByRole('button', { name: 'Later' }).click();
  await expect(chart.getByText(firstDay, { exact: true })).toBeHidden();
});

test('a variant has its own price, and a condition without one is estimated', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const price = page.getByTestId('detail-price');
  await page.goto(`/card/${(await cardOf(account, FIXTURES.withVariants)).id}`);
  const plain = await price.innerText();
  await page.getByRole('radiogroup', { name: 'Variant' }).getByRole('radio').last().click();
  await expect(price).not.toHaveText(plain);

  await page.goto(`/card/${(await cardOf(account, FIXTURES.nmOnly)).id}`);
  const nearMint = await price.innerText();
  await page.getByRole('radio', { name: /^Damaged estimated/ }).click();
  await expect(page.getByText('Damaged, estimated')).toBeVisible();
  expect(Number((await price.innerText()).slice(1)) / Number(nearMint.slice(1))).toBeCloseTo(
    0.53,
    1,
  );
});

test('Free sees the paid sections locked, and an upgrade opens them at once', async ({
  page,
  signIn,
}) => {
  const card = await cardOf(await signIn(), FIXTURES.tenDollar);
  await page.goto(`/card/${card.id}`);
  for (const name of PAID_SECTIONS)
    await expect(section(page, name)).toContainText('Unlock with Collector');
  await section(page, 'Graded sales').getByRole('button').click();

  const plan = section(page, 'Collector plan');
  await expect(plan).toContainText('Renews every month until you cancel.');
  await plan.getByRole('button', { name: 'Subscribe' }).click();
  await expect(plan).toContainText('Your plan');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(section(page, 'Graded sales')).toContainText('PSA 10');
});
