import type { Layers, Plane } from '../image/layers';

/** The gradient of whichever of brightness and colour changes most at each pixel. */
export interface Edges {
  width: number;
  height: number;
  /** Pixels of this map per pixel of the photo. */
  scale: number;
  strength: Float32Array;
  /** The unit vector across the edge. */
  normalX: Float32Array;
  normalY: Float32Array;
  /** The pixels on the crest of an edge. */
  crests: number[];
}

const FAINTEST_CREST = 12;
const COLOUR_GAIN = 2;

/** Keeps the plane's Sobel gradient wherever it beats what the map holds. */
function addGradients(edges: Edges, { data }: Plane, gain: number): void {
  const { width, height, strength, normalX, normalY } = edges;
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const falling = data[at + width + 1] - data[at - width - 1];
      const rising = data[at - width + 1] - data[at + width - 1];
      const dx = falling + rising + 2 * (data[at + 1] - data[at - 1]);
      const dy = falling - rising + 2 * (data[at + width] - data[at - width]);
      const energy = (dx * dx + dy * dy) * gain * gain;
      if (energy <= strength[at] * strength[at] + 16) continue;
      const size = Math.sqrt(energy);
      strength[at] = size;
      normalX[at] = (dx * gain) / size;
      normalY[at] = (dy * gain) / size;
    }
  }
}

function findCrests({ width, height, strength, normalX, normalY, crests }: Edges): void {
  for (let y = 2; y < height - 2; y++) {
    for (let at = y * width + 2, end = at + width - 4; at < end; at++) {
      const size = strength[at];
      if (size < FAINTEST_CREST) continue;
      const step = Math.abs(normalX[at]) > Math.abs(normalY[at]) ? 1 : width;
      if (size > strength[at - step] && size >= strength[at + step]) crests.push(at);
    }
  }
}

/** The planes are of one size. */
export function edgesOf(planes: Plane[], gain: number): Edges {
  const { width, height, scale } = planes[0];
  const [strength, normalX, normalY] = [0, 1, 2].map(() => new Float32Array(width * height));
  const edges = { width, height, scale, strength, normalX, normalY, crests: [] };
  for (const plane of planes) addGradients(edges, plane, gain);
  findCrests(edges);
  return edges;
}

function levelWithin(levels: Plane[], side: number): Plane {
  return levels.find(({ width, height }) => Math.max(width, height) <= side) ?? levels.at(-1)!;
}

/** `side` is the most pixels that the map may have along its longer side. */
export function brightnessEdges({ luma }: Layers, side: number): Edges {
  return edgesOf([levelWithin(luma, side)], 1);
}

/** Shows a border that is as bright as the table. */
export function colourEdges({ red, blue }: Layers, side: number): Edges {
  return edgesOf([levelWithin(red, side), levelWithin(blue, side)], COLOUR_GAIN);
}
