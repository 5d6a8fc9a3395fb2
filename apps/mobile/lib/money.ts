import { fromCents, toCents } from '@tcscan/contracts/money';
import { exchangeRatesSchema, getRates, type ExchangeRates } from '@tcscan/contracts/rates';
import { convert } from '@tcscan/contracts/valuation';
import { useMemo } from 'react';
import { keyOf, seedRead, useApiQuery } from './api';
import { onAccountOpened, takeAccountEntry } from './session/account-store';
import { useUser } from './session/session';

export const NO_PRICE = '—';

export interface Money {
  /** The currency that amounts are shown in: the user's, or USD when it has no rate. */
  currency: string;
  /** Units of `currency` for one dollar. */
  perDollar: number;
  /** Says that dollars are shown, when the user asked for something else. */
  note: string | null;
  /** Shows an amount of US dollars in `currency`. A missing amount is a dash. */
  format: (dollars: number | null | undefined) => string;
}

const formatters = new Map<string, Intl.NumberFormat>();

/** Shows an amount in the currency that it is already in. */
export function formatAmount(amount: number, currency: string): string {
  const formatter =
    formatters.get(currency) ?? new Intl.NumberFormat(undefined, { style: 'currency', currency });
  formatters.set(currency, formatter);
  return formatter.format(fromCents(toCents(amount)));
}

export function moneyIn(wanted: string, rates: ExchangeRates | null): Money {
  const rate = wanted === 'USD' ? 1 : rates?.perDollar[wanted];
  const currency = rate ? wanted : 'USD';
  const perDollar = rate ?? 1;
  return {
    currency,
    perDollar,
    note: rate ? null : `Shown in US dollars: there is no ${wanted} rate yet.`,
    format: (dollars) =>
      dollars == null
        ? NO_PRICE
        : formatAmount(convert(dollars, { currency, perDollar }), currency),
  };
}

// Release 0.1 had a copy of its own.
onAccountOpened(() =>
  takeAccountEntry('rates', ({ state }: { state: { rates: unknown } }) =>
    seedRead(keyOf(getRates), exchangeRatesSchema.parse(state.rates)),
  ),
);

/** Keeps the rates fresh, which `useMoney` only reads. Mounted once. */
export const useRatesRefresh = (): void => void useApiQuery(getRates);

export function useMoney(): Money {
  const { currency } = useUser();
  const rates = useApiQuery(getRates, undefined, { enabled: false }).data ?? null;
  return useMemo(() => moneyIn(currency, rates), [currency, rates]);
}
