import type { SearchScope } from '../types';
import { DIMENSIONS, type Signature, SIGNATURE_LENGTH } from './projection';
import type { Entry } from './store';

export interface Hit {
  id: number;
  /** The cosine between the two signatures. */
  similarity: number;
}

const WORDS = DIMENSIONS / 32;
/** Marks the shelf of a removed row. Other shelves stand for one game, real or sample. */
const REMOVED = 0;

function writeSigns(signature: Signature, out: Int32Array, start: number): void {
  for (let word = 0; word < WORDS; word++) {
    let bits = 0;
    for (let bit = 0; bit < 32; bit++) bits |= (signature[32 * word + bit] >>> 31) << bit;
    out[start + word] = bits;
  }
}

function grown<T extends Int8Array | Uint8Array | Int32Array>(array: T, length: number): T {
  const larger = new (array.constructor as new (length: number) => T)(length);
  larger.set(array);
  return larger;
}

/** Every signature in memory, searched by its signs first and exactly after that. */
export class SignatureTable {
  size = 0;
  private ids = new Int32Array(0);
  private names = new Int32Array(0);
  private shelves = new Uint8Array(0);
  private signs = new Int32Array(0);
  private signatures = new Int8Array(0);
  private readonly shelfKeys: { game: string; sample: number }[] = [{ game: '', sample: 0 }];
  private highestId = 0;

  reserve(more: number): void {
    if (this.size + more <= this.ids.length) return;
    const capacity = Math.ceil((this.size + more) * 1.1);
    this.ids = grown(this.ids, capacity);
    this.names = grown(this.names, capacity);
    this.shelves = grown(this.shelves, capacity);
    this.signs = grown(this.signs, capacity * WORDS);
    this.signatures = grown(this.signatures, capacity * DIMENSIONS);
  }

  /** Applies log entries; each replaces whatever the table held for its id. */
  apply(entries: Iterable<Entry>): void {
    const { size, highestId } = this;
    const replaced = new Set<number>();
    for (const { id, game, sample, name, signature } of entries) {
      if (id <= highestId) replaced.add(id);
      if (!signature) continue;
      this.reserve(1);
      const row = this.size++;
      this.ids[row] = id;
      this.names[row] = name;
      this.shelves[row] = this.shelfOf(game, sample);
      this.signatures.set(signature, row * DIMENSIONS);
      writeSigns(signature, this.signs, row * WORDS);
      this.highestId = Math.max(this.highestId, id);
    }
    for (let row = 0; replaced.size > 0 && row < size; row++) {
      if (replaced.has(this.ids[row])) this.shelves[row] = REMOVED;
    }
  }

  /** The nearest `count` within the scope, best first. A `stride` looks at every nth row only. */
  search(signature: Signature, scope: SearchScope, count: number, stride: number = 1): Hit[] {
    const keep = Math.ceil(24 + 2 * count + Math.sqrt(this.size / stride));
    return this.rank(this.nearBySigns(signature, scope, keep, stride), signature, scope, count);
  }

  /** The nearest `count` of those that bear the name. */
  namesakes(name: number, signature: Signature, scope: SearchScope, count: number): Hit[] {
    const allowed = this.allowedShelves(scope);
    const rows: number[] = [];
    for (let row = this.names.indexOf(name); row >= 0; row = this.names.indexOf(name, row + 1)) {
      if (allowed[this.shelves[row]]) rows.push(row);
    }
    return this.rank(rows, signature, scope, count);
  }

  private shelfOf(game: string, sample: number): number {
    const shelf = this.shelfKeys.findIndex((key) => key.game === game && key.sample === sample);
    return shelf > REMOVED ? shelf : this.shelfKeys.push({ game, sample }) - 1;
  }

  private allowedShelves(scope: SearchScope): Uint8Array {
    return Uint8Array.from(this.shelfKeys, ({ game, sample }, shelf) =>
      Number(
        shelf !== REMOVED && (scope.includeSamples || !sample) && (scope.game ?? game) === game,
      ),
    );
  }

  /** At least the `keep` rows whose signs differ least from the signature's. */
  private nearBySigns(
    signature: Signature,
    scope: SearchScope,
    keep: number,
    stride: number,
  ): number[] {
    const { signs, shelves, size } = this;
    const allowed = this.allowedShelves(scope);
    const query = new Int32Array(WORDS);
    writeSigns(signature, query, 0);
    const [q0, q1, q2, q3] = query;
    const counts = new Int32Array(DIMENSIONS + 1);
    const rows: number[] = [];
    const gaps: number[] = [];
    let limit = DIMENSIONS;
    let held = 0;
    for (let row = 0; row < size; row += stride) {
      const at = row << 2;
      // Counts the differing bits of four words at once: in pairs, nibbles, then bytes.
      let a = signs[at] ^ q0;
      let b = signs[at + 1] ^ q1;
      let c = signs[at + 2] ^ q2;
      const d = signs[at + 3] ^ q3;
      a = (a - ((a >>> 1) & 0x55555555) + (d & 0x55555555)) | 0;
      b = (b - ((b >>> 1) & 0x55555555) + ((d >>> 1) & 0x55555555)) | 0;
      c = (c - ((c >>> 1) & 0x55555555)) | 0;
      a = ((a & 0x33333333) + ((a >>> 2) & 0x33333333)) | 0;
      b = ((b & 0x33333333) + ((b >>> 2) & 0x33333333)) | 0;
      c = ((c & 0x33333333) + ((c >>> 2) & 0x33333333)) | 0;
      a = (a + b) | 0;
      a = ((a & 0x0f0f0f0f) + ((a >>> 4) & 0x0f0f0f0f) + ((c + (c >>> 4)) & 0x0f0f0f0f)) | 0;
      const gap = Math.imul(a, 0x01010101) >>> 24;
      if (gap > limit || !allowed[shelves[row]]) continue;
      rows.push(row);
      gaps.push(gap);
      counts[gap]++;
      held++;
      while (held - counts[limit] >= keep) held -= counts[limit--];
    }
    return rows.filter((_, i) => gaps[i] <= limit);
  }

  private rank(rows: number[], signature: Signature, scope: SearchScope, count: number): Hit[] {
    const { signatures } = this;
    const hits: Hit[] = [];
    for (const row of rows) {
      let sum = 0;
      for (let i = 0, at = row * DIMENSIONS; i < DIMENSIONS; i += 2, at += 2) {
        sum = (sum + signature[i] * signatures[at] + signature[i + 1] * signatures[at + 1]) | 0;
      }
      const similarity = sum / SIGNATURE_LENGTH ** 2;
      if (hits.length === count && similarity <= hits[count - 1].similarity) continue;
      if (scope.exclude?.has(this.ids[row])) continue;
      let place = Math.min(hits.length, count - 1);
      for (; place > 0 && hits[place - 1].similarity < similarity; place--) {
        hits[place] = hits[place - 1];
      }
      hits[place] = { id: this.ids[row], similarity };
    }
    return hits;
  }
}
