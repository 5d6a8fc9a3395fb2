import { parse } from 'papaparse';
import { arrange } from '@/features/scan/list/arrange';
import { csvOf } from '@/features/scan/list/list-csv';
import { blankRecord, LIST } from '@/features/scanned/record';
import { moneyIn } from '@/lib/money';
import { candidate } from './support/records';

function record(key, id, market, card = {}, copy = {}) {
  const blank = blankRecord(key, LIST);
  const chosen = candidate(id, 1, market);
  Object.assign(chosen.card, card);
  return { ...blank, status: 'settled', chosen, copy: { ...blank.copy, ...copy } };
}

const doubtful = {
  ...blankRecord('doubt', LIST),
  status: 'doubtful',
  candidates: [candidate('a', 0.5)],
};
const records = [
  record('1', 'a', 5, { name: 'Flabébé', number: '10' }),
  record('2', 'b', null, { name: '=cmd|"x";=1', number: '9' }),
  doubtful,
  record('3', 'a', 5, { name: 'Flabébé', number: '10' }, { language: 'it' }),
  record('4', 'a', 5, { name: 'Flabébé', number: '10' }),
  record('5', 'c', 40, { name: 'Absol', number: '100' }),
];
const rowsOf = (view) =>
  arrange(records, { order: 'newest', words: '', grouped: false, unfolded: null, ...view });
const keysOf = (view) =>
  rowsOf(view)
    .map((row) => row.record.key)
    .join(' ');

test('cards to check come first in every order, and unpriced ones last by value', () => {
  expect(keysOf({})).toBe('doubt 1 2 3 4 5');
  expect(keysOf({ order: 'value' })).toBe('doubt 5 1 3 4 2');
  expect(keysOf({ order: 'number' })).toBe('doubt 2 1 3 4 5');
  expect(keysOf({ words: 'flabebe italian' })).toBe('3');
});

test('only like copies are grouped, and a group unfolds into its own', () => {
  const group = rowsOf({ grouped: true }).find(({ kind }) => kind === 'group');
  expect(group.members.map(({ key }) => key)).toEqual(['1', '4']);
  expect(keysOf({ grouped: true, unfolded: group.id })).toBe('doubt 1 1 4 2 3 5');
});

test("the CSV holds the counted cards in the user's currency, and no formula", () => {
  const euros = moneyIn('EUR', { perDollar: { EUR: 0.9 } });
  const { data } = parse(csvOf(records, euros), { header: true, skipEmptyLines: true });
  expect(data.map(({ marketValue }) => marketValue)).toEqual(['36', '4.5', '4.5', '', '4.5']);
  expect(data[2]).toMatchObject({ language: 'it', estimated: 'true', currency: 'EUR' });
  expect(data[3].name).toBe(`'=cmd|"x";=1`);
});
