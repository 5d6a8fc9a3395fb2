import type { Layers } from '../image/layers';
import type { Pose } from '../image/pose';
import type { Picture } from '../index/reader';
import { asPrinted } from '../index/thumbnail';
import { DOUBTFUL } from '../match/confidence';
import { hasClearFrame } from '../match/evidence';
import type { Finding } from '../match/search';
import type { Line } from '../reading/line';
import type { Catalog, PictureLoader, Printing, RgbImage, SearchScope } from '../types';
import type { Contest } from './contest';
import { contestOfArtwork, contestOfName } from './priors';
import { type CardGuess, type NameRead, namesOnLabel, readName } from './read-name';
import { SmallPrint } from './small-print';
import { weighBorder, weighLabel, weighListEmblem } from './weigh-facts';
import { weighPictures } from './weigh-pictures';
import { NUMBER_FOUND, weighPrint } from './weigh-print';

/** One photo, and what is at hand to name its card. */
export interface Scene {
  image: RgbImage;
  photo: Layers;
  scope: SearchScope;
  catalog: Catalog;
  loadPicture: PictureLoader;
  /** The lines of a slab's label, if the card is in one. */
  label: Line[];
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

/** Under this chance a match may be another card in the same frame, and the name is read too. */
const SURE_ARTWORK = 0.9;
const NAMES_TRIED = 3;
/** Log odds from which a name needs no number, and by which a later name may trail the first. */
const NAME = { sure: 3, behind: 8 };

const chanceOf = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function isNumberFound({ leader, unlisted }: Contest): boolean {
  const { number = 0, setCode = 0 } = leader.clues;
  return number + setCode >= NUMBER_FOUND && !unlisted.clues.otherNumber;
}

function withoutExcluded(printings: Printing[], { exclude }: SearchScope): Printing[] {
  if (!exclude) return printings;
  return printings.map((each) => ({
    ...each,
    pictureIds: each.pictureIds.filter((id) => !exclude.has(id)),
  }));
}

function weighCard(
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

/** Null when the catalog no longer has the picture. */
async function identifyByArtwork(scene: Scene, finding: Finding): Promise<Identified | null> {
  const { picture, family, evidence, comparison } = finding;
  const references = [picture.reference, ...family.twins];
  const ids = new Set(references.map(({ id }) => id));
  const relatives = withoutExcluded(await scene.catalog.relatives([...ids]), scene.scope);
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
  const odds = (evidence.chance / (1 - evidence.chance)) * (isNumberFound(contest) ? 20 : 1);
  return { contest, print, pose, twins, picture, chance: chanceOf(Math.log(odds)) };
}

async function tryName(
  scene: Scene,
  { name, logOdds }: NameRead,
  rivals: NameRead[],
  pose: Pose | null,
): Promise<Identified | null> {
  const printings = withoutExcluded(await scene.catalog.named(name, scene.scope), scene.scope);
  if (printings.length === 0) return null;
  const contest = contestOfName(printings);
  const print = weighCard(contest, scene, pose);
  const identified = { contest, print, pose, twins: [], picture: null };
  const { clues, facts } = contest.leader;
  if (isNumberFound(contest) || (scene.label.length > 0 && facts >= NUMBER_FOUND)) {
    return {
      ...identified,
      chance: chanceOf(
        logOdds + (clues.number ?? 0) + Math.max(0, facts) - Math.log(printings.length) - 3,
      ),
    };
  }
  // A name alone is no reason to offer printings whose pictures do not match, or whose numbers clash.
  const open = contest
    .standings()
    .filter(({ contender }) => contender.printing.pictureIds.length === 0);
  if (logOdds < NAME.sure || open.reduce((sum, { chance }) => sum + chance, 0) < 0.5) return null;
  const others = rivals.reduce(
    (sum, rival) => sum + (rival.name === name ? 0 : Math.exp(rival.logOdds)),
    1,
  );
  return { ...identified, chance: Math.min(DOUBTFUL, chanceOf(logOdds - Math.log(others))) };
}

async function bestOf(
  scene: Scene,
  names: NameRead[],
  pose: Pose | null,
): Promise<Identified | null> {
  let best: Identified | null = null;
  for (const read of names.slice(0, NAMES_TRIED)) {
    if (read.logOdds < names[0].logOdds - NAME.behind || (best && best.chance > DOUBTFUL)) break;
    const identified = await tryName(scene, read, names, pose);
    if (identified && identified.chance > (best?.chance ?? 0)) best = identified;
  }
  return best;
}

/** Names a card whose artwork the index lacks by its printed name and number, or its slab's label. */
async function identifyByPrint(scene: Scene, guesses: CardGuess[]): Promise<Identified | null> {
  const { image, catalog, scope, label } = scene;
  for (const guess of guesses) {
    const names = await readName(image, guess, catalog, scope);
    const identified = await bestOf(scene, names, guess.pose);
    if (identified || (names[0]?.logOdds ?? -Infinity) >= NAME.sure) return identified;
  }
  return bestOf(scene, await namesOnLabel(label, catalog, scope), guesses[0]?.pose ?? null);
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
