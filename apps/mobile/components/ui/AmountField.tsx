import type { TypedAmount } from '@tcscan/contracts/typed-amount';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMoney } from '@/lib/money';
import { useValueField, type FormFieldProps } from './form';
import { NumberField, type NumberFieldProps } from './NumberField';

interface AmountFieldProps extends Omit<NumberFieldProps, 'value' | 'onValue'> {
  value: TypedAmount | null;
  onValue: (value: TypedAmount | null) => void;
}

/** Money in the user's currency at today's rate, or in the currency that the amount already has. */
function AmountField({ label, value, onValue, ...field }: AmountFieldProps): ReactElement {
  const money = useMoney();
  const [saved] = useState(value);
  const { currency, perDollar } = saved && saved.currency !== money.currency ? saved : money;

  function change(amount: number | null): void {
    if (amount === null) onValue(null);
    else onValue(amount === saved?.amount ? saved : { amount, currency, perDollar });
  }

  return (
    <NumberField
      asMoney
      label={`${label} (${currency})`}
      value={value?.amount ?? null}
      onValue={change}
      {...field}
    />
  );
}

/** For a field whose rule is `amountInputSchema`. Start it as a TypedAmount or null. */
export function FormAmountField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  return <AmountField {...useValueField(props)} />;
}
