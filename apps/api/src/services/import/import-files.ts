import { basename, dirname } from 'node:path';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { unlinkedGames } from '../../db/schema';
import { afterUrgentWork } from '../../platform/precedence';
import { giveWay } from '../catalog/write/batches';
import { FileDates, type SourceFile } from './find-files';
import { FORMATS } from './formats';
import type { Format, OpenFile, ReadAhead } from './formats/format';
import type { ImportRun } from './import-run';
import { joinByNumber } from './matching/join-by-number';
import { linkSets } from './matching/link-sets';
import type { Row } from './reading/row';
import { recognise, rowsOf, type Recognised } from './recognise';
import { BadFile, describeFileError, FileReport } from './report';

/** A file with one of the feed's names and other content is a failed download, not a stranger. */
const FEED_FILE_NAME = /^(groups|products|prices|ProductsAndPrices)(\.csv|\.json)?$/i;

/** `screen` may keep the rows of twice this many folders in memory. */
const FOLDERS_PER_ROUND = 24;
/** These are settled together, so an interrupted sync reads at most this many again. */
const FOLDERS_LOADED_TOGETHER = 12;

/** A step's rows outlive the quick collections, and a day's would pile up to 400 MB before a full one. */
const ROWS_PER_COLLECTION = 40_000;
const SCAN_MS = 200;

export interface FileHooks<File> {
  /** The day of prices that nothing else dates. */
  date?: string;
  /** Called for each file that needs no second try: it went in, or is of no kind that we read. */
  onSettled?(file: File, report?: FileReport): Promise<void>;
  /** Called for each file that holds no rows. */
  onEmpty?(file: File): Promise<void>;
  /**
   * Given some files of one format and day just before they go in, resolves to those that may.
   * It will be given `next` after them.
   */
  screen?(files: Planned<File>[], next: Planned<File>[]): Promise<Planned<File>[]>;
  /** The caller shows progress itself. */
  quiet?: boolean;
}

export interface Planned<File = SourceFile> extends Recognised {
  file: File;
  report: FileReport;
  readAhead?: ReadAhead;
}

export function failFile(run: ImportRun, name: string, reason: string): void {
  const report = new FileReport(name, run.observer);
  run.report.files.push(report);
  report.fail(reason);
}

/** Why a file cannot be read. Any other error is not the file's fault, and ends the import. */
function reasonFor(error: unknown): string {
  if (error instanceof BadFile) return error.message;
  if ((error as NodeJS.ErrnoException).syscall?.match(/open|read/))
    return `${describeFileError(error as Error)}.`;
  throw error;
}

async function plan<File extends SourceFile>(
  files: File[],
  run: ImportRun,
  hooks: FileHooks<File>,
): Promise<Planned<File>[]> {
  const dates = new FileDates();
  const planned: Planned<File>[] = [];
  for (const file of files) {
    run.signal.throwIfAborted();
    try {
      const found = await recognise(file.path);
      if ('format' in found) {
        const report = new FileReport(file.name, run.observer, file.address ?? file.path);
        report.format = found.format;
        report.date = (await dates.of(file.path, !!found.format.feed)) ?? hooks.date ?? null;
        planned.push({ ...found, file, report });
        continue;
      }
      if (found.reason === null) {
        run.report.emptyFiles.push(file.name);
        await hooks.onEmpty?.(file);
        continue;
      }
      if (file.named || FEED_FILE_NAME.test(basename(file.path))) throw new BadFile(found.reason);
      run.report.ignored.push(`${file.name}: ${found.reason}`);
      await hooks.onSettled?.(file);
    } catch (error) {
      failFile(run, file.name, reasonFor(error));
    }
  }
  const day = ({ report }: Planned): string => report.date ?? '';
  return planned.sort(
    (a, b) => FORMATS.indexOf(a.format) - FORMATS.indexOf(b.format) || day(a).localeCompare(day(b)),
  );
}

function open(planned: Planned, run: ImportRun, onBytes: (read: number) => void): OpenFile {
  const { file, layout, report, readAhead } = planned;
  // A fault ends the rows rather than the import, so that the whole rows before it still go in.
  async function* rows(): AsyncGenerator<Row> {
    try {
      for await (const row of rowsOf(file.path, layout, report, onBytes)) {
        run.signal.throwIfAborted();
        yield row;
      }
    } catch (error) {
      report.fail(reasonFor(error));
    }
  }
  return { path: file.path, report, rows: rows(), readAhead };
}

