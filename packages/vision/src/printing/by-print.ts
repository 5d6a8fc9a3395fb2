import { type Pose, sizeOf } from '../image/pose';
import { DOUBTFUL } from '../match/confidence';
import type { CardName, Printing } from '../types';
import { type CardGuess, outsidesOf } from './card-guesses';
import { contestOfName } from './priors';
import { type NameRead, namesOnLabel, readName } from './read-name';
import { type Identified, type Scene, weighCard, withoutExcluded } from './scene';
import { isNumberUndisputed, NUMBER_FOUND } from './weigh-print';

const NAMES_TRIED = 3;
/** Log odds from which a name needs no number, and by which a later name may trail the first. */
const NAME = { sure: 3, behind: 6 };
/** In nats: what any name's numbers get from faint print. */
const FAINT_NUMBER = 3;
/** In pixels. On a shorter card no number is clear enough to be worth a search. */
const SMALLEST_FOR_NUMBER = 350;

interface Trial extends Omit<Identified, 'chance'> {
  odds: number;
  /** One of the name's numbers is there too. */
  confirmed: boolean;
}

async function printingsOf({ catalog, scope }: Scene, name: CardName): Promise<Printing[]> {
  return withoutExcluded(await catalog.named(name, scope), scope);
}

function closest(names: NameRead[]): NameRead[] {
  return names
    .slice(0, NAMES_TRIED)
    .filter(({ logOdds }) => logOdds >= names[0].logOdds - NAME.behind);
}

async function tryName(
  scene: Scene,
  { name, logOdds }: NameRead,
  pose: Pose | null,
): Promise<Trial[]> {
  const printings = await printingsOf(scene, name);
  if (printings.length === 0) return [];
  const contest = contestOfName(printings);
  const print = weighCard(contest, scene, pose);
  const { clues, facts } = contest.leader;
  const labelled = scene.label.length > 0 ? Math.max(0, facts) : 0;
  const confirmed = isNumberUndisputed(contest, print) || labelled >= NUMBER_FOUND;
  const forNumber = (clues.number ?? 0) + labelled - Math.log(printings.length) - FAINT_NUMBER;
  const odds = Math.exp(logOdds + (confirmed ? Math.max(0, forNumber) : 0));
  return [{ contest, print, pose, twins: [], picture: null, odds, confirmed }];
}

/** A name alone is no reason to offer printings whose numbers clash, or whose pictures do not match. */
function hasOpenPrintings({ contest }: Trial): boolean {
  const open = contest
    .standings()
    .filter(({ contender }) => contender.printing.pictureIds.length === 0);
  return open.reduce((sum, { chance }) => sum + chance, 0) >= 0.5;
}

/** Names that read alike share the chance, unless a number speaks for one. */
async function bestOf(
  scene: Scene,
  names: NameRead[],
  pose: Pose | null,
): Promise<Identified | null> {
  const trials = (
    await Promise.all(closest(names).map((name) => tryName(scene, name, pose)))
  ).flat();
  const [best] = trials.sort((a, b) => b.odds - a.odds);
  if (!best) return null;
  const chance = best.odds / trials.reduce((sum, { odds }) => sum + odds, 1);
  if (best.confirmed) return { ...best, chance };
  return best.odds >= Math.exp(NAME.sure) && hasOpenPrintings(best)
    ? { ...best, chance: Math.min(DOUBTFUL, chance) }
    : null;
}

const isSure = (identified: Identified | null): boolean => (identified?.chance ?? 0) > DOUBTFUL;

/** A name that surely stands in a frame. */
export interface FrameName {
  /** Its printings, and those of names that read alike. */
  printings: Printing[];
  /** Whether one of their numbers is there too. */
  isConfirmed(): Promise<boolean>;
}

export async function readFrame(scene: Scene, frame: CardGuess): Promise<FrameName | null> {
  const names = await readName(scene.image, frame, scene.catalog, scene.scope);
  if (!(names[0]?.logOdds >= NAME.sure)) return null;
  const printings = await Promise.all(closest(names).map(({ name }) => printingsOf(scene, name)));
  return {
    printings: printings.flat(),
    isConfirmed: async () => isSure(await bestOf(scene, names, frame.pose)),
  };
}

/** Names a card whose artwork the index lacks by its printed name and number, or its slab's label. */
export async function identifyByPrint(
  scene: Scene,
  guesses: CardGuess[],
): Promise<Identified | null> {
  const { image, catalog, scope, label } = scene;
  for (const guess of guesses) {
    const names = await readName(image, guess, catalog, scope);
    const identified = await bestOf(scene, names, guess.pose);
    if (isSure(identified)) return identified;
    if (names.length === 0 || names[0].logOdds < NAME.sure) continue;
    // A number in its place shows that the guess was the whole card.
    if (identified?.print.showsTotal()) return identified;
    if (Math.max(...sizeOf(guess.pose)) < SMALLEST_FOR_NUMBER) return identified;
    for (const pose of outsidesOf(guess.pose)) {
      const whole = await bestOf(scene, names, pose);
      if (isSure(whole)) return whole;
    }
    return identified;
  }
  return bestOf(scene, await namesOnLabel(label, catalog, scope), guesses[0]?.pose ?? null);
}
