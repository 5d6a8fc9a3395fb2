import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { CardDetailScreen } from '@/features/card-detail/CardDetailScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { queryClient } from '@/lib/api';
import { endSession, startSession } from '@/lib/session/session';
import { candidate, user } from './support/records';

const PATIENT = { timeout: 60_000 };
const { card, prices } = candidate('a', 1);
const listed = { ...card, prices };
const REPLIES = {
  '/cards': { items: [listed], nextCursor: null },
  '/cards/a': { ...listed, variants: [listed] },
  '/cards/a/prices': {
    prices,
    history: [{ ...prices[0], market: 8, date: '2025-12-31' }, ...prices],
  },
};

beforeEach(async () => {
  globalThis.fetch = async (url) => {
    const reply = REPLIES[new URL(url).pathname.replace('/api/v1', '')];
    if (!reply) throw new Error('Out of reach');
    return { ok: true, json: async () => reply };
  };
  await startSession({ token: 'token-1', user });
});
afterEach(() => endSession('left'));

test('a search leads to Card detail, whose chart is drawn and read by touch', async () => {
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  renderRouter(
    { search: SearchScreen, 'card/[id]': CardDetailScreen },
    { initialUrl: '/search?q=card', wrapper },
  );
  fireEvent.press(await screen.findByText('Card a', {}, PATIENT));

  const chart = await screen.findByLabelText('Range $8.00 to $10.00', {}, PATIENT);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const touchLayer = chart.findAll((node) => node.props.onResponderGrant).at(-1);
  act(() => touchLayer.props.onResponderGrant({ nativeEvent: { locationX: 285 } }));
  expect(screen.getByText('31 Dec 2025')).toBeTruthy();
  expect(screen.getAllByText('Unlock with Collector')).toHaveLength(4);
});
