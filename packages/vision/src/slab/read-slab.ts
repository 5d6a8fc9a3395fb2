import type { Layers } from '../image/layers';
import { cornersOf, isNear, type Pose } from '../image/pose';
import type { Outlines } from '../outline/outlines';
import type { TextLine } from '../reading/line';
import type { RgbImage } from '../types';
import { readBars, readSquareCode } from './barcode';
import { readNumber, readUpright } from './certificate';
import { hasBlackInsert, hasBlueHeading, hasRedFrame } from './colours';
import { type Grading, Label, LEGIBLE } from './label';
import { cardGuesses, labelLikeness } from './label-area';
import type { Phrase } from './phrases';

type Company = 'PSA' | 'BGS' | 'CGC' | 'SGC' | 'TAG' | 'other';

/** A part is null when the photo does not settle it. */
export interface Slab {
  company: Company | null;
  grade: number | null;
  cert: string | null;
}

export interface SlabReading {
  slab: Slab;
  /** The label's lines of text, which name the card's year, set, number and edition. */
  lines: TextLine[];
  /** Where the card lies under the label. */
  pose: Pose;
}

const WORTH_READING = { known: 0.42, guessed: 0.52 };
const MOST_GUESSES = 3;
/** Lines that say nothing of the card, though some are the names of others. */
const ABOUT_GRADING = /^(centering|corners|edges|surface|beckett|certified guaranty|c ?g ?c)/;
const YEAR = /\b(19|20)\d\d\b/;
const CERTIFICATES: Record<Company, RegExp> = {
  PSA: /^\d{8,9}$/,
  BGS: /^00\d{8}$/,
  CGC: /^\d{10}(\d{3})?$/,
  SGC: /^\d{7}(\d{3})?$/,
  TAG: /^[A-Z]\d{7}$/,
  other: /^\d{6,16}$/,
};

const isWord = ({ line }: Phrase, word: string): boolean =>
  line.text.length <= word.length + 1 && line.cost(word) < 2.5;

/** By the name where it is printed as text, and else by what only one company's label looks like. */
function companyOf(label: Label, grading: Grading | null, number: Phrase | null): Company | null {
  const { image, card, writing } = label;
  const large = grading?.figure?.isLarge ? grading.figure : undefined;
  if (!(large && grading?.wording) && hasRedFrame(image, card)) return 'PSA';
  if (label.says('universal grade', 'guaranty company')) return 'CGC';
  if (label.says('beckett')) return 'BGS';
  if (!grading) return null;
  const short = label.phrases.filter(({ length }) => length > 1.5 && length < 5);
  const named = (['SGC', 'CGC', 'TAG'] as const).find((name) =>
    short.some((phrase) => isWord(phrase, name)),
  );
  if (named) return named;

  const place = large ?? grading.wording?.phrase;
  if (place && place.middle < 0.5) return hasBlueHeading(image, card) ? 'CGC' : null;
  const clear = writing.filter(({ line }) => line.confidence > 0.9);
  if (!number) {
    // White on clear plastic, with the certificate upright.
    return large?.light && grading.wording && clear.length >= 2 && clear.every(({ light }) => light)
      ? 'TAG'
      : null;
  }
  const isUnderGrade = number.middle > 0.75;
  if (isUnderGrade && readNumber(number, CERTIFICATES.BGS)) return 'BGS';
  if (isUnderGrade && large && label.says('centering')) return 'BGS';
  if (isUnderGrade && !large && grading.figure && readNumber(number, CERTIFICATES.PSA))
    return 'PSA';
  if (large && hasBlackInsert(image, card) && readNumber(number, /^\d{7}$/)) return 'SGC';
  return clear.length >= 3 && large ? 'other' : null;
}

async function certificateOf(
  { image, card }: Label,
  company: Company,
  number: Phrase | null,
): Promise<string | null> {
  const form = CERTIFICATES[company];
  const bars = company === 'PSA' || company === 'CGC' ? await readBars(image, card) : null;
  if (bars && form.test(bars)) return bars;
  return number ? readNumber(number, form) : null;
}

/** TAG's QR code leads to the certificate's page. */
async function tagCertificate(
  { image, card }: Label,
  figure: Phrase | undefined,
): Promise<string | null> {
  const address = await readSquareCode(image, card);
  const coded = address?.match(/(?:^|tag.*\/)([A-Z]\d{7})$/i)?.[1].toUpperCase();
  return coded ?? (figure?.isLarge ? readUpright(image, card, figure) : null);
}

async function readLabel(image: RgbImage, pose: Pose): Promise<SlabReading | null> {
  const label = new Label(image, pose);
  if (label.writing.length < 2) return null;
  const [grading, number] = [label.grading(), label.number()];
  let company = companyOf(label, grading, number);
  const tagged =
    (company ?? (grading && 'TAG')) === 'TAG' ? await tagCertificate(label, grading?.figure) : null;
  if (tagged) company = 'TAG';
  // A shop's sticker on a top-loader can say "NM" or show a large number, but hardly one above the other.
  if (!company && !(grading?.figure && grading.wording)) return null;

  const noSuchGrade = grading?.grade === 9.5 && (company === 'PSA' || company === 'TAG');
  const slab = {
    company,
    // Scales differ, so a figure without its company is no grade.
    grade: company && !noSuchGrade ? (grading?.grade ?? null) : null,
    cert: tagged ?? (company && (await certificateOf(label, company, number))),
  };
  const lines = label.writing
    .filter((phrase) => phrase !== number && phrase !== grading?.wording?.phrase)
    .map(({ line }) => line)
    .filter(({ confidence, text }) => confidence > LEGIBLE && !ABOUT_GRADING.test(text));
  return { slab, lines, pose };
}

/** The label above a card whose upright pose is known. Null for a raw card, also in a top-loader. */
export async function readSlab(
  image: RgbImage,
  photo: Layers,
  card: Pose,
): Promise<SlabReading | null> {
  return labelLikeness(photo, card) >= WORTH_READING.known ? readLabel(image, card) : null;
}

/** The label of a slab whose card was not recognised. */
export async function findSlab(
  image: RgbImage,
  photo: Layers,
  outlines: Outlines,
): Promise<SlabReading | null> {
  const guesses = cardGuesses(image, photo, outlines)
    .map((pose) => ({ pose, likeness: labelLikeness(photo, pose) }))
    .filter(({ likeness }) => likeness >= WORTH_READING.guessed)
    .sort((a, b) => b.likeness - a.likeness)
    .filter(
      ({ pose }, at, all) =>
        !all.slice(0, at).some((other) => isNear(cornersOf(pose), cornersOf(other.pose), 0.04)),
    );
  let best: SlabReading | null = null;
  for (const { pose } of guesses.slice(0, MOST_GUESSES)) {
    const reading = await readLabel(image, pose);
    if (reading?.slab.grade) return reading;
    // Without a known card below it, a red frame may be part of one.
    if (reading?.slab.cert || reading?.lines.some(({ text }) => YEAR.test(text))) best ??= reading;
  }
  return best;
}
