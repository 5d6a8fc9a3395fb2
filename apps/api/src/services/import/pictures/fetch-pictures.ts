import { UnreadablePhoto } from '@tcscan/vision/decode';
import { and, count, eq, gt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { isAnyOf } from '../../../db/paging';
import { pictureLinks } from '../../../db/schema';
import { writeStep } from '../../catalog/write/batches';
import { storePicture, writePictures, type StoredPicture } from '../../catalog/write/pictures';
import { DownloadFailure, downloadFirst, type DownloadRules } from '../download';
import type { ImportRun } from '../import-run';
import { MAX_PICTURE_BYTES, PICTURE_FAULTS } from './catalog-pictures';
import { sizesOf } from './feed-urls';

const DOWNLOADS_AT_ONCE = 6;
/** An interrupted import fetches at most this many again. */
const LINKS_PER_STEP = 60;
const TIMEOUT_MS = 30_000;
/** A host that fails this often in a row is down, and asking on would take days. */
const FAILURES_BEFORE_GIVING_UP = 18;
const FAILURES_SHOWN = 50;
const ASK_AGAIN_AFTER_DAYS = 7;

const isDue = sql`(${pictureLinks.missingOn} > current_date - ${ASK_AGAIN_AFTER_DAYS}::int) IS NOT TRUE`;

type Link = typeof pictureLinks.$inferSelect;

async function fetchFromHost(
  host: string,
  rules: DownloadRules,
  run: ImportRun,
  onDone: (links: number) => void,
): Promise<void> {
  const { db, report } = run;
  let failuresInARow = 0;

  async function fetchOne(link: Link, stored: StoredPicture[], missing: number[]): Promise<void> {
    if (failuresInARow >= FAILURES_BEFORE_GIVING_UP) return;
    try {
      const bytes = await downloadFirst(sizesOf(link.url), rules);
      failuresInARow = 0;
      stored.push({ ...link, source: link.url, key: await storePicture(run.files, bytes) });
    } catch (error) {
      if (!(error instanceof DownloadFailure || error instanceof UnreadablePhoto)) throw error;
      const unreadable = error instanceof UnreadablePhoto;
      if (unreadable || error.kind === 'absent' || error.kind === 'refused') missing.push(link.id);
      else if (error.kind === 'passing') failuresInARow++;
      const reason = unreadable ? PICTURE_FAULTS[error.fault] : error.message;
      if (++report.failedPictures <= FAILURES_SHOWN)
        run.observer.problem(`No picture for "${link.printingId}" from ${link.url}: ${reason}.`);
    }
  }

  for (let after = 0; failuresInARow < FAILURES_BEFORE_GIVING_UP;) {
    const links = await db
      .select()
      .from(pictureLinks)
      .where(and(eq(pictureLinks.host, host), gt(pictureLinks.id, after), isDue))
      .orderBy(pictureLinks.id)
      .limit(LINKS_PER_STEP);
    const last = links.at(-1);
    if (!last) return;
    after = last.id;

    const [stored, missing]: [StoredPicture[], number[]] = [[], []];
    await pLimit(DOWNLOADS_AT_ONCE).map(links, (link) => fetchOne(link, stored, missing));
    await writeStep(db, async () => {
      await writePictures(db, stored);
      await db
        .update(pictureLinks)
        .set({ missingOn: sql`current_date` })
        .where(isAnyOf(pictureLinks.id, missing));
    });
    report.storedPictures += stored.length;
    onDone(links.length);
  }
  run.observer.problem(`${host} keeps failing. The next import or sync goes on with its pictures.`);
}

/** Fetches every queued picture whose host is allowed, including those that earlier imports left. */
export async function fetchPictures(allowedHosts: string[], run: ImportRun): Promise<void> {
  const allows = ({ host, hostname }: URL): boolean =>
    allowedHosts.includes(host) || allowedHosts.includes(hostname);
  const rules = { allows, maxBytes: MAX_PICTURE_BYTES, timeoutMs: TIMEOUT_MS, signal: run.signal };
  const queued = await run.db
    .select({ host: pictureLinks.host, links: count() })
    .from(pictureLinks)
    .where(isDue)
    .groupBy(pictureLinks.host);
  const { allowed = [], waiting = [] } = Object.groupBy(queued, ({ host }) =>
    allows(new URL(`http://${host}`)) ? 'allowed' : 'waiting',
  );
  for (const { host, links } of waiting) run.report.waitingHosts.add(host, links);

  const total = allowed.reduce((sum, { links }) => sum + links, 0);
  let done = 0;
  for (const { host } of allowed) {
    await fetchFromHost(host, rules, run, (links) =>
      run.observer.progress('Fetching pictures', (done += links), total),
    );
  }
}
