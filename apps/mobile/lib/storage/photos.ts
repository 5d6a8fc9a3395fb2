import { Directory, File, Paths } from 'expo-file-system';

// Photos that must outlast a restart. They go by name, since iOS moves the app's folder on an
// update, and not in the cache, which the system may empty. A name begins with its account's id.

export interface StoredPhoto {
  uri: string;
  file: Blob;
}

const folder = (): Directory => new Directory(Paths.document, 'support-pictures');

export async function storePhoto(name: string, { uri }: StoredPhoto): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), name), { overwrite: true });
}

export async function loadPhoto(name: string): Promise<StoredPhoto | null> {
  const file = new File(folder(), name);
  return file.exists ? { uri: file.uri, file } : null;
}

export async function listPhotos(namePrefix: string): Promise<string[]> {
  const names = folder().exists ? folder().list() : [];
  return names.map(({ name }) => name).filter((name) => name.startsWith(namePrefix));
}

export async function deletePhotos(names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  }
}
