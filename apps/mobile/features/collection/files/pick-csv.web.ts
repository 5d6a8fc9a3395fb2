import { getDocumentAsync } from 'expo-document-picker';

export async function pickCsv(): Promise<Blob | null> {
  const picked = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false });
  return picked.assets?.[0]?.file ?? null;
}
