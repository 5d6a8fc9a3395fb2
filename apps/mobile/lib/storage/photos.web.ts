import { delMany, get, keys, set } from 'idb-keyval';

export interface StoredPhoto {
  uri: string;
  file: Blob;
}

const shown = new Map<string, string>();

function forgetAddress(name: string): void {
  URL.revokeObjectURL(shown.get(name) ?? '');
  shown.delete(name);
}

export async function storePhoto(name: string, { file }: StoredPhoto): Promise<void> {
  await set(name, file);
  forgetAddress(name);
}

export async function loadPhoto(name: string): Promise<StoredPhoto | null> {
  const file = await get<Blob>(name);
  if (!file) return null;
  const uri = shown.get(name) ?? URL.createObjectURL(file);
  shown.set(name, uri);
  return { uri, file };
}

export async function listPhotos(namePrefix: string): Promise<string[]> {
  return (await keys<string>()).filter((name) => name.startsWith(namePrefix));
}

export async function deletePhotos(names: string[]): Promise<void> {
  names.forEach(forgetAddress);
  await delMany(names);
}
