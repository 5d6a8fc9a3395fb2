import { workerData } from 'node:worker_threads';
import { describePicture } from '@tcscan/vision/describe';
import { IndexWriter } from '@tcscan/vision/index-writer';
import type { Reference } from '@tcscan/vision/types';
import { createFileStore } from '../../platform/file-store';
import { picturePath } from '../catalog/picture-files';
import { serveTasks } from '../../platform/worker-pool';
import type { WorkerSetup } from './picture-index';

const { settings, indexDir } = workerData as WorkerSetup;
const files = createFileStore(settings);

let opening: Promise<IndexWriter> | undefined;
const writer = (): Promise<IndexWriter> => (opening ??= IndexWriter.open(indexDir));

export interface DescribedReference {
  reference: Reference;
  description: Uint8Array;
}

// Many workers describe pictures; a single one runs the other tasks, which write.
const tasks = {
  /** Null when the picture is missing or unreadable. A store that is down throws instead. */
  async describe(pictureKey: string): Promise<Uint8Array | null> {
    const picture = await files.get(picturePath(pictureKey));
    return picture && describePicture(picture).catch(() => null);
  },
  async ids(): Promise<Set<number>> {
    return (await writer()).ids();
  },
  async write(added: DescribedReference[], removed: number[], commit: boolean): Promise<void> {
    const index = await writer();
    index.remove(removed);
    for (const { reference, description } of added) index.add(reference, description);
    if (commit) await index.commit();
  },
  async close(): Promise<void> {
    (await opening)?.close();
  },
};

export type IndexTasks = typeof tasks;
serveTasks(tasks);
