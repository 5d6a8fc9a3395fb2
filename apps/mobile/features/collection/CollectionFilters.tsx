import type { Binder } from '@tcscan/contracts/binders';
import {
  COLLECTION_SORTS,
  type CollectionFilter,
  type CollectionSort,
} from '@tcscan/contracts/collection';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Select } from '@/components/ui';
import { GameFilter } from '@/features/cards/GameFilter';

const KINDS = [
  { value: undefined, label: 'All cards' },
  { value: 'raw', label: 'Raw' },
  { value: 'graded', label: 'Graded' },
] as const;

const SORT_NAMES: Record<CollectionSort, string> = {
  newest: 'Newest',
  value: 'By value',
  gain: 'By gain',
  name: 'By name',
  set: 'By set',
};
const SORTS = COLLECTION_SORTS.map((value) => ({ value, label: SORT_NAMES[value] }));

interface CollectionFiltersProps {
  sort: CollectionSort;
  onSort: (sort: CollectionSort) => void;
  filter: CollectionFilter;
  binders: Binder[];
  onChange: (filter: CollectionFilter) => void;
}

export function CollectionFilters({
  sort,
  onSort,
  filter,
  binders,
  onChange,
}: CollectionFiltersProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      <Select chip label="Sort" options={SORTS} value={sort} onChange={onSort} />
      <Select
        chip
        label="Raw or graded"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <GameFilter value={filter.game} onChange={(game) => onChange({ ...filter, game })} />
      {binders.length > 0 && (
        <Select
          chip
          label="Binder"
          className="max-w-56"
          options={[
            { value: undefined, label: 'All binders' },
            ...binders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.binderId}
          onChange={(binderId) => onChange({ ...filter, binderId })}
        />
      )}
    </ScrollView>
  );
}
