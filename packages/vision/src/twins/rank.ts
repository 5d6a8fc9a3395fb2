import { type Layers, lumaOf } from '../image/layers';
import type { Pose } from '../image/pose';
import type { PictureLoader, Reference, RgbImage } from '../types';
import { leadOver } from './duel';
import { type Lineup, lineUp, type Suspect } from './lineup';
import { openPicture } from './pictures';
import { isProven } from './proof';

export interface TwinQuestion {
  image: RgbImage;
  /** The layers of `image`, with or without its full-size planes. */
  photo: Layers;
  /** Where the card lies, held upright. It may be a few percent off. */
  pose: Pose;
  /** Printings of the photographed artwork, likeliest first. */
  twins: Reference[];
  loadPicture: PictureLoader;
}

export interface RankedTwin {
  id: number;
  probability: number;
}

/** Bounds the time. Twins past it are listed unexamined, and then nothing counts as proven. */
const MOST_EXAMINED = 32;
const PROVEN = 0.97;
/** Below the confidence at which a result shows without the picker. */
const MOST_UNPROVEN = 0.55;
/** The lead that makes one twin e times as likely as another. */
const LEAD_SCALE = 0.15;
const LEAST_DEFICIT = 0.001;
/** A twin that was not examined stands behind the close ones and ahead of the refuted ones. */
const UNSEEN_DEFICIT = 0.3;

interface Standing {
  suspect: Suspect;
  /** How far it trails the winner. */
  deficit: number;
}

/** The winner stays on, so the work grows with the number of twins and not with its square. */
function standingsOf({ photo, suspects }: Lineup): Standing[] {
  const bouts = new Map<Suspect, number>();
  let winner = suspects[0];
  for (const challenger of suspects.slice(1)) {
    const lead = leadOver(photo, winner, challenger);
    if (lead >= 0) {
      bouts.set(challenger, lead);
      continue;
    }
    bouts.clear();
    bouts.set(winner, -lead);
    winner = challenger;
  }
  const others = suspects
    .filter((suspect) => suspect !== winner)
    .map((suspect) => ({
      suspect,
      deficit: Math.max(LEAST_DEFICIT, bouts.get(suspect) ?? leadOver(photo, winner, suspect)),
    }));
  return [{ suspect: winner, deficit: 0 }, ...others];
}

async function lineUpTwins(question: TwinQuestion): Promise<Lineup | null> {
  const { image, photo, pose, twins, loadPicture } = question;
  const pictures = await Promise.all(
    twins.slice(0, MOST_EXAMINED).map((twin) => openPicture(twin, loadPicture)),
  );
  const opened = pictures.flatMap((picture, at) =>
    picture ? { reference: twins[at], picture } : [],
  );
  if (opened.length === 0) return null;
  const luma = photo.luma[0].scale === 1 ? photo.luma : [lumaOf(image), ...photo.luma];
  return lineUp({ ...photo, luma }, pose, opened);
}

/** Orders printings that share an artwork, likeliest first. The first reaches 0.6 only on proof. */
export async function rankTwins(question: TwinQuestion): Promise<RankedTwin[]> {
  const lineup = await lineUpTwins(question);
  const standings = lineup ? standingsOf(lineup) : [];
  const deficits = new Map(standings.map(({ suspect, deficit }) => [suspect.reference, deficit]));
  const [winner, ...others] = question.twins
    .map((twin) => ({
      id: twin.id,
      odds: Math.exp(-(deficits.get(twin) ?? UNSEEN_DEFICIT) / LEAD_SCALE),
    }))
    .sort((a, b) => b.odds - a.odds);
  const proven =
    lineup !== null &&
    standings.length === question.twins.length &&
    standings
      .slice(1)
      .every(({ suspect }) => isProven(lineup.photo, standings[0].suspect, suspect));

  const oddsAgainst = others.reduce((sum, { odds }) => sum + odds, 0);
  const top = proven ? PROVEN : Math.min(MOST_UNPROVEN, winner.odds / (winner.odds + oddsAgainst));
  return [
    { id: winner.id, probability: top },
    ...others.map(({ id, odds }) => ({ id, probability: ((1 - top) * odds) / oddsAgainst })),
  ];
}
