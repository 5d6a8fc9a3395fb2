import { CONDITION_NAMES, CONDITIONS, type Condition } from '@tcscan/contracts/cards';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui';

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: value,
  detail: CONDITION_NAMES[value],
}));

interface ConditionChooserProps {
  value: Condition;
  onChange: (condition: Condition) => void;
  label?: string;
  disabled?: boolean;
  className?: string;
}

export function ConditionChooser({
  label = 'Condition',
  ...choice
}: ConditionChooserProps): ReactElement {
  return <Segmented label={label} options={CONDITION_OPTIONS} {...choice} />;
}
