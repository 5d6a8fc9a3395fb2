import { blankPlane, type Layers, layersOf } from '../image/layers';
import { boxPose, contains, cornersOf, type Pose, project, scaled, sizeOf } from '../image/pose';
import { sampleCard } from '../image/sampling';
import { sharpnessOf } from '../image/sharpness';
import { brightnessEdges } from '../outline/edges';
import { findOutlines } from '../outline/quads';
import type { Corners, RgbImage } from '../types';

/** The longer side that a frame is scaled to. Larger frames find no more cards. */
export const FRAME_SIDE = 256;

const QUICK = { lines: 24, most: 16 };
/** Wood grain and playmats have longer lines than a small card, and crowd it out of a quick search. */
const THOROUGH = { lines: 48, most: 16 };
const CLEAR_SUPPORT = 0.85;
/** Of cards in real photos 99% reach both; tables without a card do not. */
const CARD = { score: 0.5, support: 0.68 };
/** The grey level that a lit scene's brightest part exceeds. */
const DIM_HIGHLIGHTS = 40;

/** What one small picture from a camera shows. It needs no index, so a phone can work it out. */
export interface Frame {
  layers: Layers;
  /** The likeliest card, in the frame's pixels. */
  card: Pose | null;
  /** Other outlines that are nearly as likely: its slab or artwork, or its neighbours. */
  others: Pose[];
  /** Of the card, else of the frame's middle: 0.25 for a smear, 0.5 for hard edges. */
  sharpness: number;
  dark: boolean;
}

const view = blankPlane(80, 112, 1);

export function liesSideways(pose: Pose): boolean {
  const [[topX, topY], [bottomX, bottomY]] = [project(pose, 0.5, 0), project(pose, 0.5, 1)];
  return Math.abs(topX - bottomX) > Math.abs(topY - bottomY);
}

/** A card's artwork has the shape of a card on its side, and often the clearer edges. */
function cardAmong(poses: Pose[]): Pose | null {
  const [best] = poses;
  if (!best || !liesSideways(best)) return best ?? null;
  const holdsIt = (pose: Pose): boolean =>
    !liesSideways(pose) &&
    sizeOf(pose)[1] > sizeOf(best)[1] &&
    contains(pose, project(best, 0.5, 0.5));
  return poses.find(holdsIt) ?? best;
}

export function readFrame(image: RgbImage): Frame {
  const layers = layersOf(image);
  const edges = brightnessEdges(layers, FRAME_SIDE);
  const quick = findOutlines(edges, QUICK);
  const poses = (quick[0]?.support >= CLEAR_SUPPORT ? quick : findOutlines(edges, THOROUGH))
    .filter(({ score, support }) => score >= CARD.score && support >= CARD.support)
    .map(({ pose }) => pose);
  const card = cardAmong(poses);
  sampleCard(layers.luma, scaled(card ?? boxPose(0, 0, image.width, image.height), 0.9), view);
  return {
    layers,
    card,
    others: poses.filter((pose) => pose !== card),
    sharpness: sharpnessOf(view),
    dark: view.data.every((level) => level < DIM_HIGHLIGHTS),
  };
}

/** The card's corners as shares of the frame's width and height. */
export function outlineOf({ card, layers }: Frame): Corners | null {
  return card && cornersOf(card).map(([x, y]) => [x / layers.width, y / layers.height]);
}
