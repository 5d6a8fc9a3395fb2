import workerpool, { type Pool } from 'workerpool';
import type { Settings } from '../../settings';

export interface WorkerSetup {
  settings: Settings;
  indexDir: string;
}

type Tasks = Record<string, (...input: never[]) => Promise<unknown>>;

/** Worker threads that run a script's tasks. One that crashes or overruns is replaced. */
export class WorkerPool<T extends Tasks> {
  private readonly pool: Pool;

  constructor(
    script: string,
    setup: WorkerSetup,
    readonly size: number,
    private readonly timeoutMs: number,
  ) {
    this.pool = workerpool.pool(script, {
      workerType: 'thread',
      maxWorkers: size,
      // Under Bun a worker never ends itself, and an idle one has nothing to finish.
      workerTerminateTimeout: 1,
      workerThreadOpts: { workerData: setup },
    });
  }

  get waiting(): number {
    return this.pool.stats().pendingTasks;
  }

  async run<Name extends keyof T & string>(
    name: Name,
    ...input: Parameters<T[Name]>
  ): Promise<Awaited<ReturnType<T[Name]>>> {
    return await this.pool.exec(name, input).timeout(this.timeoutMs);
  }

  async close(): Promise<void> {
    await this.pool.terminate();
  }
}
