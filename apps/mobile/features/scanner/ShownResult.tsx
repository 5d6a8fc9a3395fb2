import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Text } from '@/components/ui';
import { Rise } from '@/components/ui/Rise';
import { RecordDetails, type RecordDetailsProps } from '@/features/scan-result/RecordDetails';
import { isSettled } from '@/features/scanned';
import { PageOffer, ResultCard, type ResultCardProps } from './ResultCard';
import { useAnnouncement } from './useAnnouncement';
import { useShown } from './useScanner';

// These follow the shown card themselves, so that a price renders none of the screen around it.

export interface ShownResultProps
  extends Pick<ResultCardProps, 'scanner' | 'add'>, Pick<RecordDetailsProps, 'actions'> {
  /** While there is no result. */
  otherwise: ReactNode;
}

export function LowResult({ scanner, add, actions, otherwise }: ShownResultProps): ReactNode {
  const record = useShown(scanner);
  const preparing = useStore(scanner, (state) => state.preparing);
  if (!record && !preparing) return otherwise;
  return (
    <Rise>
      <ResultCard {...{ scanner, record, add }} reportable={actions !== undefined} />
    </Rise>
  );
}

/** Beside the camera, where a settled card has room for all its details. */
export function WideResult(props: ShownResultProps): ReactElement {
  const { scanner, actions, otherwise } = props;
  const record = useShown(scanner);
  if (record && isSettled(record))
    return (
      <View role="region" aria-label="Scan result" className="gap-3">
        <PageOffer scanner={scanner} record={record} />
        <RecordDetails key={record.key} record={record} actions={actions} />
      </View>
    );
  return (
    <LowResult
      {...props}
      otherwise={
        <>
          <EmptyState
            icon={ScanIcon}
            title="Hold a card up to the camera"
            message="Its price appears here. Press S to scan, and 1 to 5 for the condition."
          />
          {otherwise}
        </>
      }
    />
  );
}

export function SpokenResult({ scanner }: Pick<ShownResultProps, 'scanner'>): ReactNode {
  const announcement = useAnnouncement(useShown(scanner));
  return (
    Platform.OS === 'web' && (
      <Text aria-live="polite" role="status" className="absolute size-px overflow-hidden opacity-0">
        {announcement}
      </Text>
    )
  );
}
