import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showToast, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import {
  isCounted,
  removeScanned,
  useScannedFor,
  type Destination,
  type Scanned,
} from '@/features/scanned';
import { countOf } from '@/lib/format';
import type { RecordDetailsProps } from './RecordDetails';
import { RecordSheet } from './RecordSheet';

/** Of records that are newest first: those that need something, oldest first, unsent photos last. */
export function unfinishedOf(records: Scanned[]): { toCheck: Scanned[]; unsent: Scanned[] } {
  const unfinished = records.filter((record) => !isCounted(record)).reverse();
  return {
    toCheck: unfinished.filter(({ status }) => status !== 'unsent'),
    unsent: unfinished.filter(({ status }) => status === 'unsent'),
  };
}

interface CheckQueueProps extends Pick<RecordDetailsProps, 'actions'> {
  records: Scanned[];
  onClose: () => void;
}

/** Goes through the cards that need something, one after another. */
export function CheckQueue({ records, onClose, actions }: CheckQueueProps): ReactElement | null {
  const [keys, setKeys] = useState(() => {
    const { toCheck, unsent } = unfinishedOf(records);
    return (toCheck.length > 0 ? toCheck : unsent).map(({ key }) => key);
  });
  const [key] = keys;
  if (!key) return null;

  function next(): void {
    const open = new Set(
      records.filter((record) => !isCounted(record)).map((record) => record.key),
    );
    const left = keys.slice(1).filter((other) => open.has(other));
    if (left.length > 0) setKeys(left);
    else onClose();
  }

  const footer = (
    <View className="-my-1 flex-row items-center">
      <Text variant="label" className="flex-1">
        {keys.length} left
      </Text>
      <Button
        compact
        guardsSpot
        label="Remove"
        variant="ghost"
        onPress={() => showToast('Removed the card', { undo: removeScanned([key]) })}
      />
      {keys.length > 1 && <Button compact label="Skip" variant="ghost" onPress={next} />}
    </View>
  );
  return <RecordSheet key={key} recordKey={key} onDone={next} {...{ onClose, actions, footer }} />;
}

/** For the screen of a lot, deal or trade: the cards scanned for it that it does not count yet. */
export function ToCheck({ destination }: { destination: Destination }): ReactElement {
  const records = useScannedFor(destination);
  const [checking, setChecking] = useState(false);
  const { toCheck, unsent } = unfinishedOf(records);
  const label = joinFacts(
    toCheck.length > 0 && `${toCheck.length} to check`,
    unsent.length > 0 && `${countOf(unsent.length, 'photo')} waiting`,
  );
  return (
    <>
      {label ? (
        <Button
          compact
          label={label}
          icon={WarningIcon}
          variant="outline"
          onPress={() => setChecking(true)}
        />
      ) : null}
      {checking && <CheckQueue records={records} onClose={() => setChecking(false)} />}
    </>
  );
}
