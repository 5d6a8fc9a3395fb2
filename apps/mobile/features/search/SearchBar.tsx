import { MAX_SEARCH_LENGTH } from '@tcscan/contracts/catalog';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon, IconButton, Spinner, TextField } from '@/components/ui';
import { GameFilter } from '@/features/cards/GameFilter';
import type { CardSearch } from './useSearchBox';

export function SearchBar({
  search,
  autoFocus,
}: {
  search: CardSearch;
  autoFocus?: boolean;
}): ReactElement {
  const input = useRef<TextInput>(null);
  return (
    <View className="gap-2 px-4 pb-2">
      <View className="justify-center">
        <TextField
          ref={input}
          label="Search cards"
          hideLabel
          placeholder="Name, set or number"
          value={search.text}
          onChangeText={search.setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          inputClassName="pr-11 pl-10"
        />
        <View aria-hidden className="pointer-events-none absolute left-3">
          {search.results.isFetching ? (
            <Spinner tone="soft" />
          ) : (
            <Icon icon={MagnifyingGlassIcon} tone="soft" />
          )}
        </View>
        {search.text ? (
          <IconButton
            icon={XIcon}
            label="Clear search"
            className="absolute right-0.5"
            onPress={() => {
              search.setText('');
              input.current?.focus();
            }}
          />
        ) : null}
      </View>
      <GameFilter value={search.game} onChange={search.setGame} />
    </View>
  );
}
