import { DIMENSIONS, type Signature } from './projection';

// Signs are stored 32 rows to a word, one word for each dimension, so that every operation on a
// word compares 32 rows at once.

/** A query is compared only in its strongest dimensions, whose signs noise rarely flips. */
const COMPARED = 36;
/** Enough bits to count up to `COMPARED`. */
const COUNT_BITS = 6;
const COUNT_MASK = 2 ** COUNT_BITS - 1;
/** This many words of one dimension lie together, so that no cache line is read in vain. */
const LINE = 16;

const strongest = new Int32Array(DIMENSIONS);
/** Pairs of a dimension's offset and the query's sign in it, repeated in all 32 bits. */
const query = new Int32Array(2 * COMPARED);
const tally = new Int32Array(COMPARED + 1);
/** Each is a row and, in the lowest bits, how many of its signs differ. */
let finds = new Int32Array(0);

export function signWords(rows: number): number {
  return Math.ceil(rows / 32 / LINE) * LINE * DIMENSIONS;
}

/** Where the first dimension of the nth word of rows lies. */
function placeOf(word: number): number {
  return (Math.imul(word & -LINE, DIMENSIONS) + (word & (LINE - 1))) | 0;
}

export function writeSigns(signs: Int32Array, row: number, signature: Signature): void {
  const first = placeOf(row >> 5);
  for (let i = 0; i < DIMENSIONS; i++) signs[first + i * LINE] |= (signature[i] >>> 31) << row;
}

/** The bits that are set in at least two of the three. */
function carry(a: number, b: number, c: number): number {
  return (a & b) | ((a ^ b) & c);
}

/** One pass, with a limit that tightens as nearer rows turn up. */
function scan(signs: Int32Array, searched: Int32Array, keep: number, stride: number): number {
  let found = 0;
  let held = 0;
  let limit = COMPARED;
  for (let word = 0; word < searched.length; word += stride) {
    if (searched[word] === 0) continue;
    const at = placeOf(word);
    // 32 counters side by side. Each starts so high that it overflows just past the limit.
    const start = COUNT_MASK - limit;
    let ones = (start << 31) >> 31;
    let twos = (start << 30) >> 31;
    let fours = (start << 29) >> 31;
    let eights = (start << 28) >> 31;
    let sixteens = (start << 27) >> 31;
    let top = (start << 26) >> 31;
    let near = searched[word];
    for (let i = 0; i < 2 * COMPARED; i += 8) {
      const a = signs[(at + query[i]) | 0] ^ query[i + 1];
      const b = signs[(at + query[i + 2]) | 0] ^ query[i + 3];
      const c = signs[(at + query[i + 4]) | 0] ^ query[i + 5];
      const d = signs[(at + query[i + 6]) | 0] ^ query[i + 7];
      const first = carry(ones, a, b);
      ones ^= a ^ b;
      const second = carry(ones, c, d);
      ones ^= c ^ d;
      const toFours = carry(twos, first, second);
      twos ^= first ^ second;
      const toEights = fours & toFours;
      fours ^= toFours;
      const toSixteens = eights & toEights;
      eights ^= toEights;
      const toTop = sixteens & toSixteens;
      sixteens ^= toSixteens;
      near &= ~(top & toTop);
      top ^= toTop;
    }
    while (near !== 0) {
      const bit = 31 - Math.clz32(near);
      near ^= 1 << bit;
      const low = ((ones >> bit) & 1) + 2 * ((twos >> bit) & 1) + 4 * ((fours >> bit) & 1);
      const high = ((eights >> bit) & 1) + 2 * ((sixteens >> bit) & 1) + 4 * ((top >> bit) & 1);
      const count = 8 * high + low - start;
      if (count > limit) continue;
      finds[found++] = ((32 * word + bit) << COUNT_BITS) | count;
      tally[count]++;
      held++;
      while (held - tally[limit] >= keep) held -= tally[limit--];
    }
  }
  let kept = 0;
  for (let i = 0; i < found; i++) {
    if ((finds[i] & COUNT_MASK) <= limit) finds[kept++] = finds[i] >> COUNT_BITS;
  }
  return kept;
}

/**
 * At least the `keep` rows whose signs differ least from the signature's, valid until the next
 * call. `searched` has a bit set for each row to look at; `stride` skips words of them.
 */
export function nearBySigns(
  signs: Int32Array,
  signature: Signature,
  searched: Int32Array,
  keep: number,
  stride: number,
): Int32Array {
  for (let i = 0; i < DIMENSIONS; i++) strongest[i] = (-Math.abs(signature[i]) << 8) | i;
  strongest.sort();
  for (let i = 0; i < COMPARED; i++) {
    query[2 * i] = (strongest[i] & 255) * LINE;
    query[2 * i + 1] = signature[strongest[i] & 255] >> 31;
  }
  if (finds.length < 32 * searched.length) finds = new Int32Array(40 * searched.length);
  tally.fill(0);
  return finds.subarray(0, scan(signs, searched, keep, stride));
}
