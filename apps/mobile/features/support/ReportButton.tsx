import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { startReport, type OnScreen } from './start-report';

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'className'>;

export function ReportScanButton({
  variant,
  className,
  ...onScreen
}: OnScreen & Look): ReactElement {
  return (
    <IconButton
      icon={FlagIcon}
      label={onScreen.shown ? 'Report wrong card or price' : 'Report this scan'}
      onPress={() => startReport(onScreen)}
      {...{ variant, className }}
    />
  );
}

/** For Card detail, which knows a scan only when it was opened from one. */
export function ReportLinks(onScreen: OnScreen): ReactElement {
  const link = { compact: true, icon: FlagIcon, variant: 'ghost' } as const;
  return (
    <View className="-mx-3 -my-2 flex-row flex-wrap">
      <Button
        {...link}
        label="Report wrong price"
        onPress={() => startReport(onScreen, onScreen.scanId ? 'wrong-price' : undefined)}
      />
      {onScreen.scanId && (
        <Button {...link} label="Report wrong card" onPress={() => startReport(onScreen)} />
      )}
    </View>
  );
}
