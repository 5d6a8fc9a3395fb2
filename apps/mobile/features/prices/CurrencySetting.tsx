import { getMe, updateMe } from '@tcscan/contracts/account';
import { getRates } from '@tcscan/contracts/rates';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { setUser, useUser } from '@/lib/session/session';

// Hermes has no Intl.DisplayNames. Any other currency with a rate is offered by its code.
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  JPY: 'Japanese yen',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  SGD: 'Singapore dollar',
};

export function CurrencySetting(): ReactElement {
  const { currency } = useUser();
  const { note } = useMoney();
  const rates = useApiQuery(getRates).data;
  const save = useApiMutation(updateMe, { invalidates: [getMe], onSuccess: setUser });
  const rated = Object.keys(rates?.perDollar ?? {}).sort();
  const options = [...new Set([...Object.keys(CURRENCY_NAMES), ...rated, currency])].map(
    (code) => ({
      value: code,
      label: CURRENCY_NAMES[code] ? `${code} · ${CURRENCY_NAMES[code]}` : code,
      detail: rates && !rated.includes(code) ? 'No rate yet, so prices stay in dollars' : undefined,
    }),
  );
  const converted =
    currency !== 'USD' && rates?.date
      ? `Converted from US dollars at the rate of ${formatDate(rates.date)}.`
      : undefined;
  return (
    <Select
      label="Currency"
      className="py-2"
      hint={note ?? converted}
      options={options}
      value={currency}
      disabled={save.isPending}
      onChange={(chosen) => save.mutate({ body: { currency: chosen } })}
    />
  );
}
