import { workerData } from 'node:worker_threads';
import { gradeCard } from '@tcscan/vision/grading/grade';
import type { Point } from '@tcscan/vision/image/pose';
import { familiarIn } from '@tcscan/vision/page/familiar';
import { Page, type Region } from '@tcscan/vision/page/regions';
import { Recognizer } from '@tcscan/vision/recognizer';
import type { Catalog, Hints, Recognition, SearchScope } from '@tcscan/vision/types';
import { createFileStore } from '../../platform/file-store';
import { readPicture } from '../catalog/picture-files';
import { hostMethod, serveTasks } from '../../platform/worker-pool';
import type { WorkerSetup } from './picture-index';

const TASKS_PER_COLLECTION = 60;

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
  async findRegions(
    commit: number,
    photo: Uint8Array,
    scope: SearchScope,
    at?: Point,
  ): Promise<Region[]> {
    const page = await Page.open(photo, familiarIn((await recognizerAt(commit)).index, scope));
    return at ? [page.regionAt(at)] : page.regions();
  },
  async recognizeRegion(
    commit: number,
    { image, poses }: Region,
    scope: SearchScope,
    hints: Hints,
  ): Promise<Recognition> {
    return (await recognizerAt(commit)).recognizeImage(image, scope, { hints, poses });
  },
  grade: gradeCard,
};

export type ScanTasks = typeof tasks;
serveTasks(tasks, TASKS_PER_COLLECTION);
