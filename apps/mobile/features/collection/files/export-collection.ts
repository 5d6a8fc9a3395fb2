import { exportCollection } from '@tcscan/contracts/collection-files';
import { format } from 'date-fns/format';
import { api } from '@/lib/api';
import { shareTextFile } from '@/lib/share-file';

/** A full collection takes the server longer than other calls. */
export const FILE_TIMEOUT_MS = 180_000;

export async function shareCollection(): Promise<void> {
  const csv = await (await api(exportCollection, { timeoutMs: FILE_TIMEOUT_MS })).text();
  // Reading it as text drops the byte order mark, which Excel needs.
  const marked = csv.replace(/^\ufeff?/, '\ufeff');
  await shareTextFile(`collection-${format(Date.now(), 'yyyy-MM-dd')}.csv`, marked);
}
