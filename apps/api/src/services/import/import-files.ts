import { basename, dirname } from 'node:path';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { unlinkedGames } from '../../db/schema';
import { FileDates, type SourceFile } from './find-files';
import { FORMATS } from './formats';
import type { ImportRun } from './import-run';
import { joinByNumber } from './matching/join-by-number';
import { linkSets } from './matching/link-sets';
import type { Row } from './reading/row';
import { recognise, type Recognised } from './recognise';
import { BadFile, describeFileError, FileReport } from './report';

/** A file with one of the feed's names and other content is a failed download, not a stranger. */
const FEED_FILE_NAME = /^(groups|products|prices|ProductsAndPrices)(\.csv|\.json)?$/i;

/** `screen` may keep the rows of this many folders in memory. */
const FOLDERS_PER_ROUND = 24;

export interface FileHooks<File> {
  /** The day of prices that nothing else dates. */
  date?: string;
  /** Called for each file that needs no second try: it went in, or is of no kind that we read. */
  onSettled?(file: File, report?: FileReport): Promise<void>;
  /** Called for each file that holds no rows. */
  onEmpty?(file: File): Promise<void>;
  /** Given some files of one format and day just before they go in, resolves to those that may. */
  screen?(files: Planned<File>[]): Promise<Planned<File>[]>;
  /** The caller shows progress itself. */
  quiet?: boolean;
}

export interface Planned<File = SourceFile> extends Recognised {
  file: File;
  report: FileReport;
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

async function load(
  planned: Planned,
  run: ImportRun,
  onBytes: (read: number) => void,
): Promise<void> {
  const { file, format, report } = planned;
  // A fault ends the rows rather than the import, so that the whole rows before it still go in.
  async function* rows(): AsyncGenerator<Row> {
    try {
      for await (const row of planned.rows(report, onBytes)) {
        run.signal.throwIfAborted();
        yield row;
      }
    } catch (error) {
      report.fail(reasonFor(error));
    }
  }
  await format.load({ path: file.path, report, rows: rows() }, run);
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

/** Each folder's files in their order, and up to `concurrency` folders at once. */
async function loadSideBySide<File extends SourceFile>(
  files: Planned<File>[],
  concurrency: number,
  loadFile: (file: Planned<File>) => Promise<void>,
): Promise<void> {
  const limit = pLimit({ concurrency, rejectOnClear: true });
  const loading = [...Map.groupBy(files, ({ file }) => dirname(file.path)).values()].map((folder) =>
    limit(async () => {
      for (const file of folder) await loadFile(file);
    }),
  );
  // After a failure, nothing may go on writing behind the caller's back.
  await Promise.all(loading).finally(() => {
    limit.clearQueue();
    return Promise.allSettled(loading);
  });
}

/** Imports files in the order that their formats need, oldest day first. */
export async function importFiles<File extends SourceFile>(
  files: File[],
  run: ImportRun,
  hooks: FileHooks<File>,
): Promise<void> {
  const planned = await plan(files, run, hooks);
  const total = planned.reduce((sum, { file }) => sum + file.size, 0);
  let done = 0;
  const loadFile = async (next: Planned<File>): Promise<void> => {
    const { file, report } = next;
    let counted = 0;
    const advanceTo = (read: number): void => {
      done += read - counted;
      counted = read;
      if (done < total && !hooks.quiet) run.observer.progress('Importing', done, total);
    };
    await load(next, run, advanceTo);
    advanceTo(file.size);
    if (!report.failed)
      await (report.rows > 0 ? hooks.onSettled?.(file, report) : hooks.onEmpty?.(file));
  };

  for (const { report } of planned) run.report.files.push(report);
  for (const [format, ofFormat] of Map.groupBy(planned, (each) => each.format)) {
    if (!format.describesCards) await linkChangedGames(run);
    for (const ofDay of Map.groupBy(ofFormat, ({ report }) => report.date).values()) {
      const folders = [...Map.groupBy(ofDay, ({ file }) => dirname(file.path)).values()];
      for (let at = 0; at < folders.length; at += FOLDERS_PER_ROUND) {
        const round = folders.slice(at, at + FOLDERS_PER_ROUND).flat();
        await loadSideBySide(
          (await hooks.screen?.(round)) ?? round,
          format.feed ? run.lanes : 1,
          loadFile,
        );
      }
    }
  }
  await linkChangedGames(run);
  if (total > 0 && !hooks.quiet) run.observer.progress('Importing', total, total);
}
