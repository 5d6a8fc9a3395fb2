import { blankPlane, type Greys, pyramidOf } from '../image/layers';
import { boxPose, type Pose, quarterTurned, upsideDown } from '../image/pose';
import { sampleCard } from '../image/sampling';
import { align } from '../match/align';
import { FINE, MEDIUM, Template } from '../match/template';
import type { Reference } from '../types';
import { CardView } from './view';

export interface AlignedTwin {
  reference: Reference;
  view: CardView;
  /** The general correlation with the photo, from -1 to 1. */
  likeness: number;
  /** From 0 for the photo's shade of border to 1 for black against white. */
  borderGap: number;
}

export interface AlignedTwins {
  photo: CardView;
  candidates: AlignedTwin[];
}

function isLandscape({ width, height }: Greys): boolean {
  return width > height;
}

/** The whole picture, held upright as the index holds it. */
function uprightPose(picture: Greys): Pose {
  const whole = boxPose(0, 0, picture.width, picture.height);
  return isLandscape(picture) ? upsideDown(quarterTurned(whole)) : whole;
}

/** From -1 to 1: the border against the rest of the card, which light and haze shift alike. */
function borderTone(card: Greys, pose: Pose): number {
  const plane = blankPlane(32, 44, 1);
  sampleCard(card.luma, pose, plane);
  const { data, width, height } = plane;
  const border = data.filter((_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    return x === 0 || y === 0 || x === width - 1 || y === height - 1;
  });
  const tone = border.sort()[border.length >> 1];
  const darker = data.reduce((count, value) => count + Number(value < tone), 0);
  return (2 * darker) / data.length - 1;
}

/** Lines each twin's picture up with the photo afresh, as pictures of one artwork differ in crop. */
export function alignTwins(
  photo: Greys,
  pose: Pose,
  twins: { reference: Reference; picture: Greys }[],
): AlignedTwins {
  const straight = blankPlane(2 * FINE.width, 2 * FINE.height, 1);
  sampleCard(photo.luma, pose, straight);
  const card = { width: straight.width, height: straight.height, luma: pyramidOf(straight) };
  const medium = new Template(MEDIUM, card);
  const fine = new Template(FINE, card);
  const photoTone = borderTone(photo, pose);
  const landscape = isLandscape(twins[0].picture);

  const candidates = twins.map(({ reference, picture }): AlignedTwin => {
    const whole = uprightPose(picture);
    const rough = align(medium, picture, whole, 5);
    const exact = align(fine, picture, rough.pose, 2);
    return {
      reference,
      view: new CardView(picture.luma, exact.pose, landscape),
      likeness: exact.fit,
      borderGap: Math.abs(borderTone(picture, whole) - photoTone) / 2,
    };
  });
  return { photo: new CardView(photo.luma, pose, landscape), candidates };
}
