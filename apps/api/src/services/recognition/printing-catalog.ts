import { NameIndex } from '@tcscan/vision/printing/name-index';
import type { CardName, Catalog, Printing, SearchScope } from '@tcscan/vision/types';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/paging';
import { cards, pictures, printings } from '../../db/schema';

/** Short statements leave the embedded database's thread free between them. */
const NAMES_PAGE = 5000;
/** A set grows only in the days around its release. */
const SET_SIZES = { max: 20_000, ttl: 600_000 };
/** With fewer of a set's numbers, the highest one says nothing of its printed total. */
const WHOLE_SET = 0.8;

type Row = Omit<Printing, 'setSize'> & { setKey: string };

const FIELDS = {
  id: printings.id,
  game: printings.game,
  name: printings.name,
  namesakeKey: printings.namesakeKey,
  setKey: printings.setKey,
  setCode: printings.setCode,
  setName: printings.setName,
  number: printings.number,
  artNote: printings.artNote,
  language: printings.language,
  releaseDate: printings.releaseDate,
  feedSetCode: printings.feedSetCode,
  productName: printings.productName,
  productNumber: printings.productNumber,
  delisted: printings.delisted,
  variants: sql`ARRAY(SELECT variant FROM ${cards} WHERE printing_id = printings.id)`,
  pictureIds: sql`ARRAY(SELECT id FROM ${pictures} WHERE printing_id = printings.id ORDER BY face)`,
} satisfies Record<keyof Row, unknown>;

// One JSON value reads many times faster than a row for each of a basic land's printings.
const asJson = sql<Row[] | null>`json_agg(json_build_object(${sql.join(
  Object.entries(FIELDS).map(([name, field]) => sql`${sql.raw(`'${name}'`)}, ${field}`),
  sql`, `,
)}) ORDER BY ${printings.releaseDate} DESC NULLS LAST, ${printings.id})`;

/** Answers the scan workers' questions about printings, pictured or not. */
export class PrintingCatalog implements Catalog {
  private readonly names = new NameIndex();
  private readonly sampleNames = new NameIndex();
  private namedUpTo = 0;
  private readonly oneAtATime = pLimit(1);
  private readonly setSizes = new LRUCache<string, number>(SET_SIZES);

  constructor(private readonly db: Database) {}

  relatives(pictureIds: number[]): Promise<Printing[]> {
    return this.where(sql`(${printings.game}, ${printings.namesakeKey}, ${printings.sample}) IN (
      SELECT owner.game, owner.namesake_key, owner.sample
      FROM ${pictures} JOIN ${printings} owner ON owner.id = ${pictures.printingId}
      WHERE ${isAnyOf(pictures.id, pictureIds)})`);
  }

  named({ game, namesakeKey }: CardName, { includeSamples }: SearchScope): Promise<Printing[]> {
    const real = includeSamples ? undefined : eq(printings.sample, false);
    return this.where(
      and(sql`${printings.game} = ${game}`, eq(printings.namesakeKey, namesakeKey), real),
    );
  }

  async namesLike(texts: string[], { game, includeSamples }: SearchScope): Promise<CardName[]> {
    await this.loadNames();
    const indexes = includeSamples ? [this.names, this.sampleNames] : [this.names];
    return [
      ...new Set(indexes.flatMap((index) => texts.flatMap((text) => index.like(text, game)))),
    ];
  }

  /** Adds the names of the printings that are new since the last call. */
  loadNames(): Promise<void> {
    return this.oneAtATime(async () => {
      while (await this.loadPageOfNames()) await Bun.sleep(0);
    });
  }

  private async loadPageOfNames(): Promise<boolean> {
    const { ordinal, game, namesakeKey, sample } = printings;
    const page = this.db
      .select({ ordinal, game, namesakeKey, sample })
      .from(printings)
      .where(gt(ordinal, this.namedUpTo))
      .orderBy(ordinal)
      .limit(NAMES_PAGE)
      .as('page');
    const [row] = await this.db
      .select({
        last: sql<number | null>`max(${page.ordinal})`,
        names: sql<
          [string, string, boolean][] | null
        >`json_agg(json_build_array(${page.game}, ${page.namesakeKey}, ${page.sample}))`,
      })
      .from(page);
    for (const [game, namesakeKey, sample] of row?.names ?? []) {
      (sample ? this.sampleNames : this.names).add({ game, namesakeKey });
    }
    this.namedUpTo = row?.last ?? this.namedUpTo;
    return row?.names?.length === NAMES_PAGE;
  }

  private async where(condition: SQL | undefined): Promise<Printing[]> {
    const [found] = await this.db.select({ rows: asJson }).from(printings).where(condition);
    const rows = found?.rows ?? [];
    // Only a bare number stands before a total that the catalog does not give.
    await this.measureSets(
      rows.filter(({ number, productNumber }) => /^\d+$/.test(productNumber ?? number)),
    );
    return rows.map(({ setKey, ...row }) => ({
      ...row,
      setSize: this.setSizes.get(`${row.game} ${setKey}`) || null,
    }));
  }

  private async measureSets(rows: Row[]): Promise<void> {
    const unknown = rows.filter(
      ({ game, setKey }) => setKey && !this.setSizes.has(`${game} ${setKey}`),
    );
    for (const [game, ofGame] of Map.groupBy(unknown, (row) => row.game)) {
      const sets = await this.db
        .select({
          setKey: printings.setKey,
          highest: sql<number>`max(${printings.numberKey}::int)`,
          numbers: sql<number>`count(*)::int`,
        })
        .from(printings)
        .where(
          and(
            sql`${printings.game} = ${game}`,
            isAnyOf(
              printings.setKey,
              ofGame.map(({ setKey }) => setKey),
            ),
            sql`${printings.numberKey} ~ '^[0-9]{1,3}$'`,
          ),
        )
        .groupBy(printings.setKey);
      for (const { setKey } of ofGame) this.setSizes.set(`${game} ${setKey}`, 0);
      for (const { setKey, highest, numbers } of sets) {
        if (numbers >= WHOLE_SET * highest) this.setSizes.set(`${game} ${setKey}`, highest);
      }
    }
  }
}
