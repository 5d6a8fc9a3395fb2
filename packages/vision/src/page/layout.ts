import { type Layers, layersOf } from '../image/layers';
import {
  contains,
  distance,
  type Point,
  type Pose,
  poseOf,
  scaled,
  sizeOf,
  upsideDown,
} from '../image/pose';
import { findCardShapes, type Widths } from '../outline/card-shapes';
import { brightnessEdges } from '../outline/edges';
import { findSegments, type Segment } from '../outline/lines';
import { type Outline, pointOn } from '../outline/quads';
import type { RgbImage } from '../types';
import { printedShare } from './face';
import type { FindFamiliar } from './familiar';
import {
  centreOf,
  extentOf,
  isSideways,
  offsetFrom,
  overlapOf,
  shareInView,
  shifted,
  turnBetween,
} from './geometry';
import { rimOf, snapped } from './rim';

/** Where a card, face up or down, seems to lie. */
export interface Place {
  pose: Pose;
  /** How well its rim and shape speak for it, from 0 to 1. */
  quality: number;
  /** It is very like a catalog picture, so the pose is exact and the right way up. */
  familiar?: boolean;
}

const SEGMENTS = { forSize: 90, all: 320 };
const SHAPES = { forSize: 200, all: 400 };
/** Of the photo's longer side. Twenty-four cards that fill a third of it are still wider. */
const NARROWEST_CARD = 0.06;
/** Perspective makes near cards this much larger than middle ones. Half a card is 1.41 smaller. */
const SIZE_SPREAD = { aligned: 1.25, turned: 1.14 };
/** A card that the photo's edge cuts shows three sides only, so they must be clear. */
const LEAST_QUALITY = { found: 0.74, predicted: 0.64, cut: 0.77, turned: 0.86 };
const MOSTLY_IN_VIEW = 0.92;
const MOST_OVERLAP = 0.25;
const SAME_PLACE = 0.8;
const LEAST_PRINT = 0.8;
const LEAST_IN_VIEW = 0.72;
/** How many shapes that are not familiar may be looked up. */
const LOOKUPS = { forSize: 14, all: 20, bySide: 12 };
/** Of a segment that may be a card's long side, in card heights. */
const SIDE_LENGTH = { least: 0.55, most: 1.15 };
/** Most people hold the camera so that cards stand upright. */
const SIDEWAYS_WORTH = 0.4;
/** From one card's centre to the next, in widths and heights, where the photo shows no other. */
const USUAL_PITCH: Point = [1.1, 1.07];
const MOST_PLACES = 80;

const isFree = (pose: Pose, taken: Place[]): boolean =>
  taken.every((other) => overlapOf(pose, other.pose) <= MOST_OVERLAP);

export const isAligned = (pose: Pose, model: Pose): boolean =>
  Math.abs(turnBetween(pose, model)) > Math.SQRT1_2;

export function isSizedLike(pose: Pose, model: Pose): boolean {
  const spread = isAligned(pose, model) ? SIZE_SPREAD.aligned : SIZE_SPREAD.turned;
  return Math.abs(Math.log(extentOf(pose) / extentOf(model))) <= Math.log(spread);
}

/** Adds each of `shapes` that there is still room for. */
export function pack(places: Place[], shapes: Place[]): Place[] {
  for (const shape of shapes) if (isFree(shape.pose, places)) places.push(shape);
  return places;
}

export function nearestTo(point: Point, places: Place[]): Place {
  const away = ({ pose }: Place): number => distance(centreOf(pose), point);
  return places.reduce((a, b) => (away(b) < away(a) ? b : a));
}

function packLikeNeighbours(places: Place[], shapes: Place[]): void {
  for (const shape of shapes) {
    if (isSizedLike(shape.pose, nearestTo(centreOf(shape.pose), places).pose))
      pack(places, [shape]);
  }
}

/** The usual distance between neighbouring cards along one axis, in their widths or heights. */
function pitchOf(places: Place[], axis: 0 | 1): number {
  const steps = places
    .flatMap(({ pose }) => places.map((other) => offsetFrom(pose, centreOf(other.pose))))
    .filter((step) => step[axis] > 0.85 && step[axis] < 1.7 && Math.abs(step[1 - axis]) < 0.25)
    .map((step) => step[axis]);
  return steps.sort((a, b) => a - b)[steps.length >> 1] ?? USUAL_PITCH[axis];
}

