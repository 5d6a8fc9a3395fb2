import type { Game } from '@tcscan/contracts/games';
import { distance } from 'fastest-levenshtein';
import { frontNameOf, numberKeyOf, textKeyOf } from '../../catalog/keys';
import { BACK } from '../../catalog/write/catalog-rows';

/** The share of a name's letters that two sources may spell differently. */
const SPELLING_SLACK = 0.15;
const BRACKETS = /(?<=.)(\(.*\)|\[.*\])/g;
const NOT_LATIN = /[^\P{L}\p{sc=Latin}\p{sc=Greek}]/u;

/** Magic cards carry no number before Exodus, so each source has made up its own. */
const MAGIC_NUMBERED_FROM = '1998-06-01';

interface Described {
  name: string;
  number: string;
}

interface Claimant extends Described {
  id: string;
  game: Game;
  /** As the catalog has it. */
  setCode?: string;
  releaseDate?: string | null;
}

/** The number as the marketplace would have it. It drops the a, z or ★ that Magic's catalogs add. */
function comparableNumberOf({ game, number, releaseDate }: Claimant): string {
  if (game !== 'magic') return number;
  return releaseDate && releaseDate < MAGIC_NUMBERED_FROM ? '' : withoutSuffix(number);
}

const withoutSuffix = (number: string): string => number.replace(/(?<=\d)[\p{L}★†*]+$/u, '');

/**
 * Magic's catalogs code a set of promos as P and three more, and count its cards from 1, or by year.
 * The marketplace has the number that each one carries, which is that of its first set.
 */
const isCountedPromo = ({ game, setCode = '', number }: Claimant): boolean =>
  game === 'magic' && /^P\w{3}$/i.test(setCode) && /^(\d{4}-)?\d+$/.test(number);

/** The marketplace spells out some symbols, and leaves out others. */
const spelledOut = (name: string): string =>
  name
    .replace(/(?<=\p{L}{2})[★☆](?=\p{L})/gu, ' ')
    .replace(/[★☆]/g, ' Star ')
    .replace(/[◇♢]/g, ' Prism Star ')
    .replace(/δ/g, '')
    .replace(/&/g, ' and ')
    .replace(/æ/gi, 'ae');

/** A name without its second face and its brackets, for comparing. */
export const plainNameKeyOf = (name: string): string =>
  textKeyOf(spelledOut(frontNameOf(name)).replace(BRACKETS, ''));

const wordsOf = (name: string): Set<string> =>
  new Set(
    spelledOut(name)
      .split(/[\s\-–.,:()[\]]+/)
      .map(textKeyOf)
      .filter(Boolean),
  );

function namesAgree(ours: string, theirs: string, sameNumber: boolean): boolean {
  const spellings = (name: string): string[] =>
    [name, ...name.split(/ \/\/ | [-–] /)].map(plainNameKeyOf);
  const alike = (a: string, b: string): boolean => distance(a, b) <= a.length * SPELLING_SLACK;
  if (
    spellings(ours).some((key) => alike(key, plainNameKeyOf(theirs))) ||
    spellings(theirs).some((key) => alike(key, plainNameKeyOf(ours)))
  )
    return true;
  // Catalogs leave out titles and qualifiers, which is safe to overlook only where the number agrees.
  const [a, b] = [wordsOf(ours), wordsOf(theirs)];
  return sameNumber && (a.isSubsetOf(b) || b.isSubsetOf(a));
}

/** The ways to write one number: each face's, with and without the set code before it. */
function numberKeysOf(number: string): Set<string> {
  const faces = number.split(/\s*\/\/\s*/);
  const short = faces.flatMap((face) => [
    face.replace(/^.*-(?:[A-Z]{1,2}(?=\d{3}))?/i, ''),
    face.replace(/^[A-Z]{2,4}\s?(?=\d{3})/i, ''),
  ]);
  return new Set([number, ...faces, ...short].map(numberKeyOf).filter(Boolean));
}

function numbersAgree(ours: string, theirs: string): boolean {
  const has = (number: string, other: string): boolean =>
    numberKeysOf(number).has(numberKeyOf(other));
  // Yu-Gi-Oh! numbers differ by region: LOB-001, LOB-EN001, LOB-DE001.
  const anyRegion = (number: string): string =>
    numberKeyOf(number.replace(/-[A-Z]{1,2}(?=\d)/i, '-'));
  return has(ours, theirs) || has(theirs, ours) || anyRegion(ours) === anyRegion(theirs);
}

/** Whether a catalog row can be this product. The marketplace's names are English, whatever the card's. */
export function mayBeProduct(row: Claimant, product: Described, translated: boolean): boolean {
  const [ours, theirs] = [
    comparableNumberOf(row),
    comparableNumberOf({ ...row, number: product.number }),
  ];
  const numbered = /\d/.test(ours) && /\d/.test(theirs);
  if (numbered && !numbersAgree(ours, theirs))
    return isCountedPromo(row) && namesAgree(row.name, product.name, false);
  // The marketplace may name only a card's front.
  if (numbered && row.id.endsWith(BACK)) return true;
  return (
    translated ||
    NOT_LATIN.test(row.name + product.name) ||
    namesAgree(row.name, product.name, numbered)
  );
}

export const describe = ({ name, number }: Described): string => `${name} ${number}`.trim();
