import { rm } from 'node:fs/promises';
import { GAME_NAMES, type Game } from '@tcscan/contracts/games';
import { hashOf } from '../catalog/write/pictures';
import { DownloadFailure } from '../import/download';
import { LAST_UPDATED, parseFileDate } from '../import/find-files';
import type { Group } from '../import/formats/feed-groups';
import { failFile } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { BadFile } from '../import/report';
import type { FeedClient, FeedFile } from './feed-client';
import { groupsIn, groupsPaths, readStamp, saveIn, setPaths } from './feed-layout';
import type { Intake, SyncFile } from './intake';
import {
  markSynced,
  pendingAmong,
  stampSynced,
  syncedAmong,
  type SyncedFile,
} from './synced-files';

/** These go in while the next ones are fetched. */
const SETS_PER_ROUND = 20;

export interface FeedChoice {
  games: Game[];
  /** A game that none of these belongs to is synced whole. */
  sets: { game: Game; id: number }[];
}

/** Reads a copy of the product feed, laid out as TCGCSV is, from under a base URL. */
export class UrlSource {
  private stamp?: string;
  private date?: string;

  constructor(
    private readonly client: FeedClient,
    private readonly scratch: string,
    private readonly run: ImportRun,
    private readonly intake: Intake,
  ) {}

  async sync({ games, sets }: FeedChoice): Promise<void> {
    const { db, report } = this.run;
    this.stamp = await readStamp(this.client).catch((error: unknown) => {
      throw error instanceof DownloadFailure
        ? new BadFile(`${LAST_UPDATED}: ${error.message}.`)
        : error;
    });
    const fingerprint = [this.stamp, ...games, ...sets.map(({ id }) => id)].join(' ');
    const whole = { name: this.client.base.href, fingerprint };
    if (this.stamp && (await pendingAmong(db, [whole])).length === 0) {
      report.unchangedFiles++;
      return;
    }
    this.date = this.stamp && parseFileDate(this.stamp, LAST_UPDATED);
    try {
      for (const game of games) {
        const chosen = sets.filter((set) => set.game === game).map(({ id }) => id);
        if (!this.client.gaveUp) await this.syncGame(game, chosen);
      }
    } finally {
      await rm(this.scratch, { recursive: true, force: true });
    }
    if (this.client.gaveUp)
      this.run.observer.problem(
        'Nothing more was asked of the source. The next sync fetches what is missing.',
      );
    if (report.failedFiles === 0 && report.prices + report.unchangedFiles > 0)
      await markSynced(db, whole);
  }

  private async syncGame(game: Game, chosen: number[]): Promise<void> {
    const { db, observer } = this.run;
    const paths = groupsPaths(game);
    // A copy may hold only some games, but none that it had may vanish.
    const expected =
      chosen.length > 0 ||
      (
        await syncedAmong(
          db,
          paths.map((path) => this.client.urlOf(path)),
        )
      ).size > 0;
    const list = await this.fetch(paths, expected);
    if (!list) return;
    const file = await this.save(list);
    await this.import([file]);
    const listed = await groupsIn(file.path);
    if (listed.length === 0 && expected) failFile(this.run, file.name, 'it lists no sets.');
    for (const id of chosen)
      if (listed.length > 0 && !listed.some((group) => group.id === id))
        failFile(this.run, file.name, `it has no set ${id}, which SYNC_SETS names.`);
    const groups = listed.filter(({ id }) => chosen.length === 0 || chosen.includes(id));

    let fetched: SyncFile[] = [];
    for (let at = 0; at < groups.length + SETS_PER_ROUND; at += SETS_PER_ROUND) {
      observer.progress(
        `${GAME_NAMES[game]}: cards and prices`,
        Math.max(0, at - SETS_PER_ROUND),
        groups.length,
      );
      const round = [
        this.fetchSets(groups.slice(at, at + SETS_PER_ROUND)),
        this.import(fetched),
      ] as const;
      await Promise.allSettled(round);
      [fetched] = await Promise.all(round);
    }
    observer.progress(`${GAME_NAMES[game]}: cards and prices`, groups.length, groups.length);
  }

  private async fetchSets(groups: Group[]): Promise<SyncFile[]> {
    const urls = groups.flatMap((group) =>
      Object.values(setPaths(group)).map((path) => this.client.urlOf(path)),
    );
    const synced = await syncedAmong(this.run.db, urls);
    const files: SyncFile[] = [];
    for (const group of groups)
      if (!this.client.gaveUp) files.push(...(await this.fetchSet(group, synced)));
    return files;
  }

  /** Asks only for what no run has got since the source was last updated. */
  private async fetchSet(group: Group, synced: Map<string, SyncedFile>): Promise<SyncFile[]> {
    const { products, prices, both } = setPaths(group);
    const known = (path: string): SyncedFile | undefined => synced.get(this.client.urlOf(path));
    const isIn = (path: string): boolean =>
      !!this.stamp && known(path)?.stamp === this.stamp && !known(path)?.wanted;
    if (isIn(both) || (isIn(products) && isIn(prices))) {
      this.run.report.unchangedFiles++;
      return [];
    }

    const files: SyncFile[] = [];
    if (!isIn(products)) {
      const expected = !!(known(products) ?? known(both));
      const cards = await this.fetch([products, both], expected);
      if (!cards) return [];
      files.push(await this.save(cards, cards.relative === both));
      if (cards.relative === both) return files;
    }
    const priced = await this.fetch([prices], true);
    return priced ? [...files, await this.save(priced, true)] : files;
  }

  /** Whatever goes wrong fails the run, and so does the absence of a file that is `expected`. */
  private async fetch(paths: string[], expected: boolean): Promise<FeedFile | undefined> {
    const url = this.client.urlOf(paths[0] ?? '');
    const fail = (reason: string): undefined => void failFile(this.run, url, reason);
    try {
      const file = await this.client.first(...paths);
      if (file) return file;
      if (expected) return fail('the source does not have it.');
      this.run.report.ignored.push(`${url}: the source does not have it.`);
    } catch (error) {
      if (!(error instanceof DownloadFailure)) throw error;
      return fail(`${error.message}.`);
    }
  }

  /** The same prices under a new date are news. */
  private async save(file: FeedFile, priced = false): Promise<SyncFile> {
    return asSyncFile(await saveIn(this.scratch, file), file, priced ? this.date : '');
  }

  private async import(files: SyncFile[]): Promise<void> {
    if (files.length === 0) return;
    await this.intake.import(files, { date: this.date, quiet: true });
    if (this.stamp) await stampSynced(this.run.db, files, this.stamp);
  }
}

export function asSyncFile(path: string, { url, bytes }: FeedFile, date = ''): SyncFile {
  const fingerprint = `${hashOf(bytes)} ${date}`;
  return {
    path,
    name: url,
    address: url,
    size: bytes.length,
    modifiedMs: 0,
    named: true,
    fingerprint,
  };
}
