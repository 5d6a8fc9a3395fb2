import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, in lower case: the buttons are "Increase quantity" and "Decrease quantity". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = 9999,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center self-start rounded-control border border-rule bg-well">
      <IconButton
        repeatable
        icon={MinusIcon}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="price" aria-live="polite" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        repeatable
        icon={PlusIcon}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
