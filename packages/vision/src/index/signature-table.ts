import { clamp } from '../image/linear';
import type { SearchScope } from '../types';
import { DIMENSIONS, type Signature, SIGNATURE_LENGTH } from './projection';
import { nearBySigns, signWords, writeSigns } from './signs';
import type { Entry } from './store';

export interface Hit {
  id: number;
  /** The cosine between the two signatures. */
  similarity: number;
}

/** The pictures of one game, either real or sample. */
interface Partition {
  game: string;
  sample: number;
}

const REMOVED = -1;
/** Signatures are held at four bits a value, in steps of this size. */
const STEP = 8;
const ROW_BYTES = DIMENSIONS / 2;

function coarsened(value: number): number {
  return clamp(Math.floor(value / STEP + 0.5), -7, 7);
}

function grown<T extends Int8Array | Int16Array | Int32Array>(array: T, length: number): T {
  const larger = new (array.constructor as new (length: number) => T)(length);
  larger.set(array);
  return larger;
}

/** Every signature in memory, searched by its signs first and by its values after that. */
export class SignatureTable {
  size = 0;
  private ids = new Int32Array(0);
  private names = new Int32Array(0);
  private partitionOfRow = new Int16Array(0);
  private signatures = new Int8Array(0);
  private signs = new Int32Array(0);
  private readonly partitions: Partition[] = [];
  /** For each scope searched so far, a bit for each row in it. */
  private readonly scopes = new Map<string, Int32Array>();
  private highestId = 0;

  reserve(more: number): void {
    if (this.size + more <= this.ids.length) return;
    const capacity = Math.ceil((this.size + more) * 1.1);
    this.ids = grown(this.ids, capacity);
    this.names = grown(this.names, capacity);
    this.partitionOfRow = grown(this.partitionOfRow, capacity);
    this.signatures = grown(this.signatures, capacity * ROW_BYTES);
    this.signs = grown(this.signs, signWords(capacity));
  }

  /** Applies log entries; each replaces whatever the table held for its id. */
  apply(entries: Iterable<Entry>): void {
    const { size, highestId } = this;
    const replaced = new Set<number>();
    for (const { id, game, sample, name, signature } of entries) {
      this.scopes.clear();
      if (id <= highestId) replaced.add(id);
      if (!signature) continue;
      this.reserve(1);
      const row = this.size++;
      this.ids[row] = id;
      this.names[row] = name;
      this.partitionOfRow[row] = this.partitionOf(game, sample);
      for (let i = 0, at = row * ROW_BYTES; i < DIMENSIONS; i += 2, at++) {
        this.signatures[at] = (coarsened(signature[i]) << 4) | (coarsened(signature[i + 1]) & 15);
      }
      writeSigns(this.signs, row, signature);
      this.highestId = Math.max(this.highestId, id);
    }
    for (let row = 0; replaced.size > 0 && row < size; row++) {
      if (replaced.has(this.ids[row])) this.partitionOfRow[row] = REMOVED;
    }
  }

  /** The nearest `count` within the scope, best first. A `stride` of n looks at one row in n. */
  search(signature: Signature, scope: SearchScope, count: number, stride: number = 1): Hit[] {
    const keep = Math.ceil(count + Math.sqrt(this.size / stride) / 2);
    const rows = nearBySigns(this.signs, signature, this.rowsIn(scope), keep, stride);
    return this.rank(rows, signature, scope, count);
  }

  /** The nearest `count` of those that bear the name. */
  namesakes(name: number, signature: Signature, scope: SearchScope, count: number): Hit[] {
    const searched = this.rowsIn(scope);
    const rows: number[] = [];
    for (let row = this.names.indexOf(name); row >= 0; row = this.names.indexOf(name, row + 1)) {
      if (searched[row >> 5] & (1 << row)) rows.push(row);
    }
    return this.rank(Int32Array.from(rows), signature, scope, count);
  }

  private partitionOf(game: string, sample: number): number {
    const known = this.partitions.findIndex(
      (partition) => partition.game === game && partition.sample === sample,
    );
    return known >= 0 ? known : this.partitions.push({ game, sample }) - 1;
  }

  private rowsIn(scope: SearchScope): Int32Array {
    const open = this.partitions.map(
      ({ game, sample }) => (scope.includeSamples || !sample) && (scope.game ?? game) === game,
    );
    const known = this.scopes.get(open.join());
    if (known) return known;
    const rows = new Int32Array(Math.ceil(this.size / 32));
    for (let row = 0; row < this.size; row++) {
      if (open[this.partitionOfRow[row]]) rows[row >> 5] |= 1 << row;
    }
    this.scopes.set(open.join(), rows);
    return rows;
  }

  private rank(rows: Int32Array, signature: Signature, scope: SearchScope, count: number): Hit[] {
    const { signatures } = this;
    const hits: Hit[] = [];
    for (let n = 0; n < rows.length; n++) {
      let sum = 0;
      for (let i = 0, at = rows[n] * ROW_BYTES; i < DIMENSIONS; i += 2, at++) {
        const pair = signatures[at];
        const first = Math.imul(signature[i], pair >> 4);
        sum = (sum + first + Math.imul(signature[i + 1], (pair << 28) >> 28)) | 0;
      }
      const similarity = (STEP * sum) / SIGNATURE_LENGTH ** 2;
      const id = this.ids[rows[n]];
      if (hits.length === count && similarity <= hits[count - 1].similarity) continue;
      if (scope.exclude?.has(id)) continue;
      let place = Math.min(hits.length, count - 1);
      for (; place > 0 && hits[place - 1].similarity < similarity; place--) {
        hits[place] = hits[place - 1];
      }
      hits[place] = { id, similarity };
    }
    return hits;
  }
}
