import { FileDates, findFiles } from '../import/find-files';
import { failFile } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import type { Intake, SyncFile } from './intake';

/** Imports the new and changed files of a folder, or the one file at `path`. */
export async function syncFolder(path: string, run: ImportRun, intake: Intake): Promise<void> {
  const dates = new FileDates();
  const all: SyncFile[] = [];
  for await (const file of findFiles(path, path, (name, why) => failFile(run, name, why))) {
    // The same prices under a new date are news. A date that cannot be read fails in the import.
    const date = await dates.of(file.path, true).catch(() => 'unreadable');
    all.push({ ...file, fingerprint: [file.size, file.modifiedMs, date].join(' ') });
  }
  await intake.import(all);
}
