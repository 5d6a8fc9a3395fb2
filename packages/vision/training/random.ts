import { seededRandom } from '../src/image/random';

export const random = seededRandom(Number(process.env.SEED ?? 1));

export const between = (low: number, high: number): number => low + (high - low) * random();
export const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
export const chance = (share: number): boolean => random() < share;
export const pick = <T>(items: ArrayLike<T>): T => items[whole(0, items.length - 1)];
/** Roughly normal, with a deviation of 1. */
export const bell = (): number => 2 * (random() + random() + random() - 1.5);
