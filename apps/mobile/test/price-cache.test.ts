import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { toSlots } from '@/features/cards/chart-slots';
import { MAX_CACHE_CHARACTERS, rememberPrices, useCachedCard } from '@/features/cards/price-cache';
import { createOutbox } from '@/lib/queue';
import { openAccountStores } from '@/lib/session/account-store';
import { candidate } from './support/records';

const outbox = createOutbox({ name: 'edits', version: 1, send: jest.fn() });
const dateOf = (day) => new Date(day * millisecondsInDay).toISOString().slice(0, 10);

function read(hook) {
  const { result, unmount } = renderHook(hook);
  unmount();
  return result.current;
}
const cached = (id) => read(() => useCachedCard(id));

function withHistory(id, days) {
  const priced = candidate(id, 1);
  const history = Array.from({ length: days }, (_, day) => ({
    ...priced.prices[0],
    date: dateOf(day),
  }));
  return { ...priced, history };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await openAccountStores('u1');
});

test('the cache is bounded, the oldest go first, and queued edits stay', async () => {
  outbox.add('an edit');
  const start = Date.now() - 1000;
  for (let batch = 0; batch < 20; batch++) {
    const cards = Array.from({ length: 50 }, (_, at) => withHistory(`${batch}-${at}`, 30));
    rememberPrices(cards, start + batch);
  }
  await openAccountStores('u1');

  const stored = await AsyncStorage.getItem('account:u1:prices');
  expect(stored.length).toBeLessThan(MAX_CACHE_CHARACTERS + 100);
  expect(cached('19-49').prices[0].market).toBe(10);
  expect(cached('0-0')).toBeUndefined();
  expect(read(outbox.usePending).map(({ job }) => job)).toEqual(['an edit']);
});

test('a price is kept for 24 hours, and never replaced by an older one', () => {
  rememberPrices([candidate('old', 1)], Date.now() - millisecondsInDay);
  expect(cached('old')).toBeUndefined();

  rememberPrices([candidate('a', 1, 12)]);
  rememberPrices([candidate('a', 1, 5)], Date.now() - 60_000);
  expect(cached('a').prices[0].market).toBe(12);
});

test('only 30 days of history are kept, and a scan leaves them in place', () => {
  rememberPrices([withHistory('a', 400)]);
  rememberPrices([candidate('a', 1)]);
  expect(cached('a').recent.NM).toHaveLength(30);
  expect(cached('a').recent.NM.at(-1).date).toBe(dateOf(399));
});

test("another account does not see this one's cache", async () => {
  rememberPrices([candidate('a', 1)]);
  await openAccountStores('u2');
  expect(cached('a')).toBeUndefined();
});

test('a chart keeps gaps, and thins a long history without losing its end', () => {
  const points = (days) => days.map((day) => ({ date: dateOf(day), value: day }));
  const values = (slots) => slots.map((point) => point?.value ?? null);
  expect(values(toSlots(points([11, 12, 14]), 5, 60))).toEqual([null, 11, 12, null, 14]);
  expect(values(toSlots(points([1, 2, 3, 4, 5, 6, 7]), 5, 3))).toEqual([1, 4, 7]);
});
