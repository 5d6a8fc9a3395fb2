import type { Card } from '@tcscan/contracts/cards';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s\-/#.,:&()]+/)
    .filter(Boolean)
    .map((word) => word.replace(/^0+(?=\d)/, ''));

/** The device's own search: each word of the query is somewhere in the card's name, set or number. */
export function matchesWords(query: string, card: Card, ...more: (string | null)[]): boolean {
  const { name, setName, setCode, number, variant } = card;
  return matchesText(query, [name, setName, setCode, number, variant, ...more].join(' '));
}

export function matchesText(query: string, text: string): boolean {
  const words = wordsOf(text);
  // The catalog may hold "53" for a printed 53/62.
  const wanted = wordsOf(query.replace(/(\d)\s*\/\s*\d+/g, '$1'));
  return wanted.every((part) =>
    words.some((word) => (/^\d+$/.test(part) ? word === part : word.includes(part))),
  );
}
