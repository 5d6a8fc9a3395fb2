import { afterEach, beforeEach, expect, jest, test } from 'bun:test';
import { createClient, REQUEST_TIMEOUT_MS } from '../src/client';
import { uploadMedia } from '../src/media';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUpload() {
  const link = { fractions: [] };
  const api = createClient({
    baseUrl: '',
    token: () => null,
    fetch: (_, { signal }, progress) =>
      new Promise((answer, fail) => {
        signal.addEventListener('abort', fail);
        Object.assign(link, { answer, progress });
      }),
  });
  const onProgress = (fraction) => link.fractions.push(fraction);
  return { link, upload: api(uploadMedia, { body: { photo: new Blob(['a']) }, onProgress }) };
}

test('a slow upload goes on for as long as it makes progress, and tells of it', async () => {
  const { link, upload } = startUpload();
  for (const fraction of [0.3, 0.6, 1]) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    link.progress(fraction);
  }
  link.answer(Response.json({ key: 'k', url: '/k' }));
  expect((await upload).key).toBe('k');
  expect(link.fractions).toEqual([0.3, 0.6, 1]);
});

test('one that stalls fails 20 seconds after its last progress', async () => {
  const { link, upload } = startUpload();
  link.progress(0.5);
  jest.advanceTimersByTime(20_000);
  expect(await upload.catch(({ code }) => code)).toBe('timeout');
});
