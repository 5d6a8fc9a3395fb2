import { afterAll, beforeAll, expect, test } from 'bun:test';
import { deleteAccount } from '@tcscan/contracts/account';
import { finishSocialSignIn, startSocialSignIn } from '@tcscan/contracts/social';
import { getServerInfo } from '@tcscan/contracts/system';
import { startProvider } from './support/oidc-provider';
import { refusalOf, startTestServer } from './support/server';

let provider, server;
beforeAll(async () => {
  provider = await startProvider();
  server = await startTestServer({ env: provider.env });
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

const follow = async (url: string) =>
  (await fetch(url, { redirect: 'manual' })).headers.get('location');

async function visit(returnTo = 'web') {
  const { url, attempt } = await server.nobody.call(startSocialSignIn, {
    body: { provider: 'Example ID', returnTo },
  });
  const screen = await follow(await follow(url));
  return { screen, attempt, answer: new URL(screen, server.url).searchParams.get('answer') };
}
const finish = ({ attempt, answer }) =>
  server.nobody.call(finishSocialSignIn, { body: { attempt, answer } });

async function signInAs(claims) {
  provider.claims = claims;
  return finish(await visit());
}

test('clients learn the providers, and each returns to its own sign-in screen', async () => {
  expect((await server.nobody.call(getServerInfo)).socialProviders).toEqual(['Example ID']);
  expect((await visit('web')).screen).toStartWith('/sign-in?answer=');
  expect((await visit('app')).screen).toStartWith('tcscan://sign-in?answer=');
});

test('a verified address joins its account, which the identity keeps when the address changes', async () => {
  const { id, email } = await server.newUser();
  expect(
    (await signInAs({ sub: 'one', email: email.toUpperCase(), email_verified: true })).user.id,
  ).toBe(id);
  expect(
    (await signInAs({ sub: 'one', email: 'moved@example.com', email_verified: true })).user.id,
  ).toBe(id);
});

test.each([false, 'false', undefined])(
  'email_verified %p joins no account and starts none',
  async (email_verified) => {
    for (const email of [(await server.newUser()).email, 'unclaimed@example.com']) {
      expect((await refusalOf(signInAs({ sub: 'two', email, email_verified }))).code).toBe(
        'forbidden',
      );
    }
  },
);

test("an answer is no use with another client's attempt", async () => {
  provider.claims = { sub: 'three', email: 'three@example.com', email_verified: true };
  const [mine, theirs] = [await visit(), await visit()];
  expect((await refusalOf(finish({ attempt: mine.attempt, answer: theirs.answer }))).code).toBe(
    'invalid',
  );
  expect((await finish(theirs)).user.email).toBe('three@example.com');
});

test('after deletion the same identity starts a new account', async () => {
  const claims = { sub: 'four', email: 'four@example.com', email_verified: true };
  const { token, user } = await signInAs(claims);
  await server.caller(token).call(deleteAccount, { body: { confirmation: 'DELETE' } });
  expect((await signInAs(claims)).user.id).not.toBe(user.id);
});
