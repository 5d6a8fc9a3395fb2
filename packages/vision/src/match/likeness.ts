import type { Layers } from '../image/layers';
import { ramp } from '../image/linear';
import type { Pose } from '../image/pose';
import { type Thumbnail, WHOLE_THUMBNAIL } from '../index/thumbnail';
import { align, type Alignment } from './align';
import { compareContours, contoursOf } from './contours';
import { COARSE, FINE, type Grid, MEDIUM, Template } from './template';

/** How far a point lies in the upper middle of the picture, where every game shows artwork. */
function inArtwork(u: number, v: number, turned: boolean): number {
  const across = turned ? v : u;
  const down = turned ? 1 - u : v;
  return ramp(Math.abs(across - 0.5), 0.42, 0.3) * ramp(down, 0.1, 0.2) * ramp(down, 0.58, 0.46);
}

function artworkWeights(grid: Grid, turned: boolean): Float32Array {
  return grid.u.map((u, block) => inArtwork(u, grid.v[block], turned));
}

const FIRM_FIT = 0.55;

const ARTWORK = new Map(
  [COARSE, MEDIUM, FINE].map((grid) => [
    grid,
    [artworkWeights(grid, false), artworkWeights(grid, true)],
  ]),
);

/** A reference picture, ready to be compared with photos and with other references. */
export class Likeness {
  private readonly templates = new Map<Grid, Template>();
  private contours: Float32Array | undefined;

  constructor(readonly thumbnail: Thumbnail) {}

  template(grid: Grid): Template {
    const template = this.templates.get(grid) ?? new Template(grid, this.thumbnail);
    this.templates.set(grid, template);
    return template;
  }

  artwork(grid: Grid): Float32Array {
    return ARTWORK.get(grid)![Number(this.thumbnail.turned)];
  }

  /** Pulls a rough outline in, from as far as about a tenth of the card's size. */
  approach(photo: Layers, start: Pose): Alignment {
    const medium = this.template(MEDIUM);
    const whole = align(medium, photo, align(this.template(COARSE), photo, start, 6).pose, 6);
    if (whole.fit >= FIRM_FIT) return whole;
    // A thumb or another border can drag the whole card off, where the artwork alone holds.
    const { pose, fit } = align(medium, photo, start, 6, this.artwork(MEDIUM));
    if (fit < FIRM_FIT) return whole;
    const anchored = align(medium, photo, pose, 6);
    return anchored.fit > whole.fit ? anchored : whole;
  }

  settle(photo: Layers, start: Pose): Alignment {
    return align(this.template(FINE), photo, start, 4);
  }

  /** For each fine block, how well shades and edge directions agree with the card at `pose`. */
  compare(photo: Layers, pose: Pose): { shades: Float32Array; edges: Float32Array } {
    if (!this.contours) {
      FINE.look(this.thumbnail.luma, WHOLE_THUMBNAIL);
      this.contours = contoursOf(FINE.view);
    }
    const shades = this.template(FINE).compare(photo.luma, pose).slice();
    return { shades, edges: compareContours(FINE, this.contours, contoursOf(FINE.view)) };
  }
}
