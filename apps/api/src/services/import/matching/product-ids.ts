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
import { printingsBy, productIdIn, type Printing } from '../../catalog/write/printings';
import type { Move } from '../../catalog/write/references';
import type { Placed } from '../formats/format';
import type { ImportRun } from '../import-run';
import { nameOfLanguage } from '../reading/vocabulary';
import type { FileReport } from '../report';
import { describe, mayBeProduct } from './same-card';

type Claim = Placed<CatalogRow> & { tcgplayerId: number };

export const MERGE_WOULD_LOSE = 'a user has a different record of each, and one would be lost';

/** For each claim whose product the feed knows as another card: what that is. */
async function wrongAmong(claims: Claim[], { db }: ImportRun): Promise<Map<Claim, string>> {
  const products = await printingsBy(
    db,
    'tcgplayerId',
    claims.map(({ tcgplayerId }) => tcgplayerId),
  );
  const wrong = new Map<Claim, string>();
  for (const claim of claims) {
    const {
      game,
      productName: name,
      productNumber: number,
    } = products.get(claim.tcgplayerId) ?? {};
    if (!name || game !== claim.game) continue;
    const product = { name, number: number ?? '' };
    const row = { ...claim, number: claim.number ?? '' };
    if (!mayBeProduct(row, product, (claim.language ?? 'en') !== 'en'))
      wrong.set(claim, describe(product));
  }
  return wrong;
}

/** The claims' stored printings, after those that hold the wrong product have let go of it. */
async function afterCorrections(
  claims: Claim[],
  wrong: Map<Claim, string>,
  { db }: ImportRun,
): Promise<Map<string, Printing>> {
  const ids = claims.map(({ id }) => id);
  const stored = await printingsBy(db, 'id', ids);
  const corrected = claims.flatMap((claim) => {
    const row = stored.get(claim.id);
    if (!row?.tcgplayerId || row.catalogSet === null) return [];
    const holdsClaimed = row.tcgplayerId === claim.tcgplayerId;
    return holdsClaimed === wrong.has(claim) ? row : [];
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
  // A row whose id is the product's own can only be rewording it.
  const wrong = await wrongAmong(
    claims.filter(({ id }) => productIdIn(id) === null),
    run,
  );
  const stored = await afterCorrections(claims, wrong, run);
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
    if (wrong.has(claim)) refuse(claim, `that product is "${wrong.get(claim)}"`);
    else if (owner !== claim.id) refuse(claim, `"${owner}" already is that product`);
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
