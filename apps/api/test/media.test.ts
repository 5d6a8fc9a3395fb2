import { expect, test } from 'bun:test';
import { uploadMedia } from '@tcscan/contracts/media';
import { mediaFolderOf } from '../src/services/media/retention';
import { photoWithMetadata } from './support/photos';
import { useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();

async function upload(idempotencyKey?: string, user?) {
  user ??= await server.newUser();
  const body = { photo: await photoWithMetadata() };
  return { user, ...(await user.call(uploadMedia, { body, idempotencyKey })) };
}

test('an upload comes back through its signed URL, without metadata', async () => {
  const response = await fetch(server.url + (await upload()).url);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(await response.text()).not.toContain('private owner');
});

test('a URL that is unsigned, altered or expired is refused', async () => {
  const [{ url, key }, other] = [await upload(), await upload()];
  const expired = server.services.media.urlOf(key, Date.now() - 2 * 3600_000);
  const altered = [url.replace(key, other.key), url.replace('expires=', 'expires=1')];
  for (const path of [url.split('?')[0], ...altered, expired]) {
    expect((await fetch(server.url + path)).status).toBe(403);
  }
});

test('removing a photo ends its URL and deletes its file', async () => {
  const { user, key, url } = await upload();
  const { media, platform } = server.services;
  await server.db.atomically(() => media.remove([key]));
  expect((await fetch(server.url + url)).status).toBe(404);
  await until(async () => !(await platform.files.get(`${mediaFolderOf(user.id)}/${key}`)));
});

test("one key has one effect, even in parallel, and is its user's alone", async () => {
  const user = await server.newUser();
  const replies = await Promise.all([1, 2, 3, 4].map(() => upload('same', user)));
  expect(new Set(replies.map(({ key }) => key)).size).toBe(1);
  expect((await upload('same')).key).not.toBe(replies[0].key);
  const headers = { 'idempotency-key': 'same' };
  expect((await user.fetch('/me', { method: 'PATCH', headers })).status).toBe(409);
});
