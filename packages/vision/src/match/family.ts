import { ramp, weightedMean } from '../image/linear';
import { boxPose, compose, type Pose } from '../image/pose';
import type { IndexReader, Picture } from '../index/reader';
import { nameKey } from '../index/store';
import { type Thumbnail, WHOLE_THUMBNAIL } from '../index/thumbnail';
import type { Reference, SearchScope } from '../types';
import { align, type Alignment } from './align';
import type { Likeness } from './likeness';
import { COARSE, FINE, type Grid, MEDIUM } from './template';

/** A reference picture among its nearest relatives in the catalog. */
export interface Family {
  /** The other references with the same artwork, most alike first. */
  twins: Reference[];
  /** For each of the nearest other cards, where it differs: from 0 to 1 for each fine block. */
  differences: Float32Array[];
}

/** Enough other cards to show which parts of the picture are only its frame. */
const STRANGERS = 5;
const MOST_RELATIVES = 100;
/** A basic land has a thousand namesakes. Past this many misses, none could pass for it. */
const MOST_OTHER_ARTWORKS = 16;
/** Under another name (a translation, a misspelling), the picture must be all but the same. */
const RENAMED_ARTWORK = 0.7;
const RENAMED_COLOUR_GAP = 9;
/** Under the same name, a new background or a foil may leave only the subject's outline. */
const NAMESAKE_ARTWORK = 0.2;
/** Under this, no finer alignment brings a namesake that far. */
const WORTH_REFINING = 0.08;
const REFRAMED_ARTWORK = 0.45;

/** Where a reprint in another frame may have the artwork: larger, smaller, higher or lower. */
const REFRAMINGS = [1, 1.14, 0.88, 1.3, 0.77].flatMap((zoom) =>
  [0, -0.05, 0.05].map((drop) =>
    compose(WHOLE_THUMBNAIL, boxPose(0.5 * (1 - zoom), 0.33 * (1 - zoom) + drop, zoom, zoom)),
  ),
);

/** The mean difference in colour over the artwork. Scans, unlike photos, have no colour cast. */
function colourGap(likeness: Likeness, other: Thumbnail): number {
  const gaps = FINE.u.map((u, block) => {
    const gapIn = (channel: 'red' | 'blue'): number => {
      const [{ data, width, height }] = other[channel];
      const at = Math.floor(FINE.v[block] * height) * width + Math.floor(u * width);
      return Math.abs(data[at] - likeness.thumbnail[channel][0].data[at]);
    };
    return (gapIn('red') + gapIn('blue')) / 2;
  });
  return weightedMean(gaps, likeness.artwork(FINE));
}

function overlay(likeness: Likeness, other: Thumbnail): Pose {
  return align(likeness.template(MEDIUM), other, WHOLE_THUMBNAIL, 3).pose;
}

function sharesFrameAndArtwork(likeness: Likeness, other: Thumbnail, own: Float32Array): boolean {
  const agreementAt = (pose: Pose): [shade: number, edge: number] => {
    const { shades, edges } = likeness.compare(other, pose);
    return [weightedMean(shades, own), weightedMean(edges, own)];
  };
  const rough = overlay(likeness, other);
  if (Math.max(...agreementAt(rough)) < WORTH_REFINING) return false;
  const [shade, edge] = agreementAt(align(likeness.template(FINE), other, rough, 2).pose);
  return Math.max(edge, (shade + edge) / 2) >= NAMESAKE_ARTWORK;
}

function sharesReframedArtwork(likeness: Likeness, other: Thumbnail, own: Float32Array): boolean {
  const from = (grid: Grid, start: Pose, steps: number): Alignment =>
    align(likeness.template(grid), other, start, steps, likeness.artwork(grid));
  const starts = REFRAMINGS.map((start) => from(COARSE, start, 0)).sort((a, b) => b.fit - a.fit);
  return starts.slice(0, 2).some((start) => {
    const { pose, fit } = from(MEDIUM, from(COARSE, start.pose, 4).pose, 4);
    if (fit < REFRAMED_ARTWORK) return false;
    return align(likeness.template(FINE), other, pose, 2, own).fit >= REFRAMED_ARTWORK;
  });
}

export function findFamily(
  index: IndexReader,
  scope: SearchScope,
  { reference, thumbnail }: Picture,
  likeness: Likeness,
): Family {
  const signature = index.projection!.sign(thumbnail, WHOLE_THUMBNAIL);
  const namesakes = index.table.namesakes(
    nameKey(reference.name),
    signature,
    scope,
    MOST_RELATIVES,
  );
  const named = new Set(namesakes.map(({ id }) => id));
  const fine = likeness.template(FINE);
  const artwork = likeness.artwork(FINE).map((share, block) => share * fine.detail[block]);
  const twins: { reference: Reference; similarity: number }[] = [];

  const differences: Float32Array[] = [];
  for (const { id, similarity } of index.table.search(signature, scope, MOST_RELATIVES)) {
    const other = named.has(id) ? null : index.picture(id);
    if (!other) continue;
    const shades = fine.compare(other.thumbnail.luma, overlay(likeness, other.thumbnail));
    if (
      weightedMean(shades, artwork) >= RENAMED_ARTWORK &&
      colourGap(likeness, other.thumbnail) <= RENAMED_COLOUR_GAP
    ) {
      twins.push({ reference: other.reference, similarity });
      continue;
    }
    differences.push(shades.map((agreement) => ramp(agreement, 0.85, 0.35)));
    if (differences.length === STRANGERS) break;
  }

  const own = artwork.map((share, block) =>
    differences.reduce((weight, difference) => weight * (0.3 + 0.7 * difference[block]), share),
  );
  let otherArtworks = 0;
  for (const { id, similarity } of namesakes) {
    const other = id === reference.id ? null : index.picture(id);
    if (!other) continue;
    if (
      sharesFrameAndArtwork(likeness, other.thumbnail, own) ||
      sharesReframedArtwork(likeness, other.thumbnail, own)
    ) {
      twins.push({ reference: other.reference, similarity });
    } else if (++otherArtworks === MOST_OTHER_ARTWORKS) break;
  }
  twins.sort((a, b) => b.similarity - a.similarity);
  return { twins: twins.map((twin) => twin.reference), differences };
}
