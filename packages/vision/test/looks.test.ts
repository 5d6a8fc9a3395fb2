import { beforeAll, describe, expect, test } from 'bun:test';
import { FIXTURES, regularOf } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { photographSlab } from '@tcscan/samples/scenes';
import { mixedEffects, simulatePhoto } from '@tcscan/samples/simulate';
import sharp from 'sharp';
import { sampleCatalog } from '../../../bench/recognition/catalog';
import { cachedIndex } from '../../../bench/recognition/indexing';
import { Recognizer } from '../src/recognizer';

const SLOW = 300_000;
const { stamped, editionLine, withVariants, foilStar, japanese } = FIXTURES;
let recognizer;

beforeAll(async () => {
  const catalog = sampleCatalog();
  recognizer = await Recognizer.open(
    await cachedIndex(catalog),
    catalog.loadPicture,
    catalog.printings,
  );
}, SLOW);

const scan = (photo) => recognizer.recognize(photo, { includeSamples: true });
const scanPicture = async (picture, effects = {}) =>
  scan(await simulatePhoto(picture, { seed: 1, ...effects }));
const seenOn = async ({ id }, copy, effects?) =>
  (await scanPicture(await drawPicture(id, copy), effects)).seen;

describe('a clear photo shows', () => {
  test.each(['en', 'de', 'fr', 'it', 'es', 'pt', 'ja'])(
    'the language %s by its words alone',
    async (language) => {
      expect((await seenOn(stamped, { language })).language).toBe(language);
    },
  );

  test.each([
    ['a stamp', stamped, { edition: '1st', language: 'it' }],
    ['a bare place for the stamp', stamped, { edition: 'unlimited' }],
    ['a 1st Edition line', editionLine, { edition: '1st', language: 'en' }],
    ['a German 1st Edition line', editionLine, { edition: '1st', language: 'de' }],
    ['a limited edition', editionLine, { edition: 'limited' }],
    ['no edition line', editionLine, { edition: 'unlimited' }],
    ['a reverse holo', withVariants, { finish: 'reverse' }],
    ["Magic's star", foilStar, { finish: 'foil' }],
    ["Magic's dot", foilStar, { finish: 'normal', language: 'fr' }],
    ['a Japanese card', japanese, { language: 'ja' }],
  ])('%s', async (_, printing, copy) => {
    expect(await seenOn(printing, copy)).toMatchObject(copy);
  });

  test('no edition or finish on a card that has no mark of either', async () => {
    expect(await seenOn(withVariants, {})).toMatchObject({ edition: null, finish: null });
    expect(await seenOn(withVariants, { finish: 'foil' })).not.toMatchObject({ finish: 'reverse' });
  });

  test("the edition that a slab's label names", async () => {
    const photo = await photographSlab(FIXTURES.tenDollar, { company: 'PSA', edition: '1st' });
    expect((await scan(photo)).seen.edition).toBe('1st');
  });
});

describe('nothing is claimed', () => {
  test('of a stamp under a finger', async () => {
    const finger = { create: { width: 150, height: 140, channels: 3, background: '#d9a585' } };
    const picture = await sharp(await drawPicture(stamped.id, { edition: '1st' }))
      .composite([{ input: finger, left: 0, top: 420 }])
      .toBuffer();
    const { matches, seen } = await scanPicture(picture);
    expect([matches[0].printingId, seen.edition]).toEqual([stamped.id, null]);
  });

  test('of text that is blurred away', async () => {
    const picture = await drawPicture(editionLine.id, { language: 'de', edition: '1st' });
    const { matches, seen } = await scanPicture(picture, { blur: 6 });
    expect(matches[0].printingId).toBe(editionLine.id);
    expect(seen).toMatchObject({ language: null, edition: null });
  });
});

test(
  'at a card show, most facts are read and none is misread',
  async () => {
    const copies = [
      [stamped, { language: 'it', edition: '1st' }],
      [stamped, { language: 'fr', edition: 'unlimited' }],
      [editionLine, { language: 'de', edition: '1st' }],
      [withVariants, { language: 'es', finish: 'reverse' }],
      [withVariants, { language: 'en', finish: 'normal' }],
      [regularOf('riftbound', 0), { language: 'en', finish: 'normal' }],
    ];
    const tally = { read: 0, unread: 0, misread: [] };
    for (const [index, [printing, copy]] of [
      ...copies,
      ...copies,
      ...copies,
      ...copies,
    ].entries()) {
      const seen = await seenOn(printing, copy, { ...mixedEffects(index), seed: index, foil: 0 });
      for (const [fact, truth] of Object.entries(copy)) {
        if (seen[fact] && seen[fact] !== truth) tally.misread.push([index, seen[fact]]);
        else if (truth !== 'normal') tally[seen[fact] ? 'read' : 'unread']++;
      }
    }
    expect(tally.misread).toEqual([]);
    expect(tally.read / (tally.read + tally.unread)).toBeGreaterThanOrEqual(0.8);
  },
  SLOW,
);

test(
  'dark foils that mirror a lamp are recognised',
  async () => {
    const foils = ['magic', 'pokemon', 'yugioh', 'lorcana', 'one-piece', 'sorcery'].map((game) =>
      regularOf(game, 5),
    );
    const named = [];
    for (const [seed, { id }] of foils.entries()) {
      const { matches } = await scanPicture(await drawPicture(id), { seed, mirror: 0.8 });
      named.push(matches[0]?.printingId);
    }
    expect(named).toEqual(foils.map(({ id }) => id));
  },
  SLOW,
);
