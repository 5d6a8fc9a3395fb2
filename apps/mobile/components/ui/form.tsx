import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@tcscan/contracts/client';
import type { ReactElement } from 'react';
import {
  get,
  useController,
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '@/lib/errors';
import { forgetLastTap } from './double-tap';
import { NumberField } from './NumberField';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Makes a press handler that validates, saves, and shows a refusal beside its field. */
  submit: (save: (values: Output) => unknown) => () => Promise<void>;
};

/** A form whose rules are the contract's own schema. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): Form<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error: unknown): void {
    forgetLastTap();
    const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fields) form.setError(name as Path<Input>, { message });
    if (fields.length === 0) form.setError('root', { message: messageOf(error) });
  }

  return {
    ...form,
    submit: (save) => () =>
      form.handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          showFailure(error);
        }
      }, forgetLastTap)(),
  };
}

interface Bound<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

export type FormFieldProps<Input extends FieldValues, Output> = Bound<Input, Output> &
  TextFieldProps & { name: Path<Input> };

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
      onChangeText={(text) => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}

/** The props of a field that holds a value other than its text, or null while it is empty. */
export function useValueField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output>): Omit<TextFieldProps, 'value'> & {
  value: PathValue<Input, Path<Input>> | null;
  onValue: (value: unknown) => void;
} {
  const { field, fieldState } = useController({ control, name });
  const { ref, onBlur, value = null, onChange } = field;
  return { ref, onBlur, error: fieldState.error?.message, ...props, value, onValue: onChange };
}

export function FormNumberField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  return <NumberField {...useValueField(props)} />;
}

/** A failed save that belongs to no single field. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: Bound<Input, Output>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? (
    <Text variant="small" tone="danger" role="alert">
      {message}
    </Text>
  ) : null;
}
