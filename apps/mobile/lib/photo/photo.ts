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
}

export const ATTACHMENT_SIZE: PhotoSize = { maxSide: 2048, quality: 0.8 };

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
