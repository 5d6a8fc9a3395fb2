import { serveTasks } from '../../platform/worker-pool';
import { sampleOf, type FileToSample, type Sample } from './file-sample';

const tasks = {
  // Many files in one task, since the busy main thread could hand over only one for each of its steps.
  async sample(files: FileToSample[]): Promise<Sample[]> {
    const samples: Sample[] = [];
    for (const file of files) samples.push(await sampleOf(file));
    return samples;
  },
};

export type SampleTasks = typeof tasks;
serveTasks(tasks, 1);
