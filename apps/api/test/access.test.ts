import { beforeAll, expect, test } from 'bun:test';
import { routeTable } from '../src/app';
import { busyAccount, send } from './support/busy-account';
import { useTestServer } from './support/server';

// Who may call what is stated here a second time, apart from the endpoints' own declarations, so
// that a new route is closed to others unless someone lists it below.
const PUBLIC = [
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/social/start',
  'GET /auth/social/callback',
  'POST /auth/social/exchange',
  'GET /health',
  'GET /info',
  'GET /media/:key',
  'GET /pictures/:key',
  'GET /samples/page',
  'GET /privacy',
  'GET /samples/photo',
  'GET /samples/sheet',
  'GET /terms',
  'GET /help',
  'POST /tickets/guest',
  'GET /tickets/guest/:token',
  'POST /tickets/guest/:token/messages',
  'POST /tickets/guest/:token/rating',
];
const FOR_AGENTS = /^\w+ \/console\//;
const FOR_PRO = /^\w+ \/(lots|deals|stock|shows)\b/;
/** Their parameters name the catalog, a post that all can read, or another user. */
const NOT_OWNED = /^GET \/(cards|games|posts)\b|^POST \/posts\/:id\/comments|^\w+ \/blocks\//;

const server = useTestServer({ scanner: true });
let calls: string[], owner, stranger;

beforeAll(async () => {
  calls = routeTable(server.services).map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
  [owner, stranger] = [await busyAccount(server), await server.newUser({ tier: 'pro' })];
});

function attempt(caller, call: string, fields = {}) {
  const [method, pattern] = call.split(' ');
  const path = pattern.replace(
    /:(\w+)/g,
    (_, name) => owner.ids[name === 'id' ? pattern.split('/')[1] : name] ?? 'unknown',
  );
  // Valid for every write on an owned record, so that a refusal is never for the body's sake.
  const body = {
    cardId: owner.cardId,
    name: 'Mine',
    text: 'Mine',
    targetPrice: 1,
    replies: 0,
    helped: true,
    category: 'other',
    amount: 1,
    change: 1,
    reason: 'Mine',
    ...fields,
  };
  return send(caller, method, path, method === 'GET' ? undefined : body);
}

/** The calls that did not answer with `status`. */
async function exceptions(caller, chosen: string[], status: number) {
  expect(chosen.length).toBeGreaterThan(0);
  const others = [];
  for (const call of chosen) if ((await attempt(caller, call)).status !== status) others.push(call);
  return others;
}

test('nobody, and a made-up token, reach only the public routes', async () => {
  for (const caller of [server.nobody, server.caller('made-up')]) {
    expect((await exceptions(caller, calls, 401)).sort()).toEqual(PUBLIC.toSorted());
  }
});

test('a non-agent reaches nothing of the console', async () => {
  expect(
    await exceptions(
      stranger,
      calls.filter((call) => FOR_AGENTS.test(call)),
      403,
    ),
  ).toEqual([]);
});

test.each(['free', 'collector'])('the %s tier reaches no vendor tool', async (tier) => {
  const user = await server.newUser({ tier, role: 'agent' });
  expect(
    await exceptions(
      user,
      calls.filter((call) => FOR_PRO.test(call)),
      403,
    ),
  ).toEqual([]);
});

test("another user's records are not found", async () => {
  const onOwned = calls.filter(
    (call) =>
      call.includes(':') &&
      !PUBLIC.includes(call) &&
      !FOR_AGENTS.test(call) &&
      !NOT_OWNED.test(call),
  );
  const kinds = onOwned.map((call) => call.split('/')[1]);
  expect(kinds.filter((kind) => !(kind in owner.ids))).toEqual([]);
  expect(await exceptions(stranger, onOwned, 404)).toEqual([]);
  expect(
    await exceptions(
      owner.user,
      onOwned.filter((call) => call.startsWith('GET')),
      200,
    ),
  ).toEqual([]);
});

test("no list shows another user's records, but for the feed", async () => {
  const secrets = [
    owner.words,
    owner.user.id,
    owner.user.email,
    owner.cardId,
    ...Object.values(owner.ids),
  ];
  const showing = [];
  for (const call of calls.filter((call) => /^GET [^:]+$/.test(call) && call !== 'GET /cards')) {
    const response = await attempt(stranger, call);
    const reply = await response.text();
    // A list that fails would show nothing, and so pass.
    const mayRefuse = FOR_AGENTS.test(call) || PUBLIC.includes(call);
    if (mayRefuse) expect(response.status, call).not.toBe(500);
    else expect(response.status, call).toBe(200);
    if (secrets.some((secret) => reply.includes(secret))) showing.push(call);
  }
  expect(showing).toEqual(['GET /posts']);
});

test("a write cannot name another user's photo, scan, binder or show", async () => {
  const { photoKey, ids, deal } = owner;
  const ticket = { subject: 'Mine', body: 'Mine' };
  for (const [call, fields] of [
    ['POST /grades', { frontKey: photoKey }],
    ['POST /posts', { photoKey }],
    ['POST /tickets', { ...ticket, screenshotKey: photoKey }],
    ['POST /tickets', { ...ticket, report: { kind: 'wrong-card', scanId: ids.scans } }],
    ['POST /collection', { binderId: ids.binders }],
    ['POST /deals', { ...deal, showId: ids.shows }],
  ]) {
    const response = await attempt(stranger, call, fields);
    const text = await response.text();
    expect([200, 404, 422], call).toContain(response.status);
    expect([
      call,
      text.includes(photoKey),
      text.includes('/media/'),
      text.includes(ids.binders),
      text.includes(ids.shows),
    ]).toEqual([call, false, false, false, false]);
  }
});
