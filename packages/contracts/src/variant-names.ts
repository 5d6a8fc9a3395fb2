import type { Edition, Finish } from './seen';

export interface VariantFacts {
  edition: Edition | null;
  finish: Finish | null;
}

const EDITION_WORDS: [Edition, RegExp][] = [
  ['1st', /\b(1st|first)\s+ed(ition|\.)?/i],
  ['unlimited', /\bunlimited(\s+edition)?/i],
  ['limited', /\blimited(\s+edition)?/i],
];
const FINISH_WORDS: [Finish, RegExp][] = [
  ['normal', /\b(normal|non-?\s?(foil|holo))/i],
  ['reverse', /reverse/i],
  ['foil', /foil|holo/i],
];

export const EDITION_NAMES: Record<Edition, string> = {
  '1st': '1st Edition',
  unlimited: 'Unlimited',
  limited: 'Limited',
};
export const FINISH_NAMES: Record<Finish, string> = {
  normal: 'Normal',
  foil: 'Foil',
  reverse: 'Reverse Holofoil',
};

/** What a variant's name states. Yu-Gi-Oh!'s "1st Edition" says nothing of the finish. */
export function factsOfVariant(name: string): VariantFacts {
  const stated = <Fact>(words: [Fact, RegExp][]): Fact | null =>
    words.find(([, word]) => word.test(name))?.[0] ?? null;
  return { edition: stated(EDITION_WORDS), finish: stated(FINISH_WORDS) };
}

/**
 * The name of the variant that was seen, when the catalog's variant is another one. A name that
 * states no edition is taken for unlimited, and one that states no finish for anything but reverse.
 */
export function unlistedVariantOf(listed: string, seen: VariantFacts): string | null {
  const stated = factsOfVariant(listed);
  const otherEdition = seen.edition !== null && seen.edition !== (stated.edition ?? 'unlimited');
  const otherFinish =
    seen.finish !== null &&
    (stated.finish ? seen.finish !== stated.finish : seen.finish === 'reverse');
  if (!otherEdition && !otherFinish) return null;
  const edition = otherEdition ? seen.edition : stated.edition;
  const listedFinish = EDITION_WORDS.reduce((name, [, word]) => name.replace(word, ''), listed);
  const finish = otherFinish && seen.finish ? FINISH_NAMES[seen.finish] : listedFinish.trim();
  const plain = edition !== null && finish === FINISH_NAMES.normal;
  return [edition && EDITION_NAMES[edition], !plain && finish].filter(Boolean).join(' ');
}
