import type { RgbImage } from '../types';
import { clamp } from './linear';
import type { Point } from './pose';

export interface Plane {
  data: Float32Array;
  width: number;
  height: number;
  /** This plane's pixels per pixel of the picture that it came from. */
  scale: number;
}

/** A plane at successively halved sizes, largest first. */
export type Pyramid = Plane[];

/**
 * A picture split into brightness and two colour planes. Colours are logarithms of channel
 * ratios, so that shade leaves them alone and a colour cast only shifts them.
 */
export interface Layers {
  width: number;
  height: number;
  luma: Pyramid;
  red: Pyramid;
  blue: Pyramid;
}

export type Greys = Pick<Layers, 'width' | 'height' | 'luma'>;

/** Colour planes start at a quarter of the picture's size. */
export const COLOUR_STEP = 4;
const LONGEST_WORKING_SIDE = 800;
const SMALLEST_SIDE = 12;
const LOG_LEVEL = Float32Array.from({ length: 256 }, (_, level) => 48 * Math.log(level + 24));

export function blankPlane(width: number, height: number, scale: number): Plane {
  return { data: new Float32Array(width * height), width, height, scale };
}

function halve({ data, width, height, scale }: Plane): Plane {
  const half = blankPlane(width >> 1, height >> 1, scale / 2);
  const out = half.data;
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let from = 2 * y * width, end = to + half.width; to < end; from += 2, to++) {
      out[to] = (data[from] + data[from + 1] + data[from + width] + data[from + width + 1]) * 0.25;
    }
  }
  return half;
}

export function pyramidOf(base: Plane): Pyramid {
  const levels = [base];
  for (let top = base; Math.min(top.width, top.height) >= 2 * SMALLEST_SIDE;) {
    top = halve(top);
    levels.push(top);
  }
  return levels;
}

/** A part of a picture, in its pixels. */
export interface Window {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The picture's pixels around some points, `margin` further each way, and at least two by two. */
export function windowAround(
  { width, height }: RgbImage,
  points: Point[],
  margin: number = 0,
): Window {
  const span = (axis: 0 | 1, size: number): [start: number, length: number] => {
    const places = points.map((point) => point[axis]);
    const start = clamp(Math.floor(Math.min(...places)) - margin || 0, 0, Math.max(0, size - 2));
    const end = Math.max(Math.ceil(Math.max(...places)) + margin || 0, start + 2);
    return [start, Math.min(end, size) - start];
  };
  const [[left, across], [top, down]] = [span(0, width), span(1, height)];
  return { left, top, width: across, height: down };
}

export function lumaOf(
  image: RgbImage,
  { left, top, width, height }: Window = { ...image, left: 0, top: 0 },
): Plane {
  const { data } = image;
  const luma = blankPlane(width, height, 1);
  const grey = luma.data;
  for (let y = 0, to = 0; y < height; y++) {
    for (
      let from = 3 * ((top + y) * image.width + left), end = to + width;
      to < end;
      to++, from += 3
    ) {
      grey[to] = (77 * data[from] + 150 * data[from + 1] + 29 * data[from + 2]) >> 8;
    }
  }
  return luma;
}

/** Each channel is read from one diagonal of the four pixels, which halves the work. */
function halfLumaOf({ data, width, height }: RgbImage): Plane {
  const luma = blankPlane(width >> 1, height >> 1, 0.5);
  const grey = luma.data;
  for (let y = 0, to = 0; y < luma.height; y++) {
    for (let upper = 6 * y * width, end = to + luma.width; to < end; upper += 6, to++) {
      const lower = upper + 3 * width;
      const red = data[upper] + data[lower + 3];
      const green = data[upper + 4] + data[lower + 1];
      const blue = data[upper + 2] + data[lower + 5];
      grey[to] = (77 * red + 150 * green + 29 * blue) >> 9;
    }
  }
  return luma;
}

/** Every colour pixel is the mean of four by four pixels, `stride` apart. */
function coloursOf({ data, width, height }: RgbImage, stride: number): [red: Plane, blue: Plane] {
  const step = COLOUR_STEP * stride;
  const red = blankPlane(Math.floor(width / step), Math.floor(height / step), 1 / step);
  const blue = blankPlane(red.width, red.height, red.scale);
  const next = 3 * stride;
  for (let y = 0, to = 0; y < red.height; y++) {
    for (let x = 0; x < red.width; x++, to++) {
      let r = 0;
      let g = 0;
      let b = 0;
      for (let row = 0; row < step; row += stride) {
        const first = 3 * ((y * step + row) * width + x * step);
        const second = first + next;
        const third = second + next;
        const fourth = third + next;
        r += data[first] + data[second] + data[third] + data[fourth];
        g += data[first + 1] + data[second + 1] + data[third + 1] + data[fourth + 1];
        b += data[first + 2] + data[second + 2] + data[third + 2] + data[fourth + 2];
      }
      red.data[to] = LOG_LEVEL[r >> 4] - LOG_LEVEL[g >> 4];
      blue.data[to] = LOG_LEVEL[b >> 4] - (LOG_LEVEL[r >> 4] + LOG_LEVEL[g >> 4]) / 2;
    }
  }
  return [red, blue];
}

/** `halved` leaves out the largest planes; poses are in the image's own pixels either way. */
export function layersOf(image: RgbImage, halved: boolean = false): Layers {
  const [red, blue] = coloursOf(image, halved ? 2 : 1);
  return {
    width: image.width,
    height: image.height,
    luma: pyramidOf(halved ? halfLumaOf(image) : lumaOf(image)),
    red: pyramidOf(red),
    blue: pyramidOf(blue),
  };
}

const workingLayers = new WeakMap<RgbImage, Layers>();

/** Enough of a photo to find and name its card. Made once for each photo. */
export function workingLayersOf(image: RgbImage): Layers {
  return workingLayers.getOrInsertComputed(image, () =>
    layersOf(image, Math.max(image.width, image.height) > LONGEST_WORKING_SIDE),
  );
}
