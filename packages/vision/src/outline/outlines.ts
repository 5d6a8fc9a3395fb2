import type { Layers } from '../image/layers';
import { brightnessEdges, colourEdges } from './edges';
import { findOutlines, type Outline } from './quads';

/** A photo's possible card outlines, best first, found in up to three ways as they are needed. */
export class Outlines {
  /** From a small map and its longest lines, which is enough for most photos. */
  readonly obvious: Outline[];
  private found: Outline[] | undefined;

  constructor(private readonly photo: Layers) {
    this.obvious = findOutlines(brightnessEdges(photo, 220), 20, 1);
  }

  get thorough(): Outline[] {
    return (this.found ??= findOutlines(brightnessEdges(this.photo, 400), 40, 10));
  }

  get byColour(): Outline[] {
    return findOutlines(colourEdges(this.photo, 220), 24, 3);
  }
}
