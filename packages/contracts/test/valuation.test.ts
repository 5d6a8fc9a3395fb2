import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { copyFromSeen, copyKey, PLAIN_COPY } from '../src/copy';
import { toCents } from '../src/money';
import { NOTHING_SEEN } from '../src/seen';
import { knownValueOf, totalOf, valueOf } from '../src/valuation';

const prices = [
  { condition: 'NM', market: 10 },
  { condition: 'LP', market: 7 },
];
const estimates = [{ condition: 'HP', market: 4 }];
const slab = { company: 'PSA', grade: 9, cert: '65893438' };
const slabValue = { median: 80, soldOn: ['2026-01-02'] };

test.each([
  [{ prices }, { condition: 'LP' }, [7, 'price', false]],
  [{ prices, estimates }, { condition: 'HP' }, [4, 'estimate', true]],
  [{ prices }, { condition: 'HP' }, [10, 'near-mint', true]],
  [{ prices }, { language: 'it' }, [10, 'price', true]],
  [{ prices }, { unlistedVariant: '1st Edition' }, [10, 'price', true]],
  [{ prices, slabValue }, { slab }, [80, 'sales', false]],
  [{ prices, slabValue }, { slab, language: 'it' }, [80, 'sales', true]],
  [{ prices }, { slab }, [null, null, false]],
  [{ prices: [] }, { language: 'it' }, [null, null, false]],
])('values %j as %j', (pricing, copy, expected) => {
  const { market, source, estimated } = valueOf(pricing, copy);
  expect([market, source, estimated]).toEqual(expected);
});

test('the lines that are shown add up to their total, in any currency', () => {
  const line = fc.record({ cents: fc.nat(500_000), quantity: fc.integer({ min: 1, max: 99 }) });
  const money = fc.constantFrom(
    { currency: 'JPY', perDollar: 149.37 },
    { currency: 'EUR', perDollar: 0.92 },
  );
  fc.assert(
    fc.property(fc.array(line), money, (lines, { currency, perDollar }) => {
      const { format } = new Intl.NumberFormat('en', { style: 'currency', currency });
      const shown = (amount) => toCents(Number(format(amount).replace(/[^\d.]/g, '')));
      const valued = lines.map(({ cents, quantity }) => ({
        ...valueOf(
          { prices: [{ condition: 'NM', market: cents / 100 }] },
          {},
          { currency, perDollar },
        ),
        quantity,
      }));
      const sum = valued.reduce((all, { market, quantity }) => all + shown(market) * quantity, 0);
      expect(shown(totalOf(valued).totalValue)).toBe(sum);
    }),
    { seed: 16 },
  );
});

test('a total of unpriced cards is unknown, and one of no cards is 0', () => {
  expect(knownValueOf(totalOf([valueOf({ prices: [] })]))).toBeNull();
  expect(knownValueOf(totalOf([]))).toBe(0);
});

test.each([
  ['1st Edition Holofoil', { edition: '1st', finish: 'foil' }, null],
  ['Holofoil', { edition: 'unlimited' }, null],
  ['1st Edition', { finish: 'foil' }, null],
  ['Normal', { edition: '1st' }, '1st Edition'],
  ['Unlimited Holofoil', { edition: '1st' }, '1st Edition Holofoil'],
  ['1st Edition', { edition: 'unlimited' }, 'Unlimited'],
  ['Unlimited', { edition: 'limited' }, 'Limited'],
  ['Normal', { finish: 'reverse' }, 'Reverse Holofoil'],
  ['1st Edition Normal', { finish: 'foil' }, '1st Edition Foil'],
])('a listed %s seen as %j is kept as %p', (variant, seen, unlisted) => {
  const copy = copyFromSeen({ variant, language: 'en' }, { ...NOTHING_SEEN, ...seen });
  expect(copy.unlistedVariant).toBe(unlisted);
});

test("a copy names its language only when that is not the card's", () => {
  const seenIn = (language, own) =>
    copyFromSeen({ variant: '', language: own }, { ...NOTHING_SEEN, language }).language;
  expect([seenIn('it', 'en'), seenIn('en', 'en'), seenIn('zh', 'zhs')]).toEqual(['it', null, null]);
});

test("a slab's condition does not set it apart, and its certificate does", () => {
  const keyOf = (changes) => copyKey('c1', { ...PLAIN_COPY, slab, ...changes });
  expect(keyOf({ condition: 'HP' })).toBe(keyOf({}));
  expect(keyOf({ slab: { ...slab, cert: '1' } })).not.toBe(keyOf({}));
});
