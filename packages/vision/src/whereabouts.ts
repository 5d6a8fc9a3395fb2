import type { Pose } from './image/pose';
import type { IndexReader } from './index/reader';
import { PICKER } from './match/confidence';
import { likelyPoses, unlikelyPoses } from './match/guesses';
import { type Finding, type Frame, Search } from './match/search';
import type { Outlines } from './outline/outlines';
import { type FrameName, readFrame } from './printing/by-print';
import type { Scene } from './printing/scene';
import { findSlab, readSlab, type SlabReading } from './slab/read-slab';

const GIVEN_TRIES = 4;
/** A frame that fits less well is seldom near enough for the number to be found. */
const LEGIBLE_FRAME = 0.35;

export interface Whereabouts {
  /** The best match, however poor. */
  best: Finding | null;
  /** The best match, if it is good enough to offer. */
  finding: Finding | null;
  slab: SlabReading | null;
  frame: Frame | null;
}

const offered = ({ best }: Search): Finding | null =>
  best && best.evidence.chance >= PICKER ? best : null;

/** The name in the best frame says which pictures to try. */
async function followName(
  search: Search,
  scene: Scene,
  leastFit: number,
): Promise<FrameName | null> {
  const frame = search.bestFrame;
  if (!frame || frame.fit < leastFit || offered(search)) return null;
  const named = await readFrame(scene, frame);
  const pictured = named?.printings.filter(({ pictureIds }) => pictureIds.length > 0) ?? [];
  search.tryNames(pictured.map(({ name }) => name));
  return named;
}

async function searchArtwork(
  search: Search,
  scene: Scene,
  outlines: Outlines,
  given?: Pose[],
): Promise<void> {
  const { photo } = scene;
  if (
    search.tryPoses(given ? [{ poses: given, tries: GIVEN_TRIES }] : likelyPoses(photo, outlines))
  )
    return;
  // Reading costs a tenth of the search that is left, which cannot find a picture that we lack.
  const named = await followName(search, scene, LEGIBLE_FRAME);
  if (search.isSettled() || (named && (given ?? (await named.isConfirmed())))) return;
  if (!given && search.tryPoses(unlikelyPoses(photo, outlines))) return;
  search.tryHarder(given?.slice(0, 1) ?? outlines.thorough.map(({ pose }) => pose));
  await followName(search, scene, 0);
}

/** The artwork and the slab. Either shows where to look for the other. `given` are the only poses to try. */
export async function whereaboutsOf(
  index: IndexReader,
  scene: Scene,
  outlines: Outlines,
  given?: Pose[],
): Promise<Whereabouts> {
  const { image, photo, scope, catalog } = scene;
  // The database answers while the search goes on. A failure shows when the answer is waited for.
  const search = new Search(index, scope, photo, ({ reference }) => {
    catalog.relatives([reference.id]).catch(() => undefined);
  });
  const find = async (poses?: Pose[]): Promise<void> => {
    if (index.projection) await searchArtwork(search, scene, outlines, poses);
  };
  await find(given);
  const pose = offered(search)?.pose ?? given?.[0];
  const slab = await (pose ? readSlab(image, photo, pose) : findSlab(image, photo, outlines));
  if (slab && !pose) await find([slab.pose]);
  return { best: search.best, finding: offered(search), slab, frame: search.bestFrame };
}
