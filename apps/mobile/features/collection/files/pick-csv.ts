import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null when the user cancels. Any type is offered, since apps label their CSV files in many ways. */
export async function pickCsv(): Promise<Blob | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
