import { UnreadablePhoto } from '@tcscan/vision/decode';
import { sql } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import { isAnyOf } from '../../../db/paging';
import { pictureLinks } from '../../../db/schema';
import { pictureStep } from '../../catalog/write/batches';
import { storePicture, writePictures, type StoredPicture } from '../../catalog/write/pictures';
import { dropPlaceholders } from '../../catalog/write/unused-pictures';
import { download, DownloadFailure, type DownloadRules } from '../download';
import type { PictureRun } from '../import-run';
import { MAX_PICTURE_BYTES, PICTURE_FAULTS } from './catalog-pictures';
import { PictureSizes } from './feed-urls';
import { linksInOrder, queuedHosts } from './link-queue';

const DOWNLOADS_AT_ONCE = 6;
/** An interrupted import fetches at most this many again. */
const LINKS_PER_STEP = 120;
const TIMEOUT_MS = 30_000;
/** A host that fails this often in a row is down, and asking on would take days. */
const FAILURES_BEFORE_GIVING_UP = 18;
const FAILURES_SHOWN = 50;

type Link = typeof pictureLinks.$inferSelect;

interface Outcome {
  stored: StoredPicture[];
  missing: number[];
  /** Answered with 403: missing if the host gives other pictures, and otherwise we may be blocked. */
  forbidden: number[];
}

class HostFetch {
  private readonly sizes = new PictureSizes();
  private failuresInARow = 0;
  private hasGivenPictures = false;

  constructor(
    private readonly rules: DownloadRules,
    private readonly run: PictureRun,
  ) {}

  get gaveUp(): boolean {
    return this.failuresInARow >= FAILURES_BEFORE_GIVING_UP;
  }

  async fetch(ids: number[]): Promise<void> {
    const { db, report } = this.run;
    const byId = new Map(
      (await db.select().from(pictureLinks).where(isAnyOf(pictureLinks.id, ids))).map((link) => [
        link.id,
        link,
      ]),
    );
    const links = ids.flatMap((id) => byId.get(id) ?? []);
    const outcome: Outcome = { stored: [], missing: [], forbidden: [] };
    const downloads = pLimit(DOWNLOADS_AT_ONCE);
    await Promise.all(links.map((link) => this.fetchOne(link, downloads, outcome)));

    const { stored, missing, forbidden } = outcome;
    if (
      stored.length > 0 ||
      (this.hasGivenPictures && forbidden.length < FAILURES_BEFORE_GIVING_UP)
    )
      missing.push(...forbidden);
    else this.failuresInARow += forbidden.length;
    this.hasGivenPictures ||= stored.length > 0;
    await pictureStep(db, async () => {
      await writePictures(db, stored);
      await db
        .update(pictureLinks)
        .set({ missingOn: sql`current_date` })
        .where(isAnyOf(pictureLinks.id, missing));
      report.placeholderPictures += await dropPlaceholders(
        db,
        stored.map(({ key }) => key),
      );
    });
    report.storedPictures += stored.length;
  }

  private async fetchOne(link: Link, downloads: LimitFunction, outcome: Outcome): Promise<void> {
    const { files, report, observer } = this.run;
    try {
      const bytes = await downloads(() => (this.gaveUp ? null : this.bestSizeOf(link.url)));
      if (bytes)
        outcome.stored.push({ ...link, source: link.url, key: await storePicture(files, bytes) });
    } catch (error) {
      if (!(error instanceof DownloadFailure || error instanceof UnreadablePhoto)) throw error;
      const unreadable = error instanceof UnreadablePhoto;
      if (unreadable || error.kind === 'absent' || error.kind === 'refused')
        outcome.missing.push(link.id);
      else if (error.mayBeAbsent) outcome[link.missingOn ? 'missing' : 'forbidden'].push(link.id);
      const reason = unreadable ? PICTURE_FAULTS[error.fault] : error.message;
      if (++report.failedPictures <= FAILURES_SHOWN)
        observer.problem(`No picture for "${link.printingId}" from ${link.url}: ${reason}.`);
    }
  }

  private async bestSizeOf(linked: string): Promise<Uint8Array> {
    const lacking: string[] = [];
    for (const { size, url } of this.sizes.largerThan(linked)) {
      const bytes = await this.download(url).catch((error: unknown) => {
        if (!(error instanceof DownloadFailure && error.mayBeAbsent)) throw error;
      });
      if (bytes) {
        this.sizes.note(lacking, size);
        return bytes;
      }
      lacking.push(size);
    }
    const bytes = await this.download(linked);
    this.sizes.note(lacking);
    return bytes;
  }

  private async download(url: string): Promise<Uint8Array> {
    try {
      const { bytes } = await download(url, this.rules);
      if (!this.gaveUp) this.failuresInARow = 0;
      return bytes;
    } catch (error) {
      if (error instanceof DownloadFailure && (error.kind === 'passing' || error.waitMs > 0))
        this.failuresInARow += error.asksToStop ? FAILURES_BEFORE_GIVING_UP : 1;
      throw error;
    }
  }
}

/** Fetches every queued picture whose host is allowed, including those that earlier imports left. */
export async function fetchPictures(
  allowedHosts: string[],
  run: PictureRun,
  onStep: (done: number) => void,
): Promise<void> {
  const { db, report, observer, signal } = run;
  const allows = ({ host, hostname }: URL): boolean =>
    allowedHosts.includes(host) || allowedHosts.includes(hostname);
  const rules = { allows, maxBytes: MAX_PICTURE_BYTES, timeoutMs: TIMEOUT_MS, signal };
  const { allowed = [], waiting = [] } = Object.groupBy(await queuedHosts(db), ({ host }) =>
    allows(new URL(`http://${host}`)) ? 'allowed' : 'waiting',
  );
  for (const { host, links } of waiting) report.waitingHosts.add(host, links);

  const total = allowed.reduce((sum, { links }) => sum + links, 0);
  let done = 0;
  for (const { host } of allowed) {
    const [ids, fromHost] = [await linksInOrder(db, host), new HostFetch(rules, run)];
    for (let at = 0; at < ids.length && !fromHost.gaveUp; at += LINKS_PER_STEP) {
      const step = ids.slice(at, at + LINKS_PER_STEP);
      await fromHost.fetch(step);
      done += step.length;
      observer.progress('Fetching pictures', done, total);
      onStep(done);
    }
    if (fromHost.gaveUp)
      observer.problem(`${host} keeps failing. Its pictures are tried again later.`);
  }
}
