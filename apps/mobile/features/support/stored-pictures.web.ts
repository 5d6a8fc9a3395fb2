import { delMany, get, keys, set } from 'idb-keyval';
import type { Photo } from '@/lib/photo';

// Local storage has room for only a few pictures, and queued edits need it.

const shown = new Map<string, string>();

export async function storePicture(name: string, { file }: Photo): Promise<void> {
  await set(name, file);
}

export async function loadPicture(name: string): Promise<Pick<Photo, 'uri' | 'file'> | null> {
  const file = await get<Blob>(name);
  if (!file) return null;
  const uri = shown.get(name) ?? URL.createObjectURL(file);
  shown.set(name, uri);
  return { uri, file };
}

export async function deletePictures(namePrefix: string): Promise<void> {
  const names = (await keys<string>()).filter((name) => name.startsWith(namePrefix));
  for (const name of names) URL.revokeObjectURL(shown.get(name) ?? '');
  await delMany(names);
}
