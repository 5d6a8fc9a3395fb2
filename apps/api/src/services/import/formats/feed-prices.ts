import { feedStep, lockGroups } from '../../catalog/write/batches';
import { withCardIds } from '../../catalog/write/cards';
import type { PriceRow } from '../../catalog/write/prices';
import { printingsToPrice, productPrintingId, usualLanguage } from '../../catalog/write/printings';
import type { ImportRun } from '../import-run';
import { requireDollars } from '../reading/currency';
import type { Row } from '../reading/row';
import { priceDateOf, readBatches, Skip, type Format, type OpenFile, type Quote } from './format';

/** This many rows without one price are a failed export, not a market where nothing sells. */
const SUSPICIOUS_GAPS = 10;

export type FeedPrice = Omit<PriceRow, 'printingId'>;

/** The feed has no conditions; its prices are those of Near Mint copies. */
export function readFeedPrice(row: Row, file: OpenFile): FeedPrice | null {
  const variant = row.text('subTypeName');
  if (!variant) return null;
  requireDollars(row);
  const [market, low] = [row.dollars('marketPrice'), row.dollars('lowPrice')];
  return { variant, condition: 'NM', market, low, date: priceDateOf(row, file) };
}

export const quoteOf = (productId: number, price: FeedPrice | null): Quote | null =>
  price && { ...price, printingId: productPrintingId(productId) };

/** Returns a function that writes one file's prices, a batch at a time. */
export function feedPriceWriter(
  file: OpenFile,
  run: ImportRun,
): (prices: PriceRow[]) => Promise<void> {
  let hasPrices = false;
  return async (prices) => {
    hasPrices ||= prices.some(({ market, low }) => market !== null || low !== null);
    if (hasPrices || prices.length < SUSPICIOUS_GAPS)
      return run.writePrices(prices, 'feed', file.report);
    run.report.distrustedGaps += prices.length;
    await withCardIds(run.db, prices);
  };
}

const NO_FINISH = new Skip('without a finish');

export const feedPricesFormat: Format = {
  name: 'TCGCSV prices',
  columns: ['productId', 'subTypeName', 'marketPrice'],
  amounts: ['marketPrice', 'lowPrice'],
  dateColumn: 'date',
  feed: true,
  preview: (row, file) => quoteOf(row.requiredId('productId'), readFeedPrice(row, file)),
  async load(file, run) {
    const read = (row: Row): { productId: number; price: FeedPrice } | Skip => {
      const price = readFeedPrice(row, file);
      return price ? { productId: row.requiredId('productId'), price } : NO_FINISH;
    };
    const write = feedPriceWriter(file, run);
    for await (const batch of readBatches(file, read, ({ productId }) => productId)) {
      await feedStep(run.db, async () => {
        const productIds = batch.map(({ productId }) => productId);
        const printings = await printingsToPrice(run.db, productIds);
        await lockGroups(run.db, [...printings.values()]);
        const prices = batch.flatMap(({ productId, price }) => {
          const printing = printings.get(productId);
          if (printing && printing.language === usualLanguage(printing.game))
            return { ...price, printingId: printing.id };
          if (!printing) file.report.awaitedIds.add(productPrintingId(productId));
          file.report.skipped.add(
            printing ? 'in another language' : 'sealed or not in the catalog',
          );
          return [];
        });
        await write(prices);
      });
    }
  },
};
