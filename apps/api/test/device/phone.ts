import { createRequire } from 'node:module';
import { join } from 'node:path';
import { getLot } from '@tcscan/contracts/lots';
import { listCollection } from '@tcscan/contracts/collection';
import { pagedOptions, readOptions } from '@tcscan/contracts/queries';
import { listTickets } from '@tcscan/contracts/tickets';
import { emptyDisk, standInsFor, type Disk } from './stand-ins';

const MOBILE = join(import.meta.dir, '../../../mobile');
const require = createRequire(join(MOBILE, 'package.json'));

/** Libraries without state are shared between runs. Everything else starts afresh with each. */
const SHARED = /^(react($|\/)|zod|date-fns|@tcscan\/(?!contracts\/client))/;
/** Pauses and timeouts are this long or longer. They never end here: a test says when to retry. */
const LONG_MS = 500;

async function bundleApp() {
  const standIns = Object.keys(standInsFor(emptyDisk(), {}));
  const { outputs } = await Bun.build({
    entrypoints: [join(import.meta.dir, 'app.ts')],
    format: 'cjs',
    plugins: [
      {
        name: 'app',
        setup(build) {
          build.onResolve({ filter: /^[^./]/ }, ({ path }) => {
            if (standIns.includes(path) || SHARED.test(path)) return { path, external: true };
            if (path.startsWith('@/'))
              return { path: Bun.resolveSync(`./${path.slice(2)}`, MOBILE) };
          });
        },
      },
    ],
  });
  const globals = ['module', 'require', 'setTimeout', 'XMLHttpRequest', 'FormData'];
  return new Function(...globals, await outputs[0].text());
}

const evaluateApp = await bundleApp();

/** `slow` takes requests to the server, and keeps the replies until the link changes. */
export type Link = 'up' | 'down' | 'loses-replies' | 'slow';

const nextTurn = () => new Promise(setImmediate);

/** The app's real state code on a phone that can be restarted, against a real server. */
export class Phone {
  app;
  link: Link = 'up';
  /** Requests that this says yes to are answered 500. */
  broken = (_request: { method: string; url: string }) => false;
  requests: string[] = [];
  toasts: string[] = [];
  opened: string[] = [];
  #run = { ended: true };
  #underWay = new Set<Promise<unknown>>();
  #held: (() => void)[] = [];

  constructor(
    private readonly serverUrl: string,
    readonly disk: Disk = emptyDisk(),
  ) {}

  /** Ends the app wherever it is, with requests under way, and opens it again from the disk. */
  async restart() {
    await this.stop();
    const run = (this.#run = { ended: false, toasts: this.toasts, opened: this.opened });
    const standIns = standInsFor(this.disk, run);
    const module = { exports: {} };
    evaluateApp(
      module,
      (name) => standIns[name] ?? require(name),
      (action, ms = 0) => (ms < LONG_MS ? setTimeout(action, ms) : undefined),
      this.#requestClass(run),
      class FormData extends Map {
        append = this.set;
      },
    );
    this.app = module.exports;
    this.app.onFailure((error) => run.ended || this.toasts.push(error.message ?? error));
    await this.app.session.restoreSession();
    await this.idle();
  }

  async stop() {
    await this.app?.saved();
    this.#run.ended = true;
    this.#held = [];
    await Promise.all(this.#underWay);
  }

  async signIn({ token, call: _call, fetch: _fetch, ...user }) {
    await this.app.session.startSession({ token, user });
    await this.idle();
  }

  /** Changes the link, and lets time pass so that whatever waits is tried again. */
  async setLink(link: Link) {
    this.link = link;
    const held = this.#held.splice(0);
    // Replies need not come in the order of their requests.
    for (const deliver of held.length % 2 ? held : held.reverse()) {
      deliver();
      await nextTurn();
    }
    await this.idle();
    this.app.outbox.sendNow();
    await this.idle();
  }

  async idle() {
    do {
      await Promise.all(this.#underWay);
      await nextTurn();
    } while (this.#underWay.size > 0);
  }

  /** As the camera would hand it over. */
  photoOf(picture: Blob) {
    const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
    this.disk.files.set(uri, picture);
    return { uri, file: { uri, size: picture.size } };
  }

  /** Opens a screen, whose read then is in the cache if it got through. */
  async read(endpoint, request = {}, options = readOptions) {
    const { queryClient, api } = this.app;
    const query = { ...options(api, endpoint, request), staleTime: 0 };
    void queryClient[options === pagedOptions ? 'prefetchInfiniteQuery' : 'prefetchQuery'](query);
    await this.idle();
    return queryClient.getQueryData(query.queryKey);
  }

  readLot = (id: string) => this.read(getLot, { params: { id } });
  readTickets = async () => (await this.read(listTickets, {}, pagedOptions))?.pages[0].items ?? [];
  readCollection = () => this.read(listCollection, this.app.cached.listRequest({}), pagedOptions);

  /** The entries that the Collection screen shows, put together as `useCollection` does. */
  get entries() {
    const { cached, entryChanges, editWrite, queryClient, keyOf } = this.app;
    const list = queryClient.getQueryData([
      ...keyOf(listCollection, cached.listRequest({})),
      'pages',
    ]);
    const change = entryChanges.changeOf(editWrite.jobs(), cached.cachedEntries());
    return entryChanges.pagesAfter(list?.pages.map(({ items }) => items) ?? [], change, {}).flat();
  }

  get list() {
    return this.app.scanned.allScanned().filter(this.app.isListed);
  }

  get writes() {
    return this.app.outbox.useOutbox.getState().writes;
  }

  async #exchange({ method, url, headers }, given) {
    const { link } = this;
    if (link === 'down') return null;
    this.requests.push(`${method} ${url.replace('/api/v1', '')}`);
    if (this.broken({ method, url }))
      return { status: 500, responseText: '{"code":"internal","message":"Something broke."}' };
    const body = given instanceof Map ? new FormData() : given;
    if (given instanceof Map)
      for (const [name, part] of given) body.append(name, this.disk.files.get(part.uri) ?? part);
    const response = await fetch(this.serverUrl + url, { method, headers, body });
    const reply = { status: response.status, responseText: await response.text() };
    return link === 'loses-replies' ? null : reply;
  }

  #requestClass(run) {
    const send = (request, body) => {
      const slow = this.link === 'slow';
      if (run.ended) return;
      const exchange = this.#exchange(request, body).then((reply) => {
        this.#underWay.delete(exchange);
        const deliver = () => {
          if (run.ended || request.aborted) return;
          if (reply) Object.assign(request, reply).onload();
          else request.onerror();
        };
        if (slow) this.#held.push(deliver);
        else deliver();
      });
      this.#underWay.add(exchange);
    };
    return class XMLHttpRequest {
      upload = {};
      headers = {};
      open = (method, url) => Object.assign(this, { method, url });
      setRequestHeader = (name, value) => (this.headers[name] = value);
      send = (body) => send(this, body);
      abort = () => Object.assign(this, { aborted: true }).onabort();
    };
  }
}

/** A new account, signed in on a new phone. */
export async function newPhone(server, grants = {}) {
  const user = await server.newUser(grants);
  const phone = new Phone(server.url);
  await phone.restart();
  await phone.signIn(user);
  await phone.readCollection();
  return { phone, user };
}
