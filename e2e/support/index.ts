import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { installCamera, type FakeCamera } from './camera';
import { mailTo } from './mail';
import { createAccount, type Account, type Server } from './server';
import { enterAccount } from './session';

export { photoOf } from './camera';
export { freshEmail, tcscan } from './server';
export { expect, mailTo };

type NewAccount = (options?: Parameters<typeof createAccount>[1]) => Promise<Account>;

interface Fixtures {
  server: Server;
  /** A new account with a typed API client, not signed in anywhere. */
  newAccount: NewAccount;
  /** A new account, signed in on `page`. Open a route next. */
  signIn: NewAccount;
  camera: FakeCamera;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: ({}, use) => use({ url: process.env.E2E_URL, dataDir: process.env.E2E_DATA_DIR }),
  baseURL: ({ server }, use) => use(server.url),
  newAccount: ({ server }, use) => use((options) => createAccount(server, options)),
  signIn: ({ page, server }, use) =>
    use(async (options) => {
      const account = await createAccount(server, options);
      await enterAccount(page, server, account);
      return account;
    }),
  camera: async ({ page }, use) => use(await installCamera(page)),
  // An uncaught error in the app fails whichever test meets it.
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

/** Signs in through the form that is on screen, with the code from the real e-mail. */
export async function signInByMail(page: Page, email: string): Promise<void> {
  const earlier = (await mailTo(email)).length;
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(async () => (await mailTo(email)).length).toBeGreaterThan(earlier);
  const [code] = (await mailTo(email)).at(-1).text.match(/\b\d{6}\b/);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** axe finds nothing serious or critical on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    ),
  ).toEqual([]);
}
