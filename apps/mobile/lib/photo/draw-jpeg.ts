import { UserError } from '@/lib/errors';
import { fitWithin, type Photo, type PhotoSize } from './photo';

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Browsers only: scales part of a picture or a video frame once, into a JPEG. */
export async function drawJpeg(
  source: CanvasImageSource,
  from: Region,
  { maxSide, quality }: PhotoSize,
): Promise<Photo> {
  const { width, height } = fitWithin(from.width, from.height, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new UserError('This browser cannot prepare photos.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, from.x, from.y, from.width, from.height, 0, 0, width, height);
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(file), file, width, height };
}
