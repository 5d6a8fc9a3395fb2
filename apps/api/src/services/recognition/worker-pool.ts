import { parentPort, Worker } from 'node:worker_threads';
import pTimeout from 'p-timeout';
import { FairQueue } from '../../platform/fair-queue';
import type { Settings } from '../../settings';

export interface WorkerSetup {
  settings: Settings;
  indexDir: string;
}

type Tasks = Record<string, (...input: never[]) => Promise<unknown>>;
type Request = { name: string; input: never[] };
type Outcome = { result: unknown } | { error: object };

/** A worker script's last line. */
export function serveTasks(tasks: Tasks): void {
  parentPort?.on('message', async ({ name, input }: Request) => {
    const outcome: Outcome = await tasks[name](...input).then(
      (result) => ({ result }),
      // Cloning an Error would drop its name and its own fields.
      (error: Error) => ({
        error: { ...error, name: error.name, message: error.message, stack: error.stack },
      }),
    );
    parentPort?.postMessage(outcome);
  });
}

function ask(worker: Worker, request: Request): Promise<Outcome> {
  const { promise, resolve, reject } = Promise.withResolvers<Outcome>();
  const exited = (code: number): void => reject(new Error(`A worker exited with code ${code}`));
  worker.on('message', resolve).on('error', reject).on('exit', exited).postMessage(request);
  return promise.finally(() =>
    worker.off('message', resolve).off('error', reject).off('exit', exited),
  );
}

/**
 * Threads that run a script's tasks, started as needed. One that crashes or overruns fails its own
 * task and is replaced. (The workerpool package takes Bun for a browser and misses crashes.)
 */
export class WorkerPool<T extends Tasks> {
  private readonly queue: FairQueue;
  private idle: Worker[] = [];

  constructor(
    private readonly script: string,
    private readonly setup: WorkerSetup,
    readonly size: number,
    private readonly timeoutMs: number,
  ) {
    this.queue = new FairQueue(size);
  }

  requireRoom(tasks?: number): void {
    this.queue.requireRoom(tasks);
  }

  run<Name extends keyof T & string>(
    name: Name,
    ...input: Parameters<T[Name]>
  ): Promise<Awaited<ReturnType<T[Name]>>> {
    return this.queue.run(async (): Promise<Awaited<ReturnType<T[Name]>>> => {
      // The worker used last has the warmest caches.
      const worker = this.idle.pop() ?? this.spawn();
      const outcome = await pTimeout(ask(worker, { name, input }), {
        milliseconds: this.timeoutMs,
      }).catch((error: unknown) => {
        void worker.terminate();
        throw error;
      });
      this.idle.push(worker);
      if ('error' in outcome) throw Object.assign(new Error(), outcome.error);
      return outcome.result as Awaited<ReturnType<T[Name]>>;
    });
  }

  /** Lets the tasks already given finish. */
  async close(): Promise<void> {
    while (this.queue.running > 0) await Bun.sleep(5);
    await Promise.all(this.idle.splice(0).map((worker) => worker.terminate()));
  }

  private spawn(): Worker {
    const worker = new Worker(this.script, { workerData: this.setup });
    const retire = (): void => {
      this.idle = this.idle.filter((other) => other !== worker);
    };
    return worker.on('error', retire).on('exit', retire);
  }
}
