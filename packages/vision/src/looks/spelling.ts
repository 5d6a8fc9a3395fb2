import { ALPHABET, SPACE } from '../reading/alphabet';
import { LETTERS, type Word } from './words';

/** How many characters before it a character's chance depends on. */
const MEMORY = 4;
const SYMBOLS = [SPACE, ...LETTERS];
/** Readings that are this much less likely than the best are dropped. */
const BEAM = 0.01;

/** The last few characters of a text, and what follows them. */
class Context {
  readonly counts = new Map<number, number>();
  total = 0;
  readonly longer = new Map<number, Context>();
  readonly steps: { chance: number; to: Context }[] = [];
  readonly last: number;
  /** While a word is scored: its place in the list of the next frame's paths. */
  place = 0;

  constructor(
    readonly chars: number[],
    private readonly shorter: Context | null,
  ) {
    this.last = chars.at(-1) ?? SPACE;
  }

  /** Witten-Bell smoothing: a context with many different followers leans on the shorter one. */
  chanceOf(char: number): number {
    const fallback = this.shorter?.chanceOf(char) ?? 1 / SYMBOLS.length;
    const novelty = 2 * this.counts.size || 1;
    return ((this.counts.get(char) ?? 0) + novelty * fallback) / (this.total + novelty);
  }
}

/** The chance of having reached a context, with its last character still in view or left behind. */
interface Path {
  context: Context;
  on: number;
  past: number;
}

function pathTo(paths: Path[], context: Context): Path {
  if (context.place >= paths.length || paths[context.place].context !== context) {
    context.place = paths.push({ context, on: 0, past: 0 }) - 1;
  }
  return paths[context.place];
}

/** Which letters follow which in the words of one language. Of no text, it is that of random letters. */
export class Spelling {
  private readonly root = new Context([], null);

  constructor(text: string) {
    for (const word of text.match(/[a-z]+/g) ?? []) {
      const chars = [...` ${word} `].map((char) => ALPHABET.indexOf(char));
      for (let at = 1; at < chars.length; at++)
        this.count(chars[at], chars.slice(Math.max(0, at - MEMORY), at));
    }
  }

  /** The chance of the word's frames, summed over all that they might spell: CTC's forward pass. */
  chanceOf({ frames }: Word): number {
    let paths: Path[] = [{ context: this.lengthen(this.root, SPACE), on: 0, past: 1 }];
    for (const { blank, chars } of frames) {
      const least = BEAM * paths.reduce((best, { on, past }) => Math.max(best, on + past), 0);
      const next: Path[] = [];
      for (const { context, on, past } of paths) {
        if (on + past < least) continue;
        const stay = pathTo(next, context);
        stay.past += (on + past) * blank;
        for (const { char, chance } of chars) {
          const repeats = char === context.last;
          if (repeats) stay.on += (char === SPACE ? on + past : on) * chance;
          if (repeats && char === SPACE) continue;
          const step = (context.steps[char] ??= this.step(context, char));
          pathTo(next, step.to).on += (repeats ? past : on + past) * chance * step.chance;
        }
      }
      paths = next;
    }
    return paths.reduce((sum, { on, past }) => sum + on + past, Number.MIN_VALUE);
  }

  private count(char: number, before: number[]): void {
    for (
      let context = this.root, left = before.length;
      ;
      context = this.lengthen(context, before[--left])
    ) {
      context.counts.set(char, (context.counts.get(char) ?? 0) + 1);
      context.total++;
      if (left === 0) return;
    }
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
