import { compose, type Pose } from '../image/pose';
import { ALPHABET, BLANK, classesOf, SPACE } from '../reading/alphabet';
import type { TextLine } from '../reading/line';
import { readLine } from '../reading/read-line';
import type { RgbImage } from '../types';
import type { Phrase } from './phrases';

/** For each digit, the characters that can only be that digit in a number. */
const SHAPES = ['0o', '1il', '2z', '3', '4', '5s', '6', '7', '8b', '9'].map(classesOf);
/** Stretch and margin. A misread digit seldom comes out the same at another size. */
const READINGS = [
  [1, 0.5],
  [1.25, 0.45],
  [1.5, 0.5],
  [0.85, 0.5],
  [1.3, 0.35],
  [1.1, 0.6],
];
const SHORTEST = 6;
const CLEAR_DIGIT = 0.75;

/** The line, read as nothing but digits, with the chance of the least clear one. */
function digitsOf({ chances, frames }: TextLine): { digits: string; clarity: number } {
  const peaks: number[] = [];
  let [digits, previous] = ['', -1];
  for (let frame = 0; frame < frames; frame++) {
    const chanceOf = (classes: number[]): number =>
      classes.reduce((sum, char) => sum + chances[frame * ALPHABET.length + char], 0);
    const each = SHAPES.map(chanceOf);
    const most = Math.max(...each);
    const digit = most > chanceOf([BLANK, SPACE]) ? each.indexOf(most) : -1;
    const share = most / each.reduce((sum, chance) => sum + chance);
    if (digit >= 0 && digit !== previous) digits += digit;
    if (digit >= 0) peaks[digits.length - 1] = Math.max(peaks[digits.length - 1] ?? 0, share);
    previous = digit;
  }
  return { digits, clarity: Math.min(...peaks) };
}

/** The part of the phrase that is a long number, which may stand close behind a barcode or "No.". */
export function longNumberIn(phrase: Phrase): Phrase | null {
  const { text, glyphs, box } = phrase.line;
  const run = /^[\dobil ]{6,}$|\d[\dob ]{4,}\d$|\d{6,}/.exec(text);
  if (!run || run[0].replace(/\D/g, '').length < SHORTEST - 1 || text.includes('/')) return null;
  if (run.index === 0) return phrase;
  const [first, last] = [glyphs[run.index].at, glyphs[run.index + run[0].length - 1].at];
  const before = first - (0.4 * (last - first)) / run[0].length;
  return phrase.at({ ...phrase, left: box.left + before * (box.right - box.left) });
}

/** The number of that form which most readings agree on. A wrong certificate is worse than none. */
export function readNumber(phrase: Phrase, form: RegExp): string | null {
  const votes = new Map<string, number>();
  for (const [at, [stretch, margin]] of READINGS.entries()) {
    const { digits, clarity } = digitsOf(
      at === 0 ? phrase.line : phrase.readAgain(stretch, margin),
    );
    if (!form.test(digits) || clarity < CLEAR_DIGIT) continue;
    const count = (votes.get(digits) ?? 0) + 1;
    votes.set(digits, count);
    if (count >= 1 + Math.min(2, votes.size)) return digits;
  }
  return null;
}

/** Where the capitals' middle may lie, in card widths to the left of the grade. */
const UPRIGHT_OFFSETS = [0.022, 0.026, 0.03, 0.034, 0.038, 0.044];
const UPWARD = Float64Array.of(0, 1, 0, -1, 0, 0, 0, 0, 1);

/** TAG's certificate, a letter and seven digits, which runs upward on the left of the grade. */
export function readUpright(image: RgbImage, card: Pose, figure: Phrase): string | null {
  const readings = UPRIGHT_OFFSETS.map((offset) => {
    const middle = figure.left - offset;
    const box = {
      left: -figure.bottom - 0.05,
      right: -figure.top + 0.02,
      top: middle - 0.017,
      bottom: middle + 0.017,
    };
    return /[a-z]\d{7}/.exec(
      readLine(image, compose(card, UPWARD), box).text.replaceAll(' ', ''),
    )?.[0];
  });
  return (
    readings
      .find((one) => one && readings.filter((other) => other === one).length >= 3)
      ?.toUpperCase() ?? null
  );
}
