import { readTypedNumber, type DecimalSign } from '@tcscan/contracts/typed-number';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

const localSign = (): DecimalSign => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');

/** Null when empty, NaN when unclear. */
function parseTypedNumber(text: string): number | null {
  const read = readTypedNumber(text, localSign());
  return 'value' in read ? read.value : NaN;
}

export interface NumberFieldProps extends Omit<TextFieldProps, 'value'> {
  /** Null while empty, NaN while unclear. */
  value: number | null;
  onValue: (value: number | null) => void;
  /** Writes a value that was not typed here as money: 1.50, not 1.5. */
  asMoney?: boolean;
}

/** A number with up to two decimals, typed as the user's locale writes it. */
export function NumberField({
  value,
  onValue,
  asMoney,
  error,
  ...field
}: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  const read = readTypedNumber(typed, localSign());
  const isTyped = Object.is(parseTypedNumber(typed), value);
  const written = asMoney && value && value % 1 ? value.toFixed(2) : String(value ?? '');
  return (
    <TextField
      inputMode="decimal"
      inputClassName="font-mono"
      value={isTyped ? typed : written.replace('.', localSign())}
      onChangeText={(text) => {
        setTyped(text);
        onValue(parseTypedNumber(text));
      }}
      error={error && isTyped && 'problem' in read ? read.problem : error}
      {...field}
    />
  );
}
