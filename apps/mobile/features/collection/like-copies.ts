import {
  copyOfEntry,
  type CollectionItem,
  type CollectionSort,
} from '@tcscan/contracts/collection';
import { copyKey } from '@tcscan/contracts/copy';

/** Entries whose copies could stand in for each other, each with its own purchase price and binder. */
export type LikeCopies = [CollectionItem, ...CollectionItem[]];

export const likenessOf = (entry: CollectionItem): string =>
  copyKey(entry.cardId, copyOfEntry(entry));

/** A group stands where its first entry does. A gain belongs to one purchase, so that order groups nothing. */
export function groupLikeCopies(entries: CollectionItem[], sort: CollectionSort): LikeCopies[] {
  const groups = new Map<string, LikeCopies>();
  // An entry can come twice when the order shifts between two pages.
  for (const entry of new Map(entries.map((one) => [one.id, one])).values()) {
    const key = sort === 'gain' ? entry.id : likenessOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}
