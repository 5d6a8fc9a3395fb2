import { listCollection } from '@tcscan/contracts/collection';
import { listWishlist } from '@tcscan/contracts/wishlist';
import { FIXTURES } from '@tcscan/samples/catalog';
import sharp from 'sharp';
import { expect, expectAccessible, photoOf, test } from './support';
import { button, candidatesOn, historyOf, priceOn, resultOn, tallyOn } from './support/scan';

const { tenDollar, withVariants, nmOnly, unpriced, identicalTwin, manyTwins, japanese } = FIXTURES;

let account;
test.beforeEach(async ({ page, signIn, camera: _installedBeforeThePageOpens }) => {
  account = await signIn();
  await page.goto('/scan');
});

test('acceptance 2: a clear card shows its set, number, variant and NM price, and one record', async ({
  page,
  camera,
}) => {
  await camera.scan(tenDollar);
  await expect(priceOn(page)).toHaveText('$10.00');
  for (const fact of [
    tenDollar.name,
    tenDollar.setName,
    `#${tenDollar.number}`,
    tenDollar.variants[0],
    'Pokémon',
    'English price',
    'Sample card',
    /Low \$\d/,
    /% 30d/,
    /\d{1,2} \w{3} \d{4}/,
  ])
    await expect(resultOn(page)).toContainText(fact);
  await expect(page.getByRole('radio', { name: 'Near Mint' })).toBeChecked();
  await expect(page.getByRole('status')).toContainText('$10.00 Near Mint');
  await expectAccessible(page);
  expect(await historyOf(account)).toHaveLength(1);

  await button(page, 'Scan history').click();
  await expect(button(page, 'Delete scan of')).toHaveCount(1);
  await expect(button(page, /just now|ago/)).toContainText('$10.00');
});

test('condition and variant change the price, the tally and history', async ({ page, camera }) => {
  await camera.scan(tenDollar);
  await page.getByRole('radio', { name: 'Lightly Played' }).click();
  await expect(priceOn(page)).toHaveText('$7.00');
  await expect(tallyOn(page)).toHaveText('1 card · $7.00');

  await camera.scan(withVariants);
  const reverse = page.getByRole('radio', { name: 'Reverse Holofoil' });
  await reverse.click();
  await expect(page.getByRole('radio', { name: 'Near Mint' })).toBeChecked();
  await expect(priceOn(page)).toHaveText((await reverse.textContent()).match(/\$.*/)[0]);
  await expect
    .poll(async () => (await historyOf(account))[0].card.variant)
    .toBe('Reverse Holofoil');

  await priceOn(page).click();
  await expect(page).toHaveURL(`/card/${(await historyOf(account))[0].cardId}`);
});

test('a missing price is said to be missing, and every price names its language', async ({
  page,
  camera,
}) => {
  await camera.scan(nmOnly);
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await expect(priceOn(page)).toHaveText('—');
  await expect(resultOn(page)).toContainText(/No Damaged price\. Near Mint is \$\d/);
  await camera.scan(unpriced);
  await expect(resultOn(page)).toContainText('No market price');
  await expect(tallyOn(page)).toContainText('1 unpriced · 1 estimated');
  await camera.scan(japanese);
  await expect(resultOn(page)).toContainText('Japanese price');
});

test('adding to the collection and wishlist is saved, follows a correction, and can be undone', async ({
  page,
  camera,
}) => {
  const conditions = async () =>
    (await account.api(listCollection)).items.map((entry) => entry.condition);
  const wishes = async () => (await account.api(listWishlist)).items.length;
  await camera.scan(tenDollar);
  await button(page, 'Add to wishlist').click();
  await expect.poll(wishes).toBe(1);
  await button(page, /^Undo$/).click();
  await expect.poll(wishes).toBe(0);

  await button(page, 'Add to collection').click();
  await expect.poll(conditions).toEqual(['NM']);
  await page.getByRole('radio', { name: 'Lightly Played' }).click();
  await expect.poll(conditions).toEqual(['LP']);
  await button(page, 'Added · Undo').click();
  await expect.poll(conditions).toEqual([]);
});

