import type { Box } from '../reading/rectify';

export interface TextPlace {
  region: Box;
  /** The height of capitals, as a fraction of the card's. */
  capHeight: number;
  /** How many of its lines are worth reading. */
  lines: number;
  /** Widens condensed type. */
  stretch?: number;
}

function place(
  [left, right]: [number, number],
  [top, bottom]: [number, number],
  capHeight: number,
  lines: number,
  stretch?: number,
): TextPlace {
  return { region: { left, top, right, bottom }, capHeight, lines, stretch };
}

const TITLE = place([0.08, 0.72], [0.035, 0.11], 0.028, 1);
const POKEMON = [
  place([0.18, 0.8], [0.53, 0.86], 0.02, 4),
  place([0.2, 0.8], [0.53, 0.86], 0.027, 2),
  place([0.05, 0.7], [0.03, 0.12], 0.032, 2),
];

/** Where each game prints words, the most telling first. */
const TEXT_PLACES: Record<string, TextPlace[]> = {
  pokemon: POKEMON,
  'pokemon-japan': POKEMON,
  magic: [place([0.08, 0.68], [0.56, 0.9], 0.023, 4), TITLE],
  yugioh: [place([0.07, 0.55], [0.745, 0.92], 0.016, 4, 1.15), TITLE],
  'flesh-and-blood': [
    place([0.1, 0.7], [0.62, 0.92], 0.02, 4),
    place([0.2, 0.8], [0.05, 0.12], 0.026, 1),
  ],
  'star-wars-unlimited': [
    place([0.07, 0.67], [0.64, 0.92], 0.022, 4),
    place([0.2, 0.8], [0.04, 0.13], 0.028, 2),
  ],
  lorcana: [place([0.05, 0.65], [0.62, 0.92], 0.021, 4)],
  riftbound: [place([0.07, 0.67], [0.56, 0.92], 0.022, 4)],
  'grand-archive': [place([0.07, 0.67], [0.55, 0.92], 0.02, 4)],
  sorcery: [place([0.15, 0.8], [0.66, 0.93], 0.02, 4)],
};
/** The other games set small rules text over or under the lower half of the artwork. */
const LOWER_HALF = [place([0.08, 0.62], [0.55, 0.93], 0.017, 5), TITLE];

export function textPlacesOf(game: string): TextPlace[] {
  const places = TEXT_PLACES[game] ?? LOWER_HALF;
  const [rules] = places;
  // Chinese and Japanese characters are taller than the capitals that they replace.
  const tall = { region: rules.region, capHeight: 1.45 * rules.capHeight, lines: 2 };
  return places === POKEMON ? places : [...places, tall];
}
