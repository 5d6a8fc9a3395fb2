import { workerData } from 'node:worker_threads';
import { gradeCard } from '@tcscan/vision/grading/grade';
import { Recognizer } from '@tcscan/vision/recognizer';
import type { Catalog, Hints, Recognition, SearchScope } from '@tcscan/vision/types';
import { createFileStore } from '../../platform/file-store';
import { readPicture } from '../catalog/picture-files';
import { hostMethod, serveTasks, type WorkerSetup } from './worker-pool';

const { settings, indexDir } = workerData as WorkerSetup;
const files = createFileStore(settings);
const catalog: Catalog = {
  relatives: hostMethod('relatives'),
  namesLike: hostMethod('namesLike'),
  named: hostMethod('named'),
};

let recognizer: Recognizer | undefined;
let loadedCommit = -1;

async function recognizerAt(commit: number): Promise<Recognizer> {
  if (!recognizer)
    recognizer = await Recognizer.open(indexDir, (key) => readPicture(files, key), catalog);
  else if (commit !== loadedCommit) await recognizer.refresh();
  loadedCommit = commit;
  return recognizer;
}

const tasks = {
  async load(commit: number): Promise<void> {
    await recognizerAt(commit);
  },
  async recognize(
    commit: number,
    photo: Uint8Array,
    scope: SearchScope,
    hints: Hints,
  ): Promise<Recognition> {
    return (await recognizerAt(commit)).recognize(photo, scope, { hints });
  },
  grade: gradeCard,
};

export type ScanTasks = typeof tasks;
serveTasks(tasks);
