import { WHOLE, type Crop } from '@tcscan/vision/live/crop';
import type { RgbImage } from '@tcscan/vision/types';
import { UserError } from '@/lib/errors';
import { fitWithin, inPixels, type Bitmap } from './photo';

// Browsers only.

/** Frames are read many times a second, and Safari runs out of memory for a canvas each. */
let frameCanvas: OffscreenCanvas | undefined;

function draw(
  canvas: OffscreenCanvas,
  source: CanvasImageSource,
  from: Crop,
  maxSide: number,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = fitWithin(from.width, from.height, maxSide);
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new UserError('This browser cannot prepare photos.');
  // A JPEG has no transparency, and text on a clear ground would vanish into black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, from.x, from.y, from.width, from.height, 0, 0, width, height);
  return context;
}

/** `from` is in the source's pixels. */
export function pixelsOf(source: CanvasImageSource, from: Crop, maxSide: number): RgbImage {
  const context = draw((frameCanvas ??= new OffscreenCanvas(1, 1)), source, from, maxSide);
  const { width, height } = context.canvas;
  const rgba = context.getImageData(0, 0, width, height).data;
  const data = new Uint8Array(3 * width * height);
  for (let to = 0, at = 0; to < data.length; to += 3, at += 4) {
    data[to] = rgba[at] ?? 0;
    data[to + 1] = rgba[at + 1] ?? 0;
    data[to + 2] = rgba[at + 2] ?? 0;
  }
  return { data, width, height };
}

export function bitmapOf(image: ImageBitmap): Bitmap {
  return {
    width: image.width,
    height: image.height,
    pixels: async (maxSide) => pixelsOf(image, inPixels(WHOLE, image), maxSide),
    async jpeg({ maxSide, quality }, crop = WHOLE) {
      const { canvas } = draw(new OffscreenCanvas(1, 1), image, inPixels(crop, image), maxSide);
      const file = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(file), file, width: canvas.width, height: canvas.height };
    },
    release: () => image.close(),
  };
}
