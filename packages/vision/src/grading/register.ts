import { type Greys, type Plane, type Pyramid, pyramidOf } from '../image/layers';
import { type Pose, upsideDown } from '../image/pose';
import { align } from '../match/align';
import { COARSE, FINE, Grid, MEDIUM, Template } from '../match/template';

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

/** The two faces of a double-faced card share a frame, so only the artwork tells them apart. */
const ARTWORK = FINE.v.map((v, block) =>
  Number(v > 0.15 && v < 0.55 && Math.abs(FINE.u[block] - 0.5) < 0.35),
);
const SAME_ARTWORK = 0.6;

/** Whether the card at `pose`, either end up, shows `face`. */
export function showsFace(photo: Pyramid, pose: Pose, face: Plane): boolean {
  const print = greysOf(pyramidOf(face));
  return [pose, upsideDown(pose)].some((start) => {
    const near = [COARSE, MEDIUM, FINE].reduce(
      (rough, grid) => align(new Template(grid, print), greysOf(photo), rough, STEPS).pose,
      start,
    );
    return align(new Template(FINE, print), greysOf(photo), near, 0, ARTWORK).fit >= SAME_ARTWORK;
  });
}
