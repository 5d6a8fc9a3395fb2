import { type Layers, layersOf } from '../image/layers';
import { contains, type Pose, scaled, sizeOf, upsideDown } from '../image/pose';
import { findCardShapes, type Widths } from '../outline/card-shapes';
import { brightnessEdges } from '../outline/edges';
import { findSegments, type Segment } from '../outline/lines';
import { pointOn } from '../outline/quads';
import type { RgbImage } from '../types';
import { isRuledAcross, printedShare } from './face';
import type { FindFamiliar } from './familiar';
import { centreOf, extentOf, isSideways, overlapOf, shareInView, turnBetween } from './geometry';
import {
  isAligned,
  isFree,
  isSizedLike,
  nearestTo,
  pack,
  packLikeNeighbours,
  type Place,
  rated,
  SIZE_SPREAD,
} from './places';
import { cardsAlong, gridOf, isGapIn } from './predictions';
import { rimOf, snapped } from './rim';

const SEGMENTS = { forSize: 90, perCard: 12, all: 320 };
const SHAPES = { forSize: 200, all: 400, weighed: 100 };
/** Of the photo's longer side. Twenty-four cards that fill a third of it are still wider. */
const NARROWEST_CARD = 0.06;
/** A card that the photo's edge cuts shows three sides only, so they must be clear. */
const LEAST_QUALITY = { found: 0.74, predicted: 0.72, inGap: 0.52, cut: 0.77, turned: 0.86 };
const WORTHLESS = 0.64;
const MOSTLY_IN_VIEW = 0.92;
const SAME_PLACE = 0.8;
const LEAST_PRINT = 0.8;
const LEAST_IN_VIEW = 0.72;
/** How many shapes that are not familiar may be looked up. */
const LOOKUPS = { forSize: 14, all: 20, bySide: 12 };
/** Of a segment that may be a card's long side, in card heights. */
const SIDE_LENGTH = { least: 0.55, most: 1.15 };
/** Most people hold the camera so that cards stand upright. */
const SIDEWAYS_WORTH = 0.7;
const MOST_PLACES = 80;
/** Cards in a page: their number, and their size against the page's. */
const FEWEST_IN_PAGE = 3;
const LARGEST_IN_PAGE = 0.55;

/** How much of the photo cards like `seed` would explain. Larger ones win a tie with their halves. */
function worthOf(seed: Place, shapes: Place[]): number {
  const alike = shapes.filter(
    ({ pose }) => isAligned(pose, seed.pose) && isSizedLike(pose, seed.pose),
  );
  const worth = pack([], alike).reduce(
    (sum, { pose, quality }) => sum + (quality - WORTHLESS) * extentOf(pose) ** 1.5,
    0,
  );
  return isSideways(seed.pose) ? SIDEWAYS_WORTH * worth : worth;
}

/** A page has a card's proportions too. The boxes on a card lie on their sides, or are few. */
function holdsCards({ pose: outer }: Place, shapes: Place[]): boolean {
  const inside = shapes.filter(
    ({ pose }) =>
      isAligned(pose, outer) &&
      extentOf(pose) < LARGEST_IN_PAGE * extentOf(outer) &&
      contains(outer, centreOf(pose)),
  );
  return pack([], inside).length >= FEWEST_IN_PAGE;
}

const isSameGuess = (a: Pose, b: Pose): boolean =>
  isAligned(a, b) && isSizedLike(a, b) && overlapOf(a, b) > SAME_PLACE;

const isGood = ({ quality }: Place): boolean => quality >= LEAST_QUALITY.found;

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
    const cardsThatFit = (this.image.width * this.image.height) / extentOf(model.pose) ** 2;
    const segments = Math.max(SEGMENTS.forSize, Math.round(SEGMENTS.perCard * cardsThatFit));
    const shapes = this.shapes(segments, [width / reach, width * reach], SHAPES.all).map((shape) =>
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
    const found =
      this.findFamiliar(this.photo, place.pose) ??
      (eitherWayUp ? this.findFamiliar(this.photo, upsideDown(place.pose)) : null);
    return found ? { ...place, ...found, familiar: true } : place;
  }

  /** A shape that is one whole card: a familiar one, or else one of the size that explains most. */
  private modelCard(): Place | undefined {
    const { width, height } = this.image;
    const widths: Widths = [NARROWEST_CARD * Math.max(width, height), Math.min(width, height)];
    const shapes = this.shapes(SEGMENTS.forSize, widths, SHAPES.forSize);
    const seeds: Place[] = [];
    for (const shape of shapes) {
      if (seeds.length === LOOKUPS.forSize) break;
      if (seeds.some(({ pose }) => isSameGuess(pose, shape.pose))) continue;
      const seed = this.lookedUp(shape, true);
      if (seed.familiar) return seed;
      seeds.push(seed);
    }
    const isWhole = (shape: Place): boolean =>
      isGood(shape) && isRuledAcross(this.photo, shape.pose);
    const whole = shapes.filter(isGood).slice(0, SHAPES.weighed).filter(isWhole);
    return [...seeds.filter(isGood), ...whole.slice(0, LOOKUPS.forSize)]
      .filter((seed) => !holdsCards(seed, whole))
      .map((seed) => ({ seed, worth: worthOf(seed, whole) }))
      .sort((a, b) => b.worth - a.worth)[0]?.seed;
  }

  private addFamiliar(places: Place[], shapes: Place[], model: Place): void {
    const strange: Pose[] = [];
    for (const shape of shapes) {
      if (strange.length === LOOKUPS.all) break;
      if (!isFree(shape.pose, places)) continue;
      if (strange.some((pose) => isSameGuess(pose, shape.pose))) continue;
      const place = this.lookedUp(shape, !isAligned(shape.pose, model.pose));
      if (!place.familiar) strange.push(shape.pose);
      else pack(places, [place]);
    }
  }

  /** Adds the cards whose edges are lost in glare or against their pocket, next to known ones. */
  private fillGrid(places: Place[]): void {
    const neighboursOf = gridOf(places);
    const doubtful: Place[] = [];
    for (let at = 0; at < places.length && places.length < MOST_PLACES; at++) {
      for (const expected of neighboursOf(places[at].pose)) {
        const place = this.cardNear(expected, places);
        if (place && this.isCard(place, LEAST_QUALITY.predicted)) pack(places, [place]);
        else if (place && place.quality >= LEAST_QUALITY.inGap) doubtful.push(place);
      }
    }
    const gaps = doubtful.filter(({ pose }) => isGapIn(places, pose));
    pack(
      places,
      gaps.sort((a, b) => b.quality - a.quality),
    );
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
