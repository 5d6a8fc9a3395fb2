import sharp from 'sharp';
import { backSvg } from './card/back';
import type { CopyLooks } from './card/design';
import { faceSvg } from './card/face';
import { findFace } from './data/printings';

export type { CopyLooks } from './card/design';

const jpegOf = (svg: Buffer): Promise<Uint8Array> =>
  sharp(svg).jpeg({ quality: 90, optimiseCoding: false }).toBuffer();

/**
 * A sample printing (JPEG), or its second face (`<id>-back`). Without `copy` this is the reference
 * picture: in the printing's own language, with no edition mark and no foil.
 */
export async function drawPicture(id: string, copy: CopyLooks = {}): Promise<Uint8Array> {
  const face = findFace(id);
  if (!face) throw new Error(`There is no sample card "${id}".`);
  return jpegOf(faceSvg(face, copy));
}

export function drawCardBack(): Promise<Uint8Array> {
  return jpegOf(backSvg());
}
