import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { isSettled, LIST, moveTo, useScanned } from '@/features/scanned';
import { CardChooser } from './CardChooser';
import { RecordDetails, type RecordDetailsProps } from './RecordDetails';
import { UnrecognizedNotice, WaitingNotice } from './Unsettled';

interface RecordSheetProps extends Pick<RecordDetailsProps, 'actions'> {
  recordKey: string;
  onClose: () => void;
  /** Follows in place of `onClose` once a card that needed something no longer does. */
  onDone?: () => void;
  footer?: ReactNode;
}

/** One scanned card in whatever state it is: the picker, why it has no answer, or its details. */
export function RecordSheet({
  recordKey,
  onClose,
  onDone = onClose,
  actions,
  footer,
}: RecordSheetProps): ReactElement | null {
  const record = useScanned(recordKey);
  const [opened] = useState(record);
  const done =
    !record ||
    (record.removed && !opened?.removed) ||
    (isSettled(record) && !opened?.chosen) ||
    (!record.stranded && Boolean(opened?.stranded));
  useEffect(() => {
    if (done) onDone();
  }, [done, onDone]);
  if (!record || done) return null;

  const reportable = actions !== undefined;
  if (record.status === 'doubtful')
    return (
      <CardChooser {...{ recordKey, onClose, reportable, footer }} onChosen={() => undefined} />
    );
  return (
    <Sheet open onClose={onClose} title="Scanned card" footer={footer}>
      {isSettled(record) ? (
        <RecordDetails record={record} actions={actions} />
      ) : record.status === 'unsent' ? (
        <WaitingNotice record={record} />
      ) : (
        <UnrecognizedNotice record={record} reportable={reportable} />
      )}
      {record.stranded && (
        <>
          <Text variant="small" tone="soft">
            This card is in no total until it has a place.
          </Text>
          <Button label="Keep it in my list" onPress={() => moveTo([recordKey], LIST)} />
        </>
      )}
    </Sheet>
  );
}
