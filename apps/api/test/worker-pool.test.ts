import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { WorkerPool } from '../src/platform/worker-pool';

test.each([
  ['exit', 100_000],
  ['throwOutsideTask', 100_000],
  ['spin', 5000],
])('a worker lost to %s fails its own task only, and is replaced', async (task, timeoutMs) => {
  const pool = new WorkerPool(
    join(import.meta.dir, 'fixtures/fragile-worker.ts'),
    {},
    1,
    timeoutMs,
  );
  const outcomes = await Promise.allSettled([pool.run(task), pool.run('echo', 'alive')]);
  await pool.close();
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'alive' }]);
});
