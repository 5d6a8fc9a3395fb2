import { ramp } from '../image/linear';
import { absence, cluesAt, type Comparison, weigh, worstFit } from './evidence';
import type { AlignedTwin } from './aligned-twins';
import { NUMBER_PLACES, SYMBOL_PLACE, WHOLE_CARD } from './places';
import type { CardView } from './view';

/** What the symbol and the number say for one side. A symbol counts only when all of it shows. */
export function imprintSupport(side: Comparison): number {
  const symbolClues = weigh(cluesAt(SYMBOL_PLACE, side));
  const symbol = symbolClues && symbolClues * ramp(worstFit(SYMBOL_PLACE, side), 0.45, 0.75);
  const number = NUMBER_PLACES.reduce((sum, place) => sum + weigh(cluesAt(place, side)), 0);
  return symbol + number - 0.4 * absence(SYMBOL_PLACE, side);
}

/** What the whole picture says. It counts little, as edition, foil and language change it too. */
function generalSupport({ likeness, borderGap }: AlignedTwin): number {
  return 0.05 * likeness - 0.3 * ramp(borderGap, 0.3, 0.8);
}

const stampSupport = (side: Comparison): number => 0.07 * weigh(cluesAt(WHOLE_CARD, side));

export function sidesOf(
  photo: CardView,
  twin: AlignedTwin,
  rival: AlignedTwin,
): [Comparison, Comparison] {
  return [
    { photo, twin: twin.view, rival: rival.view },
    { photo, twin: rival.view, rival: twin.view },
  ];
}

/** Sources write one number as "7", "007" or "7/102". */
function imprintOf({ reference }: AlignedTwin): string {
  return `${reference.setCode} ${reference.number.replace(/^0+|\/.*/g, '')}`.toLowerCase();
}

export function shareImprint(a: AlignedTwin, b: AlignedTwin): boolean {
  return imprintOf(a) === imprintOf(b);
}

/** How far the photo favours `twin` over `rival`; negative when it favours the rival. */
export function leadOver(photo: CardView, twin: AlignedTwin, rival: AlignedTwin): number {
  const [forTwin, forRival] = sidesOf(photo, twin, rival);
  const imprintLead = imprintSupport(forTwin) - imprintSupport(forRival);
  const generalLead = generalSupport(twin) - generalSupport(rival);
  if (!shareImprint(twin, rival)) return imprintLead + generalLead;
  return imprintLead / 2 + 4 * (generalLead + stampSupport(forTwin) - stampSupport(forRival));
}
