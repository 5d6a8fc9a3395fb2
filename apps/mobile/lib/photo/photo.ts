import type { Crop } from '@tcscan/vision/live/crop';
import type { RgbImage } from '@tcscan/vision/types';

/** A JPEG on the device: `uri` shows it and `file` uploads it. */
export interface Photo {
  uri: string;
  file: Blob;
  width: number;
  height: number;
}

export interface PhotoSize {
  /** The longer side's limit in pixels. A smaller picture is never enlarged. */
  maxSide: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
  /** A phone cannot paint a ground under a PNG, so it hands that on for the server to do. */
  keepsPng?: true;
}

/** An upright, decoded picture. It takes many megabytes, so release it once its photos are made. */
export interface Bitmap {
  width: number;
  height: number;
  pixels(maxSide: number): Promise<RgbImage>;
  jpeg(size: PhotoSize, crop?: Crop): Promise<Photo>;
  release(): void;
}

export const ATTACHMENT_SIZE: PhotoSize = { maxSide: 2048, quality: 0.8, keepsPng: true };

export function fitWithin(
  width: number,
  height: number,
  maxSide: number,
): { width: number; height: number } {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A crop in whole pixels, which never reaches past the picture's edge. */
export function inPixels(crop: Crop, { width, height }: Pick<Bitmap, 'width' | 'height'>): Crop {
  return {
    x: Math.floor(crop.x * width),
    y: Math.floor(crop.y * height),
    width: Math.max(1, Math.floor(crop.width * width)),
    height: Math.max(1, Math.floor(crop.height * height)),
  };
}