/** How much of the photo cards like `seed` would explain. Larger ones win a tie with their halves. */
function worthOf(seed: Place, shapes: Place[]): number {
  const alike = shapes.filter(
    ({ pose }) => isAligned(pose, seed.pose) && isSizedLike(pose, seed.pose),
  );
  const worth = pack([], alike).reduce(
    (sum, { pose, quality }) => sum + (quality - LEAST_QUALITY.predicted) * extentOf(pose) ** 1.5,
    0,
  );
  return isSideways(seed.pose) ? SIDEWAYS_WORTH * worth : worth;
}

/** Best first. */
export function rated(image: RgbImage, shapes: Outline[]): Place[] {
  return shapes
    .map(({ pose, score }) => ({ pose, quality: (2 * rimOf(image, pose) + score) / 3 }))
    .sort((a, b) => b.quality - a.quality);
}

const isGood = ({ quality }: Place): boolean => quality >= LEAST_QUALITY.found;

/** How large a card is at each point, since perspective shrinks the far ones. A plane in logarithms. */
function extentAcross(places: Place[]): (point: Point) => number {
  const mean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length;
  const sizes = places.map(({ pose }) => Math.log(extentOf(pose)));
  const size = mean(sizes);
  const trends = [0, 1].map((axis) => {
    const spots = places.map(({ pose }) => centreOf(pose)[axis]);
    const middle = mean(spots);
    const together = mean(spots.map((spot, at) => (spot - middle) * (sizes[at] - size)));
    // A few cards close together say little about a trend.
    const spread =
      mean(spots.map((spot) => (spot - middle) ** 2)) + Math.exp(2 * size) / places.length;
    return (place: number): number => ((place - middle) * together) / spread;
  });
  return ([x, y]) => Math.exp(size + trends[0](x) + trends[1](y));
}

/** The cards of a size that have this long side: on either hand of it, and from either end. */
function cardsAlong(side: Segment, [width, height]: [number, number]): Pose[] {
  return [side.from, side.to - height].flatMap((start) =>
    [0, -width].map((inward) => {
      const corner = (across: number, down: number): Point =>
        pointOn({ ...side, offset: side.offset + inward + across }, start + down);
      const pose = poseOf([
        corner(0, 0),
        corner(width, 0),
        corner(width, height),
        corner(0, height),
      ]);
      return side.normalX > 0 ? pose : upsideDown(pose);
    }),
  );
}

/** Finds where the cards lie in a small picture of the photo. */
export class Layout {
  readonly photo: Layers;
  private readonly segments: Segment[];

  constructor(
    readonly image: RgbImage,
    private readonly findFamiliar: FindFamiliar,
  ) {
    this.photo = layersOf(image);
    this.segments = findSegments(brightnessEdges(this.photo, Infinity), SEGMENTS.all);
  }

  /** Familiar cards, then other shapes of their size, then the gaps that their grid leaves. */
  places(): Place[] {
    const model = this.modelCard();
    if (!model) return [];
    const [width] = sizeOf(model.pose);
    const reach = SIZE_SPREAD.aligned * SIZE_SPREAD.turned;
    const shapes = this.shapes(SEGMENTS.all, [width / reach, width * reach], SHAPES.all).map(
      (shape) =>
        turnBetween(shape.pose, model.pose) < -Math.SQRT1_2
          ? { ...shape, pose: upsideDown(shape.pose) }
          : shape,
    );
    const places = model.familiar ? [model] : [];
    this.addFamiliar(places, shapes, model);
    const aligned = shapes.filter((shape) => isGood(shape) && isAligned(shape.pose, model.pose));
    pack(places, [...aligned.filter(({ pose }) => isSizedLike(pose, model.pose)), model]);
    packLikeNeighbours(places, aligned);
    this.fillGrid(places);
    // Among cards that all stand one way, a shape on its side is more likely an artwork box.
    const isOrderly = places.length >= 4 && places.every(({ pose }) => isAligned(pose, model.pose));
    const least = isOrderly ? LEAST_QUALITY.turned : LEAST_QUALITY.found;
    packLikeNeighbours(
      places,
      shapes.filter(({ quality }) => quality >= least),
    );
    this.addPartlyHidden(places);
    return places;
  }

  private shapes(segments: number, widths: Widths, most: number): Place[] {
    return rated(this.image, findCardShapes(this.segments.slice(0, segments), widths, most));
  }

  private lookedUp(place: Place, eitherWayUp: boolean): Place {
    const pose =
      this.findFamiliar(this.photo, place.pose) ??
      (eitherWayUp ? this.findFamiliar(this.photo, upsideDown(place.pose)) : null);
    return pose ? { ...place, pose, familiar: true } : place;
  }

