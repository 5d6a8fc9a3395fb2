import { z } from 'zod';
import { DOLLARS, exchange, type Denomination } from './books';
import { conditionSchema, gradesGivenBy, pricedCardSchema } from './cards';
import { MAX_SEARCH_LENGTH } from './catalog';
import { copySchema, slabSchema, type Copy } from './copy';
import {
  dateSchema,
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
} from './endpoint';
import { gameSchema } from './games';
import { currencySchema, fromCents, toCents } from './money';
import { amountInputSchema, typedAmountSchema } from './typed-amount';
import { slabValueSchema, totalOf, totalsSchema, valueOf, type Valuation } from './valuation';

export const MAX_ENTRIES = 200_000;
export const MAX_BATCH = 200;
export const MAX_IDS = 100;
export const MAX_QUANTITY = 9999;

const kindSchema = z.enum(['raw', 'graded']);
const QUANTITY_RULE = `Enter a whole number from 1 to ${MAX_QUANTITY}.`;

/** A raw card has a condition. A slab has a company, grade and certificate, each null if unknown. */
const stateSchema = z.object({
  kind: kindSchema,
  condition: conditionSchema.nullable(),
  gradeCompany: slabSchema.shape.company,
  gradeValue: z.number({ error: 'Enter the grade on the slab.' }).nullable(),
  cert: slabSchema.shape.cert,
});
export type EntryState = z.infer<typeof stateSchema>;

const fieldsSchema = stateSchema.extend({
  ...copySchema.pick({ language: true, unlistedVariant: true }).shape,
  quantity: z.int({ error: QUANTITY_RULE }).min(1, QUANTITY_RULE).max(MAX_QUANTITY, QUANTITY_RULE),
  /** What one copy cost. */
  purchasePrice: amountInputSchema.nullable(),
  binderId: idSchema.nullable(),
});
export type EntryFields = z.output<typeof fieldsSchema>;

export const NEW_ENTRY: EntryFields = {
  kind: 'raw',
  condition: 'NM',
  gradeCompany: null,
  gradeValue: null,
  cert: null,
  language: null,
  unlistedVariant: null,
  quantity: 1,
  purchasePrice: null,
  binderId: null,
};

/** `fields` after `changes`, keeping only what the resulting kind has. */
export function withChanges(fields: EntryFields, changes: Partial<EntryFields>): EntryFields {
  const namesSlab = changes.gradeCompany != null || changes.gradeValue != null;
  const kind = changes.kind ?? (namesSlab ? 'graded' : changes.condition ? 'raw' : fields.kind);
  const merged = { ...fields, ...changes, kind };
  return kind === 'graded'
    ? { ...merged, condition: null }
    : {
        ...merged,
        condition: merged.condition ?? 'NM',
        gradeCompany: null,
        gradeValue: null,
        cert: null,
      };
}

type CopyFields = EntryState & Pick<EntryFields, 'language' | 'unlistedVariant'>;

export function copyOfEntry(entry: CopyFields): Copy {
  const { condition, language, unlistedVariant, gradeCompany, gradeValue, cert } = entry;
  const slab = entry.kind === 'graded' ? { company: gradeCompany, grade: gradeValue, cert } : null;
  return { condition: condition ?? 'NM', language, unlistedVariant, slab };
}

export function entryFieldsOf({ condition, language, unlistedVariant, slab }: Copy): CopyFields {
  return {
    kind: slab ? 'graded' : 'raw',
    condition: slab ? null : condition,
    gradeCompany: slab?.company ?? null,
    gradeValue: slab?.grade ?? null,
    cert: slab?.cert ?? null,
    language,
    unlistedVariant,
  };
}

export function slabFaultOf({
  kind,
  gradeCompany,
  gradeValue,
}: EntryState): { field: keyof EntryState; message: string } | null {
  if (kind === 'raw' || gradeValue === null) return null;
  const named = gradeCompany === 'other' ? null : gradeCompany;
  const given = gradesGivenBy(named ?? 'BGS');
  if (given.includes(gradeValue)) return null;
  const gap = given.includes(9.5) ? '' : ', but no 9.5';
  const message = `${named ?? 'A company'} gives 1 to 10 in half steps${gap}.`;
  return { field: 'gradeValue', message };
}

/** An entry's fields besides its copy. */
export const holdingSchema = fieldsSchema.pick({
  quantity: true,
  purchasePrice: true,
  binderId: true,
});

export const collectionItemSchema = fieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  cardId: z.string(),
  /** US dollars, at the rate of the day that it was typed. */
  purchasePrice: z.number().nullable(),
  purchasePriceTyped: typedAmountSchema.nullable(),
  addedAt: timestampSchema,
  ...pricedCardSchema.shape,
  slabValue: slabValueSchema.nullable(),
});
export type CollectionItem = z.infer<typeof collectionItemSchema>;

