import pRetry from 'p-retry';

const MAX_REDIRECTS = 5;
const RETRIES = 3;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const WORTH_RETRYING = new Set([408, 425, 429]);

/** Object stores answer 403 for what they do not have. */
const ABSENT = new Set([403, 404, 410]);

export class DownloadFailure extends Error {
  constructor(
    message: string,
    /** `blocked` lasts until the operator allows a host; `passing` may be over by the next try. */
    readonly kind: 'absent' | 'refused' | 'blocked' | 'passing',
  ) {
    super(message);
  }
}

export interface DownloadRules {
  /** Asked about the URL, and about each one that it redirects to, before anything is sent there. */
  allows(url: URL): boolean;
  maxBytes: number;
  timeoutMs: number;
  signal: AbortSignal;
}

export const isWebUrl = (text: string): boolean => /^https?:\/\//i.test(text) && URL.canParse(text);

async function readBody(response: Response, maxBytes: number): Promise<Uint8Array> {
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

async function attempt(first: URL, rules: DownloadRules): Promise<Uint8Array> {
  const signal = AbortSignal.any([rules.signal, AbortSignal.timeout(rules.timeoutMs)]);
  for (let url = first, hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!isWebUrl(url.href) || !rules.allows(url))
      throw new DownloadFailure(
        `it leads to ${url.host || url.protocol}, which is not allowed`,
        'blocked',
      );
    const response = await fetch(url, {
      redirect: 'manual',
      signal,
      headers: { 'user-agent': 'tcscan' },
    });
    const { ok, status } = response;
    if (ok) return readBody(response, rules.maxBytes);
    await response.body?.cancel();
    const next = REDIRECTS.has(status) && URL.parse(response.headers.get('location') ?? '', url);
    if (!next) {
      const passing = status >= 500 || WORTH_RETRYING.has(status);
      const kind = passing ? 'passing' : ABSENT.has(status) ? 'absent' : 'refused';
      throw new DownloadFailure(`the server answered ${status}`, kind);
    }
    url = next;
  }
  throw new DownloadFailure('it redirects without end', 'refused');
}

/** Fetches with retries. Throws `DownloadFailure`, unless the signal ends it. */
export function download(url: string, rules: DownloadRules): Promise<Uint8Array> {
  const once = (): Promise<Uint8Array> =>
    attempt(new URL(url), rules).catch((error: Error) => {
      rules.signal.throwIfAborted();
      throw error instanceof DownloadFailure
        ? error
        : new DownloadFailure(error.message, 'passing');
    });
  return pRetry(once, {
    retries: RETRIES,
    minTimeout: 250,
    factor: 3,
    signal: rules.signal,
    shouldRetry: ({ error }) => error instanceof DownloadFailure && error.kind === 'passing',
  });
}

/** The first of these URLs that exists. */
export async function downloadFirst(
  [url, ...others]: string[],
  rules: DownloadRules,
): Promise<Uint8Array> {
  if (url === undefined) throw new DownloadFailure('there is no such file', 'absent');
  return download(url, rules).catch((error: unknown) => {
    if (!isAbsent(error) || others.length === 0) throw error;
    return downloadFirst(others, rules);
  });
}

export const isAbsent = (error: unknown): boolean =>
  error instanceof DownloadFailure && error.kind === 'absent';
