import { leadOver } from './pairwise';
import type { AlignedTwins, AlignedTwin } from './aligned-twins';

export interface Final {
  winner: AlignedTwin;
  /** How far each other finalist trails the winner. */
  deficits: Map<AlignedTwin, number>;
}

/** As many as the picker holds. */
const MOST_FINALISTS = 5;

function finalistsOf({ candidates }: AlignedTwins, fits: Map<AlignedTwin, number>): AlignedTwin[] {
  if (candidates.length <= MOST_FINALISTS) return candidates;
  return candidates.toSorted((a, b) => fits.get(b)! - fits.get(a)!).slice(0, MOST_FINALISTS);
}

/** The twins whose marks fit best meet in turn, and the winner stays on. */
export function finalOf(aligned: AlignedTwins, fits: Map<AlignedTwin, number>): Final {
  const finalists = finalistsOf(aligned, fits);
  const leads = new Map<AlignedTwin, number>();
  let [winner] = finalists;
  for (const challenger of finalists.slice(1)) {
    const lead = leadOver(aligned.photo, winner, challenger);
    if (lead >= 0) {
      leads.set(challenger, lead);
    } else {
      leads.clear();
      leads.set(winner, -lead);
      winner = challenger;
    }
  }
  const deficits = finalists
    .filter((rival) => rival !== winner)
    .map((rival) => [rival, leads.get(rival) ?? leadOver(aligned.photo, winner, rival)] as const);
  return { winner, deficits: new Map(deficits) };
}
