import type { SeenSlab } from '@tcscan/contracts/seen';
import type { ShownPrice } from '@tcscan/contracts/ticket-reports';
import { day, dollars } from '../../lib/format';

export const describeSlab = ({ company, grade, cert }: SeenSlab): string =>
  [company ?? 'Slab', grade, cert && `no. ${cert}`].filter(Boolean).join(' ');

/** "LP $7.00 (seen as €6.44), estimated, 3 Feb 2026" */
export function describePrice({
  condition,
  market,
  date,
  estimated,
  converted,
  copy,
}: ShownPrice): string {
  const state = copy?.slab ? describeSlab(copy.slab) : condition;
  const seenAs =
    converted &&
    ` (seen as ${converted.amount.toLocaleString('en', { style: 'currency', currency: converted.currency })})`;
  return [
    `${state} ${market === null ? 'no price' : dollars(market)}${seenAs ?? ''}`,
    copy?.language && `copy in ${copy.language.toUpperCase()}`,
    copy?.unlistedVariant,
    estimated && 'estimated',
    date && day(date),
  ]
    .filter(Boolean)
    .join(', ');
}
