import { expect, test } from 'bun:test';
import { createBinder, listBinders } from '@tcscan/contracts/binders';
import { uploadMedia } from '@tcscan/contracts/media';
import { eq, sql } from 'drizzle-orm';
import { idempotencyKeys } from '../src/db/schema';
import { plainPhoto } from './device/catalog';
import { refusalOf, useTestServer } from './support/server';
import { newConversation } from './support/tickets';

const server = useTestServer();

test('a used key answers 422 to another body, and as before to the same one spelled otherwise', async () => {
  const user = await server.newUser();
  const id = crypto.randomUUID();
  const post = (body: string) =>
    user.fetch('/binders', { method: 'POST', headers: { 'idempotency-key': 'k' }, body });
  const first = await (await post(`{"id":"${id}","name":"Trades"}`)).json();

  const other = await post(`{"id":"${id}","name":"Keepers"}`);
  expect([other.status, (await other.json()).code]).toEqual([422, 'key_reused']);
  expect(await (await post(`{ "name": "Trades", "id": "${id}" }`)).json()).toEqual(first);
  expect((await user.call(listBinders)).items).toEqual([first]);
});

test("a file's bytes count as its body", async () => {
  const user = await server.newUser();
  const upload = async (shade: number) =>
    user.call(uploadMedia, { body: { photo: await plainPhoto(shade) }, idempotencyKey: 'k' });
  expect((await upload(1)).key).toBe((await upload(1)).key);
  expect((await refusalOf(upload(2))).code).toBe('key_reused');
});

test('a key that release 0.1 stored without a digest is still answered', async () => {
  const user = await server.newUser();
  const reply = { id: 'b', userId: user.id, name: 'Old', createdAt: '2026-01-01T00:00:00.000Z' };
  await server.db.insert(idempotencyKeys).values({
    userId: user.id,
    key: 'k',
    call: 'POST /api/v1/binders',
    reply: JSON.stringify(reply),
  });
  expect(await user.call(createBinder, { body: { name: 'Old' }, idempotencyKey: 'k' })).toEqual(
    reply,
  );
});

test('what is stored for the messages of a thread does not grow with the thread', async () => {
  const { user, agent, write, answer } = await newConversation(server);
  for (let turn = 0; turn < 10; turn++) {
    await write('q'.repeat(1000), {}, `q${turn}`);
    await answer('a'.repeat(1000), {}, `a${turn}`);
  }
  for (const { id } of [user, agent]) {
    const [{ longest }] = await server.db
      .select({ longest: sql`max(length(${idempotencyKeys.reply}))` })
      .from(idempotencyKeys)
      .where(eq(idempotencyKeys.userId, id));
    expect(longest).toBeLessThan(200);
  }
  const repeated = await write('q'.repeat(1000), {}, 'q0');
  expect(repeated.messages).toEqual((await write('q'.repeat(1000), {}, 'q9')).messages);
});
