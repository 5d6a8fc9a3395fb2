import { listSets } from '@tcscan/contracts/catalog';
import { GAME_NAMES, GAMES } from '@tcscan/contracts/games';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { List, QueryView, Row, Select, Sheet, Text, TextField } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { matchesText } from '@/features/cards/match-words';
import { useApiQuery } from '@/lib/api';
import { useRunSettings } from './run-settings';

const GAME_OPTIONS = GAMES.map((value) => ({ value, label: GAME_NAMES[value] }));

/** Chooses the set that a run is of. */
export function SetSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settings = useRunSettings();
  const [game, setGame] = useState(settings.game ?? settings.set?.game ?? GAMES[0]);
  const [words, setWords] = useState('');
  const sets = useApiQuery(listSets, { params: { game } });
  return (
    <Sheet open onClose={onClose} title="Set" scroll={false}>
      <View className="flex-row gap-2 px-4 pb-2">
        <TextField
          hideLabel
          label="Set name or code"
          placeholder="Set name or code"
          value={words}
          onChangeText={setWords}
          autoCorrect={false}
          className="flex-1"
        />
        {!settings.game && (
          <Select
            hideLabel
            label="Game"
            options={GAME_OPTIONS}
            value={game}
            onChange={setGame}
            className="max-w-36"
          />
        )}
      </View>
      <List
        data={sets.data?.items.filter(
          ({ name, code }) => code && matchesText(words, `${name} ${code}`),
        )}
        keyExtractor={(set) => set.key}
        ListEmptyComponent={
          <QueryView query={sets}>
            {() => (
              <Text tone="soft" className="py-6 text-center">
                No such set in {GAME_NAMES[game]}.
              </Text>
            )}
          </QueryView>
        }
        renderItem={({ code, name, releaseDate }) => (
          <Row
            title={name || code}
            detail={joinFacts(code, releaseDate?.slice(0, 4))}
            onPress={() => {
              useRunSettings.setState({ set: { game, code, name: name || code } });
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
