import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FormError, Sheet, Text, type Tone, type useZodForm } from '@/components/ui';

interface FormSheetProps<Input extends FieldValues, Output extends FieldValues> {
  title: string;
  /** The label of the button that saves. */
  action: string;
  form: ReturnType<typeof useZodForm<Input, Output>>;
  /** Fields that are kept outside `form`. */
  also?: { dirty: boolean; check: () => boolean };
  save: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  title,
  action,
  form,
  also,
  save,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { isDirty, isSubmitting } = form.formState;
  const submit = form.submit(async (values) => {
    if (also && !also.check()) return;
    await save(values);
    onClose();
  });
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      dirty={isDirty || also?.dirty}
      footer={<Button label={action} loading={isSubmitting} onPress={submit} />}
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}

interface FigureProps {
  label: string;
  value: string;
  /** The bottom line. */
  total?: boolean;
  tone?: Tone;
}

/** One line of a statement. */
export function Figure({ label, value, total, tone }: FigureProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 border-b border-rule py-2"
    >
      <Text variant={total ? 'strong' : 'body'}>{label}</Text>
      <Text variant={total ? 'figure' : 'price'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

/** An amount at the right of a row, over what it is. */
export function RowAmount({ value, note }: { value: string; note?: string }): ReactElement {
  return (
    <View className="items-end gap-0.5">
      <Text variant="price">{value}</Text>
      {note ? (
        <Text variant="caption" className="text-right">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
