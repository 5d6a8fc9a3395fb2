import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, test } from './support';
import { button, historyOf, priceOn, resultOn, tallyOn } from './support/scan';

const { tenDollar, withVariants } = FIXTURES;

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

test('offline says so, keeps every photo, and sends them all on Retry', async ({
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
  await expect(button(page, 'Review 1 unfinished scan')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(tallyOn(page)).toContainText('2 cards');
  await expect(priceOn(page)).toHaveText('$10.00');
  expect(await historyOf(account)).toHaveLength(2);
});

/** Lets the next scan reach the server, but keeps its reply from the app until released. */
async function holdNextReply(page) {
  await page.evaluate(() => {
    const realFetch = window.fetch;
    window.fetch = async (url, init) => {
      if (!String(url).endsWith('/scan')) return realFetch(url, init);
      window.fetch = realFetch;
      const response = await realFetch(url, init);
      return new Promise((resolve, reject) => {
        window.releaseReply = () => resolve(response);
        init.signal.addEventListener('abort', () => reject(init.signal.reason));
      });
    };
  });
  return {
    arrived: () => expect.poll(() => page.evaluate(() => Boolean(window.releaseReply))).toBe(true),
    release: () => page.evaluate(() => window.releaseReply()),
  };
}

test('a timeout keeps the photo, and Retry makes one record', async ({ page, signIn, camera }) => {
  const account = await signIn();
  await page.clock.install();
  await page.goto('/scan');
  const reply = await holdNextReply(page);
  await camera.scan(tenDollar);
  await reply.arrived();
  await page.clock.fastForward(20_000);
  await expect(page.getByText('The server took too long')).toBeVisible();

  await camera.show(null);
  await button(page, 'Retry').click();
  await expect(priceOn(page)).toHaveText('$10.00');
  await expect(tallyOn(page)).toHaveText('1 card · $10.00');
  expect(await historyOf(account)).toHaveLength(1);
});

test('a late reply is counted but never replaces a newer result', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn();
  // The held reply must not time out, however slow the machine.
  await page.addInitScript(() => (AbortController.prototype.abort = () => undefined));
  await page.goto('/scan');
  const reply = await holdNextReply(page);
  await camera.scan(withVariants);
  await reply.arrived();
  await expect(page.getByText('Identifying…')).toBeVisible();
  await camera.scan(tenDollar);
  await expect(priceOn(page)).toHaveText('$10.00');
  await reply.release();
  await expect(tallyOn(page)).toContainText('2 cards');
  await expect(resultOn(page)).toContainText(tenDollar.name);
});
