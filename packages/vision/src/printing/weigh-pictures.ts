import { clamp } from '../image/linear';
import { rankTwins, type TwinQuestion } from '../twins/rank';
import type { Reference } from '../types';
import type { Contest, Listed } from './contest';
import { hasSameNumber, shareImprint } from './imprint';
import { rarityOf } from './rarity';

/** A printing with less chance than this is not worth opening its picture. */
const IN_THE_RUNNING = 0.02;
/** Bounds the time. */
const MOST_EXAMINED = 12;
/** Past this lead, marks say no more. */
const CLEAR_LEAD = 0.5;
/** Another printing's symbol and number fit about this well, since they lie in the same places. */
const CHANCE_FIT = 0.7;

/** Where reading left doubt, compares the photo's symbols, numbers and stamps with the pictures'. */
export async function weighPictures(contest: Contest, question: TwinQuestion): Promise<void> {
  const standings = contest.standings();
  const leader = standings[0].contender;
  const pictureOf = ({ printing }: Listed): Reference | undefined =>
    question.twins.find(({ id }) => printing.pictureIds.includes(id));
  // A stamped twin starts far behind, but its stamp is plain to see.
  const running = standings
    .filter(({ contender, chance }) => {
      const { specialty, share } = rarityOf(contender.printing);
      return chance / (specialty === 'stamp' ? share : 1) >= IN_THE_RUNNING * standings[0].chance;
    })
    .map(({ contender }) => contender);
  const pictured = running.filter(pictureOf).slice(0, MOST_EXAMINED);
  const unpictured = running.filter(({ printing }) => printing.pictureIds.length === 0);
  const otherNumbers = unpictured.some(
    ({ printing }) => !pictured.some((each) => shareImprint(printing, each.printing)),
  );
  const onlyRareOnes = running.every(
    (each) => each === leader || rarityOf(each.printing).specialty === 'unmarked',
  );
  if (pictured.length === 0 || onlyRareOnes || (pictured.length === 1 && !otherNumbers)) return;

  const ranking = await rankTwins({
    ...question,
    twins: pictured.flatMap((each) => pictureOf(each) ?? []),
  });
  if (!ranking) return;
  const winner = pictured.find((each) => pictureOf(each)?.id === ranking.winner)!.printing;
  const beyondChance = clamp(ranking.marksFit - CHANCE_FIT, -0.15, 0.25);
  for (const contender of [...contest.listed, contest.unlisted]) {
    const { printing, clues } = contender;
    const sameNumber = printing !== null && shareImprint(printing, winner);
    const rival = printing?.pictureIds.map((id) => ranking.rivals.get(id)).find(Boolean);
    if (rival) {
      clues[sameNumber ? 'sameNumberLead' : 'twinLead'] = -clamp(rival.deficit, 0, CLEAR_LEAD);
      // Light and foil can pass for a pattern, which is no stamp.
      if (rival.disproven && !(sameNumber && rarityOf(winner).specialty === 'unmarked')) {
        clues.disproven = sameNumber && rarityOf(winner).specialty === 'stamp' ? -2.5 : -1;
      }
    } else if (!sameNumber && !(printing && hasSameNumber(printing, winner))) {
      clues[beyondChance > 0 ? 'marks' : 'otherMarks'] = -beyondChance;
    }
  }
}
