import { Directory, File, Paths } from 'expo-file-system';
import type { Photo } from '@/lib/photo';

// Pictures of drafts and waiting messages. They go by name, since iOS moves the app's folder on an
// update, and not in the cache, which the system may empty.

const folder = (): Directory => new Directory(Paths.document, 'support-pictures');

export async function storePicture(name: string, photo: Photo): Promise<void> {
  folder().create({ idempotent: true });
  await new File(photo.uri).copy(new File(folder(), name));
}

export async function loadPicture(name: string): Promise<Pick<Photo, 'uri' | 'file'> | null> {
  const file = new File(folder(), name);
  return file.exists ? { uri: file.uri, file } : null;
}

export async function deletePictures(namePrefix: string): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (file.name.startsWith(namePrefix)) file.delete();
}
