import type { Game } from '@tcscan/contracts/games';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { productGroups } from '../../../db/schema';
import { groupSetKey } from '../../catalog/keys';
import { writeStep } from '../../catalog/write/batches';
import type { ProductGroup } from '../../catalog/write/products';
import { SetDirectory, withoutSeriesCode } from './set-names';

interface SetLabel {
  setKey: string;
  setCode: string;
  setName: string;
  releaseDate: string | null;
}

/** Printings that say just the same about their set. */
interface Slice extends SetLabel {
  catalogSet: string | null;
  groupId: number | null;
  size: number;
  /** How many of them are catalog rows that name no product. */
  loose: number;
}

function slicesOf(db: Database, game: Game): Promise<Slice[]> {
  return db.rows<Slice>(sql`
    SELECT set_key AS "setKey", set_code AS "setCode", set_name AS "setName",
      release_date::text AS "releaseDate", catalog_set AS "catalogSet", group_id AS "groupId",
      count(*)::int AS size, (count(*) - count(tcgplayer_id))::int AS loose
    FROM printings WHERE game = ${game} AND NOT sample
    GROUP BY set_key, set_code, set_name, release_date, catalog_set, group_id
    ORDER BY size DESC, set_name, set_code`);
}

/** The group that holds most of the products which a catalog set's rows name. */
function groupByProducts(slices: Slice[]): number | undefined {
  const sizeOf = (some: Slice[]): number => some.reduce((sum, { size }) => sum + size, 0);
  const linked = slices.filter(({ groupId }) => groupId !== null);
  for (const [groupId, same] of Map.groupBy(linked, (slice) => slice.groupId as number))
    if (sizeOf(same) * 2 > sizeOf(linked)) return groupId;
}

/** For each catalog set, the feed's group that it is: by shared products, else name, else code. */
function matchGroups(sets: Map<string, Slice[]>, groups: ProductGroup[]): Map<string, number> {
  const directory = (): SetDirectory<number> => new SetDirectory();
  const [names, shortNames, codes, guesses] = [directory(), directory(), directory(), directory()];
  for (const { id, name, code, guessedName } of groups) {
    names.add(name, id);
    shortNames.add(withoutSeriesCode(name), id);
    codes.add(code, id);
    if (!name) guesses.add(guessedName, id);
  }
  const matches = new Map<string, number>();
  for (const [catalogSet, slices] of sets) {
    const { setName = '', setCode = '' } = slices[0] ?? {};
    const groupId =
      groupByProducts(slices) ??
      names.only(setName) ??
      shortNames.only(setName) ??
      codes.only(setCode) ??
      guesses.only(setName);
    if (groupId !== undefined) matches.set(catalogSet, groupId);
  }
  return matches;
}

/** Slices by catalog set. Rows that give only a name are in the set that gives it with a code. */
function catalogSetsOf(slices: Slice[]): {
  sets: Map<string, Slice[]>;
  setOf(slice: Slice): string;
} {
  const coded = new SetDirectory<string>();
  for (const { catalogSet, setName } of slices)
    if (catalogSet?.startsWith('code-')) coded.add(setName, catalogSet);
  const setOf = ({ catalogSet, setName }: Slice): string =>
    (catalogSet?.startsWith('name-') ? coded.only(setName) : undefined) ?? catalogSet ?? '';
  return { sets: Map.groupBy(slices.filter(setOf), setOf), setOf };
}

function labelFor(slice: Slice, group: ProductGroup, inCatalog: Slice | undefined): SetLabel {
  const setKey = groupSetKey(group.id);
  if (slice.catalogSet === null) {
    // Until a groups file names the set, its products borrow the catalog's name for it.
    const known = group.name ? undefined : inCatalog;
    return {
      setKey,
      setCode: known?.setCode ?? group.code,
      setName: group.name || known?.setName || group.guessedName,
      releaseDate: known?.releaseDate ?? group.releaseDate,
    };
  }
  return {
    setKey,
    setCode: slice.setCode || group.code,
    setName: slice.setName || group.name,
    releaseDate: slice.releaseDate ?? group.releaseDate,
  };
}

async function relabel(db: Database, game: Game, slice: Slice, label: SetLabel): Promise<void> {
  const { setKey, setCode, setName, releaseDate } = label;
  if (
    Object.entries({ setKey, setCode, setName, releaseDate }).every(
      ([field, value]) => slice[field as keyof SetLabel] === value,
    )
  )
    return;
  await writeStep(db, () =>
    db.rows(sql`
      UPDATE printings
      SET set_key = ${setKey}, set_code = ${setCode}, set_name = ${setName}, release_date = ${releaseDate}
      WHERE (game, set_key, set_code, set_name) = (${game}, ${slice.setKey}, ${slice.setCode}, ${slice.setName})
        AND NOT sample
        AND (release_date, catalog_set, group_id) IS NOT DISTINCT FROM
          (${slice.releaseDate}::date, ${slice.catalogSet}::text, ${slice.groupId}::int)`),
  );
}

/**
 * Gives all printings of one set the same key, whichever file they came from, and fills in what
 * they do not say about it. Resolves to the sets where a catalog row may be an unclaimed product.
 */
export async function linkSets(db: Database, game: Game): Promise<string[]> {
  const slices = await slicesOf(db, game);
  const groups = await db.select().from(productGroups).where(eq(productGroups.game, game));
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const { sets, setOf } = catalogSetsOf(slices);
  const matches = matchGroups(sets, groups);
  const inCatalog = new Map([...matches].reverse().map(([set, id]) => [id, sets.get(set)?.[0]]));

  const [withLooseRows, withFreeProducts] = [new Set<string>(), new Set<string>()];
  for (const slice of slices) {
    const group = groupsById.get(slice.groupId ?? matches.get(setOf(slice)) ?? 0);
    const label = group
      ? labelFor(slice, group, inCatalog.get(group.id))
      : { ...slice, setKey: setOf(slice) || slice.setKey };
    await relabel(db, game, slice, label);
    if (slice.loose > 0) withLooseRows.add(label.setKey);
    if (slice.catalogSet === null) withFreeProducts.add(label.setKey);
  }
  return [...withLooseRows.intersection(withFreeProducts)];
}
