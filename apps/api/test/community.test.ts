import { describe, expect, test } from 'bun:test';
import { deleteAccount, getMe } from '@tcscan/contracts/account';
import { listAudit } from '@tcscan/contracts/audit';
import {
  blockUser,
  createComment,
  createPost,
  deletePost,
  getPost,
  listBlocked,
  listComments,
  listPosts,
  unblockUser,
} from '@tcscan/contracts/community';
import { createGrade } from '@tcscan/contracts/grades';
import { uploadMedia } from '@tcscan/contracts/media';
import { actOnReport, createReport, listReports } from '@tcscan/contracts/reports';
import { POSTS } from '../src/services/community/feed';
import { addCard } from './support/catalog';
import { photoWithMetadata } from './support/photos';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();

const post = (user, fields = {}) =>
  user.call(createPost, { body: { text: 'Look at this pull', ...fields } });
const comment = (user, { id }, text = 'Nice') =>
  user.call(createComment, { params: { id }, body: { text } });
const feedOf = async (user) => (await user.call(listPosts)).items;
const authorsIn = (items) => items.map(({ authorId }) => authorId);
const upload = async (user) =>
  (await user.call(uploadMedia, { body: { photo: await photoWithMetadata() } })).key;
const statusOf = async (url) => (await fetch(server.url + url)).status;
const twoUsers = () => Promise.all([server.newUser(), server.newUser()]);

test('a post shows its card, photo and display name, never the address; deleting takes the photo', async () => {
  const [author, reader] = await twoUsers();
  const card = await addCard(server);
  const { key } = await author.call(uploadMedia, { body: { photo: await photoWithMetadata() } });
  expect((await refusalOf(post(reader, { photoKey: key }))).fields).toHaveProperty('photoKey');
  const { id } = await post(author, { cardId: card.id, photoKey: key });

  const [shown] = await feedOf(reader);
  expect(shown).toMatchObject({ id, card, authorName: author.displayName });
  expect(await (await reader.fetch('/posts')).text()).not.toContain(author.email);
  expect((await fetch(server.url + shown.photoUrl)).status).toBe(200);
  await author.call(deletePost, { params: { id } });
  expect((await fetch(server.url + shown.photoUrl)).status).toBe(404);
});

test('deleting a post keeps a photo that another record uses', async () => {
  const author = await server.newUser();
  const photoKey = await upload(author);
  const shown = await post(author, { photoKey });
  await author.call(createGrade, { body: { frontKey: photoKey } });
  await author.call(deletePost, { params: shown });
  expect(await statusOf(shown.photoUrl)).toBe(200);
});

