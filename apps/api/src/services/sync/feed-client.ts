import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';
import { hashOf } from '../catalog/write/pictures';
import { download, DownloadFailure, type Downloaded, type DownloadRules } from '../import/download';
import { MAX_JSON_BYTES } from '../import/reading/json';

/** TCGCSV asks for 100 ms. It counts from each answer, so that no delay on the way can shorten it. */
const PAUSE_MS = 105;
const TIMEOUT_MS = 120_000;
/** A source that has blocked us, or is down, is not asked for thousands more. */
const FAILURES_BEFORE_GIVING_UP = 8;

const inTurn = pLimit(1);
let lastAnswerAt = -Infinity;

function paced(send: () => Promise<Response>): Promise<Response> {
  return inTurn(async () => {
    const wait = lastAnswerAt + PAUSE_MS - performance.now();
    if (wait > 0) await pause(wait);
    return send().finally(() => (lastAnswerAt = performance.now()));
  });
}

export interface FeedFile {
  /** As it was asked for. */
  relative: string;
  url: string;
  bytes: Uint8Array;
}

/** Fetches a source's files as it asks of its clients: one at a time, with pauses, and each only once. */
export class FeedClient {
  /** The failure after which nothing more is asked. */
  gaveUp?: DownloadFailure;
  private failuresInARow = 0;
  private readonly rules: DownloadRules;

  /** `copies` is a folder for files that carry an ETag, to stand in when the source answers 304. */
  constructor(
    readonly base: URL,
    signal: AbortSignal,
    private readonly copies?: string,
  ) {
    const allows = ({ hostname }: URL): boolean => hostname === base.hostname;
    this.rules = { allows, pace: paced, maxBytes: MAX_JSON_BYTES, timeoutMs: TIMEOUT_MS, signal };
  }

  urlOf(relative: string): string {
    return new URL(relative, this.base).href;
  }

  /** The first of these that the source has. Undefined only if it plainly says that it has none. */
  async first(...relatives: string[]): Promise<FeedFile | undefined> {
    if (this.gaveUp) throw this.gaveUp;
    let failure: DownloadFailure | undefined;
    for (const relative of relatives) {
      try {
        const url = this.urlOf(relative);
        const bytes = await this.fetch(url);
        this.failuresInARow = 0;
        return { relative, url, bytes };
      } catch (error) {
        if (!(error instanceof DownloadFailure)) throw error;
        if (error.kind !== 'absent') failure ??= error;
        if (error.asksToStop) this.gaveUp = error;
        if (!error.mayBeAbsent) break;
      }
    }
    if (!failure) return undefined;
    const mayLast = failure.kind === 'passing' || failure.kind === 'forbidden';
    if (mayLast && ++this.failuresInARow >= FAILURES_BEFORE_GIVING_UP) this.gaveUp ??= failure;
    throw failure;
  }

  private async fetch(url: string): Promise<Uint8Array> {
    if (!this.copies) return (await download(url, this.rules)).bytes;
    const copy = Bun.file(join(this.copies, `${hashOf(Buffer.from(url))}.gz`));
    // A copy that is absent or damaged costs one whole download.
    const known = await copy
      .bytes()
      .then(unpack)
      .catch(() => undefined);
    const fetched = await download(url, this.rules, known);
    if (fetched.etag && fetched !== known) await Bun.write(copy, pack(fetched));
    return fetched.bytes;
  }
}

const pack = ({ etag, bytes }: Downloaded): Uint8Array =>
  Bun.gzipSync(Buffer.concat([Buffer.from(`${etag}\n`), bytes]), { level: 1 });

function unpack(packed: Uint8Array<ArrayBuffer>): Downloaded {
  const whole = Buffer.from(Bun.gunzipSync(packed));
  const end = whole.indexOf('\n');
  return { etag: whole.toString('utf8', 0, end), bytes: whole.subarray(end + 1) };
}

export const asFolderUrl = (base: string): URL => new URL(base.replace(/\/*$/, '/'));
