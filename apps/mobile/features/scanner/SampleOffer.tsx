import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { getSampleSheet } from '@tcscan/contracts/samples';
import { openBrowserAsync } from 'expo-web-browser';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { serverUrl } from '@/lib/server';
import { useServerInfo } from '@/lib/server-info';
import { samplePhoto } from '@/features/camera/sample-photo';
import { SCAN_PHOTO_SIZE } from '@/features/cards/scanned-card';
import type { Capture } from './useCapture';

/** For someone without a card at hand: a simulated photo, sent through the real recogniser. */
export function SampleOffer({
  capture,
  iconOnly,
}: {
  capture: Capture;
  iconOnly?: boolean;
}): ReactElement | null {
  if (!useServerInfo()?.demo) return null;
  const trySample = {
    label: 'Try a sample card',
    icon: SparkleIcon,
    variant: 'outline',
    onPress: () => capture.scanFrom(() => samplePhoto(SCAN_PHOTO_SIZE)),
  } as const;
  if (iconOnly) return <IconButton {...trySample} />;
  return (
    <View className="w-full max-w-xl flex-row flex-wrap gap-2 self-center px-4 pt-3">
      <Button compact className="grow" {...trySample} />
      <Button
        compact
        label="Print samples"
        icon={PrinterIcon}
        variant="outline"
        className="grow"
        onPress={() => openBrowserAsync(serverUrl(API_PREFIX + getSampleSheet.path))}
      />
    </View>
  );
}
