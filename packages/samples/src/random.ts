import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  between(low: number, high: number): number;
  /** Both ends included. */
  integer(low: number, high: number): number;
  /** Between -reach and reach. */
  around(reach: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same key always gives the same draws, and similar keys give unrelated ones. */
export function seededRandom(key: string | number): Random {
  const generator = xoroshiro128plus(
    createHash('sha256').update(String(key)).digest().readInt32LE(),
  );
  generator.jump();
  const between = (low: number, high: number): number =>
    low + uniformFloat32(generator) * (high - low);
  const integer = (low: number, high: number): number => Math.floor(between(low, high + 1));
  return {
    between,
    integer,
    around: (reach) => between(-reach, reach),
    chance: (probability) => between(0, 1) < probability,
    pick: (items) => cycle(items, integer(0, items.length - 1)),
  };
}

export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
