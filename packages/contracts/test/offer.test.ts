import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { DOLLARS } from '../src/books';
import { quote, totalsOf } from '../src/offer';

const nearMint = (market, offerOverride = null) => ({
  prices: [{ condition: 'NM', market }],
  condition: 'NM',
  offerOverride,
});

test('each line rounds half up, and the totals add up the lines', () => {
  const line = quote(nearMint(1.15), { ...DOLLARS, buyPct: 50 });
  expect(line.offer).toBe(0.58);
  expect(totalsOf([line, line, line])).toMatchObject({ market: 3.45, offer: 1.74, margin: 1.71 });
});

test('an override on an unpriced card is paid, and adds no market value', () => {
  const totals = totalsOf([quote(nearMint(null, 2), { ...DOLLARS, buyPct: 60 })]);
  expect(totals).toMatchObject({ market: 0, offer: 2, margin: -2, marginPct: null });
});

test('in any currency an offer can be paid, and is within half a coin of its share', () => {
  const money = fc.constantFrom(
    { ...DOLLARS, coin: 0.01 },
    { currency: 'EUR', perDollar: 0.9137, coin: 0.01 },
    { currency: 'JPY', perDollar: 157.33, coin: 1 },
  );
  fc.assert(
    fc.property(fc.nat(50_000_000), fc.nat(10_000), money, (cents, share, { coin, ...rate }) => {
      const buyPct = share / 100;
      const { marketValue, offer } = quote(nearMint(cents / 100), { ...rate, buyPct });
      expect(Math.abs(marketValue - (cents / 100) * rate.perDollar)).toBeLessThan(coin * 0.5001);
      expect(Math.abs(offer - (marketValue * buyPct) / 100)).toBeLessThan(coin * 0.5001);
      expect(offer / coin).toBeCloseTo(Math.round(offer / coin), 5);
    }),
    { seed: 6 },
  );
});
