import { sql } from 'drizzle-orm';
import { readSharedValue } from '../../platform/shared-values';
import type { SourceFile } from '../import/find-files';
import { failFile, importFiles, type Planned } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { NEWEST_PRICE_DATE } from '../import/importer';
import type { FileReport } from '../import/report';
import type { HeldFiles } from './held-files';
import { inspect } from './inspection';
import { addSigns, doubtAbout, looksSound, NO_SIGNS, type Signs } from './plausibility';
import type { Sampler } from './sampler';
import { markSynced, pendingAmong, type Version } from './synced-files';

/** With this share of a day's cards in doubt, files that cannot be checked are held with the others. */
const SHARE_OF_A_BAD_DAY = 0.5;
/** A file that stays empty for longer than this is of a set that is no longer sold. */
const EMPTY_FOR_DAYS = 7;

export type SyncFile = SourceFile & Version;

/** How one sync's files go in: only the new ones, and only those that can be believed. */
export class Intake {
  private readonly days = new Map<string | null, Signs>();
  private readonly empty: SyncFile[] = [];
  private readonly held = new Map<string, { fingerprint: string; reason: string }>();
  private readonly stillHeld: { report: FileReport; reason: string }[] = [];

  constructor(
    private readonly run: ImportRun,
    private readonly heldFiles: HeldFiles,
    private readonly sampler: Sampler,
  ) {}

  async import(files: SyncFile[], options: { date?: string; quiet?: boolean } = {}): Promise<void> {
    const { db, report } = this.run;
    const hooks = {
      ...options,
      screen: (planned: Planned<SyncFile>[], next: Planned<SyncFile>[]) =>
        this.screen(planned, next),
      onSettled: (file: SyncFile, outcome?: FileReport) => this.settle(file, outcome),
      onEmpty: (file: SyncFile) => this.noteEmpty(file),
    };
    const catalogChanges = (): number => report.newPrintings + report.changedPrintings;
    const changesBefore = catalogChanges();
    const pending = await pendingAmong(db, files);
    await importFiles(pending, this.run, hooks);

    const others = [...new Set(files).difference(new Set(pending))];
    // The cards that have just arrived may be those that an older file was waiting for.
    const wanted = catalogChanges() > changesBefore ? await pendingAmong(db, others) : [];
    if (wanted.length > 0) await importFiles(wanted, this.run, hooks);
    report.unchangedFiles += others.length - wanted.length;
    await this.failStillHeld();
    // The feed has sets with nothing in them. Beside new prices, an empty file is one of those.
    if (report.prices > 0) for (const file of this.empty.splice(0)) await this.settle(file);
  }

  private async settle(file: SyncFile, report?: FileReport): Promise<void> {
    await markSynced(this.run.db, file, report);
    if (this.held.has(file.name)) await this.heldFiles.forget(file.name);
  }

  private async noteEmpty(file: SyncFile): Promise<void> {
    const { db } = this.run;
    const hadPrices = await db.rows(sql`
      SELECT 1 FROM source_files WHERE name = ${file.address ?? file.path} AND EXISTS (
        SELECT FROM prices WHERE file_id = source_files.id
          AND imported_on > current_date - ${EMPTY_FOR_DAYS}::int OFFSET 0)`);
    if (hadPrices.length > 0) failFile(this.run, file.name, 'it is empty, and had prices before.');
    else this.empty.push(file);
  }

  private async screen(
    planned: Planned<SyncFile>[],
    next: Planned<SyncFile>[],
  ): Promise<Planned<SyncFile>[]> {
    for (const row of await this.heldFiles.named(planned.map(({ file }) => file.name)))
      this.held.set(row.name, row);
    const date = planned[0]?.report.date ?? null;
    const fresh = planned.filter(({ file, report }) => {
      const held = this.held.get(file.name);
      if (held?.fingerprint !== file.fingerprint) return true;
      this.stillHeld.push({ report, reason: held.reason });
      return false;
    });
    const inspected = await Array.fromAsync(inspect(this.run, this.sampler, fresh, next));
    for (const { signs } of inspected)
      this.days.set(date, addSigns(this.days.get(date) ?? NO_SIGNS, signs));

    const aboutDay = doubtAbout(this.days.get(date) ?? NO_SIGNS, SHARE_OF_A_BAD_DAY);
    const admitted: Planned<SyncFile>[] = [];
    for (const { each, hasPrices, signs, example, mostlyRejected, readAhead } of inspected) {
      const withItsDay =
        aboutDay && hasPrices && !looksSound(signs) ? `across its day, ${aboutDay}` : undefined;
      const doubt = doubtAbout(signs);
      const reason =
        mostlyRejected ?? (doubt && example ? `${doubt} (${example})` : doubt) ?? withItsDay;
      if (!reason) admitted.push({ ...each, readAhead });
      else {
        await this.heldFiles.hold(each.file, date, reason);
        each.report.fail(heldBecause(reason));
      }
    }
    return admitted;
  }

  /** A held day that a later one has overtaken still waits for an agent, but keeps no price stale. */
  private async failStillHeld(): Promise<void> {
    const { db, report: whole } = this.run;
    if (this.stillHeld.length === 0) return;
    const newestDays = [await readSharedValue(db, NEWEST_PRICE_DATE), whole.newestPriceDate];
    for (const { report, reason } of this.stillHeld.splice(0)) {
      if (newestDays.some((day) => day && report.date && report.date < day)) {
        whole.files.splice(whole.files.indexOf(report), 1);
        whole.unchangedFiles++;
      } else report.fail(heldBecause(reason));
    }
  }
}

const heldBecause = (reason: string): string =>
  `held, since ${reason}. An agent can release or discard it in the console.`;
