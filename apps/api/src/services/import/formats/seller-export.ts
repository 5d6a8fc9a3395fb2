import { CONDITION_NAMES } from '@tcscan/contracts/cards';
import { numberKeyOf, productKeyOf } from '../../catalog/keys';
import { writeStep } from '../../catalog/write/batches';
import { cardsOf, findVariant, PLAIN_VARIANT } from '../../catalog/write/cards';
import type { PriceRow } from '../../catalog/write/prices';
import { usualLanguage } from '../../catalog/write/printings';
import { ProductFinder, type ProductDescription } from '../matching/product-finder';
import { requireDollars } from '../reading/currency';
import { parseProductName } from '../reading/product-names';
import type { Row } from '../reading/row';
import { conditionNamed, gameNamed, parseLanguage } from '../reading/vocabulary';
import { BadRow } from '../report';
import { OTHER_GAME, priceDateOf, readBatches, Skip, type Format, type OpenFile } from './format';

/** One cell packs condition, finish and language: "Near Mint Foil - Japanese". */
const PACKED = new RegExp(
  `^(${Object.values(CONDITION_NAMES).join('|')}|Unopened)\\b ?(.*?)(?: ?- (.+))?$`,
  'i',
);

const SEALED = new Skip('sealed goods');
const UNPRICED = new Skip('without a price');

interface Offer extends ProductDescription {
  language: string;
  price: Omit<PriceRow, 'printingId'>;
}

function readOffer(row: Row, file: OpenFile): Offer | Skip {
  const game = gameNamed(row.required('Product Line'));
  if (!game) return OTHER_GAME;
  requireDollars(row);
  const packed = row.required('Condition');
  const [, grade, finish, language] = PACKED.exec(packed) ?? [];
  if (!grade) throw new BadRow(`Condition: "${packed}" is not a condition.`);
  const condition = conditionNamed(grade);
  if (!condition) return SEALED;
  const [market, low] = [row.dollars('TCG Market Price'), row.dollars('TCG Low Price')];
  if (market === null && low === null) return UNPRICED;

  const number = row.collectorNumber('Number');
  const product = parseProductName(game, row.required('Product Name'), number, row.text('Rarity'));
  return {
    game,
    setName: row.required('Set Name'),
    numberKey: numberKeyOf(number),
    productKey: productKeyOf(product.name, product.artNote),
    language: language ? parseLanguage(language) : usualLanguage(game),
    price: {
      variant: finish || PLAIN_VARIANT,
      condition,
      market,
      low,
      date: priceDateOf(row, file),
    },
  };
}

/** Prices the cards that the catalog has, and creates none. Its own id is a SKU, of no use here. */
export const sellerExportFormat: Format = {
  name: 'seller export',
  columns: ['Product Line', 'Set Name', 'Product Name', 'Number', 'Condition', 'TCG Market Price'],
  amounts: ['TCG Market Price', 'TCG Low Price'],
  dateColumn: 'date',
  preview(row, file) {
    const offer = readOffer(row, file);
    return offer instanceof Skip ? offer : { ...offer.price, product: offer };
  },
  async load(file, run) {
    const { report } = file;
    const finder = new ProductFinder(run.db);
    for await (const batch of readBatches(file, (row) => readOffer(row, file))) {
      const matched: PriceRow[] = [];
      for (const offer of batch) {
        const found = await finder.find(offer);
        const ids = found.flatMap(({ id, language }) => (language === offer.language ? id : []));
        const [printingId] = ids;
        if (printingId && ids.length === 1) matched.push({ ...offer.price, printingId });
        else if (ids.length > 1)
          report.reject(
            offer.place,
            `it could be any of ${ids.sort().join(', ')}, so none was priced.`,
          );
        else report.skipped.add(found.length > 0 ? 'in another language' : 'not in the catalog');
      }
      await writeStep(run.db, async () => {
        const cards = await cardsOf(
          run.db,
          matched.map(({ printingId }) => printingId),
        );
        const prices = matched.filter((row) => findVariant(cards.get(row.printingId), row.variant));
        report.skipped.add('in a finish that the catalog lacks', matched.length - prices.length);
        report.awaitsCards ||= prices.length < batch.length;
        await run.writePrices('seller', [report, prices]);
      });
    }
  },
};
