import { once } from 'node:events';
import { createServer } from 'node:http';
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

/** The same app under another title, as the service worker's list of files would announce it. */
const asNextRelease = (text) =>
  text.replace(/<title>[^<]*/, '<title>Next').replace(/(url:"index.html",revision:")/, '$1next-');

test('a new release is fetched on return to the app, and shown once the user looks away', async ({
  page,
  server,
}) => {
  // Playwright cannot intercept a service worker's own script.
  let released = false;
  const front = createServer((request, response) => {
    void fetch(server.url + request.url).then(async (reply) => {
      response.writeHead(reply.status, { 'content-type': reply.headers.get('content-type') });
      const changed = released && /^\/(sw\.js|index\.html)/.test(request.url);
      response.end(changed ? asNextRelease(await reply.text()) : await reply.bytes());
    });
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const setHidden = (hidden) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);

  try {
    await page.clock.install();
    await page.goto(`http://127.0.0.1:${front.address().port}/sign-in`);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await page.getByLabel('E-mail').fill('half@typed');
    await page.clock.fastForward(10_000);

    released = true;
    const first = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    await setHidden(false);
    await page.waitForFunction((old) => navigator.serviceWorker.controller !== old, first);
    await expect(page.getByLabel('E-mail')).toHaveValue('half@typed');

    await setHidden(true);
    await expect(page).toHaveTitle('Next');
    await expect(page.getByLabel('E-mail')).toBeVisible();
  } finally {
    front.close().closeAllConnections();
  }
});
