import { getMe } from '@tcscan/contracts/account';
import { createTicket, getTicket, sendTicketMessage } from '@tcscan/contracts/tickets';
import { expect, expectAccessible, freshEmail, signInByMail, test } from './support';
import { DESKTOP, openConsole } from './support/console';

test.use({ isMobile: false, hasTouch: false, viewport: DESKTOP });

test('someone who is no agent is told so, and sees no ticket', async ({ page }) => {
  await page.goto('/console/tickets');
  await signInByMail(page, freshEmail());
  await expect(page.getByRole('alert')).toContainText("not a support agent's");
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('an agent works through the queue by keyboard, with a saved reply', async ({
  page,
  newAccount,
}) => {
  const [{ user, api }, agent] = await Promise.all([newAccount(), newAccount({ role: 'agent' })]);
  const markup = '<img src=x onerror="throw 1"> is text';
  const first = await api(createTicket, { body: { subject: 'Waited longest', body: markup } });
  const second = await api(createTicket, { body: { subject: 'Came later', body: 'Hello' } });
  const statusOf = async ({ id }) => (await api(getTicket, { params: { id } })).status;
  const title = `Thanks ${user.id}`;

  await openConsole(page, agent, 'replies');
  await page.getByRole('button', { name: 'New reply' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Text').fill('Thank you for writing.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Tickets' }).click();
  await expect(page.getByText('Choose a ticket')).toBeVisible();
  await page.keyboard.press('?');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('/');
  await page.keyboard.insertText(user.email);
  await expect(page.getByRole('button', { name: 'All', pressed: true })).toBeVisible();
  const queue = page.getByRole('list', { name: 'Queue' }).getByRole('link');
  await expect(queue).toHaveText([/Waited longest/, /Came later/]);
  await page.keyboard.press('Escape');
  await page.keyboard.press('j');
  const ticket = page.getByRole('article');
  await expect(ticket).toContainText(markup);
  await expect(ticket.getByRole('region', { name: 'Their other' })).toContainText('Came later');

  await page.keyboard.press('a');
  await expect(ticket.getByLabel('Assignee')).toHaveValue(agent.user.id);
  await page.keyboard.press('s');
  await page.getByLabel('Find a saved reply').fill(title);
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Your reply')).toHaveValue('Thank you for writing.');
  await page.keyboard.press('ControlOrMeta+Shift+Enter');
  await expect(queue).toHaveText([/Came later/, /Waited longest/]);
  expect(await api(getTicket, { params: first })).toMatchObject({
    status: 'closed',
    messages: [{ text: 'Thank you for writing.' }],
  });

  await page.keyboard.press('k');
  await expect(ticket.getByRole('heading', { name: 'Came later' })).toBeVisible();
  await page.keyboard.press('e');
  await expect.poll(() => statusOf(second)).toBe('closed');
  await ticket.getByRole('button', { name: 'Reopen' }).click();
  await expect.poll(() => statusOf(second)).toBe('open');
  await ticket.getByLabel('Tier').selectOption('Pro');
  await ticket.getByRole('button', { name: 'Set tier' }).click();
  await expect.poll(async () => (await api(getMe)).tier).toBe('pro');

  await page.getByRole('link', { name: 'Audit' }).click();
  await expect(page.getByRole('row', { name: agent.user.email }).first()).toContainText(
    'free to pro',
  );
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByRole('row', { name: 'Grand Archive' })).toBeVisible();
  await expectAccessible(page);
});

test("an agent's draft outlasts a reload, and is held when the thread changes", async ({
  page,
  newAccount,
}) => {
  const [{ api }, agent] = await Promise.all([newAccount(), newAccount({ role: 'agent' })]);
  const params = await api(createTicket, { body: { subject: 'Refund', body: 'Please refund.' } });
  await openConsole(page, agent, `tickets/${params.id}`);
  const send = page.getByRole('button', { name: 'Reply', exact: true });
  await send.click();
  await expect(page.getByText('Message is required.')).toBeVisible();
  await page.getByLabel('Your reply').fill('It is on its way.');
  await page.reload();
  await expect(page.getByLabel('Your reply')).toHaveValue('It is on its way.');

  await api(sendTicketMessage, { params, body: { text: 'Never mind, keep it.' } });
  await expect(page.getByText('changed while you were writing')).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Never mind, keep it.');
  await expect(send).toBeDisabled();
  await page.setViewportSize({ width: 390, height: 800 });
  await expectAccessible(page);
  await page.getByRole('button', { name: "I've read it" }).click();
  await send.click();
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  expect((await api(getTicket, { params })).status).toBe('answered');
});
