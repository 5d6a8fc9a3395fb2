import type { Layers } from '../image/layers';
import type { Pose } from '../image/pose';
import type { Picture } from '../index/reader';
import type { TextLine } from '../reading/line';
import type { Catalog, PictureLoader, Printing, RgbImage, SearchScope } from '../types';
import type { Contest } from './contest';
import { SmallPrint } from './small-print';
import { weighBorder, weighLabel, weighListEmblem } from './weigh-facts';
import { weighPrint } from './weigh-print';

/** One photo, and what is at hand to name its card. */
export interface Scene {
  image: RgbImage;
  photo: Layers;
  scope: SearchScope;
  catalog: Catalog;
  loadPicture: PictureLoader;
  /** The lines of a slab's label, if the card is in one. */
  label: TextLine[];
}

export interface Identified {
  contest: Contest;
  print: SmallPrint;
  /** Of the card as it is printed, which for a landscape card is on its side. */
  pose: Pose | null;
  /** The chance that the card is one of the contest's, or a printing of it that the catalog lacks. */
  chance: number;
  /** The printings whose picture has the photo's artwork. */
  twins: Printing[];
  picture: Picture | null;
}

export function withoutExcluded(printings: Printing[], { exclude }: SearchScope): Printing[] {
  if (!exclude) return printings;
  return printings.map((each) => ({
    ...each,
    pictureIds: each.pictureIds.filter((id) => !exclude.has(id)),
  }));
}

/** Adds all that needs no picture to the contest. */
export function weighCard(
  contest: Contest,
  { image, photo, label }: Scene,
  pose: Pose | null,
): SmallPrint {
  if (label.length > 0) weighLabel(contest, label);
  if (!pose) return new SmallPrint();
  weighBorder(contest, photo, pose);
  weighListEmblem(contest, image, pose);
  return weighPrint(contest, image, pose);
}
