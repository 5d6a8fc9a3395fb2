import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { searchCards } from '@tcscan/contracts/catalog';
import { createClient } from '@tcscan/contracts/client';
import { addEntry, listCollection } from '@tcscan/contracts/collection';
import { listDeals, recordDeal } from '@tcscan/contracts/deals';
import { listScans, scanPhoto } from '@tcscan/contracts/scan';
import { createTicket, getTicket, listTickets, sendTicketMessage } from '@tcscan/contracts/tickets';
import { FIXTURES } from '@tcscan/samples/catalog';
import { serveInProcess, tcscan, tokenOf } from './cli';
import { freshInstallation } from './data-dir';
import { asFile } from './photos';
import { catalogFolder, photoOf } from './samples';
import { scratchDir } from './scratch';
import { until } from './until';

const WRITERS = 6;
const WRITES_BETWEEN_KILLS = 30;
/** Keeps a long storm under an account's hourly limit on tickets. */
const ROUNDS_PER_TICKET = 20;
/** One kill in this many cuts an import and a backup short, and they are then run again. */
const KILLS_PER_COMMAND = 10;

async function everyItem(call, endpoint, query = {}) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await call(endpoint, { query: { ...query, cursor, limit: 200 } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/**
 * Kills the server with SIGKILL while users write. Like the app, a user repeats an unanswered write
 * with the same key and never an answered one. Returns the ids acknowledged and the ids stored.
 */
export async function killStorm(kills: number) {
  const installation = await freshInstallation();
  const env = { ...installation.env, LOG_LEVEL: 'error' };
  await tcscan(['import', await catalogFolder({ one: FIXTURES.tenDollar })], env);
  const photo = asFile(await photoOf(FIXTURES.tenDollar));
  let server = await serveInProcess(env);
  const tokens = await Promise.all(
    Array.from({ length: WRITERS }, (_, n) =>
      tokenOf(`writer${n}@example.com`, env, ['--tier', 'pro']),
    ),
  );
  const callerOf = (token: string) => createClient({ baseUrl: server.url, token: () => token });

  const acknowledged: string[] = [];
  let writing = true;
  async function keepWriting(token: string) {
    function write(endpoint, request) {
      const idempotencyKey = crypto.randomUUID();
      const retryable = (error) => (error.transient ? undefined : Promise.reject(error));
      return until(
        () => callerOf(token)(endpoint, { ...request, idempotencyKey }).catch(retryable),
        300_000,
      );
    }
    for (let round = 0; writing; round++) {
      const scan = await write(scanPhoto, { body: { photo } });
      acknowledged.push(scan.scanId);
      acknowledged.push(
        (await write(addEntry, { body: { cardId: scan.candidates[0].card.id } })).id,
      );
      const items = [{ cardId: scan.candidates[0].card.id, price: 1, direction: 'in' }];
      acknowledged.push((await write(recordDeal, { body: { type: 'buy', items } })).id);
      if (round % ROUNDS_PER_TICKET > 0) continue;
      const { id } = await write(createTicket, {
        body: { subject: 'Storm', body: 'Still there?' },
      });
      acknowledged.push(id);
      const replied = await write(sendTicketMessage, {
        params: { id },
        body: { text: 'And now?' },
      });
      acknowledged.push(replied.messages.at(-1).id);
    }
  }
  const folder = scratchDir();
  const backups = scratchDir();
  async function importAndBackUp(kill: number) {
    const [catalog, name] = [join(folder, `${kill}.csv`), `storm-${kill}`];
    await Bun.write(catalog, `id,game,setCode,number,name\n${name},magic,STORM,${kill},Imported\n`);
    const succeeds = async (args: string[]) => (await tcscan(args, env)).code === 0;
    const archive = `${name}.tgz`;
    const isBackedUp = async () =>
      readdirSync(backups).includes(archive) || succeeds(['backup', join(backups, archive)]);
    await Promise.all([
      until(() => succeeds(['import', catalog]), 300_000).then(() => acknowledged.push(name)),
      env.DATABASE_URL || until(isBackedUp, 300_000).then(() => acknowledged.push(archive)),
    ]);
  }
  async function keepKilling() {
    for (let kill = 0; kill < kills; kill++) {
      const goal = acknowledged.length + WRITES_BETWEEN_KILLS;
      await until(() => acknowledged.length >= goal);
      const commands = kill % KILLS_PER_COMMAND === 0 && importAndBackUp(kill);
      // Each time at another point of the commands' work.
      if (commands) await Bun.sleep(500 + ((kill * 37) % 2000));
      await server.stop('SIGKILL');
      server = await serveInProcess(env);
      await commands;
    }
    writing = false;
  }

  try {
    await Promise.all([keepKilling(), ...tokens.map(keepWriting)]);
    const imported = await everyItem(callerOf(tokens[0]), searchCards, { q: 'Imported' });
    const drafts = readdirSync(env.DATA_DIR).filter((name) => name.startsWith('draft-'));
    const stored: string[] = [
      ...imported.map(({ printingId }) => printingId),
      ...readdirSync(backups),
      ...drafts,
    ];
    for (const call of tokens.map(callerOf)) {
      for (const { id, photoUrl } of await everyItem(call, listScans)) {
        if ((await fetch(server.url + photoUrl)).ok) stored.push(id);
      }
      for (const { id } of await everyItem(call, listCollection)) stored.push(id);
      for (const { id } of await everyItem(call, listDeals)) stored.push(id);
      for (const { id } of await everyItem(call, listTickets)) {
        stored.push(
          id,
          ...(await call(getTicket, { params: { id } })).messages.map((message) => message.id),
        );
      }
    }
    return { acknowledged: acknowledged.sort(), stored: stored.sort() };
  } finally {
    await server.stop();
    await installation.drop();
  }
}
