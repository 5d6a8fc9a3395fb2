import { randomUUID } from 'node:crypto';
import { createComment, createPost, deletePost } from '@tcscan/contracts/community';
import { FIXTURES } from '@tcscan/samples/catalog';
import { expect, expectAccessible, photoOf, test } from './support';
import { openConsole } from './support/console';

// Tests share one feed, so each finds its own posts by their text.
const unique = (words: string) => `${words} ${randomUUID().slice(0, 8)}`;
const articleWith = (page, text: string) =>
  page.getByRole('article').filter({ hasText: text, visible: true });

async function choose(page, text: string, action: string) {
  await articleWith(page, text)
    .getByRole('button', { name: /^Actions/ })
    .click();
  await page.getByRole('button', { name: action }).click();
}

test('acceptance 11: blocking hides posts and comments, and More can unblock', async ({
  page,
  signIn,
  newAccount,
}) => {
  const [blocked, { api }] = [await newAccount(), await signIn()];
  const [mine, theirs, reply] = ['Mine', 'Theirs', 'Reply'].map(unique);
  const { id } = await api(createPost, { body: { text: mine } });
  await blocked.api(createPost, { body: { text: theirs } });
  await blocked.api(createComment, { params: { id }, body: { text: reply } });

  await page.goto('/community');
  await expect(articleWith(page, mine)).toContainText('1 comment');
  await choose(page, theirs, 'Block user');
  await expect(articleWith(page, theirs)).toHaveCount(0);
  await articleWith(page, mine).getByRole('button', { name: 'Comment', exact: true }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  await page.goto('/more');
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: `Unblock ${blocked.user.displayName}` }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await page.goto(`/posts/${id}`);
  await expect(articleWith(page, reply)).toBeVisible();
});

test('the feed refreshes on return, cuts a tall post short, and forgets a post that is gone', async ({
  page,
  signIn,
  newAccount,
}) => {
  const author = await newAccount();
  await signIn();
  await page.goto('/community');
  await page.getByRole('tab', { name: 'More' }).click();
  const [tall, removed, blocked] = ['Tall', 'Removed', 'Blocked'].map(unique);
  const write = (text: string) => author.api(createPost, { body: { text } });
  await write(`${tall}${'\n'.repeat(1000)}${'x\n'.repeat(400)}The end`);
  const doomed = await write(removed);
  const kept = await write(blocked);
  await page.getByRole('tab', { name: 'Community' }).click();
  expect((await articleWith(page, tall).boundingBox()).height).toBeLessThan(400);
  await articleWith(page, tall).getByRole('button', { name: 'Show more' }).click();
  await expect(articleWith(page, tall)).toContainText('The end');

  const open = (text: string) =>
    articleWith(page, text).getByRole('button', { name: 'Comment', exact: true }).click();
  await open(removed);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.goBack();
  await author.api(deletePost, { params: doomed });
  await page.goForward();
  await expect(page.getByText('This post is gone')).toBeVisible();
  await page.goBack();
  await expect(articleWith(page, removed)).toHaveCount(0);

  await open(blocked);
  await expect(page).toHaveURL(`/posts/${kept.id}`);
  await page.goBack();
  await choose(page, blocked, 'Block user');
  await expect(articleWith(page, tall)).toHaveCount(0);
  await page.goForward();
  await expect(page.getByText('This post is gone')).toBeVisible();
  await expect(articleWith(page, blocked)).toHaveCount(0);
});

test('a user renames, posts with a card and photo, comments and deletes', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/more');
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Binder Keeper');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Display name' })).toContainText('Binder Keeper');

  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('button', { name: 'New post' }).click();
  const field = page.getByLabel('Your post');
  await field.fill('x'.repeat(2001));
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('at most 2000 characters')).toBeVisible();
  await expect(field).toHaveValue('x'.repeat(2001));

  const text = unique('<b>Pulled this today</b>');
  await field.fill(text);
  await page.getByRole('button', { name: 'Add a card' }).click();
  await page.getByRole('dialog').locator('input').fill(FIXTURES.tenDollar.name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: FIXTURES.tenDollar.name })
    .first()
    .click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const buffer = Buffer.from(await photoOf(FIXTURES.tenDollar));
  await (await chooser).setFiles({ name: 'pull.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  const post = articleWith(page, text);
  await expect(post).toContainText('Binder Keeper');
  await expect(post).toContainText(FIXTURES.tenDollar.name);
  await expect(post.getByRole('img', { name: "The post's photo" })).toBeVisible();
  await expectAccessible(page);

  await post.getByRole('button', { name: 'Comment', exact: true }).click();
  await page.getByLabel('Your comment').fill('From a single pack');
  await page.getByRole('button', { name: 'Send' }).click();
  await choose(page, 'From a single pack', 'Delete comment');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await choose(page, text, 'Delete post');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page).toHaveURL('/community');
  await expect(post).toHaveCount(0);
});

test('a report reaches the console, where an agent suspends the author and removes the post', async ({
  page,
  signIn,
  newAccount,
}) => {
  const [author, agent] = [await newAccount(), await newAccount({ role: 'agent' })];
  const text = unique('<img src=x> Cheap fakes');
  await author.api(createPost, { body: { text } });
  await signIn();
  await page.goto('/community');
  await choose(page, text, 'Report post');
  await page.getByLabel('Reason').fill('Sells counterfeits');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('An agent will look at it')).toBeVisible();

  await openConsole(page, agent, 'reports');
  const report = page.getByRole('listitem').filter({ hasText: text });
  await expect(report).toContainText('Sells counterfeits');
  await expectAccessible(page);
  await report.getByRole('button', { name: 'Suspend author' }).click();
  await expect(report).toHaveCount(0);
  await expect(author.api(createPost, { body: { text } })).rejects.toMatchObject({
    code: 'forbidden',
  });

  await page.getByRole('button', { name: 'Handled' }).click();
  page.once('dialog', (dialog) => dialog.accept());
  await report.getByRole('button', { name: 'Remove post' }).click();
  await expect(report).toContainText('removed the content');
});
