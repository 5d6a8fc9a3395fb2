import sharp, { type Sharp } from 'sharp';
import { inset, moved, svgDocument, tag, type Box } from './art/svg';
import { text } from './art/text';
import { aimCamera, expose, PHOTO_ASPECT, project, type Raster, type View } from './photo/camera';
import { CLEAR, type Effects } from './photo/effects';
import { drawOverCard, drawTable, drawUnderCard, holderBox } from './photo/props';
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
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function sharpOf({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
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

/** The table is drawn small and enlarged, which also puts it slightly out of focus. */
function enlarge(table: Raster, { width }: Effects): Promise<Raster> {
  return rasterOf(sharpOf(table).resize({ width, kernel: 'linear' }));
}

async function layCards(
  table: Raster,
  picture: Uint8Array,
  effects: Effects,
  random: Random,
): Promise<Raster> {
  const size = await sharp(picture).metadata();
  const mmPerPixel = LONG_SIDE_MM / Math.max(size.width, size.height);
  const [width, height] = [size.width * mmPerPixel, size.height * mmPerPixel];
  const place = { x: -width / 2, y: -height / 2, width, height };
  const longSide = effects.fill * (width > height ? 1 : PHOTO_ASPECT);
  const view = aimCamera(longSide / LONG_SIDE_MM, effects, random);
  const held = inset(holderBox(effects.holder, place), -3);
  await layProps(table, view, drawUnderCard(effects.holder, place, random), held);
  const photo = await enlarge(table, effects);

  const pixels = Math.round(longSide * effects.width);
  const layCard = async (card: Uint8Array, x: number, y: number): Promise<void> => {
    const fitted = sharp(card).resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
    const layer = await rasterOf(fitted.toColourspace('srgb').ensureAlpha());
    project(photo, view, layer, { ...place, x: place.x + x, y: place.y + y }, CORNER_RADIUS_MM);
  };
  const gap = effects.holder === 'binder' ? 7 : random.between(10, 18);
  for (const [index, [column, row]] of NEIGHBOUR_PLACES.entries()) {
    const other = effects.otherCards[index];
    if (other) await layCard(other, column * (width + gap), row * (height + gap));
  }
  await layCard(picture, 0, 0);
  await layProps(
    photo,
    view,
    drawOverCard(effects, place, random),
    inset(held, effects.fingers ? -60 : 0),
  );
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
  const svg = svgDocument(
    TABLE_FRAME.width,
    TABLE_FRAME.height,
    drawTable(effects, TABLE_FRAME, random),
  );
  const table = await rasterOf(sharp(svg).removeAlpha());
  let photo = await (picture ? layCards(table, picture, effects, random) : enlarge(table, effects));
  // sharp refuses a smaller sigma.
  if (effects.blur >= 0.3)
    photo = await rasterOf(sharpOf(photo).blur({ sigma: effects.blur, minAmplitude: 0.1 }));
  expose(photo, effects, random);
  return sharpOf(photo).jpeg({ quality: 86, optimiseCoding: false }).toBuffer();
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
