import { lockGroups } from '../../catalog/write/batches';
import { withCardIds } from '../../catalog/write/cards';
import type { PriceRow } from '../../catalog/write/prices';
import { printingsToPrice, productPrintingId, usualLanguage } from '../../catalog/write/printings';
import type { ImportRun } from '../import-run';
import { requireDollars } from '../reading/currency';
import type { Row } from '../reading/row';
import type { FileReport } from '../report';
import { loadInSteps } from './feed-steps';
import { priceDateOf, Skip, type FeedPrice, type Format, type OpenFile } from './format';

/** This many rows without one price are a failed export, not a market where nothing sells. */
const SUSPICIOUS_GAPS = 10;

/** The feed has no conditions; its prices are those of Near Mint copies. */
export function readFeedPrice(row: Row, file: OpenFile): FeedPrice | null {
  const variant = row.text('subTypeName');
  if (!variant) return null;
  requireDollars(row);
  const [market, low] = [row.dollars('marketPrice'), row.dollars('lowPrice')];
  return { variant, condition: 'NM', market, low, date: priceDateOf(row, file) };
}

/** Returns a function that writes some files' prices, a step at a time. */
export function feedPriceWriter(
  run: ImportRun,
): (prices: (PriceRow & { file: OpenFile })[]) => Promise<void> {
  const withPrices = new Set<OpenFile>();
  return async (prices) => {
    const trusted: [FileReport, PriceRow[]][] = [];
    for (const [file, rows] of Map.groupBy(prices, (price) => price.file)) {
      if (rows.some(({ market, low }) => market !== null || low !== null)) withPrices.add(file);
      if (withPrices.has(file) || rows.length < SUSPICIOUS_GAPS) trusted.push([file.report, rows]);
      else {
        run.report.distrustedGaps += rows.length;
        await withCardIds(run.db, rows);
      }
    }
    await run.writePrices('feed', ...trusted);
  };
}

const NO_FINISH = new Skip('without a finish');

interface PricedProduct {
  productId: number;
  price: FeedPrice;
}

function readPricedProduct(row: Row, file: OpenFile): PricedProduct | Skip {
  const price = readFeedPrice(row, file);
  return price ? { productId: row.requiredId('productId'), price } : NO_FINISH;
}

export const feedPricesFormat: Format = {
  name: 'TCGCSV prices',
  columns: ['productId', 'subTypeName', 'marketPrice'],
  amounts: ['marketPrice', 'lowPrice'],
  dateColumn: 'date',
  feed: true,
  reader: () => readPricedProduct,
  loadTogether(files, run) {
    const writePrices = feedPriceWriter(run);
    return loadInSteps<PricedProduct>(files, run, {
      reader: () => readPricedProduct,
      subjectsOf: ({ productId }) => [productId],
      async write({ rows }) {
        const productIds = rows.map(({ productId }) => productId);
        const printings = await printingsToPrice(run.db, productIds);
        await lockGroups(run.db, [...printings.values()]);
        const prices = rows.flatMap(({ productId, price, file }) => {
          const printing = printings.get(productId);
          if (printing && printing.language === usualLanguage(printing.game))
            return { ...price, printingId: printing.id, file };
          if (!printing) file.report.awaitedIds.add(productPrintingId(productId));
          file.report.skipped.add(
            printing ? 'in another language' : 'sealed or not in the catalog',
          );
          return [];
        });
        await writePrices(prices);
      },
    });
  },
};
