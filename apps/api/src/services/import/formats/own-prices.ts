import { CONDITIONS } from '@tcscan/contracts/cards';
import { writeStep } from '../../catalog/write/batches';
import { cardsOf } from '../../catalog/write/cards';
import type { PriceRow } from '../../catalog/write/prices';
import { withPrintings } from '../matching/printing-ids';
import { requireDollars } from '../reading/currency';
import type { Row } from '../reading/row';
import { conditionNamed } from '../reading/vocabulary';
import { BadRow } from '../report';
import { priceDateOf, readBatches, type Format, type OpenFile } from './format';

function readPrice(row: Row, file: OpenFile): PriceRow {
  requireDollars(row);
  const written = row.required('condition');
  const condition = conditionNamed(written);
  if (!condition)
    throw new BadRow(`condition: "${written}" is not one of ${CONDITIONS.join(', ')}.`);
  return {
    printingId: row.required('printingId'),
    variant: row.text('variant'),
    condition,
    market: row.dollars('market'),
    low: row.dollars('low'),
    date: priceDateOf(row, file),
  };
}

export const ownPricesFormat: Format = {
  name: 'prices',
  columns: ['printingId', 'variant', 'condition', 'market'],
  amounts: ['market', 'low'],
  dateColumn: 'date',
  preview: readPrice,
  async load(file, run) {
    const { db } = run;
    const read = (row: Row): PriceRow => readPrice(row, file);
    for await (const batch of readBatches(file, read, ({ printingId }) => printingId)) {
      await writeStep(db, async () => {
        const known = await withPrintings(db, batch, file.report);
        const { named = [], unnamed = [] } = Object.groupBy(known, ({ variant }) =>
          variant ? 'named' : 'unnamed',
        );
        await run.writePrices('own', [file.report, named]);
        if (unnamed.length === 0) return;

        const cards = await cardsOf(
          db,
          unnamed.map(({ printingId }) => printingId),
        );
        const ofOnlyVariant = unnamed.flatMap((price) => {
          const variants = cards.get(price.printingId)?.map(({ variant }) => variant) ?? [];
          const [variant] = variants;
          if (variant && variants.length === 1) return { ...price, variant };
          file.report.reject(
            price.place,
            `variant is empty, and could be ${variants.sort().join(' or ')}.`,
          );
          return [];
        });
        await run.writePrices('own', [file.report, ofOnlyVariant]);
      });
    }
  },
};
