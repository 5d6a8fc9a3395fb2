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

const { compare } = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
const worth = (record: Settled): number => valueOfScanned(record).market ?? -1;

function sorted(records: Settled[], order: Order): Settled[] {
  if (order === 'newest') return records;
  if (order === 'value') {
    const valued = records.map((record) => ({ record, value: worth(record) }));
    return valued.sort((a, b) => b.value - a.value).map(({ record }) => record);
  }
  return [...records].sort(({ chosen: { card: a } }, { chosen: { card: b } }) =>
    order === 'name'
      ? compare(a.name, b.name)
      : compare(a.setName, b.setName) || compare(a.number, b.number),
  );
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
