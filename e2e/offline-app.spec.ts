import { expect, test } from './support';

test.use({ serviceWorkers: 'allow' });

test('the web app can be installed, and opens without a connection', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  const served = await page.goto('/index.html');
  expect(served.headers()['content-security-policy']).toContain("script-src 'self'");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await context.newCDPSession(page);
  const manifest = await devtools.send('Page.getAppManifest');
  expect([manifest.errors, JSON.parse(manifest.data).display]).toEqual([[], 'standalone']);

  await devtools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/collection');
  await expect(page.getByRole('heading', { name: 'Collection', level: 1 })).toBeVisible();
  expect(
    await page.evaluate(
      () => [...document.fonts].filter(({ status }) => status === 'loaded').length,
    ),
  ).toBe(4);
});
