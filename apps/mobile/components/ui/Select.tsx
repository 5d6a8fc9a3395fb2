import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './Icon';
import { Row } from './Row';
import type { ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Field, type FieldProps } from './TextField';

interface SelectProps<Value> extends ChoiceProps<Value>, FieldProps {
  /** A small unlabelled button, for filters and toolbars. */
  chip?: boolean;
}

/** One of many options, chosen in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  disabled,
  chip,
  ...field
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose';
  return (
    <Field hideLabel={chip} {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={cn(
          'flex-row items-center justify-between gap-2 rounded-control border bg-surface px-3',
          chip ? 'border-rule' : 'min-h-12 border-ink-soft',
        )}
      >
        <Text variant={chip ? 'name' : 'body'} numberOfLines={1} className="shrink">
          {shown}
        </Text>
        <Icon icon={CaretDownIcon} size={14} tone="soft" weight="bold" />
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={field.label}>
        <View role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              detail={option.detail}
              right={option.value === value && <Icon icon={CheckIcon} weight="bold" />}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}
