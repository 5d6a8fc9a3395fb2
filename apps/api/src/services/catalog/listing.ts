import type { Game } from '@tcscan/contracts/games';
import { sql, type SQL } from 'drizzle-orm';
import { nameKey } from '../../db/schema';
import { selectionOf, type Selection } from './json-rows';

/** Where a printing stands in the catalog. */
export interface Place {
  id: string;
  setKey: string;
  number: string;
  releaseDate: string | null;
  delisted: boolean;
  /** Of two products with one number, the special one has more said about it. */
  wordiness: number;
}

/** Selects a Place from `printings`. */
export const PLACE: Selection<Place> = {
  ...selectionOf(['id', 'setKey', 'number', 'releaseDate', 'delisted']),
  wordiness: 'length(name || art_note)',
};

/** The condition on `printings` for any list: sample cards show only in a demo. */
export function visibleIn(demo: boolean, game?: Game): SQL {
  return sql`${demo ? sql`TRUE` : sql`NOT sample`}${game ? sql` AND game = ${game}` : sql``}`;
}

/** A range, not LIKE, so that no character of `start` is a wildcard. */
export const nameStartsWith = (start: SQL): SQL =>
  sql`${nameKey} >= ${start} AND ${nameKey} < ${start} || chr(65535)`;

export const naturally = new Intl.Collator('en', { numeric: true }).compare;

const ascending = (a: string, b: string): number => +(a > b) - +(a < b);

export const newestFirst = (a: Pick<Place, 'releaseDate'>, b: Pick<Place, 'releaseDate'>): number =>
  ascending(b.releaseDate ?? '', a.releaseDate ?? '');

/** 2 before 10, cards without a number last, and a listed product before one that is gone. */
export const byNumber = (a: Place, b: Place): number =>
  +!a.number - +!b.number ||
  naturally(a.number, b.number) ||
  +a.delisted - +b.delisted ||
  (a.number ? a.wordiness - b.wordiness : 0) ||
  naturally(a.id, b.id);

export const inCatalogOrder = (a: Place, b: Place): number =>
  +a.delisted - +b.delisted || newestFirst(a, b) || ascending(a.setKey, b.setKey) || byNumber(a, b);
