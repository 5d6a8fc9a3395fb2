import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { getSampleSheet } from '@tcscan/contracts/samples';
import { openBrowserAsync } from 'expo-web-browser';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { sampleBitmap, samplePageBitmap } from '@/features/camera/sample-photo';
import { CAPPED } from '@/features/scan-result/ResultSummary';
import { DEMO_LIMIT } from '@/features/scan-result/Unsettled';
import { serverUrl } from '@/lib/server';
import type { Scanner } from './scanner';

/** A simulated photo, sent through the real recogniser: a page in Page mode, else a card. */
export function scanSample(scanner: Scanner): Promise<void> {
  return scanner.scan([
    scanner.getState().mode === 'page' ? samplePageBitmap : () => sampleBitmap(),
  ]);
}

/** For someone who tries the demo without a sample card at hand. */
export function SampleOffer({ scanner }: { scanner: Scanner }): ReactElement {
  const button = { compact: true, variant: 'outline' } as const;
  const tryIn = (mode: 'card' | 'page', scan: () => Promise<void>) => (): Promise<void> => {
    scanner.setMode(mode);
    return scan();
  };
  return (
    <View className="gap-2">
      <Text variant="caption" {...CAPPED}>
        {DEMO_LIMIT}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          label="Try a sample card"

          className="grow"
          onPress={tryIn('card', () => scanSample(scanner))}
        />
        <Button
          {...button}
          label="Slab"
          aria-label="Try a sample slab"
          className="px-2"
          onPress={tryIn('card', () => scanner.scan([() => sampleBitmap({ slab: 'PSA' })]))}
        />
        <Button
          {...button}
          label="Page"
          aria-label="Try a sample page"
          className="px-2"
          onPress={tryIn('page', () => scanSample(scanner))}
        />
        <IconButton
          label="Print samples"
          icon={PrinterIcon}
          variant="outline"
          onPress={() => openBrowserAsync(serverUrl(API_PREFIX + getSampleSheet.path))}
        />
      </View>
    </View>
  );
}
