import sharp, { type Sharp } from 'sharp';
import { inset, moved, svgDocument, tag, type Box } from './art/svg';
import { text } from './art/text';
import { aimCamera, expose, project, type Raster, type View } from './photo/camera';
import { CLEAR, type Effects } from './photo/effects';
import { drawOverCard, drawTable, drawUnderCard } from './photo/props';
import { seededRandom, type Random } from './random';

export { CLEAR, HOLDERS, mixedEffects, type Effects } from './photo/effects';

const LONG_SIDE_MM = 88;
const CORNER_RADIUS_MM = 3;
const PROP_PIXELS_PER_MM = 3;
const TABLE_FRAME = { x: 0, y: 0, width: 360, height: 480 };
const NEIGHBOUR_PLACES = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

async function rasterOf(image: Sharp): Promise<Raster> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function sharpOf({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function cardRaster(picture: Uint8Array, longSide: number): Promise<Raster> {
  const side = Math.round(longSide);
  return rasterOf(sharp(picture).resize(side, side, { fit: 'inside' }).toColourspace('srgb'));
}

async function layProps(photo: Raster, view: View, drawing: string[], area: Box): Promise<void> {
  if (drawing.length === 0) return;
  const placed = moved(`scale(${PROP_PIXELS_PER_MM}) translate(${-area.x} ${-area.y})`, drawing);
  const svg = svgDocument(
    area.width * PROP_PIXELS_PER_MM,
    area.height * PROP_PIXELS_PER_MM,
    placed,
  );
  project(photo, view, await rasterOf(sharp(svg)), area);
}

async function layCard(
  photo: Raster,
  picture: Uint8Array,
  effects: Effects,
  random: Random,
): Promise<void> {
  const { width: pictureWidth, height: pictureHeight } = await sharp(picture).metadata();
  const longSide = effects.fill * (pictureWidth > pictureHeight ? photo.width : photo.height);
  const card = await cardRaster(picture, longSide);
  const pixelsPerMm = longSide / LONG_SIDE_MM;
  const [width, height] = [card.width / pixelsPerMm, card.height / pixelsPerMm];
  const place = { x: -width / 2, y: -height / 2, width, height };
  const view = aimCamera(photo, pixelsPerMm, effects, random);
  const surroundings = inset(place, -60);

  await layProps(photo, view, drawUnderCard(effects.holder, place, random), surroundings);
  const gap = effects.holder === 'binder' ? 7 : random.between(10, 18);
  for (const [index, [column, row]] of NEIGHBOUR_PLACES.entries()) {
    const other = effects.otherCards[index];
    if (!other) break;
    const beside = {
      ...place,
      x: place.x + column * (width + gap),
      y: place.y + row * (height + gap),
    };
    project(photo, view, await cardRaster(other, longSide), beside, CORNER_RADIUS_MM);
  }
  project(photo, view, card, place, CORNER_RADIUS_MM);
  await layProps(photo, view, drawOverCard(effects, place, random), surroundings);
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
  const table = svgDocument(
    TABLE_FRAME.width,
    TABLE_FRAME.height,
    drawTable(effects.table, TABLE_FRAME, random),
  );
  const tableTop = sharpOf(await rasterOf(sharp(table)));
  let photo = await rasterOf(tableTop.resize({ width: effects.width, kernel: 'linear' }));
  if (picture) await layCard(photo, picture, effects, random);
  // sharp refuses a smaller sigma.
  if (effects.blur >= 0.3)
    photo = await rasterOf(
      sharpOf(photo).removeAlpha().blur({ sigma: effects.blur, minAmplitude: 0.05 }),
    );
  expose(photo, effects, random);
  return sharpOf(photo).removeAlpha().jpeg({ quality: 86, optimiseCoding: false }).toBuffer();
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
