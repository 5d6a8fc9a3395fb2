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
  /** The one shown, then what another source calls it, if that differs. */
  setNames: string[][];
  setCodes: string[][];
  numbers: string[][];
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

function costInNumber(words: string[], number: string[], setCodes: string[][]): number {
  if (number.length === 0) return Infinity;
  if (same(words, number) || setCodes.some((code) => same(words, [...code, ...number])))
    return COST.number;
  if (same(words, number.slice(-words.length))) return COST.endOfNumber;
  // 241 finds 241a, and RA03-001 finds RA03-EN001.
  const withoutRegion = number.filter((word, at) => at === 0 || isDigits(word));
  return same(words, number.slice(0, words.length)) || same(words, withoutRegion)
    ? COST.partOfNumber
    : Infinity;
}

function costOutsideName(words: string[], fields: Fields): number {
  const { setNames, setCodes, numbers, artNote } = fields;
  let cost = COST.setOrArtNote + costInText(words, artNote);
  for (const number of numbers) cost = Math.min(cost, costInNumber(words, number, setCodes));
  for (const name of setNames) cost = Math.min(cost, COST.setOrArtNote + costInText(words, name));
  return setCodes.some((code) => same(words, code)) ? Math.min(cost, COST.setCode) : cost;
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
      opensName ||=
        !!fields.name[0]?.startsWith(phrase.words[0] ?? '') ||
        !!phrase.respellings?.has(fields.name[0] ?? '');
    } else if (outside >= COST.setOrArtNote) setPhrases++;
  }
  // "Base Set" before "Base Set 2".
  if (setPhrases > 0)
    cost += Math.min(...fields.setNames.map(({ length }) => length), 9) * COST.setNameWord;
  if (namedWords === 0) return cost;
  const otherWords = Math.min(Math.max(fields.name.length - namedWords, 0), 6);
  // "Charizard Evolutions" means that set's Charizard, not a box with both words in its name.
  if (fields.name.every((word) => phrases.some(({ words }) => words.includes(word))))
    cost -= setPhrases * (COST.setOrArtNote - COST.setAfterWholeName);
  return cost + otherWords * COST.otherNameWord + (opensName ? 0 : COST.midName);
}

export const runTogether = ({ phrases }: Query): string =>
  phrases.flatMap(({ words }) => words).join('');

/** The lines of a printing's `search_text`: a Fields for each of its names. */
function readFields([
  name,
  setName,
  setCode,
  number,
  artNote = [],
  ...other
]: string[][]): Fields[] {
  const filled = (...wordings: (string[] | undefined)[]): string[][] =>
    wordings.filter((words): words is string[] => !!words?.length);
  const rest = {
    setNames: filled(setName, other[1]),
    setCodes: filled(setCode, other[2]),
    numbers: filled(number, other[3]),
    artNote,
  };
  return [name ?? [], ...filled(other[0])].map((words) => ({ name: words, ...rest }));
}

/** Returns a function that tells how badly a printing fits the query; Infinity when it does not. */
export function costsFor(query: Query): (searchText: string) => number {
  const typed = runTogether(query);
  const mayGoOn = !/\d$/.test(typed);
  return (searchText) => {
    const { lines, totals } = readWords(searchText);
    let cost = Infinity;
    for (const fields of readFields(lines)) {
      const nameKey = fields.name.join('');
      cost = Math.min(
        cost,
        nameKey === typed ? COST.wholeName : costOfPhrases(query.phrases, fields),
        mayGoOn && nameKey.startsWith(typed) ? COST.nameRunTogether : Infinity,
      );
    }
    if (!query.total || totals.includes(query.total)) return cost;
    return cost + (totals.length > 0 ? COST.otherTotal : COST.noTotal);
  };
}
