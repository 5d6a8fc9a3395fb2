import { clipped, disc, gradient, moved, panel, shape, star, tag } from '../art/svg';
import type { Box, Drawing, Stop } from '../art/svg';
import { cycle, times } from '../random';

export const RAINBOW = ['#ff5a7a', '#ffd84d', '#58f0a0', '#4fc3ff', '#b67aff'];
const PATTERN_STEP = 84;

/** Bare foil mirrors the room, so it is darker than paper, with bands of colour and a pattern. */
export function drawFoil(area: Box, darkening: number): Drawing {
  const bands = times(9, (band): Stop => [band / 8, cycle(RAINBOW, band), band % 2 ? 0.3 : 0.08]);
  const columns = Math.ceil(area.width / PATTERN_STEP) + 1;
  const pattern = times(columns * Math.ceil(area.height / PATTERN_STEP), (at) => {
    const row = Math.floor(at / columns);
    const x = area.x + ((at % columns) + (row % 2) / 2) * PATTERN_STEP;
    return moved(
      `translate(${x} ${area.y + (row + 0.5) * PATTERN_STEP})`,
      at % 3 ? shape(star(5, 36, 22), '#ffffff') : disc(0, 0, 26, '#ffffff'),
    );
  });
  return clipped(
    `foil${area.y}`,
    panel(area, 0, '#000000'),
    panel(area, 0, '#10121c', { 'fill-opacity': darkening }),
    gradient('across', bands, (fill) => panel(area, 0, fill)),
    tag('g', { 'fill-opacity': 0.28 }, pattern),
  );
}
