import { setTimeout as pause } from 'node:timers/promises';
import pRetry from 'p-retry';
import { version } from '../../../package.json';

const USER_AGENT = `tcscan/${version}`;
const MAX_REDIRECTS = 5;
const RETRIES = 3;
/** A server that asks for a longer wait than this is left for the next run. */
const LONGEST_WAIT_MS = 120_000;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const NOT_MODIFIED = 304;

/**
 * `forbidden` is how a source answers a client that it has blocked, but also how an object store
 * says "no such file". `not-allowed` lasts until the operator allows the host. `passing` may be
 * over by the next try.
 */
type FailureKind = 'absent' | 'forbidden' | 'refused' | 'not-allowed' | 'passing';

function kindOf(status: number): FailureKind {
  if (status === 404 || status === 410) return 'absent';
  if (status === 403) return 'forbidden';
  return status >= 500 || [408, 425, 429].includes(status) ? 'passing' : 'refused';
}

export class DownloadFailure extends Error {
  constructor(
    message: string,
    readonly kind: FailureKind,
    /** What the server's `Retry-After` asks for. */
    readonly waitMs = 0,
  ) {
    super(message);
  }

  get asksToStop(): boolean {
    return this.waitMs > LONGEST_WAIT_MS;
  }

  get mayBeAbsent(): boolean {
    return this.kind === 'absent' || (this.kind === 'forbidden' && this.waitMs === 0);
  }
}

export interface DownloadRules {
  /** Asked about the URL, and about each one that it redirects to, before anything is sent there. */
  allows(url: URL): boolean;
  /** Sends each request, retries and redirects included, when its turn has come. */
  pace?(send: () => Promise<Response>): Promise<Response>;
  maxBytes: number;
  timeoutMs: number;
  signal: AbortSignal;
}

export interface Downloaded {
  bytes: Uint8Array<ArrayBuffer>;
  etag: string | null;
}

export const isWebUrl = (text: string): boolean => /^https?:\/\//i.test(text) && URL.canParse(text);

async function readBody(response: Response, maxBytes: number): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes)
      throw new DownloadFailure(`it is larger than ${maxBytes / 1e6} MB`, 'refused');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function failureOf({ status, headers }: Response): DownloadFailure {
  const asked = headers.get('retry-after') ?? '';
  const waitMs = Math.max(
    0,
    (/^\d+$/.test(asked) ? +asked * 1000 : Date.parse(asked) - Date.now()) || 0,
  );
  const wait = waitMs > 0 ? `, and asks to wait ${Math.ceil(waitMs / 1000)} s` : '';
  return new DownloadFailure(`the server answered ${status}${wait}`, kindOf(status), waitMs);
}

async function attempt(first: URL, rules: DownloadRules, known?: Downloaded): Promise<Downloaded> {
  const headers = { 'user-agent': USER_AGENT, ...(known?.etag && { 'if-none-match': known.etag }) };
  for (let url = first, hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!isWebUrl(url.href) || !rules.allows(url))
      throw new DownloadFailure(
        `it leads to ${url.host || url.protocol}, which is not allowed`,
        'not-allowed',
      );
    const send = (): Promise<Response> => {
      const signal = AbortSignal.any([rules.signal, AbortSignal.timeout(rules.timeoutMs)]);
      return fetch(url, { redirect: 'manual', signal, headers });
    };
    const response = await (rules.pace ? rules.pace(send) : send());
    if (response.ok)
      return {
        bytes: await readBody(response, rules.maxBytes),
        etag: response.headers.get('etag'),
      };
    await response.body?.cancel();
    if (known && response.status === NOT_MODIFIED) return known;
    const next =
      REDIRECTS.has(response.status) && URL.parse(response.headers.get('location') ?? '', url);
    if (!next) throw failureOf(response);
    url = next;
  }
  throw new DownloadFailure('it redirects without end', 'refused');
}

/**
 * Fetches with retries, and resolves to `known` when the server says that it has not changed.
 * Throws `DownloadFailure`, unless the signal ends it.
 */
export function download(
  url: string,
  rules: DownloadRules,
  known?: Downloaded,
): Promise<Downloaded> {
  const { signal } = rules;
  const once = (): Promise<Downloaded> =>
    attempt(new URL(url), rules, known).catch((error: Error) => {
      signal.throwIfAborted();
      throw error instanceof DownloadFailure
        ? error
        : new DownloadFailure(error.message, 'passing');
    });
  return pRetry(once, {
    retries: RETRIES,
    minTimeout: 250,
    factor: 3,
    signal,
    async shouldRetry({ error }) {
      if (!(error instanceof DownloadFailure) || error.asksToStop) return false;
      if (error.waitMs > 0) await pause(error.waitMs, undefined, { signal });
      return error.kind === 'passing' || error.waitMs > 0;
    },
  });
}
