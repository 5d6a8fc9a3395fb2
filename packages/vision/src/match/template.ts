import { blankPlane, type Greys, type Plane, type Pyramid, sampleCard } from '../image/layers';
import { boxPose, type Pose } from '../image/pose';

const LIGHT_REACH = 3;

/** A grid of square blocks over the card at one size. */
export class Grid {
  /** Where each block starts in the plane. */
  readonly starts: Int32Array;
  /** Each block's centre on the card, from 0 to 1. */
  readonly u: Float32Array;
  readonly v: Float32Array;
  /** Reused for whatever is being compared. */
  readonly view: Plane;
  private readonly sums: Float64Array;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly block: number,
    readonly columns: number,
    readonly rows: number,
    margin: number,
  ) {
    const count = columns * rows;
    const place = (index: number, steps: number, extent: number): number =>
      margin + Math.round((index * (extent - 2 * margin - block)) / (steps - 1));
    this.starts = new Int32Array(count);
    this.u = new Float32Array(count);
    this.v = new Float32Array(count);
    for (let i = 0; i < count; i++) {
      const left = place(i % columns, columns, width);
      const top = place(Math.floor(i / columns), rows, height);
      this.starts[i] = top * width + left;
      this.u[i] = (left + block / 2) / width;
      this.v[i] = (top + block / 2) / height;
    }
    this.view = blankPlane(width, height, 1);
    this.sums = new Float64Array((width + 1) * (height + 1));
  }

  /** Fills `view` with the card at `pose`, less its local mean: glare and shade change slowly. */
  look(luma: Pyramid, pose: Pose): void {
    const { width, height, view, sums } = this;
    const { data } = view;
    const pitch = width + 1;
    sampleCard(luma, pose, view);
    for (let y = 0, at = 0; y < height; y++) {
      let row = 0;
      for (let to = (y + 1) * pitch + 1, end = to + width; to < end; to++) {
        row += data[at++];
        sums[to] = sums[to - pitch] + row;
      }
    }
    for (let y = 0, at = 0; y < height; y++) {
      const top = Math.max(0, y - LIGHT_REACH);
      const bottom = Math.min(height, y + LIGHT_REACH + 1);
      for (let x = 0; x < width; x++) {
        const left = Math.max(0, x - LIGHT_REACH);
        const right = Math.min(width, x + LIGHT_REACH + 1);
        const sum =
          sums[bottom * pitch + right] -
          sums[bottom * pitch + left] -
          sums[top * pitch + right] +
          sums[top * pitch + left];
        data[at++] -= sum / ((right - left) * (bottom - top));
      }
    }
  }
}

export const COARSE = new Grid(16, 22, 5, 4, 6, 1);
export const MEDIUM = new Grid(32, 44, 6, 6, 8, 1);
export const FINE = new Grid(64, 88, 7, 8, 12, 3);

/** The variance, in grey levels, below which a block counts as blank. */
const NOISE = 6;

/**
 * A reference picture cut into blocks, each freed of its own brightness and contrast, so that
 * shade and glare spoil only the blocks that they cover.
 */
export class Template {
  /** For each pixel of each block: its value, then its two gradients. */
  private readonly pixels: Float32Array;
  /** For each block, the xx, xy and yy sums of its gradients. */
  readonly structure: Float32Array;
  /** From 0 for a blank block to 1 for one with clear detail. */
  readonly detail: Float32Array;
  /** Left by `compare`: each block's correlation, and its two gradients' correlations. */
  readonly agreement: Float32Array;
  readonly pull: Float32Array;

  constructor(
    readonly grid: Grid,
    picture: Greys,
  ) {
    const count = grid.starts.length;
    this.pixels = new Float32Array(3 * count * grid.block ** 2);
    this.structure = new Float32Array(3 * count);
    this.detail = new Float32Array(count);
    this.agreement = new Float32Array(count);
    this.pull = new Float32Array(2 * count);
    grid.look(picture.luma, boxPose(0, 0, picture.width, picture.height));
    for (let block = 0; block < count; block++) this.cut(block);
  }

  /** Compares every block with the card at `pose`. */
  compare(luma: Pyramid, pose: Pose): Float32Array {
    const { grid, pixels, agreement, pull } = this;
    const { block: side, width, starts } = grid;
    const { data } = grid.view;
    const area = side * side;
    grid.look(luma, pose);
    for (let block = 0, from = 0; block < starts.length; block++) {
      let sum = 0;
      let squares = 0;
      let match = 0;
      let pullX = 0;
      let pullY = 0;
      for (let row = 0; row < side; row++) {
        for (let at = starts[block] + row * width, end = at + side; at < end; at++, from += 3) {
          const value = data[at];
          sum += value;
          squares += value * value;
          match += value * pixels[from];
          pullX += value * pixels[from + 1];
          pullY += value * pixels[from + 2];
        }
      }
      const gain = 1 / Math.sqrt(squares - (sum * sum) / area + area * 0.5);
      agreement[block] = match * gain;
      pull[2 * block] = pullX * gain;
      pull[2 * block + 1] = pullY * gain;
    }
    return agreement;
  }

  private cut(block: number): void {
    const { pixels, grid } = this;
    const { block: side, width } = grid;
    const { data } = grid.view;
    const area = side * side;
    const first = 3 * block * area;
    const last = first + 3 * area;
    let mean = 0;
    let meanX = 0;
    let meanY = 0;
    for (let row = 0, to = first; row < side; row++) {
      for (let at = grid.starts[block] + row * width, end = at + side; at < end; at++, to += 3) {
        mean += pixels[to] = data[at];
        meanX += pixels[to + 1] = (data[at + 1] - data[at - 1]) / 2;
        meanY += pixels[to + 2] = (data[at + width] - data[at - width]) / 2;
      }
    }
    let energy = 1e-3;
    let alongX = 0;
    let alongY = 0;
    for (let at = first; at < last; at += 3) {
      const value = (pixels[at] -= mean / area);
      energy += value * value;
      alongX += value * pixels[at + 1];
      alongY += value * pixels[at + 2];
    }
    const gain = 1 / Math.sqrt(energy);
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (let at = first; at < last; at += 3) {
      // The part of a gradient that looks like a change of contrast says nothing about movement.
      const dx = (pixels[at + 1] - meanX / area - (pixels[at] * alongX) / energy) * gain;
      const dy = (pixels[at + 2] - meanY / area - (pixels[at] * alongY) / energy) * gain;
      pixels[at] *= gain;
      pixels[at + 1] = dx;
      pixels[at + 2] = dy;
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
    }
    this.structure[3 * block] = xx;
    this.structure[3 * block + 1] = xy;
    this.structure[3 * block + 2] = yy;
    this.detail[block] = energy / (energy + area * NOISE ** 2);
  }
}
