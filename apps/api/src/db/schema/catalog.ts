import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { idColumn } from './columns';

const otherWording = (shown: string, ...others: string[]): string =>
  `coalesce(${others.map((other) => `nullif(nullif(${other}, ''), ${shown})`).join(', ')}, '')`;

/** `readFields` in services/search names these lines, in this order. */
const SEARCHED = [
  ...['name', 'set_name', 'set_code', 'number', 'art_note'],
  otherWording('name', 'product_name'),
  otherWording('set_name', 'feed_set_name', 'catalog_set_name'),
  otherWording('set_code', 'feed_set_code', 'catalog_set_code'),
  otherWording('number', 'product_number'),
];

// Queries must spell these as the indexes of `printings` do.
/** The name's words run together, so that "Ho-Oh" and "hooh" are the same. */
export const nameKey = sql`(replace(split_part(search_text, chr(10), 1), ' ', '') COLLATE "C")`;
export const searchTerms = sql`search_terms(search_text, game)`;

/** One picture and one marketplace product. */
export const printings = pgTable(
  'printings',
  {
    id: text().primaryKey(),
    game: text().$type<Game>().notNull(),
    /** The same for all printings of one set of a game, whichever file they came from. */
    setKey: text().notNull(),
    setCode: text().notNull().default(''),
    setName: text().notNull().default(''),
    number: text().notNull().default(''),
    /** The number without padding or set total: `044/167` and `44` are both `44`. */
    numberKey: text().notNull().default(''),
    name: text().notNull(),
    artNote: text().notNull().default(''),
    language: text().notNull().default('en'),
    releaseDate: date(),
    tcgplayerId: integer().unique(),
    sample: boolean().notNull().default(false),
    /** Rises with each new printing, so a reader can pick up where it left off. */
    ordinal: integer().generatedAlwaysAsIdentity(),
    /** The words of the searched fields, a line each. A migration defines `search_words`. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `search_words(${SEARCHED.map((field) => `replace(${field}, chr(10), ' ')`).join(' || chr(10) || ')})`,
        ),
      ),
    /** Equal for printings of one card, whatever a feed appends. A migration defines the function. */
    namesakeKey: text()
      .notNull()
      .generatedAlwaysAs(sql`namesake_key(name, game)`),
    /** The set as a catalog file names it (empty if it names none). Null without a catalog row. */
    catalogSet: text(),
    /** A set shows under one code and name; these keep what each source calls it. */
    catalogSetCode: text().notNull().default(''),
    catalogSetName: text().notNull().default(''),
    feedSetCode: text().notNull().default(''),
    feedSetName: text().notNull().default(''),
    /** The product's set in the feed. Null until a feed has listed the product. */
    groupId: integer(),
    /** The product's name and art note as the marketplace has them, for matching seller exports. */
    productKey: text(),
    /** The product's own name and number, which a catalog row's may hide. */
    productName: text(),
    productNumber: text(),
    productUrl: text(),
    productModifiedAt: text(),
    /** The feed's newest list of this set no longer has the product. */
    delisted: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.game, table.setKey, table.numberKey),
    index().on(table.ordinal),
    index().on(table.game, table.namesakeKey),
    index('printings_by_name').on(nameKey, table.releaseDate.desc(), table.game),
    index('printings_by_word').using('gin', searchTerms).with({ gin_pending_list_limit: 512 }),
  ],
);

/**
 * The feed's record that each product's printing and picture links were last brought in line with.
 * Only saves time: a product without a row here has its record compared in full.
 */
export const productDigests = pgTable('product_digests', {
  productId: integer().primaryKey(),
  digest: bigint({ mode: 'number' }).notNull(),
});

/** The feed's sets. */
export const productGroups = pgTable('product_groups', {
  id: integer().primaryKey(),
  game: text().$type<Game>().notNull(),
  code: text().notNull().default(''),
  /** Empty until a groups file names the set. */
  name: text().notNull().default(''),
  /** What the set's own products suggest that it is called. */
  guessedName: text().notNull().default(''),
  releaseDate: date(),
  modifiedAt: text(),
  /** The day of the newest list of its products. */
  listedOn: date(),
});

/** Games whose sets are still to be linked. Stored, so that an interrupted import leaves no debt. */
export const unlinkedGames = pgTable('unlinked_games', { game: text().$type<Game>().primaryKey() });

export const printingColumn = () =>
  text()
    .notNull()
    .references(() => printings.id, { onUpdate: 'cascade', onDelete: 'cascade' });

/** Weakest first: a picture is replaced only from its own origin or a later one. */
export const PICTURE_ORIGINS = ['feed', 'catalog', 'support'] as const;
export type PictureOrigin = (typeof PICTURE_ORIGINS)[number];

const originColumn = () => text().$type<PictureOrigin>().notNull().default('catalog');

/** A row never changes its picture: a new picture is a new row, which the index then picks up. */
export const pictures = pgTable(
  'pictures',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    printingId: printingColumn(),
    face: smallint().notNull().default(0),
    key: text().notNull(),
    /** The URL, or the original file's hash, so that the same picture is never processed twice. */
    source: text(),
    origin: originColumn(),
  },
  (table) => [unique().on(table.printingId, table.face), index().on(table.key)],
);

/** Pictures that a source gave for several unrelated cards: a card back, or "image coming soon". */
export const placeholderPictures = pgTable('placeholder_pictures', { key: text().primaryKey() });

/** Files that lost a use, to be deleted unless another printing has them too. */
export const replacedPictures = pgTable('replaced_pictures', { key: text().primaryKey() });

/** Pictures still to be fetched. A row goes once its picture is stored, so fetching resumes. */
export const pictureLinks = pgTable(
  'picture_links',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    printingId: printingColumn(),
    face: smallint().notNull(),
    url: text().notNull(),
    host: text().notNull(),
    origin: originColumn(),
    /** When the host last answered that it has no usable picture. */
    missingOn: date(),
  },
  (table) => [unique().on(table.printingId, table.face)],
);

/** A printing in one variant. Every printing has at least one. */
export const cards = pgTable(
  'cards',
  {
    id: idColumn(),
    printingId: printingColumn(),
    variant: text().notNull(),
    /** No price has named a variant yet. The first to do so renames this card, keeping its id. */
    provisional: boolean().notNull().default(false),
    /** The feed prices other variants of the printing, and no longer this one. */
    delisted: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.printingId, table.variant)],
);

/** A reference that follows its card when two records turn out to be one. */
export const cardColumn = () => text().references(() => cards.id);

/** Ids of cards that were merged into another, which must keep resolving. */
export const cardAliases = pgTable('card_aliases', {
  formerId: text().primaryKey(),
  cardId: cardColumn().notNull(),
});
