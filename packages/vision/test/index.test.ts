import { Database } from 'bun:sqlite';
import { afterAll, beforeAll, describe, expect, setDefaultTimeout, test } from 'bun:test';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { sampleCatalog, spread } from '../../../bench/recognition/catalog';
import { describePicture } from '../src/describe';
import { seededRandom } from '../src/image/random';
import { IndexWriter } from '../src/index-writer';
import { DIMENSIONS } from '../src/index/projection';
import { SignatureTable } from '../src/index/signature-table';
import { databasePath, nameKey } from '../src/index/store';
import { Recognizer } from '../src/recognizer';

setDefaultTimeout(120_000);

const EVERYTHING = { includeSamples: true };
const catalog = sampleCatalog();
const artworks = [...Map.groupBy(catalog.entries, (entry) => entry.artworkKey).values()];
const cards = spread(artworks, 6).map(([entry]) => entry);
const descriptions = new Map();
const root = mkdtempSync(join(tmpdir(), 'tcscan-index-'));
const newDir = () => mkdtempSync(join(root, 'index-'));

beforeAll(async () => {
  for (const { id, pictureKey } of cards) {
    descriptions.set(id, await describePicture(await catalog.loadPicture(pictureKey)));
  }
});
afterAll(() => rmSync(root, { recursive: true }));

async function change(dir, added, removed = []) {
  const writer = await IndexWriter.open(dir);
  writer.remove(removed.map(({ id }) => id));
  for (const card of added) writer.add(card, descriptions.get(card.id));
  await writer.commit();
  writer.close();
  return dir;
}

async function idsIn(dir) {
  const writer = await IndexWriter.open(dir);
  writer.close();
  return [...writer.ids()];
}

function withDatabase(dir, work) {
  using db = new Database(databasePath(dir));
  return work(db);
}

const open = (dir) => Recognizer.open(dir, catalog.loadPicture, catalog.printings);

async function finds(recognizer, card, scope = EVERYTHING) {
  let found;
  const onFinding = ({ picture, evidence }) =>
    (found = evidence.chance > 0.5 && picture.reference.id);
  await recognizer.recognize(await catalog.loadPicture(card.pictureKey), scope, { onFinding });
  return found === card.id;
}

describe('changes', () => {
  test('a recognizer opened before the index exists follows it from its first picture', async () => {
    const dir = join(root, 'not yet');
    const recognizer = await open(dir);
    expect(await finds(recognizer, cards[0])).toBe(false);
    for (const card of cards) {
      await change(dir, [card]);
      await recognizer.refresh();
      expect(await finds(recognizer, card)).toBe(true);
    }
    expect(await finds(recognizer, cards[0])).toBe(true);
  });

  test('a few new pictures leave the others untouched', async () => {
    const dir = await change(newDir(), cards.slice(0, 5));
    const entries = () => withDatabase(dir, (db) => db.query('SELECT * FROM entries').all());
    const before = entries();
    await change(dir, [cards[5]]);
    expect(entries().slice(0, 5)).toEqual(before);
  });

  test('a removed picture is gone at once, and the others stay', async () => {
    const dir = await change(newDir(), cards.slice(0, 3));
    const recognizer = await open(dir);
    await change(dir, [], [cards[1]]);
    expect(await finds(recognizer, cards[1])).toBe(false);
    await recognizer.refresh();
    expect(await finds(recognizer, cards[1])).toBe(false);
    expect(await finds(recognizer, cards[2])).toBe(true);
    expect(await idsIn(dir)).toEqual([cards[0].id, cards[2].id]);
  });

  test('only uncommitted pictures are lost when the writer stops', async () => {
    const dir = await change(newDir(), [cards[0]]);
    const writer = await IndexWriter.open(dir);
    writer.add(cards[1], descriptions.get(cards[1].id));
    expect(writer.ids().size).toBe(2);
    writer.close();
    expect(await idsIn(dir)).toEqual([cards[0].id]);
  });

  test('a description of another length is refused', async () => {
    const writer = await IndexWriter.open(newDir());
    expect(() => writer.add(cards[0], new Uint8Array(10))).toThrow('wrong length');
    writer.close();
  });

  test('the scope picks a game, and samples only on request', async () => {
    const recognizer = await open(
      await change(newDir(), [cards[0], { ...cards[5], sample: true }]),
    );
    expect(await finds(recognizer, cards[0], { ...EVERYTHING, game: cards[0].game })).toBe(true);
    expect(await finds(recognizer, cards[0], { ...EVERYTHING, game: cards[5].game })).toBe(false);
    expect(await finds(recognizer, cards[5])).toBe(true);
    expect(await finds(recognizer, cards[5], { includeSamples: false })).toBe(false);
  });
});

describe('damage', () => {
  const sql = (statement) => (dir) => withDatabase(dir, (db) => db.run(statement));
  const flipThumbnailBit = (dir) => {
    const bytes = readFileSync(databasePath(dir));
    const at = bytes.indexOf(descriptions.get(cards[0].id).subarray(5000, 5040));
    expect(at).toBeGreaterThan(0);
    bytes[at] ^= 1;
    writeFileSync(databasePath(dir), bytes);
  };

  test.each([
    ['overwritten', (dir) => writeFileSync(databasePath(dir), 'not an index '.repeat(999))],
    ['cut short', (dir) => truncateSync(databasePath(dir), 20_000)],
    ['emptied', (dir) => truncateSync(databasePath(dir), 0)],
    ['of another format', sql('PRAGMA user_version = 999')],
    ['wrong in one bit of a thumbnail', flipThumbnailBit],
    ['wrong in a signature', sql('UPDATE entries SET signature = zeroblob(192)')],
    ['wrong in its projection', sql('UPDATE projection SET weights = zeroblob(64)')],
  ])('an index that is %s opens empty, and scans go on once it is refilled', async (_, damage) => {
    const dir = await change(newDir(), cards.slice(0, 2));
    damage(dir);
    const recognizer = await open(dir);
    expect(await finds(recognizer, cards[0])).toBe(false);
    expect(await idsIn(dir)).toEqual([]);
    await change(dir, cards.slice(0, 2));
    await recognizer.refresh();
    expect(await finds(recognizer, cards[0])).toBe(true);
  });

  test('a writer finds damage that no scan has met', async () => {
    const dir = await change(newDir(), cards.slice(0, 2));
    flipThumbnailBit(dir);
    expect(await idsIn(dir)).toEqual([]);
  });
});

test('a noisy signature finds its own row first, in a table of any size', () => {
  const finding = (size, seed) => {
    const random = seededRandom(seed);
    const noise = () => (random() + random() - 1) * 55;
    const entries = Array.from({ length: size }, (_, row) => ({
      ...{ id: row + 1, game: 'magic', sample: 0, name: row },
      signature: Int8Array.from({ length: DIMENSIONS }, noise),
    }));
    const table = new SignatureTable();
    table.apply(entries.slice(0, size >> 1));
    table.apply(entries.slice(size >> 1));
    for (const { id, signature } of [entries[0], entries[seed % size], entries.at(-1)]) {
      const query = signature.map((value) => value + noise() / 2);
      expect(table.search(query, EVERYTHING, 3)[0].id).toBe(id);
    }
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 3000 }), fc.nat(), finding), {
    seed: 1,
    numRuns: 25,
  });
});

test('names are the same whatever their case, punctuation or remark', () => {
  expect(nameKey('Monkey.D.Luffy (Parallel)')).toBe(nameKey('monkey d luffy'));
  expect(nameKey('ピカチュウ')).not.toBe(nameKey('ライチュウ'));
});
