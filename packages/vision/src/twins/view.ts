import { blankPlane, type Plane, type Pyramid } from '../image/layers';
import { boxPose, CARD_ASPECT, compose, type Pose, quarterTurned, sizeOf } from '../image/pose';
import { sampleCard } from '../image/sampling';
import { type Ink, inkOf } from './ink';
import { findMarks, type Mark } from './marks';
import { fitAt, locate, settle, type PatchMatch } from './patch';
import type { Place } from './places';

/** A fit that chance does not give, so that looking further is a waste. */
const UNMISTAKABLE_FIT = 0.85;

/** The photo or one twin's picture. Views of one scan show the same spot at the same pixel. */
export class CardView {
  private readonly pose: Pose;
  /** The card's long side, in the picture's own pixels. */
  private readonly length: number;
  private readonly inks = new Map<Place, Ink>();
  private readonly marksByPlace = new Map<Place, Mark[]>();
  private readonly patchMatches = new Map<Mark, PatchMatch>();
  private readonly shifts = new Map<Plane, [across: number, down: number]>();

  constructor(
    private readonly luma: Pyramid,
    pose: Pose,
    private readonly landscape: boolean,
  ) {
    this.pose = landscape ? quarterTurned(pose) : pose;
    this.length = Math.max(...sizeOf(pose));
  }

  ink(place: Place): Ink {
    return this.inks.getOrInsertComputed(place, () => {
      const long = place.grain.cardLength;
      const short = long * CARD_ASPECT;
      const [cardWidth, cardHeight] = this.landscape ? [long, short] : [short, long];
      const margin = marginOf(place);
      const width = Math.round((place.right - place.left) * cardWidth) + 2 * margin;
      const height = Math.round((place.bottom - place.top) * cardHeight) + 2 * margin;
      const grey = blankPlane(width, height, 1);
      const window = boxPose(
        place.left - margin / cardWidth,
        place.top - margin / cardHeight,
        width / cardWidth,
        height / cardHeight,
      );
      sampleCard(this.luma, compose(this.pose, window), grey);
      return inkOf(grey, long / this.length);
    });
  }

  marks(place: Place): Mark[] {
    return this.marksByPlace.getOrInsertComputed(place, () =>
      findMarks(this.ink(place), place, marginOf(place)),
    );
  }

  /** How well another view's mark fits where it is expected, without a search. */
  glance({ patch, place, x, y, source }: Mark): number {
    const [across, down] = this.shifts.get(source) ?? [0, 0];
    return fitAt(patch, this.ink(place), Math.round(x + across), Math.round(y + down), 1);
  }

  /** Where this view looks most like another view's mark. */
  sight(mark: Mark): PatchMatch {
    return this.patchMatches.getOrInsertComputed(mark, () => {
      const { patch, place, x, y, source } = mark;
      const ink = this.ink(place);
      // Neighbouring marks mostly move together, which spares the search.
      const [across, down] = this.shifts.get(source) ?? [0, 0];
      const near = settle(patch, ink, x + across, y + down);
      if (near.fit >= UNMISTAKABLE_FIT) return near;
      const far = locate(patch, ink, x, y, place.grain.reach);
      if (far.fit >= UNMISTAKABLE_FIT) this.shifts.set(source, [far.x - x, far.y - y]);
      return far.fit > near.fit ? far : near;
    });
  }
}

function marginOf(place: Place): number {
  return place.grain.reach + 2;
}
