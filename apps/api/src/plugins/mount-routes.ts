import type { Session } from '@tcscan/contracts/account';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { Elysia, type AnyElysia, type Context } from 'elysia';
import { Refusal } from '../errors';
import { onBehalfOf } from '../platform/fair-queue';
import { digestOf, type Attempt } from '../platform/idempotency';
import type { Services } from '../services';
import { errorReply } from './error-reply';
import { admit } from './guard';
import { networkAddressOf } from './network-address';
import { readRequest } from './read-request';
import type { Route } from './route';

const MAX_KEY_LENGTH = 200;

async function attemptOf(
  { request, path }: Context,
  userId: string,
  input: object,
): Promise<Attempt | undefined> {
  const key = request.headers.get('idempotency-key');
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new Refusal(
      'bad_request',
      `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  if (!key) return undefined;
  return { userId, key, call: `${request.method} ${path}`, digest: await digestOf(input) };
}

const jsonReply = (json: string): Response =>
  new Response(json, {
    headers: { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' },
  });

async function admitAndAnswer(
  route: Route,
  context: Context,
  services: Services,
): Promise<Response> {
  const session = await admit(context.request, route.endpoint.access, services.sessions);
  return onBehalfOf(session?.user.id ?? 'guest', () => answer(route, context, session, services));
}

async function answer(
  route: Route,
  context: Context,
  session: Session | undefined,
  services: Services,
): Promise<Response> {
  const { db, disk, idempotency, settings } = services.platform;
  const { endpoint } = route;
  const { request, params, server } = context;
  if (endpoint.method !== 'GET') disk.requireRoom();
  const peer = server?.requestIP(request)?.address ?? '';
  const networkAddress = networkAddressOf(request, peer, settings.TRUST_PROXY);
  const input = await readRequest(endpoint, request, params);
  const call = { ...input, ...session, request, networkAddress } as never;

  const writer = endpoint.method === 'GET' ? undefined : session?.user;
  const attempt = writer && (await attemptOf(context, writer.id, input));
  const earlier = attempt && route.prepare && (await idempotency.earlierReply(attempt));
  if (earlier) return jsonReply(earlier);

  const prepared = (await route.prepare?.(call)) as never;
  const { reply } = endpoint;
  const { read } = route;
  if (!reply) return (await route.commit(prepared, call)) as Response;
  // Parsing drops any field that the contract does not name, so none can leak.
  const json = (answered: unknown): string => JSON.stringify(reply.parse(answered));
  if (read) {
    const change = async (): Promise<string> => {
      await route.commit(prepared, call);
      return 'null';
    };
    return db.atomically(async () => {
      await (attempt ? idempotency.once(attempt, change) : change());
      return jsonReply(json(await read(call)));
    });
  }
  const run = async (): Promise<string> => json(await route.commit(prepared, call));
  if (route.isReadOnly?.(prepared)) return jsonReply(await run());
  if (attempt) return jsonReply(await idempotency.once(attempt, run));
  return jsonReply(await (writer ? db.atomically(run) : run()));
}

export function mountRoutes(routes: Route[], services: Services): AnyElysia {
  const { platform } = services;
  const api = new Elysia({ prefix: API_PREFIX });
  for (const route of routes) {
    const { method, path } = route.endpoint;
    const call = `${method} ${path}`;
    const handle = async (context: Context): Promise<Response> => {
      const started = performance.now();
      const response = await admitAndAnswer(route, context, services).catch((error: unknown) =>
        errorReply(error, call, platform),
      );
      // The pattern, not the URL: paths and queries carry signatures and search text.
      const ms = Math.round(performance.now() - started);
      platform.log[method === 'GET' ? 'debug' : 'info']({ call, status: response.status, ms });
      return response;
    };
    api.route(method, path, handle, { parse: 'none' });
  }
  return api;
}
