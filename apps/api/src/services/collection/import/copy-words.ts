import { GRADING_COMPANIES, type Condition } from '@tcscan/contracts/cards';
import { slabFaultOf, entryFieldsOf } from '@tcscan/contracts/collection';
import { MAX_CERT_LENGTH, PLAIN_COPY, type Slab } from '@tcscan/contracts/copy';
import { textKeyOf } from '../../catalog/keys';
import { BadRow } from '../../import/report';

// How other apps word the state of a copy.

/** Europe's seven steps and America's five, as one scale. A longer wording comes before its start. */
const CONDITION_WORDS: [Condition, string][] = [
  ['LP', String.raw`good \(light(ly)? played\)|s?light(ly)? ?play(ed)?|excellent|exc?|lp|sp`],
  ['NM', String.raw`near ?mint(\W+mint| or better)?|nm(\W+mt?|\W+mint)?|(gem )?mint|mt?|new`],
  ['MP', String.raw`moderate(ly)? ?play(ed)?|very good|good|played|mp|gd|vg|pl`],
  ['HP', String.raw`heav(il)?y ?play(ed)?|hp`],
  ['DMG', String.raw`damaged?|poor|dmg?|po|d`],
];
const CONDITIONS = CONDITION_WORDS.map(
  ([condition, words]) => [condition, new RegExp(`^(?:${words})(?![a-z])`, 'i')] as const,
);
const AFTER_CONDITION = /foil|holo|edition|limited|^$/i;
const NOT_GRADED = /^(ungraded|raw|no|none|false|not graded|n\/?a|0(\.0)?|-*)$/i;

/** TCGplayer appends the variant: "Near Mint Reverse Holofoil". */
export function readCondition(text: string): { condition: Condition; variant: string } {
  if (NOT_GRADED.test(text)) return { condition: 'NM', variant: '' };
  const spaced = text.replaceAll('_', ' ');
  for (const [condition, words] of CONDITIONS) {
    if (!words.test(spaced)) continue;
    const variant = spaced
      .replace(words, '')
      .replace(/^\s*\(\w+\)/, '')
      .trim();
    if (AFTER_CONDITION.test(variant)) return { condition, variant };
  }
  throw new BadRow(`"${text}" is not a condition. Use NM, LP, MP, HP or DMG.`);
}

const COMPANY = new RegExp(`\\b(${GRADING_COMPANIES.join('|')}|Beckett)(?![a-z])`, 'i');

export const namesCompany = (text: string): boolean => COMPANY.test(text);

function companyIn(text: string): Slab['company'] {
  const named = COMPANY.exec(text)?.[1]?.toUpperCase();
  if (named) return GRADING_COMPANIES.find((company) => company === named) ?? 'BGS';
  return /[a-z]{3}/i.test(text) && !/^(graded|unknown|yes|true)\b/i.test(text) ? 'other' : null;
}

/** From "BGS 9.5 Gem Mint" in one cell, or from a cell each. Null for a raw card. */
export function readSlab(companyText: string, gradeText: string, cert: string): Slab | null {
  const text = [companyText, gradeText].filter((part) => !NOT_GRADED.test(part)).join(' ');
  if (!text) return null;
  if (cert.length > MAX_CERT_LENGTH)
    throw new BadRow(`The certificate is longer than ${MAX_CERT_LENGTH} characters.`);
  const grade = /\d+([.,]\d+)?/.exec(text)?.[0].replace(',', '.');
  const slab = {
    company: companyIn(text),
    grade: grade ? Number(grade) : null,
    cert: cert || null,
  };
  const fault = slabFaultOf(entryFieldsOf({ ...PLAIN_COPY, slab }));
  if (fault) throw new BadRow(`"${text}" is not a grade. ${fault.message}`);
  return slab;
}

export function isCondition(text: string): boolean {
  return !/\d/.test(text) && CONDITIONS.some(([, words]) => words.test(text));
}

export const isYes = (text: string): boolean => /^(true|yes|y|x|1([.,]0+)?|[✓✔])$/i.test(text);
const isNo = (text: string): boolean => /^(false|no|n|0([.,]0+)?|n\/?a|null|none|-*)$/i.test(text);

const SHORT_FORMS: Record<string, string | undefined> = {
  nonfoil: 'Normal',
  nonholo: 'Normal',
  regular: 'Normal',
  standard: 'Normal',
  f: 'Foil',
  holo: 'Holofoil',
  etched: 'Etched Foil',
  rh: 'Reverse Holofoil',
  reverse: 'Reverse Holofoil',
  reverseholo: 'Reverse Holofoil',
  '1st': '1st Edition',
  first: '1st Edition',
  unl: 'Unlimited',
};

/** A cell that names a variant, or that says yes or no to the one that its column is named after. */
export function readVariant(text: string, ifYes: string): string {
  if (isNo(text)) return '';
  if (isYes(text)) return ifYes;
  const words = text.replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ');
  const key = textKeyOf(text);
  const spelledOut = Object.hasOwn(SHORT_FORMS, key) ? SHORT_FORMS[key] : undefined;
  return spelledOut ?? words.replace(/\b[a-z]/g, (first) => first.toUpperCase());
}
