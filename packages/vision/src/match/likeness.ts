import { blankPlane, type Layers, sampleCard } from '../image/layers';
import { ramp } from '../image/linear';
import type { Pose } from '../image/pose';
import { type Thumbnail, WHOLE_THUMBNAIL } from '../index/thumbnail';
import { align, type Alignment, inView } from './align';
import { compareContours, contoursOf } from './contours';
import { COARSE, FINE, type Grid, MEDIUM, Template } from './template';

/** How far each block lies in the upper middle of the picture, where every game shows artwork. */
function artworkWeights(grid: Grid, turned: boolean): Float32Array {
  return grid.u.map((u, block) => {
    const [across, down] = turned ? [grid.v[block], 1 - u] : [u, grid.v[block]];
    return ramp(Math.abs(across - 0.5), 0.42, 0.3) * ramp(down, 0.1, 0.2) * ramp(down, 0.58, 0.46);
  });
}

const ARTWORK = new Map(
  [COARSE, MEDIUM, FINE].map((grid) => [
    grid,
    [artworkWeights(grid, false), artworkWeights(grid, true)],
  ]),
);

const COLOUR_COLUMNS = 16;
const COLOUR_ROWS = 22;
const COLOUR_MARGIN = 2;
const seen = blankPlane(COLOUR_COLUMNS, COLOUR_ROWS, 1);
const expected = blankPlane(COLOUR_COLUMNS, COLOUR_ROWS, 1);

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
    const { pose } = align(this.template(COARSE), photo, start, 6);
    return align(this.template(MEDIUM), photo, pose, 6);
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

  /** The correlation of the two cards' colours about their means; near 1 when both are plain. */
  colourAgreement(photo: Layers, pose: Pose): number {
    let both = 0;
    let inPhoto = 0;
    let inReference = 0;
    for (const channel of ['red', 'blue'] as const) {
      sampleCard(photo[channel], pose, seen);
      sampleCard(this.thumbnail[channel], WHOLE_THUMBNAIL, expected);
      let [count, a, b, aa, ab, bb] = [1e-6, 0, 0, 0, 0, 0];
      for (let y = 1; y < COLOUR_ROWS - 1; y++) {
        for (let x = 1; x < COLOUR_COLUMNS - 1; x++) {
          if (!inView(photo, pose, (x + 0.5) / COLOUR_COLUMNS, (y + 0.5) / COLOUR_ROWS)) continue;
          const here = seen.data[y * COLOUR_COLUMNS + x];
          const there = expected.data[y * COLOUR_COLUMNS + x];
          count++;
          a += here;
          b += there;
          aa += here * here;
          ab += here * there;
          bb += there * there;
        }
      }
      both += ab / count - (a * b) / count ** 2;
      inPhoto += aa / count - (a / count) ** 2;
      inReference += bb / count - (b / count) ** 2;
    }
    return (
      (both + COLOUR_MARGIN) / Math.sqrt((inPhoto + COLOUR_MARGIN) * (inReference + COLOUR_MARGIN))
    );
  }
}
