/** Text without case, accents, spacing or punctuation, for telling whether two files mean the same. */
export function textKeyOf(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('♀', 'f')
    .replaceAll('♂', 'm')
    .replace(/[^\p{L}\p{N}\p{sc=Zinh}★☆+]|[\u0300-\u036f]/gu, '');
}

const SECOND_FACE = /(?<=\d[a-z*]?)\s*\/\/.*/;
const SET_TOTAL = /^([a-z]{0,4}\d+[a-z*]?)\s*\/\s*[a-z]{0,4}\d+$/;

/**
 * A collector number without padding, case or set total: `44`, `044` and `44/167` are alike.
 * Prefixes and suffixes are part of a card's identity, so `H12`, `241a` and `309*` keep them.
 */
export function numberKeyOf(number: string): string {
  const ownNumber = number
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*#/, '')
    .replace(SECOND_FACE, '')
    .trim()
    .replace(SET_TOTAL, '$1');
  return (ownNumber.match(/\d+|[\p{L}*★☆†!?+]+/gu) ?? [])
    .map((run) => run.replace(/^0+(?=\d)/, ''))
    .join('-')
    .replace(/(?<!\d)-|-(?!\d)/g, '');
}

export const groupSetKey = (groupId: number): string => `group-${groupId}`;

/** The key of a set that only a catalog file describes; empty when the row names no set. */
export function catalogSetKey(setCode: string, setName: string): string {
  const [code, name] = [textKeyOf(setCode), textKeyOf(setName)];
  return code ? `code-${code}` : name && `name-${name}`;
}

/** Of a two-faced card's name, the front's: files differ in whether they name both. */
export const frontNameOf = (name: string): string => name.replace(/ \/\/ .*/, '');

export const productKeyOf = (name: string, artNote: string): string =>
  `${textKeyOf(name)}|${textKeyOf(artNote)}`;
