import { readFile } from 'node:fs/promises';
import { listDeals, recordDeal } from '@tcscan/contracts/deals';
import { addLotItem, createLot, getLot, offerLot, updateLot } from '@tcscan/contracts/lots';
import { addExpense, listShows } from '@tcscan/contracts/shows';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, test } from './support';
import { cardIdOf, choose } from './support/collection';
import { button, resultOn, setCondition } from './support/scan';

const { tenDollar, nmOnly, unpriced, withVariants } = FIXTURES;
const exactly = (within, name) => within.getByRole('button', { name, exact: true });
const pick = (within, name) => within.getByRole('radio', { name, exact: true }).click();
const screenOf = (page) => page.getByRole('main');
const figure = (page, name) => page.getByRole('group', { name, exact: true });

async function lotWith(api, printings, terms = {}) {
  const { id } = await api(createLot, { body: { customerLabel: 'Red cap', ...terms } });
  for (const printing of printings)
    await api(addLotItem, { params: { id }, body: { cardId: await cardIdOf(api, printing) } });
  return id;
}

async function stockUp(api, printing, price, copy = {}) {
  const items = [{ cardId: await cardIdOf(api, printing), price, direction: 'in', ...copy }];
  await api(recordDeal, { body: { type: 'buy', items } });
}

async function expectTotals(within, market, offer, margin) {
  for (const [name, amount] of Object.entries({ market, offer, margin }))
    await expect(within.getByTestId(`lot-${name}`)).toHaveText(amount);
}

async function addFromStock(page, printing) {
  await exactly(page, 'From stock').click();
  await button(page.getByRole('dialog'), printing.name).click();
}

test('acceptance 6: a scanned card totals 10.00 and 6.00, then 7.00, 4.20 and 2.80 as LP', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn({ tier: 'pro' });
  await page.goto('/vendor');
  await button(page, 'New lot').click();
  await expect(page.getByLabel('Buy %')).toHaveValue('60');
  await page.getByLabel('Customer').fill('Red cap');
  await button(page, 'Start lot').click();
  await expect(page.getByText("Scan the customer's cards")).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Scan' }).click();
  await camera.scan(tenDollar);
  await button(page, 'Add to lot').click();
  await expectTotals(screenOf(page), '$10.00', '$6.00', '$4.00');
  await setCondition(page, 'Lightly Played');
  await expectTotals(screenOf(page), '$7.00', '$4.20', '$2.80');

  await button(page, 'Lot: Red cap').click();
  await expect(exactly(page, 'Accept')).toBeEnabled();
  await page.reload();
  await expectTotals(screenOf(page), '$7.00', '$4.20', '$2.80');
  await pick(page, 'Near Mint');
  await expectTotals(screenOf(page), '$10.00', '$6.00', '$4.00');
  await expectAccessible(page);
});

test('acceptance 7: Accept records the deal, adds to stock and locks the lot', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  await stockUp(api, tenDollar, 6);
  const id = await lotWith(api, []);
  await page.goto('/vendor');
  await pick(page, 'Stock');
  await expect(page.getByText('1 in stock')).toBeVisible();
  await pick(page, 'Lots');
  await button(page, 'Red cap').click();
  await exactly(page, 'Scan').click();
  await camera.scan(tenDollar);
  await expectTotals(page.getByRole('dialog'), '$10.00', '$6.00', '$4.00');
  await exactly(page.getByRole('dialog'), 'Close').first().click();

  await exactly(page, 'Accept').click();
  await expect(page.getByText('Buy 1 card for $6.00?')).toBeVisible();
  await button(page, 'Accept lot').click();
  await expect(page.getByText('accepted and is read-only')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(button(screenOf(page), /Accept|Decline|Edit lot|Scan|Search/)).toHaveCount(0);
  expect((await api(listDeals)).items[0]).toMatchObject({ type: 'buy', lotId: id, cashOut: 6 });

  await button(page, 'Back').click();
  await expect(button(page, 'Red cap')).toContainText('Accepted');
  await pick(page, 'Stock');
  await expect(button(page, tenDollar.name)).toContainText(/2 in stock.*cost \$6\.00 each/);
  await page.getByLabel('Search stock').fill('no such card');
  await expect(page.getByText('Nothing in stock matches')).toBeVisible();
});

