import { blankPlane, type Layers, type Plane } from '../image/layers';
import { type Pose, scaled } from '../image/pose';
import { sampleCard } from '../image/sampling';

/** The card, straightened and small. */
export interface Patch {
  luma: Plane;
  red: Plane;
  blue: Plane;
}

const CELL = 4;
const COLUMNS = 7;
const ROWS = 9;
const CELLS = COLUMNS * ROWS;
const DIRECTIONS = 8;
const WIDTH = (COLUMNS + 1) * CELL;
const HEIGHT = (ROWS + 1) * CELL;
/** The rim is left out: with a rough outline it shows the table as often as the card. */
const INSET = 0.92;

export const FEATURE_COUNT = CELLS * (DIRECTIONS + 2);

const PADDED_COLUMNS = COLUMNS + 2;
const histograms = new Float32Array(PADDED_COLUMNS * (ROWS + 2) * DIRECTIONS);

export function blankPatch(): Patch {
  const colour = (): Plane => blankPlane(2 * COLUMNS + 2, 2 * ROWS + 2, 1);
  return { luma: blankPlane(WIDTH, HEIGHT, 1), red: colour(), blue: colour() };
}

export function samplePatch(layers: Layers, pose: Pose, patch: Patch): void {
  const inset = scaled(pose, INSET);
  sampleCard(layers.luma, inset, patch.luma);
  sampleCard(layers.red, inset, patch.red);
  sampleCard(layers.blue, inset, patch.blue);
}

/** Shares each gradient between its two nearest directions and four nearest cells. */
function collectGradients(luma: Float32Array): void {
  histograms.fill(0);
  for (let y = 0; y < HEIGHT - 1; y++) {
    const row = ((y + 1) / CELL) | 0;
    const down = (y + 1) / CELL - row;
    for (let x = 0, at = y * WIDTH; x < WIDTH - 1; x++, at++) {
      const falling = luma[at + WIDTH + 1] - luma[at];
      const rising = luma[at + 1] - luma[at + WIDTH];
      const dx = falling + rising;
      const dy = falling - rising;
      const sizeX = Math.abs(dx);
      const sizeY = Math.abs(dy);
      const leftward = +(dx < 0);
      const upward = +(dy < 0);
      const steep = +(sizeY > sizeX);
      // Strong edges are damped, so that a frame line or a glare spot cannot drown the artwork.
      const damping = 1 / Math.sqrt(sizeX + sizeY + 8);
      const straight = Math.abs(sizeX - sizeY) * damping;
      const diagonal = (sizeX + sizeY) * damping * 0.7 - straight * 0.7;
      const column = ((x + 1) / CELL) | 0;
      const across = (x + 1) / CELL - column;
      const cell = (row * PADDED_COLUMNS + column) * DIRECTIONS;
      const a = cell + steep * (2 + upward) + (1 - steep) * leftward;
      const b = cell + 4 + 2 * upward + leftward;
      const below = PADDED_COLUMNS * DIRECTIONS;
      const lowerRight = across * down;
      const upperRight = across - lowerRight;
      const lowerLeft = down - lowerRight;
      const upperLeft = 1 - across - lowerLeft;
      histograms[a] += straight * upperLeft;
      histograms[b] += diagonal * upperLeft;
      histograms[a + DIRECTIONS] += straight * upperRight;
      histograms[b + DIRECTIONS] += diagonal * upperRight;
      histograms[a + below] += straight * lowerLeft;
      histograms[b + below] += diagonal * lowerLeft;
      histograms[a + below + DIRECTIONS] += straight * lowerRight;
      histograms[b + below + DIRECTIONS] += diagonal * lowerRight;
    }
  }
}

function writeGradients(out: Float64Array): void {
  let total = 0;
  for (let i = 0; i < histograms.length; i++) total += histograms[i];
  const floor = (0.4 * total) / CELLS + 1;
  for (let row = 1, to = 0; row <= ROWS; row++) {
    for (let column = 1; column <= COLUMNS; column++) {
      const from = (row * PADDED_COLUMNS + column) * DIRECTIONS;
      let sum = floor;
      for (let i = 0; i < DIRECTIONS; i++) sum += histograms[from + i];
      for (let i = 0; i < DIRECTIONS; i++) out[to++] = Math.sqrt(histograms[from + i] / sum);
    }
  }
}

/** Each cell's colour against the card's mean colour, whatever the photo's saturation. */
function writeColours({ red, blue }: Patch, out: Float64Array): void {
  const start = CELLS * DIRECTIONS;
  let energy = 0;
  for (let plane = 0; plane < 2; plane++) {
    const { data, width } = plane ? blue : red;
    const first = start + plane * CELLS;
    let mean = 0;
    for (let cell = 0; cell < CELLS; cell++) {
      const at = (2 * ((cell / COLUMNS) | 0) + 1) * width + 2 * (cell % COLUMNS) + 1;
      out[first + cell] = (data[at] + data[at + 1] + data[at + width] + data[at + width + 1]) / 4;
      mean += out[first + cell] / CELLS;
    }
    for (let i = first; i < first + CELLS; i++) energy += (out[i] -= mean) ** 2;
  }
  const gain = 0.15 / Math.sqrt(energy / (2 * CELLS) + 4);
  for (let i = start; i < FEATURE_COUNT; i++) out[i] *= gain;
}

/** A coarse map of edge directions and colours that changes little with light or a rough outline. */
export function featuresOf(patch: Patch, out: Float64Array): Float64Array {
  collectGradients(patch.luma.data);
  writeGradients(out);
  writeColours(patch, out);
  return out;
}
