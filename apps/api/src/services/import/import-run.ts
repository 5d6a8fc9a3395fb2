import type { Game } from '@tcscan/contracts/games';
import type { Database } from '../../db/database';
import type { PriceSource } from '../../db/schema';
import type { FileStore } from '../../platform/file-store';
import { writePrices, type PriceRow } from '../catalog/write/prices';
import type { PrintingChange } from '../catalog/write/printings';
import { ImportReport, type ImportObserver } from './report';

/** What the files of one import share. */
export class ImportRun {
  readonly report = new ImportReport();
  /** Games whose sets or printings have changed since their sets were last linked. */
  readonly changedGames = new Set<Game>();

  constructor(
    readonly db: Database,
    readonly files: FileStore,
    readonly observer: ImportObserver,
    readonly signal: AbortSignal,
  ) {}

  countPrintings(saved: PrintingChange[]): void {
    for (const { before } of saved) this.report[before ? 'changedPrintings' : 'newPrintings']++;
  }

  async writePrices(rows: PriceRow[], source: PriceSource): Promise<void> {
    const { report } = this;
    report.outrankedPrices += await writePrices(this.db, rows, source);
    for (const { date, market, low } of rows) {
      if (market === null && low === null) continue;
      report.prices++;
      if (date === null) report.undatedPrices++;
      else if (date > (report.newestPriceDate ?? '')) report.newestPriceDate = date;
    }
  }
}
