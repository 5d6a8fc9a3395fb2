import { knownValueOf } from '@tcscan/contracts/valuation';
import { format } from 'date-fns/format';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Select,
  Sheet,
  showError,
  showToast,
  Text,
  TextField,
} from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import type { RecordDetailsProps } from '@/features/scan-result/RecordDetails';
import { RecordSheet } from '@/features/scan-result/RecordSheet';
import { nameOfRecord, RecordRow } from '@/features/scan-result/ScanRow';
import {
  addAllToCollection,
  refreshScanned,
  removeScanned,
  useScanList,
  useTally,
  type Scanned,
} from '@/features/scanned';
import { countOf } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { shareTextFile } from '@/lib/share-file';
import { arrange, ORDERS, type Arrangement, type ListRow } from './arrange';
import { csvOf } from './list-csv';
import { caveatsOf } from './TallyButton';

interface ScanListSheetProps extends Pick<RecordDetailsProps, 'actions'> {
  onClose: () => void;
}

function Totals({ records }: { records: Scanned[] }): ReactElement {
  const tally = useTally();
  const money = useMoney();
  const exportList = (): Promise<void> =>
    shareTextFile(
      `scanned-cards-${format(Date.now(), 'yyyy-MM-dd')}.csv`,
      csvOf(records, money),
    ).catch(showError);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {formatValue(knownValueOf(tally), money)}
        </Text>
        <Text variant="small" tone="soft">
          {joinFacts(
            countOf(tally.cardCount, 'card'),
            caveatsOf(tally),
            tally.toCheck + tally.unsent > 0 && `${tally.toCheck + tally.unsent} not counted`,
            money.note,
          )}
        </Text>
      </View>
      <Button
        compact
        label="CSV"
        aria-label="Export as CSV"
        icon={ExportIcon}
        variant="outline"
        disabled={tally.cardCount === 0}
        onPress={exportList}
      />
    </View>
  );
}

export function ScanListSheet({ actions, onClose }: ScanListSheetProps): ReactElement {
  const records = useScanList();
  const [view, setView] = useState<Arrangement>({
    order: 'newest',
    words: '',
    grouped: false,
    unfolded: null,
  });
  const [openKey, setOpenKey] = useState<string | null>(null);
  const lagging = useDeferredValue(view);
  const rows = useMemo(() => arrange(records, lagging), [records, lagging]);
  const { cardCount } = useTally();
  const change = (changes: Partial<Arrangement>): void => setView({ ...view, ...changes });
  useEffect(() => void refreshScanned(), []);

  function addAll(): void {
    const { count, undo } = addAllToCollection();
    const added =
      count > 0
        ? `Added ${countOf(count, 'card')} to your collection`
        : 'They were all in your collection';
    showToast(added, { undo });
    onClose();
  }

  function clear(): void {
    showToast('List cleared', { undo: removeScanned(records.map(({ key }) => key)) });
    onClose();
  }

  function renderRow(row: ListRow): ReactElement {
    const { id, record } = row;
    const name = nameOfRecord(record);
    if (row.kind === 'group') {
      const open = view.unfolded === id;
      const toggle = (): void => change({ unfolded: open ? null : id });
      return (
        <RecordRow
          record={record}
          quantity={row.members.reduce((sum, { quantity }) => sum + quantity, 0)}
          onPress={toggle}
        >
          <IconButton
            icon={open ? CaretUpIcon : CaretDownIcon}
            label={`Copies of ${name}`}
            aria-expanded={open}
            onPress={toggle}
          />
        </RecordRow>
      );
    }
    return (
      <View className={row.kind === 'member' ? 'pl-6' : undefined}>
        <RecordRow record={record} onPress={() => setOpenKey(record.key)}>
          <IconButton
            icon={TrashIcon}
            guardsSpot
            label={`Remove ${name}`}
            onPress={() => showToast(`Removed ${name}`, { undo: removeScanned([record.key]) })}
          />
        </RecordRow>
      </View>
    );
  }

  if (records.length === 0)
    return (
      <Sheet open onClose={onClose} title="Scanned cards">
        <EmptyState
          icon={CardsIcon}
          title="Nothing scanned yet"
          message="Each card that you scan is counted here, ready to add to your collection in one step."
        />
      </Sheet>
    );
  return (
    <Sheet
      open
      onClose={onClose}
      title="Scanned cards"
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Clear list" variant="outline" onPress={clear} />
          <Button
            label="Add all to collection"
            className="grow"
            disabled={cardCount === 0}
            onPress={addAll}
          />
        </View>
      }
    >
      <View className="gap-3 border-b border-rule px-4 pb-3">
        <Totals records={records} />
        <View className="flex-row gap-2">
          <TextField
            hideLabel
            label="Search the list"
            placeholder="Search"
            value={view.words}
            onChangeText={(words) => change({ words })}
            autoCorrect={false}
            className="flex-1"
            inputClassName="min-h-11 py-2"
          />
          <Select
            chip
            label="Sort"
            options={ORDERS}
            value={view.order}
            onChange={(order) => change({ order })}
            className="max-w-28"
          />
          <IconButton
            icon={StackIcon}
            label="Group copies"
            role="switch"
            aria-checked={view.grouped}
            variant={view.grouped ? 'primary' : 'outline'}
            onPress={() => change({ grouped: !view.grouped })}
          />
        </View>
      </View>
      <List
        // Another order starts at its top.
        key={lagging.order}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={renderRow}
        ListEmptyComponent={
          <Text tone="soft" className="py-8 text-center">
            No card in the list matches.
          </Text>
        }
      />
      {openKey && (
        <RecordSheet recordKey={openKey} actions={actions} onClose={() => setOpenKey(null)} />
      )}
    </Sheet>
  );
}