/** What one copy counts for. */
export const valueOfEntry = (entry: CollectionItem, money: Denomination = DOLLARS): Valuation =>
  valueOf(entry, copyOfEntry(entry), money);

const collectionTotalsSchema = totalsSchema.extend({
  /** What was paid for the copies that have both a purchase price and a value. */
  cost: z.number(),
  /** Their value less `cost`. */
  gain: z.number(),
});
export type CollectionTotals = z.infer<typeof collectionTotalsSchema>;

export function totalsOfEntries(
  entries: CollectionItem[],
  money: Denomination = DOLLARS,
): CollectionTotals {
  const lines = entries.map((entry) => ({ ...entry, ...valueOfEntry(entry, money) }));
  let [cost, value] = [0, 0];
  for (const { purchasePriceTyped: paid, market, quantity } of lines) {
    if (!paid || market === null) continue;
    cost += quantity * exchange(toCents(paid.amount), paid, money);
    value += quantity * toCents(market);
  }
  return { ...totalOf(lines), cost: fromCents(cost), gain: fromCents(value - cost) };
}

const filterSchema = z.object({
  kind: kindSchema.optional(),
  game: gameSchema.optional(),
  binderId: idSchema.optional(),
  /** Words of the name, set, number, variant or certificate. */
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
});
export type CollectionFilter = z.infer<typeof filterSchema>;

export const COLLECTION_SORTS = ['newest', 'value', 'gain', 'name', 'set'] as const;
export type CollectionSort = (typeof COLLECTION_SORTS)[number];

const listQuery = pageQuery.extend({
  ...filterSchema.shape,
  sort: z.enum(COLLECTION_SORTS).default('newest'),
  /** Only these entries, separated by commas. */
  ids: z
    .string()
    .refine((ids) => ids.split(',').length <= MAX_IDS, `Ask for at most ${MAX_IDS} ids.`)
    .optional(),
});
export type CollectionQuery = z.output<typeof listQuery>;

export const listCollection = endpoint({
  method: 'GET',
  path: '/collection',
  summary: 'Collection entries, newest first unless sorted otherwise',
  access: 'user',
  query: listQuery,
  reply: pageOf(collectionItemSchema),
});

/** With both, each line is converted and rounded before it is added. Without, totals are in dollars. */
export const totalsCurrencyQuery = z.object({
  currency: currencySchema.optional(),
  perDollar: z.coerce.number().pipe(typedAmountSchema.shape.perDollar).optional(),
});
export type TotalsCurrency = z.output<typeof totalsCurrencyQuery>;

export const getCollectionTotals = endpoint({
  method: 'GET',
  path: '/collection/totals',
  summary: 'The value of the collection, or of a filtered part',
  access: 'user',
  query: filterSchema.extend(totalsCurrencyQuery.shape),
  reply: collectionTotalsSchema,
});

const snapshotSchema = z.object({ userId: z.string(), date: dateSchema, totalValue: z.number() });
export type PortfolioSnapshot = z.infer<typeof snapshotSchema>;

export const listSnapshots = endpoint({
  method: 'GET',
  path: '/collection/snapshots',
  summary: "The collection's daily values, newest first",
  access: 'user',
  query: z.object({
    cursor: dateSchema.optional(),
    limit: z.coerce.number().int().min(1).max(2000).default(365),
  }),
  reply: pageOf(snapshotSchema),
});

/**
 * A client may choose the id, so that its queued edits can refer to the entry. An id that is in
 * use adds nothing. A binder that is gone counts as none.
 */
const newEntrySchema = fieldsSchema.partial().extend({ id: z.uuid().optional(), cardId: idSchema });
export type NewEntry = z.output<typeof newEntrySchema>;

export const addEntry = endpoint({
  method: 'POST',
  path: '/collection',
  summary: 'Add an entry: one raw Near Mint copy unless told otherwise',
  access: 'user',
  body: newEntrySchema,
  reply: collectionItemSchema,
});

export const editEntries = endpoint({
  method: 'POST',
  path: '/collection/batch',
  summary: 'Add and remove several entries, all or none',
  access: 'user',
  body: z.object({
    add: z.array(newEntrySchema).max(MAX_BATCH).default([]),
    /** An entry that is already gone is passed over. */
    remove: z.array(idSchema).max(MAX_BATCH).default([]),
  }),
  reply: okSchema,
});

const entryChangesSchema = fieldsSchema.extend({ cardId: idSchema }).partial();
export type EntryChanges = z.output<typeof entryChangesSchema>;

export const updateEntry = endpoint({
  method: 'PATCH',
  path: '/collection/:id',
  summary: 'Change some fields of an entry',
  access: 'user',
  params: idParams,
  body: entryChangesSchema,
  reply: collectionItemSchema,
});

export const deleteEntry = endpoint({
  method: 'DELETE',
  path: '/collection/:id',
  summary: 'Delete an entry',
  access: 'user',
  params: idParams,
  reply: okSchema,
});
