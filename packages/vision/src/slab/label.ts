import type { Pose } from '../image/pose';
import type { Box } from '../reading/rectify';
import type { RgbImage } from '../types';
import { longNumberIn } from './certificate';
import { hasBlueHeading } from './colours';
import { asFigure, asWording, gradeOnOneLine, settleGrade, type Wording } from './grade';
import { findPhrases, type Phrase } from './phrases';

/** In nats: a company's name is there, rather than any other letters. */
const CLEARLY_THERE = 3;

export const LEGIBLE = 0.6;

export interface Grading {
  /** Null when the label's words and figure leave it open, or disagree. */
  grade: number | null;
  wording?: Wording;
  figure?: Phrase;
}

const isAtEnd = ({ middle }: Phrase): boolean =>
  (middle > -0.05 && middle < 0.3) || (middle > 0.7 && middle < 1.12);

function isStacked(a: Phrase, b: Phrase): boolean {
  const gap = Math.max(a.top - b.bottom, b.top - a.bottom);
  return gap > -0.015 && gap < 0.05 && a.left < b.right && b.left < a.right;
}

const isWithin = (phrase: Phrase, box: Box): boolean =>
  phrase.blobCount > 4 &&
  phrase.left < box.right &&
  phrase.right > box.left &&
  phrase.top > box.top &&
  phrase.bottom < box.bottom;

/** The writing above a card, sorted into the parts that every company's label has. */
export class Label {
  readonly phrases: Phrase[];
  /** Lines of ordinary type with several characters. */
  readonly writing: Phrase[];

  constructor(
    readonly image: RgbImage,
    readonly card: Pose,
  ) {
    this.phrases = findPhrases(image, card);
    this.writing = this.phrases.filter(
      (phrase) =>
        !phrase.isLarge &&
        phrase.length >= 1.5 &&
        phrase.blobCount >= Math.min(3, phrase.length / 2),
    );
  }

  /** The words and figure at one end of the label. A subgrade is small, and has no such words. */
  grading(): Grading | null {
    const atEnds = this.writing
      .filter((phrase) => isAtEnd(phrase) && phrase.length < 13)
      .sort((a, b) => b.middle - a.middle);
    for (const figure of atEnds) {
      const grade = gradeOnOneLine(figure);
      if (grade) return { grade, figure };
    }
    const wordings = atEnds.flatMap((phrase) => asWording(phrase) ?? []);
    for (const wording of wordings) {
      for (const figure of this.figuresBeside(wording.phrase)) {
        const costOf = asFigure(figure);
        if (costOf)
          return {
            grade: settleGrade((one) => costOf(one) + wording.costOf(one)),
            wording,
            figure,
          };
      }
    }
    for (const figure of this.phrases.filter((phrase) => this.isLoneFigure(phrase))) {
      const costOf = asFigure(figure);
      if (costOf) return { grade: settleGrade(costOf), figure };
    }
    const [wording] = wordings;
    return wording ? { grade: settleGrade(wording.costOf), wording } : null;
  }

  /** The certificate's place: the clearest long number. */
  number(): Phrase | null {
    const numbers = this.writing.flatMap(
      (phrase) => (phrase.length > 4 && longNumberIn(phrase)) || [],
    );
    const [clearest] = numbers.sort((a, b) => b.line.confidence - a.line.confidence);
    return clearest?.line.confidence > LEGIBLE ? clearest : null;
  }

  says(...texts: string[]): boolean {
    return this.writing.some(({ line }) =>
      texts.some((text) => line.support(text) > CLEARLY_THERE),
    );
  }

  /** Short phrases above or below the words, then the usual places of a figure that touches its frame. */
  private figuresBeside(words: Phrase): Phrase[] {
    const isUnder = (figure: Phrase): boolean =>
      figure.top > words.top && figure.light === words.light && figure.height > 0.7 * words.height;
    const found = this.phrases
      .filter((figure) => figure !== words && figure.length < 3 && isStacked(figure, words))
      .filter((figure) => figure.isLarge || isUnder(figure))
      .sort((a, b) => Number(b.light === words.light) - Number(a.light === words.light));
    const [left, right] = [words.middle - 0.07, words.middle + 0.07];
    const expected = [words.bottom + 0.02, words.top - 0.095]
      .map((top) => words.at({ left, right, top, bottom: top + 0.08 }))
      .filter((figure) => !this.writing.some((phrase) => isWithin(phrase, figure)));
    return [...found, ...expected];
  }

  /** Beckett's emblem, a B on the left, would pass for an 8. */
  private isLoneFigure(phrase: Phrase): boolean {
    if (!phrase.isLarge || !isAtEnd(phrase) || phrase.length < 0.5) return false;
    return (
      (phrase.middle > 0.5 || hasBlueHeading(this.image, this.card)) &&
      phrase.line.confidence > 0.85
    );
  }
}
