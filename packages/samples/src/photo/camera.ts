import type { Box } from '../art/svg';
import type { Random } from '../random';
import type { Effects } from './effects';

/** Interleaved 8-bit RGBA. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

type Vector = [number, number, number];
/** The rows of a homography from photo pixels to millimetres on the table, the card at the origin. */
export type View = [Vector, Vector, Vector];

const CAMERA_DISTANCE_MM = 170;

function cross([a, b, c]: Vector, [d, e, f]: Vector): Vector {
  return [b * f - c * e, c * d - a * f, a * e - b * d];
}

export function aimCamera(
  photo: Raster,
  pixelsPerMm: number,
  effects: Effects,
  random: Random,
): View {
  const turn = (effects.rotation * Math.PI) / 180;
  const lean = (effects.tilt * Math.PI) / 180;
  const toward = random.between(0, 2 * Math.PI);
  const room = (effects.offCentre * (1 - effects.fill) * photo.width) / 3.5;
  const centreX = photo.width / 2 + random.around(room);
  const centreY = photo.height / 2 + random.around(room);
  const axis = (angle: number): Vector => {
    const along = Math.cos(angle - toward);
    const shortening = along * (1 - Math.cos(lean));
    const depth = (along * Math.sin(lean)) / CAMERA_DISTANCE_MM;
    return [
      pixelsPerMm * (Math.cos(angle) - shortening * Math.cos(toward)) + centreX * depth,
      pixelsPerMm * (Math.sin(angle) - shortening * Math.sin(toward)) + centreY * depth,
      depth,
    ];
  };
  const [across, down, origin] = [
    axis(turn),
    axis(turn + Math.PI / 2),
    [centreX, centreY, 1] as Vector,
  ];
  // These three are the columns of the table-to-photo map; their cross products are its inverse.
  return [cross(down, origin), cross(origin, across), cross(across, down)];
}

/** Paints `layer` onto the photo as if it lay on the table over `place`, with rounded corners. */
export function project(photo: Raster, view: View, layer: Raster, place: Box, radius = 0): void {
  const [[ax, ay, a], [bx, by, b], [cx, cy, c]] = view;
  const { data: source, width, height } = layer;
  const target = photo.data;
  const [halfWidth, halfHeight] = [place.width / 2, place.height / 2];
  const [middleX, middleY] = [place.x + halfWidth, place.y + halfHeight];
  const [scaleX, scaleY] = [width / place.width, height / place.height];
  for (let row = 0, at = 0; row < photo.height; row++) {
    for (let column = 0; column < photo.width; column++, at += 4) {
      const depth = 1 / (cx * column + cy * row + c);
      const x = (ax * column + ay * row + a) * depth - middleX;
      const outX = Math.abs(x) - halfWidth + radius;
      if (outX > radius) continue;
      const y = (bx * column + by * row + b) * depth - middleY;
      const outY = Math.abs(y) - halfHeight + radius;
      const out =
        outX > 0 && outY > 0 ? Math.sqrt(outX * outX + outY * outY) : Math.max(outX, outY);
      if (out > radius) continue;

      const u = Math.min(Math.max((x + halfWidth) * scaleX - 0.5, 0), width - 1.001);
      const v = Math.min(Math.max((y + halfHeight) * scaleY - 0.5, 0), height - 1.001);
      const right = u - (u | 0);
      const down = v - (v | 0);
      const top = ((v | 0) * width + (u | 0)) * 4;
      const bottom = top + width * 4;
      const w00 = (1 - right) * (1 - down) * source[top + 3]!;
      const w10 = right * (1 - down) * source[top + 7]!;
      const w01 = (1 - right) * down * source[bottom + 3]!;
      const w11 = right * down * source[bottom + 7]!;
      const cover = Math.min(1, (radius - out) * 12) / 255;
      const kept = 1 - (w00 + w10 + w01 + w11) * cover;
      if (kept === 1) continue;
      for (let channel = 0; channel < 3; channel++) {
        const colour =
          source[top + channel]! * w00 +
          source[top + 4 + channel]! * w10 +
          source[bottom + channel]! * w01 +
          source[bottom + 4 + channel]! * w11;
        target[at + channel] = target[at + channel]! * kept + colour * cover + 0.49;
      }
    }
  }
}

/** Applies the room's light and the sensor's noise. Blacks lift a little, as print does under a lamp. */
export function expose({ data, width, height }: Raster, effects: Effects, random: Random): void {
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const level = (1 - effects.darkness * 0.96) * 0.9;
  const warmth = random.between(-0.1, 0.16) * effects.cast;
  const [red, green, blue] = [level * (1 + warmth), level, level * (1 - warmth * 1.3)];
  const [slopeX, slopeY] = [random.around(0.45) * effects.cast, random.around(0.45) * effects.cast];
  const lift = 14 + 16 * effects.cast;
  const grain = (effects.noise * 20) / 128;
  let state = random.integer(1, 2 ** 24);
  for (let row = 0, at = 0; row < height; row++) {
    const y = row / height - 0.5;
    for (let column = 0; column < width; column++, at += 4) {
      const x = column / width - 0.5;
      const light = 1 + slopeX * x + slopeY * y - 0.35 * (x * x + y * y);
      // A million draws a photo are too many for the seeded generator; one multiplication will do.
      state = (Math.imul(state, 1664525) + 1013904223) | 0;
      const noise = (state >> 24) * grain;
      pixels[at] = (pixels[at]! + lift) * red * light + noise;
      pixels[at + 1] = (pixels[at + 1]! + lift) * green * light + noise;
      pixels[at + 2] = (pixels[at + 2]! + lift) * blue * light + noise;
    }
  }
}
