import { AsyncLocalStorage } from 'node:async_hooks';
import { Refusal } from '../errors';

/** About a second of work: past it, a quick refusal serves people better than a long wait. */
const WAITING_PER_SLOT = 16;
/** How much longer than that the queue may grow for callers who have nothing in it yet. */
const NEWCOMER_FACTOR = 8;
/** Someone who has just been served is likely to be back within this time. */
const RETURN_MS = 3000;

const callers = new AsyncLocalStorage<string>();

/** Whatever `work` queues counts as this caller's. Jobs and commands count as one more caller. */
export const onBehalfOf = <T>(caller: string, work: () => T): T => callers.run(caller, work);

interface Share {
  waiting: (() => void)[];
  running: number;
  lastTurn: number;
}

/** Runs a few tasks at a time. Callers take turns, so one's backlog does not delay another. */
export class FairQueue {
  private readonly shares = new Map<string, Share>();
  private latestCaller?: string;
  /** When two callers last followed one another. */
  private sharedAt = -Infinity;
  private turns = 0;
  running = 0;
  private waiting = 0;

  constructor(private readonly slots: number) {}

  /** Refuses work of `tasks` tasks when its caller has had their share of the queue. */
  requireRoom(tasks = 1): void {
    const share = this.shares.get(callers.getStore() ?? '');
    const room = this.slots * WAITING_PER_SLOT;
    const full = share ? this.waiting + tasks > room : this.waiting >= room * NEWCOMER_FACTOR;
    if (full)
      throw new Refusal('unavailable', 'The server is busy. Try again in a moment.', {
        retryAfterSeconds: 2,
      });
  }

  async run<T>(task: () => Promise<T>): Promise<T> {
    const caller = callers.getStore() ?? '';
    const share = this.shares.get(caller) ?? { waiting: [], running: 0, lastTurn: 0 };
    this.shares.set(caller, share);
    if (caller && (this.latestCaller ?? caller) !== caller) this.sharedAt = performance.now();
    this.latestCaller = caller || this.latestCaller;
    const turn = new Promise<void>((start) => share.waiting.push(start));
    this.waiting++;
    this.startNext();
    await turn;
    try {
      return await task();
    } finally {
      this.running--;
      if (--share.running + share.waiting.length === 0) this.shares.delete(caller);
      this.startNext();
    }
  }

  private startNext(): void {
    // While the queue is shared, nobody takes over half of it: the others need a free core too.
    const shared = performance.now() - this.sharedAt < RETURN_MS;
    const most = shared ? Math.ceil(this.slots / 2) : this.slots;
    while (this.running < this.slots) {
      const [next] = [...this.shares.values()]
        .filter(({ waiting, running }) => waiting.length > 0 && running < most)
        .sort((a, b) => a.running - b.running || a.lastTurn - b.lastTurn);
      if (!next) return;
      next.lastTurn = ++this.turns;
      next.running++;
      this.running++;
      this.waiting--;
      next.waiting.shift()?.();
    }
  }
}
