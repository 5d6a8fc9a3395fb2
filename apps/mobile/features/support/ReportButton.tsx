import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { startReport, type OnScreen, type ReportTarget } from './report';

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'className'>;

export function ReportScanButton({
  variant,
  className,
  ...target
}: ReportTarget & OnScreen & Look): ReactElement {
  return (
    <IconButton
      icon={FlagIcon}
      label="Report wrong card"
      onPress={() => startReport(target)}
      {...{ variant, className }}
    />
  );
}

/** For Card detail, which knows a scan only when it was opened from history. */
export function ReportLinks({ scanId, ...shown }: ReportTarget & OnScreen): ReactElement {
  const link = { compact: true, icon: FlagIcon, variant: 'ghost' } as const;
  return (
    <View className="-mx-3 -my-2 flex-row flex-wrap">
      <Button {...link} label="Report wrong price" onPress={() => startReport(shown)} />
      {scanId && (
        <Button
          {...link}
          label="Report wrong card"
          onPress={() => startReport({ scanId, ...shown })}
        />
      )}
    </View>
  );
}
