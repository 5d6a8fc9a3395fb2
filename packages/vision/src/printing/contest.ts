import fitted from '../fitted.json';
import type { Printing } from '../types';

export type Clue = keyof typeof fitted.printing;

/** One answer to "which printing is this?". */
export interface Contender {
  /** Null stands for a printing that the catalog lacks. */
  printing: Printing | null;
  /** Log odds before the small print is looked at. */
  prior: number;
  /** Log odds from facts that are plain once seen: a border, an emblem, a script, a slab's label. */
  facts: number;
  /** Measurements, each with a fitted weight. */
  clues: Partial<Record<Clue, number>>;
}
export type Listed = Contender & { printing: Printing };

/** What the photo says for a contender, in log odds. */
export function evidenceIn({ facts, clues }: Contender): number {
  let sum = facts;
  for (const clue in clues) sum += fitted.printing[clue as Clue] * clues[clue as Clue]!;
  return sum;
}

/** The printings that a card may be, and the chance of each. */
export class Contest {
  readonly unlisted: Contender;

  constructor(
    readonly listed: Listed[],
    unlistedPrior: number,
  ) {
    this.unlisted = { printing: null, prior: unlistedPrior, facts: 0, clues: {} };
  }

  /** Likeliest first. What is missing from 1 is the chance of a printing that the catalog lacks. */
  standings(): { contender: Listed; chance: number }[] {
    const logOdds = [...this.listed, this.unlisted].map((each) => each.prior + evidenceIn(each));
    const best = Math.max(...logOdds);
    const odds = logOdds.map((each) => Math.exp(each - best));
    const total = odds.reduce((sum, each) => sum + each);
    return this.listed
      .map((contender, at) => ({ contender, chance: odds[at] / total }))
      .sort((a, b) => b.chance - a.chance);
  }

  get leader(): Listed {
    return this.standings()[0].contender;
  }
}
