import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../db/database';
import { frontNameOf, groupSetKey, productKeyOf } from '../../catalog/keys';
import { giveWay } from '../../catalog/write/batches';
import { printingsOfSet, type Printing } from '../../catalog/write/printings';
import { SetDirectory, withoutSeriesCode } from './set-names';

const PRINTINGS_KEPT = 200_000;

export interface ProductDescription {
  game: Game;
  setName: string;
  numberKey: string;
  productKey: string;
}

type Found = Pick<Printing, 'id' | 'language' | 'numberKey'>;

/** The marketplace's wording where the feed has given it; otherwise the catalog's, both ways. */
function keysOf({ productKey, name, artNote }: Printing): Set<string> {
  const names = productKey ? [] : [name, frontNameOf(name)];
  return new Set([productKey ?? [], names.map((one) => productKeyOf(one, artNote))].flat());
}

/** Finds printings by game, set name, product name and number, for files that carry no usable id. */
export class ProductFinder {
  private readonly directories = new Map<Game, SetDirectory<string>>();
  private readonly sets = new LRUCache<string, Map<string, Found[]>>({
    maxSize: PRINTINGS_KEPT,
    sizeCalculation: (products) => products.size + 1,
  });

  constructor(private readonly db: Database) {}

  async find({ game, setName, numberKey, productKey }: ProductDescription): Promise<Found[]> {
    const directory = this.directories.get(game) ?? (await this.loadDirectory(game));
    const exact = directory.all(setName);
    const named: Found[] = [];
    for (const setKey of exact.length > 0 ? exact : directory.all(withoutSeriesCode(setName))) {
      const set = this.sets.get(game + setKey) ?? (await this.loadSet(game, setKey));
      named.push(...(set.get(productKey) ?? []));
    }
    // Old sets have no numbers, and one side or the other may have made them up or left them out.
    return named.filter((found) => !numberKey || !found.numberKey || found.numberKey === numberKey);
  }

  private async loadDirectory(game: Game): Promise<SetDirectory<string>> {
    const rows = await this.db.rows<{ name: string; key: string | null; groupId: number }>(sql`
      SELECT DISTINCT set_name AS name, set_key AS key, 0 AS "groupId"
      FROM printings WHERE game = ${game} AND NOT sample
      UNION ALL SELECT name, NULL, id FROM product_groups WHERE game = ${game}`);
    const directory = new SetDirectory<string>();
    for (const { name, key, groupId } of rows) directory.add(name, key ?? groupSetKey(groupId));
    this.directories.set(game, directory);
    return directory;
  }

  private async loadSet(game: Game, setKey: string): Promise<Map<string, Found[]>> {
    const products = new Map<string, Found[]>();
    for (const printing of await printingsOfSet(this.db, game, setKey)) {
      const { id, language, numberKey } = printing;
      for (const key of keysOf(printing))
        products.set(key, [...(products.get(key) ?? []), { id, language, numberKey }]);
    }
    this.sets.set(game + setKey, products);
    await giveWay();
    return products;
  }
}
