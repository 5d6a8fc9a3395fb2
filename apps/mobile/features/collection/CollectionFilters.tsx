import type { Binder } from '@tcscan/contracts/binders';
import type { CollectionFilter } from '@tcscan/contracts/collection';
import { GAME_NAMES, GAMES } from '@tcscan/contracts/games';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/ui';

const KINDS = [
  { value: undefined, label: 'All cards' },
  { value: 'raw', label: 'Raw' },
  { value: 'graded', label: 'Graded' },
] as const;

const GAME_OPTIONS = [
  { value: undefined, label: 'All games' },
  ...GAMES.map((value) => ({ value, label: GAME_NAMES[value] })),
];

interface CollectionFiltersProps {
  filter: CollectionFilter;
  binders: Binder[];
  onChange: (filter: CollectionFilter) => void;
}

export function CollectionFilters({
  filter,
  binders,
  onChange,
}: CollectionFiltersProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Select
        chip
        label="Raw or graded"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <Select
        chip
        label="Game"
        className="max-w-full"
        options={GAME_OPTIONS}
        value={filter.game}
        onChange={(game) => onChange({ ...filter, game })}
      />
      {binders.length > 0 && (
        <Select
          chip
          label="Binder"
          className="max-w-full"
          options={[
            { value: undefined, label: 'All binders' },
            ...binders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.binderId}
          onChange={(binderId) => onChange({ ...filter, binderId })}
        />
      )}
    </View>
  );
}
