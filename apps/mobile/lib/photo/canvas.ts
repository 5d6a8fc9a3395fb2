import { WHOLE, type Crop } from '@tcscan/vision/live/crop';
import type { RgbImage } from '@tcscan/vision/types';
import { toByteArray } from 'base64-js';
import { UserError } from '@/lib/errors';
import { fitWithin, inPixels, type Bitmap } from './photo';

// Browsers only.

/** Frames are read many times a second, and Safari runs out of memory for a canvas each. */
let canvas: HTMLCanvasElement | undefined;

/** Its picture lasts until the next call. */
function draw(source: CanvasImageSource, from: Crop, maxSide: number): CanvasRenderingContext2D {
  const { width, height } = fitWithin(from.width, from.height, maxSide);
  canvas = Object.assign(canvas ?? document.createElement('canvas'), { width, height });
  // Unless told, Chromium moves a canvas that is read often off the GPU, and with it the scaling.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: false });
  if (!context) throw new UserError('This browser cannot prepare photos.');
  // A JPEG has no transparency, and text on a clear ground would vanish into black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // Down to half the size `low` skips no pixel, and is several times quicker.
  context.imageSmoothingQuality = 2 * width >= from.width ? 'low' : 'medium';
  context.drawImage(source, from.x, from.y, from.width, from.height, 0, 0, width, height);
  return context;
}

/** `from` is in the source's pixels. */
export function pixelsOf(source: CanvasImageSource, from: Crop, maxSide: number): RgbImage {
  const context = draw(source, from, maxSide);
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
      const drawn = draw(image, inPixels(crop, image), maxSide).canvas;
      // Chromium encodes for `toBlob` only while the page is idle, which can take seconds.
      const [, base64 = ''] = drawn.toDataURL('image/jpeg', quality).split(',');
      const bytes = toByteArray(base64) as Uint8Array<ArrayBuffer>;
      const file = new Blob([bytes], { type: 'image/jpeg' });
      return { uri: URL.createObjectURL(file), file, width: drawn.width, height: drawn.height };
    },
    release: () => image.close(),
  };
}
