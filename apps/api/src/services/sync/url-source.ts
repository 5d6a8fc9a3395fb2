import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Game } from '@tcscan/contracts/games';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { productGroups } from '../../db/schema';
import { hashOf } from '../catalog/write/pictures';
import { download, DownloadFailure, isAbsent, type DownloadRules } from '../import/download';
import { LAST_UPDATED, parseFileDate, type SourceFile } from '../import/find-files';
import { failFile, importFiles } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { MAX_JSON_BYTES } from '../import/reading/json';
import { categoryOf } from '../import/reading/vocabulary';
import { BadFile } from '../import/report';
import { changedAmong, markSynced, type Version } from './synced-files';

const DOWNLOADS_AT_ONCE = 4;
const TIMEOUT_MS = 120_000;
const FAILURES_BEFORE_GIVING_UP = 12;
const RATES = 'eurofxref-daily.xml';

type Download = SourceFile & Version;

/** Reads a copy of the product feed, laid out as TCGCSV is, from under a base URL. */
export class UrlSource {
  private readonly base: URL;
  private readonly rules: DownloadRules;
  private date?: string;
  private failuresInARow = 0;
  private unchanged = 0;

  constructor(
    base: string,
    private readonly scratch: string,
    private readonly run: ImportRun,
  ) {
    this.base = new URL(base.replace(/\/*$/, '/'));
    const allows = ({ hostname }: URL): boolean => hostname === this.base.hostname;
    this.rules = { allows, maxBytes: MAX_JSON_BYTES, timeoutMs: TIMEOUT_MS, signal: run.signal };
  }

  /** Imports what has changed, and resolves to how many files had not. */
  async sync(games: Game[]): Promise<number> {
    const stamp = await this.readStamp();
    const whole = { name: this.base.href, fingerprint: [stamp, ...games].join(' ') };
    if (stamp && (await changedAmong(this.run.db, [whole])).length === 0) return 1;
    this.date = stamp && parseFileDate(stamp, LAST_UPDATED);
    try {
      for (const game of games) await this.syncGame(game);
      await this.import([await this.fetch(RATES)]);
    } finally {
      await rm(this.scratch, { recursive: true, force: true });
    }
    const { report } = this.run;
    if (report.failedFiles === 0 && report.prices > 0) await markSynced(this.run.db, whole);
    return this.unchanged;
  }

  private async readStamp(): Promise<string | undefined> {
    try {
      return Buffer.from(await download(this.urlOf(LAST_UPDATED), this.rules))
        .toString()
        .trim();
    } catch (error) {
      if (isAbsent(error)) return undefined;
      throw error instanceof DownloadFailure
        ? new BadFile(`${LAST_UPDATED}: ${error.message}.`)
        : error;
    }
  }

  private async syncGame(game: Game): Promise<void> {
    const folder = `tcgplayer/${categoryOf(game)}`;
    const list =
      (await this.fetch(`${folder}/groups`)) ?? (await this.fetch(`${folder}/Groups.csv`));
    // A copy may hold only some games.
    if (!list) return;
    await this.import([list]);
    const groups = await this.run.db
      .select({ id: productGroups.id })
      .from(productGroups)
      .where(eq(productGroups.game, game));
    const sets = await pLimit(DOWNLOADS_AT_ONCE).map(groups, ({ id }) =>
      this.fetchSet(`${folder}/${id}`),
    );
    await this.import(sets.flat());
  }

  /** JSON keeps the products, which seldom change, apart from the prices, which always do. */
  private async fetchSet(folder: string): Promise<(Download | 'failed' | undefined)[]> {
    const products = await this.fetch(`${folder}/products`);
    return products
      ? [products, await this.fetch(`${folder}/prices`, { priced: true })]
      : [await this.fetch(`${folder}/ProductsAndPrices.csv`, { priced: true })];
  }

  /** Saves a file of the source. Undefined when the source has none. */
  private async fetch(
    relative: string,
    { priced = false } = {},
  ): Promise<Download | 'failed' | undefined> {
    if (this.failuresInARow >= FAILURES_BEFORE_GIVING_UP) return 'failed';
    const name = this.urlOf(relative);
    try {
      const bytes = await download(name, this.rules);
      this.failuresInARow = 0;
      const path = join(this.scratch, relative);
      await Bun.write(path, bytes);
      const fingerprint = [hashOf(bytes), priced ? this.date : ''].join(' ');
      return {
        path,
        name,
        address: name,
        size: bytes.length,
        modifiedMs: 0,
        named: true,
        fingerprint,
      };
    } catch (error) {
      if (isAbsent(error)) return undefined;
      if (!(error instanceof DownloadFailure)) throw error;
      if (error.kind === 'passing') this.failuresInARow++;
      failFile(this.run, name, `${error.message}.`);
      return 'failed';
    }
  }

  private async import(fetched: (Download | 'failed' | undefined)[]): Promise<void> {
    const { db } = this.run;
    const files = fetched.filter((file) => typeof file === 'object');
    const changed = await changedAmong(db, files);
    this.unchanged += files.length - changed.length;
    await importFiles(changed, this.run, {
      date: this.date,
      onSettled: (file) => markSynced(db, file),
    });
    await rm(this.scratch, { recursive: true, force: true });
  }

  private urlOf(relative: string): string {
    return new URL(relative, this.base).href;
  }
}
