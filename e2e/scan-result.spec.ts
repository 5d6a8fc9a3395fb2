import { listCollection } from '@tcscan/contracts/collection';
import { listWishlist } from '@tcscan/contracts/wishlist';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { photographSlab } from '@tcscan/samples/scenes';
import { simulatePhoto } from '@tcscan/samples/simulate';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support';
import {
  button,
  candidatesOn,
  historyOf,
  openDetails,
  pressAgain,
  priceOn,
  resultOn,
  setCondition,
  tallyOn,
} from './support/scan';

const { tenDollar, withVariants, nmOnly, unpriced, identicalTwin, manyTwins, stamped } = FIXTURES;

let account;
test.beforeEach(async ({ page, signIn, camera: _installedBeforeThePageOpens }) => {
  account = await signIn();
  await page.goto('/scan');
});

async function pickBySearch(page, printing) {
  await button(page, 'Search manually').last().click();
  const sheet = page.getByRole('dialog', { name: 'Search' });
  await sheet.locator('input').fill(printing.name);
  await button(sheet, `${printing.name} ${printing.setName}`).first().click();
}

async function storedPhotoOf(page) {
  const [{ photoUrl }] = await historyOf(account);
  return sharp(await (await page.request.get(photoUrl)).body()).metadata();
}

test('acceptance 2: a clear card shows its set, number, variant and NM price, and one record', async ({
  page,
  camera,
}) => {
  await camera.show(tenDollar, { fill: 0.4 });
  await expect(page.getByTestId('card-outline')).toBeVisible();
  await button(page, 'Scan card').click();
  await expect(priceOn(page)).toHaveText('$10.00');
  for (const fact of [
    tenDollar.name,
    tenDollar.setName,
    `#${tenDollar.number}`,
    tenDollar.variants[0],
    'Near Mint · English price',
    'Sample',
    /% 30d/,
    /\d{1,2} \w{3} \d{4}/,
  ])
    await expect(resultOn(page)).toContainText(fact);
  await expect(page.getByRole('status')).toContainText('$10.00 Near Mint');
  await expectAccessible(page);
  expect(await historyOf(account)).toHaveLength(1);
  // The card was uploaded, and not the table: the frame is 960 by 1,280.
  const { width, height } = await storedPhotoOf(page);
  expect(width * height).toBeLessThan(0.5 * 960 * 1280);

  await test.step('it joins the collection and wishlist, and the entry follows a correction', async () => {
    const conditions = async () =>
      (await account.api(listCollection)).items.map((entry) => entry.condition);
    await button(page, 'Add to collection').click();
    await expect.poll(conditions).toEqual(['NM']);
    await setCondition(page, 'Lightly Played');
    await expect(priceOn(page)).toHaveText('$7.00');
    await expect(tallyOn(page)).toContainText('1 card · $7.00');
    await expect.poll(conditions).toEqual(['LP']);
    await pressAgain(button(page, 'Added · Undo'));
    await expect.poll(conditions).toEqual([]);

    const details = await openDetails(page);
    await expect(details).toContainText(/Pokémon.*Low \$\d/);
    await expectAccessible(page);
    await button(details, 'Add to wishlist').click();
    await expect.poll(async () => (await account.api(listWishlist)).items.length).toBe(1);
    await button(details, 'Card detail').click();
    await expect(page).toHaveURL(new RegExp(`/card/${(await historyOf(account))[0].cardId}`));
    await expect(details).toBeHidden();
  });
});

