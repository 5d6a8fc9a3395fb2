import { LRUCache } from 'lru-cache';
import { ALPHABET, BLANK, classesOf, SPACE } from './alphabet';
import type { Box } from './rectify';

export interface Glyph {
  char: string;
  chance: number;
  /** From 0 to 1 along the line's box. */
  at: number;
}

const CLASSES = ALPHABET.length;
/** In a text to be scored, stands for any one digit. */
export const ANY_DIGIT = '∗';
const WILDCARD = CLASSES;
/** Any digit, and none of the letters that pass for one. */
const DIGIT = CLASSES + 1;
const DIGITS = classesOf('0123456789');
/** Many typefaces draw these alike. */
const LOOK_ALIKES = ['0o', '1il'].map(classesOf);
const DIGIT_SHAPES = [...new Set([...DIGITS, ...LOOK_ALIKES.flat()])];
/** Real print is stranger than the rendered print of training, so nothing is ruled out. */
const LEAST_CHANCE = 3e-4;
/** In nats, how surprising one character is in a line of random ones. */
const SURPRISE = { digit: 2.3, letter: 2.7, sign: 1.5, wildcard: 0.4 };
/** A text could have begun at several places. */
const PLACES = Math.log(6);

const isDigit = (char: number): boolean => char === WILDCARD || DIGITS.includes(char);

function surpriseOf(char: number): number {
  if (char === WILDCARD) return SURPRISE.wildcard;
  if (isDigit(char)) return SURPRISE.digit;
  return /\p{L}/u.test(ALPHABET[char]) ? SURPRISE.letter : SURPRISE.sign;
}

const SURPRISES = Array.from({ length: WILDCARD + 1 }, (_, char) => surpriseOf(char));

/** A card's hundred printings are each scored against every line that is read. */
const patterns = new LRUCache<string, number[]>({
  max: 5000,
  memoMethod: (text) =>
    text
      .split(ANY_DIGIT)
      .flatMap((part, at) => (at ? [WILDCARD, ...classesOf(part)] : classesOf(part))),
});

const patternOf = (text: string): number[] => patterns.memo(text);

/** What the reader made of one line: its likeliest text, and how well any other text would fit. */
export class TextLine {
  /** In lower case without accents, with spaces. */
  readonly text: string;
  /** One for each character of `text`. */
  readonly glyphs: Glyph[] = [];
  /** The mean chance of its characters; 0 without any. */
  readonly confidence: number;
  readonly frames: number;
  private readonly tracks: Float64Array[] = [];
  private readonly fits = new Map<string, { cost: number; support: number }>();
  private ready?: Float64Array;
  private numberEdges?: [before: Float64Array, after: Float64Array];

  constructor(
    /** For each frame, the chance of each class of the alphabet. */
    readonly chances: Float32Array,
    readonly box: Box,
  ) {
    this.frames = chances.length / CLASSES;
    for (let frame = 0, previous = BLANK; frame < this.frames; frame++) {
      const start = frame * CLASSES;
      let best = BLANK;
      for (let char = 1; char < CLASSES; char++) {
        if (chances[start + char] > chances[start + best]) best = char;
      }
      const [chance, last] = [chances[start + best], this.glyphs.at(-1)];
      if (best === previous && best !== BLANK && last) last.chance = Math.max(last.chance, chance);
      else if (best > SPACE || (best === SPACE && last && last.char !== ' ')) {
        this.glyphs.push({ char: ALPHABET[best], chance, at: (frame + 0.5) / this.frames });
      }
      previous = best;
    }
    if (this.glyphs.at(-1)?.char === ' ') this.glyphs.pop();
    this.text = this.glyphs.map(({ char }) => char).join('');
    const inked = this.glyphs.filter(({ char }) => char !== ' ');
    this.confidence = inked.reduce((sum, { chance }) => sum + chance / inked.length, 0);
  }

  /**
   * Minus the log of the chance that the text stands somewhere in the line: 0 when it surely does.
   * Case, accents and spaces are ignored. "19" is not found in "119".
   */
  cost(text: string): number {
    return this.fit(text).cost;
  }

