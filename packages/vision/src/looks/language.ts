import { sizeOf } from '../image/pose';
import { findLines } from '../reading/find-lines';
import type { Line } from '../reading/line';
import { readLine } from '../reading/read-line';
import type { CardInPhoto } from './card-in-photo';
import { PHRASES } from './phrases';
import { framesOf, Spelling } from './spelling';
import { textPlacesOf } from './text-places';

const LANGUAGES = Object.keys(PHRASES);
const SPELLINGS = LANGUAGES.map((language) => new Spelling(PHRASES[language]));
const RANDOM_LETTERS = new Spelling('');

/** The codes that games print beside the set code. */
const CODES: Record<string, string[]> = {
  en: ['en'],
  de: ['de'],
  fr: ['fr'],
  it: ['it'],
  es: ['es', 'sp'],
  pt: ['pt'],
  ja: ['jp', 'ja'],
  zh: ['cs', 'ct', 'sc', 'tc', 'zh'],
  ko: ['kr', 'ko'],
  ru: ['ru'],
};
const CODED_GAMES = ['magic', 'yugioh', 'pokemon', 'star-wars-unlimited', 'grand-archive'];

// Scores are log odds.
const FOREIGN = -2;
/** The lead over every other language at which reading stops, and the least that is claimed. */
const SETTLED = 8;
const ENOUGH = 4;
/** One line may be a name or a quotation, so it rules out no language altogether. */
const MOST_PER_LINE = 11;

function* linesOf({ image, pose, printing }: CardInPhoto): Generator<Line> {
  const [width, height] = sizeOf(pose);
  const scale = Math.max(1, width / height);
  for (const { region, capHeight, lines, stretch } of textPlacesOf(printing.game)) {
    for (const box of findLines(image, pose, region, capHeight * scale).slice(0, lines)) {
      yield readLine(image, pose, box, stretch);
    }
  }
}

/** How much better each language explains the line than random letters do. */
function wordScores(line: Line): number[] {
  const frames = framesOf(line.chances);
  const noise = RANDOM_LETTERS.logChanceOf(frames);
  return SPELLINGS.map((spelling) => spelling.logChanceOf(frames) - noise);
}

/** How well each language's code follows the set code, as in MP22-DE024 or UMA • EN. */
function codeScores({ printing, numberLines }: CardInPhoto): number[] {
  const lines = CODED_GAMES.includes(printing.game) && printing.setCode ? numberLines : [];
  const printed = (code: string): string[] =>
    ['-', '•', '★', ''].map((sign) => printing.setCode + sign + code);
  return LANGUAGES.map((language) =>
    Math.max(
      0,
      ...lines.flatMap((line) =>
        CODES[language].flatMap(printed).map((text) => line.support(text)),
      ),
    ),
  );
}

/** The copy's language as an ISO 639-1 code. Reads no more lines than it takes to be sure. */
export function readLanguage(card: CardInPhoto): string | null {
  const totals = LANGUAGES.map((language): number =>
    card.printing.language.startsWith(language) ? 0 : FOREIGN,
  );
  const add = (scores: number[]): number => {
    const floor = Math.max(0, Math.max(...scores) - MOST_PER_LINE);
    scores.forEach((score, at) => (totals[at] += Math.max(score, floor)));
    const [first, second] = totals.toSorted((a, b) => b - a);
    return first - second;
  };
  let lead = add(codeScores(card));
  const lines = linesOf(card);
  while (lead < SETTLED) {
    const line = lines.next();
    if (line.done) break;
    lead = add(wordScores(line.value));
  }
  return lead >= ENOUGH ? LANGUAGES[totals.indexOf(Math.max(...totals))] : null;
}
