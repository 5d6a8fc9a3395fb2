import sharp, { type Sharp } from 'sharp';
import { moved, svgDocument, type Box, type Drawing } from '../art/svg';
import type { Random } from '../random';
import { expose, project, type Raster, type View } from './camera';
import type { Effects } from './effects';
import { drawTable } from './props';

export const LONG_SIDE_MM = 88;
const CORNER_RADIUS_MM = 3;
const PROP_PIXELS_PER_MM = 3;
const TABLE_FRAME = { x: 0, y: 0, width: 360, height: 480 };

async function rasterOf(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function sharpOf({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function smallTable(effects: Effects, random: Random): Promise<Raster> {
  const { width, height } = TABLE_FRAME;
  const svg = svgDocument(width, height, drawTable(effects, TABLE_FRAME, random));
  return rasterOf(sharp(svg).removeAlpha());
}

/** The table is drawn small and enlarged, which also puts it slightly out of focus. */
export function enlarge(table: Raster, { width }: Effects): Promise<Raster> {
  return rasterOf(sharpOf(table).resize({ width, kernel: 'linear' }));
}

/** Paints the part of a drawing, in millimetres, that lies in `area`. */
export async function layProps(
  photo: Raster,
  view: View,
  drawing: Drawing,
  area: Box,
  pixelsPerMm: number = PROP_PIXELS_PER_MM,
): Promise<void> {
  if (drawing.length === 0) return;
  const placed = moved(`scale(${pixelsPerMm}) translate(${-area.x} ${-area.y})`, drawing);
  const svg = svgDocument(area.width * pixelsPerMm, area.height * pixelsPerMm, placed);
  project(photo, view, await rasterOf(sharp(svg)), area);
}

/** The place of a picture's card whose middle is at `x`, `y`, in millimetres. */
export async function placeOf(picture: Uint8Array, x = 0, y = 0): Promise<Box> {
  const size = await sharp(picture).metadata();
  const mmPerPixel = LONG_SIDE_MM / Math.max(size.width, size.height);
  const [width, height] = [size.width * mmPerPixel, size.height * mmPerPixel];
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export async function layCard(
  photo: Raster,
  view: View,
  picture: Uint8Array,
  place: Box,
  pixelsPerMm: number,
): Promise<void> {
  const pixels = Math.round(pixelsPerMm * LONG_SIDE_MM);
  const fitted = sharp(picture).resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
  const layer = await rasterOf(fitted.toColourspace('srgb').ensureAlpha());
  project(photo, view, layer, place, CORNER_RADIUS_MM);
}

/** The scene as a JPEG, through the camera's lens and sensor. */
export async function capture(
  scene: Raster,
  effects: Effects,
  random: Random,
): Promise<Uint8Array> {
  // sharp refuses a smaller sigma.
  const photo =
    effects.blur >= 0.3
      ? await rasterOf(sharpOf(scene).blur({ sigma: effects.blur, minAmplitude: 0.1 }))
      : scene;
  expose(photo, effects, random);
  return sharpOf(photo).jpeg({ quality: 86, optimiseCoding: false }).toBuffer();
}