async function load(format: Format, files: OpenFile[], run: ImportRun): Promise<void> {
  if ('loadTogether' in format) await format.loadTogether(files, run);
  else for (const file of files) await format.load(file, run);
  for (const { report } of files)
    if (report.rejected > 0 && report.rejected === report.rows)
      report.fail('none of its rows could be used.');
}

async function linkChangedGames(run: ImportRun): Promise<void> {
  for (const { game } of await run.db.select().from(unlinkedGames).orderBy(unlinkedGames.game)) {
    for (const setKey of await linkSets(run.db, game)) {
      run.signal.throwIfAborted();
      await joinByNumber(game, setKey, run);
    }
    await run.db.delete(unlinkedGames).where(eq(unlinkedGames.game, game));
  }
}

/** The files of `count` folders at a time. */
function byFolders<File extends SourceFile>(
  files: Planned<File>[],
  count: number,
): Planned<File>[][] {
  const folders = [...Map.groupBy(files, ({ file }) => dirname(file.path)).values()];
  return Array.from({ length: Math.ceil(folders.length / count) }, (_, at) =>
    folders.slice(at * count, (at + 1) * count).flat(),
  );
}

/** Each folder's files in their order, and the feed's in several lanes at once. */
async function loadSideBySide<File extends SourceFile>(
  format: Format,
  files: Planned<File>[],
  { lanes }: ImportRun,
  loadFiles: (files: Planned<File>[]) => Promise<void>,
): Promise<void> {
  const limit = pLimit({ concurrency: format.feed ? lanes : 1, rejectOnClear: true });
  const loading =
    'loadTogether' in format
      ? byFolders(files, FOLDERS_LOADED_TOGETHER / lanes).map((some) => limit(loadFiles, some))
      : byFolders(files, 1).map((folder) =>
          limit(async () => {
            for (const file of folder) await loadFiles([file]);
          }),
        );
  // After a failure, nothing may go on writing behind the caller's back.
  await Promise.all(loading).finally(() => {
    limit.clearQueue();
    return Promise.allSettled(loading);
  });
}

/** It holds the thread, so no scan should meet it and a step in a row. */
async function collectGarbage(): Promise<void> {
  await afterUrgentWork(SCAN_MS);
  Bun.gc(true);
  await giveWay();
  await afterUrgentWork(SCAN_MS);
}

/** Imports files in the order that their formats need, oldest day first. */
export async function importFiles<File extends SourceFile>(
  files: File[],
  run: ImportRun,
  hooks: FileHooks<File>,
): Promise<void> {
  const planned = await plan(files, run, hooks);
  const total = planned.reduce((sum, { file }) => sum + file.size, 0);
  let [done, uncollected] = [0, 0];
  const loadFiles = async (format: Format, some: Planned<File>[]): Promise<void> => {
    const counted = new Map<File, number>();
    const advance = (file: File, read: number): void => {
      done += read - (counted.get(file) ?? 0);
      counted.set(file, read);
      if (done < total && !hooks.quiet) run.observer.progress('Importing', done, total);
    };
    const opened = some.map((each) => open(each, run, (read) => advance(each.file, read)));
    await load(format, opened, run);
    await run.db.atomically(async () => {
      for (const { file, report } of some) {
        advance(file, file.size);
        if (!report.failed)
          await (report.rows > 0 ? hooks.onSettled?.(file, report) : hooks.onEmpty?.(file));
      }
    });
  };

  for (const { report } of planned) run.report.files.push(report);
  for (const [format, ofFormat] of Map.groupBy(planned, (each) => each.format)) {
    if (!format.describesCards) await linkChangedGames(run);
    const days = [...Map.groupBy(ofFormat, ({ report }) => report.date).values()];
    const rounds = days.flatMap((ofDay) => byFolders(ofDay, FOLDERS_PER_ROUND));
    for (const [at, round] of rounds.entries()) {
      const admitted = (await hooks.screen?.(round, rounds[at + 1] ?? [])) ?? round;
      await loadSideBySide(format, admitted, run, (some) => loadFiles(format, some));
      for (const { report } of admitted) uncollected += report.rows;
      if (uncollected < ROWS_PER_COLLECTION) continue;
      uncollected = 0;
      await collectGarbage();
    }
  }
  await linkChangedGames(run);
  if (total > 0 && !hooks.quiet) run.observer.progress('Importing', total, total);
}
