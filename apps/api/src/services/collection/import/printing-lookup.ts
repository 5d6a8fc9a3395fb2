import type { Game } from '@tcscan/contracts/games';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { rowsAsJson, selectionOf, type Selection } from '../../catalog/json-rows';
import { numberKeyOf } from '../../catalog/keys';
import { visibleIn } from '../../catalog/listing';
import { given, giveWay } from '../../catalog/write/batches';

export interface Printing {
  id: string;
  game: Game;
  name: string;
  namesakeKey: string;
  productName: string | null;
  productId: number | null;
  /** Every code and name that a source has for its set, a line each. */
  sets: string;
  number: string;
  numberKey: string;
  artNote: string;
  language: string;
  delisted: boolean;
}

const PRINTING: Selection<Printing> = {
  ...selectionOf(['id', 'game', 'name', 'namesakeKey', 'productName', 'number', 'numberKey']),
  ...selectionOf(['artNote', 'language', 'delisted']),
  productId: 'tcgplayer_id',
  sets: `concat_ws(chr(10), set_name, set_code, feed_set_name, feed_set_code, catalog_set_name,
    catalog_set_code)`,
};

interface NameInGame {
  name: string;
  game: Game;
}

const keyOf = ({ name, game }: NameInGame): string => `${game} ${name}`;

/** Keeps each statement short, since the embedded database runs on the thread that answers scans. */
const KEYS_PER_QUERY = 500;

/** Loads the printings that a file's rows could mean, each once. */
export class PrintingLookup {
  private readonly namesakeKeys = new Map<string, string>();
  private readonly byNamesake = new Map<string, Printing[]>();
  private readonly byNumber = new Map<string, Printing[]>();
  private readonly byProduct = new Map<number, Printing[]>();

  constructor(
    private readonly db: Database,
    private readonly demo: boolean,
  ) {}

  namesakes(wanted: NameInGame): Printing[] {
    return this.byNamesake.get(this.namesakeKeys.get(keyOf(wanted)) ?? '') ?? [];
  }

  numbered(number: string): Printing[] {
    return this.byNumber.get(numberKeyOf(number)) ?? [];
  }

  product(id: number | null): Printing | undefined {
    return id === null ? undefined : this.byProduct.get(id)?.[0];
  }

  async loadNames(names: NameInGame[]): Promise<void> {
    const unknown = new Map(
      names
        .map((name) => [keyOf(name), name] as const)
        .filter(([key]) => !this.namesakeKeys.has(key)),
    );
    if (unknown.size === 0) return;
    const keyed = await rowsAsJson<NameInGame & { key: string }>(
      this.db,
      { name: 'name', game: 'game', key: 'namesake_key(name, game)' },
      given([...unknown.values()], { name: 'text', game: 'text' }),
    );
    const namesakes = new Map(
      keyed.map(({ game, key }) => [keyOf({ game, name: key }), { game, key }]),
    );
    for (const row of keyed)
      this.namesakeKeys.set(keyOf(row), keyOf({ game: row.game, name: row.key }));
    await this.load(
      this.byNamesake,
      [...namesakes.keys()],
      ({ game, namesakeKey }) => keyOf({ game, name: namesakeKey }),
      (keys) => {
        const pairs = keys.flatMap((key) => namesakes.get(key) ?? []);
        return sql`(game, namesake_key) IN (SELECT * FROM ${given(pairs, { game: 'text', key: 'text' })})`;
      },
    );
  }

  loadNumbers(numbers: string[]): Promise<void> {
    const where = (keys: string[]): SQL => isAnyOf(sql`number_key`, keys);
    return this.load(
      this.byNumber,
      numbers.map(numberKeyOf).filter(Boolean),
      (one) => one.numberKey,
      where,
    );
  }

  loadProducts(ids: number[]): Promise<void> {
    const where = (keys: number[]): SQL => isAnyOf(sql`tcgplayer_id`, keys);
    return this.load(this.byProduct, ids, (one) => one.productId ?? 0, where);
  }

  private async load<Key>(
    loaded: Map<Key, Printing[]>,
    keys: Key[],
    keyOfPrinting: (printing: Printing) => Key,
    where: (keys: Key[]) => SQL,
  ): Promise<void> {
    const missing = [...new Set(keys)].filter((key) => !loaded.has(key));
    while (missing.length > 0) {
      const some = missing.splice(0, KEYS_PER_QUERY);
      const source = sql`printings WHERE ${where(some)} AND ${visibleIn(this.demo)}`;
      const printings = await rowsAsJson<Printing>(this.db, PRINTING, source);
      const found = Map.groupBy(printings, keyOfPrinting);
      for (const key of some) loaded.set(key, found.get(key) ?? []);
      await giveWay();
    }
  }
}
