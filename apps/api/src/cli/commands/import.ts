import type { CommandContext } from '.';
import { Refusal } from '../../errors';
import { parseFileDate } from '../../services/import/find-files';
import type { ImportObserver, ImportReport } from '../../services/import/report';
import { summaryOf } from '../../services/import/summary';
import type { SyncSettings } from '../../services/sync/sources';
import type { Terminal } from '../terminal';

export interface ImportCommandOptions {
  paths: string[];
  date?: string;
  /** The caller's PICTURE_HOSTS, since a running server may do the work. */
  pictureHosts: string[];
}

export interface SyncCommandOptions {
  /** What `tcscan setup` has just written, which a running server has not read. */
  settings?: SyncSettings;
}

const observerOn = (terminal: Terminal): ImportObserver => ({
  problem: (line) => terminal.note(line),
  progress: (...step) => terminal.progress(...step),
});

function checkedDate(date: string): string {
  try {
    return parseFileDate(date, '--date');
  } catch (error) {
    throw new Refusal('invalid', (error as Error).message);
  }
}

export async function importCommand(
  { paths, date, pictureHosts }: ImportCommandOptions,
  { services: { importer }, terminal, cwd, signal }: CommandContext,
): Promise<boolean> {
  const report = await importer.importPaths(paths, {
    cwd,
    signal,
    pictureHosts,
    date: date === undefined ? undefined : checkedDate(date),
    observer: observerOn(terminal),
  });
  for (const line of summaryOf(report)) terminal.print(line);
  if (report.files.length + report.emptyFiles.length === 0)
    throw new Refusal('not_found', 'Found no file of a format that can be imported.');
  return report.failedFiles === 0;
}

export async function syncCommand(
  { settings }: SyncCommandOptions,
  { services: { feedSync }, terminal, signal }: CommandContext,
): Promise<boolean> {
  const pricesIn = ({ prices }: ImportReport): void => {
    if (settings && prices > 0)
      terminal.note(
        `${prices.toLocaleString('en')} prices are in, and cards can be scanned from now on. ` +
          'To start the server before all pictures are in, stop this with Ctrl-C: the server fetches the rest.',
      );
  };
  const { outcome, summary, error } = await feedSync.sync(
    { ...observerOn(terminal), pricesIn },
    signal,
    settings,
  );
  if (outcome === 'unchanged') terminal.print('The source has not changed since the last sync.');
  if (summary) terminal.print(summary);
  if (outcome === 'failed') throw new Refusal('unavailable', error);
  return true;
}
