import { type Layers, lumaOf } from '../image/layers';
import { type Pose, sizeOf } from '../image/pose';
import type { PictureLoader, Reference, RgbImage } from '../types';
import { type AlignedTwin, alignTwins } from './aligned-twins';
import { finalOf } from './final';
import { openPicture } from './pictures';
import { NUMBER_PLACES, SYMBOL_PLACE } from './places';
import { isProven } from './proof';
import type { CardView } from './view';

export interface TwinQuestion {
  image: RgbImage;
  /** The layers of `image`, with or without its full-size planes. */
  photo: Layers;
  /** Where the card lies, held upright. It may be a few percent off. */
  pose: Pose;
  /** Pictures of the photographed artwork, likeliest first. */
  twins: Reference[];
  loadPicture: PictureLoader;
}

export interface TwinRanking {
  /** The picture that the photo is most like. */
  winner: number;
  /** How well the winner's set symbol and number show in the photo, from 0 to 1. */
  marksFit: number;
  /** By picture. One that is missing here could not be opened. */
  rivals: Map<number, { deficit: number; disproven: boolean }>;
}

const BOLDEST_MARKS = 4;

function marksFit(photo: CardView, { view }: AlignedTwin): number {
  const fits = [SYMBOL_PLACE, ...NUMBER_PLACES].flatMap((place) =>
    view
      .marks(place)
      .slice(0, BOLDEST_MARKS)
      .map((mark) => photo.sight(mark).fit),
  );
  return fits.reduce((sum, fit) => sum + fit / fits.length, 0);
}

/** Compares the small marks of pictures that share an artwork. Null when none can be opened. */
export async function rankTwins(question: TwinQuestion): Promise<TwinRanking | null> {
  const { image, photo, pose, twins, loadPicture } = question;
  const pictures = await Promise.all(
    twins.map((twin) => openPicture(twin, loadPicture, Math.max(...sizeOf(pose)))),
  );
  const opened = pictures.flatMap((picture, at) =>
    picture ? { reference: twins[at], picture } : [],
  );
  if (opened.length === 0) return null;
  const { scale } = photo.luma[0];
  const isEnough = scale === 1 || scale * sizeOf(pose)[1] >= NUMBER_PLACES[0].grain.cardLength;
  const luma = isEnough ? photo.luma : [lumaOf(image), ...photo.luma];
  const aligned = alignTwins({ ...photo, luma }, pose, opened);
  const fits = new Map(aligned.candidates.map((twin) => [twin, marksFit(aligned.photo, twin)]));
  const { winner, deficits } = finalOf(aligned, fits);
  const worst = Math.max(0, ...deficits.values());
  const rivals = aligned.candidates
    .filter((rival) => rival !== winner)
    .map((rival) => {
      const deficit = deficits.get(rival) ?? worst;
      return [
        rival.reference.id,
        { deficit, disproven: isProven(aligned.photo, winner, rival) },
      ] as const;
    });
  return { winner: winner.reference.id, marksFit: fits.get(winner)!, rivals: new Map(rivals) };
}
