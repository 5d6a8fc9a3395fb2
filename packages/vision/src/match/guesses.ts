import type { Layers } from '../image/layers';
import {
  boxPose,
  CARD_ASPECT,
  compose,
  mirrored,
  type Pose,
  quarterTurned,
  scaled,
  sizeOf,
  upsideDown,
} from '../image/pose';
import type { Outlines } from '../outline/outlines';
import type { Outline } from '../outline/quads';

/** An outline may be the card's edge, the inside of its border, or a sleeve. */
const SIZES = [1, 1.09, 0.92];
/** The score of an outline that leaves no doubt about where the card is. */
const UNMISTAKABLE = 0.68;
/** Card sizes for the last resort, where 1 just fits the photo. */
const OVERFLOWING = [1.3, 1.14, 1];
const FITTING = [0.88, 0.77, 0.67, 0.59];
/** From the inside of a border that is deeper at the foot to the card's edge. */
const AROUND_FRAME = boxPose(-0.05, -0.04, 1.1, 1.12);
const MISSHAPEN = 0.07;

function bothWaysUp(poses: Pose[]): Pose[] {
  return poses.flatMap((pose) => [pose, upsideDown(pose)]);
}

function resized(pose: Pose): Pose[] {
  return SIZES.map((size) => scaled(pose, size));
}

/**
 * Cards that share the outline's top and sides, for when the fourth side is something else: the
 * end of the artwork, a stand, a thumb, the photo's edge or a slab's label.
 */
function completed(outline: Pose): Pose[] {
  return bothWaysUp([outline, quarterTurned(outline)]).flatMap((pose) => {
    const [width, height] = sizeOf(pose);
    const stretch = width / CARD_ASPECT / height;
    if (Math.abs(Math.log(stretch)) < MISSHAPEN || stretch > 2.3) return [];
    const card = compose(pose, boxPose(0, 0, 1, stretch));
    if (stretch < 1.6) return bothWaysUp([card]);
    // About half a card high: its artwork box, or else its upper part.
    return [scaled(card, 1.04), compose(card, boxPose(-0.11, -0.14, 1.22, 1.22))];
  });
}

/** An upright card in the photo, `size` being 1 for one that just fits. */
function framed({ width, height }: Layers, size: number, sideways: boolean, x = 0, y = 0): Pose {
  const [roomAcross, roomDown] = sideways ? [height, width] : [width, height];
  const long = size * Math.min(roomDown, roomAcross / CARD_ASPECT);
  const [across, down] = sideways ? [long, long * CARD_ASPECT] : [long * CARD_ASPECT, long];
  const pose = boxPose(
    (width - across) / 2 + x * across,
    (height - down) / 2 + y * down,
    across,
    down,
  );
  return sideways ? quarterTurned(pose) : pose;
}

/** Cards around the middle of the photo, as the viewfinder's guide asks for. */
function sweep(photo: Layers, sizes: number[]): Pose[] {
  const poses: Pose[] = [];
  for (const size of sizes) {
    for (const x of [-0.09, 0, 0.09]) {
      for (const y of [-0.14, -0.07, 0, 0.07, 0.14]) poses.push(framed(photo, size, false, x, y));
    }
    poses.push(upsideDown(framed(photo, size, false)), ...bothWaysUp([framed(photo, size, true)]));
  }
  return poses;
}

export interface Round {
  poses: Pose[];
  /** How many of the leads that these give are worth following. */
  tries: number;
  /** Many guesses, few of them likely: in a large catalog they get a quick look only. */
  longShots?: boolean;
}

function posesOf(outlines: Outline[]): Pose[] {
  return outlines.map(({ pose }) => pose);
}

/** Where a glaring card may be. Its black border often vanishes in the dark around it. */
export function glaringPoses(outlined: Pose[]): Pose[] {
  return bothWaysUp(outlined).flatMap((pose) => [pose, compose(pose, AROUND_FRAME)]);
}

const fillingPose = (photo: Layers): Pose => framed(photo, 1, photo.width > photo.height);
const isOutlined = ({ thorough }: Outlines): boolean =>
  thorough.some(({ score }) => score >= UNMISTAKABLE);

/** Where the card is in all but a few photos, the cheapest round first. */
export function* likelyPoses(photo: Layers, outlines: Outlines): Generator<Round> {
  yield { poses: bothWaysUp(posesOf(outlines.obvious)), tries: 1 };

  const thorough = posesOf(outlines.thorough);
  const filling = isOutlined(outlines) ? [] : [fillingPose(photo)];
  yield {
    poses: bothWaysUp([
      ...thorough.slice(0, 1).flatMap(resized),
      ...thorough.slice(1, 3),
      ...filling,
    ]),
    tries: 3,
  };
}

/** Where else the card may be, in rounds down to the last resort. */
export function* unlikelyPoses(photo: Layers, outlines: Outlines): Generator<Round> {
  const whole = fillingPose(photo);
  const [obvious, thorough] = [posesOf(outlines.obvious), posesOf(outlines.thorough)];
  const best = thorough.slice(0, 1);
  const outlined = isOutlined(outlines);
  yield { poses: bothWaysUp(outlined ? best : [...best, whole]).map(mirrored), tries: 1 };

  // A card seen from a low angle looks wider than it is high.
  const foreshortened = [...best, ...obvious].map(quarterTurned);
  const others = bothWaysUp([...thorough.slice(3), ...foreshortened]);
  yield { poses: others, tries: 2, longShots: outlined };
  const inner = posesOf(outlines.inner);
  const coloured = posesOf(outlines.byColour);
  yield { poses: bothWaysUp(inner.slice(0, 1)), tries: 1 };
  const partial = [...obvious, ...thorough.slice(0, 4), ...inner, ...coloured].flatMap(completed);
  yield {
    poses: [
      ...bothWaysUp([...inner.slice(1), ...coloured, whole, quarterTurned(whole)]),
      ...partial,
    ],
    tries: 3,
    longShots: true,
  };

  const large = best.some((pose) => sizeOf(pose)[1] > 0.8 * sizeOf(whole)[1]);
  const sizes = outlined ? (large ? OVERFLOWING : []) : [...OVERFLOWING, ...FITTING];
  yield { poses: sweep(photo, sizes), tries: 2, longShots: true };
}

export function* guessPoses(photo: Layers, outlines: Outlines): Generator<Round> {
  yield* likelyPoses(photo, outlines);
  yield* unlikelyPoses(photo, outlines);
}
