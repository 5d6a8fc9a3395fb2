import { FileDates, findFiles, type SourceFile } from '../import/find-files';
import { failFile, importFiles } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { changedAmong, markSynced, type Version } from './synced-files';

/** Imports the folder's new and changed files, and resolves to how many it left as they were. */
export async function syncFolder(folder: string, run: ImportRun): Promise<number> {
  const dates = new FileDates();
  const all: (SourceFile & Version)[] = [];
  for await (const file of findFiles(folder, folder, (name, why) => failFile(run, name, why))) {
    // The same prices under a new date are news. A date that cannot be read fails in the import.
    const date = await dates.of(file.path, true).catch(() => 'unreadable');
    all.push({ ...file, fingerprint: [file.size, file.modifiedMs, date].join(' ') });
  }
  const changed = await changedAmong(run.db, all);
  await importFiles(changed, run, { onSettled: (file) => markSynced(run.db, file) });
  return all.length - changed.length;
}
