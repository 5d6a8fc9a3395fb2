import sharp from 'sharp';
import { disc, line, moved, shape, svgDocument, through, translucent, type Point } from './art/svg';
import { seededRandom, times, type Random } from './random';

/** Each runs from 0 (none) to 1 (ruined). With one seed, more wear keeps the marks of less. */
export interface Wear {
  seed: string | number;
  corners?: number;
  edges?: number;
  surface?: number;
  /** How far the print sits to the right of where it should, in millimetres. */
  miscut?: number;
}

const LONG_SIDE_MM = 88;
const RADIUS_MM = 3;
const CARDBOARD = '#f1eee6';
const GRIME = '#776f62';

/** The ragged patch where a corner's ink has flaked off, for the corner at the origin. */
function wornCorner(amount: number, colour: string, random: Random): string {
  const depth = amount * random.between(0.7, 1.3);
  const rim = times(13, (step): Point => {
    const angle = (step / 12) * (Math.PI / 2);
    const reach = RADIUS_MM - depth * random.between(0.6, 1.1) * (0.4 + 0.6 * Math.sin(2 * angle));
    return [RADIUS_MM - reach * Math.cos(angle), RADIUS_MM - reach * Math.sin(angle)];
  });
  return amount
    ? shape(`${through([...rim, [RADIUS_MM, 0], [0, 0], [0, RADIUS_MM]])}Z`, colour)
    : '';
}

/** Chips along the edge that runs right from the origin. */
function chips(amount: number, length: number, colour: string, random: Random): string[] {
  const all = times(40, () => {
    const [start, span] = [random.between(7, length - 10), random.between(0.6, 2.6)];
    const depth = random.between(0.3, 0.6) * (0.8 + amount);
    return shape(`M${start} 0q${span / 2} ${depth * 1.5} ${span} 0Z`, colour);
  });
  return all.slice(0, Math.ceil(amount ** 1.5 * all.length));
}

function scratches(amount: number, width: number, height: number, random: Random): string[] {
  const all = times(36, () => {
    const length = random.between(8, 26);
    const place = `translate(${random.between(0.25, 0.75) * width} ${random.between(0.17, 0.83) * height})`;
    return moved(
      `${place} rotate(${random.between(0, 180)})`,
      line(
        `M${-length / 2} 0q${length / 2} ${random.around(2)} ${length} 0`,
        CARDBOARD,
        random.between(0.13, 0.24),
        translucent(random.between(0.55, 0.9)),
      ),
      disc(random.around(4), random.around(4), random.between(0.1, 0.3), CARDBOARD),
    );
  });
  return all.slice(0, Math.ceil(amount ** 1.5 * all.length));
}

/** A card picture (PNG) with whitened corners, chipped edges and scratches, to photograph. */
export async function withWear(picture: Uint8Array, wear: Wear): Promise<Uint8Array> {
  const { corners = 0, edges = 0, surface = 0, miscut = 0 } = wear;
  const random = seededRandom(`wear ${wear.seed}`);
  const size = await sharp(picture).metadata();
  const pixelsPerMm = Math.max(size.width, size.height) / LONG_SIDE_MM;
  const [width, height] = [size.width / pixelsPerMm, size.height / pixelsPerMm];
  const border = await sharp(picture)
    .extract({ left: 4, top: size.height >> 1, width: 1, height: 1 })
    .raw()
    .toBuffer();
  // A pale border shows its wear as dirt.
  const colour = Math.min(...border.subarray(0, 3)) > 160 ? GRIME : CARDBOARD;
  const origins = ['0 0', `${width} 0`, `${width} ${height}`, `0 ${height}`];
  const marks = moved(
    `scale(${pixelsPerMm})`,
    origins.map((origin, side) =>
      moved(
        `translate(${origin}) rotate(${side * 90})`,
        wornCorner(corners, colour, random),
        chips(edges, side % 2 ? height : width, colour, random),
      ),
    ),
    scratches(surface, width, height, random),
  );
  const shift = Math.round(miscut * pixelsPerMm);
  return sharp(picture)
    .extract({ left: 0, top: 0, width: size.width - shift, height: size.height })
    .extend({ left: shift, extendWith: 'copy' })
    .composite([{ input: svgDocument(size.width, size.height, marks) }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
