import type { Game } from '@tcscan/contracts/games';
import { frontNameOf, textKeyOf } from '../../catalog/keys';
import { mergePrintings, type Merger } from '../../catalog/write/merge';
import { printingsOfSet, type Printing } from '../../catalog/write/printings';
import type { ImportRun } from '../import-run';
import { MERGE_WOULD_LOSE } from './product-ids';

const AMBIGUITIES_SHOWN = 200;
/** A finish is a variant of the product, not another product. */
const ONLY_A_FINISH = /^((reverse)?(holo|foil|holofoil|normal))*$/;

const plainNameKey = ({ name }: Printing): string =>
  textKeyOf(frontNameOf(name).replace(/(?<=.)\(.*\)$/, ''));

function notesAgree(row: Printing, product: Printing): boolean {
  const [ours, theirs] = [textKeyOf(row.artNote), textKeyOf(product.artNote)];
  // A full art has a number of its own, and so has a Yu-Gi-Oh! card that comes in one rarity.
  const plainProduct = theirs === '' || theirs === 'fullart' || row.game === 'yugioh';
  return ours === theirs || (plainProduct && ONLY_A_FINISH.test(ours));
}

function reportAmbiguous(
  row: Printing,
  products: Printing[],
  reason: string,
  run: ImportRun,
): void {
  if (++run.report.ambiguousNumbers > AMBIGUITIES_SHOWN) return;
  const choices = products.map(
    ({ tcgplayerId, name, artNote }) =>
      `${tcgplayerId} (${[name, artNote].filter(Boolean).join(', ')})`,
  );
  run.observer.problem(`"${row.id}" may be product ${choices.join(' or ')}, but ${reason}.`);
}

/**
 * Joins a catalog row that names no product to the only product with its set, number, name and
 * language. Where the number has more than one row or product, nothing is guessed.
 */
export async function joinByNumber(game: Game, setKey: string, run: ImportRun): Promise<void> {
  const printings = await printingsOfSet(run.db, game, setKey);
  const mergers: Merger[] = [];
  const byNumber = Map.groupBy(printings, (printing) =>
    [printing.language, printing.numberKey || `named ${plainNameKey(printing)}`].join(' '),
  );
  for (const same of byNumber.values()) {
    const free = same.filter(({ catalogSet }) => catalogSet === null);
    const [product] = free;
    if (!product) continue;
    for (const row of same.filter(({ tcgplayerId }) => tcgplayerId === null)) {
      const alike = plainNameKey(row) === plainNameKey(product) && notesAgree(row, product);
      if (same.length === 2 && alike) mergers.push({ row, product });
      else reportAmbiguous(row, free, 'only a tcgplayerId can say so', run);
    }
  }
  const refused = await mergePrintings(run.db, mergers);
  for (const { row, product } of refused) reportAmbiguous(row, [product], MERGE_WOULD_LOSE, run);
  run.report.joinedByNumber += mergers.length - refused.length;
}
