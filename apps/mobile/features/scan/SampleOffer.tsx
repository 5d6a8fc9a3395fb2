import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { getSamplePhoto, getSampleSheet } from '@tcscan/contracts/samples';
import { openBrowserAsync } from 'expo-web-browser';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { api } from '@/lib/api';
import { photoFromBytes } from '@/lib/photo/jpeg';
import { serverUrl } from '@/lib/server';
import { useServerInfo } from '@/lib/server-info';
import { SCAN_PHOTO_SIZE } from './scanned-card';
import type { Capture } from './useCapture';

/** For someone without a card at hand: a simulated photo, sent through the real recogniser. */
export function SampleOffer({ onPhoto }: { onPhoto: Capture['scanFrom'] }): ReactElement | null {
  if (!useServerInfo()?.demo) return null;
  const trySample = (): Promise<void> =>
    onPhoto(async () =>
      photoFromBytes(await (await api(getSamplePhoto)).arrayBuffer(), SCAN_PHOTO_SIZE),
    );
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pt-3">
      <Button
        compact
        label="Try a sample card"
        icon={SparkleIcon}
        variant="outline"
        className="grow"
        onPress={trySample}
      />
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
