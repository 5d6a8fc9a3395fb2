import { leadOver } from './duel';
import type { Lineup, Suspect } from './lineup';
import { NUMBER_PLACES, SYMBOL_PLACE } from './places';
import type { CardView } from './view';

export interface Standings {
  winner: Suspect;
  /** How far each other finalist trails the winner. */
  deficits: Map<Suspect, number>;
}

/** As many as the picker holds. */
const MOST_FINALISTS = 5;
const MARKS_AT_A_GLANCE = 4;

/** How well the twin's boldest marks show in the photo, without asking whether others have them. */
function glance(photo: CardView, { view }: Suspect): number {
  const marks = [SYMBOL_PLACE, ...NUMBER_PLACES].flatMap((place) =>
    view.marks(place).slice(0, MARKS_AT_A_GLANCE),
  );
  return marks.reduce((sum, mark) => sum + photo.sight(mark).fit / marks.length, 0);
}

function finalistsOf({ photo, suspects }: Lineup): Suspect[] {
  if (suspects.length <= MOST_FINALISTS) return suspects;
  return suspects.toSorted((a, b) => glance(photo, b) - glance(photo, a)).slice(0, MOST_FINALISTS);
}

/** The finalists meet in turn, and the winner stays on. */
export function standingsOf(lineup: Lineup): Standings {
  const finalists = finalistsOf(lineup);
  const leads = new Map<Suspect, number>();
  let [winner] = finalists;
  for (const challenger of finalists.slice(1)) {
    const lead = leadOver(lineup.photo, winner, challenger);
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
    .map((rival) => [rival, leads.get(rival) ?? leadOver(lineup.photo, winner, rival)] as const);
  return { winner, deficits: new Map(deficits) };
}
