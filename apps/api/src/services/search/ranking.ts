import { isDigits, readWords, type Phrase, type Query } from './query';

/** What each way of matching costs. A printing's costs add up, and the cheapest comes first. */
const COST = {
  wholeName: -1,
  name: 0,
  number: 0,
  unfinishedWord: 1,
  endOfNumber: 1,
  partOfNumber: 2,
  setCode: 2,
  nameRunTogether: 2,
  setOrArtNote: 3,
  setAfterWholeName: 0.1,
  typo: 3,
  otherNameWord: 0.1,
  setNameWord: 0.01,
  midName: 0.25,
  noTotal: 2.5,
  otherTotal: 5,
};

interface Fields {
  name: string[];
  setName: string[];
  setCode: string[];
  number: string[];
  artNote: string[];
}

const same = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every((word, at) => word === b[at]);

/** A number is always whole: 4 is not on its way to 44. */
export const mayBeUnfinished = (words: string[]): boolean => !words.some(isDigits);

function costInText(words: string[], text: string[]): number {
  let cost = Infinity;
  for (let start = 0; start + words.length <= text.length; start++) {
    if (words.every((word, at) => text[start + at] === word)) return 0;
    if (words.length === 1 && mayBeUnfinished(words) && text[start]?.startsWith(words.join()))
      cost = COST.unfinishedWord;
  }
  return cost;
}

function costInNumber(words: string[], { number, setCode }: Fields): number {
  if (number.length === 0) return Infinity;
  if (same(words, number) || same(words, [...setCode, ...number])) return COST.number;
  if (same(words, number.slice(-words.length))) return COST.endOfNumber;
  // 241 finds 241a, and RA03-001 finds RA03-EN001.
  const withoutRegion = number.filter((word, at) => at === 0 || isDigits(word));
  return same(words, number.slice(0, words.length)) || same(words, withoutRegion)
    ? COST.partOfNumber
    : Infinity;
}

function costOutsideName(words: string[], fields: Fields): number {
  return Math.min(
    costInNumber(words, fields),
    same(words, fields.setCode) ? COST.setCode : Infinity,
    COST.setOrArtNote + costInText(words, fields.setName),
    COST.setOrArtNote + costInText(words, fields.artNote),
  );
}

function bestSpelling({ words, respellings }: Phrase, costOf: (words: string[]) => number): number {
  let best = costOf(words);
  for (const [word, typos] of respellings ?? [])
    best = Math.min(best, costOf([word]) + typos * COST.typo);
  return best;
}

function costOfPhrases(phrases: Phrase[], fields: Fields): number {
  let cost = 0;
  let namedWords = 0;
  let opensName = false;
  let setPhrases = 0;
  for (const phrase of phrases) {
    const inName = bestSpelling(phrase, (words) => COST.name + costInText(words, fields.name));
    const outside = bestSpelling(phrase, (words) => costOutsideName(words, fields));
    cost += Math.min(inName, outside);
    if (inName < outside) {
      namedWords += phrase.words.length;
      opensName ||= !!fields.name[0]?.startsWith(phrase.words[0] ?? '');
    } else if (outside >= COST.setOrArtNote) setPhrases++;
  }
  // "Base Set" before "Base Set 2".
  if (setPhrases > 0) cost += fields.setName.length * COST.setNameWord;
  if (namedWords === 0) return cost;
  const otherWords = Math.min(Math.max(fields.name.length - namedWords, 0), 6);
  // "Charizard Evolutions" means that set's Charizard, not a box with both words in its name.
  if (fields.name.every((word) => phrases.some(({ words }) => words.includes(word))))
    cost -= setPhrases * (COST.setOrArtNote - COST.setAfterWholeName);
  return cost + otherWords * COST.otherNameWord + (opensName ? 0 : COST.midName);
}

export const runTogether = ({ phrases }: Query): string =>
  phrases.flatMap(({ words }) => words).join('');

/** How badly a printing fits the query; Infinity when it does not. */
export function costOf(query: Query, searchText: string): number {
  const { lines, total } = readWords(searchText);
  const [name = [], setName = [], setCode = [], number = [], artNote = []] = lines;
  const [typed, nameKey] = [runTogether(query), name.join('')];
  const cost = Math.min(
    costOfPhrases(query.phrases, { name, setName, setCode, number, artNote }),
    nameKey === typed ? COST.wholeName : Infinity,
    nameKey.startsWith(typed) && !/\d$/.test(typed) ? COST.nameRunTogether : Infinity,
  );
  if (!query.total || query.total === total) return cost;
  return cost + (total ? COST.otherTotal : COST.noTotal);
}
