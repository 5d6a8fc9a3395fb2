import sharp from 'sharp';
import { blankPlane, type Plane } from '../src/image/layers';
import { clamp } from '../src/image/linear';
import { classesOf, SPACE } from '../src/reading/alphabet';
import { STRIP_HEIGHT } from '../src/reading/architecture';
import { CAP_HEIGHT, CELL, type Glyph, ORIGIN, type Typeface } from './fonts';
import { bell, between, chance, pick, random, whole } from './random';
import { phrase, type Script } from './texts';

export const STRIP_WIDTH = 192;
const [WIDTH, HEIGHT] = [STRIP_WIDTH, STRIP_HEIGHT];

/** A character, and the columns within which the network must name it. */
export interface Label {
  char: number;
  from: number;
  to: number;
}
export interface Strip {
  plane: Plane;
  labels: Label[];
}
type Faces = Record<Script, Typeface[]>;

function stamp(
  ink: Float32Array,
  glyph: Glyph,
  left: number,
  base: number,
  sx: number,
  sy: number,
  slant: number,
): void {
  const top = Math.max(0, Math.floor(base - 30 * sy));
  const bottom = Math.min(HEIGHT, Math.ceil(base + 9 * sy));
  const first = Math.max(0, Math.floor(left - 3));
  const last = Math.min(WIDTH, Math.ceil(left + glyph.advance * sx + 3));
  const bitmap = glyph.ink;
  for (let y = top; y < bottom; y++) {
    const v = ORIGIN.y + (y + 0.5 - base) / sy - 0.5;
    if (v < 0 || v >= CELL - 1) continue;
    const row = v | 0;
    for (let x = first; x < last; x++) {
      const u = ORIGIN.x + (x + 0.5 - left + slant * (y - base)) / sx - 0.5;
      if (u < 0 || u >= CELL - 1) continue;
      const column = u | 0;
      const at = row * CELL + column;
      const upper = bitmap[at] + (u - column) * (bitmap[at + 1] - bitmap[at]);
      const lower = bitmap[at + CELL] + (u - column) * (bitmap[at + CELL + 1] - bitmap[at + CELL]);
      ink[y * WIDTH + x] += (upper + (v - row) * (lower - upper)) / 255;
    }
  }
}

/** Sets phrases along a line whose capitals are centred on row `middle`. */
function setLine(
  ink: Float32Array,
  faces: Faces,
  middle: number,
  capHeight: number,
  slope: number,
): Label[] {
  const labels: Label[] = [];
  for (
    let x = between(0, chance(0.2) ? 70 : 12);
    x < WIDTH - 20;
    x += between(4, chance(0.2) ? 60 : 14)
  ) {
    const { text, script } = phrase();
    const face = pick(faces[script]);
    const height = capHeight * between(0.88, 1.12);
    const sy = height / CAP_HEIGHT;
    const sx = Math.max(0.36, sy * between(0.72, chance(0.2) ? 1.45 : 1.15));
    const tracking = chance(0.2) ? between(0, 2) : between(-0.5, 0.4);
    const slant = 0.05 * bell();
    const smallCaps = script === 'latin' && chance(0.08);
    const base = middle + height / 2 + 0.4 * bell();
    let startsWord = true;
    for (const char of text) {
      if (char === ' ') {
        x += height * between(0.3, 0.55);
        startsWord = true;
      }
      const small = smallCaps && char !== char.toUpperCase() ? 0.8 : 1;
      const glyph = face.get(small < 1 ? char.toUpperCase() : char);
      if (!glyph) continue;
      const width = glyph.advance * sx * small;
      if (x + width > WIDTH - 1) return labels;
      stamp(ink, glyph, x, base + slope * (x - WIDTH / 2), sx * small, sy * small, slant);
      const [label] = classesOf(char);
      if (label) {
        if (startsWord) labels.push({ char: SPACE, from: x - 5, to: x + 1 });
        labels.push({ char: label, from: x - 1, to: x + width + 1.5 });
        startsWord = false;
      }
      x += width + tracking;
    }
  }
  return labels;
}

