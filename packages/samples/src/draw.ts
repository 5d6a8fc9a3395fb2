import sharp from 'sharp';
import { faceSvg } from './card/face';
import { FACES } from './data/printings';

/** The reference picture (JPEG) of a sample printing, or of its second face (`<id>-back`). */
export async function drawPicture(id: string): Promise<Uint8Array> {
  const face = FACES.find((each) => each.id === id);
  if (!face) throw new Error(`There is no sample card "${id}".`);
  return sharp(faceSvg(face)).jpeg({ quality: 90, optimiseCoding: false }).toBuffer();
}
