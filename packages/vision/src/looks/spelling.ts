import { ALPHABET, BLANK, SPACE } from '../reading/alphabet';

const CLASSES = ALPHABET.length;
/** How many characters before it a character's chance depends on. */
const MEMORY = 4;
/** Digits and signs are alike in every language, and count as the space between words. */
const LETTERS = ALPHABET.flatMap((char, at) => (/\p{L}/u.test(char) ? [at] : []));
const SYMBOLS = [SPACE, ...LETTERS];
const SIGNS = ALPHABET.flatMap((_, at) => (at === BLANK || LETTERS.includes(at) ? [] : [at]));
/** Readings of a frame that are less likely, and paths that are this far behind, are dropped. */
const LEAST_CHANCE = 0.004;
const BEAM = 1e-3;

/** The last few characters of a text, and what follows them. */
class Context {
  readonly counts = new Map<number, number>();
  readonly longer = new Map<number, Context>();
  readonly steps: { chance: number; to: Context }[] = [];

  constructor(
    readonly chars: number[],
    private readonly shorter: Context | null,
  ) {}

  /** Witten-Bell smoothing: a context with many different followers leans on the shorter one. */
  chanceOf(char: number): number {
    const fallback = this.shorter?.chanceOf(char) ?? 1 / SYMBOLS.length;
    const total = [...this.counts.values()].reduce((sum, count) => sum + count, 0);
    const novelty = 2 * this.counts.size || 1;
    return ((this.counts.get(char) ?? 0) + novelty * fallback) / (total + novelty);
  }
}

/** One frame of a line: the chance of no new character, and of each likely one. */
export interface Frame {
  blank: number;
  chars: [char: number, chance: number][];
}

export function framesOf(chances: Float32Array): Frame[] {
  const frames: Frame[] = [];
  for (let start = 0; start < chances.length; start += CLASSES) {
    const gap = SIGNS.reduce((sum, char) => sum + chances[start + char], 0);
    const chars: Frame['chars'] = gap >= LEAST_CHANCE ? [[SPACE, gap]] : [];
    for (const char of LETTERS) {
      if (chances[start + char] >= LEAST_CHANCE) chars.push([char, chances[start + char]]);
    }
    // A run of empty frames says no more than one.
    if (chars.length > 0 || frames.at(-1)?.chars.length)
      frames.push({ blank: chances[start + BLANK], chars });
  }
  return frames;
}

/** The chance of having reached a context, with its last character still in view or left behind. */
type Path = [on: number, past: number];

/** Which letters follow which in one language. Of an empty text, it is that of random letters. */
export class Spelling {
  private readonly root = new Context([], null);

  constructor(text: string) {
    const chars = [...` ${text} `.replace(/\P{L}+/gu, ' ')].map((char) => ALPHABET.indexOf(char));
    chars.forEach((char, at) => {
      let context = this.root;
      for (let back = 1; ; back++) {
        context.counts.set(char, (context.counts.get(char) ?? 0) + 1);
        if (back > Math.min(at, MEMORY)) break;
        context = this.lengthen(context, chars[at - back]);
      }
    });
    // Every context must know its last character, to tell a repeated frame from a double letter.
    for (const char of SYMBOLS) this.lengthen(this.root, char);
  }

  /** The log of the chance of the frames, summed over all texts that they might show. */
  logChanceOf(frames: Frame[]): number {
    let paths = new Map<Context, Path>([[this.lengthen(this.root, SPACE), [0, 1]]]);
    let logChance = 0;
    for (const { blank, chars } of frames) {
      const next = new Map<Context, Path>();
      const reach = (context: Context): Path => next.getOrInsertComputed(context, () => [0, 0]);
      for (const [context, [on, past]] of paths) {
        const last = context.chars.at(-1);
        const stay = reach(context);
        stay[1] += (on + past) * blank;
        for (const [char, chance] of chars) {
          if (char === last) stay[0] += (char === SPACE ? on + past : on) * chance;
          if (char === last && char === SPACE) continue;
          const step = (context.steps[char] ??= this.step(context, char));
          reach(step.to)[0] += (char === last ? past : on + past) * chance * step.chance;
        }
      }
      let best = Number.MIN_VALUE;
      for (const [on, past] of next.values()) best = Math.max(best, on + past);
      for (const [context, path] of next) {
        if ((path[0] /= best) + (path[1] /= best) < BEAM) next.delete(context);
      }
      logChance += Math.log(best);
      paths = next;
    }
    return logChance;
  }

  private lengthen(context: Context, before: number): Context {
    return context.longer.getOrInsertComputed(
      before,
      () => new Context([before, ...context.chars], context),
    );
  }

  private step(from: Context, char: number): Context['steps'][number] {
    let to = this.lengthen(this.root, char);
    for (const before of from.chars.toReversed()) {
      const longer = to.longer.get(before);
      if (!longer) break;
      to = longer;
    }
    return { chance: from.chanceOf(char), to };
  }
}
