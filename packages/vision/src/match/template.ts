import { blankPlane, type Greys, type Plane, type Pyramid } from '../image/layers';
import { boxPose, type Pose } from '../image/pose';
import { sampleCard } from '../image/sampling';

const LIGHT_REACH = 3;
const LIGHT_SIDE = 2 * LIGHT_REACH + 1;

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
  /** For each pixel, one over the number of pixels within the light's reach. */
  private readonly shares: Float64Array;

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
    this.sums = new Float64Array((width + LIGHT_SIDE) * (height + 1));
    const within = (at: number, extent: number): number =>
      Math.min(extent, at + LIGHT_REACH + 1) - Math.max(0, at - LIGHT_REACH);
    this.shares = Float64Array.from(
      this.view.data,
      (_, at) => 1 / (within(at % width, width) * within(Math.floor(at / width), height)),
    );
  }

  /** Fills `view` with the card at `pose`, less its local mean: glare and shade change slowly. */
  look(luma: Pyramid, pose: Pose): void {
    const { width, height, view, sums, shares } = this;
    const { data } = view;
    const pitch = width + LIGHT_SIDE;
    sampleCard(luma, pose, view);
    // The sums repeat past the sides, so that the loop below needs no case for them.
    for (let y = 0, at = 0; y < height; y++) {
      let row = 0;
      let to = (y + 1) * pitch + LIGHT_REACH + 1;
      for (const end = at + width; at < end; at = (at + 1) | 0, to = (to + 1) | 0) {
        row += data[at];
        sums[to] = sums[(to - pitch) | 0] + row;
      }
      for (const end = to + LIGHT_REACH; to < end; to++) sums[to] = sums[to - 1];
    }
    for (let y = 0, at = 0; y < height; y++) {
      let top = pitch * Math.max(0, y - LIGHT_REACH);
      const tall = pitch * Math.min(height, y + LIGHT_REACH + 1) - top;
      for (const end = at + width; at < end; at = (at + 1) | 0, top = (top + 1) | 0) {
        const bottom = (top + tall) | 0;
        const sum =
          sums[(bottom + LIGHT_SIDE) | 0] - sums[bottom] - sums[(top + LIGHT_SIDE) | 0] + sums[top];
        data[at] -= sum * shares[at];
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
