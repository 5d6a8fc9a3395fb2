import { deleteAccount, getMe } from '@tcscan/contracts/account';
import { getAgentTicket } from '@tcscan/contracts/console';
import { createTicket, getTicket, sendTicketMessage } from '@tcscan/contracts/tickets';
import { expect, expectAccessible, freshEmail, mailTo, signInByMail, test } from './support';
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
  await page.getByRole('button', { name: 'Save', exact: true }).click();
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

  await page.keyboard.press('ControlOrMeta+i');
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

  await page.keyboard.press('Escape');
  await page.keyboard.press('k');
  await expect(ticket.getByRole('heading', { name: 'Came later' })).toBeVisible();
  await page.keyboard.press('ControlOrMeta+e');
  await expect.poll(() => statusOf(second)).toBe('closed');
  await ticket.getByRole('button', { name: 'Reopen' }).click();
  await expect.poll(() => statusOf(second)).toBe('open');
  await ticket.getByLabel('Priority').selectOption('urgent');
  await ticket.getByLabel('Add a tag').fill('Billing');
  await page.keyboard.press('Enter');
  await ticket.getByLabel('Snooze').selectOption('For an hour');
  await expect(queue.first()).toContainText(/until .*urgent.*billing/);
  await page.getByRole('button', { name: 'Closed', exact: true }).click();
  await expect(page.getByText('Your filters hide 1 match.')).toBeVisible();
  await expectAccessible(page);
  await ticket.getByRole('link', { name: user.email }).click();
  await expect(page.getByRole('main')).toContainText('Free grades left3 of 3');
  await expectAccessible(page);
  await page.getByLabel('Tier').selectOption('Pro');
  await page.getByRole('button', { name: 'Set tier' }).click();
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
  await expect(page.getByLabel('Your reply')).toBeFocused();
  await send.click();
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  expect((await api(getTicket, { params })).status).toBe('answered');
});

test('no typed words switch a note to a reply, close or assign', async ({ page, newAccount }) => {
  const [{ user, api }, agent] = await Promise.all([newAccount(), newAccount({ role: 'agent' })]);
  const body = { subject: 'Refund', body: 'המחיר של Charizard שגוי, בבקשה תקנו' };
  const [params, next] = [await api(createTicket, { body }), await api(createTicket, { body })];
  await openConsole(page, agent, `tickets/${params.id}?q=${user.email}`);
  const thread = page.getByRole('group', { name: 'Thread' });
  await expect(thread.getByText('Charizard')).toHaveCSS('direction', 'rtl');
  const note = page.getByLabel('Note', { exact: true });
  await page.keyboard.type('nFirst note');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.keyboard.type('Probably a refund scam');
  await expect(note).toHaveValue('Probably a refund scam');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Attach pictures' }).click(),
  ]);
  await chooser.setFiles([]);
  await expect(note).toBeFocused();
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(note).toHaveValue('');

  // One way for each kind of thing that can hold the focus. The last moves on to the next ticket.
  for (const [holder, words] of [
    [thread, 'real scam, agreed'],
    [thread, 'jr is a fraud'],
    [page.getByRole('button', { name: 'Close', exact: true }), 'her fault again'],
    [page.getByLabel('Assignee', { exact: true }), 'me again'],
  ]) {
    await holder.focus();
    await page.keyboard.type(words, { delay: 30 });
    await page.keyboard.press('ControlOrMeta+Enter');
    await expect(note).toHaveValue('');
  }
  for (const { id } of [params, next]) {
    const seen = await agent.api(getAgentTicket, { params: { id } });
    expect(seen).toMatchObject({ status: 'open', assignee: null });
    expect(seen.messages.filter(({ internal }) => !internal)).toEqual([]);
  }
});

test('a lost answer, an unseen message, a double click and a deleted account cause no slip', async ({
  page,
  newAccount,
}) => {
  const [{ user, api }, agent] = await Promise.all([newAccount(), newAccount({ role: 'agent' })]);
  const params = await api(createTicket, { body: { subject: 'Refund', body: 'Please refund.' } });
  const stored = () => api(getTicket, { params });
  await openConsole(page, agent, `tickets/${params.id}`);
  const ticket = page.getByRole('article');
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await page.getByLabel('Your reply').fill('It is on its way.');
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await expect(ticket.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => mailTo(user.email)).toHaveLength(1);

  const poll = `**/console/tickets/${params.id}`;
  await page.route(poll, (route) => route.abort());
  await api(sendTicketMessage, { params, body: { text: 'To my new card, please.' } });
  const close = ticket.getByRole('button', { name: 'Close', exact: true });
  await close.click();
  await expect(page.getByText('Read it before you close it.')).toBeVisible();
  await page.unroute(poll);
  await expect(ticket).toContainText('To my new card');
  expect((await stored()).status).toBe('open');
  await expect(async () => {
    await close.dblclick({ delay: 100, timeout: 1000 }).catch(() => undefined);
    await expect(ticket.getByRole('button', { name: 'Reopen' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expectAccessible(page);
  expect(await stored()).toMatchObject({
    status: 'closed',
    messages: [{ from: 'agent' }, { from: 'user' }],
  });

  await api(deleteAccount, { body: { confirmation: 'delete' } });
  await expect(page.getByText('erased when its user deletes')).toBeVisible();
  await expect(page.getByText('Please refund.')).toHaveCount(0);
});
