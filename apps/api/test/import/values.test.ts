import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { parseDay } from '../../src/services/import/reading/dates';
import {
  guessSetName,
  isSealed,
  parseProductName,
} from '../../src/services/import/reading/product-names';
import { Row } from '../../src/services/import/reading/row';
import { BadRow } from '../../src/services/import/report';

const cell = (text, decimalPoint = true) => new Row('line 2', () => text, { decimalPoint });

describe('amounts', () => {
  test('any amount reads back from the way that any locale writes it', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
    const holds = fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      locales,
      fc.boolean(),
      (cents, locale, useGrouping) => {
        const text = (cents / 100).toLocaleString(locale, {
          minimumFractionDigits: 2,
          useGrouping,
        });
        expect(cell(text, locale === 'en-US').dollars('market')).toBe(cents);
      },
    );
    fc.assert(holds, { seed: 3 });
  });

  test.each([
    ['$1.68', 168],
    ['1.005', 101],
    ['5.7400', 574],
    ['1,234', 123_400],
    ['0.00', null],
    ['N/A', null],
  ])('%s is %p cents', (text, cents) => expect(cell(text).dollars('market')).toBe(cents));

  test.each([
    ['-1', 'not a number'],
    ['€2', 'not in US dollars'],
    ['1e9', 'more than'],
    ['1.234', 'could be 1234 or 1.234'],
  ])('%s is refused', (text, cause) => expect(() => cell(text, false).dollars('x')).toThrow(cause));
});

describe('dates', () => {
  test.each([
    '2026-02-16',
    '2026/2/16',
    '20260216',
    '2026-02-16T20:04:11+0000',
    '16.02.2026',
    '2/16/26',
    '16/02/2026 0:00',
    '16 February 2026',
    '16-Feb-26',
    'Feb 16, 2026',
    '46069',
  ])('%s', (text) => expect(parseDay(text)).toBe('2026-02-16'));

  test('day and month are never guessed', () => {
    expect(() => parseDay('3/4/2025')).toThrow('day/month or month/day');
    expect(parseDay('3/4/2025', 'day-first')).toBe('2025-04-03');
    expect(parseDay('3/4/2025', 'month-first')).toBe('2025-03-04');
    expect(() => parseDay('2025-02-30')).toThrow('not a date');
  });
});

test('any cell gives a value or a reason', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d./,$ e-]{1,12}$/));
  const readers = fc.constantFrom('text', 'dollars', 'day', 'id', 'rate', 'collectorNumber');
  const holds = fc.property(texts, readers, (text, reader) => {
    try {
      expect(cell(text)[reader]('x')).not.toBeNaN();
    } catch (error) {
      expect(error).toBeInstanceOf(BadRow);
    }
  });
  fc.assert(holds, { seed: 5, numRuns: 2000 });
});

test('a collector number that a spreadsheet took for a date is restored', () => {
  const numbers = ['Jun-62', '17-Jan', '06-Dec', '12-Jun', '06. Dez', '="007"', 'MAR-12'].map(
    (text) => cell(text).collectorNumber('n'),
  );
  expect(numbers).toEqual(['6/62', '1/17', '6/12', '6/12', '6/12', '007', 'MAR-12']);
  expect(() => cell('06/12/2026').collectorNumber('n')).toThrow('took for a date');
});

describe('product names', () => {
  test.each([
    ['pokemon', 'Mossling (6)', '06/62', 'Mossling', ''],
    ['pokemon', 'Mossling EX (101 Full Art)', '101/108', 'Mossling EX', 'Full Art'],
    ['pokemon-japan', 'Mossling - 001/165', '001/165', 'Mossling', ''],
    ['one-piece', 'Captain Vey (002) (Parallel)', 'OP01-002', 'Captain Vey', 'Parallel'],
    ['flesh-and-blood', 'Low Sweep (Red) (Marvel)', 'WTR010', 'Low Sweep (Red)', 'Marvel'],
    ['riftbound', 'Orla - Unit 7', '010/298', 'Orla - Unit 7', ''],
    ['yugioh', 'Dusk Knight (PUR)', 'AB03-EN001', 'Dusk Knight', 'Ultimate Rare'],
  ])('%s: %s', (game, full, number, name, artNote) => {
    expect(parseProductName(game, full, number, 'Ultimate Rare')).toEqual({ name, artNote });
  });

  test('an unnumbered card is told from sealed goods', () => {
    expect(isSealed('Deep Tides Booster Pack', '', '')).toBe(true);
    expect(isSealed('Deep Tides Booster Box', '', 'None')).toBe(true);
    expect(isSealed('DON!! Card', '', 'DON!!')).toBe(false);
    expect(isSealed('Puzzle Insert (Top Left)', '', 'None')).toBe(false);
  });

  test("a set's name is guessed from its boosters or the saved file's name", () => {
    const sealed = ['Deep Tides - Sleeved Booster Pack', 'Deep Tides - Booster Pack'];
    expect(guessSetName(sealed, 'set_5.csv')).toBe('Deep Tides');
    expect(guessSetName([], 'DeepTidesProductsAndPrices.csv')).toBe('Deep Tides');
  });
});
