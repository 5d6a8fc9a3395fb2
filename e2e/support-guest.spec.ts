import { createHelpAnswer } from '@tcscan/contracts/help';
import { expect, expectAccessible, freshEmail, mailTo, test } from './support';
import { openConsole } from './support/console';
import { button } from './support/scan';

test('someone who cannot sign in is offered help, writes, and goes on through a private link', async ({
  page,
  context,
  newAccount,
}) => {
  const [email, agent] = [freshEmail(), await newAccount({ role: 'agent' })];
  const help = { title: 'My sign-in code does not arrive', text: 'Look in your spam folder.' };
  await agent.api(createHelpAnswer, { body: help });
  await page.goto('/sign-in');
  await expectAccessible(page);
  await button(page, 'Write to support').click();
  await button(page, /^Send$/).press('Enter');
  await expect(page.getByLabel('E-mail')).toBeFocused();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Subject').fill('Locked out');
  await page.getByLabel('Message').fill('No codes arrived today.');
  await button(page, help.title).click();
  await expect(page.getByText(help.text)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Send$/).click();
  await expect(page.getByText(`We will answer to ${email}`)).toBeVisible();

  const agentPage = await context.newPage();
  await openConsole(agentPage, agent, `tickets?q=${email}`);
  await agentPage.getByRole('link', { name: 'Unverified' }).click();
  await agentPage.getByLabel('Your reply').fill('Which provider do you use?');
  await expectAccessible(agentPage);
  await button(agentPage, /^Reply$/).click();

  await expect.poll(() => mailTo(email)).toHaveLength(1);
  await page.bringToFront();
  await page.goto((await mailTo(email))[0].text.match(/http\S+/)[0]);
  await expect(page.getByRole('log')).toContainText('Which provider');
  await page.getByLabel('Reply').fill('My own server.');
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toContainText('My own server.');
  await expectAccessible(page);
  await expect(agentPage.getByRole('article')).toContainText('My own server.');
});
