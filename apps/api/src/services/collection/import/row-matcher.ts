import { foreignLanguage, type Copy } from '@tcscan/contracts/copy';
import { GAMES, type Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { isAnyOf } from '../../../db/paging';
import { rowsAsJson, selectionOf } from '../../catalog/json-rows';
import { numberKeyOf, textKeyOf } from '../../catalog/keys';
import { plainestFirst } from '../../catalog/variant-order';
import { languageInNumber, notesOf, PrintingChooser, type Mismatch } from './choose-printing';
import {
  chooseVariant,
  exactVariant,
  type ChosenVariant,
  type VariantCard,
} from './choose-variant';
import { PrintingLookup, type Printing } from './printing-lookup';
import type { ImportRow } from './read-row';

export type MatchedRow = Copy & { cardId: string } & Pick<
    ImportRow,
    'line' | 'quantity' | 'purchasePrice' | 'binder' | 'addedAt' | 'warning'
  >;

type Choices = Map<ImportRow, Printing | Mismatch>;

/** A catalog may keep "(Red)" in the name or beside it. */
const spellingsOf = (name: string): string[] => [
  ...new Set([name, name.replace(/(?<=.) ?\(.*/, '')]),
];

/** A copy's language has at most three letters. */
const shortLanguage = (code: string): string => (code === 'zh-Hant' ? 'zht' : code);

const agrees = (stated: string, known: string, keyOf: (text: string) => string): boolean =>
  !stated || stated === known || keyOf(stated) === keyOf(known);

function matched(row: ImportRow, cardLanguage: string, card: ChosenVariant): MatchedRow {
  const { line, quantity, purchasePrice, binder, addedAt, warning, condition, slab } = row;
  const stated = row.language ?? languageInNumber(row.number);
  const language = foreignLanguage(
    { language: shortLanguage(cardLanguage) },
    stated && shortLanguage(stated),
  );
  return {
    ...card,
    line,
    quantity,
    purchasePrice,
    binder,
    addedAt,
    warning,
    condition,
    slab,
    language,
  };
}

/** Finds the cards of one file's rows, a batch at a time. */
export class RowMatcher {
  private readonly lookup: PrintingLookup;
  private readonly chooser = new PrintingChooser();
  /** Most files name no game and hold one, so those found so far are tried before all the others. */
  private readonly gamesFound = new Set<Game>();

  constructor(
    private readonly db: Database,
    demo: boolean,
  ) {
    this.lookup = new PrintingLookup(db, demo);
  }

  /** In the order of `rows`. */
  async match(rows: ImportRow[]): Promise<(MatchedRow | Mismatch)[]> {
    const exported = await this.byCardId(rows);
    const choices = await this.printingsOf(rows.filter((row) => !exported.has(row)));
    const printingIds = [...choices.values()].flatMap((choice) =>
      typeof choice === 'string' ? [] : choice.id,
    );
    const cards = await rowsAsJson<VariantCard & { printingId: string; delisted: boolean }>(
      this.db,
      selectionOf(['id', 'variant', 'printingId', 'delisted']),
      sql`cards WHERE ${isAnyOf(sql`printing_id`, [...new Set(printingIds)])}`,
    );
    cards.sort((a, b) => +a.delisted - +b.delisted || plainestFirst(a.variant, b.variant));
    const cardsOf = Map.groupBy(cards, ({ printingId }) => printingId);

    return rows.map((row) => {
      const choice = choices.get(row) ?? '';
      if (typeof choice === 'string') return exported.get(row) ?? choice;
      const [first, ...others] = cardsOf.get(choice.id) ?? [];
      if (!first) return `"${row.name}" has just left the catalog.`;
      const variant = row.cardId
        ? exactVariant([first, ...others], row.variant, first)
        : chooseVariant([first, ...others], row.variant, notesOf(choice));
      return matched(row, choice.language, variant);
    });
  }

  /** Rows of our own export. One whose name or number was edited, or from another server, is looked up like any. */
  private async byCardId(rows: ImportRow[]): Promise<Map<ImportRow, MatchedRow>> {
    const ids = rows.map(({ cardId }) => cardId).filter(Boolean);
    if (ids.length === 0) return new Map();
    const cards = await rowsAsJson<
      VariantCard & { asked: string; name: string; number: string; language: string }
    >(
      this.db,
      {
        asked: 'asked.id',
        id: 'cards.id',
        variant: 'cards.variant',
        ...selectionOf(['name', 'number', 'language']),
      },
      sql`cards asked JOIN cards USING (printing_id) JOIN printings ON printings.id = printing_id
        WHERE ${isAnyOf(sql`asked.id`, [...new Set(ids)])}`,
    );
    const variantsOf = Map.groupBy(cards, ({ asked }) => asked);
    const result = new Map<ImportRow, MatchedRow>();
    for (const row of rows) {
      const variants = variantsOf.get(row.cardId) ?? [];
      const card = variants.find(({ id }) => id === row.cardId);
      if (
        !card ||
        !agrees(row.name, card.name, textKeyOf) ||
        !agrees(row.number, card.number, numberKeyOf)
      )
        continue;
      result.set(row, matched(row, card.language, exactVariant(variants, row.variant, card)));
    }
    return result;
  }

  private async printingsOf(rows: ImportRow[]): Promise<Choices> {
    await this.lookup.loadProducts(rows.flatMap(({ productId }) => productId ?? []));
    await this.lookup.loadNumbers(rows.filter(({ name }) => !name).map(({ number }) => number));
    // Without a set, a name and number may fit a card of each game.
    const placed = rows.filter(({ sets }) => sets.length > 0);
    const choices = await this.chooseIn([...this.gamesFound], placed);
    const open = rows.filter((row) => typeof choices.get(row) !== 'object');
    for (const [row, choice] of await this.chooseIn(GAMES, open)) {
      choices.set(row, choice);
      if (typeof choice === 'object') this.gamesFound.add(choice.game);
    }
    return choices;
  }

  private async chooseIn(games: Game[], rows: ImportRow[]): Promise<Choices> {
    const namesOf = ({ name, game }: ImportRow): { name: string; game: Game }[] =>
      name
        ? (game ? [game] : games).flatMap((one) =>
            spellingsOf(name).map((spelled) => ({ game: one, name: spelled })),
          )
        : [];
    await this.lookup.loadNames(rows.flatMap(namesOf));
    return new Map(
      rows.map((row) => {
        const namesakes = row.name
          ? [...new Set(namesOf(row).flatMap((name) => this.lookup.namesakes(name)))]
          : this.lookup.numbered(row.number).filter(({ game }) => game === (row.game ?? game));
        return [row, this.chooser.choose(row, namesakes, this.lookup.product(row.productId))];
      }),
    );
  }
}
