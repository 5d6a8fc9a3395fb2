import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { UserError } from '@/lib/errors';

const TEXT = { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** The file stays in the cache, because the receiving app may read it after the sheet has closed. */
export async function shareTextFile(name: string, text: string): Promise<void> {
  if (!(await isAvailableAsync())) throw new UserError("This device can't share files.");
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, name.endsWith('.csv') ? CSV : TEXT);
}
