import { expect, test } from 'bun:test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount, getMe } from '@tcscan/contracts/account';
import { createPost } from '@tcscan/contracts/community';
import { sql } from 'drizzle-orm';
import { suspensions } from '../src/db/schema';
import { busyAccount } from './support/busy-account';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

/** Every other table counts as personal, so a new one must be listed here or be purged. */
const IMPERSONAL = [
  ...[
    'printings',
    'product_digests',
    'product_groups',
    'pictures',
    'picture_links',
    'cards',
    'card_aliases',
    'unlinked_games',
  ],
  ...['prices', 'price_months', 'graded_sales', 'exchange_rates', 'sync_runs', 'synced_files'],
  ...['imports', 'source_files', 'held_files', 'removed_sales'],
  ...['placeholder_pictures', 'replaced_pictures'],
  ...['audit_entries', 'saved_replies', 'shared_values', 'rate_windows', 'sign_in_codes'],
  // An agent's own settings hang from `users` like the rest, but a user has none.
  ...['help_answers', 'agent_settings'],
  ...['deleted_sessions', 'suspended_addresses'],
];

const server = useTestServer({ scanner: true });

async function rowsByTable() {
  const tables = await server.db.rows(
    sql`SELECT schemaname, tablename FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const rows = {};
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const texts = (await server.db.rows(sql`SELECT t::text AS line FROM ${table} t`)).map(
      ({ line }) => line,
    );
    rows[schemaname === 'public' ? tablename : `jobs.${tablename}`] = texts;
  }
  return rows;
}

const storedFiles = () =>
  readdirSync(join(server.services.platform.settings.DATA_DIR, 'files'), {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile());

const leave = (user) => user.call(deleteAccount, { body: { confirmation: 'delete' } });

test('the purge leaves nothing of an account in any table or in the file store', async () => {
  const { user, words, ids } = await busyAccount(server);
  const before = await rowsByTable();
  const personal = Object.keys(before).filter(
    (table) => !IMPERSONAL.includes(table) && !table.startsWith('jobs.'),
  );
  const marks = [user.id, ...Object.values(ids)];
  const holding = (rows, tables, texts) =>
    tables.filter((table) => rows[table].some((row) => texts.some((text) => row.includes(text))));
  expect(holding(before, personal, marks)).toEqual(personal);
  expect(storedFiles().length).toBeGreaterThan(3);

  await leave(user);
  await until(() =>
    Promise.resolve()
      .then(() => storedFiles().length === 0)
      .catch(() => false),
  );
  const after = await rowsByTable();
  expect(holding(after, personal, [user.id])).toEqual([]);
  expect(holding(after, Object.keys(after), [words, user.email])).toEqual([]);
});

test('deleting signs out every device and frees the address at once', async () => {
  const user = await server.newUser({ tier: 'pro' });
  const otherDevice = server.caller((await server.services.sessions.open(user.id)).token);
  await leave(user);
  for (const device of [user, otherDevice])
    expect((await refusalOf(device.call(getMe))).code).toBe('account_deleted');
  const again = await server.services.users.findOrCreate(user.email);
  expect([again.id === user.id, again.tier]).toEqual([false, 'free']);
});

test('a suspension outlasts the account, though its address is forgotten', async () => {
  const user = await server.newUser();
  await server.db.insert(suspensions).values({ userId: user.id });
  await leave(user);
  await server.services.accountDeletion.purgeAll();
  expect(JSON.stringify(await rowsByTable())).not.toContain(user.email);

  const { id } = await server.services.users.findOrCreate(user.email);
  const again = server.caller((await server.services.sessions.open(id)).token);
  expect((await refusalOf(again.call(createPost, { body: { text: 'Back' } }))).code).toBe(
    'forbidden',
  );
});
