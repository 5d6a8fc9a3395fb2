import { expect, test } from 'bun:test';
import { useTestServer } from '../support/server';
import { addCatalog } from './catalog';
import { runHistories } from './histories';

const server = useTestServer();

test('200 random histories end with exactly what the user did', async () => {
  const done = await runHistories(server, await addCatalog(server), { count: 200, seed: 16 });
  expect(done.histories).toBe(200);
}, 600_000);
