import { parentPort, Worker } from 'node:worker_threads';
import pTimeout from 'p-timeout';
import { FairQueue } from './fair-queue';

type Tasks = Record<string, (...input: never[]) => Promise<unknown>>;
type Request = { name: string; input: never[] };
type Outcome = { result: unknown } | { error: object };
/** A worker's question to the pool's thread, in the middle of a task, and its answer. */
type Question = Request & { question: number };
type Answer = Outcome & { question: number };

async function perform(tasks: object, { name, input }: Request): Promise<Outcome> {
  try {
    return { result: await Reflect.apply(Reflect.get(tasks, name), tasks, input) };
  } catch (thrown) {
    const error = thrown as Error;
    // Cloning an Error would drop its name and its own fields.
    return { error: { ...error, name: error.name, message: error.message, stack: error.stack } };
  }
}

function resultOf(outcome: Outcome): unknown {
  if ('error' in outcome) throw Object.assign(new Error(), outcome.error);
  return outcome.result;
}

const awaited = new Map<number, (answer: Answer) => void>();
let questions = 0;

/** In a worker: a method of the pool's `host`, which runs in the pool's thread. */
export function hostMethod<Method>(name: string): Method {
  return ((...input: never[]) => {
    const question = questions++;
    parentPort?.postMessage({ question, name, input } satisfies Question);
    return new Promise<Answer>((resolve) => awaited.set(question, resolve))
      .finally(() => awaited.delete(question))
      .then(resultOf);
  }) as Method;
}

/** A worker script's last line. Its garbage is collected after every `tasksPerCollection` tasks. */
export function serveTasks(tasks: Tasks, tasksPerCollection = Infinity): void {
  let served = 0;
  async function serve(request: Request): Promise<void> {
    parentPort?.postMessage(await perform(tasks, request));
    // Left to itself, the collector lets a thread's garbage pile up to 100 MB and more.
    if (++served % tasksPerCollection === 0) Bun.gc(true);
  }
  parentPort?.on('message', (message: Request | Answer) => {
    if ('question' in message) awaited.get(message.question)?.(message);
    else void serve(message);
  });
}

function ask(worker: Worker, request: Request, host: object): Promise<Outcome> {
  const { promise, resolve, reject } = Promise.withResolvers<Outcome>();
  const exited = (code: number): void => reject(new Error(`A worker exited with code ${code}`));
  let open = true;
  const heard = (message: Outcome | Question): void => {
    if (!('question' in message)) return resolve(message);
    perform(host, message)
      .then((outcome) => open && worker.postMessage({ ...outcome, question: message.question }))
      .catch(reject);
  };
  worker.on('message', heard).on('error', reject).on('exit', exited).postMessage(request);
  return promise.finally(() => {
    open = false;
    worker.off('message', heard).off('error', reject).off('exit', exited);
  });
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
    private readonly workerData: unknown,
    readonly size: number,
    private readonly timeoutMs: number,
    private readonly host: object = {},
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
      const outcome = await pTimeout(ask(worker, { name, input }, this.host), {
        milliseconds: this.timeoutMs,
      }).catch((error: unknown) => {
        void worker.terminate();
        throw error;
      });
      this.idle.push(worker);
      return resultOf(outcome) as Awaited<ReturnType<T[Name]>>;
    });
  }

  /** Lets the tasks already given finish. */
  async close(): Promise<void> {
    while (this.queue.running > 0) await Bun.sleep(5);
    await Promise.all(this.idle.splice(0).map((worker) => worker.terminate()));
  }

  private spawn(): Worker {
    const worker = new Worker(this.script, { workerData: this.workerData });
    const retire = (): void => {
      this.idle = this.idle.filter((other) => other !== worker);
    };
    return worker.on('error', retire).on('exit', retire);
  }
}
