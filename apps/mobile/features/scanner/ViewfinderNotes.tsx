import type { ScanFailure } from '@tcscan/contracts/scan';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Spinner, Text } from '@/components/ui';
import { countOf } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { SampleOffer } from './SampleOffer';
import { canRetry, type Scanner } from './scanner-store';
import type { Capture } from './useCapture';

const HANDS_FREE_HINTS: Record<ScanFailure, string> = {
  blurred: 'Blurred. Move back a little',
  glare: 'Glare. Tilt the card',
  dark: 'Too dark',
  'no-card': 'Show the next card',
  'unknown-card': 'No match yet',
};

interface ViewfinderNotesProps {
  scanner: Scanner;
  capture: Capture;
  busy: boolean;
}

/** What the scanner is doing, over the live picture. */
export function ViewfinderNotes({ scanner, capture, busy }: ViewfinderNotesProps): ReactElement {
  const { shown, waiting, reviewWaiting, dismiss } = useStore(scanner);
  const online = useOnline();

  function note(): string | null {
    if (busy) return 'Identifying…';
    if (!online) return shown?.error ? null : "You're offline";
    if (capture.handsFreeMiss) return HANDS_FREE_HINTS[capture.handsFreeMiss];
    return shown ? null : 'Fit the card inside the corners';
  }

  const text = note();
  return (
    <>
      <View
        className="absolute inset-x-0 top-2 items-center gap-2 px-4"
        style={{ pointerEvents: 'box-none' }}
      >
        {text && (
          <View className="flex-row items-center gap-2 rounded-control bg-surface px-3 py-1.5">
            {busy && <Spinner label="Identifying" />}
            <Text variant="small" tone={online ? 'ink' : 'loss'} className="shrink">
              {text}
            </Text>
          </View>
        )}
        {waiting.length > 0 && (
          <Button
            compact
            label={`Review ${countOf(waiting.length, 'unfinished scan')}`}
            onPress={reviewWaiting}
          />
        )}
      </View>
      {shown && !canRetry(shown) && (
        <View className="absolute bottom-2 left-2 gap-2">
          <SampleOffer iconOnly capture={capture} />
          <IconButton
            icon={CaretDownIcon}
            label="Hide result"
            variant="outline"
            onPress={dismiss}
          />
        </View>
      )}
    </>
  );
}
