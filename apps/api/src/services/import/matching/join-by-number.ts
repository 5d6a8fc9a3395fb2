import type { Game } from '@tcscan/contracts/games';
import { textKeyOf } from '../../catalog/keys';
import { naturally } from '../../catalog/listing';
import { mergePrintings, type Merger } from '../../catalog/write/merge';
import { printingsOfSet, type Printing } from '../../catalog/write/printings';
import type { ImportRun } from '../import-run';
import { MERGE_WOULD_LOSE } from './product-ids';
import { plainNameKeyOf } from './same-card';

const AMBIGUITIES_SHOWN = 200;
/** A finish is a variant of the product, not another product. */
const ONLY_A_FINISH = /^((reverse)?(holo|foil|holofoil|normal))*$/;

/** Publishers, catalogs and the marketplace each have a word for a card's first other picture. */
const ALTERNATE_ART =
  /^(alt(ernate|ernative)?(art(work)?)?|aa|parallel(art|rare)?|boxtopper)(p?1)?$/;

const plainNameKey = ({ name }: Printing): string => plainNameKeyOf(name);

function noteKeyOf({ artNote }: Printing): string {
  const key = textKeyOf(artNote);
  return ALTERNATE_ART.test(key) ? 'alternate' : key;
}

function notesAgree(row: Printing, product: Printing): boolean {
  const [ours, theirs] = [noteKeyOf(row), noteKeyOf(product)];
  // A full art has a number of its own, and so has a Yu-Gi-Oh! card that comes in one rarity.
  const plainProduct = theirs === '' || theirs === 'fullart' || row.game === 'yugioh';
  return ours === theirs || (plainProduct && ONLY_A_FINISH.test(ours));
}

const byId = (a: Printing, b: Printing): number => naturally(a.id, b.id);

function reportAmbiguous(
  row: Printing,
  products: Printing[],
  reason: string,
  run: ImportRun,
): void {
  if (++run.report.ambiguousNumbers > AMBIGUITIES_SHOWN) return;
  const choices = products
    .toSorted(byId)
    .map(
      ({ tcgplayerId, name, artNote }) =>
        `${tcgplayerId} (${[name, artNote].filter(Boolean).join(', ')})`,
    );
  run.observer.problem(`"${row.id}" may be product ${choices.join(' or ')}, but ${reason}.`);
}

/** Among rows and products of one number and name, the pairs that leave no doubt. */
function certainPairs(rows: Printing[], products: Printing[]): Merger[] {
  const pairs: Merger[] = [];
  const pairIfAlone = ([row, ...otherRows]: Printing[], [product, ...others]: Printing[]): void => {
    if (row && product && otherRows.length + others.length === 0 && notesAgree(row, product))
      pairs.push({ row, product });
  };
  const unpaired = (among: Printing[]): Printing[] =>
    among.filter((each) => !pairs.some(({ row, product }) => each === row || each === product));
  const noted = (among: Printing[]): Printing[] =>
    among.filter((each) => !ONLY_A_FINISH.test(noteKeyOf(each)));

  const productsByNote = Map.groupBy(noted(products), noteKeyOf);
  for (const [note, same] of Map.groupBy(noted(rows), noteKeyOf))
    if (note !== 'alternate') pairIfAlone(same, productsByNote.get(note) ?? []);
  // "Alternate Art" could mean any product with a note, so it needs to be the last of them.
  pairIfAlone(noted(unpaired(rows)), noted(unpaired(products)));
  pairIfAlone(unpaired(rows), unpaired(products));
  return pairs;
}

/**
 * Joins a catalog row that names no product to the only unclaimed product with its set, number,
 * name, language and kind of art. Where more than one could be meant, nothing is guessed.
 */
export async function joinByNumber(game: Game, setKey: string, run: ImportRun): Promise<void> {
  const printings = await printingsOfSet(run.db, game, setKey);
  const mergers: Merger[] = [];
  const byNumber = Map.groupBy(printings, (printing) =>
    [printing.language, printing.numberKey || `named ${plainNameKey(printing)}`].join(' '),
  );
  for (const same of byNumber.values()) {
    const free = same.filter(({ catalogSet, delisted }) => catalogSet === null && !delisted);
    const loose = same.filter(({ tcgplayerId }) => tcgplayerId === null);
    const freeByName = Map.groupBy(free, plainNameKey);
    const pairs = [...Map.groupBy(loose, plainNameKey)].flatMap(([name, rows]) =>
      certainPairs(rows, freeByName.get(name) ?? []),
    );
    mergers.push(...pairs);
    const left = free.filter((each) => !pairs.some(({ product }) => product === each));
    for (const row of left.length > 0 ? loose : [])
      if (!pairs.some((pair) => pair.row === row))
        reportAmbiguous(row, left, 'only a tcgplayerId can say so', run);
  }
  const refused = await mergePrintings(run.db, mergers);
  for (const { row, product } of refused) reportAmbiguous(row, [product], MERGE_WOULD_LOSE, run);
  run.report.joinedByNumber += mergers.length - refused.length;
}
