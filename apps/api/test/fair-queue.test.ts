import { expect, test } from 'bun:test';
import { FairQueue, onBehalfOf } from '../src/platform/fair-queue';

function crowdedQueue(slots: number, tasks: number) {
  const queue = new FairQueue(slots);
  const started = [];
  let [running, mostAtOnce] = [0, 0];
  const add = (caller: string) =>
    onBehalfOf(caller, () =>
      queue.run(async () => {
        started.push(caller);
        mostAtOnce = Math.max(mostAtOnce, ++running);
        await Bun.sleep(1);
        running--;
      }),
    );
  const backlog = Array.from({ length: tasks }, () => add('eager'));
  return { queue, add, started, backlog, mostAtOnce: () => mostAtOnce };
}

test("a newcomer goes before another caller's backlog, and no more run at once than allowed", async () => {
  const { add, started, backlog, mostAtOnce } = crowdedQueue(2, 30);
  await Promise.all([add('other'), ...backlog]);
  expect([started.indexOf('other'), started.length, mostAtOnce()]).toEqual([2, 31, 2]);
});

test('a full queue refuses only the caller who filled it', async () => {
  const { queue, backlog } = crowdedQueue(1, 17);
  expect(() => onBehalfOf('eager', () => queue.requireRoom())).toThrow('busy');
  expect(() => onBehalfOf('other', () => queue.requireRoom(24))).not.toThrow();
  await Promise.all(backlog);
  expect(() => onBehalfOf('eager', () => queue.requireRoom())).not.toThrow();
});

test('a task that fails gives its place back', async () => {
  const queue = new FairQueue(1);
  const results = await Promise.allSettled([
    queue.run(() => Promise.reject(new Error('no'))),
    queue.run(async () => 'done'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
