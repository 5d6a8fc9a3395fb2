import { API_PREFIX, type Endpoint, type ReplyOf, type RequestOf } from './endpoint';
import { errorReplySchema, type ErrorCode } from './errors';

/** A call fails after this long without a byte sent or received. */
export const REQUEST_TIMEOUT_MS = 20_000;

export type FailureCode = ErrorCode | 'unreachable' | 'timeout';
const TRANSIENT: FailureCode[] = [
  'unreachable',
  'timeout',
  'unavailable',
  'rate_limited',
  'internal',
];

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The same request may succeed later, so queued work should be kept. */
  get transient(): boolean {
    return TRANSIENT.includes(this.code);
  }
}

/** `fetch`, which may also tell of each step forward: for an upload, the fraction that has left. */
export type Transport = (
  url: string,
  init: RequestInit,
  onProgress: (uploaded?: number) => void,
) => Promise<Answer>;

/** A reply that is a file needs the whole Response. */
type Answer = Pick<Response, 'ok' | 'status' | 'json'>;

export interface ClientOptions {
  baseUrl: string;
  token: () => string | null;
  /** Sees each refusal before its caller does, with the token that the request carried. */
  onRefusal?: (error: ApiError, token: string | null) => void;
  fetch?: Transport;
}

export interface CallSettings {
  /** Send the same key again on a retry, and the write has its effect once. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** The fraction of an upload that has left. */
  onProgress?: (uploaded: number) => void;
  timeoutMs?: number;
}

export type CallOptions<E extends Endpoint> = RequestOf<E> & CallSettings;

export type Client = <E extends Endpoint>(
  endpoint: E,
  ...options: object extends CallOptions<E> ? [CallOptions<E>?] : [CallOptions<E>]
) => Promise<ReplyOf<E>>;

interface LooseOptions extends CallSettings {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

const given = (values: object = {}): [string, unknown][] =>
  Object.entries(values).filter(([, value]) => value != null);

function urlOf({ path }: Endpoint, { params = {}, query }: LooseOptions): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(given(query).map(([k, v]) => [k, String(v)])).toString();
  return API_PREFIX + filled + (search && `?${search}`);
}

function formOf(body: object): FormData {
  const form = new FormData();
  for (const [name, value] of given(body)) form.append(name, value as Blob | string);
  return form;
}

async function refusalOf(response: Answer): Promise<ApiError> {
  const reply = errorReplySchema.safeParse(await response.json().catch(() => null));
  if (reply.success) return new ApiError(reply.data.code, reply.data.message, reply.data.fields);
  return response.status === 413
    ? new ApiError('too_large', 'That is too large to send.')
    : new ApiError('unavailable', 'The server is not answering properly. Try again.');
}

const plainFetch: Transport = (url, init) => fetch(url, init);

export function createClient({ baseUrl, token, onRefusal, ...client }: ClientOptions): Client {
  async function call(endpoint: Endpoint, options: LooseOptions = {}): Promise<unknown> {
    const { body, idempotencyKey, signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS } = options;
    if (signal?.aborted) throw new Error('The call was cancelled.');
    const bearer = token();
    const headers: Record<string, string> = {};
    if (endpoint.reply) headers.accept = 'application/json';
    if (bearer) headers.authorization = `Bearer ${bearer}`;
    if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;
    if (body && !endpoint.multipart) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, timeoutMs);
    function progress(uploaded?: number): void {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
      if (uploaded !== undefined) onProgress?.(uploaded);
    }
    signal?.addEventListener('abort', abort);
    let reply: unknown;
    try {
      const init: RequestInit = {
        method: endpoint.method,
        headers,
        body: body && (endpoint.multipart ? formOf(body) : JSON.stringify(body)),
        credentials: 'omit',
        signal: controller.signal,
      };
      const transport = client.fetch ?? plainFetch;
      const response = await transport(baseUrl + urlOf(endpoint, options), init, progress);
      progress();
      if (!response.ok) throw await refusalOf(response);
      reply = endpoint.reply ? await response.json() : response;
    } catch (error) {
      if (error instanceof ApiError) onRefusal?.(error, bearer);
      if (error instanceof ApiError || signal?.aborted) throw error;
      throw controller.signal.aborted
        ? new ApiError('timeout', 'The server took too long to answer. Try again.')
        : new ApiError('unreachable', "Can't reach the server. Check your connection and retry.");
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    return endpoint.reply ? endpoint.reply.parse(reply) : reply;
  }
  return call as Client;
}
