import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Tappable, Text } from '@/components/ui';
import { OVER_CAMERA } from '@/features/camera/Viewfinder';
import { unfinishedOf } from '@/features/scan-result/ToCheck';
import { useUnfinished, type Destination } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { scanSample } from './SampleOffer';
import type { Scanner } from './scanner';
import { useShown } from './useScanner';

interface SideToolsProps {
  scanner: Scanner;
  only?: Destination;
  demo: boolean;
}

/** At the left of the guide: what waits for the user or for the server. */
export function SideTools({ scanner, only, demo }: SideToolsProps): ReactElement {
  const { toCheck, unsent } = unfinishedOf(useUnfinished(only));
  // The result card speaks for its own photo.
  const shownKey = useStore(scanner, (state) => state.shownKey);
  const offerCovered = useStore(scanner, ({ mode, preparing }) => mode === 'page' || preparing);
  const offersSample = (useShown(scanner) !== undefined || offerCovered) && demo;
  const counts = [
    {
      label: 'to check',
      count: toCheck.filter(({ key, status }) => key !== shownKey || status !== 'unrecognized')
        .length,
      urgent: true,
    },
    { label: 'waiting', count: unsent.some(({ key }) => key !== shownKey) ? unsent.length : 0 },
  ];
  return (
    <View className="absolute top-3 left-2 items-start gap-2">
      {offersSample && (
        <Tappable
          aria-label="Try a sample card"
          onPress={() => scanSample(scanner)}
          className={OVER_CAMERA}
        >
          <Icon icon={SparkleIcon} size={22} />
        </Tappable>
      )}
      {counts.map(
        ({ label, count, urgent }) =>
          count > 0 && (
            <Tappable
              key={label}
              aria-label={`${count} ${label}`}
              onPress={() => scanner.open('check')}
              className={cn(OVER_CAMERA, 'px-1.5 py-1', urgent && 'bg-loss')}
            >
              <Text
                variant="price"
                tone={urgent ? 'inverse' : 'ink'}
                className="text-base leading-5"
                maxFontSizeMultiplier={1.2}
              >
                {count}
              </Text>
              <Text
                variant="name"
                tone={urgent ? 'inverse' : 'ink'}
                className="text-xs"
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Tappable>
          ),
      )}
    </View>
  );
}
