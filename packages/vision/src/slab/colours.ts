import { type Pose, project } from '../image/pose';
import type { RgbImage } from '../types';

type Colour = [red: number, green: number, blue: number];

function colourAt(
  { data, width, height }: RgbImage,
  card: Pose,
  u: number,
  v: number,
): Colour | null {
  const [x, y] = project(card, u, v);
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return null;
  const at = 3 * (Math.floor(y) * width + Math.floor(x));
  return [data[at], data[at + 1], data[at + 2]];
}

const COLUMNS = [0.08, 0.2, 0.32, 0.68, 0.8, 0.92];
const STEP = 0.006;

/** In how many columns above the card the colour occurs between two heights. */
function columnsWith(
  image: RgbImage,
  card: Pose,
  [from, to]: [number, number],
  fits: (colour: Colour) => boolean,
): number {
  const heights = Array.from(
    { length: Math.round((to - from) / STEP) },
    (_, step) => from + step * STEP,
  );
  return COLUMNS.filter((u) =>
    heights.some((v) => {
      const colour = colourAt(image, card, u, v);
      return colour !== null && fits(colour);
    }),
  ).length;
}

/** Wood and skin are redder than green too, but also far greener than blue. */
const isRed = ([red, green, blue]: Colour): boolean =>
  red > 1.35 * green + 8 && red - green > 2 * Math.abs(green - blue);
const isBlue = ([red, green, blue]: Colour): boolean => blue > 1.3 * red + 10 && green > red;
const isPale = (colour: Colour): boolean =>
  Math.min(...colour) > Math.max(60, 0.7 * Math.max(...colour));

/** PSA's: a red line above and below a pale label. The photo may have lost the upper one. */
export function hasRedFrame(image: RgbImage, card: Pose): boolean {
  const isCutOff = !colourAt(image, card, 0.5, -0.37);
  return (
    (isCutOff || columnsWith(image, card, [-0.45, -0.28], isRed) >= 4) &&
    columnsWith(image, card, [-0.2, -0.06], isRed) >= 4 &&
    columnsWith(image, card, [-0.27, -0.22], isPale) >= 4
  );
}

/** That of CGC's label until 2023. */
export function hasBlueHeading(image: RgbImage, card: Pose): boolean {
  return columnsWith(image, card, [-0.38, -0.26], isBlue) >= 4;
}

/** SGC holds the card in a black insert. */
export function hasBlackInsert(image: RgbImage, card: Pose): boolean {
  const around = [0.2, 0.5, 0.8].flatMap((v) =>
    [-0.05, 1.05].map((u) => colourAt(image, card, u, v)),
  );
  return around.filter((colour) => colour && Math.max(...colour) < 70).length >= 5;
}