  /** A shape that is one whole card: a familiar one, or else one of the size that explains most. */
  private modelCard(): Place | undefined {
    const { width, height } = this.image;
    const widths: Widths = [NARROWEST_CARD * Math.max(width, height), Math.min(width, height)];
    const shapes = this.shapes(SEGMENTS.forSize, widths, SHAPES.forSize);
    const seeds: Place[] = [];
    for (const shape of shapes) {
      if (seeds.length === LOOKUPS.forSize) break;
      const isTried = ({ pose }: Place): boolean =>
        isSizedLike(shape.pose, pose) && overlapOf(pose, shape.pose) > SAME_PLACE;
      if (seeds.some(isTried)) continue;
      const seed = this.lookedUp(shape, true);
      if (seed.familiar) return seed;
      seeds.push(seed);
    }
    const good = shapes.filter(isGood);
    return seeds
      .filter(isGood)
      .map((seed) => ({ seed, worth: worthOf(seed, good) }))
      .sort((a, b) => b.worth - a.worth)[0]?.seed;
  }

  private addFamiliar(places: Place[], shapes: Place[], model: Place): void {
    const strange: Pose[] = [];
    for (const shape of shapes) {
      if (strange.length === LOOKUPS.all) break;
      if (!isFree(shape.pose, places)) continue;
      if (
        strange.some(
          (pose) => isAligned(pose, shape.pose) && overlapOf(pose, shape.pose) > SAME_PLACE,
        )
      )
        continue;
      const place = this.lookedUp(shape, !isAligned(shape.pose, model.pose));
      if (!place.familiar) strange.push(shape.pose);
      else pack(places, [place]);
    }
  }

  /** Adds the cards whose edges are lost in glare or against their pocket, next to known ones. */
  private fillGrid(places: Place[]): void {
    const [across, down] = [pitchOf(places, 0), pitchOf(places, 1)];
    const extentAt = extentAcross(places);
    const steps: Point[] = [
      [across, 0],
      [-across, 0],
      [0, down],
      [0, -down],
    ];
    for (let at = 0; at < places.length && places.length < MOST_PLACES; at++) {
      for (const step of steps) {
        const next = shifted(places[at].pose, step);
        const growth = extentAt(centreOf(next)) / extentAt(centreOf(places[at].pose));
        const moved = shifted(next, [(step[0] * (growth - 1)) / 2, (step[1] * (growth - 1)) / 2]);
        const place = this.cardNear(
          scaled(moved, extentAt(centreOf(next)) / extentOf(moved)),
          places,
        );
        if (place && this.isCard(place, LEAST_QUALITY.predicted)) pack(places, [place]);
      }
    }
  }

  /** Adds the cards that show one long side clearly, as when another card lies over a corner. */
  private addPartlyHidden(places: Place[]): void {
    let tries = 0;
    for (const side of this.segments) {
      const middle = pointOn(side, (side.from + side.to) / 2);
      const { pose: model } = nearestTo(middle, places);
      const length = (side.to - side.from) / sizeOf(model)[1];
      if (length < SIDE_LENGTH.least || length > SIDE_LENGTH.most) continue;
      if (contains(scaled(model, 1.2), middle)) continue;
      if (tries++ === LOOKUPS.bySide) return;
      const [best] = cardsAlong(side, sizeOf(model))
        .flatMap((pose) => this.cardNear(pose, places, true) ?? [])
        .filter((place) => this.isCard(place, LEAST_QUALITY.found))
        .sort(
          (a, b) =>
            Number(b.familiar ?? false) - Number(a.familiar ?? false) || b.quality - a.quality,
        );
      if (best) pack(places, [best]);
    }
  }

  /** What lies about where a card is expected, if there is room for one and print on it. */
  private cardNear(expected: Pose, places: Place[], eitherWayUp = false): Place | null {
    if (!isFree(expected, places) || shareInView(this.image, expected) < LEAST_IN_VIEW) return null;
    if (printedShare(this.photo, expected) < LEAST_PRINT) return null;
    const pose = snapped(this.image, expected);
    return this.lookedUp({ pose, quality: rimOf(this.image, pose) }, eitherWayUp);
  }

  private isCard({ pose, quality, familiar }: Place, leastQuality: number): boolean {
    const isCut = shareInView(this.image, pose) < MOSTLY_IN_VIEW;
    return familiar ?? quality >= (isCut ? LEAST_QUALITY.cut : leastQuality);
  }
}