/** One pass of a three-point filter, `stride` values apart. */
function smooth(data: Float32Array, stride: number, side: number): Float32Array {
  const out = data.slice();
  for (let at = stride; at < data.length - stride; at++) {
    out[at] += side * (data[at - stride] + data[at + stride] - 2 * data[at]);
  }
  return out;
}

function blur(data: Float32Array, across: number, down: number): Float32Array {
  let out = data;
  for (const [stride, sigma] of [
    [1, across],
    [WIDTH, down],
  ]) {
    const passes = Math.ceil(sigma ** 2 / 0.6);
    for (let pass = 0; pass < passes; pass++) out = smooth(out, stride, sigma ** 2 / passes / 2);
  }
  return out;
}

function resized({ data, width, height }: Plane, across: number, down: number): Plane {
  const out = blankPlane(across, down, 1);
  for (let y = 0, to = 0; y < down; y++) {
    const v = clamp(((y + 0.5) * height) / down - 0.5, 0, height - 1.001);
    const row = v | 0;
    for (let x = 0; x < across; x++, to++) {
      const u = clamp(((x + 0.5) * width) / across - 0.5, 0, width - 1.001);
      const column = u | 0;
      const at = row * width + column;
      const upper = data[at] + (u - column) * (data[at + 1] - data[at]);
      const lower = data[at + width] + (u - column) * (data[at + width + 1] - data[at + width]);
      out.data[to] = upper + (v - row) * (lower - upper);
    }
  }
  return out;
}

/** What lies behind the ink, which is 1: shade, artwork or foil, rules and the card's edges. */
function ground(middle: number, capHeight: number, slope: number): Float32Array {
  const data = new Float32Array(WIDTH * HEIGHT);
  for (const [grain, strength] of [
    [between(20, 70), 0.3],
    [between(2, 9), chance(0.25) ? 0.16 : 0.03],
  ]) {
    const coarse = blankPlane(Math.ceil(WIDTH / grain) + 1, Math.ceil(HEIGHT / grain) + 1, 1);
    const amount = strength * random();
    coarse.data = coarse.data.map(() => amount * bell());
    const fine = resized(coarse, WIDTH, HEIGHT).data;
    for (let at = 0; at < data.length; at++) data[at] += fine[at];
  }
  const fill = (left: number, right: number, top: number, bottom: number, level: number): void => {
    for (let x = Math.max(0, left | 0); x < Math.min(WIDTH, right); x++) {
      const shift = slope * (x - WIDTH / 2);
      for (let y = Math.max(0, (top + shift) | 0); y < Math.min(HEIGHT, bottom + shift); y++) {
        data[y * WIDTH + x] +=
          level * clamp(Math.min(y + 1 - top - shift, bottom + shift - y), 0, 1);
      }
    }
  };
  for (const side of [-1, 1, -1, 1]) {
    if (!chance(0.3)) continue;
    const near = middle + side * (capHeight / 2 + between(1, 8));
    const far = near + side * (chance(0.5) ? between(1, 3) : 20);
    const [left, right] = chance(0.7) ? [0, WIDTH] : [between(-90, 120), between(120, 280)];
    fill(left, right, Math.min(near, far), Math.max(near, far), between(-1, 1.3));
  }
  if (chance(0.3)) {
    const left = between(-20, WIDTH);
    fill(left, left + between(10, 120), -9, 40, between(-0.7, 0.7));
  }
  return data;
}

/** Emblems and frames where the line leaves room, which the reader must pass over. */
function addClutter(ink: Float32Array, labels: Label[]): void {
  for (let tries = 0; tries < 4; tries++) {
    const [x, y, wide, high] = [between(0, WIDTH), between(4, 20), between(1, 12), between(4, 24)];
    if (labels.some(({ from, to }) => from < x + wide && to > x - wide)) continue;
    const [waves, turn, level] = [between(0, 1.2), between(0, 1.2), between(-1, 1.5)];
    for (let row = 0; row < HEIGHT; row++) {
      for (let column = Math.max(0, (x - wide) | 0); column < Math.min(WIDTH, x + wide); column++) {
        if (((column - x) / wide) ** 2 + ((row - y) / high) ** 2 > 1) continue;
        ink[row * WIDTH + column] +=
          level * clamp(0.7 + Math.cos(waves * (column - x) + turn * Math.abs(row - y)), 0, 1);
      }
    }
  }
}

