import { copyKey } from '@tcscan/contracts/copy';
import { matchesWords } from '@/features/cards/match-words';
import { copyFactsOf } from '@/features/scan-result/describe-record';
import { isCounted, valueOfScanned, type Scanned, type Settled } from '@/features/scanned';

export const ORDERS = [
  { value: 'newest', label: 'Newest' },
  { value: 'value', label: 'Value' },
  { value: 'name', label: 'Name' },
  { value: 'number', label: 'Set and number' },
] as const;
export type Order = (typeof ORDERS)[number]['value'];

export interface Arrangement {
  order: Order;
  words: string;
  grouped: boolean;
  /** The group whose copies are listed one by one. */
  unfolded: string | null;
}

export type ListRow =
  | { kind: 'card' | 'member'; id: string; record: Scanned }
  | { kind: 'group'; id: string; record: Scanned; members: Scanned[] };

/** Sorts without regard to case or accents, and numbers by size. Hermes's `Intl.Collator` is too slow. */
const sortable = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));

const SORT_KEYS: Record<Order, (record: Settled) => string | number> = {
  newest: () => 0,
  value: (record) => -(valueOfScanned(record).market ?? -1),
  name: ({ chosen: { card } }) => sortable(card.name),
  number: ({ chosen: { card } }) => sortable(`${card.setName}\0${card.number}`),
};

function sorted(records: Settled[], order: Order): Settled[] {
  return records
    .map((record) => ({ record, key: SORT_KEYS[order](record) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ record }) => record);
}

function matches(record: Scanned, words: string): boolean {
  const card = (record.chosen ?? record.candidates[0])?.card;
  const { copy } = record;
  return !!card && matchesWords(words, card, copyFactsOf(card, copy), copy.slab?.cert ?? null);
}

/** The list's rows, from records that are newest first. Cards that need something come first. */
export function arrange(
  records: Scanned[],
  { order, words, grouped, unfolded }: Arrangement,
): ListRow[] {
  const found = words.trim() ? records.filter((record) => matches(record, words)) : records;
  const groups = new Map<string, Scanned[]>();
  for (const record of found) if (!isCounted(record)) groups.set(record.key, [record]);
  for (const record of sorted(found.filter(isCounted), order)) {
    const id = grouped ? copyKey(record.chosen.card.id, record.copy) : record.key;
    if (!groups.get(id)?.push(record)) groups.set(id, [record]);
  }
  return [...groups].flatMap(([id, members]): ListRow[] => {
    const [record] = members;
    if (!record || members.length === 1)
      return members.map((only) => ({ kind: 'card', id: only.key, record: only }));
    const listed = id === unfolded ? members : [];
    return [
      { kind: 'group', id, record, members },
      ...listed.map((member): ListRow => ({ kind: 'member', id: member.key, record: member })),
    ];
  });
}
