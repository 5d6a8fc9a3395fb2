import { type Layers, lumaOf } from '../image/layers';
import type { Pose } from '../image/pose';
import type { PictureLoader, Reference, RgbImage } from '../types';
import { type AlignedTwins, alignTwins } from './aligned-twins';
import { openPicture } from './pictures';
import { isProven } from './proof';
import { probabilitiesOf } from './probabilities';

export interface TwinQuestion {
  image: RgbImage;
  /** The layers of `image`, with or without its full-size planes. */
  photo: Layers;
  /** Where the card lies, held upright. It may be a few percent off. */
  pose: Pose;
  /** Printings of the photographed artwork, likeliest first. */
  twins: Reference[];
  loadPicture: PictureLoader;
}

export interface RankedTwin {
  id: number;
  probability: number;
}

/** Bounds the time. Twins past it are listed unexamined, and then nothing counts as proven. */
const MOST_EXAMINED = 32;
const PROVEN = 0.97;
/** Below the confidence at which a result shows without the picker. */
const MOST_UNPROVEN = 0.55;
/** The lead that makes one twin e times as likely as another. */
const LEAD_SCALE = 0.15;

async function openAndAlign(question: TwinQuestion): Promise<AlignedTwins | null> {
  const { image, photo, pose, twins, loadPicture } = question;
  const pictures = await Promise.all(
    twins.slice(0, MOST_EXAMINED).map((twin) => openPicture(twin, loadPicture)),
  );
  const opened = pictures.flatMap((picture, at) =>
    picture ? { reference: twins[at], picture } : [],
  );
  if (opened.length === 0) return null;
  const luma = photo.luma[0].scale === 1 ? photo.luma : [lumaOf(image), ...photo.luma];
  return alignTwins({ ...photo, luma }, pose, opened);
}

/** The twins, likeliest first, each with its odds against the first. */
function oddsOf(
  twins: Reference[],
  aligned: AlignedTwins | null,
): { odds: Map<Reference, number>; proven: boolean } {
  if (!aligned) return { odds: new Map(twins.map((twin) => [twin, 1])), proven: false };
  const { winner, deficits } = probabilitiesOf(aligned);
  const odds = new Map([[winner.reference, 1]]);
  let leastOdds = 1;
  for (const [{ reference }, deficit] of [...deficits].sort((a, b) => a[1] - b[1])) {
    leastOdds = Math.exp(-Math.max(0, deficit) / LEAD_SCALE);
    odds.set(reference, leastOdds);
  }
  for (const twin of twins) odds.getOrInsert(twin, leastOdds);
  const proven =
    aligned.candidates.length === twins.length &&
    aligned.candidates.every((rival) => rival === winner || isProven(aligned.photo, winner, rival));
  return { odds, proven };
}

/** Orders printings that share an artwork, likeliest first. The first reaches 0.6 only on proof. */
export async function rankTwins(question: TwinQuestion): Promise<RankedTwin[]> {
  const { odds, proven } = oddsOf(question.twins, await openAndAlign(question));
  const [[winner], ...others] = odds;
  const oddsAgainst = others.reduce((sum, [, each]) => sum + each, 0);
  const top = proven ? PROVEN : Math.min(MOST_UNPROVEN, 1 / (1 + oddsAgainst));
  return [
    { id: winner.id, probability: top },
    ...others.map(([{ id }, each]) => ({ id, probability: ((1 - top) * each) / oddsAgainst })),
  ];
}
