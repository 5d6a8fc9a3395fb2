import { type Greys, type Plane, type Pyramid, pyramidOf } from '../image/layers';
import type { Pose } from '../image/pose';
import { align } from '../match/align';
import { Grid, Template } from '../match/template';

const GRIDS = [new Grid(126, 176, 12, 9, 13, 6), new Grid(315, 440, 22, 12, 17, 15)];
const STEPS = 6;

const greysOf = (luma: Pyramid): Greys => ({ luma, width: luma[0].width, height: luma[0].height });

/** Sharpens a pose that is good enough to name a card until thin lines of print coincide. */
export function registerPrint(photo: Pyramid, picture: Plane, rough: Pose): Pose {
  const print = greysOf(pyramidOf(picture));
  return GRIDS.reduce(
    (pose, grid) => align(new Template(grid, print), greysOf(photo), pose, STEPS).pose,
    rough,
  );
}
