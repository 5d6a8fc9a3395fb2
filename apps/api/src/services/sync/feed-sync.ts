import { join, resolve } from 'node:path';
import { eq, lt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow } from '../../db/rows';
import { syncRuns } from '../../db/schema';
import { Refusal } from '../../errors';
import type { Platform } from '../../platform';
import { withoutParameters } from '../../log';
import { isWebUrl } from '../import/download';
import type { ImportRun } from '../import/import-run';
import type { Importer } from '../import/importer';
import { BadFile, type ImportObserver, type ImportReport } from '../import/report';
import { summaryOf } from '../import/summary';
import { syncFolder } from './folder-source';
import { UrlSource } from './url-source';

const PROBLEMS_KEPT = 50;

export type SyncRun = typeof syncRuns.$inferSelect;
type Result = Partial<SyncRun> & Pick<SyncRun, 'outcome'>;

const failure = (error: string): Result => ({ outcome: 'failed', error });

function resultOf(report: ImportReport, unchangedFiles: number): Result {
  const { failedFiles, files } = report;
  const [firstFailed] = files.filter(({ failed }) => failed);
  if (firstFailed) {
    const others = failedFiles > 1 ? ` ${failedFiles - 1} more files failed.` : '';
    return failure(`${firstFailed.name}: ${firstFailed.failed}${others}`);
  }
  const empty = report.emptyFiles[0] ?? files.find(({ rows }) => rows === 0)?.name;
  if (report.prices === 0 && empty) return failure(`No new price came, and ${empty} is empty.`);
  if (report.prices === 0 && report.distrustedGaps > 0) return failure('Every new price is blank.');
  if (report.sum(({ rows }) => rows) > 0) return { outcome: 'imported' };
  return unchangedFiles > 0
    ? { outcome: 'unchanged' }
    : failure('The source holds nothing to import.');
}

/** Imports what is new at the operator's source, on a schedule or when asked, and records each run. */
export class FeedSync {
  private readonly oneAtATime = pLimit(1);
  private readonly closing = new AbortController();

  constructor(
    private readonly platform: Platform,
    private readonly importer: Importer,
  ) {}

  /** Throws on a failure, so that the job is tried again. */
  async runScheduled(): Promise<void> {
    if (!this.platform.settings.SYNC_SOURCE) return;
    const { outcome, error } = await this.sync();
    if (outcome === 'failed') throw new Error(`The catalog sync failed. ${error}`);
  }

  async sync(watcher?: ImportObserver, signal?: AbortSignal): Promise<SyncRun> {
    const source = this.platform.settings.SYNC_SOURCE;
    if (!source) throw new Refusal('invalid', 'Set SYNC_SOURCE to a folder or a base URL first.');
    const stop = AbortSignal.any([this.closing.signal, signal ?? []].flat());
    return this.oneAtATime(() => this.recorded(() => this.attempt(source, stop, watcher)));
  }

  /** Stops a sync in progress, and resolves once that is on record. */
  async close(): Promise<void> {
    this.closing.abort();
    await this.oneAtATime(() => undefined);
  }

  private async recorded(attempt: () => Promise<Result>): Promise<SyncRun> {
    const { db } = this.platform;
    await db.delete(syncRuns).where(lt(syncRuns.startedAt, sql`now() - interval '1 year'`));
    await db
      .update(syncRuns)
      .set(failure('The process ended before the sync did.'))
      .where(eq(syncRuns.outcome, 'running'));
    const { id } = onlyRow(await db.insert(syncRuns).values({}).returning());
    const result = await attempt();
    const finished = await db
      .update(syncRuns)
      .set({ error: '', ...result, finishedAt: new Date() })
      .where(eq(syncRuns.id, id))
      .returning();
    return onlyRow(finished);
  }

  private async attempt(
    source: string,
    signal: AbortSignal,
    watcher?: ImportObserver,
  ): Promise<Result> {
    const problems: string[] = [];
    const observer: ImportObserver = {
      problem(line) {
        if (problems.length < PROBLEMS_KEPT) problems.push(line);
        watcher?.problem(line);
      },
      progress: (...step) => watcher?.progress(...step),
    };
    let unchangedFiles = 0;
    try {
      const report = await this.importer.run('sync', { observer, signal }, async (run) => {
        unchangedFiles = await this.load(source, run);
      });
      const { prices, newPrintings } = report;
      const [summary, log] = [summaryOf(report).join('\n'), problems.join('\n')];
      return { ...resultOf(report, unchangedFiles), prices, newPrintings, summary, problems: log };
    } catch (error) {
      if (signal.aborted) return failure('It was stopped before its end.');
      if (!(error instanceof BadFile)) this.platform.reportFault(error, 'catalog sync');
      return failure((withoutParameters(error) as Error).message);
    }
  }

  private load(source: string, run: ImportRun): Promise<number> {
    const { workDir, settings } = this.platform;
    return isWebUrl(source)
      ? new UrlSource(source, join(workDir, 'sync'), run).sync(settings.SYNC_GAMES)
      : syncFolder(resolve(source), run);
  }
}