test('acceptance 8: sales 500, cost 300 and expenses 50 close at 150, and the show locks', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  await stockUp(api, tenDollar, 300);
  await page.goto('/vendor');
  await pick(page, 'Shows');
  await button(page, 'New show').click();
  await page.getByLabel('Name').fill('Spring show');
  await page.getByLabel('Start date').fill('2026-03-07');
  await button(page, 'Create show').click();
  await expect(page.getByText('Active · 7 Mar 2026')).toBeVisible();
  await page.getByRole('switch', { name: 'Record new deals at this show' }).click();
  await button(page, 'Add expense').click();
  await page.getByLabel('Amount (USD)').fill('-50');
  await button(page, 'Save expense').click();
  await expect(page.getByRole('alert')).toContainText('negative');
  await page.getByLabel('Amount (USD)').fill('50');
  await button(page, 'Save expense').click();
  await expect(figure(page, 'Expenses')).toContainText('$50.00');
  await button(page, 'Back').click();

  await pick(page, 'POS');
  await exactly(page, 'Sell').click();
  await expect(button(page, 'Show: At Spring show')).toBeVisible();
  await addFromStock(page, tenDollar);
  await page.getByLabel('Price each').fill('500');
  await expect(page.getByLabel('Cash in (USD)')).toHaveValue('500');
  await expectAccessible(page);
  await button(page, 'Record sale').click();
  await expect(figure(page, 'Profit')).toContainText('$200.00');
  await button(page, 'Back').click();

  await pick(page, 'Shows');
  await button(page, 'Spring show').click();
  await button(page, 'Close show').click();
  await button(page, 'Close and lock').click();
  await expect(page.getByText('It takes no new deals or expenses.')).toBeVisible();
  await expect(figure(page, 'Revenue')).toContainText('$500.00');
  await expect(figure(page, 'Cost of goods')).toContainText('$300.00');
  await expect(figure(page, 'Profit')).toContainText('$150.00');
  await expect(button(page, 'Add expense')).toBeDisabled();
  await expectAccessible(page);
  const [{ id }] = (await api(listShows)).items;
  const late = api(addExpense, { params: { id }, body: { category: 'other', amount: 1 } });
  await expect(late).rejects.toThrow('closed');
});

test('the exported offer lists each card, keeps text as text and hides the margin', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const customerLabel = '=1+1 <b>Zoë</b>\nTotal offer: $999';
  const id = await lotWith(api, [tenDollar, unpriced, nmOnly], { customerLabel });
  await page.goto(`/lots/${id}`);
  await pick(page.getByRole('radiogroup', { name: `Condition of ${nmOnly.name}` }), 'Damaged');
  await expect(page.getByText('3 cards · 1 unpriced · 1 estimated')).toBeVisible();
  await button(page, nmOnly.name).click();
  await page.getByLabel('Offer override').fill('1.25');
  await button(page, 'Save').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export offer').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.split('\n')[0]).toBe('Offer for =1+1 <b>Zoë</b> Total offer: $999');
  expect(text.match(/^(\d\.|Total).*/gm)).toEqual([
    `1. ${tenDollar.name}: $6.00`,
    `2. ${unpriced.name}: no offer`,
    `3. ${nmOnly.name}: $1.25`,
    'Total offer: $7.25',
  ]);
  expect(text).not.toMatch(/margin|cost|%|\$10\.00/i);
  await expect(page.getByText('Prices are frozen')).toBeVisible();
  await button(page, 'Edit lot').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Prices are frozen')).toBeVisible();

  await exactly(page, 'Accept').click();
  await expect(page.getByRole('dialog')).toContainText(/Estimated.*1 card.*Unpriced: 1 card/s);
  await api(updateLot, { params: { id }, body: { buyPct: 70 } });
  await button(page, 'Accept lot').click();
  await expect(page.getByText('The offer has changed')).toBeVisible();
  await expect(screenOf(page).getByTestId('lot-offer')).toHaveText('$8.25');
});

test("a card bought in one lot is not offered to another customer's", async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const params = { id: await lotWith(api, [nmOnly], { customerLabel: 'Blue cap' }) };
  await api(offerLot, { params });
  await lotWith(api, []);
  await page.goto('/scan');
  await camera.scan(tenDollar);
  await button(page, 'Add to lot').click();
  await button(page, 'Lot: Red cap').click();
  await exactly(page, 'Accept').click();
  await button(page, 'Accept lot').click();
  await expect(page.getByText('accepted and is read-only')).toBeVisible();
  await button(page, 'Back').click();
  await expect(resultOn(page)).toContainText(tenDollar.name);
  await expect(button(page, /Add to lot|Lot: /)).toHaveCount(0);
  expect((await api(getLot, { params })).status).toBe('offered');
});

