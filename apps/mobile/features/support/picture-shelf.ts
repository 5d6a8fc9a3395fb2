import { Directory, File, Paths } from 'expo-file-system';
import type { Photo } from '@/lib/photo';

// Pictures of drafts and waiting messages. They go by name, since iOS moves the app's folder on an
// update, and not in the cache, which the system may empty.

const shelf = (): Directory => new Directory(Paths.document, 'support-pictures');

export async function shelve(name: string, photo: Photo): Promise<void> {
  shelf().create({ idempotent: true });
  await new File(photo.uri).copy(new File(shelf(), name));
}

export async function takeDown(name: string): Promise<Pick<Photo, 'uri' | 'file'> | null> {
  const file = new File(shelf(), name);
  return file.exists ? { uri: file.uri, file } : null;
}

export async function clearShelf(namePrefix: string): Promise<void> {
  if (!shelf().exists) return;
  for (const file of shelf().list()) if (file.name.startsWith(namePrefix)) file.delete();
}
