import { getSamplePage, getSamplePhoto, type SampleChoice } from '@tcscan/contracts/samples';
import { api } from '@/lib/api';
import { bitmapFromBytes, photoOf, type Bitmap, type Photo, type PhotoSize } from '@/lib/photo';

/** A demo server's simulated photo of a sample printing, or of a random one. */
export async function sampleBitmap(query: SampleChoice = {}): Promise<Bitmap> {
  return bitmapFromBytes(await (await api(getSamplePhoto, { query })).arrayBuffer());
}

export async function samplePageBitmap(): Promise<Bitmap> {
  return bitmapFromBytes(await (await api(getSamplePage)).arrayBuffer());
}

export async function samplePhoto(size: PhotoSize, printingId?: string): Promise<Photo> {
  return photoOf(await sampleBitmap({ printingId }), size);
}