test('a lot edited offline shows its totals at once, and is saved before it can be decided', async ({
  page,
  context,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const id = await lotWith(api, [tenDollar]);
  await page.goto(`/lots/${id}`);
  await expect(exactly(page, 'Accept')).toBeEnabled();
  await context.setOffline(true);
  await pick(page, 'Lightly Played');
  await expectTotals(screenOf(page), '$7.00', '$4.20', '$2.80');
  await expect(page.getByText('1 change kept on this device')).toBeVisible();
  await expect(exactly(page, 'Accept')).toBeDisabled();

  await context.setOffline(false);
  await exactly(page, 'Decline').click();
  await button(page, 'Decline lot').click();
  await expect(page.getByText('declined and is read-only')).toBeVisible();
  expect((await api(getLot, { params: { id } })).totals.offer).toBe(4.2);
});

test('a trade asks for the cost of a card not in stock, and for cash that adds up', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  await stockUp(api, nmOnly, 3);
  await page.goto('/deals/new?type=trade');
  const [out, incoming] = [figure(page, 'Cards out'), figure(page, 'Cards in')];
  await addFromStock(page, nmOnly);
  await out.getByLabel('Price each').fill('8');
  await button(out, 'Increase quantity').click();
  await exactly(incoming, 'Scan').click();
  await camera.scan(tenDollar);
  await expect(page.getByRole('dialog')).toContainText('1 card · $6.00');
  await exactly(page.getByRole('dialog'), 'Close').first().click();

  await expect(page.getByLabel('Cash in (USD)')).toHaveValue('10');
  await page.getByLabel('Cash in (USD)').fill('20');
  await button(page, 'Record trade').click();
  await expect(page.getByText('cash in less cash out must be 10.00')).toBeVisible();
  await page.getByLabel('Cash out (USD)').fill('10');
  await button(page, 'Record trade').click();
  await expect(out).toContainText('Not in stock in this condition');
  await page.getByLabel('Your cost each').fill('4.50');
  await button(page, 'Record trade').click();
  await expect(figure(page, 'Profit')).toContainText('$8.50');
});

test('a scanned sale offers the copy in stock, is voided, and stock is adjusted', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  await stockUp(api, tenDollar, 3, { condition: 'LP' });
  await page.goto('/vendor');
  await pick(page, 'POS');
  await exactly(page, 'Sell').click();
  await exactly(page, 'Scan').click();
  await camera.scan(tenDollar);
  await expect(page.getByRole('dialog')).toContainText('1 card · $10.00');
  await exactly(page.getByRole('dialog'), 'Close').first().click();
  await button(page, 'Use the copy in stock: LP').click();
  await expect(page.getByText('The oldest copy is sold first, and cost $3.00')).toBeVisible();
  await button(page, 'Record sale').click();
  await expect(figure(page, 'Profit')).toContainText('$4.00');

  await exactly(page, 'Void').click();
  await button(page, 'Void deal').click();
  await expect(page.getByText('It counts for nothing')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Sale · 1 card')).toContainText(
    new RegExp(`${tenDollar.name}.*Void`, 's'),
  );
  await pick(page, 'Stock');
  await expect(figure(page, 'Stock value')).toContainText(/\$7\.00.*1 card · cost \$3\.00/);

  await button(page, tenDollar.name).click();
  await page.getByLabel('Copies you have').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Reason is required.');
  await page.getByLabel('Reason').fill('Water damage');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('No stock yet')).toBeVisible();
  await button(page, 'Adjustments').click();
  await expect(page.getByRole('dialog')).toContainText(/−1.*Water damage/s);
});

test('a lot item takes another variant and language, and its deal names the customer', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const id = await lotWith(api, [withVariants]);
  await page.goto(`/lots/${id}`);
  await button(page, withVariants.name).click();
  await choose(page, 'Variant', 'Reverse');
  await choose(page, 'Language', 'Italian');
  await button(page, 'Save').click();
  await expect(button(page, withVariants.name)).toContainText(/Reverse.*Italian.*Estimated/s);
  await exactly(page, 'Accept').click();
  await button(page, 'Accept lot').click();
  await button(page, 'View deal').click();
  await expect(button(screenOf(page), 'Lot of Red cap')).toBeVisible();
  await expect(screenOf(page)).toContainText(/Reverse.*Italian · NM/);
});

test('the default buy % is set in More, and only Pro has the Vendor tab', async ({
  page,
  signIn,
}) => {
  await signIn({ tier: 'collector' });
  await page.goto('/more');
  await button(page, 'Default buy %').click();
  const field = page.getByRole('textbox', { name: 'Buy %' });
  await field.fill('101');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a percentage from 0 to 100.');
  await field.fill('72.5');
  await button(page, 'Save').click();
  await expect(button(page, 'Default buy %')).toContainText('72.5%');
  await expect(page.getByRole('tab', { name: 'Vendor' })).toHaveCount(0);
  await page.goto('/vendor');
  await expect(page.getByText('Vendor tools come with Pro')).toBeVisible();
});
