import type { Layers } from '../image/layers';
import { boxPose, compose, cornersOf, encloses, scaled } from '../image/pose';
import { findCardShapes, type Widths } from './card-shapes';
import { brightnessEdges, colourEdges, type Edges } from './edges';
import { findSegments } from './lines';
import { findOutlines, type Outline } from './quads';

/** The longer side of the edge map, how many lines are used, and how many outlines are kept. */
const QUICK = { side: 220, lines: 20, most: 1 };
const THOROUGH = { side: 400, lines: 40, most: 8 };
const INNER = { lines: 26, most: 4 };
const ANYWHERE = { lines: 70, most: 120, narrowest: 0.08 };
const BY_COLOUR = { side: 220, lines: 24, most: 3 };

/** A photo's possible card outlines, best first, found in several ways as they are needed. */
export class Outlines {
  private quick: Outline[] | undefined;
  private shaped: Outline[] | undefined;
  private fine: Edges | undefined;
  private found: Outline[] | undefined;

  constructor(private readonly photo: Layers) {}

  /** From a small map and its longest lines, which is enough for most photos. */
  get obvious(): Outline[] {
    return (this.quick ??= findOutlines(brightnessEdges(this.photo, QUICK.side), QUICK));
  }

  get thorough(): Outline[] {
    return (this.found ??= findOutlines(this.edges, THOROUGH));
  }

  /** Inside the best outline, which may be a sheet of paper or a box that the card lies on. */
  get inner(): Outline[] {
    const [outer] = this.thorough;
    if (!outer) return [];
    const { width, scale } = this.edges;
    const corners = cornersOf(scaled(outer.pose, 0.9));
    const crests = this.edges.crests.filter((at) =>
      encloses(corners, (at % width) / scale, at / width / scale),
    );
    return findOutlines({ ...this.edges, crests }, INNER);
  }

  /** Card shapes of any size and in any place, with no regard for the middle of the photo. */
  get anywhere(): Outline[] {
    const { width, height, scale } = this.edges;
    const widths: Widths = [ANYWHERE.narrowest * Math.max(width, height), Math.min(width, height)];
    const toPhoto = boxPose(0, 0, 1 / scale, 1 / scale);
    return (this.shaped ??= findCardShapes(
      findSegments(this.edges, ANYWHERE.lines),
      widths,
      ANYWHERE.most,
    ).map((shape) => ({ ...shape, pose: compose(toPhoto, shape.pose) })));
  }

  get byColour(): Outline[] {
    return findOutlines(colourEdges(this.photo, BY_COLOUR.side), BY_COLOUR);
  }

  private get edges(): Edges {
    return (this.fine ??= brightnessEdges(this.photo, THOROUGH.side));
  }
}
