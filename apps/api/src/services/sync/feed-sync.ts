import { eq, lt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow } from '../../db/rows';
import { syncRuns } from '../../db/schema';
import { Refusal } from '../../errors';
import { withoutParameters } from '../../log';
import type { Platform } from '../../platform';
import { readSharedValue } from '../../platform/shared-values';
import type { ImportRun } from '../import/import-run';
import type { Importer, ImportOptions } from '../import/importer';
import { BadFile, type ImportObserver, type ImportReport } from '../import/report';
import { summaryOf } from '../import/summary';
import type { HeldFiles } from './held-files';
import { Intake } from './intake';
import { Sampler } from './sampler';
import { PAUSED_UNTIL, syncFeed, syncRates, type SyncSettings } from './sources';

const PROBLEMS_KEPT = 50;

export type SyncRun = typeof syncRuns.$inferSelect;
type Result = Partial<SyncRun> & Pick<SyncRun, 'outcome'>;

const failure = (error: string): Result => ({ outcome: 'failed', error });

function resultOf(report: ImportReport): Result {
  const { failedFiles, files } = report;
  const firstFailed = files.find(({ failed }) => failed);
  if (firstFailed) {
    const others = failedFiles > 1 ? ` ${failedFiles - 1} more files failed.` : '';
    return failure(`${firstFailed.name}: ${firstFailed.failed}${others}`);
  }
  const empty = report.emptyFiles[0] ?? files.find(({ rows }) => rows === 0)?.name;
  if (report.prices === 0 && empty) return failure(`No new price came, and ${empty} is empty.`);
  if (report.prices === 0 && report.distrustedGaps > 0) return failure('Every new price is blank.');
  if (report.sum(({ rows }) => rows) > 0) return { outcome: 'imported' };
  return report.unchangedFiles > 0
    ? { outcome: 'unchanged' }
    : failure('The source holds nothing to import.');
}

/** Imports what is new at the operator's sources, on a schedule or when asked, and records each run. */
export class FeedSync {
  private readonly oneAtATime = pLimit(1);
  private readonly closing = new AbortController();
  private readonly running = new Set<Promise<unknown>>();

  constructor(
    private readonly platform: Platform,
    private readonly importer: Importer,
    readonly heldFiles: HeldFiles,
  ) {}

  /** Throws on a failure, so that the job is tried again. */
  async runScheduled(): Promise<void> {
    const { db, settings } = this.platform;
    if (!settings.SYNC_SOURCE && !settings.RATES_SOURCE) return;
    const pausedUntil = await readSharedValue(db, PAUSED_UNTIL);
    if (pausedUntil && Date.parse(pausedUntil) > Date.now())
      throw new Error(`The catalog's source asked not to be called until ${pausedUntil}.`);
    const { outcome, error } = await this.sync();
    if (outcome === 'failed') throw new Error(`The catalog sync failed. ${error}`);
  }

  async sync(
    watcher?: ImportObserver,
    signal?: AbortSignal,
    settings: SyncSettings = this.platform.settings,
  ): Promise<SyncRun> {
    if (!settings.SYNC_SOURCE && !settings.RATES_SOURCE)
      throw new Refusal(
        'invalid',
        'Set SYNC_SOURCE to a folder or a base URL first, or run tcscan setup.',
      );
    const takeIn = async (run: ImportRun, intake: Intake): Promise<void> => {
      await syncFeed(this.platform, settings, run, intake);
      const { unchangedFiles, files } = run.report;
      // New rates must not pass for a feed that works.
      if (
        settings.SYNC_SOURCE &&
        unchangedFiles + files.length + run.report.emptyFiles.length === 0
      )
        throw new BadFile('The source holds nothing to import.');
      await syncRates(this.platform, settings, run, intake);
    };
    const bring = (run: ImportRun): Promise<void> => {
      const sampler = new Sampler();
      return takeIn(run, new Intake(run, this.heldFiles, sampler)).finally(() => sampler.close());
    };
    return this.tracked(
      this.recorded(bring, { watcher, signal, pictureHosts: settings.PICTURE_HOSTS }),
    );
  }

