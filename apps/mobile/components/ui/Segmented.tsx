import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a Select; the spoken name in a Segmented. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  className,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-control bg-well', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.detail}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={cn(
              'flex-1 items-center justify-center rounded-control border px-1',
              chosen ? 'border-ink-soft bg-surface' : 'border-transparent',
            )}
          >
            <Text
              variant="name"
              tone={chosen ? 'ink' : 'soft'}
              className="text-center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
