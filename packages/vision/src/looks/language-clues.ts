import germanSpecies from 'pokemon/data/de.json';
import englishSpecies from 'pokemon/data/en.json';
import frenchSpecies from 'pokemon/data/fr.json';
import { clamp, ramp } from '../image/linear';
import type { TextLine } from '../reading/line';
import { PHRASES } from './phrases';
import { Spelling } from './spelling';
import type { Word } from './words';

/** Log odds for some languages, against the others and against the clue's meaning nothing. */
export type Clue = Record<string, number>;

const SPELLINGS = Object.entries(PHRASES).map(([language, text]) => ({
  language,
  spelling: new Spelling(text),
}));
const RANDOM_LETTERS = new Spelling('');
/** The shares of words that are names or loans, and that are misread: they fit any language. */
const BORROWED = 0.05;
const MISREAD = 0.3;
/** These share many more words than our few phrases show. */
const SIBLINGS: Record<string, string> = { es: 'pt', pt: 'es' };
const SHARED_WORDS = 0.15;
/** By a word's sureness. The reader's guesses at faint letters make likelier words than chance does. */
const TRUSTED = { from: 0.3, fully: 0.85 };

export function clueOfWord(word: Word): Clue {
  const chances = new Map(
    SPELLINGS.map(({ language, spelling }) => [language, spelling.chanceOf(word)]),
  );
  const anyLanguage = [...chances.values()].reduce((sum, chance) => sum + chance / chances.size, 0);
  // Another script, misread, comes out as random letters.
  const noise = RANDOM_LETTERS.chanceOf(word);
  const stray = BORROWED * anyLanguage + MISREAD * noise;
  const otherScript = Math.min(noise, Math.max(...chances.values())) + stray;
  const trust = ramp(word.sureness, TRUSTED.from, TRUSTED.fully);
  return Object.fromEntries(
    [...chances].map(([language, chance]) => {
      const shared = SHARED_WORDS * (chances.get(SIBLINGS[language]) ?? 0);
      return [language, trust * Math.log((chance + shared + stray) / otherScript)];
    }),
  );
}

/** French and German cards rename most Pokemon, and the name is the largest print on a card. */
const SPECIES = { fr: frenchSpecies, de: germanSpecies };
const SPECIES_NUMBERS = new Map(englishSpecies.map((name, number) => [name.toLowerCase(), number]));
const MOST_FOR_A_NAME = 8;

export function clueOfSpecies(line: TextLine, nameWords: string[]): Clue {
  const number = nameWords
    .map((word) => SPECIES_NUMBERS.get(word))
    .find((each) => each !== undefined);
  if (number === undefined) return {};
  const supportOf = (names: string[]): number => Math.max(0, line.support(names[number]));
  return Object.fromEntries(
    Object.entries(SPECIES).map(([language, names]) => [
      language,
      // A longer name that only contains the English one gains support by its length alone.
      line.cost(names[number]) < line.cost(englishSpecies[number])
        ? clamp(supportOf(names) - supportOf(englishSpecies), 0, MOST_FOR_A_NAME)
        : 0,
    ]),
  );
}

/** The other scripts are known by their characters alone. Artwork can pass for a few of them. */
export function clueOfScript({ glyphs }: TextLine): Clue {
  const count = (chars: RegExp): number =>
    glyphs.reduce((sum, { char, chance }) => sum + (chars.test(char) ? chance : 0), 0);
  const [kana, han, hangul, cyrillic, letters] = [/あ/, /字/, /한/, /ж/, /\p{L}/u].map(count);
  const beyondChance = (found: number, share: number): number =>
    found >= share * letters ? Math.max(0, found - 1) : 0;
  return {
    // Japanese seldom goes eight characters without a kana.
    ja: 2 * beyondChance(kana + Math.min(han, 2 * kana + 2), 0.3),
    zh: Math.max(0, 1.2 * beyondChance(han, 0.6) - 2 * kana),
    ko: 1.5 * beyondChance(hangul, 0.6),
    ru: 0.6 * beyondChance(cyrillic, 0.85),
  };
}

/** What games print beside the set code. */
const CODES = {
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
export const LANGUAGES = Object.keys(CODES);

/** As in MP22-DE024 or UMA • EN. */
export function clueOfCode(line: TextLine, setCode: string): Clue {
  const [start] = ['-', '•', '★', '']
    .map((sign) => setCode + sign)
    .sort((a, b) => line.support(b) - line.support(a));
  if (line.support(start) <= 0) return {};
  const supportOf = (codes: string[]): number =>
    Math.max(0, ...codes.map((code) => line.support(start + code)));
  // Reading the set code says nothing of the language, nor of one in which it is followed by nothing.
  const known = line.support(start);
  const fits = Object.entries(CODES).map(
    ([language, codes]) => [language, supportOf(codes) - known] as const,
  );
  const best = Math.max(...fits.map(([, fit]) => fit));
  return best > 0
    ? Object.fromEntries(fits.map(([language, fit]) => [language, Math.max(0, fit + 0.5 * best)]))
    : {};
}

/** Slab labels name every language but English. */
const LABEL_WORDS = {
  de: 'german',
  fr: 'french',
  it: 'italian',
  es: 'spanish',
  pt: 'portuguese',
  ja: 'japanese',
  zh: 'chinese',
  ko: 'korean',
  ru: 'russian',
};

export function clueOfLabel(line: TextLine): Clue {
  return Object.fromEntries(
    Object.entries(LABEL_WORDS).flatMap(([language, word]) =>
      line.text.includes(word) ? [[language, 12]] : [],
    ),
  );
}
