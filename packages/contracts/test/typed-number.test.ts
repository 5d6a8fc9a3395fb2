import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { amountInputSchema, dollarsOf } from '../src/typed-amount';
import { readTypedNumber } from '../src/typed-number';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'sv-SE', 'ja-JP'];
const signOf = (locale) => (1.5).toLocaleString(locale)[1];

test('reads back whatever a locale writes, with or without grouping and decimals', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.constantFrom(...LOCALES),
      fc.boolean(),
      fc.constantFrom(0, 2),
      (cents, locale, useGrouping, minimumFractionDigits) => {
        const amount = minimumFractionDigits ? cents / 100 : cents;
        const text = amount.toLocaleString(locale, { useGrouping, minimumFractionDigits });
        expect(readTypedNumber(text, signOf(locale))).toEqual({ value: amount });
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('no text is one number in one locale and another number elsewhere', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0125.,- '), maxLength: 9 }), (text) => {
      const [point, comma] = [readTypedNumber(text, '.'), readTypedNumber(text, ',')];
      if ('value' in point && 'value' in comma) expect(point.value).toBe(comma.value);
      if ('value' in point) expect(point.value).not.toBeNaN();
    }),
    { seed: 7, numRuns: 3000 },
  );
});

test.each([
  ['1,50', ',', 1.5],
  ['1,50', '.', 1.5],
  ['1.50', ',', 1.5],
  ['1,250', '.', 1250],
  ['1.250', ',', 1250],
  ['1.250,5', '.', 1250.5],
  [',5', ',', 0.5],
  ['3.', '.', 3],
  ['１２', '.', 12],
  [' ', '.', null],
])('%p where decimals start with %p is %p', (text, sign, value) => {
  expect(readTypedNumber(text, sign)).toEqual({ value });
});

test.each([
  ['1,250', ',', 'two ways'],
  ['1.250', '.', 'two ways'],
  ['0,125', '.', 'two decimals'],
  ['1,2,3', ',', 'like 12,50'],
  ['1,250,50', '.', 'like 12.50'],
  ['1e3', '.', 'Use digits'],
  ['-', '.', 'Use digits'],
  ['.', '.', 'Use digits'],
])('%p where decimals start with %p gets a message', (text, sign, message) => {
  expect(readTypedNumber(text, sign).problem).toContain(message);
});

test('a typed amount is worth its own day’s dollars, and its limit is in dollars', () => {
  const dong = { amount: 50_000_000, currency: 'VND', perDollar: 25_000 };
  expect(dollarsOf(amountInputSchema.parse(dong))).toBe(2000);
  expect(dollarsOf({ amount: 10, currency: 'EUR', perDollar: 0.9 })).toBe(11.11);
  expect(amountInputSchema.parse(1.15)).toEqual({ amount: 1.15, currency: 'USD', perDollar: 1 });
  for (const bad of [-1, 1.005, 50_000_000, '1', { amount: 1, currency: 'USD', perDollar: 2 }])
    expect(amountInputSchema.safeParse(bad).error.issues[0].path).toEqual([]);
});
