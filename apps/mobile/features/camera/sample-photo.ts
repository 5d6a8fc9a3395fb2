import { getSamplePhoto } from '@tcscan/contracts/samples';
import { api } from '@/lib/api';
import { bitmapFromBytes, photoOf, type Bitmap, type Photo, type PhotoSize } from '@/lib/photo';

/** A demo server's simulated photo of a sample printing, or of a random one. */
export async function sampleBitmap(printingId?: string): Promise<Bitmap> {
  const reply = await api(getSamplePhoto, { query: { printingId } });
  return bitmapFromBytes(await reply.arrayBuffer());
}

export async function samplePhoto(size: PhotoSize, printingId?: string): Promise<Photo> {
  return photoOf(await sampleBitmap(printingId), size);
}