/** A printed line, as the camera's sensor takes it. `ease` runs from 1, all sharp, to 0. */
function expose(faces: Faces, ease: number): Strip {
  const capHeight = between(8.5, 15);
  const middle = HEIGHT / 2 + clamp(1.6 * bell(), -4, 4);
  const slope = 0.009 * bell();
  let ink: Float32Array = new Float32Array(WIDTH * HEIGHT);
  const labels = chance(0.04) ? [] : setLine(ink, faces, middle, capHeight, slope);
  for (const side of [-1, 1]) {
    if (chance(0.35))
      setLine(ink, faces, middle + side * capHeight * between(1.35, 2), capHeight, slope);
  }
  const weight = between(0.9, 1.9);
  if (chance(0.4)) ink = blur(ink, 0.5, 0.5).map((level) => Math.min(1, level * weight));
  const outline = chance(0.12) ? blur(ink, 1.1, 1.1) : null;
  addClutter(ink, labels);
  const scene = ground(middle, capHeight, slope);
  const behind = outline ? between(0.2, 1) : 0;
  for (let at = 0; at < scene.length; at++) {
    const paper = outline ? (scene[at] + behind) * Math.max(0, 1 - 5 * outline[at]) : scene[at];
    scene[at] = paper + ink[at] * (1 - Math.min(paper, 0.4));
  }

  const seenHeight = 4.2 + 9 * ease + 10 * random() ** 2;
  const scale = Math.min(1, seenHeight / capHeight);
  const softness = Math.min(
    0.145 * capHeight,
    between(0.28, 0.65) / scale + (chance(0.18 * (1 - ease)) ? random() : 0),
  );
  const soft = blur(scene, softness * between(0.75, 1.2), softness * between(0.75, 1.2));
  if (chance(0.08)) {
    const shake = whole(1, 2) * pick([1, WIDTH, WIDTH + 1, WIDTH - 1]);
    for (let at = 0; at + shake < soft.length; at++)
      soft[at] += 0.4 * (soft[at + shake] - soft[at]);
  }
  const plane = resized(
    { data: soft, width: WIDTH, height: HEIGHT, scale: 1 },
    Math.round(WIDTH * scale),
    Math.round(HEIGHT * scale),
  );
  const contrast = pick([-1, 1, -1]) * between(32, 170);
  const paper = 128 - contrast / 2 + between(-38, 38);
  const noise = 0.5 + Math.abs(contrast) * 0.07 * random() ** 2;
  for (let at = 0; at < plane.data.length; at++)
    plane.data[at] = paper + contrast * plane.data[at] + noise * bell();
  if (chance(0.4)) {
    const sharpening = -between(0.1, 0.5);
    plane.data = smooth(smooth(plane.data, 1, sharpening), plane.width, sharpening);
  }
  return { plane, labels };
}

/** Made-up lines of print, photographed, saved as JPEG and enlarged again as the scanner would. */
export async function drawStrips(faces: Faces, count: number, ease: number): Promise<Strip[]> {
  const strips = Array.from({ length: count }, () => expose(faces, ease));
  const pitch = HEIGHT + 3;
  const sheet = new Uint8ClampedArray(WIDTH * pitch * count).fill(128);
  const rowsOf = ({ width, height }: Plane, index: number): [inPlane: number, inSheet: number][] =>
    Array.from({ length: height }, (_, y) => [y * width, (index * pitch + y) * WIDTH]);
  strips.forEach(({ plane }, index) => {
    for (const [from, to] of rowsOf(plane, index))
      sheet.set(plane.data.subarray(from, from + plane.width), to);
  });
  const jpeg = await sharp(sheet, { raw: { width: WIDTH, height: pitch * count, channels: 1 } })
    .toColourspace('b-w')
    .jpeg({ quality: whole(68, 96), optimiseCoding: false })
    .toBuffer();
  const saved = await sharp(jpeg).toColourspace('b-w').raw().toBuffer();
  return strips.map(({ plane, labels }, index) => {
    for (const [to, from] of rowsOf(plane, index))
      plane.data.set(saved.subarray(from, from + plane.width), to);
    return { plane: resized(plane, WIDTH, HEIGHT), labels };
  });
}
