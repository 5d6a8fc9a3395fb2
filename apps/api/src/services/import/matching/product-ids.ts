import { GAME_NAMES } from '@tcscan/contracts/games';
import { writeStep } from '../../catalog/write/batches';
import type { CatalogRow } from '../../catalog/write/catalog-rows';
import {
  mergePrintings,
  releaseProduct,
  renamePrintings,
  type Merger,
} from '../../catalog/write/merge';
import { pricedAmong } from '../../catalog/write/prices';
import { printingsBy, type Printing } from '../../catalog/write/printings';
import type { Move } from '../../catalog/write/references';
import type { Placed } from '../formats/format';
import type { ImportRun } from '../import-run';
import { nameOfLanguage } from '../reading/vocabulary';
import type { FileReport } from '../report';

type Claim = Placed<CatalogRow> & { tcgplayerId: number };

export const MERGE_WOULD_LOSE = 'a user has a different record of each, and one would be lost';

/** The claims' stored printings, after those that now name another product have let go of theirs. */
async function afterCorrections(
  claims: Claim[],
  { db }: ImportRun,
): Promise<Map<string, Printing>> {
  const ids = claims.map(({ id }) => id);
  const stored = await printingsBy(db, 'id', ids);
  const corrected = claims.flatMap(({ id, tcgplayerId }) => {
    const row = stored.get(id);
    return row?.tcgplayerId && row.tcgplayerId !== tcgplayerId ? row : [];
  });
  if (corrected.length === 0) return stored;
  for (const row of corrected) await writeStep(db, () => releaseProduct(db, row));
  return printingsBy(db, 'id', ids);
}

/**
 * Makes catalog rows one with the products that their `tcgplayerId` names, where the feed came
 * first. Resolves to the rows, without the id on those that cannot be their product.
 */
export async function linkProducts<Row extends Placed<CatalogRow>>(
  rows: Row[],
  report: FileReport,
  run: ImportRun,
): Promise<Row[]> {
  const { db } = run;
  const claims = rows.filter((row): row is Row & Claim => !!row.tcgplayerId);
  const stored = await afterCorrections(claims, run);
  const productIds = claims.map(({ tcgplayerId }) => tcgplayerId);
  const products = await printingsBy(db, 'tcgplayerId', productIds);
  const translated = claims.filter(({ id, tcgplayerId }) => {
    const [row, product] = [stored.get(id), products.get(tcgplayerId)];
    return row && product && row.language !== product.language;
  });
  const pricedForeign = await pricedAmong(
    db,
    translated.map(({ id }) => id),
  );

  const refused = new Set<string>();
  const refuse = ({ id, place, tcgplayerId }: Claim, reason: string): void => {
    refused.add(id);
    report.warn(place, `imported without product ${tcgplayerId} and its prices: ${reason}.`);
  };
  const owners = new Map<number | null, string>();
  for (const [productId, { id, catalogSet }] of products)
    if (catalogSet !== null) owners.set(productId, id);

  const renames: Move[] = [];
  const mergers = new Map<Merger, Claim>();
  for (const claim of claims) {
    const [row, product] = [stored.get(claim.id), products.get(claim.tcgplayerId)];
    const owner = owners.get(claim.tcgplayerId) ?? claim.id;
    if (owner !== claim.id) refuse(claim, `"${owner}" already is that product`);
    else if (product?.groupId && product.game !== claim.game)
      refuse(claim, `it is a ${GAME_NAMES[product.game]} card`);
    else if (row && pricedForeign.has(row.id))
      refuse(claim, `this row has ${nameOfLanguage(row.language)} prices, and languages never mix`);
    else {
      owners.set(claim.tcgplayerId, claim.id);
      if (!product || product.id === claim.id) continue;
      if (claim.language && claim.language !== product.language) run.report.relabelled++;
      if (row) mergers.set({ row, product }, claim);
      else renames.push({ fromId: product.id, toId: claim.id });
    }
  }
  if (renames.length > 0) await writeStep(db, () => renamePrintings(db, renames));
  for (const merger of await mergePrintings(db, [...mergers.keys()]))
    refuse(mergers.get(merger) as Claim, MERGE_WOULD_LOSE);
  return rows.map((row) => (refused.has(row.id) ? { ...row, tcgplayerId: null } : row));
}
