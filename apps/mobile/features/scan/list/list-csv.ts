import { unparse } from 'papaparse';
import { priceAt } from '@/features/cards/describe';
import { variantOf } from '@/features/cards/describe-copy';
import { isCounted, valueOfScanned, type Scanned, type Settled } from '@/features/scanned';
import type { Money } from '@/lib/money';

function lineOf(record: Settled, money: Money): Record<string, unknown> {
  const { chosen, copy, quantity } = record;
  const { card } = chosen;
  const { market, source, estimated } = valueOfScanned(record, money);
  const price = priceAt(chosen.prices, source === 'price' ? copy.condition : 'NM');
  return {
    cardId: card.id,
    game: card.game,
    name: card.name,
    setCode: card.setCode,
    setName: card.setName,
    number: card.number,
    variant: variantOf(card, copy),
    language: copy.language ?? card.language,
    condition: copy.slab ? null : copy.condition,
    gradeCompany: copy.slab?.company,
    grade: copy.slab?.grade,
    cert: copy.slab?.cert,
    quantity,
    marketValue: market,
    currency: money.currency,
    estimated,
    priceDate: copy.slab ? chosen.slabValue?.soldOn[0] : price?.date,
    scannedAt: new Date(record.scannedAt).toISOString(),
  };
}

/** The counted cards, oldest first. `marketValue` is of one copy. */
export function csvOf(records: Scanned[], money: Money): string {
  const lines = records.filter(isCounted).map((record) => lineOf(record, money));
  // Without the mark at its start, Excel reads the file in the system's old code page.
  // Every text is quoted, so that one that splits at semicolons finds no formula after them.
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return `\ufeff${unparse(lines.reverse(), { escapeFormulae: true, quotes })}\r\n`;
}
