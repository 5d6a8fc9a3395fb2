import { z } from 'zod';
import { cardSchema } from './cards';
import { copySchema } from './copy';
import { endpoint, idParams, pageOf, timestampSchema } from './endpoint';
import { typedAmountSchema } from './typed-amount';

/** Room for the export of a full collection. */
export const MAX_IMPORT_MB = 64;
export const PREVIEW_ROWS = 20;

/** `line` counts from 1, header included, as an editor shows it. */
const lineNoteSchema = z.object({ line: z.number(), reason: z.string() });
export type LineNote = z.infer<typeof lineNoteSchema>;

const importedEntrySchema = copySchema.extend({
  line: z.number(),
  card: cardSchema,
  quantity: z.number(),
  purchasePrice: typedAmountSchema.nullable(),
  binder: z.string().nullable(),
});
export type ImportedEntry = z.infer<typeof importedEntrySchema>;

const importResultSchema = z.object({
  /** Null after a dry run, and when nothing was added. */
  importId: z.string().nullable(),
  /** Entries. */
  added: z.number(),
  /** Copies in those entries. */
  cardCount: z.number(),
  unmatched: z.array(lineNoteSchema),
  /** Rows that were added without one of their values. */
  warnings: z.array(lineNoteSchema),
  /** What was read from the file, such as "condition". Other columns are passed over. */
  fields: z.array(z.string()),
  /** Of purchase prices that name none. */
  currency: z.string(),
  /** The first entries, as they are added. */
  preview: z.array(importedEntrySchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importCollection = endpoint({
  method: 'POST',
  path: '/collection/import',
  summary: "Add the rows of a CSV export, ours or another app's. A dry run only reports",
  access: 'user',
  multipart: true,
  maxFileMb: MAX_IMPORT_MB,
  body: z.object({
    file: z
      .custom<Blob>((value) => value instanceof Blob, 'Attach the CSV as a file.')
      .meta({ type: 'string', format: 'binary' }),
    dryRun: z.stringbool({ error: 'dryRun is true or false.' }).optional(),
  }),
  reply: importResultSchema,
});

const pastImportSchema = z.object({
  id: z.string(),
  importedAt: timestampSchema,
  /** Copies that are still in the collection. */
  cardCount: z.number(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

export const listImports = endpoint({
  method: 'GET',
  path: '/collection/imports',
  summary: 'The last 20 imports that can be undone, newest first',
  access: 'user',
  reply: pageOf(pastImportSchema),
});

export const undoImport = endpoint({
  method: 'DELETE',
  path: '/collection/imports/:id',
  summary:
    'Delete the entries that an import added, and the binders it made if they are then empty',
  access: 'user',
  params: idParams,
  reply: z.object({ removed: z.number() }),
});

export const exportCollection = endpoint({
  method: 'GET',
  path: '/collection/export',
  summary: 'The collection as CSV, which the import reads back',
  access: 'user',
});
