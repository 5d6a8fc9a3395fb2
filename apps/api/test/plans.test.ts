import { describe, expect, test } from 'bun:test';
import { getMe } from '@tcscan/contracts/account';
import { buyDemoTier } from '@tcscan/contracts/plans';
import { getCardPrices } from '@tcscan/contracts/prices';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';

describe('in a demo', () => {
  const server = useTestServer({ demo: true });

  test('a purchase applies to the very next call', async () => {
    const [user, { id }] = [await server.newUser(), await addCard(server)];
    expect((await user.call(buyDemoTier, { body: { tier: 'collector' } })).tier).toBe('collector');
    expect((await user.call(getCardPrices, { params: { id } })).comps).toEqual([]);
  });

  test('the terms are a page of our own', async () => {
    expect(await (await server.nobody.fetch('/terms')).text()).toContain('until you cancel');
  });
});

describe('outside a demo', () => {
  const TERMS_URL = 'https://example.com/terms';
  const server = useTestServer({ env: { TERMS_URL } });

  test('a purchase is refused, and one made in a demo does not count', async () => {
    const user = await server.newUser();
    const refusal = await refusalOf(user.call(buyDemoTier, { body: { tier: 'pro' } }));
    expect(refusal.code).toBe('forbidden');
    await server.services.users.update(user.id, { demoTier: 'pro' });
    expect((await user.call(getMe)).tier).toBe('free');
  });

  test("the terms lead to the operator's page", async () => {
    const response = await server.nobody.fetch('/terms', { redirect: 'manual' });
    expect(response.headers.get('location')).toBe(TERMS_URL);
  });
});
