import { ramp } from '../image/linear';
import { boxPose, compose, type Pose } from '../image/pose';
import type { IndexReader, Picture } from '../index/reader';
import { nameKey } from '../index/store';
import { WHOLE_THUMBNAIL } from '../index/thumbnail';
import type { SearchScope } from '../types';
import { align } from './align';
import type { Likeness } from './likeness';
import { COARSE, FINE, MEDIUM } from './template';

/** A reference picture among its nearest relatives in the catalog. */
export interface Family {
  /** The other references with the same artwork. */
  twins: Picture[];
  /** For each fine block, from 0 where other cards look the same to 1 where none does. */
  distinction: Float32Array;
}

/** Enough other cards to show which parts of the picture are only its frame. */
const STRANGERS = 6;
const MOST_NEIGHBOURS = 96;
const MOST_NAMESAKES = 40;
const SAME_ARTWORK = 0.62;
const SAME_COLOURS = 0.5;

/** Where a reprint in another frame may have the artwork: larger, smaller, higher or lower. */
const REFRAMINGS = [1, 1.14, 0.88, 1.3, 0.77].flatMap((zoom) =>
  [0, -0.05, 0.05].map((drop) =>
    compose(WHOLE_THUMBNAIL, boxPose(0.5 * (1 - zoom), 0.33 * (1 - zoom) + drop, zoom, zoom)),
  ),
);

function artworkFit(likeness: Likeness, other: Picture, start: Pose, steps: number): number {
  const medium = likeness.template(MEDIUM);
  const rough = align(medium, other.thumbnail, start, steps, likeness.artwork(MEDIUM));
  if (rough.fit < SAME_ARTWORK - 0.1) return rough.fit;
  return align(likeness.template(FINE), other.thumbnail, rough.pose, 2, likeness.artwork(FINE)).fit;
}

function sharesReframedArtwork(likeness: Likeness, other: Picture): boolean {
  const from = (start: Pose, steps: number): ReturnType<typeof align> =>
    align(likeness.template(COARSE), other.thumbnail, start, steps, likeness.artwork(COARSE));
  const starts = REFRAMINGS.map((start) => from(start, 0)).sort((a, b) => b.fit - a.fit);
  return starts
    .slice(0, 2)
    .some(({ pose }) => artworkFit(likeness, other, from(pose, 4).pose, 5) >= SAME_ARTWORK);
}

export function findFamily(
  index: IndexReader,
  scope: SearchScope,
  { reference, thumbnail }: Picture,
  likeness: Likeness,
): Family {
  const signature = index.projection!.sign(thumbnail, WHOLE_THUMBNAIL);
  const name = nameKey(reference.name);
  const twins: Picture[] = [];
  const distinction = new Float32Array(FINE.starts.length).fill(1);
  const seen = new Set([reference.id]);
  const unseen = (id: number): Picture | null =>
    seen.has(id) ? null : (seen.add(id), index.picture(id));

  for (const { id } of index.table.namesakes(name, signature, scope, MOST_NAMESAKES)) {
    const other = id === reference.id ? null : index.picture(id);
    if (!other || !sharesReframedArtwork(likeness, other)) continue;
    twins.push(other);
    seen.add(id);
  }

  let strangers = 0;
  for (const { id } of index.table.search(signature, scope, MOST_NEIGHBOURS)) {
    const other = unseen(id);
    if (!other) continue;
    const { pose } = align(likeness.template(MEDIUM), other.thumbnail, WHOLE_THUMBNAIL, 3);
    const coloured =
      nameKey(other.reference.name) === name ||
      likeness.colourAgreement(other.thumbnail, pose) >= SAME_COLOURS;
    if (coloured && artworkFit(likeness, other, pose, 1) >= SAME_ARTWORK) {
      twins.push(other);
      continue;
    }
    likeness
      .template(FINE)
      .compare(other.thumbnail.luma, pose)
      .forEach((agreement, block) => {
        distinction[block] = Math.min(distinction[block], ramp(agreement, 0.9, 0.4));
      });
    if (++strangers === STRANGERS) break;
  }
  return { twins, distinction };
}
