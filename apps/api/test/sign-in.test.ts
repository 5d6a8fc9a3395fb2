import { expect, test } from 'bun:test';
import { getMe, requestCode, signOut, updateMe, verifyCode } from '@tcscan/contracts/account';
import { eq } from 'drizzle-orm';
import { sessions, signInCodes } from '../src/db/schema';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer();

async function mailedCode(email: string) {
  expect(await server.nobody.call(requestCode, { body: { email } })).toEqual({ ok: true });
  return server.smtp.mailTo(email.trim().toLowerCase()).at(-1).text.match(/\d{6}/)[0];
}
const verify = (email: string, code: string) =>
  server.nobody.call(verifyCode, { body: { email, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('a mailed code signs in once, however the address is spelled', async () => {
  const code = await mailedCode(' First@Example.com ');
  const { token, user } = await verify('first@example.com', code);
  expect(user).toMatchObject({ email: 'first@example.com', tier: 'free', defaultBuyPct: 60 });
  expect(user.displayName).not.toContain('first');
  expect(await server.caller(token).call(getMe)).toEqual({ ...user, blockedUserIds: [] });
  expect((await refusalOf(verify('first@example.com', code))).fields).toHaveProperty('code');
});

test('five wrong tries use a code up, and a new code works', async () => {
  const email = 'tries@example.com';
  const code = await mailedCode(email);
  for (let tries = 0; tries < 5; tries++) await refusalOf(verify(email, otherThan(code)));
  expect((await refusalOf(verify(email, code))).message).toContain('Too many wrong tries');
  expect((await verify(email, await mailedCode(email))).user.email).toBe(email);
});

test('the newest of two codes works', async () => {
  await mailedCode('twice@example.com');
  const { user } = await verify('twice@example.com', await mailedCode('twice@example.com'));
  expect(user.email).toBe('twice@example.com');
});

test('a code expires', async () => {
  const code = await mailedCode('late@example.com');
  await server.db.update(signInCodes).set({ expiresAt: new Date(Date.now() - 1000) });
  expect((await refusalOf(verify('late@example.com', code))).code).toBe('invalid');
});

test('codes for one address are rate-limited', async () => {
  for (let sent = 0; sent < 6; sent++) await mailedCode('eager@example.com');
  const body = JSON.stringify({ email: 'eager@example.com' });
  const response = await server.nobody.fetch('/auth/code', { method: 'POST', body });
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a mail outage is said, not hidden', async () => {
  server.smtp.down = true;
  const refusal = await refusalOf(
    server.nobody.call(requestCode, { body: { email: 'a@example.com' } }),
  );
  server.smtp.down = false;
  expect(refusal.code).toBe('unavailable');
});

test('signing out or expiring ends a session', async () => {
  const [leaving, lapsed] = [await server.newUser(), await server.newUser()];
  await leaving.call(signOut);
  await server.db
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, lapsed.id));
  for (const user of [leaving, lapsed]) expect((await user.fetch('/me')).status).toBe(401);
});

test('settings change, but a client cannot set its own tier or role', async () => {
  const user = await server.newUser();
  const body = { displayName: ' Binder Keeper ', defaultBuyPct: 62.5, tier: 'pro', role: 'agent' };
  expect(await user.call(updateMe, { body })).toMatchObject({
    displayName: 'Binder Keeper',
    defaultBuyPct: 62.5,
    tier: 'free',
    role: 'user',
  });
  const refusal = await refusalOf(user.call(updateMe, { body: { defaultBuyPct: 101 } }));
  expect(refusal.fields).toHaveProperty('defaultBuyPct');
});

const post = (path: string, body: object, network: string) =>
  server.nobody.fetch(path, {
    method: 'POST',
    headers: { 'x-forwarded-for': network },
    body: JSON.stringify(body),
  });
const newestMail = (email: string) => {
  const { text } = server.smtp.mailTo(email).at(-1);
  return { code: text.match(/\d{6}/)[0], longCode: text.match(/(\d{4} ?){4}/)[0] };
};

/** Asks for all the codes that one network may, and guesses at each. */
async function pester(email: string, network: string) {
  while ((await post('/auth/code', { email }, network)).ok) {
    const code = otherThan(newestMail(email).code);
    for (let tries = 0; tries < 6; tries++) await post('/auth/verify', { email, code }, network);
  }
}

test("a stranger's requests and guesses lock nobody out", async () => {
  const email = 'pestered@example.com';
  const code = await mailedCode(email);
  await pester(email, '192.0.2.1');
  expect((await verify(email, code)).user.email).toBe(email);
  for (let tries = 0; tries < 40; tries++) await refusalOf(verify(email, '000000'));
  expect((await verify(email, await mailedCode(email))).user.email).toBe(email);
});

test('guessing from many networks ends the short codes, and the long code still signs in', async () => {
  const email = 'besieged@example.com';
  for (let host = 1; host <= 5; host++) await pester(email, `198.51.100.${host}`);
  const { code, longCode } = newestMail(email);
  expect((await refusalOf(verify(email, code))).message).toContain('long code');
  expect((await verify(email, longCode)).user.email).toBe(email);
});

test('a refused request for a code costs the network nothing', async () => {
  const network = '203.0.113.1';
  for (let count = 0; count < 310; count++)
    await post('/auth/code', { email: 'again@example.com' }, network);
  expect((await post('/auth/code', { email: 'neighbour@example.com' }, network)).status).toBe(200);
});

test('no token is stored', async () => {
  const { token } = await server.newUser();
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
});
