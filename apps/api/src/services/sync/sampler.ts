import { PATHS } from '../../paths';
import type { Planned } from '../import/import-files';
import { WorkerPool } from '../../platform/worker-pool';
import type { Sample } from './file-sample';
import type { SampleTasks } from './sample-worker';

export const FILES_SAMPLED_AT_ONCE = 24;
/** Far more than that many files of the largest size take. */
const TIMEOUT_MS = 600_000;

/** Reads a sync's files in a worker, while the ones before them are written. */
export class Sampler {
  private readonly worker = new WorkerPool<SampleTasks>(PATHS.sampleWorker, null, 1, TIMEOUT_MS);
  private readonly begun = new Map<Planned, Promise<Sample>>();

  /** Starts on the first of these files, which `take` will be asked for. */
  begin(files: Planned[]): void {
    const due = files.slice(0, FILES_SAMPLED_AT_ONCE).filter((each) => !this.begun.has(each));
    if (due.length === 0) return;
    const samples = this.worker.run(
      'sample',
      due.map(({ file, format, layout, report }) => ({
        path: file.path,
        formatName: format.name,
        layout,
        date: report.date,
      })),
    );
    for (const [at, each] of due.entries()) {
      const sample = samples.then((all) => all[at] as Sample);
      // A failure is for `take` to throw, and of no account if the sync ends before that.
      sample.catch(() => undefined);
      this.begun.set(each, sample);
    }
  }

  /** Of at most `FILES_SAMPLED_AT_ONCE` files. */
  take(files: Planned[]): Promise<Sample[]> {
    this.begin(files);
    const samples = files.map((each) => this.begun.get(each) as Promise<Sample>);
    this.begun.clear();
    return Promise.all(samples);
  }

  close(): Promise<void> {
    return this.worker.close();
  }
}
