import { leadOver } from './pairwise';
import type { AlignedTwins, AlignedTwin } from './aligned-twins';
import { NUMBER_PLACES, SYMBOL_PLACE } from './places';
import type { CardView } from './view';

export interface TwinProbabilities {
  winner: AlignedTwin;
  /** How far each other finalist trails the winner. */
  deficits: Map<AlignedTwin, number>;
}

/** As many as the picker holds. */
const MOST_FINALISTS = 5;
const MARKS_AT_A_GLANCE = 4;

/** How well the twin's boldest marks show in the photo, without asking whether others have them. */
function glance(photo: CardView, { view }: AlignedTwin): number {
  const marks = [SYMBOL_PLACE, ...NUMBER_PLACES].flatMap((place) =>
    view.marks(place).slice(0, MARKS_AT_A_GLANCE),
  );
  return marks.reduce((sum, mark) => sum + photo.sight(mark).fit / marks.length, 0);
}

function finalistsOf({ photo, candidates }: AlignedTwins): AlignedTwin[] {
  if (candidates.length <= MOST_FINALISTS) return candidates;
  return candidates
    .toSorted((a, b) => glance(photo, b) - glance(photo, a))
    .slice(0, MOST_FINALISTS);
}

/** The finalists meet in turn, and the winner stays on. */
export function probabilitiesOf(aligned: AlignedTwins): TwinProbabilities {
  const finalists = finalistsOf(aligned);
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
