import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import { OVER_CAMERA } from '@/features/camera/Viewfinder';
import { cn } from '@/lib/cn';
import { useOnline } from '@/lib/online';
import { useServerInfo } from '@/lib/server-info';
import type { Scanner, ScannerState } from './scanner';
import { useShown } from './useScanner';

function hintOf({ mode, sight, shownKey, batch }: ScannerState, demo: boolean): string | null {
  if (batch) return `Photo ${batch.done + 1} of ${batch.total}`;
  if (mode === 'page') return 'Fit the page, or up to 24 cards, inside the corners';
  if (sight?.verdict === 'dark') return 'Too dark';
  if (sight?.verdict === 'blurred') return 'Blurred. Move back a little';
  if (mode === 'card') return shownKey || sight?.corners ? null : 'Fit the card inside the corners';
  if (sight?.verdict === 'unknown')
    return demo
      ? 'No match. This demo knows only its sample cards'
      : 'No match. Press the shutter to see why';
  return !sight || sight.verdict === 'empty' ? `Show ${shownKey ? 'the next' : 'a'} card` : null;
}

/** What to do next, over the live picture. */
export function Hint({ scanner }: { scanner: Scanner }): ReactElement | null {
  const demo = useServerInfo()?.demo ?? false;
  const hint = useStore(scanner, (state) => hintOf(state, demo));
  const online = useOnline();
  // The result card of a photo that waits says itself when the device is offline.
  const waiting = useShown(scanner)?.status === 'unsent';
  if (online ? !hint : waiting) return null;
  return (
    <View className="absolute -inset-x-8 bottom-10 items-center" style={{ pointerEvents: 'none' }}>
      <View className={cn(OVER_CAMERA, 'max-w-60 px-3 py-1.5')}>
        <Text
          variant="small"
          tone={online ? 'ink' : 'loss'}
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {online ? hint : "You're offline"}
        </Text>
      </View>
    </View>
  );
}
