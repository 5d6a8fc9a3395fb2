import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { onlyRow } from '../../db/rows';
import { imports } from '../../db/schema';
import type { Platform } from '../../platform';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';
import { catalogSize } from '../catalog/catalog-size';
import { refitRatios } from '../catalog/fit-ratios';
import type { CatalogWriter } from '../catalog/write/catalog-writer';
import { deleteReplacedPictures, dropPlaceholders } from '../catalog/write/unused-pictures';
import type { PictureIndex } from '../recognition/picture-index';
import { findFiles, type SourceFile } from './find-files';
import { failFile, importFiles } from './import-files';
import { ImportRun } from './import-run';
import { fetchPictures } from './pictures/fetch-pictures';
import { ImportReport, type ImportObserver } from './report';

/** The newest day of any real price, kept so that the console need not search for it. */
export const NEWEST_PRICE_DATE = 'newest price date';

/** Fewer rows than this leave the tables' statistics good enough. */
const ROWS_WORTH_TIDYING = 1000;
/** While pictures arrive, they are made scannable in rounds that grow from the first size to the second. */
const FIRST_ROUND = 200;
const LARGEST_ROUND = 10_000;

export interface ImportOptions {
  observer: ImportObserver;
  signal: AbortSignal;
  /** Allowed for this import, besides those in PICTURE_HOSTS. */
  pictureHosts?: string[];
}

/** Runs imports one after another. Linked pictures can take hours, and hold up no later prices. */
export class Importer {
  private readonly loading = pLimit(1);
  private readonly fetching = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly writer: CatalogWriter,
    private readonly pictureIndex: PictureIndex,
    /** Renews what is stored elsewhere from the catalog, once its prices are in. */
    private readonly afterImport: (run: ImportRun) => Promise<void>,
  ) {}

  /** Resolves once the new cards can be scanned. */
  async importPaths(
    paths: string[],
    options: ImportOptions & { cwd: string; date?: string },
  ): Promise<ImportReport> {
    const report = await this.load('import', options, async (run) => {
      const files = new Map<string, SourceFile>();
      const onUnreadable = (name: string, reason: string): void => failFile(run, name, reason);
      for (const path of paths)
        for await (const file of findFiles(resolve(options.cwd, path), path, onUnreadable))
          files.set(file.path, file);
      await importFiles([...files.values()], run, { date: options.date });
    });
    return this.finish(report, options);
  }

  /** `bring` imports the files. Resolves when their cards and prices are in. */
  load(
    kind: 'import' | 'sync',
    { observer, signal }: ImportOptions,
    bring: (run: ImportRun) => Promise<void>,
  ): Promise<ImportReport> {
    return this.loading(async () => {
      signal.throwIfAborted();
      const { id } = onlyRow(await this.platform.db.insert(imports).values({ kind }).returning());
      const run = new ImportRun(this.platform, id, observer, signal);
      await this.writer.prepare();
      await bring(run);
      await this.settle(run.report);
      await this.afterImport(run);
      return run.report;
    });
  }

  /** What follows `load`: the pictures, and the catalog's size for the summary. */
  async finish(report: ImportReport, options: ImportOptions): Promise<ImportReport> {
    await this.updatePictures(options, report);
    report.catalog = await catalogSize(this.platform.db);
    return report;
  }

  get isFetchingPictures(): boolean {
    return this.fetching.activeCount > 0;
  }

  /** Fetches the queued pictures, makes them scannable, and deletes those that they replaced. */
  updatePictures(
    { observer, signal, pictureHosts = [] }: ImportOptions,
    report = new ImportReport(),
  ): Promise<void> {
    const { db, files, settings, log } = this.platform;
    return this.fetching(async () => {
      signal.throwIfAborted();
      let [nextRound, indexing] = [FIRST_ROUND, false];
      const indexMeanwhile = (done: number): void => {
        if (done < nextRound || indexing) return;
        [nextRound, indexing] = [done + Math.min(done, LARGEST_ROUND), true];
        void this.pictureIndex
          .sync()
          .catch((error: unknown) => log.warn({ error }, 'Indexing failed'))
          .finally(() => (indexing = false));
      };
      report.placeholderPictures += await db.atomically(() => dropPlaceholders(db, []));
      const hosts = [...settings.PICTURE_HOSTS, ...pictureHosts];
      await fetchPictures(hosts, { db, files, report, observer, signal }, indexMeanwhile);
      await this.pictureIndex.sync((done, total) =>
        observer.progress('Indexing pictures', done, total),
      );
      await this.loading(() => deleteReplacedPictures(this.platform));
    });
  }

  private async settle(report: ImportReport): Promise<void> {
    const { db } = this.platform;
    // Written even when it stays: this commit waits for the disk, on behalf of all before it.
    const known = (await readSharedValue(db, NEWEST_PRICE_DATE)) ?? '';
    const brought = report.newestPriceDate ?? '';
    await writeSharedValue(db, NEWEST_PRICE_DATE, brought > known ? brought : known);

    if (report.sum((file) => file.imported) >= ROWS_WORTH_TIDYING) {
      const onlyPrices = report.newPrintings + report.changedPrintings < ROWS_WORTH_TIDYING;
      await this.writer.tidy({ onlyPrices });
    }
    if (report.wornPrices > 0) report.conditionFit = await refitRatios(db);
  }
}