test('twins open the picker, and nothing is priced or counted until one is chosen', async ({
  page,
  camera,
}) => {
  await camera.scan(identicalTwin);
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Your photo' })).toBeVisible();
  await expect(candidatesOn(page).nth(1)).toContainText(/#\d+.*\$\d/);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(priceOn(page)).toHaveCount(0);
  await expect(tallyOn(page)).toHaveText('0 cards · $0.00');

  await button(page, 'Choose the card').click();
  await candidatesOn(page).filter({ hasText: identicalTwin.setName }).click();
  await expect(resultOn(page)).toContainText(identicalTwin.setName);
  await expect(tallyOn(page)).toContainText('1 card');
  await expect
    .poll(async () => (await historyOf(account))[0].card?.printingId)
    .toBe(identicalTwin.id);
});

test('past five twins, All printings offers the rest', async ({ page, camera }) => {
  await camera.scan(manyTwins);
  await expect(candidatesOn(page)).toHaveCount(5);
  await expect(page.getByText('7 printings share this artwork')).toBeVisible();
  await button(page, 'All printings').click();
  await button(page.getByRole('dialog', { name: 'All printings' }), manyTwins.setName)
    .first()
    .click();
  await expect(resultOn(page)).toContainText(manyTwins.setName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

async function pickBySearch(page, printing) {
  await button(page, 'Search manually').last().click();
  const sheet = page.getByRole('dialog', { name: 'Search' });
  await sheet.locator('input').fill(printing.name);
  await button(sheet, `${printing.name} ${printing.setName}`).first().click();
}

test('"Not this card?" replaces the result in the tally and in history', async ({
  page,
  camera,
}) => {
  await camera.scan(tenDollar);
  await button(page, 'Not this card?').click();
  await pickBySearch(page, withVariants);
  await expect(resultOn(page)).toContainText(withVariants.name);
  await expect(page.getByRole('radiogroup', { name: 'Variant' }).getByRole('radio')).toHaveCount(3);
  await expect(tallyOn(page)).toHaveText(`1 card · ${await priceOn(page).textContent()}`);
  await expect
    .poll(async () => (await historyOf(account))[0].card.printingId)
    .toBe(withVariants.id);
  const [record] = await historyOf(account);
  expect(record.firstCardId).not.toBe(record.cardId);
});

test('no match gives the reason and leads to search', async ({ page, camera }) => {
  await button(page, 'Game: Auto').click();
  await page.getByRole('radio', { name: 'Disney Lorcana' }).click();
  await camera.scan(null);
  await expect(
    page.getByText('Card not recognized – try better lighting or search manually', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByText(/No card was in view.*Only Disney Lorcana was searched/),
  ).toBeVisible();
  await expectAccessible(page);
  await pickBySearch(page, tenDollar);
  await expect(priceOn(page)).toHaveText('$10.00');
});

test('a large chosen photo is sent as a small JPEG, and a non-photo is refused', async ({
  page,
}) => {
  async function choose(name, mimeType, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    await (await chooser).setFiles({ name, mimeType, buffer });
  }
  await choose(
    'card.png',
    'image/png',
    await sharp(await photoOf(tenDollar))
      .resize(2400)
      .png({ compressionLevel: 1 })
      .toBuffer(),
  );
  await expect(priceOn(page)).toHaveText('$10.00');
  const [{ photoUrl }] = await historyOf(account);
  const kept = await sharp(await (await page.request.get(photoUrl)).body()).metadata();
  expect(kept).toMatchObject({ format: 'jpeg', height: 1280 });

  await choose('notes.jpg', 'image/jpeg', Buffer.from('not a photo'));
  await expect(page.getByText("can't read that file")).toBeVisible();
  expect(await historyOf(account)).toHaveLength(1);
});

test('a sample card goes through the real recogniser', async ({ page }) => {
  await page.route('**/samples/photo', (route) =>
    route.continue({ url: `${route.request().url()}?printingId=${tenDollar.id}` }),
  );
  await button(page, 'Try a sample card').click();
  await expect(priceOn(page)).toHaveText('$10.00');
  expect(await historyOf(account)).toHaveLength(1);
});

test('the keyboard scans and sets the condition; zoom crops the photo; leaving stops the camera', async ({
  page,
  camera,
}) => {
  await button(page, 'Zoom 1×').click();
  await camera.show(tenDollar, { fill: 0.5 });
  await page.keyboard.press('s');
  await expect(priceOn(page)).toHaveText('$10.00');
  await page.keyboard.press('2');
  await expect(priceOn(page)).toHaveText('$7.00');
  await page.getByRole('radio', { name: 'Near Mint' }).press('Space');
  await expect(priceOn(page)).toHaveText('$10.00');
  const [{ photoUrl }] = await historyOf(account);
  expect((await sharp(await (await page.request.get(photoUrl)).body()).metadata()).width).toBe(640);

  expect(await camera.isOn()).toBe(true);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect.poll(camera.isOn).toBe(false);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect.poll(camera.isOn).toBe(true);
});

test('on a small phone in light mode every target has 44 points and the price is the largest text', async ({
  page,
  camera,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'light' });
  await camera.scan(withVariants);
  await expect(priceOn(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Scan card')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  const small = await page
    .locator('button, [role=radio], [role=switch], [role=tab]')
    .evaluateAll((targets) =>
      targets
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
        .map((target) => target.outerHTML),
    );
  expect(small).toEqual([]);
  const largest = await resultOn(page)
    .locator('*')
    .evaluateAll((parts) => {
      const sizeOf = (part) => parseFloat(getComputedStyle(part).fontSize);
      return parts.sort((a, b) => sizeOf(b) - sizeOf(a))[0].dataset.testid;
    });
  expect(largest).toBe('market-price');
});
