import { createClient } from '@tcscan/contracts/client';
import { addEntry, listCollection } from '@tcscan/contracts/collection';
import { listScans, scanPhoto } from '@tcscan/contracts/scan';
import { createTicket, getTicket, listTickets, sendTicketMessage } from '@tcscan/contracts/tickets';
import { FIXTURES } from '@tcscan/samples/catalog';
import { serveInProcess, tcscan, tokenOf } from './cli';
import { freshInstallation } from './data-dir';
import { asFile } from './photos';
import { catalogFolder, photoOf } from './samples';
import { until } from './until';

const WRITERS = 6;
const WRITES_BETWEEN_KILLS = 30;

async function everyItem(call, endpoint) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await call(endpoint, { query: { cursor, limit: 200 } });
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
    Array.from({ length: WRITERS }, (_, n) => tokenOf(`writer${n}@example.com`, env)),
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
    while (writing) {
      const scan = await write(scanPhoto, { body: { photo } });
      acknowledged.push(scan.scanId);
      acknowledged.push(
        (await write(addEntry, { body: { cardId: scan.candidates[0].card.id } })).id,
      );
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
  async function keepKilling() {
    for (let kill = 0; kill < kills; kill++) {
      const goal = acknowledged.length + WRITES_BETWEEN_KILLS;
      await until(() => acknowledged.length >= goal);
      await server.stop('SIGKILL');
      server = await serveInProcess(env);
    }
    writing = false;
  }

  try {
    await Promise.all([keepKilling(), ...tokens.map(keepWriting)]);
    const stored: string[] = [];
    for (const call of tokens.map(callerOf)) {
      for (const { id, photoUrl } of await everyItem(call, listScans)) {
        if ((await fetch(server.url + photoUrl)).ok) stored.push(id);
      }
      for (const { id } of await everyItem(call, listCollection)) stored.push(id);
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
