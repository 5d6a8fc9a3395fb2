import type { TextLine } from '../reading/line';
import type { Phrase } from './phrases';

/** The words beside a whole grade, at any company. A plus after them adds half a grade. */
const WHOLE_GRADES: [grade: number, ...words: string[]][] = [
  [9, 'mint', 'mt'],
  [8, 'nm-mt', 'nm/mt', 'nm/mint'],
  [7, 'near mint', 'nm'],
  [6, 'ex-mt', 'ex/nm'],
  [5, 'excellent', 'ex'],
  [4, 'vg-ex', 'vg/ex'],
  [3, 'very good', 'vg'],
  [2, 'good'],
];
/** In nats: the plus is small, and easily lost or imagined. */
const MISREAD_PLUS = 2;

const WORDINGS: [words: string, grade: number, cost: number][] = [
  ['pristine', 10, 0],
  ['perfect', 10, 0],
  ['gem mint', 10, 0],
  ['gem mint', 9.5, 0],
  ['gem mt', 10, 0],
  ['gm', 10, 0],
  ['fair', 1.5, 0],
  ['fr', 1.5, 0],
  ['poor', 1, 0],
  ['pr', 1, 0],
  ...WHOLE_GRADES.flatMap(([grade, ...all]) =>
    all.flatMap((words): typeof WORDINGS => [
      [words, grade, 0],
      [words, grade + 0.5, MISREAD_PLUS],
      [`${words}+`, grade + 0.5, 0],
      [`${words}+`, grade, MISREAD_PLUS],
    ]),
  ),
];

const GRADES = Array.from({ length: 19 }, (_, step) => 1 + step / 2);
/** In nats. */
const LEGIBLE = 4;
const CLEAR_LEAD = 2.5;
/** Beyond this, words or figures are taken to be unreadable and say nothing more. */
const MOST_COST = 9;

const LOOK_ALIKE = 1;

const bare = (text: string): string => text.replace(/[-./ ]/g, '');

/** Points and dashes are often lost, and say nothing that the rest does not. */
function wholeCost(line: TextLine, text: string): number {
  return Math.min(line.wholeCost(text), line.wholeCost(bare(text)));
}

/** With no word around it, the reader cannot know that a B must be an 8. */
function figureCost(line: TextLine, grade: number): number {
  const lettered = String(grade).replace('8', 'b').replace('5', 's');
  return Math.min(wholeCost(line, String(grade)), wholeCost(line, lettered) + LOOK_ALIKE);
}

export interface Wording {
  phrase: Phrase;
  /** How badly the words fit each grade. */
  costOf(grade: number): number;
}

/** The phrase as a grade's words, if it is that. Long words may be read less well than short ones. */
export function asWording(phrase: Phrase): Wording | null {
  const known = new Map<string, number>();
  const fits = WORDINGS.map(([words, grade, extra]) => ({
    words,
    grade,
    cost: extra + known.getOrInsertComputed(words, () => wholeCost(phrase.line, words)),
  })).sort((a, b) => a.cost - b.cost);
  const [best] = fits;
  if (best.cost > 1.5 * bare(best.words).length) return null;
  const costOf = (grade: number): number =>
    Math.min(MOST_COST, (fits.find((fit) => fit.grade === grade)?.cost ?? Infinity) - best.cost);
  return { phrase, costOf };
}

/** Older labels have words and figure on one line, as in "NM-MT 8". */
export function gradeOnOneLine({ line }: Phrase): number | null {
  if (!/^[a-z][a-z/+ -]+\d[\d.o ]*$/.test(line.text)) return null;
  const costOf = (grade: number): number =>
    Math.min(
      ...WORDINGS.filter((wording) => wording[1] === grade).map(
        ([words, , extra]) => extra + wholeCost(line, `${words}${grade}`),
      ),
    );
  return settleGrade(costOf);
}

/** How badly the phrase fits each grade, or null if it is no grade's figure. */
export function asFigure(phrase: Phrase): ((grade: number) => number) | null {
  if (!/^[\dobsilt. ]{1,4}$/.test(phrase.line.text)) return null;
  // With less room around it, a frame or the words stay out of the picture.
  const lines = [phrase.line, phrase.readAgain(1, 0.35)];
  const costs = GRADES.map((grade) => Math.min(...lines.map((line) => figureCost(line, grade))));
  const least = Math.min(...costs);
  return least > LEGIBLE
    ? null
    : (grade) => Math.min(MOST_COST, costs[GRADES.indexOf(grade)] - least);
}

/** The one grade that clearly fits best, or else null. */
export function settleGrade(costOf: (grade: number) => number): number | null {
  const [best, next] = GRADES.map((grade) => ({ grade, cost: costOf(grade) })).sort(
    (a, b) => a.cost - b.cost,
  );
  return next.cost - best.cost >= CLEAR_LEAD && best.cost < LEGIBLE ? best.grade : null;
}
