import type { Counters } from '../db/table-copy';
import type { UnfinishedJob } from '../platform/jobs';

// A backup is a gzipped tar. The index is left out, as it is rebuilt.
//   format 1: database/ (the embedded database's own folder), files/
//   format 2: migrations/ (the schema), tables/ (chunks of rows), files/

export const MANIFEST = 'tcscan-backup.json';

export interface RowsManifest {
  format: 2;
  madeAt: string;
  /** The table of each chunk; the nth is in tables/n.json.gz. */
  chunks: string[];
  counters: Counters;
  jobs: UnfinishedJob[];
}

export type Manifest = { format: 1 } | RowsManifest;
