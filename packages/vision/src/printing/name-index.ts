import type { CardName } from '../types';

const LETTERS = 27;
const NAMES_PER_TEXT = 12;
const LEAST_LIKENESS = 0.3;

/** Each run of three letters as a number. Digits count as the letters that the reader takes them for. */
function trigramsOf(text: string): number[] {
  const letters = text
    .replaceAll('0', 'o')
    .replace(/[1i]/g, 'l')
    .replace(/[^a-z]/g, '');
  const trigrams = new Set<number>();
  for (let at = 0, code = 0; at < letters.length; at++) {
    code = (code * LETTERS + letters.charCodeAt(at) - 96) % LETTERS ** 3;
    if (at >= 2) trigrams.add(code);
  }
  return [...trigrams];
}

/** Finds the card names that a misread line may hold. */
export class NameIndex {
  private readonly names: CardName[] = [];
  private readonly sizes: number[] = [];
  private readonly known = new Set<string>();
  private readonly holders = new Map<number, number[]>();

  add({ game, namesakeKey }: CardName): void {
    const key = `${game} ${namesakeKey}`;
    if (this.known.has(key)) return;
    this.known.add(key);
    const trigrams = trigramsOf(namesakeKey);
    for (const trigram of trigrams)
      this.holders.getOrInsertComputed(trigram, () => []).push(this.names.length);
    this.names.push({ game, namesakeKey });
    this.sizes.push(trigrams.length);
  }

  like(text: string, game?: string): CardName[] {
    const shared = new Uint8Array(this.names.length);
    const trigrams = trigramsOf(text);
    for (const trigram of trigrams) for (const at of this.holders.get(trigram) ?? []) shared[at]++;
    const hits: { name: CardName; likeness: number }[] = [];
    for (let at = 0; at < shared.length; at++) {
      // The line may hold more than the name, so what it has besides counts less.
      const likeness = shared[at] / (0.7 * this.sizes[at] + 0.3 * trigrams.length);
      if (likeness >= LEAST_LIKENESS && (!game || this.names[at].game === game))
        hits.push({ name: this.names[at], likeness });
    }
    return hits
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, NAMES_PER_TEXT)
      .map(({ name }) => name);
  }
}
