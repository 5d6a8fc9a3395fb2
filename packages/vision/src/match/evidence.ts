import fitted from '../fitted.json';
import type { Layers } from '../image/layers';
import { weightedMean } from '../image/linear';
import type { Pose } from '../image/pose';
import { inView } from './align';
import { colourAgreement } from './colour';
import { mirrorsLamp } from './glare';
import type { Likeness } from './likeness';
import { FINE } from './template';

/** How a photo agrees with the reference that it is aligned to. Agreement runs from -1 to 1. */
export interface Comparison {
  /** For each fine block. */
  agreement: Float32Array;
  /** How much each block counts, as artwork and as the rest of the card. */
  artwork: Float32Array;
  rest: Float32Array;
  colour: number;
  /** Over everything outside the artwork. */
  frame: number;
}

/** What speaks for a reference in the places where it differs from another card. */
export interface Evidence {
  /** The chance that the photo shows the reference's artwork. */
  chance: number;
  /** What that rests on, with the colour. */
  agreement: number;
  artwork: number;
  rest: number;
  /** How many blocks' worth of artwork that rests on. */
  blocks: number;
}

/** Text counts for less than artwork: it changes with the language and stays with a new artwork. */
const REST_WEIGHT = 0.25;
/** With fewer blocks of its own artwork a card is near-blank, and the rest must tell it apart. */
export const NEAR_BLANK = 8;
/** As if this many more blocks had been seen and said nothing, so that a few cannot convince. */
const DOUBT_BLOCKS = 4;
/** A logistic regression on photos with and without their card in the index. */
const LOG_ODDS = fitted.artwork;
/** Between what the right card and its nearest rivals reach, so it speaks for neither. */
const UNKNOWN_COLOUR = 0.45;
/** Low enough for a foil in another language. */
const SAME_FRAME = 0.5;
/** More than a reprint in the game's next frame reaches. */
const CLEAR_FRAME = 0.66;
const BLOCK_IN_VIEW = 0.25;
const ARTWORK_IN_VIEW = 0.8;

export function compare(likeness: Likeness, photo: Layers, pose: Pose): Comparison {
  const { thumbnail } = likeness;
  const { shades, edges } = likeness.compare(photo, pose);
  const share = likeness.artwork(FINE);
  const seen = likeness
    .template(FINE)
    .detail.map((detail, block) =>
      inView(photo, pose, FINE.u[block], FINE.v[block]) ? detail : 0,
    );
  const agreement = shades.map((shade, block) => (shade + edges[block]) / 2);
  const colour = colourAgreement(thumbnail, photo, pose);
  const rest = seen.map((weight, block) => weight * (1 - share[block]));
  return {
    agreement,
    artwork: seen.map((weight, block) => weight * share[block]),
    rest,
    frame: weightedMean(agreement, rest),
    colour: colour < UNKNOWN_COLOUR && mirrorsLamp(photo, pose) ? UNKNOWN_COLOUR : colour,
  };
}

function evidenceAgainst(comparison: Comparison, difference?: Float32Array): Evidence {
  const [inside, outside] = [comparison.artwork, comparison.rest].map((weights) => {
    const telling = difference ? weights.map((weight, i) => weight * difference[i]) : weights;
    return {
      agreement: weightedMean(comparison.agreement, telling),
      blocks: telling.reduce((sum, weight) => sum + weight, 0),
    };
  });
  const restBlocks = Math.max(REST_WEIGHT, 1 - inside.blocks / NEAR_BLANK) * outside.blocks;
  const agreement =
    (inside.agreement * inside.blocks + outside.agreement * restBlocks) /
    (inside.blocks + restBlocks + DOUBT_BLOCKS);
  const logOdds =
    LOG_ODDS.base + LOG_ODDS.agreement * agreement + LOG_ODDS.colour * comparison.colour;
  return {
    chance: 1 / (1 + Math.exp(-logOdds)),
    agreement,
    artwork: inside.agreement,
    rest: outside.agreement,
    blocks: inside.blocks,
  };
}

/** The weakest case for the reference, against each of the cards that look most like it. */
export function weigh(comparison: Comparison, differences: Float32Array[] = []): Evidence {
  return differences
    .map((difference) => evidenceAgainst(comparison, difference))
    .reduce((a, b) => (b.chance < a.chance ? b : a), evidenceAgainst(comparison));
}

/** False when the artwork may be the same but the card around it is another. */
export function hasSameFrame({ frame, colour }: Comparison): boolean {
  return (2 * frame + colour) / 3 >= SAME_FRAME;
}

export function hasClearFrame({ frame }: Comparison): boolean {
  return frame >= CLEAR_FRAME;
}

/** False when glare or a finger hides enough of the artwork to hide a stamp. */
export function isArtworkInView({ agreement, artwork }: Comparison): boolean {
  const shown = agreement.map((each) => Number(each >= BLOCK_IN_VIEW));
  return weightedMean(shown, artwork) >= ARTWORK_IN_VIEW;
}
