import type { Game } from '@tcscan/contracts/games';
import { catalogSetKey, groupSetKey, numberKeyOf } from '../keys';
import { blankPrinting, type Printing } from './printings';

/** Ends the id of a row that is a card's second face. */
export const BACK = '-back';

/** A printing as a catalog describes it. What is missing or empty is unknown, and erases nothing. */
export interface CatalogRow {
  id: string;
  game: Game;
  name: string;
  setCode?: string;
  setName?: string;
  number?: string;
  artNote?: string;
  language?: string;
  releaseDate?: string | null;
  tcgplayerId?: number | null;
}

/** The stored printing with a catalog row's word on it, which outranks a feed's. */
export function withCatalogRow(stored: Printing | undefined, row: CatalogRow): Printing {
  const blank = blankPrinting(row.id, row.game);
  const old = stored ?? blank;
  // A product's set name may be a guess, which a catalog row must not adopt as its own.
  const oldSet = old.catalogSet === null ? blank : old;
  const number = row.number || old.number;
  const catalogSet = catalogSetKey(row.setCode ?? '', row.setName ?? '') || (old.catalogSet ?? '');
  // While the row stays in its set, it keeps the key that linked the set to the feed's.
  const ownSetKey = catalogSet === old.catalogSet ? old.setKey : catalogSet;
  const [code, name] = [row.setCode || old.catalogSetCode, row.setName || old.catalogSetName];
  // Likewise it keeps the one name that its set shows under.
  const sameWording = code === old.catalogSetCode && name === old.catalogSetName;
  return {
    ...old,
    id: row.id,
    game: row.game,
    name: row.name,
    number,
    numberKey: numberKeyOf(number),
    catalogSet,
    setKey: old.groupId === null ? ownSetKey : groupSetKey(old.groupId),
    catalogSetCode: code,
    catalogSetName: name,
    setCode: (sameWording && oldSet.setCode) || code,
    setName: (sameWording && oldSet.setName) || name,
    artNote: row.artNote || old.artNote,
    releaseDate: row.releaseDate ?? oldSet.releaseDate,
    tcgplayerId: row.tcgplayerId ?? old.tcgplayerId,
    // Once a feed has the product, the language is that of its prices.
    language: old.groupId === null ? row.language || old.language : old.language,
  };
}
