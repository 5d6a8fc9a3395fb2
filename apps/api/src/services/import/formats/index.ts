import { columnKeyOf } from '../reading/row';
import { catalogFormat } from './catalog';
import { feedGroupsFormat } from './feed-groups';
import { feedPricesFormat } from './feed-prices';
import { feedProductsFormat } from './feed-products';
import type { Format } from './format';
import { gradedSalesFormat } from './graded-sales';
import { ownPricesFormat } from './own-prices';
import { ratesFormat } from './rates';
import { sellerExportFormat } from './seller-export';

/** In the order in which an import takes them: each may need what the earlier ones bring. */
export const FORMATS: Format[] = [
  feedGroupsFormat,
  catalogFormat,
  feedProductsFormat,
  feedPricesFormat,
  ownPricesFormat,
  sellerExportFormat,
  gradedSalesFormat,
  ratesFormat,
];

/** The columns of `format` that a header lacks. */
export function missingColumns(format: Format, header: string[]): string[] {
  return format.columns
    .map((names) => [names].flat())
    .filter((names) => !names.some((name) => header.includes(columnKeyOf(name))))
    .flatMap((names) => names.slice(0, 1));
}
