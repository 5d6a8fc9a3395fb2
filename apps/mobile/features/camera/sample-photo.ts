import { getSamplePhoto } from '@tcscan/contracts/samples';
import { api } from '@/lib/api';
import type { Photo, PhotoSize } from '@/lib/photo';
import { photoFromBytes } from '@/lib/photo/jpeg';

/** A demo server's simulated photo of a sample printing, or of a random one. */
export async function samplePhoto(size: PhotoSize, printingId?: string): Promise<Photo> {
  const reply = await api(getSamplePhoto, { query: { printingId } });
  return photoFromBytes(await reply.arrayBuffer(), size);
}
