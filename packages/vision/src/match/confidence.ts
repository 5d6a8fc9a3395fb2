import type { Layers } from '../image/layers';
import { ramp } from '../image/linear';
import { CARD_ASPECT, contains, sizeOf } from '../image/pose';
import type { Picture } from '../index/reader';
import { type Thumbnail, WHOLE_THUMBNAIL } from '../index/thumbnail';
import type { Outlines } from '../outline/outlines';
import { borderLightness } from './border';
import { hasSameFrame, NEAR_BLANK } from './evidence';
import { type Finding, middleOf, upstages } from './search';

/** From here the user is asked to choose; below it the card is not recognised. */
export const PICKER = 0.3;
/** The most that a result with a reason for doubt may claim: it still opens the picker. */
export const DOUBTFUL = 0.5;

const OTHER_BORDER = 0.65;
const NEAR_BLANK_AGREEMENT = 0.75;
const CARD_OUTLINE_SUPPORT = 0.7;

/** A white border against a black one, say: a printing that the catalog lacks. */
function hasOtherBorder(photo: Layers, { pose }: Finding, printing: Thumbnail): boolean {
  const seen = borderLightness(photo, pose);
  const expected = borderLightness(printing, WHOLE_THUMBNAIL);
  return seen !== null && expected !== null && Math.abs(seen - expected) >= OTHER_BORDER;
}

/** Near-blank cards differ only in a symbol and their colour, so both must be right. */
function isUnclearBlank({ evidence, comparison }: Finding): boolean {
  return (
    evidence.blocks < NEAR_BLANK &&
    (2 * evidence.rest + comparison.colour) / 3 < NEAR_BLANK_AGREEMENT
  );
}

/** Whether a card that was not recognised lies nearer the middle: the user may mean that one. */
function isUpstaged(photo: Layers, { pose }: Finding, outlines: Outlines): boolean {
  if (contains(pose, middleOf(photo))) return false;
  return outlines.thorough.some((other) => {
    const [width, height] = sizeOf(other.pose);
    return (
      other.support >= CARD_OUTLINE_SUPPORT &&
      Math.abs(Math.log(width / height / CARD_ASPECT)) < 0.2 &&
      Math.abs(Math.log(height / sizeOf(pose)[1])) < 0.4 &&
      upstages(photo, other.pose, pose)
    );
  });
}

/** The most confidence that the finding can support, given the likeliest printing's picture. */
export function confidenceCeiling(
  photo: Layers,
  outlines: Outlines,
  finding: Finding,
  printing: Picture | null,
  numberFound: boolean,
): number {
  // A twin that won on its own marks need not share the frame of the picture that was matched.
  const matched = printing?.reference.id === finding.picture.reference.id;
  const looksUnlike = (): boolean =>
    (matched && !hasSameFrame(finding.comparison)) ||
    (printing !== null && hasOtherBorder(photo, finding, printing.thumbnail));
  if (
    (!numberFound && looksUnlike()) ||
    isUnclearBlank(finding) ||
    isUpstaged(photo, finding, outlines)
  )
    return DOUBTFUL;
  // Name and text alone do not rule out an alternate artwork.
  return DOUBTFUL + (1 - DOUBTFUL) * ramp(finding.evidence.artwork, 0.33, 0.45);
}
