/**
 * What the reader tells apart. Case and accents are folded, and each of four scripts is one
 * class. The first is "no character here", and a space stands before every word.
 */
export const ALPHABET = [..."∅ abcdefghijklmnopqrstuvwxyz0123456789/-.,:'#&()+•★©あ字한ж"];
export const BLANK = 0;
export const SPACE = 1;

const CLASSES = new Map(ALPHABET.map((char, at) => [char, at]));
const STAND_INS: [RegExp, string][] = [
  [/[\p{Script=Hiragana}\p{Script=Katakana}ー]/gu, 'あ'],
  [/\p{Script=Han}/gu, '字'],
  [/\p{Script=Hangul}/gu, '한'],
  [/\p{Script=Cyrillic}/gu, 'ж'],
  [/[‘’]/g, "'"],
  [/[–—]/g, '-'],
  [/·/g, '•'],
  [/☆/g, '★'],
  [/ß/g, 'b'],
];

/** The classes that the reader gives for a text, without spaces and signs that it does not know. */
export function classesOf(text: string): number[] {
  const plain = /^[ -~]*$/.test(text)
    ? text
    : STAND_INS.reduce((folded, [from, to]) => folded.replace(from, to), text).normalize('NFD');
  return [...plain.toLowerCase()]
    .map((char) => CLASSES.get(char) ?? BLANK)
    .filter((at) => at > SPACE);
}
