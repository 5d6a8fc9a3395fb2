import AsyncStorage from '@react-native-async-storage/async-storage';
import { getMe } from '@tcscan/contracts/account';
import { getCard, toListed } from '@tcscan/contracts/catalog';
import { listWishlist } from '@tcscan/contracts/wishlist';
import { millisecondsInDay } from 'date-fns/constants';
import { knownCard, rememberPrinting } from '@/features/cards/known-cards';
import { matchesWords } from '@/features/cards/match-words';
import { keyOf, queryClient } from '@/lib/api';
import { openAccountStores, saved } from '@/lib/session/account-store';
import { candidate, user } from './support/records';

async function restartAs(userId) {
  await saved();
  queryClient.clear();
  await openAccountStores(userId);
}

beforeEach(async () => {
  await saved();
  await AsyncStorage.clear();
  await restartAs('first');
});

const wishlistKey = [...keyOf(listWishlist), 'pages'];

function readWishlist(readAt) {
  const { card, prices } = candidate('wished', 1);
  const wish = { id: 'w', userId: 'first', cardId: card.id, card, prices };
  const items = [{ ...wish, targetPrice: null, targetPriceTyped: null }];
  const pages = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  queryClient.setQueryData(wishlistKey, pages, { updatedAt: readAt });
}

test('only listed replies outlast a restart, and only for their account', async () => {
  readWishlist(Date.now());
  queryClient.setQueryData(keyOf(getMe), user);
  await restartAs('second');
  expect(knownCard('wished')).toBeUndefined();
  await restartAs('first');
  expect(knownCard('wished').prices).toHaveLength(1);
  expect(queryClient.getQueryState(wishlistKey).isInvalidated).toBe(true);
  expect(queryClient.getQueryData(keyOf(getMe))).toBeUndefined();
});

test("a card's prices are kept for a day, and the user's own lists for longer", async () => {
  const yesterday = Date.now() - millisecondsInDay - 1;
  rememberPrinting([candidate('old', 1)], yesterday);
  readWishlist(yesterday);
  await restartAs('first');
  expect([knownCard('old'), knownCard('wished')]).toEqual([undefined, undefined]);
  expect(queryClient.getQueryData(wishlistKey).pages[0].items).toHaveLength(1);
});

test('looked-up cards make room for each other, and never push out a list', async () => {
  readWishlist(Date.now() - 60_000);
  for (let read = 0; read < 60; read++) {
    const { card, prices } = candidate(`c${read}`, 1);
    const large = { card: { ...card, artNote: 'x'.repeat(50_000) }, prices };
    rememberPrinting([large], Date.now() - 1000 + read);
  }
  await restartAs('first');
  expect(['wished', 'c0', 'c59'].map((id) => Boolean(knownCard(id)))).toEqual([true, false, true]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join().length).toBeLessThan(2_100_000);
});

test('a stored reply that the contract no longer describes is dropped', async () => {
  const key = keyOf(getCard, { params: { id: 'a' } });
  queryClient.setQueryData(key, toListed(candidate('a', 1)));
  await restartAs('first');
  expect(queryClient.getQueryData(key)).toBeUndefined();
});

test.each([
  ['flabebe', true],
  ['FLAB fossil', true],
  ['53/62', true],
  ['#053', true],
  ['5', false],
  ['flabebe jungle', false],
])("the device's search for %s gives %s", (query, found) => {
  const card = { ...candidate('a', 1).card, name: 'Flabébé', setName: 'Fossil', number: '053' };
  expect(matchesWords(query, card)).toBe(found);
});
