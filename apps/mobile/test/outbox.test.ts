import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@tcscan/contracts/client';
import { act, renderHook } from '@testing-library/react-native';
import { createOutbox } from '@/lib/queue';
import { openAccountStores } from '@/lib/session/account-store';

const send = jest.fn();
const outbox = createOutbox({ name: 'test', version: 1, send });
const mount = () =>
  renderHook(() => {
    outbox.useDelivery();
    return outbox.usePending();
  });
const sentJobs = () => send.mock.calls.map(([job]) => job);

beforeEach(async () => {
  send.mockReset();
  await AsyncStorage.clear();
  await openAccountStores('first');
});

test.each(['unreachable', 'unauthenticated', 'internal'])(
  'after "%s" and a restart, a write leaves first and with the same key',
  async (code) => {
    send.mockRejectedValue(new ApiError(code, 'Not now.'));
    const before = mount();
    await act(async () => {
      for (const job of ['a', 'b', 'c']) outbox.add(job);
      await outbox.flush();
    });
    before.unmount();
    expect(new Set(sentJobs())).toEqual(new Set(['a']));
    const [[, key]] = send.mock.calls;

    await openAccountStores('second');
    const other = mount();
    expect(other.result.current).toEqual([]);
    other.unmount();

    send.mockReset();
    await openAccountStores('first');
    mount();
    await act(outbox.flush);
    expect(sentJobs()).toEqual(['a', 'b', 'c']);
    expect(send.mock.calls[0][1]).toBe(key);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  },
);

test('letters stored as version 1 are read, and a refused one is kept and passed over', async () => {
  await AsyncStorage.multiSet([
    ['account:first:outbox:test:1:x', '{"key":"x","job":"later","queuedAt":2}'],
    ['account:first:outbox:test:1:y', '{"key":"y","job":"bad","queuedAt":1}'],
  ]);
  await openAccountStores('first');
  send.mockRejectedValueOnce(new ApiError('not_found', 'Gone.'));
  const { result } = mount();
  await act(outbox.flush);
  expect(sentJobs()).toEqual(['bad', 'later']);
  expect(result.current).toMatchObject([{ job: 'bad', refusal: 'Gone.' }]);
});
