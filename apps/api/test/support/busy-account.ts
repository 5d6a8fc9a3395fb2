import { identities, portfolioSnapshots } from '../../src/db/schema';
import { addCard } from './catalog';
import { asFile, photoWithMetadata } from './photos';
import { photoOf } from './samples';
import type { TestServer } from './server';

/** Sends JSON, or a form when there is a photo. */
export function send(caller, method: string, path: string, body?) {
  const form = new FormData();
  if (body?.photo) form.set('photo', body.photo);
  const headers = { 'idempotency-key': crypto.randomUUID() };
  return caller.fetch(path, { method, headers, body: body?.photo ? form : JSON.stringify(body) });
}

/**
 * A Pro account with one of everything, all of its typed text being `words`. A new kind of record
 * belongs here: the access and purge tests both fail until it is. Needs a server with a scanner.
 */
export async function busyAccount(server: TestServer) {
  const [user, neighbour, agent] = await Promise.all([
    server.newUser({ tier: 'pro' }),
    server.newUser(),
    server.newUser({ role: 'agent' }),
  ]);
  const words = `words${crypto.randomUUID().slice(0, 8)}`;
  const { id: cardId } = await addCard(server, { prices: { NM: 5 } });
  async function make(path: string, body?, caller = user, method = 'POST') {
    const response = await send(caller, method, path, body);
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.json();
  }
  const upload = async (path = '/media', caller = user) =>
    (await make(path, { photo: await photoWithMetadata() }, caller)).key;
  const idOf = async (path: string, body, caller = user) => (await make(path, body, caller)).id;

  const { scanId } = await make('/scan', { photo: asFile(await photoOf(null)) });
  const photoKey = await upload();
  const binders = await idOf('/binders', { name: words });
  const report = { kind: 'wrong-card', scanId };
  const tickets = await idOf('/tickets', {
    subject: words,
    body: words,
    screenshotKey: photoKey,
    report,
  });
  await make(`/tickets/${tickets}/messages`, { text: words });
  const attachmentKeys = [await upload(`/console/tickets/${tickets}/pictures`, agent)];
  await make(`/console/tickets/${tickets}/messages`, { text: words, attachmentKeys }, agent);

  const posts = await idOf('/posts', { text: words, cardId, photoKey: await upload() });
  const comments = await idOf(
    `/posts/${await idOf('/posts', { text: 'Hello' }, neighbour)}/comments`,
    { text: words },
  );
  await make('/reports', { targetType: 'user', targetId: neighbour.id, reason: words });
  const reportId = await idOf(
    '/reports',
    { targetType: 'post', targetId: posts, reason: 'Spam' },
    neighbour,
  );
  await make(`/console/reports/${reportId}/actions`, { action: 'suspend' }, agent);
  await make(`/blocks/${neighbour.id}`, undefined, user, 'PUT');
  await make(`/blocks/${user.id}`, undefined, neighbour, 'PUT');
  await make('/me', { displayName: words }, user, 'PATCH');

  const [lots, itemId] = [await idOf('/lots', { customerLabel: words }), crypto.randomUUID()];
  await make(`/lots/${lots}/items`, { id: itemId, cardId });
  const shows = await idOf('/shows', { name: words, startDate: '2027-01-01' });
  await make(`/shows/${shows}/expenses`, { category: 'table', amount: 5, note: words });
  const [{ id: expenseId }] = (await make(`/shows/${shows}/expenses`, undefined, user, 'GET'))
    .items;
  const items = [{ cardId, price: 2, direction: 'in' }];

  await server.db
    .insert(identities)
    .values({ userId: user.id, providerId: 'example', accountId: words });
  await server.db
    .insert(portfolioSnapshots)
    .values({ userId: user.id, date: '2020-01-01', totalValue: 1 });

  /** By the first segment of their paths, or by the name of their path parameter. */
  const ids = {
    binders,
    collection: await idOf('/collection', { cardId, binderId: binders }),
    comments,
    deals: await idOf('/deals', { type: 'buy', showId: shows, items }),
    expenseId,
    grades: await idOf('/grades', { frontKey: photoKey }),
    itemId,
    lots,
    posts,
    scans: scanId,
    shows,
    tickets,
    wishlist: await idOf('/wishlist', { cardId }),
  };
  [{ id: ids.stock }] = (await make('/stock', undefined, user, 'GET')).items;
  await make(`/stock/${ids.stock}/adjustments`, { change: 1, reason: words });
  return { user, words, ids, cardId, photoKey, deal: { type: 'buy', items } };
}
