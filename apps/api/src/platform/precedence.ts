import { setTimeout as pause } from 'node:timers/promises';

// Of the whole process, as is the thread that they compete for.
const urgent = new Set<Promise<unknown>>();

/**
 * For work that someone waits for. A scan returns to the main thread a dozen times, and would
 * otherwise queue behind a step of an import each time.
 */
export function withPrecedence<T>(work: Promise<T>): Promise<T> {
  urgent.add(work);
  return work.finally(() => urgent.delete(work));
}

/** Waits for the urgent work that is under way, but no longer than `mostMs`. */
export async function afterUrgentWork(mostMs: number): Promise<void> {
  if (urgent.size > 0) await Promise.race([Promise.allSettled(urgent), pause(mostMs)]);
}