  /** Like `cost`, for a text that must be all that the line holds. */
  wholeCost(text: string): number {
    return this.search(patternOf(text), [this.nothingNext(-1), this.nothingNext(1)]);
  }

  /** The log odds that the line holds the text, against holding random characters. */
  support(text: string): number {
    return this.fit(text).support;
  }

  private fit(text: string): { cost: number; support: number } {
    return this.fits.getOrInsertComputed(text, () => {
      const pattern = patternOf(text);
      const cost = this.search(pattern);
      return {
        cost,
        support: pattern.reduce((sum, char) => sum + SURPRISES[char], -PLACES - cost),
      };
    });
  }

  /** The CTC forward pass, free to begin and end at any frame that `edges` allow. */
  private search(pattern: number[], edges?: [Float64Array, Float64Array]): number {
    if (pattern.length === 0) return 0;
    const { frames } = this;
    const gap = this.track(BLANK);
    const last = pattern.length - 1;
    const [before, after] =
      edges ?? (this.numberEdges ??= [this.noDigitNext(-1), this.noDigitNext(1)]);
    const [opens, closes] = [edges ?? isDigit(pattern[0]), edges ?? isDigit(pattern[last])];
    // For each frame, the chance that the next character may begin in it.
    const ready = (this.ready ??= new Float64Array(frames));
    let best = Number.MIN_VALUE;
    for (let at = 0; at <= last; at++) {
      const track = this.track(pattern[at]);
      const runsOn = Number(pattern[at + 1] !== pattern[at]);
      // The chance of having read up to this character, and of being in the gap after it.
      let on = 0;
      let past = 0;
      for (let frame = 0; frame < frames; frame++) {
        const opening = opens ? before[frame] : 1;
        const reached = at > 0 ? on + ready[frame] : on > opening ? on : opening;
        ready[frame] = past + runsOn * on;
        past = (past + on) * gap[frame];
        on = reached * track[frame];
        if (at < last) continue;
        const whole = closes ? on * after[frame] : on;
        if (whole > best) best = whole;
      }
    }
    return Math.max(0, -Math.log(best));
  }

  /** The chance of the character, or one that passes for it, in each frame. */
  private track(char: number): Float64Array {
    return (this.tracks[char] ??= this.trackOf(char));
  }

  private trackOf(char: number): Float64Array {
    const alike = LOOK_ALIKES.find((group) => group.includes(char)) ?? [char];
    const passing =
      char === WILDCARD
        ? DIGIT_SHAPES
        : char === DIGIT
          ? DIGITS
          : char === BLANK
            ? [BLANK, SPACE]
            : alike;
    const track = new Float64Array(this.frames).fill(LEAST_CHANCE);
    for (const each of passing) {
      for (let frame = 0; frame < this.frames; frame++)
        track[frame] += this.chances[frame * CLASSES + each];
    }
    return track;
  }

  /** For each frame, the chance that no character lies further in that direction. */
  private nothingNext(direction: 1 | -1): Float64Array {
    const gap = this.track(BLANK);
    const clear = new Float64Array(this.frames).fill(1);
    for (let step = 1; step < this.frames; step++) {
      const frame = direction === 1 ? this.frames - 1 - step : step;
      clear[frame] = clear[frame + direction] * gap[frame + direction];
    }
    return clear;
  }

  /** For each frame, the chance that the nearest character in that direction is not a digit. */
  private noDigitNext(direction: 1 | -1): Float64Array {
    const digit = this.track(DIGIT);
    const clear = new Float64Array(this.frames).fill(1);
    for (let step = 1; step < this.frames; step++) {
      const frame = direction === 1 ? this.frames - 1 - step : step;
      const next = frame + direction;
      const blank = this.chances[next * CLASSES + BLANK];
      clear[frame] = Math.max(LEAST_CHANCE, blank * clear[next] + 1 - blank - digit[next]);
    }
    return clear;
  }
}
