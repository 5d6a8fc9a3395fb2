import { createBinder } from '@tcscan/contracts/binders';
import { listCollection } from '@tcscan/contracts/collection';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { FIXTURES, twinsOf } from '@tcscan/samples/catalog';
import sharp from 'sharp';
import { expect, expectAccessible, photoOf, test } from './support';
import { button, candidatesOn, historyOf, priceOn, resultOn, tallyOn } from './support/scan';

const { tenDollar, withVariants, identicalTwin } = FIXTURES;

test('hands-free uploads each new card once, defers doubt, and keeps the screen awake', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  const uploaded = new Set();
  await page.exposeFunction('noteUpload', (scanId) => uploaded.add(scanId));
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) window.noteUpload(body.get('scanId'));
      send.call(this, body);
    };
    const { getImageData } = CanvasRenderingContext2D.prototype;
    window.looks = 0;
    CanvasRenderingContext2D.prototype.getImageData = function (...area) {
      window.looks++;
      return getImageData.apply(this, area);
    };
    navigator.wakeLock.request = async () => {
      window.awake = true;
      return { release: () => (window.awake = false) };
    };
  });
  /** For at least so long, and until the app has looked several times. */
  async function hold(printing, effects, ms = 700) {
    await camera.show(printing, effects);
    const before = await page.evaluate(() => window.looks);
    await page.waitForTimeout(ms);
    await page.waitForFunction((looks) => window.looks > looks + 8, before);
  }
  const handsFree = page.getByRole('switch', { name: 'Hands-free' });

  await page.goto('/scan');
  await handsFree.click();
  await hold(null);
  expect(uploaded.size).toBe(0);
  expect(await page.evaluate(() => window.awake)).toBe(true);
  await camera.show(tenDollar);
  await expect(tallyOn(page)).toContainText('1 card · $10.00');

  await hold(tenDollar, { blur: 14 }, 2000);
  await hold(tenDollar);
  await handsFree.click();
  await expect.poll(() => page.evaluate(() => window.awake)).toBe(false);
  await handsFree.click();
  await hold(tenDollar);
  expect(uploaded.size).toBe(1);

  await hold(null);
  await expect(priceOn(page)).toHaveText('$10.00');
  await camera.show(tenDollar);
  await expect(tallyOn(page)).toContainText('2 cards · $20.00');
  await camera.show(identicalTwin);
  await expect(page.getByTestId('price-range')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await camera.show(withVariants);
  await expect(tallyOn(page)).toContainText('3 cards');

  await button(page, '1 to check').click();
  await candidatesOn(page).nth(1).click();
  await expect(tallyOn(page)).toContainText('4 cards');
  await hold(withVariants);
  expect(await historyOf(account)).toHaveLength(4);
  expect(uploaded.size).toBe(4);
});

test("a run's settings stay in view, settle doubt, and send each card to a binder", async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn();
  const binder = await api(createBinder, { body: { name: 'Bulk' } });
  await page.addInitScript(() => {
    HTMLAudioElement.prototype.play = async () => void (window.chimes = (window.chimes ?? 0) + 1);
  });
  await page.goto('/scan');
  const twin = twinsOf(identicalTwin).find(({ id }) => id !== identicalTwin.id);
  await button(page, 'Run settings').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Lightly Played' }).click();
  await page.getByLabel('A find is worth at least').fill('6.50');
  await button(page, 'Add each card to').click();
  await page.getByRole('radio', { name: 'Bulk' }).click();
  await button(page, 'Set: Any').click();
  await button(page.getByRole('dialog', { name: 'Set', exact: true }), 'Game').click();
  await page.getByRole('radio', { name: GAME_NAMES[twin.game], exact: true }).click();
  await page.getByLabel('Set name or code').fill(twin.setCode);
  await button(page, twin.setName).click();
  await button(page, 'Done').click();
  await page.reload();
  await expect(button(page, 'Settings that are on')).toHaveText(`${twin.setName} · LP · To Bulk`);

  await test.step('a card of another set is still itself, and a find stands out', async () => {
    await camera.scan(tenDollar);
    await expect(priceOn(page)).toHaveText('$7.00');
    await expect(resultOn(page)).toContainText('Find');
    expect(await page.evaluate(() => window.chimes)).toBe(1);
    await camera.scan(withVariants);
    await expect(resultOn(page)).toContainText(withVariants.name);
    await expect(resultOn(page)).not.toContainText('Find');
    expect(await page.evaluate(() => window.chimes)).toBe(1);
  });

  await camera.scan(identicalTwin);
  await expect(resultOn(page)).toContainText(twin.setName);
  const inBinder = async () =>
    (await api(listCollection, { query: { binderId: binder.id } })).items.map(
      ({ condition }) => condition,
    );
  await expect.poll(inBinder).toEqual(['LP', 'LP', 'LP']);
  await button(page, 'Turn the settings off').click();
  await expect(button(page, 'Settings that are on')).toBeHidden();
});

test('a batch of photos runs through, with doubt left to check and a non-photo refused', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/scan');
  const large = await sharp(await photoOf(tenDollar))
    .resize(1500)
    .webp({ effort: 0 })
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (
    await chooser
  ).setFiles([
    { name: 'twin.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await photoOf(identicalTwin)) },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    { name: 'card.webp', mimeType: 'image/webp', buffer: large },
  ]);
  await expect(page.getByText("can't read that file")).toBeVisible();
  await expect(priceOn(page)).toHaveText('$10.00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, '1 to check')).toBeVisible();
  await expect(tallyOn(page)).toContainText('1 card · $10.00');

  const history = await historyOf(account);
  expect(history).toHaveLength(2);
  const kept = await sharp(await (await page.request.get(history[0].photoUrl)).body()).metadata();
  expect(kept.format).toBe('jpeg');
  expect(kept.height).toBeLessThanOrEqual(1600);
});
