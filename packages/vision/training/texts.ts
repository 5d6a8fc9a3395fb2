import { chance, pick, random, whole } from './random';

// Made-up words only: the reader weighs the catalog's strings, and must not favour real words.
const LETTERS = 'aaaaabbcccdddeeeeeeeffgghhhiiiiijkllllmmmnnnnoooooppqrrrrssssttttuuuvwxyz';
const ACCENTED = 'éèêàáãäöüñçíìóòõúùß';
const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SIGNS = "/-.,:'#&()+!?™*";
export const SYMBOLS = '•★©●◆■▲';
export const LATIN = [...new Set(`${LETTERS}${ACCENTED}${CAPITALS}ÉÄÖÜÑ0123456789${SIGNS}`)].join(
  '',
);

const range = (first: number, count: number, step = 1): string =>
  String.fromCodePoint(...Array.from({ length: count }, (_, at) => first + at * step));
export const KANA = `${range(0x3042, 82)}${range(0x30a2, 82)}ーーー`;
export const HAN = range(0x4e00, 510, 39);
export const HANGUL = range(0xac00, 399, 28) + range(0xac04, 199, 56);
export const CYRILLIC = range(0x430, 32);

const some = (from: string, least: number, most: number): string =>
  Array.from({ length: whole(least, most) }, () => pick(from)).join('');
const digits = (least: number, most: number): string => some('00123456789', least, most);
const code = (): string => some(CAPITALS, 1, 3) + some(chance(0.5) ? CAPITALS : '0123456789', 1, 2);

function word(): string {
  const letters = [...some(LETTERS, 1, 9)].map((char) => (chance(0.025) ? pick(ACCENTED) : char));
  if (chance(0.35)) letters[0] = letters[0].toUpperCase()[0];
  return letters.join('') + (chance(0.15) ? pick(SIGNS) : '');
}

const NUMBERS: (() => string)[] = [
  () => `${digits(1, 3)}/${digits(2, 3)}${pick(['', '', ' ●', ' ◆', ' ★', '★'])}`,
  () => `${digits(1, 3)}/${digits(2, 3)} ${pick(CAPITALS)}`,
  () => `${pick(CAPITALS)} ${digits(3, 4)}`,
  () => `${code()}-${some(CAPITALS, 0, 2)}${digits(3, 3)}`,
  () => `${code()}-${some(CAPITALS, 2, 2)}${digits(3, 3)}`,
  () => `${code()}${pick([' • ', '•', ' ★ ', '★', ' '])}${some(CAPITALS, 2, 2)}`,
  () => `${pick(['©', '© ', '#', ''])}${digits(1, 4)}${pick(['', '-', '.', ', '])}${digits(0, 4)}`,
  () => digits(1, 13),
  () => digits(1, 2) + pick(['', '.5']),
  () => code() + digits(0, 3),
];

export type Script = 'latin' | 'japanese' | 'korean' | 'cyrillic';

/** A few words of one kind, as they might stand together on a card or a slab's label. */
export function phrase(): { text: string; script: Script } {
  const kind = random();
  const words = (make: () => string): string => Array.from({ length: whole(1, 4) }, make).join(' ');
  if (kind < 0.57) return { text: pick(NUMBERS)(), script: 'latin' };
  if (kind < 0.8) return { text: words(word), script: 'latin' };
  if (kind < 0.915) return { text: words(word).toUpperCase(), script: 'latin' };
  if (kind < 0.945) return { text: some(HAN, 4, 16), script: 'japanese' };
  if (kind < 0.98) {
    return {
      text: words(() => some(chance(0.6) ? KANA : HAN, 1, 4)).replaceAll(' ', ''),
      script: 'japanese',
    };
  }
  if (kind < 0.992) return { text: words(() => some(HANGUL, 1, 4)), script: 'korean' };
  return { text: words(() => some(CYRILLIC, 4, 9)), script: 'cyrillic' };
}
