import type { Game } from '@tcscan/contracts/games';
import { numberKeyOf } from '../../catalog/keys';

/** Words that describe a printing. Other brackets, like "(Red)" or "(Zala)", are part of the name. */
const ART_WORDS =
  /\b(art|artwork|parallel|box topper|manga|sp|foil|holo|holofoil|etched|showcase|borderless|frame|hyperspace|prestige|enchanted|epic|iconic|marvel|signature|signed|overnumbered|oversized|starter|serial|serialized|numbered|secret|rare|promo|pre-?release|stamp|stamped|staff|winner|error|misprint|shadowless|cheeks|metal|gold|golden|pattern|reprint|exclusive|preconstructed)\b/i;
const BRACKETS = /\s*(?:\(([^()]*)\)|\[([^[\]]*)\])/g;
/** Yu-Gi-Oh! abbreviates the rarity, which the rarity column spells out. */
const RARITY_CODE = /^([A-Z]{1,4}R|.* Rare)$/;

export interface ProductName {
  name: string;
  artNote: string;
}

/** Splits a marketplace name into the card's name and what it says about this printing. */
export function parseProductName(
  game: Game,
  full: string,
  number: string,
  rarity: string,
): ProductName {
  // One Yu-Gi-Oh! number is up to seven products, which differ in rarity alone.
  const byRarity = game === 'yugioh' && rarity !== '';
  const notes = byRarity ? [rarity] : [];
  if (!/[([]| [-–] /.test(full)) return { name: full, artNote: notes.join() };
  const numberKey = numberKeyOf(number);
  const isOwnNumber = (text: string): boolean =>
    numberKey !== '' && [numberKey, numberKey.match(/\d+\D?$/)?.[0]].includes(numberKeyOf(text));

  const name = full
    .replace(BRACKETS, (whole, round?: string, square?: string) => {
      const inside = (round ?? square ?? '').trim();
      if (isOwnNumber(inside) || (byRarity && RARITY_CODE.test(inside))) return '';
      if (!ART_WORDS.test(inside)) return whole;
      notes.push(inside.replace(/^(\d+) /, (first, digits) => (isOwnNumber(digits) ? '' : first)));
      return '';
    })
    .replace(/ [-–] (\S*\d\S*)(?= [([]|$)/, (whole, last: string) =>
      numberKeyOf(last) === numberKey ? '' : whole,
    );
  return { name: name.trim() || full, artNote: notes.join(', ') };
}

/** Sealed goods carry no flag. They lack a number and a rarity, and nearly every card has one. */
export function isSealed(name: string, number: string, rarity: string): boolean {
  if (number) return false;
  return (
    rarity === '' ||
    (rarity === 'None' && /\b(booster|box|bundle|case|deck|pack|tin)\b/i.test(name))
  );
}

/** What a set is probably called, for a products file that comes without its groups file. */
export function guessSetName(sealedNames: string[], fileName: string): string | undefined {
  const named = (kind: RegExp): string | undefined =>
    sealedNames
      .flatMap((name) => kind.exec(name)?.[1] ?? [])
      .sort((a, b) => a.length - b.length)[0];
  // A browser saves the file as BaseSetProductsAndPrices.csv.
  const saved = /^(.+?)[-_ ]?ProductsAndPrices/.exec(fileName)?.[1];
  return (
    named(/^(.+?)(?: -)? Booster Pack/) ??
    named(/^(.+?)(?: -)? (?:Booster Box|Box Set)/) ??
    saved?.replace(/(?<=[a-z])(?=[A-Z\d])/g, ' ')
  );
}
