import sharp from 'sharp';
import { decodePhoto } from '../decode';
import { lumaOf, type Plane, workingLayersOf } from '../image/layers';
import { type Pose, poseOf } from '../image/pose';
import { alignToPicture, findCard } from '../locate';
import { Outlines } from '../outline/outlines';
import { findSlab, readSlab } from '../slab/read-slab';
import type { RgbImage } from '../types';
import { centeringOf } from './centering';
import { type CutSide, findCut } from './cut';
import { framingFault, type GradeFault, lightFault, whiteOf } from './fitness';
import { registerPrint, showsFace } from './register';
import { type RimWear, rimWearOf } from './rim';
import { overallOf, subscore, type Subscores, worstWeighted } from './scores';
import { creasesOn, scratchesOn } from './surface';
import { CARD_HEIGHT, CARD_WIDTH, faceOf, type Tones, tonesOf } from './views';

export interface GradeRequest {
  front: Uint8Array;
  back?: Uint8Array;
  /** The card's catalog pictures, front first. Empty when the card is unknown or has none. */
  pictures: Uint8Array[];
}

export interface Grade extends Subscores {
  overall: number;
  /** The wider border's share in percent, such as 60 for 60/40. Null without a plain border. */
  centering: number | null;
  paleBorder: boolean;
  /** The surface was compared with a catalog picture. */
  compared: boolean;
}

export interface Ungradable {
  fault: GradeFault;
  photo: 'front' | 'back';
}

const PHOTO_MAX_SIDE = 1800;
/** A photo that was cropped to the card has a straight edge of its own, which passes for the cut. */
const TABLE_IN_VIEW = 0.05;
const LEAST_OUTLINE_SUPPORT = 0.6;

interface LocatedCard {
  pose: Pose;
  /** The catalog picture's brightness, when the pose is that of its print. */
  picture: Plane | null;
}

interface Inspection {
  picture: Plane | null;
  tones: Tones;
  cut: CutSide[];
  face: Plane;
  white: number;
  rim: RimWear;
}

async function sightPicture(image: RgbImage, picture: Uint8Array): Promise<LocatedCard | null> {
  const { width, height } = await sharp(picture).metadata();
  const upright = sharp(picture)
    .rotate(width > height ? 90 : 0)
    .flatten({ background: '#808080' })
    .resize(CARD_WIDTH, CARD_HEIGHT, { fit: 'fill' })
    .toColourspace('srgb');
  const corners = await alignToPicture(image, await upright.clone().jpeg().toBuffer());
  if (!corners) return null;
  const data = await upright.raw().toBuffer();
  return {
    pose: poseOf(corners),
    picture: lumaOf({ data, width: CARD_WIDTH, height: CARD_HEIGHT }),
  };
}

async function sight(image: RgbImage, pictures: Uint8Array[]): Promise<LocatedCard | null> {
  for (const picture of pictures) {
    const located = await sightPicture(image, picture);
    if (located) return located;
  }
  const outline = findCard(image).find(({ support }) => support >= LEAST_OUTLINE_SUPPORT);
  return outline ? { pose: poseOf(outline.corners), picture: null } : null;
}

async function isSlab(image: RgbImage, located: LocatedCard | null): Promise<boolean> {
  const photo = workingLayersOf(image);
  const reading = located?.picture
    ? readSlab(image, photo, located.pose)
    : findSlab(image, photo, new Outlines(photo));
  return (await reading) !== null;
}

async function inspect(
  photo: Uint8Array,
  pictures: Uint8Array[],
): Promise<Inspection | GradeFault> {
  const image = await decodePhoto(photo, PHOTO_MAX_SIDE);
  const located = await sight(image, pictures);
  if (await isSlab(image, located)) return 'slab';
  if (!located) return 'no-card';
  const { picture } = located;
  const tones = tonesOf(image);
  const pose = picture ? registerPrint(tones.luma, picture, located.pose) : located.pose;
  const face = faceOf(tones.luma, pose);
  const white = whiteOf(face);
  const fault = framingFault(image, pose) ?? lightFault(face, white, picture);
  if (fault) return fault;
  if (pictures.length > 0 && !picture) return 'other-card';
  const cut = findCut(tones, pose, picture ? 'print' : 'outline');
  if (!cut) return 'unclear-edges';
  if (framingFault(image, cut[0].pose, TABLE_IN_VIEW) === 'cropped') return 'cropped';
  return { picture, tones, cut, face, white, rim: rimWearOf(tones, cut, white) };
}

function surfaceOf({ face, white, picture, tones, cut }: Inspection, bordered: boolean): number {
  if (picture) return scratchesOn(face, white, picture);
  return bordered ? creasesOn(faceOf(tones.luma, cut[0].pose), white) : 0;
}

/** Estimates a card's condition from a photo of its front and, for corners and edges, its back. */
export async function gradeCard(request: GradeRequest): Promise<Grade | Ungradable> {
  const front = await inspect(request.front, request.pictures);
  if (typeof front === 'string') return { fault: front, photo: 'front' };
  const back = request.back && (await inspect(request.back, []));
  if (typeof back === 'string') return { fault: back, photo: 'back' };
  if (back && showsFace(back.tones.luma, back.cut[0].pose, front.face)) {
    return { fault: 'same-side', photo: 'back' };
  }

  const centering = centeringOf(front.tones, front.cut);
  const rims = back ? [front.rim, back.rim] : [front.rim];
  const rimScore = (part: 'corners' | 'edges'): number =>
    Math.min(...rims.map((rim) => subscore(part, worstWeighted(rim[part]))));
  const subscores = {
    corners: rimScore('corners'),
    edges: rimScore('edges'),
    surface: subscore('surface', surfaceOf(front, centering !== null)),
  };
  return {
    ...subscores,
    overall: overallOf(subscores),
    centering,
    paleBorder: rims.every((rim) => rim.paleBorder),
    compared: front.picture !== null,
  };
}
