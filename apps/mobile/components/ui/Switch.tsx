import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The label and the track are one target. */
export function Switch({ label, value, onChange, disabled, className }: SwitchProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('flex-row items-center justify-between gap-3', className)}
    >
      <Text variant="name" className="shrink">
        {label}
      </Text>
      <View
        className={cn(
          'w-9 rounded-control border p-0.5',
          value ? 'items-end border-ink bg-ink' : 'items-start border-ink-soft',
        )}
      >
        <View className={cn('size-3.5 rounded-[2px]', value ? 'bg-canvas' : 'bg-ink-soft')} />
      </View>
    </Tappable>
  );
}
