import { signOut } from '@tcscan/contracts/account';
import { expect, expectAccessible, freshEmail, signInByMail, test } from './support';

test('a mailed code signs in, opens Scan and lasts over a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter a valid e-mail address.')).toBeVisible();
  await expectAccessible(page);
  await signInByMail(page, freshEmail());
  await expect(page).toHaveURL('/scan');
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText([
    'Scan',
    'Collection',
    'Prices',
    'Community',
    'More',
  ]);

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test('an unreachable server and a wrong code are explained, and the address is kept', async ({
  page,
}) => {
  await page.goto('/sign-in');
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail').fill(freshEmail());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill('12');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter the six digits')).toBeVisible();
});

test('a refused token leads to sign-in, and then back to the same screen', async ({
  page,
  signIn,
}) => {
  const { api, user } = await signIn();
  await api(signOut);
  await page.goto('/more');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInByMail(page, user.email);
  await expect(page).toHaveURL('/more');
  await expect(page.getByText(user.email)).toBeVisible();
});

test('Pro has a Vendor tab, which a wide screen shows in the rail', async ({ page, signIn }) => {
  await signIn({ tier: 'pro' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/more');
  await page.getByRole('navigation').getByRole('tab', { name: 'Vendor' }).click();
  await expect(page).toHaveURL('/vendor');
});
