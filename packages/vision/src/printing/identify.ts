import { asPrinted } from '../index/thumbnail';
import { DOUBTFUL } from '../match/confidence';
import { hasClearFrame } from '../match/evidence';
import type { Finding } from '../match/search';
import { identifyByPrint } from './by-print';
import type { CardGuess } from './card-guesses';
import { contestOfArtwork } from './priors';
import { type Identified, type Scene, weighCard, withoutExcluded } from './scene';
import { weighPictures } from './weigh-pictures';
import { isNumberFound } from './weigh-print';

/** Under this chance a match may be another card in the same frame, and the name is read too. */
const SURE_ARTWORK = 0.9;
/** By how much one of the artwork's own numbers lessens the odds against it. */
const CONFIRMED = 20;

/** Null when the catalog no longer has the picture. */
async function identifyByArtwork(scene: Scene, finding: Finding): Promise<Identified | null> {
  const { picture, family, evidence, comparison } = finding;
  const references = [picture.reference, ...family.twins];
  const ids = new Set(references.map(({ id }) => id));
  const namesakes = await scene.catalog.relatives([picture.reference.id]);
  const known = new Set(namesakes.flatMap(({ pictureIds }) => pictureIds));
  // A twin under another name brings namesakes of its own.
  const all = ids.isSubsetOf(known) ? namesakes : await scene.catalog.relatives([...ids]);
  const relatives = withoutExcluded(all, scene.scope);
  const twins = relatives.filter(({ pictureIds }) => pictureIds.some((id) => ids.has(id)));
  if (twins.length === 0) return null;

  const matched = twins.find(({ pictureIds }) => pictureIds.includes(picture.reference.id));
  const contest = contestOfArtwork(
    relatives,
    twins,
    hasClearFrame(comparison) ? matched : undefined,
  );
  const pose = asPrinted(finding.pose, picture.thumbnail);
  const print = weighCard(contest, scene, pose);
  await weighPictures(contest, { ...scene, pose: finding.pose, twins: references });
  const against = (1 - evidence.chance) / (isNumberFound(contest) ? CONFIRMED : 1);
  return {
    contest,
    print,
    pose,
    twins,
    picture,
    chance: evidence.chance / (evidence.chance + against),
  };
}

export async function identify(
  scene: Scene,
  finding: Finding | null,
  guesses: () => CardGuess[],
): Promise<Identified | null> {
  const byArtwork = finding && (await identifyByArtwork(scene, finding));
  if (byArtwork && byArtwork.chance >= SURE_ARTWORK) return byArtwork;
  const byPrint = await identifyByPrint(scene, guesses());
  return byArtwork && (byPrint?.chance ?? 0) <= Math.max(DOUBTFUL, byArtwork.chance)
    ? byArtwork
    : byPrint;
}
