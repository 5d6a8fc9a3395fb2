import { expect, spyOn, test } from 'bun:test';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { connectEmbedded } from '../src/db/embedded';
import { readCounters, readTables, writeTables } from '../src/db/table-copy';
import { readSharedValue, writeSharedValue } from '../src/platform/shared-values';
import { scratchDir } from './support/scratch';
import { useTestServer } from './support/server';
import { until } from './support/until';

const server = useTestServer();

test('a failed transaction takes back nested writes and their effects', async () => {
  const { db } = server;
  const effects = [];
  const write = (name: string) =>
    db.atomically(async () => {
      await writeSharedValue(db, name, 'written');
      db.afterCommit(() => effects.push(name));
    });
  const failing = db.atomically(() => write('lost').then(() => Promise.reject(new Error('no'))));
  await Promise.allSettled([failing, write('kept')]);
  expect([await readSharedValue(db, 'lost'), await readSharedValue(db, 'kept')]).toEqual([
    undefined,
    'written',
  ]);
  expect(effects).toEqual(['kept']);
});

test('copying the tables leaves every index and constraint in place', async () => {
  const { db } = server;
  const definitions = () =>
    db.rows(sql`
      SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
      UNION ALL SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint ORDER BY 1`);
  await writeSharedValue(db, 'copied', 'whole');
  const before = await definitions();
  await writeTables(db, await Array.fromAsync(readTables(db)), await readCounters(db));
  expect(await definitions()).toEqual(before);
  expect(await readSharedValue(db, 'copied')).toBe('whole');
});

test('the embedded database survives a cut-short first start, and flushes every commit', async () => {
  const folder = join(scratchDir(), 'database');
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(`${folder}.new/PG_VERSION`, '');
  const { drizzle, close } = await connectEmbedded(folder);
  const fsync = spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) {
    await drizzle.execute(sql`INSERT INTO shared_values VALUES (${String(commit)}, '')`);
  }
  const flushes = fsync.mock.calls.length;
  fsync.mockRestore();
  await close();
  expect(flushes).toBeGreaterThanOrEqual(20);
});

test("the embedded database's log does not grow without end", async () => {
  const { drizzle, close } = await connectEmbedded(join(scratchDir(), 'database'));
  const logStart = async () =>
    (await drizzle.execute(sql`SELECT redo_lsn FROM pg_control_checkpoint()`)).rows[0].redo_lsn;
  const before = await logStart();
  await drizzle.execute(
    sql`SELECT pg_logical_emit_message(true, 'filler', repeat('x', 1000000)) FROM generate_series(1, 60)`,
  );
  await until(async () => (await logStart()) !== before);
  expect(await logStart()).not.toBe(before);
  await close();
});
