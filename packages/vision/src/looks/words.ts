import { ALPHABET, BLANK, SPACE } from '../reading/alphabet';
import type { TextLine } from '../reading/line';

export const LETTERS = ALPHABET.flatMap((char, at) => (/[a-z]/.test(char) ? [at] : []));
/** Digits and signs are alike in every language, and only part words. */
const SIGNS = ALPHABET.flatMap((char, at) => (at === BLANK || /\p{L}/u.test(char) ? [] : [at]));

/** Letters that run into digits or another script are that script, misread. */
const WORD = /(?<![a-z\d#/あ字한])[a-z]{2,}(?![a-z\d#/あ字한])/g;
const LEAST_CHANCE = 0.01;
const MOST_READINGS = 4;
/** The mean chance of a word's likeliest letters, under which it is noise or artwork. */
const LEGIBLE = 0.45;

/** One moment of a word: the chance of no new character, and of each likely one. */
export interface Frame {
  blank: number;
  chars: { char: number; chance: number }[];
}

export interface Word {
  /** Its likeliest reading. */
  text: string;
  frames: Frame[];
  /** The mean chance of that reading's letters. */
  sureness: number;
}

function frameAt(chances: Float32Array, start: number): Frame {
  const chars = [
    { char: SPACE, chance: SIGNS.reduce((sum, char) => sum + chances[start + char], 0) },
  ];
  for (const char of LETTERS) {
    if (chances[start + char] >= LEAST_CHANCE) chars.push({ char, chance: chances[start + char] });
  }
  chars.sort((a, b) => b.chance - a.chance);
  const likely = chars.slice(0, MOST_READINGS).filter(({ chance }) => chance >= LEAST_CHANCE);
  return { blank: chances[start + BLANK] + 1e-6, chars: likely };
}

/** The line's legible words in Latin letters, each with every way in which it might be read. */
export function wordsOf(line: TextLine): Word[] {
  const frameOf = (glyph: number): number => Math.floor(line.glyphs[glyph].at * line.frames);
  // One glyph is one UTF-16 unit, so a place in the text is a place among the glyphs.
  return [...line.text.matchAll(WORD)].flatMap(({ 0: text, index }) => {
    const end = index + text.length;
    const sureness = line.glyphs
      .slice(index, end)
      .reduce((sum, { chance }) => sum + chance / text.length, 0);
    if (sureness < LEGIBLE) return [];
    const last = end < line.glyphs.length ? frameOf(end) : line.frames;
    const frames: Frame[] = [];
    for (let at = index > 0 ? frameOf(index - 1) + 1 : 0; at < last; at++) {
      const frame = frameAt(line.chances, at * ALPHABET.length);
      // A run of empty frames says no more than one.
      if (frame.chars.length > 0 || frames.at(-1)?.chars.length) frames.push(frame);
    }
    return [
      { text, sureness, frames: [...frames, { blank: 0, chars: [{ char: SPACE, chance: 1 }] }] },
    ];
  });
}
