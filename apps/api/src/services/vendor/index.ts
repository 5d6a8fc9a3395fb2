import type { Database } from '../../db/database';
import type { CardReader } from '../catalog/card-reader';
import { Deals } from './deals';
import { LotReader } from './lot-reader';
import { Lots } from './lots';
import { Shows } from './shows';
import { Stock } from './stock';

export function createVendor(db: Database, cards: CardReader) {
  const shows = new Shows(db);
  const stock = new Stock(db, cards);
  const deals = new Deals(db, cards, stock, shows);
  const lotReader = new LotReader(db, cards);
  return { deals, lotReader, lots: new Lots(db, cards, lotReader, deals), shows, stock };
}
