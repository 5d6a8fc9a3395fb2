import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, List, Sheet, showToast, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { useCollectionActions } from '@/features/collection/useCollectionActions';
import { countOf } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { correctHistory } from '@/features/scanner/corrections';
import type { Scanner } from '@/features/scanner/scanner-store';
import { additionOf, reviseLine } from './collecting';
import { ScanListRow } from './ScanListRow';
import { removeLines, tallyOf, useScanList, type ScanListItem } from './scan-list';
import { caveatsOf } from './TallyButton';

export function ScanListSheet({
  scanner,
  onClose,
}: {
  scanner: Scanner;
  onClose: () => void;
}): ReactElement {
  const { lines } = useScanList();
  const [editing, setEditing] = useState(lines[0]?.key);
  const collection = useCollectionActions();
  const money = useMoney();
  const tally = tallyOf(lines);
  const uncollected = lines.filter((line) => !line.entryId);

  function edit(line: ScanListItem, change: Partial<ScanListItem>): void {
    const { quantity, entryId, ...scanned } = { ...line, ...change };
    reviseLine(line, change);
    correctHistory(scanned, line.chosen.card.id);
    scanner.getState().mirror(scanned);
  }

  function takeOut(taken: ScanListItem[]): () => void {
    const { shown, dismiss } = scanner.getState();
    if (taken.some(({ key }) => key === shown?.key)) dismiss();
    if (taken.length === lines.length) onClose();
    return removeLines(taken);
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Clear list"
        variant="outline"
        onPress={() => showToast('List cleared', { undo: takeOut(lines) })}
      />
      <Button
        label="Add all to collection"
        className="grow"
        disabled={uncollected.length === 0}
        onPress={() => collection.addMany(uncollected.map(additionOf), takeOut(lines))}
      />
    </View>
  );
  return (
    <Sheet
      open
      onClose={onClose}
      title="Scanned cards"
      scroll={lines.length === 0}
      footer={lines.length > 0 && footer}
    >
      {lines.length === 0 ? (
        <EmptyState
          icon={CardsIcon}
          title="Nothing scanned yet"
          message="Each card that you scan is counted here, ready to add to your collection in one step."
        />
      ) : (
        <>
          <View className="border-b border-rule px-4 pb-3">
            <Text variant="figure">{money.format(tally.value)}</Text>
            <Text variant="small" tone="soft">
              {joinFacts(
                countOf(tally.cards, 'card'),
                caveatsOf(tally),

                money.note,
              )}
            </Text>
          </View>
          <List
            data={lines}
            extraData={editing}
            keyExtractor={(line) => line.key}
            renderItem={(line) => (
              <ScanListRow
                line={line}
                editing={line.key === editing}
                onToggle={() => setEditing(line.key === editing ? undefined : line.key)}
                onEdit={(change) => edit(line, change)}
                onRemove={() =>
                  showToast(`Removed ${line.chosen.card.name}`, { undo: takeOut([line]) })
                }
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}
