import { createLot, getLot } from '@tcscan/contracts/lots';
import { FIXTURES } from '@tcscan/samples/catalog';
import { photographPage } from '@tcscan/samples/scenes';
import { expect, expectAccessible, test } from './support';
import { button, candidatesOn, historyOf, tallyOn } from './support/scan';

const { tenDollar, identicalTwin } = FIXTURES;

const reviewOn = (page) => page.getByRole('dialog', { name: 'Page', exact: true });
const outlinedOn = (page) => button(page.getByTestId('page-photo'), /^Card \d+:/);
const totalOn = (page) => page.getByTestId('page-total');

test('a page shown to the single scanner is offered as a page, checked, and joins the tally', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  await camera.showPhoto(
    await photographPage([tenDollar, identicalTwin, 'empty', 'back', tenDollar, 'empty']),
  );
  await page.goto('/scan');
  await button(page, 'Scan card').click();
  await button(page, 'Scan as a page').click();

  await expect(outlinedOn(page)).toHaveText(['$10.00', /^\$[\d.]+–\$[\d.]+$/, '$10.00']);
  await expect(totalOn(page)).toHaveText('$20.00');
  await expect(reviewOn(page)).toContainText('2 cards · 1 more to check');
  await expectAccessible(page);

  await outlinedOn(page).nth(1).click();
  await candidatesOn(page).first().click();
  await expect(reviewOn(page).getByRole('status')).toContainText(/3 cards$/);
  const total = await totalOn(page).textContent();

  const place = await outlinedOn(page).last().boundingBox();
  await outlinedOn(page).last().click();
  await button(page, 'Drop this card').click();
  await expect(outlinedOn(page)).toHaveCount(2);
  await expect(totalOn(page)).not.toHaveText(total);

  await page.mouse.click(place.x + place.width / 3, place.y + place.height / 3);
  const added = page.getByRole('dialog', { name: 'Scanned card' });
  await expect(added).toContainText(tenDollar.name);
  await button(added, 'Close').click();
  await expect(totalOn(page)).toHaveText(total);

  await button(page, 'Done').click();
  await expect(tallyOn(page)).toContainText(`3 cards · ${total}`);
  const photos = (await historyOf(account))
    .filter(({ pageId }) => pageId)
    .map(({ photoKey }) => photoKey);
  expect([photos.length, new Set(photos).size]).toEqual([4, 1]);
});

test("the demo's sample page goes into a lot, and an empty table says so", async ({
  page,
  signIn,
  camera: _installedBeforeThePageOpens,
}) => {
  const { api } = await signIn({ tier: 'pro' });
  const params = {
    id: (await api(createLot, { body: { customerLabel: 'Binder', buyPct: 60 } })).id,
  };
  await page.goto(`/lots/${params.id}`);
  await button(page, /^Scan/).first().click();
  await button(page, 'Try a sample page').click();
  await expect(outlinedOn(page)).toHaveCount(7);
  await expect.poll(async () => (await api(getLot, { params })).items.length).toBe(7);

  await button(page, 'Drop all').click();
  await expect.poll(async () => (await api(getLot, { params })).items.length).toBe(0);
  await button(page, 'Scan page').click();
  await expect(reviewOn(page)).toContainText('No cards in this photo');
});
