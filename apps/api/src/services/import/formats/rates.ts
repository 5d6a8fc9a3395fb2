import { sql } from 'drizzle-orm';
import { given, inBatches, lastOfEach, writeStep } from '../../catalog/write/batches';
import { notInFuture } from '../reading/dates';
import type { Row } from '../reading/row';
import { readBatches, type Format } from './format';

const CURRENCIES = Intl.supportedValuesOf('currency').filter(
  (code) => code !== 'USD' && code !== 'EUR',
);

interface Rate {
  date: string;
  currency: string;
  perDollar: number;
}

/** The bank quotes every currency per euro, and the euro not at all. */
function readDay(row: Row): { rates: Rate[] } {
  const date = notInFuture(row.present('Date', row.day('Date')));
  const dollarsPerEuro = row.present('USD', row.rate('USD'));
  const rates = [{ date, currency: 'EUR', perDollar: 1 / dollarsPerEuro }];
  for (const currency of CURRENCIES) {
    const perEuro = row.has(currency) && row.rate(currency);
    if (perEuro) rates.push({ date, currency, perDollar: perEuro / dollarsPerEuro });
  }
  return { rates };
}

export const ratesFormat: Format = {
  name: 'exchange rates',
  columns: ['Date', 'USD', ['JPY', 'GBP', 'CHF', 'CAD', 'AUD']],
  dateColumn: 'Date',
  async load(file, { db }) {
    for await (const days of readBatches(file, readDay)) {
      for await (const batch of inBatches(days.flatMap(({ rates }) => rates))) {
        const rates = lastOfEach(batch, ({ date, currency }) => date + currency);
        await writeStep(db, () =>
          db.rows(sql`
            INSERT INTO exchange_rates (date, currency, per_dollar)
            SELECT * FROM ${given(rates, { date: 'date', currency: 'text', perDollar: 'float8' })}
            ON CONFLICT (date, currency) DO UPDATE SET per_dollar = excluded.per_dollar
            WHERE exchange_rates.per_dollar <> excluded.per_dollar`),
        );
      }
    }
  },
};
