import type { Palette } from '../data/themes';
import type { Random } from '../random';
import { markup, mix, moved, shape, type Drawing } from './svg';

/** The colours of a subject, which is drawn within about 100 units of the origin. */
export interface Brush {
  deep: string;
  dark: string;
  body: string;
  light: string;
  pale: string;
  spark: string;
  random: Random;
}

export type Painter = (brush: Brush) => Drawing[];

export function brushFor({ body, land, pale, spark }: Palette, random: Random): Brush {
  const [deep, dark] = [mix(body, land, 0.82), mix(body, land, 0.42)];
  return { deep, dark, body, light: mix(body, pale, 0.38), pale, spark, random };
}

/** Draws the right half as given, and the left half as its mirror image in shade. */
export function mirrored(brush: Brush, half: Painter): string {
  const right = markup(half(brush));
  const left = right.replace(
    /"(#[0-9a-f]{6})"/g,
    (_, hex: string) => `"${mix(hex, brush.deep, 0.24)}"`,
  );
  return moved('scale(-1 1)', left) + right;
}

/** A flat plane of a figure. Its own outline closes the hairline gaps to its neighbours. */
export function facet(points: string, colour: string): string {
  return shape(`M${points}Z`, colour, {
    stroke: colour,
    'stroke-width': 0.5,
    'stroke-linejoin': 'round',
  });
}
