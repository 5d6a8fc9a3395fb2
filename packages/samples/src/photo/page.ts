import { inset } from '../art/svg';
import { seededRandom } from '../random';
import { aimCamera, PHOTO_ASPECT } from './camera';
import { CLEAR, type Effects } from './effects';
import { drawGlare, drawPlastic } from './props';
import { capture, enlarge, layCard, layProps, placeOf, smallTable } from './raster';

/** From one pocket to the next, in millimetres. */
const PITCH = { across: 71, down: 96 };
const POCKET = { width: 63, height: 88 };
const PAGE: Effects = {
  ...CLEAR,
  width: 1800,
  fill: 0.9,
  tilt: 2.5,
  rotation: 1,
  holder: 'binder',
};

/**
 * A camera's view (JPEG) of cards in rows: a binder page, or with `holder: 'none'` a table.
 * A null leaves its pocket empty. `fill` is the share of the photo that the page takes.
 */
export async function simulatePage(
  pockets: (Uint8Array | null)[],
  { seed, columns = 3, ...chosen }: Partial<Effects> & { seed: string | number; columns?: number },
): Promise<Uint8Array> {
  const effects = { ...PAGE, ...chosen };
  const random = seededRandom(`page ${seed}`);
  const [width, height] = [
    columns * PITCH.across,
    Math.ceil(pockets.length / columns) * PITCH.down,
  ];
  const page = { x: -width / 2, y: -height / 2, width, height };
  const scale = effects.fill * Math.min(1 / width, PHOTO_ASPECT / height);
  const view = aimCamera(scale, effects, random);
  const photo = await enlarge(await smallTable(effects, random), effects);
  const over: string[] = [];
  for (const [index, picture] of pockets.entries()) {
    const x = page.x + ((index % columns) + 0.5) * PITCH.across;
    const y = page.y + (Math.floor(index / columns) + 0.5) * PITCH.down;
    const pocket = { ...POCKET, x: x - POCKET.width / 2, y: y - POCKET.height / 2 };
    over.push(...drawPlastic(effects.holder, pocket));
    if (!picture) continue;
    const place = await placeOf(picture, x + random.around(1.5), y + random.around(1.5));
    await layCard(photo, view, picture, place, scale * effects.width);
  }
  if (effects.glare) over.push(drawGlare(page, effects.glare, random));
  await layProps(photo, view, over, inset(page, -3));
  return capture(photo, effects, random);
}
