import { listBinders } from '@tcscan/contracts/binders';
import { getCollectionTotals, listCollection } from '@tcscan/contracts/collection';
import {
  importCollection,
  listImports,
  MAX_IMPORT_MB,
  undoImport,
  type ImportResult,
} from '@tcscan/contracts/collection-files';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui';
import { api, invalidate } from '@/lib/api';
import { UserError } from '@/lib/errors';
import { countOf } from '@/lib/format';
import { FILE_TIMEOUT_MS } from './export-collection';
import { pickCsv } from './pick-csv';

export interface Preview {
  file: Blob;
  /** The same for every attempt, so that a lost reply cannot import the file twice. */
  idempotencyKey: string;
  result: ImportResult;
}

const refresh = (): void =>
  void invalidate(listCollection, getCollectionTotals, listBinders, listImports);

/** Null when the user picks no file. */
export async function previewImport(): Promise<Preview | null> {
  const file = await pickCsv();
  if (!file) return null;
  if (file.size > MAX_IMPORT_MB * 1024 * 1024)
    throw new UserError(`The file is larger than ${MAX_IMPORT_MB} MB.`);
  const body = { file, dryRun: 'true' };
  const result = await api(importCollection, { body, timeoutMs: FILE_TIMEOUT_MS });
  return { file, idempotencyKey: randomUUID(), result };
}

export async function takeBackImport(id: string): Promise<void> {
  await api(undoImport, { params: { id }, timeoutMs: FILE_TIMEOUT_MS }).finally(refresh);
  showToast('The import was undone');
}

export async function runImport({ file, idempotencyKey }: Preview): Promise<void> {
  const request = { body: { file }, idempotencyKey, timeoutMs: FILE_TIMEOUT_MS };
  const { importId, cardCount } = await api(importCollection, request).finally(refresh);
  showToast(`Imported ${countOf(cardCount, 'card')}`, {
    undo: importId ? () => takeBackImport(importId) : undefined,
  });
}
