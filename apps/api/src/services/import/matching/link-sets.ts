import type { Game } from '@tcscan/contracts/games';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { productGroups } from '../../../db/schema';
import { groupSetKey, textKeyOf } from '../../catalog/keys';
import type { ProductGroup } from '../../catalog/write/products';
import { SetDirectory, withoutSeriesCode } from './set-names';
import { relabel, slicesOf, type SetLabel, type Slice } from './set-slices';

type Wording = Pick<SetLabel, 'setCode' | 'setName'>;

const sizeOf = (slices: Slice[]): number => slices.reduce((sum, { size }) => sum + size, 0);

/** What most of these rows call their set. */
function wordingOf(slices: Slice[]): Wording {
  const commonest = (field: 'catalogSetCode' | 'catalogSetName'): string =>
    [
      ...Map.groupBy(
        slices.filter((slice) => slice[field]),
        (slice) => slice[field],
      ),
    ].sort(
      ([a, withA], [b, withB]) => sizeOf(withB) - sizeOf(withA) || a.localeCompare(b),
    )[0]?.[0] ?? '';
  return { setCode: commonest('catalogSetCode'), setName: commonest('catalogSetName') };
}

/** The group that holds most of the products which a catalog set's rows name. */
function groupByProducts(slices: Slice[]): number | undefined {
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
    const { setName, setCode } = wordingOf(slices);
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

/** Tells a slice's catalog set. Rows that give only a name are in the set that gives it with a code. */
function catalogSetFinder(slices: Slice[]): (slice: Slice) => string {
  const coded = new SetDirectory<string>();
  for (const { catalogSet, catalogSetName } of slices)
    if (catalogSet?.startsWith('code-')) coded.add(catalogSetName, catalogSet);
  return ({ catalogSet, catalogSetName }) =>
    (catalogSet?.startsWith('name-') ? coded.only(catalogSetName) : undefined) ?? catalogSet ?? '';
}

function isSameSet({ setCode, setName }: Wording, group: ProductGroup): boolean {
  const short = (name: string): string =>
    textKeyOf(withoutSeriesCode(name).replace(/( Base)? Set$/i, ''));
  return (
    (setName !== '' && short(setName) === short(group.name)) ||
    (setCode !== '' && textKeyOf(setCode) === textKeyOf(group.code))
  );
}

/**
 * The one code and name that a group's printings show. The catalog's wins where it surely means
 * the whole group: a few rows of "Base" must not rename "Deck Exclusives", where their products are.
 */
function wordingOfGroup(group: ProductGroup, members: Slice[], ownSets: Slice[][]): Wording {
  const [only, ...others] = ownSets;
  const rows = members.filter(({ catalogSet }) => catalogSet !== null);
  const ours = wordingOf(only && others.length === 0 ? only : rows);
  const wins =
    !group.name ||
    (only &&
      others.length === 0 &&
      (isSameSet(ours, group) || sizeOf(rows) * 2 >= sizeOf(members)));
  return {
    setCode: (wins && ours.setCode) || group.code || ours.setCode,
    setName: (wins && ours.setName) || group.name || group.guessedName,
  };
}

/**
 * Gives all printings of one set the same key, code and name, whichever file they came from.
 * Resolves to the sets where a catalog row may be an unclaimed product.
 */
export async function linkSets(db: Database, game: Game): Promise<string[]> {
  const slices = await slicesOf(db, game);
  const groups = await db.select().from(productGroups).where(eq(productGroups.game, game));
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const setOf = catalogSetFinder(slices);
  const sets = Map.groupBy(slices.filter(setOf), setOf);
  const matches = matchGroups(sets, groups);
  const setsByGroup = Map.groupBy(sets, ([catalogSet]) => matches.get(catalogSet));

  const [withLooseRows, withFreeProducts] = [new Set<string>(), new Set<string>()];
  const groupOf = (slice: Slice): ProductGroup | undefined =>
    groupsById.get(slice.groupId ?? matches.get(setOf(slice)) ?? 0);
  for (const [group, members] of Map.groupBy(slices, groupOf)) {
    const ownSets = (setsByGroup.get(group?.id) ?? []).map(([, set]) => set);
    const wording = group && wordingOfGroup(group, members, ownSets);
    const datedRow = members.find((slice) => slice.catalogSet !== null && slice.releaseDate);
    for (const slice of members) {
      const isRow = slice.catalogSet !== null;
      const label: SetLabel = {
        setKey: group ? groupSetKey(group.id) : setOf(slice) || slice.setKey,
        setCode: wording?.setCode ?? (isRow ? slice.catalogSetCode : slice.setCode),
        setName: wording?.setName ?? (isRow ? slice.catalogSetName : slice.setName),
        feedSetCode: group?.code ?? '',
        feedSetName: group?.name ?? '',
        releaseDate:
          isRow || !group
            ? (slice.releaseDate ?? group?.releaseDate ?? null)
            : ((group.name ? null : datedRow?.releaseDate) ?? group.releaseDate),
      };
      await relabel(db, game, slice, label);
      if (slice.loose > 0) withLooseRows.add(label.setKey);
      if (!isRow) withFreeProducts.add(label.setKey);
    }
  }
  return [...withLooseRows.intersection(withFreeProducts)];
}
