import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/colors';
import { forgetLastTap } from './double-tap';
import { InputContext } from './input-context';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="name">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends TextInputProps, FieldProps {
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  inputClassName,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const Input = use(InputContext);
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors['ink-soft']}
        selectionColor={colors['ink-soft']}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'min-h-12 rounded-control border bg-surface px-3 py-2.5 font-body text-[16px] text-ink web:outline-offset-[-2px]',
          input.multiline && 'min-h-28',
          error ? 'border-danger' : focused ? 'border-ink' : 'border-ink-soft',
          inputClassName,
        )}
        {...input}
        onChangeText={(text) => {
          forgetLastTap();
          input.onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
    </Field>
  );
}
