import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { amountSchema, fromCents, MAX_AMOUNT, percentOf, toCents } from '../src/money';

const seeded = { seed: 1, numRuns: 2000 };
const cents = fc.integer({ min: 0, max: MAX_AMOUNT * 100 });

test('any amount survives the trip through a decimal', () => {
  fc.assert(
    fc.property(cents, (amount) => {
      expect(toCents(amountSchema.parse(fromCents(amount)))).toBe(amount);
    }),
    seeded,
  );
});

test('a half cent rounds up, though binary fractions fall just short of it', () => {
  fc.assert(
    fc.property(cents, (amount) => {
      expect(toCents(Number(`${fromCents(amount).toFixed(2)}5`))).toBe(amount + 1);
    }),
    seeded,
  );
});

test('a percentage equals exact arithmetic, rounded half up', () => {
  expect(percentOf(115, 50)).toBe(58);
  fc.assert(
    fc.property(cents, fc.integer({ min: 0, max: 10_000 }), (amount, hundredths) => {
      const exact = (BigInt(amount) * BigInt(hundredths) * 2n + 10_000n) / 20_000n;
      expect(percentOf(amount, hundredths / 100)).toBe(Number(exact));
    }),
    seeded,
  );
});

test.each([-0.01, 1.005, MAX_AMOUNT + 1, NaN, '1'])('%p is not an amount', (value) => {
  expect(amountSchema.safeParse(value).success).toBe(false);
});
