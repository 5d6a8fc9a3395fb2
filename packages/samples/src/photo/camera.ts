import type { Box } from '../art/svg';
import type { Random } from '../random';
import type { Effects } from './effects';

/** Interleaved 8-bit pixels: RGB for the photo, RGBA for what is laid on it. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

type Vector = [number, number, number];
/** The rows of a homography from the photo (its width being 1) to millimetres from the card's middle. */
export type View = [Vector, Vector, Vector];

export const PHOTO_ASPECT = 4 / 3;
const CAMERA_DISTANCE_MM = 170;

function cross([a, b, c]: Vector, [d, e, f]: Vector): Vector {
  return [b * f - c * e, c * d - a * f, a * e - b * d];
}

/** `scale` is the share of the photo's width that a millimetre takes. */
export function aimCamera(scale: number, effects: Effects, random: Random): View {
  const turn = (effects.rotation * Math.PI) / 180;
  const lean = (effects.tilt * Math.PI) / 180;
  const toward = random.between(0, 2 * Math.PI);
  const room = (effects.offCentre * (1 - effects.fill)) / 3.5;
  const centreX = 0.5 + random.around(room);
  const centreY = PHOTO_ASPECT / 2 + random.around(room);
  const axis = (angle: number): Vector => {
    const along = Math.cos(angle - toward);
    const shortening = along * (1 - Math.cos(lean));
    const depth = (along * Math.sin(lean)) / CAMERA_DISTANCE_MM;
    return [
      scale * (Math.cos(angle) - shortening * Math.cos(toward)) + centreX * depth,
      scale * (Math.sin(angle) - shortening * Math.sin(toward)) + centreY * depth,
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

/** The columns of a row that see `place`. Each of its four sides bounds them on one end. */
function columnsOver(place: Box, [across, down, depth]: View, row: number): [number, number] {
  let [first, last] = [0, 1];
  const sides = [
    [across, place.x, 1],
    [across, place.x + place.width, -1],
    [down, place.y, 1],
    [down, place.y + place.height, -1],
  ] as const;
  for (const [axis, limit, inward] of sides) {
    const slope = inward * (axis[0] - limit * depth[0]);
    const start = inward * (axis[1] * row + axis[2] - limit * (depth[1] * row + depth[2]));
    if (slope >= 0) first = Math.max(first, -start / slope);
    else last = Math.min(last, -start / slope);
  }
  return [first, last];
}

/** Paints an RGBA layer onto the photo as if it lay on the table over `place`. */
export function project(photo: Raster, view: View, layer: Raster, place: Box, radius = 0): void {
  const [[ax, ay, a], [bx, by, b], [cx, cy, c]] = view;
  const { data: source, width, height } = layer;
  const { data: target, width: columns } = photo;
  const [halfWidth, halfHeight] = [place.width / 2, place.height / 2];
  const [middleX, middleY] = [place.x + halfWidth, place.y + halfHeight];
  const [scaleX, scaleY] = [width / place.width, height / place.height];
  for (let row = 0; row < photo.height; row++) {
    const down = row / columns;
    const [first, last] = columnsOver(place, view, down);
    for (let column = Math.ceil(first * columns); column < last * columns; column++) {
      const across = column / columns;
      const depth = 1 / (cx * across + cy * down + c);
      const x = (ax * across + ay * down + a) * depth - middleX;
      const y = (bx * across + by * down + b) * depth - middleY;
      const outX = Math.abs(x) - halfWidth + radius;
      const outY = Math.abs(y) - halfHeight + radius;
      const out =
        outX > 0 && outY > 0 ? Math.sqrt(outX * outX + outY * outY) : Math.max(outX, outY);
      if (out > radius) continue;

      const u = Math.min(Math.max((x + halfWidth) * scaleX - 0.5, 0), width - 1.001);
      const v = Math.min(Math.max((y + halfHeight) * scaleY - 0.5, 0), height - 1.001);
      const top = ((v | 0) * width + (u | 0)) * 4;
      const bottom = top + width * 4;
      const right = u - (u | 0);
      const lower = v - (v | 0);
      const w00 = (1 - right) * (1 - lower) * source[top + 3]!;
      const w10 = right * (1 - lower) * source[top + 7]!;
      const w01 = (1 - right) * lower * source[bottom + 3]!;
      const w11 = right * lower * source[bottom + 7]!;
      const cover = Math.min(1, (radius - out) * 12) / 255;
      const kept = 1 - (w00 + w10 + w01 + w11) * cover;
      if (kept === 1) continue;
      const at = (row * columns + column) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const colour =
          source[top + channel]! * w00 +
          source[top + 4 + channel]! * w10 +
          source[bottom + channel]! * w01 +
          source[bottom + 4 + channel]! * w11;
        target[at + channel] = (target[at + channel]! * kept + colour * cover + 0.49) | 0;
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
    for (let column = 0; column < width; column++, at += 3) {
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
