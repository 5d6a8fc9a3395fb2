import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ComponentProps, ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui';
import { startReport, type ReportTarget } from './report';

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'className'>;

export function ReportScanButton({
  variant,
  className,
  ...target
}: ReportTarget & Look): ReactElement {
  return (
    <IconButton
      icon={FlagIcon}
      label="Report wrong card"
      onPress={() => startReport(target)}
      {...{ variant, className }}
    />
  );
}

export function ReportPriceButton(target: Omit<ReportTarget, 'scanId'>): ReactElement {
  return (
    <Button
      compact
      icon={FlagIcon}
      label="Report wrong price"
      variant="ghost"
      className="-my-2 -ml-3 self-start"
      onPress={() => startReport(target)}
    />
  );
}
