import { sizeOf } from '../image/pose';
import { findLines } from '../reading/find-lines';
import { readLine } from '../reading/read-line';
import type { CardInPhoto } from './card-in-photo';
import {
  type Clue,
  clueOfCode,
  clueOfLabel,
  clueOfScript,
  clueOfSpecies,
  clueOfWord,
  LANGUAGES,
} from './language-clues';
import { type TextPlace, textPlacesOf } from './text-places';
import { wordsOf } from './words';

const CODED_GAMES = ['magic', 'yugioh', 'pokemon', 'star-wars-unlimited', 'grand-archive'];

// In log odds: any one language against the printing's own; the lead over every other language at
// which reading stops; and the least lead that is claimed when the text runs out.
const FOREIGN = -2;
const SETTLED = 7;
const ENOUGH = 3.5;
const TITLE_ENDS = 0.2;
/** A line of the title that is read this surely is the name, and the other holds little. */
const CLEAR_TITLE = 0.75;
/** Capitals of fewer pixels than this are read last, the largest first. */
const LEGIBLE_PIXELS = 7;

/** The cheapest first. A line is read only when the clues before it have been used up. */
function* cluesOn({
  image,
  pose,
  printing,
  numberLines,
  labelLines = [],
}: CardInPhoto): Generator<Clue> {
  const { game, setCode, name } = printing;
  yield* labelLines.map(clueOfLabel);
  if (CODED_GAMES.includes(game) && setCode) {
    // Several readings of one line are one clue.
    const strength = (clue: Clue): number => Math.max(0, ...Object.values(clue));
    yield* numberLines
      .map((line) => clueOfCode(line, setCode))
      .sort((a, b) => strength(b) - strength(a))
      .slice(0, 1);
  }
  // A word counts once. Most languages leave Pokemon their English names.
  const pokemonName = game.startsWith('pokemon') ? name.toLowerCase().split(/\W+/) : [];
  const counted = new Set(['pokemon', ...pokemonName]);
  const [width, height] = sizeOf(pose);
  const legibility = ({ capHeight }: TextPlace): number =>
    Math.min(LEGIBLE_PIXELS, capHeight * Math.max(width, height));
  const places = textPlacesOf(game).toSorted((a, b) => legibility(b) - legibility(a));
  for (const { region, capHeight, lines, stretch } of places) {
    for (const box of findLines(image, pose, region, capHeight * Math.max(1, width / height)).slice(
      0,
      lines,
    )) {
      const line = readLine(image, pose, box, stretch);
      yield clueOfScript(line);
      if (box.bottom < TITLE_ENDS) yield clueOfSpecies(line, pokemonName);
      for (const word of wordsOf(line)) {
        if (!counted.has(word.text)) yield clueOfWord(word);
        counted.add(word.text);
      }
      if (box.bottom < TITLE_ENDS && line.confidence > CLEAR_TITLE) break;
    }
  }
}

/** The copy's language as an ISO 639-1 code. Reads no more than it takes to be sure. */
export function readLanguage(card: CardInPhoto): string | null {
  const standings = LANGUAGES.map((language) => ({
    language,
    score: card.printing.language.startsWith(language) ? 0 : FOREIGN,
  }));
  let lead = 0;
  for (const clue of cluesOn(card)) {
    for (const standing of standings) standing.score += clue[standing.language] ?? 0;
    standings.sort((a, b) => b.score - a.score);
    lead = standings[0].score - standings[1].score;
    if (lead >= SETTLED) break;
  }
  return lead >= ENOUGH ? standings[0].language : null;
}
