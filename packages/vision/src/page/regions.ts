import { decodePhoto } from '../decode';
import { windowAround } from '../image/layers';
import {
  boxPose,
  compose,
  contains,
  cornersOf,
  type Point,
  type Pose,
  scaled,
  sizeOf,
  upsideDown,
} from '../image/pose';
import type { RgbImage } from '../types';
import { brightened } from './exposure';
import { showsFace } from './face';
import type { FindFamiliar } from './familiar';
import { offsetFrom, overlapOf, shareInView, shifted } from './geometry';
import { Layout } from './layout';
import { nearestTo, type Place } from './places';

/** The part of a photo that holds one card, which any worker can recognise by itself. */
export interface Region {
  image: RgbImage;
  /** Where in `image` the card may lie, likeliest first. Absent when it has to be searched for. */
  poses?: Pose[];
  /** From the pixels of `image` to fractions of the photo. */
  toPhoto: Pose;
  /** The card as first found, in fractions of the photo. */
  outline: Pose;
  /** Whether it is worth showing as a card even if it is not recognised. */
  showsFace: boolean;
}

/** Twenty-four cards that fill the photo are still 750 pixels high. */
const LONGEST_SIDE = 3200;
/** The longer side of the picture in which cards are found. The quick one serves a page of nine. */
const LAYOUT_SIDE = { quick: 384, fine: 576 };
/** In the quick picture's pixels. The edges of a shorter card run into its neighbours'. */
const SHORTEST_CARD = 75;
/** Somewhat under the share that counts, since recognising a card may move its outline. */
const WORTH_A_LOOK = 0.74;
const AROUND_CARD = boxPose(-0.1, -0.08, 1.2, 1.16);
const SLAB_LABEL = boxPose(-0.2, -0.48, 1.4, 0.44);
/** A tap can be anywhere on its card. */
const AROUND_TAP = boxPose(-0.4, -0.4, 1.8, 1.8);
/** An outline may be the card's edge, the inside of its border, or a sleeve. */
const SIZES = [1, 1.09, 0.92];

/** An unfamiliar card takes about as long as one with this many namesakes. */
const effortOf = ({ namesakes = 6 }: Place): number => namesakes;

const inFractions = ({ width, height }: RgbImage): Pose => boxPose(0, 0, 1 / width, 1 / height);

/** The upright box of the photo around `areas`, which are in fractions of it. */
function cut(
  photo: RgbImage,
  areas: Pose[],
): Pick<Region, 'image' | 'toPhoto'> & { fromPhoto: Pose } {
  const toPixels = boxPose(0, 0, photo.width, photo.height);
  const corners = areas.flatMap((area) => cornersOf(compose(toPixels, area)));
  const { left, top, width, height } = windowAround(photo, corners);
  const data = new Uint8Array(3 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 3 * ((top + row) * photo.width + left);
    data.set(photo.data.subarray(start, start + 3 * width), 3 * row * width);
  }
  return {
    image: { data, width, height },
    toPhoto: compose(inFractions(photo), boxPose(left, top, 1, 1)),
    fromPhoto: boxPose(-left, -top, photo.width, photo.height),
  };
}

async function layOut(bytes: Uint8Array, findFamiliar: FindFamiliar): Promise<[Layout, Place[]]> {
  const at = async (side: number): Promise<[Layout, Place[]]> => {
    const layout = new Layout(brightened(await decodePhoto(bytes, side)), findFamiliar);
    return [layout, layout.places()];
  };
  const [layout, places] = await at(LAYOUT_SIDE.quick);
  const large = places.filter(({ pose }) => sizeOf(pose)[1] >= SHORTEST_CARD);
  return large.length > places.length / 2 ? [layout, places] : at(LAYOUT_SIDE.fine);
}

/** A photo of several cards, decoded small to find them and large to read them. */
export class Page {
  private constructor(
    private readonly photo: RgbImage,
    private readonly layout: Layout,
    private readonly places: Place[],
  ) {}

  static async open(bytes: Uint8Array, findFamiliar: FindFamiliar): Promise<Page> {
    const [found, photo] = await Promise.all([
      layOut(bytes, findFamiliar),
      decodePhoto(bytes, LONGEST_SIDE),
    ]);
    return new Page(photo, ...found);
  }

  /**
   * The slowest to recognise come first, so that workers end together. Without any card-like shape,
   * the whole photo: one card may fill it.
   */
  regions(): Region[] {
    const visible = this.places.filter(
      ({ pose }) => shareInView(this.layout.image, pose) >= WORTH_A_LOOK,
    );
    if (visible.length === 0) return [this.searchedRegion(scaled(boxPose(0, 0, 1, 1), 0.8))];
    return visible.sort((a, b) => effortOf(b) - effortOf(a)).map((place) => this.regionOf(place));
  }

  /** The card under a point, given in fractions of the photo. */
  regionAt([x, y]: Point): Region {
    const { image } = this.layout;
    if (this.places.length === 0) return this.searchedRegion(boxPose(x - 0.15, y - 0.15, 0.3, 0.3));
    const point: Point = [x * image.width, y * image.height];
    const { pose } = nearestTo(point, this.places);
    const card = contains(pose, point) ? pose : shifted(pose, offsetFrom(pose, point));
    return this.searchedRegion(compose(inFractions(image), card));
  }

  private searchedRegion(outline: Pose): Region {
    const { image, toPhoto } = cut(this.photo, [compose(outline, AROUND_TAP)]);
    return { image, toPhoto, outline, showsFace: false };
  }

  private regionOf({ pose, familiar }: Place): Region {
    const outline = compose(inFractions(this.layout.image), pose);
    const label = compose(pose, SLAB_LABEL);
    const hasRoomForLabel = this.places.every((other) => overlapOf(label, other.pose) < 0.2);
    const areas = hasRoomForLabel ? [AROUND_CARD, SLAB_LABEL] : [AROUND_CARD];
    const { image, toPhoto, fromPhoto } = cut(
      this.photo,
      areas.map((area) => compose(outline, area)),
    );
    const card = compose(fromPhoto, outline);
    return {
      image,
      poses: familiar ? [card] : [...SIZES.map((size) => scaled(card, size)), upsideDown(card)],
      toPhoto,
      outline,
      showsFace: familiar ?? showsFace(this.layout.photo, pose),
    };
  }
}