test('pages neither skip nor repeat while new posts arrive', async () => {
  const user = await server.newUser();
  const ids = [];
  for (let made = 0; made < 4; made++) ids.unshift((await post(user)).id);
  const first = await user.call(listPosts, { query: { limit: 2 } });
  await post(user);
  const second = await user.call(listPosts, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
});

test("a blocked user's posts and comments are left out until unblocked", async () => {
  const [reader, blocked] = await twoUsers();
  const [own, theirs] = [await post(reader), await post(blocked)];
  await comment(blocked, own);
  await reader.call(blockUser, { params: { id: blocked.id } });

  expect(authorsIn(await feedOf(reader))).not.toContain(blocked.id);
  expect((await reader.call(listComments, { params: own })).items).toEqual([]);
  expect((await reader.call(getPost, { params: own })).commentCount).toBe(0);
  expect((await refusalOf(reader.call(getPost, { params: theirs }))).code).toBe('not_found');
  expect((await reader.call(getMe)).blockedUserIds).toEqual([blocked.id]);
  expect((await reader.call(listBlocked)).items).toEqual([
    { id: blocked.id, displayName: blocked.displayName },
  ]);

  await reader.call(unblockUser, { params: { id: blocked.id } });
  expect(authorsIn(await feedOf(reader))).toContain(blocked.id);
  expect((await reader.call(getPost, { params: own })).commentCount).toBe(1);
});

test('a deleted account has no posts or comments from that moment', async () => {
  const [reader, leaver] = await twoUsers();
  const own = await post(reader);
  await Promise.all([post(leaver), comment(leaver, own)]);
  await server.db.atomically(async () => {
    // Inside the deletion's transaction, so the purge cannot have run yet.
    await server.services.accountDeletion.delete(leaver);
    expect(
      authorsIn((await server.services.feed.posts(reader.id, { limit: 50 })).items),
    ).not.toContain(leaver.id);
    expect((await server.services.feed.post(reader.id, own.id)).commentCount).toBe(0);
  });
  expect(
    (await refusalOf(reader.call(deleteAccount, { body: { confirmation: 'yes' } }))).code,
  ).toBe('invalid');
});

test('empty and over-long text is refused by field, and posting is rate-limited', async () => {
  const user = await server.newUser();
  for (const text of ['  ', 'x'.repeat(2001)])
    expect((await refusalOf(post(user, { text }))).fields).toHaveProperty('text');
  const longest = await post(user, { text: 'x'.repeat(2000) });
  expect((await refusalOf(comment(user, longest, 'x'.repeat(1001)))).message).toContain('1000');
  for (let made = 1; made < POSTS.max; made++) await post(user);
  expect((await refusalOf(post(user))).code).toBe('rate_limited');
});

test('agents dismiss, remove, suspend and reinstate, all into the audit trail', async () => {
  const [author, reporter] = await twoUsers();
  const agent = await server.newUser({ role: 'agent' });
  const spam = await post(author, { text: 'Buy fakes here' });
  const rude = await comment(author, spam);
  const report = (targetType, { id }, by = reporter) =>
    by.call(createReport, { body: { targetType, targetId: id, reason: 'Spam' } });
  const act = ({ id }, action) => agent.call(actOnReport, { params: { id }, body: { action } });
  const queue = async (status) => (await agent.call(listReports, { query: { status } })).items;
  const [ofPost, , ofComment, ofUser] = [
    await report('post', spam),
    await report('post', spam, await server.newUser()),
    await report('comment', rude),
    await report('user', author),
  ];
  expect((await queue('open'))[0]).toMatchObject({
    id: ofPost.id,
    excerpt: 'Buy fakes here',
    removable: true,
  });

  await act(ofComment, 'dismiss');
  expect((await reporter.call(listComments, { params: spam })).items).toHaveLength(1);
  await act(ofPost, 'remove');
  expect(authorsIn(await feedOf(reporter))).not.toContain(author.id);
  expect((await queue('open')).map(({ id }) => id)).toEqual([ofUser.id]);

  await act(ofUser, 'suspend');
  expect((await refusalOf(post(author))).code).toBe('forbidden');
  expect((await refusalOf(comment(author, await post(reporter)))).code).toBe('forbidden');
  await act(ofUser, 'reinstate');
  expect((await post(author)).authorId).toBe(author.id);

  expect(await queue('handled')).toHaveLength(4);
  const actions = (await agent.call(listAudit)).items.map(({ action }) => action);
  expect(actions).toEqual([
    'report.reinstate',
    'report.suspend',
    'report.remove',
    'report.dismiss',
  ]);
});

describe('a report', () => {
  async function reportedPost() {
    const [author, reporter] = await twoUsers();
    const agent = await server.newUser({ role: 'agent' });
    const shown = await post(author, { photoKey: await upload(author) });
    const send = () =>
      reporter.call(createReport, {
        body: { targetType: 'post', targetId: shown.id, reason: 'My own words' },
      });
    const queued = async (status = 'open') =>
      (await agent.call(listReports, { query: { status } })).items.filter(
        ({ targetId }) => targetId === shown.id,
      );
    const dismiss = ({ id }) =>
      agent.call(actOnReport, { params: { id }, body: { action: 'dismiss' } });
    return { author, reporter, shown, send, queued, dismiss };
  }

  test('counts once for each user, also in parallel and after a dismissal', async () => {
    const { send, queued, dismiss } = await reportedPost();
    const replies = await Promise.all([send(), send(), send()]);
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await queued()).toHaveLength(1);
    await dismiss(replies[0]);
    await send();
    expect(await queued()).toEqual([]);
  });

  test("outlasts its reporter's account, without their address or words", async () => {
    const { reporter, send, queued } = await reportedPost();
    await send();
    await reporter.call(deleteAccount, { body: { confirmation: 'delete' } });
    await until(async () => (await queued())[0]?.reporterId !== reporter.id);
    expect(await queued()).toMatchObject([
      {
        reporterId: null,
        reporterEmail: null,
        reason: null,
        excerpt: 'Look at this pull',
        removable: true,
      },
    ]);
  });

  test('keeps the photo of a deleted post until an agent has acted', async () => {
    const { author, shown, send, queued, dismiss } = await reportedPost();
    await send();
    await author.call(deletePost, { params: shown });
    const [report] = await queued();
    expect(report.removable).toBe(false);
    expect(await statusOf(report.photoUrl)).toBe(200);

    await dismiss(report);
    expect(await statusOf(report.photoUrl)).toBe(404);
    expect(await queued('handled')).toMatchObject([{ photoUrl: null }]);
  });
});
