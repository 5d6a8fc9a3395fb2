import { resolve } from 'node:path';
import { and, eq, not, notLike } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow } from '../../db/rows';
import { imports, pictures, printings } from '../../db/schema';
import type { Platform } from '../../platform';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';
import type { CatalogWriter } from '../catalog/write/catalog-writer';
import { SAMPLE_ID_PREFIX } from '../catalog/write/printings';
import type { PictureIndex } from '../recognition/picture-index';
import { findFiles, type SourceFile } from './find-files';
import { failFile, importFiles } from './import-files';
import { ImportRun } from './import-run';
import { fetchPictures } from './pictures/fetch-pictures';
import type { ImportObserver, ImportReport } from './report';

/** The newest day of any real price, kept so that the console need not search for it. */
export const NEWEST_PRICE_DATE = 'newest price date';

/** Fewer rows than this leave the tables' statistics good enough. */
const ROWS_WORTH_TIDYING = 1000;

export interface ImportOptions {
  observer: ImportObserver;
  signal: AbortSignal;
  /** Allowed for this import, besides those in PICTURE_HOSTS. */
  pictureHosts?: string[];
}

/** Runs imports one after another. Each resolves once its cards can be scanned. */
export class Importer {
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly writer: CatalogWriter,
    private readonly pictureIndex: PictureIndex,
    /** Renews what is stored elsewhere from the catalog, once nothing more will change. */
    private readonly afterImport: () => Promise<void>,
  ) {}

  importPaths(
    paths: string[],
    options: ImportOptions & { cwd: string; date?: string },
  ): Promise<ImportReport> {
    return this.run('import', options, async (run) => {
      const files = new Map<string, SourceFile>();
      const onUnreadable = (name: string, reason: string): void => failFile(run, name, reason);
      for (const path of paths)
        for await (const file of findFiles(resolve(options.cwd, path), path, onUnreadable))
          files.set(file.path, file);
      await importFiles([...files.values()], run, { date: options.date });
    });
  }

  /** `load` brings the files in; this does what has to follow any import. */
  run(
    kind: 'import' | 'sync',
    options: ImportOptions,
    load: (run: ImportRun) => Promise<void>,
  ): Promise<ImportReport> {
    const { observer, signal, pictureHosts = [] } = options;
    const { db, settings } = this.platform;
    return this.oneAtATime(async () => {
      const { id } = onlyRow(await db.insert(imports).values({ kind }).returning());
      const run = new ImportRun(this.platform, id, observer, signal);
      await load(run);
      await this.settle(run.report);
      await fetchPictures([...settings.PICTURE_HOSTS, ...pictureHosts], run);
      await this.pictureIndex.sync((done, total) =>
        observer.progress('Indexing pictures', done, total),
      );
      await this.afterImport();
      run.report.catalog = await this.catalogSize();
      return run.report;
    });
  }

  private async settle(report: ImportReport): Promise<void> {
    const { db } = this.platform;
    // Written even when it stays: this commit waits for the disk, on behalf of all before it.
    const known = (await readSharedValue(db, NEWEST_PRICE_DATE)) ?? '';
    const brought = report.newestPriceDate ?? '';
    await writeSharedValue(db, NEWEST_PRICE_DATE, brought > known ? brought : known);

    if (report.sum((file) => file.imported) < ROWS_WORTH_TIDYING) return;
    const onlyPrices = report.newPrintings + report.changedPrintings < ROWS_WORTH_TIDYING;
    await this.writer.tidy({ onlyPrices });
  }

  private async catalogSize(): Promise<ImportReport['catalog']> {
    const { db } = this.platform;
    const real = await db.$count(printings, not(printings.sample));
    const isRealFront = and(
      eq(pictures.face, 0),
      notLike(pictures.printingId, `${SAMPLE_ID_PREFIX}%`),
    );
    return { printings: real, withoutPicture: real - (await db.$count(pictures, isRealFront)) };
  }
}
