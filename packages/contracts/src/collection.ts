import { z } from 'zod';
import {
  companySchema,
  conditionSchema,
  gradesGivenBy,
  pricedCardSchema,
  valueAt,
  type Valuation,
} from './cards';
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
import { amountInputSchema, typedAmountSchema } from './typed-amount';

export const MAX_ENTRIES = 200_000;
export const MAX_BATCH = 200;
export const MAX_QUANTITY = 9999;

const kindSchema = z.enum(['raw', 'graded']);
const QUANTITY_RULE = `Enter a whole number from 1 to ${MAX_QUANTITY}.`;

/** A raw card has a condition; a slab has a company and a grade instead. */
const stateSchema = z.object({
  kind: kindSchema,
  condition: conditionSchema.nullable(),
  gradeCompany: companySchema.nullable(),
  gradeValue: z.number({ error: 'Enter the grade on the slab.' }).nullable(),
});
export type EntryState = z.infer<typeof stateSchema>;

const fieldsSchema = stateSchema.extend({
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
    : { ...merged, condition: merged.condition ?? 'NM', gradeCompany: null, gradeValue: null };
}

export function slabFaultOf({
  kind,
  gradeCompany,
  gradeValue,
}: EntryState): { field: keyof EntryState; message: string } | null {
  if (kind === 'raw') return null;
  if (!gradeCompany) return { field: 'gradeCompany', message: 'Choose the grading company.' };
  const given = gradesGivenBy(gradeCompany);
  if (gradeValue !== null && given.includes(gradeValue)) return null;
  const gap = given.includes(9.5) ? '' : ', but no 9.5';
  return { field: 'gradeValue', message: `${gradeCompany} gives 1 to 10 in half steps${gap}.` };
}

export const entryFormSchema = fieldsSchema.superRefine((fields, context) => {
  const fault = slabFaultOf(fields);
  if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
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
  /** A slab's value, with the dates of the sales behind it, newest first. */
  slabValue: z.object({ median: z.number(), soldOn: z.array(dateSchema) }).nullable(),
});
export type CollectionItem = z.infer<typeof collectionItemSchema>;

/** What one copy counts for. */
export function valueOfEntry({ condition, prices, slabValue }: CollectionItem): Valuation {
  return condition
    ? valueAt(prices, condition)
    : { market: slabValue?.median ?? null, estimated: false };
}

const filterSchema = z.object({
  kind: kindSchema.optional(),
  game: gameSchema.optional(),
  binderId: idSchema.optional(),
});
export type CollectionFilter = z.infer<typeof filterSchema>;

export const listCollection = endpoint({
  method: 'GET',
  path: '/collection',
  summary: 'Collection entries, newest first',
  access: 'user',
  query: pageQuery.extend(filterSchema.shape),
  reply: pageOf(collectionItemSchema),
});

/** The counts are of copies, not entries. */
const totalsSchema = z.object({
  totalValue: z.number(),
  cardCount: z.number(),
  /** Left out of the total. */
  unpricedCount: z.number(),
  /** Counted at their Near Mint price. */
  estimatedCount: z.number(),
});
export type CollectionTotals = z.infer<typeof totalsSchema>;

export const getCollectionTotals = endpoint({
  method: 'GET',
  path: '/collection/totals',
  summary: 'The value of the collection, or of a filtered part',
  access: 'user',
  query: filterSchema,
  reply: totalsSchema,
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

/** A client may choose the id, so that its queued edits can refer to the entry. */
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

export const updateEntry = endpoint({
  method: 'PATCH',
  path: '/collection/:id',
  summary: 'Change some fields of an entry',
  access: 'user',
  params: idParams,
  body: fieldsSchema.partial(),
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
