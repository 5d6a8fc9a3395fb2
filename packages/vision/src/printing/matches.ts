import { PICKER } from '../match/confidence';
import type { Box, Match, Recognition } from '../types';
import type { Identified } from './scene';
import { shareImprint } from './imprint';
import { hasListEmblem, layoutOf, usesPlace } from './layouts';
import { rarityOf } from './rarity';
import { LIST_EMBLEM } from './weigh-facts';
import { printCeiling } from './weigh-print';

const MOST_MATCHES = 5;
/** A match shows as 1% likely or more. One far behind the first is not listed. */
const LEAST_CONFIDENCE = 0.01;
const LEAST_SHARE_OF_FIRST = 0.02;
/** Stamps are put on the lower half of the artwork. */
const STAMPS: Box = { left: 0.04, right: 0.96, top: 0.3, bottom: 0.6 };
const MARGIN = 0.015;

function differenceOf({ contest, print }: Identified): Box {
  const [first, second] = contest.standings().map(({ contender }) => contender.printing);
  if (second && shareImprint(first, second)) {
    if (hasListEmblem(first) !== hasListEmblem(second))
      return { ...LIST_EMBLEM, left: 0, right: 0.25 };
    if ([first, second].some((each) => rarityOf(each).specialty === 'stamp')) return STAMPS;
  }
  const { numbers } = layoutOf(first.game);
  const { left, right, top, bottom } =
    numbers.find((place) => usesPlace(first, place)) ?? print.lines[0]?.box ?? numbers[0];
  return { left, right, top: Math.max(0, top - MARGIN), bottom: Math.min(1, bottom + MARGIN) };
}

/** `ceiling` is the most that the first may claim. */
export function matchesOf(
  identified: Identified,
  ceiling: number,
  stampsInView: boolean,
): Pick<Recognition, 'matches' | 'twinCount' | 'difference'> {
  const standings = identified.contest.standings();
  const [first] = standings;
  const most = Math.min(ceiling, printCeiling(identified.contest));
  const share = Math.min(identified.chance, most / first.chance);
  const open = standings.filter(({ chance }) => chance >= LEAST_SHARE_OF_FIRST * first.chance);
  const matches = standings.flatMap((standing, place): Match[] => {
    const { printing, facts, clues } = standing.contender;
    const stampHidden =
      place > 0 &&
      rarityOf(printing).specialty === 'stamp' &&
      // The emblem is looked for by itself, and counts among the facts once it is seen to be absent.
      (hasListEmblem(printing) || !stampsInView) &&
      shareImprint(printing, first.contender.printing) &&
      facts >= first.contender.facts &&
      !clues.disproven;
    if (!stampHidden && !open.includes(standing)) return [];
    // The card is known, so the picker opens however many printings share the chance.
    const confidence = Math.max(share * standing.chance, place === 0 ? PICKER : LEAST_CONFIDENCE);
    return [{ printingId: printing.id, confidence, ...(stampHidden && { stampHidden }) }];
  });
  return {
    matches: matches.slice(0, MOST_MATCHES),
    twinCount: new Set([...identified.twins, ...open.map(({ contender }) => contender.printing)])
      .size,
    difference: differenceOf(identified),
  };
}
