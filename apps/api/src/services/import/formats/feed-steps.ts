import { feedStep, inBatches } from '../../catalog/write/batches';
import type { ImportRun } from '../import-run';
import {
  readBatches,
  type FeedRow,
  type OpenFile,
  type Placed,
  type RowReader,
  type Skip,
} from './format';

export type Filed<Value> = Placed<Value> & { file: OpenFile };

interface Step<Value> {
  rows: Filed<Value>[];
  /** The files that have no rows after these. */
  ended: OpenFile[];
}

interface FeedLoader<Value> {
  reader(): RowReader<Value | Skip>;
  /** What a row writes to. Files that have one of these in common go in one after the other. */
  subjectsOf(value: Value): (string | number)[];
  write(step: Step<Value>): Promise<void>;
}

function batchesOf<Value extends FeedRow>(
  file: OpenFile,
  read: RowReader<Value | Skip>,
): AsyncIterable<Placed<Value>[]> {
  const { readAhead, report } = file;
  const productOf = ({ productId }: FeedRow): number => productId;
  if (!readAhead) return readBatches(file, (row) => read(row, file), productOf);
  report.rows = readAhead.rows;
  report.sealedNames = readAhead.sealedNames;
  for (const [reason, count] of readAhead.skipped) report.skipped.add(reason, count);
  return inBatches(JSON.parse(readAhead.values) as Placed<Value>[], productOf);
}

/**
 * Writes files of the feed, several in a step: its sets are small, and a step's statements take as
 * long to plan as a set takes to write.
 */
export async function loadInSteps<Value extends FeedRow>(
  files: OpenFile[],
  run: ImportRun,
  { reader, subjectsOf, write }: FeedLoader<Value>,
): Promise<void> {
  let step: Step<Value> = { rows: [], ended: [] };
  const writers = new Map<string | number, OpenFile>();
  const flush = async (): Promise<void> => {
    const due = step;
    if (due.rows.length === 0) return;
    step = { rows: [], ended: [] };
    writers.clear();
    await feedStep(run.db, async () => {
      const started = performance.now();
      await write(due);
      run.noteStep(due.rows.length, performance.now() - started);
    });
  };

  try {
    for (const file of files) {
      let firstStep: Step<Value> | undefined;
      for await (const batch of batchesOf(file, reader())) {
        run.signal.throwIfAborted();
        const subjects = new Set(batch.flatMap(subjectsOf));
        const fits =
          step.rows.length + batch.length <= run.rowsPerStep &&
          subjects.values().every((subject) => (writers.get(subject) ?? file) === file);
        if (!fits) await flush();
        firstStep ??= step;
        for (const subject of subjects) writers.set(subject, file);
        for (const value of batch) step.rows.push(Object.assign(value, { file }));
      }
      step.ended.push(file);
      // Its earlier subjects are no longer among `writers`.
      if (firstStep && firstStep !== step) await flush();
    }
  } finally {
    // The whole batches that were read before an interruption go in too.
    await flush();
  }
}
