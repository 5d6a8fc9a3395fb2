import { getMe } from '@tcscan/contracts/account';
import { addEntry } from '@tcscan/contracts/collection';
import { searchCards } from '@tcscan/contracts/catalog';
import { FIXTURES } from '@tcscan/samples/catalog';
import { startProvider } from '../apps/api/test/support/oidc-provider';
import { expect, expectAccessible, signInByMail, test } from './support';
import { startServer } from './support/server';

test('acceptance 12: a deleted account is signed out, and its address starts an empty one', async ({
  page,
  newAccount,
}) => {
  const { user, api: otherDevice } = await newAccount();
  const { items } = await otherDevice(searchCards, { query: { q: FIXTURES.tenDollar.name } });
  await otherDevice(addEntry, { body: { cardId: items[0].id } });
  await page.goto('/collection');
  await signInByMail(page, user.email);
  await expect(page.getByText(FIXTURES.tenDollar.name)).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Type DELETE to confirm.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(otherDevice(getMe)).rejects.toMatchObject({ code: 'account_deleted' });

  await signInByMail(page, user.email);
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('Scan your first card')).toBeVisible();
});

test('social sign-in refuses an unverified address, and returns a verified one to its page', async ({
  page,
}) => {
  test.slow();
  const provider = await startProvider();
  const server = await startServer([], provider.env);
  try {
    const button = page.getByRole('button', { name: 'Continue with Example ID' });
    provider.claims = { sub: 'one', email: 'social@example.com', email_verified: false };
    await page.goto(`${server.url}/sign-in`);
    await button.click();
    await expect(page.getByText('has not verified your e-mail address')).toBeVisible();

    provider.claims = { ...provider.claims, email_verified: true };
    await page.goto(`${server.url}/more`);
    await button.click();
    await expect(page.getByText('social@example.com')).toBeVisible();
    await expect(page).toHaveURL(`${server.url}/more`);
  } finally {
    await Promise.all([server.stop(), provider.stop()]);
  }
});
