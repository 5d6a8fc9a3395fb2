import sharp from 'sharp';
import { inset, moved, svgDocument, tag } from './art/svg';
import { text } from './art/text';
import { aimCamera, PHOTO_ASPECT, type Raster } from './photo/camera';
import { CLEAR, type Effects } from './photo/effects';
import { drawLabel, LABEL_SIZE } from './photo/label';
import { drawOverCard, drawUnderCard, holderBox } from './photo/props';
import {
  capture,
  enlarge,
  layCard,
  layProps,
  LONG_SIDE_MM,
  placeOf,
  smallTable,
} from './photo/raster';
import { seededRandom, type Random } from './random';

export { CLEAR, HOLDERS, mixedEffects, type Effects } from './photo/effects';
export type { SlabLabel } from './photo/label';
export { simulatePage } from './photo/page';

const NEIGHBOUR_PLACES = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

async function layCards(
  table: Raster,
  picture: Uint8Array,
  effects: Effects,
  random: Random,
): Promise<Raster> {
  const card = await placeOf(picture);
  const { width, height } = card;
  const slabbed = effects.holder === 'slab';
  // A slab is held so that its label is in view too.
  const place = slabbed ? { ...card, y: card.y + LABEL_SIZE.height / 2 } : card;
  const scale = (effects.fill * (width > height ? 1 : PHOTO_ASPECT)) / LONG_SIDE_MM;
  const pixelsPerMm = scale * effects.width;
  const view = aimCamera(scale, effects, random);
  const held = inset(holderBox(effects.holder, place), -3);
  await layProps(table, view, drawUnderCard(effects.holder, place, random), held);
  const photo = await enlarge(table, effects);

  const gap = effects.holder === 'binder' ? 7 : random.between(10, 18);
  for (const [index, [column, row]] of NEIGHBOUR_PLACES.entries()) {
    const other = effects.otherCards[index];
    const [x, y] = [place.x + column * (width + gap), place.y + row * (height + gap)];
    if (other) await layCard(photo, view, other, { width, height, x, y }, pixelsPerMm);
  }
  await layCard(photo, view, picture, place, pixelsPerMm);
  if (slabbed) {
    const label = { ...LABEL_SIZE, x: -LABEL_SIZE.width / 2, y: held.y + 8 };
    const drawing = moved(`translate(${label.x} ${label.y})`, drawLabel(effects.label));
    await layProps(photo, view, drawing, label, Math.ceil(pixelsPerMm));
  }
  const reach = inset(held, effects.fingers ? -60 : 0);
  await layProps(photo, view, drawOverCard(effects, place, random), reach);
  return photo;
}

/**
 * A camera's view (JPEG) of any card picture, or of an empty table when `picture` is null.
 * Effects that are not named come from `CLEAR`. The same arguments give the same bytes.
 */
export async function simulatePhoto(
  picture: Uint8Array | null,
  { seed, ...chosen }: Partial<Effects> & { seed: string | number },
): Promise<Uint8Array> {
  const effects = { ...CLEAR, ...chosen };
  const random = seededRandom(`photo ${seed}`);
  const table = await smallTable(effects, random);
  const scene = picture ? layCards(table, picture, effects, random) : enlarge(table, effects);
  return capture(await scene, effects, random);
}

/** The picture as some publishers release it: with SAMPLE across it, which real cards lack. */
export async function withWatermark(picture: Uint8Array): Promise<Uint8Array> {
  const { width, height } = await sharp(picture).metadata();
  const word = text('SAMPLE', width / 2, height * 0.54, {
    size: width * 0.22,
    fill: '#ffffff',
    weight: 'black',
    anchor: 0.5,
  });
  const stamp = svgDocument(
    width,
    height,
    tag('g', { opacity: 0.75, stroke: '#555555', 'stroke-width': 1.5 }, word),
  );
  return sharp(picture)
    .composite([{ input: stamp }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
