import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, test } from './support';
import { button, candidatesOn, historyOf, priceOn, setCondition, tallyOn } from './support/scan';

const { tenDollar, withVariants, identicalTwin } = FIXTURES;

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('acceptance 9: a denied camera gives an explanation, settings and manual search', async ({
    page,
    context,
    signIn,
  }) => {
    await signIn();
    await page.goto('/scan');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(page.getByText('Scanning needs the camera')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Search manually').click();
    const search = page.getByRole('dialog', { name: 'Search' });
    await search.locator('input').fill(tenDollar.name);
    await button(search, `${tenDollar.name} ${tenDollar.setName}`).first().click();
    await expect(priceOn(page)).toHaveText('$10.00');

    await button(page, 'Open settings').click();
    await context.grantPermissions(['camera']);
    await button(page, 'Try the camera again').click();
    await expect(button(page, 'Scan card')).toBeEnabled();
  });
});

test('a device without a camera is offered a photo instead', async ({ page, signIn }) => {
  await signIn();
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
  });
  await page.goto('/scan');
  await expect(page.getByText('No camera found')).toBeVisible();
  await expect(button(page, 'Choose a photo')).toBeVisible();
});

test('the browser is asked for its full resolution, and a torch is offered where there is one', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.addInitScript(() => {
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) =>
      void (window.torch = advanced[0].torch);
  });
  await page.goto('/scan');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect.poll(() => page.evaluate(() => window.torch)).toBe(true);
  expect(await page.locator('video').evaluate((video) => video.videoWidth)).toBeGreaterThanOrEqual(
    1920,
  );
});

test('offline says so and keeps every photo, and they are sent when the connection is back', async ({
  page,
  context,
  signIn,
  camera,
}) => {
  const account = await signIn();
  await page.goto('/scan');
  await expect(button(page, 'Scan card')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await camera.scan(withVariants);
  await expect(page.getByText('The photo is kept')).toBeVisible();
  await camera.scan(tenDollar);
  await expect(button(page, '2 waiting')).toBeVisible();

  await context.setOffline(false);
  await expect(tallyOn(page)).toContainText('2 cards');
  await expect(priceOn(page)).toHaveText('$10.00');
  expect(await historyOf(account)).toHaveLength(2);
});

/** Notes the size of each photo that is sent. While `window.stalled` is set, none leaves. */
function watchUploads() {
  const { send } = XMLHttpRequest.prototype;
  window.uploads = [];
  XMLHttpRequest.prototype.send = function (body) {
    if (!(body instanceof FormData)) return send.call(this, body);
    window.uploads.push({ bytes: body.get('photo').size, scanId: body.get('scanId') });
    if (!window.stalled) return send.call(this, body);
    window.stalled = { request: this };
    this.abort = () => this.onabort();
  };
}

test('a photo is sized for the link, and a sharper or smaller one belongs to the same scan', async ({
  page,
  signIn,
  camera,
}) => {
  const account = await signIn();
  await page.addInitScript(watchUploads);
  await page.clock.install();
  await page.goto('/scan');
  const uploads = () => page.evaluate(() => window.uploads);
  const stall = () => page.evaluate(() => void (window.stalled = true));

  await test.step('doubt earns more detail', async () => {
    // However slow the machine, no time passes, so the link looks fast.
    await page.clock.setFixedTime(Date.now());
    await camera.scan(identicalTwin, { width: 1440, noise: 0.5 });
    await candidatesOn(page).first().click();
    const [first, second] = await uploads();
    expect(first.bytes).toBeLessThan(75_000);
    expect(second.bytes).toBeGreaterThan(first.bytes);
    expect(second.scanId).toBe(first.scanId);
    await page.clock.setSystemTime(Date.now());
  });

  await test.step('progress shows, and a condition goes to the card that is being identified', async () => {
    await stall();
    await camera.scan(tenDollar, { width: 1440, noise: 0.5 });
    await expect.poll(uploads).toHaveLength(3);
    await page.evaluate(() => window.stalled.request.upload.onprogress({ loaded: 2, total: 5 }));
    await expect(page.getByText('Sending… 40%')).toBeVisible();
    await expect(priceOn(page)).toBeHidden();
    await setCondition(page, 'Lightly Played');
  });

  await test.step('20 seconds without progress bring a smaller photo', async () => {
    await page.evaluate(() => void (window.stalled = false));
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
    await expect(page.getByText('The server took too long')).toBeVisible();
    await button(page, 'Retry').click();
    await page.clock.resume();
    await expect(priceOn(page)).toHaveText('$7.00');
    const [, , stalled, smaller] = await uploads();
    expect(smaller.bytes).toBeLessThan(stalled.bytes / 1.5);
    expect(smaller.scanId).toBe(stalled.scanId);
  });
  expect(await historyOf(account)).toHaveLength(2);
});
