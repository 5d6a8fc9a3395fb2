import {
  boxPose,
  CARD_ASPECT,
  compose,
  cornersOf,
  isNear,
  type Pose,
  project,
  scaled,
  sizeOf,
  upsideDown,
} from '../image/pose';

/** Where a card may lie, and the game whose frame it seems to have. */
export interface CardGuess {
  pose: Pose;
  game?: string;
}

/** How much larger a card is than the inside of its border. */
const BORDER = { across: 1.09, down: 1.065 };
/** A share of the card's height. */
const SAME_POSE = 0.012;

function distinct<Guess extends CardGuess>(guesses: Guess[]): Guess[] {
  return guesses.filter(({ pose }, at) =>
    guesses
      .slice(0, at)
      .every((other) => !isNear(cornersOf(pose), cornersOf(other.pose), SAME_POSE)),
  );
}

/**
 * The card, if the outline is the inside of its border, as it often is on a dark table. The border
 * may be even, or deeper at the bottom, where it then holds the number.
 */
export function outsidesOf(inner: Pose): Pose[] {
  const even = scaled(inner, BORDER.across, BORDER.down);
  const [width, height] = sizeOf(even);
  const stretch = width / CARD_ASPECT / height;
  const deep = stretch > 1.015 && stretch < 1.2 ? [compose(even, boxPose(0, 0, 1, stretch))] : [];
  return [...deep, even];
}

function topUp(pose: Pose): Pose {
  return project(pose, 0.5, 0)[1] <= project(pose, 0.5, 1)[1] ? pose : upsideDown(pose);
}

/** Where to look for a name: on the frame that fitted best, then in the best two outlines. */
export function cardGuesses(frame: CardGuess | null, outlines: Pose[]): CardGuess[] {
  const [best, second] = outlines.slice(0, 2).map(topUp);
  const poses = best
    ? [best, outsidesOf(best)[0], upsideDown(best), ...(second ? [second] : [])]
    : [];
  return distinct([...(frame ? [frame] : []), ...poses.map((pose) => ({ pose }))]);
}