test('on the smallest phone the camera keeps its size, and the result needs no scrolling', async ({
  page,
  camera,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.emulateMedia({ colorScheme: 'light' });
  const whole = { x: 0, y: 0, width: 360, height: 640 };
  await expect.poll(() => page.locator('video').boundingBox()).toEqual(whole);
  await camera.scan(withVariants);
  await expect(resultOn(page)).toContainText(withVariants.name);
  expect(await page.locator('video').boundingBox()).toEqual(whole);
  await expectAccessible(page);
  const small = await page
    .locator('button, [role=radio], [role=switch], [role=tab]')
    .evaluateAll((targets) =>
      targets
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
        .map((target) => target.outerHTML),
    );
  expect(small).toEqual([]);

  await test.step('a pull opens the rest', async () => {
    const { x, y } = await priceOn(page).boundingBox();
    await page.mouse.move(x + 100, y + 60);
    await page.mouse.down();
    await page.mouse.move(x + 100, y - 40, { steps: 5 });
    await page.mouse.up();
    await expect(button(page, 'Grade')).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('Escape');
  });

  await page.addStyleTag({ content: 'html { font-size: 130% }' });
  for (const part of [
    resultOn(page),
    button(page, 'Add to collection'),
    button(page, 'Scan card'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
    await part.click({ trial: true });
  }
});

test('the result says what it saw, one tap overrules it, and a price that is not its own says so', async ({
  page,
  camera,
}) => {
  const picture = await drawPicture(stamped.id, { edition: '1st', language: 'it' });
  await camera.showPhoto(await simulatePhoto(picture, { seed: 'stamped', width: 1280 }));
  await button(page, 'Scan card').click();
  await expect(page.getByTestId('seen')).toHaveText('1st Edition · Italian');
  await expect(resultOn(page)).toContainText('Stand-in: English price');
  await expect(tallyOn(page)).toContainText('1 estimated');
  await button(page, 'Not Italian').click();
  await expect(resultOn(page)).not.toContainText('Stand-in');
  const unlimited = button(page, /^Unlimited/);
  const price = (await unlimited.textContent()).match(/\$.*/)[0];
  await pressAgain(unlimited);
  await expect(priceOn(page)).toHaveText(price);
  await expect(page.getByTestId('seen')).toBeHidden();
  await expect.poll(async () => (await historyOf(account))[0].card.variant).toBe('Unlimited');

  await camera.scan(nmOnly);
  await expect(resultOn(page)).toContainText(nmOnly.name);
  await setCondition(page, 'Damaged');
  await expect(resultOn(page)).toContainText('Estimated from Near Mint');
  await camera.scan(unpriced);
  await expect(resultOn(page)).toContainText('No market price');
  await expect(priceOn(page)).toHaveText('—');
  await expect(tallyOn(page)).toContainText('1 unpriced · 1 estimated');
});

test('a slab shows its graded value beside the raw price, and an unreadable grade is asked for', async ({
  page,
  camera,
}) => {
  const label = { company: 'PSA', grade: 9, cert: '65893438' };
  await camera.showPhoto(await photographSlab(tenDollar, label));
  const response = page.waitForResponse('**/api/v1/scan');
  await button(page, 'Scan card').click();
  const reply = await (await response).json();
  await expect(resultOn(page)).toContainText(/Raw \$10\.00.*PSA 9.*Median of \d sales/);
  const graded = await priceOn(page).textContent();
  expect(graded).not.toBe('$10.00');
  await button(page, 'Add to collection').click();
  await expect
    .poll(async () => (await account.api(listCollection)).items[0]?.cert)
    .toBe(label.cert);
  await pressAgain(button(page, 'Scan card'));
  await expect(resultOn(page)).toContainText(`${label.cert} is already in your collection`);

  await page.route('**/api/v1/scan', (route) => {
    const seen = { ...reply.seen, slab: { company: 'PSA', grade: null, cert: null } };
    const candidates = reply.candidates.map(({ slabValue: _, ...candidate }) => candidate);
    return route.fulfill({ json: { ...reply, seen, candidates } });
  });
  await pressAgain(button(page, 'Scan card'));
  const question = page.getByRole('dialog', { name: 'What is its grade?' });
  await expect(question).toBeVisible();
  await expect(page.getByTestId('market-price')).toHaveText('—');
  await question.getByRole('radio', { name: '9', exact: true }).click();
  await button(question, 'Save grade').click();
  await expect(priceOn(page)).toHaveText(graded);
});

test('twins open the picker, and a closed picker leaves the card to check', async ({
  page,
  camera,
}) => {
  await camera.scan(identicalTwin);
  const picker = page.getByRole('dialog', { name: 'Which card is it?' });
  await expect(picker.getByTestId('price-range')).toHaveText(/^\$[\d.]+–\$[\d.]+$/);
  await expect(picker.getByRole('img', { name: 'Your photo, enlarged' })).toBeVisible();
  await expect(candidatesOn(page).nth(1)).toContainText(/#\d+.*\$\d/);
  await expect(button(picker, 'Report')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(tallyOn(page)).toContainText('0 cards · $0.00');

  await camera.scan(manyTwins);
  await expect(candidatesOn(page)).toHaveCount(5);
  await expect(page.getByText('7 printings share this artwork')).toBeVisible();
  await button(page, 'All printings').click();
  await button(page.getByRole('dialog', { name: 'All printings' }), manyTwins.setName)
    .first()
    .click();
  await expect(resultOn(page)).toContainText(manyTwins.setName);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, '1 to check').click();
  await candidatesOn(page).filter({ hasText: identicalTwin.setName }).click();
  await expect(tallyOn(page)).toContainText('2 cards');
  await expect(button(page, /to check/)).toBeHidden();
  await expect
    .poll(async () => (await historyOf(account))[1].card?.printingId)
    .toBe(identicalTwin.id);
});

test('no match gives the reason and leads to search, and any result can be replaced', async ({
  page,
  camera,
}) => {
  await button(page, 'Game: Auto').click();
  await page.getByRole('radio', { name: 'Disney Lorcana' }).click();
  await camera.scan(tenDollar);
  await expect(
    page.getByText('Card not recognized – try better lighting or search manually', { exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    /knows only its sample cards.*tcscan import.*Only Disney Lorcana was searched/,
  );
  await expect(button(page, 'Report')).toBeVisible();
  await expectAccessible(page);
  await pickBySearch(page, tenDollar);
  await expect(priceOn(page)).toHaveText('$10.00');

  await button(page, 'Not this card?').click();
  await pickBySearch(page, withVariants);
  await expect(resultOn(page)).toContainText(withVariants.name);
  await expect(button(page, /^Reverse Holofoil/)).toBeVisible();
  await expect(tallyOn(page)).toContainText(`1 card · ${await priceOn(page).textContent()}`);
  await expect
    .poll(async () => (await historyOf(account))[0].card?.printingId)
    .toBe(withVariants.id);
});

test('the keyboard scans and sets the condition, a sample is a real scan, and leaving stops the camera', async ({
  page,
  camera,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'Zoom 1×').click();
  await camera.show(tenDollar, { fill: 0.5 });
  await page.keyboard.press('s');
  await expect(priceOn(page)).toHaveText('$10.00');
  await page.keyboard.press('2');
  await expect(priceOn(page)).toHaveText('$7.00');
  await page.getByRole('radio', { name: 'Near Mint' }).press('Space');
  await expect(priceOn(page)).toHaveText('$10.00');
  expect((await storedPhotoOf(page)).width).toBeLessThanOrEqual(640);

  await page.route('**/samples/photo', (route) =>
    route.continue({ url: `${route.request().url()}?printingId=${withVariants.id}` }),
  );
  await button(page, 'Try a sample card').click();
  await expect(resultOn(page)).toContainText(withVariants.name);
  expect(await historyOf(account)).toHaveLength(2);

  expect(await camera.isOn()).toBe(true);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect.poll(camera.isOn).toBe(false);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect.poll(camera.isOn).toBe(true);
});