  async importReleased(): Promise<void> {
    const bring = (run: ImportRun): Promise<void> => this.heldFiles.importReleased(run);
    await this.tracked(this.importer.load('sync', this.unattended(), bring));
    await this.platform.jobs.enqueue('update-pictures', {});
    // The last run failed for these files. Whether anything else is amiss, only another can tell.
    if ((await this.heldFiles.count()).waiting === 0)
      await this.platform.jobs.enqueue('feed-sync', {});
  }

  /** Goes on with the pictures that an interrupted import left, or whose host was failing. */
  async updatePictures(): Promise<void> {
    if (this.importer.isFetchingPictures) return;
    await this.tracked(this.importer.updatePictures(this.unattended())).catch((error: unknown) => {
      if (!this.closing.signal.aborted) throw error;
    });
  }

  /** Stops whatever is in progress, and resolves once that is on record. */
  async close(): Promise<void> {
    this.closing.abort();
    await Promise.allSettled(this.running);
  }

  private tracked<T>(work: Promise<T>): Promise<T> {
    this.running.add(work);
    return work.finally(() => this.running.delete(work));
  }

  private unattended(): ImportOptions {
    const problem = (line: string): void => this.platform.log.warn({}, line);
    return { signal: this.closing.signal, observer: { problem, progress: () => undefined } };
  }

  /** The outcome is that of the prices, and is on record before the pictures, which may take hours. */
  private async recorded(
    bring: (run: ImportRun) => Promise<void>,
    {
      watcher,
      signal: callers,
      pictureHosts,
    }: { watcher?: ImportObserver; signal?: AbortSignal; pictureHosts: string[] },
  ): Promise<SyncRun> {
    const signal = AbortSignal.any([this.closing.signal, callers ?? []].flat());
    const problems: string[] = [];
    const observer: ImportObserver = {
      problem(line) {
        if (problems.length < PROBLEMS_KEPT) problems.push(line);
        watcher?.problem(line);
      },
      progress: (...step) => watcher?.progress(...step),
    };
    const options = { observer, signal, pictureHosts };

    const { run, report } = await this.oneAtATime(async () => {
      const id = await this.begin();
      const loaded = await this.importer.load('sync', options, bring).then(
        (done) => ({
          report: done,
          result: { ...resultOf(done), prices: done.prices, newPrintings: done.newPrintings },
        }),
        (error: unknown) => ({ report: undefined, result: this.failureFrom(error, signal) }),
      );
      const ending = {
        error: '',
        ...loaded.result,
        problems: problems.join('\n'),
        finishedAt: new Date(),
      };
      return { run: await this.update(id, ending), report: loaded.report };
    });
    if (!report) return run;
    watcher?.pricesIn?.(report);
    await this.importer.finish(report, options);
    return this.update(run.id, {
      summary: summaryOf(report).join('\n'),
      problems: problems.join('\n'),
    });
  }

  private async begin(): Promise<string> {
    const { db } = this.platform;
    await db.delete(syncRuns).where(lt(syncRuns.startedAt, sql`now() - interval '1 year'`));
    await db
      .update(syncRuns)
      .set(failure('The process ended before the sync did.'))
      .where(eq(syncRuns.outcome, 'running'));
    return onlyRow(await db.insert(syncRuns).values({}).returning()).id;
  }

  private async update(id: string, facts: Partial<SyncRun>): Promise<SyncRun> {
    return onlyRow(
      await this.platform.db.update(syncRuns).set(facts).where(eq(syncRuns.id, id)).returning(),
    );
  }

  private failureFrom(error: unknown, signal: AbortSignal): Result {
    if (signal.aborted) return failure('It was stopped before its end.');
    if (!(error instanceof BadFile)) this.platform.reportFault(error, 'catalog sync');
    return failure((withoutParameters(error) as Error).message);
  }
}
