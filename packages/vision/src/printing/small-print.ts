import type { Pose } from '../image/pose';
import { ANY_DIGIT, type TextLine } from '../reading/line';
import type { Printing, RgbImage } from '../types';
import { imprintOf, spellingsOf } from './imprint';
import { layoutOf } from './layouts';
import { readPlace } from './read-place';

/** The reader says less of faint print than it could, so even a poor fit is worth something. */
const FAINT_PRINT = 3;
/** `53/62`, `OP01-001`, `MP22-DE024`, `C 0048`. The reader often gives an o for a zero. */
const NUMBER_SHAPES = /[\do]{1,3}\/[\do]{2,3}|[a-z]\w{1,3}-[a-z]{0,3}[\do]{2,3}|(?<!\d)0\d{3}/g;
/** `3/70`, or the `/078` that is left of a misread one. */
const TOTAL = /\d ?\/ ?[\do]{2}|\/[\do]{3}/;
/** A number padded to three digits has a total of three, so this one lost its last. */
const CUT_TOTAL = /(?<=^0\d\d)\/\d\d$/;
/** In nats. A number that fits its line worse than this was guessed rather than read. */
const CLEARLY_READ = 1.2;
const MOST_CLASH = 20;
const SEEN_SUPPORT = 3;

/** Near 0 for log odds far below zero, and near the odds themselves above: unreadable is not wrong. */
export function evidenceOf(support: number): number {
  return Math.log1p(Math.exp(support + FAINT_PRINT));
}

interface Fit {
  text: string;
  support: number;
  cost: number;
}

/** The lines of a card that may hold its number, and what they say for each printing. */
export class SmallPrint {
  readonly lines: TextLine[] = [];
  private numbers: Fit[] = [];
  private totals: string[] = [];

  add(lines: TextLine[]): void {
    this.lines.push(...lines);
    this.numbers = this.lines
      .flatMap((line) =>
        (line.text.replace(/ (?=[\d/-])(?<=[\do/-] )/g, '').match(NUMBER_SHAPES) ?? []).map(
          (shape) => {
            const text = shape.replace(/o(?=[\do/]*$)/g, '0').toUpperCase();
            return { text, support: line.support(text), cost: line.cost(text) };
          },
        ),
      )
      .sort((a, b) => b.support - a.support);
    this.totals = this.numbers.flatMap(({ text }) => text.split('/').slice(1));
  }

  /** Whether the card's number was among the lines, however poorly it was read. */
  showsTotal(): boolean {
    return this.lines.some(({ text }) => TOTAL.test(text));
  }

  /** The log odds that the lines add to the printing, for its number and for its set code. */
  evidenceFor(printing: Printing): { number: number; setCode: number } {
    const codes = imprintOf(printing).setCodes.flatMap((code) =>
      this.lines.map((line) => line.support(code)),
    );
    return {
      number: evidenceOf(this.bestFit(printing).support),
      // Many catalog codes are not printed at all, so a faint fit is only chance.
      setCode: Math.max(0, evidenceOf(Math.max(...codes) - FAINT_PRINT / 2) - 1),
    };
  }

  /** In nats, how much better a clearly read number fits than the printing's own. */
  clashWith(printing: Printing): number {
    const read = this.clearNumber();
    const { number } = imprintOf(printing);
    if (!read || !number) return 0;
    if (CUT_TOTAL.test(read.text) && parseInt(read.text) === Number(number)) return 0;
    const fits = this.fitsOf(printing);
    const withTotal = fits.filter(({ text }) => text.includes('/'));
    const own = (read.text.includes('/') && withTotal.length > 0 ? withTotal : fits).map(
      ({ cost }) => cost,
    );
    return Math.max(0, Math.min(MOST_CLASH, ...own) - read.cost);
  }

  /** The number that the photo shows: the printing's, if it is there, and else a clear one. */
  numberSeen(printing: Printing | undefined): string | null {
    const fit = printing && this.bestFit(printing);
    if (!fit || fit.support < SEEN_SUPPORT || fit.cost > 2 * CLEARLY_READ)
      return this.clearNumber()?.text.replace(CUT_TOTAL, '') ?? null;
    const number = fit.text.toUpperCase().replace(new RegExp(`/.*${ANY_DIGIT}`), '');
    const read = this.clearNumber()?.text;
    // A total with fewer digits than the number has lost one at the line's end.
    const hasTotal = read?.startsWith(`${number}/`) && read.length > 2 * number.length;
    return read && (hasTotal || read.endsWith(`-${number}`)) ? read : number;
  }

  private clearNumber(): Fit | undefined {
    return this.numbers.find(
      ({ cost, support }) => cost <= CLEARLY_READ && support >= SEEN_SUPPORT,
    );
  }

  private fitsOf(printing: Printing): Fit[] {
    return spellingsOf(printing, this.totals).flatMap(({ text, share }) =>
      this.lines.map((line) => ({
        text,
        support: line.support(text) + Math.log(share),
        cost: line.cost(text),
      })),
    );
  }

  private bestFit(printing: Printing): Fit {
    const nothing = { text: '', support: -Infinity, cost: Infinity };
    return this.fitsOf(printing).reduce((a, b) => (b.support > a.support ? b : a), nothing);
  }
}

/** The number of a card that the catalog lacks, where its frame shows the game. */
export function numberOfUnknownCard(
  image: RgbImage,
  { pose, game }: { pose: Pose; game: string },
): string | null {
  const print = new SmallPrint();
  print.add(readPlace(image, pose, layoutOf(game).numbers[0]));
  return print.numberSeen(undefined);
}
