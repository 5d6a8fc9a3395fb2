import { afterAll, beforeAll, describe, expect, setDefaultTimeout, spyOn, test } from 'bun:test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FIXTURES, twinsOf } from '@tcscan/samples/catalog';
import { HOLDERS, simulatePhoto } from '@tcscan/samples/simulate';
import sharp from 'sharp';
import { sampleCatalog } from '../../../bench/recognition/catalog';
import { cachedIndex, fillIndex } from '../../../bench/recognition/indexing';
import { MemoryCatalog } from '../../../bench/recognition/memory-catalog';
import { decodePhoto, UnreadablePhoto } from '../src/decode';
import { alignToPicture, findCard } from '../src/locate';
import { Recognizer } from '../src/recognizer';

setDefaultTimeout(300_000);

const SHOWN_AT_ONCE = 0.6;
const PICKER = 0.3;
const catalog = sampleCatalog();
const card = FIXTURES.tenDollar;
const neighbour = FIXTURES.withVariants;
let recognizer;

beforeAll(async () => {
  recognizer = await Recognizer.open(
    await cachedIndex(catalog),
    catalog.loadPicture,
    catalog.printings,
  );
});

const idOf = ({ id }) => catalog.entries.find(({ pictureKey }) => pictureKey === id).id;
const pictureOf = ({ id }) => catalog.loadPrinted(id);
const photoOf = async (printing, effects) =>
  simulatePhoto(await pictureOf(printing), { seed: 1, width: 720, ...effects });
const scan = (photo, ...absent) =>
  recognizer.recognize(photo, { includeSamples: true, exclude: new Set(absent.map(idOf)) });
const confidenceOf = ({ matches }) => matches[0]?.confidence ?? 0;

function expectShown(result, printing) {
  expect(result.matches[0]?.printingId).toBe(printing.id);
  expect(confidenceOf(result)).toBeGreaterThanOrEqual(SHOWN_AT_ONCE);
  expect(result.failure).toBeNull();
}

function expectNoOther(result, printing) {
  if (confidenceOf(result) >= SHOWN_AT_ONCE) expectShown(result, printing);
}

function expectPicker(result) {
  expect(confidenceOf(result)).toBeGreaterThanOrEqual(PICKER);
  expect(confidenceOf(result)).toBeLessThan(SHOWN_AT_ONCE);
}

describe('however the card is held', () => {
  // The pixels stay upright, so every tag but the first is a wrong one: turned, mirrored or both.
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %d', async (orientation) => {
    const tagged = sharp(await photoOf(card)).withMetadata({ orientation });
    expectShown(await scan(await tagged.toBuffer()), card);
  });

  test.each([35, 90, 180, 235])('turned by %d degrees', async (rotation) => {
    expectShown(await scan(await photoOf(card, { rotation, fill: 0.55 })), card);
  });

  test.each([0, 90, 180])('a landscape card turned by %d degrees', async (rotation) => {
    expectShown(await scan(await photoOf(FIXTURES.landscape, { rotation })), FIXTURES.landscape);
  });

  test.each(HOLDERS)('holder: %s', async (holder) => {
    expectShown(await scan(await photoOf(card, { holder, fill: 0.55, table: 'busy' })), card);
  });

  test.each([
    ['far away', { fill: 0.2 }],
    ['too near to fit', { fill: 1.12 }],
    ['from a low angle', { tilt: 40 }],
    ['between fingers', { fingers: 3, table: 'busy' }],
    ['foil in poor light', { foil: 0.8, darkness: 0.5, noise: 0.5 }],
  ])('%s', async (_, effects) => {
    expectShown(await scan(await photoOf(card, effects)), card);
  });

  test('a bare scan, also in grey', async () => {
    const picture = await pictureOf(card);
    expectShown(await scan(picture), card);
    expectShown(await scan(await sharp(picture).toColourspace('b-w').png().toBuffer()), card);
  });
});

describe('which card', () => {
  test('a card without the SAMPLE watermark of its reference', async () => {
    expectShown(await scan(await photoOf(FIXTURES.unpriced)), FIXTURES.unpriced);
  });

  test('the second face of a double-faced card', async () => {
    const back = { id: `${FIXTURES.doubleFaced.id}-back` };
    expectShown(await scan(await photoOf(back)), FIXTURES.doubleFaced);
  });

  test('an alternate artwork is a card of its own', async () => {
    const { alternateArt } = FIXTURES;
    const photo = await photoOf(alternateArt);
    expectShown(await scan(photo), alternateArt);
    expectNoOther(await scan(photo, alternateArt), alternateArt);
  });

  test('the most central of several, and never a neighbour in its place', async () => {
    const otherCards = Array(4).fill(await pictureOf(neighbour));
    const photo = await photoOf(card, { otherCards, fill: 0.28, glare: 0.4 });
    expectShown(await scan(photo), card);
    expectNoOther(await scan(photo, card), card);
  });

  test('seven printings of one picture open the picker with five of them', async () => {
    const result = await scan(await photoOf(FIXTURES.manyTwins));
    expectPicker(result);
    expect(result.matches).toHaveLength(5);
    expect(result.twinCount).toBe(7);
  });

  test.each([1, 2, 3, 4])(
    'heavy glare gives the card or no confident answer (%d)',
    async (seed) => {
      const result = await scan(await photoOf(card, { seed, glare: 1, holder: 'sleeve' }));
      expectNoOther(result, card);
    },
  );
});

describe('by its print', () => {
  const sharply = { width: 960, fill: 0.75 };
  const { unpicturedReprint, unpictured } = FIXTURES;

  test('a reprint without a picture is told from the printing that has one', async () => {
    const result = await scan(await photoOf(unpicturedReprint, sharply));
    expectShown(result, unpicturedReprint);
    expect(result.seen.number).toBe('019/160');
    expect(result.matches).toHaveLength(1);
  });

  test('that reprint stays a twin while the number cannot be read', async () => {
    const result = await scan(
      await sharp(await photoOf(unpicturedReprint))
        .blur(4)
        .toBuffer(),
    );
    expectPicker(result);
    expect(result.matches.map(({ printingId }) => printingId)).toContain(unpicturedReprint.id);
    expect(result.seen.number).toBeNull();
    expect(result.difference.top).toBeGreaterThan(0.9);
  });

  test.each([0, 180])(
    'a card without any picture is named, turned by %d degrees',
    async (rotation) => {
      expectShown(await scan(await photoOf(unpictured, { ...sharply, rotation })), unpictured);
    },
  );

  test('and so it is before the first picture has arrived', async () => {
    const bare = await Recognizer.open(
      join(tmpdir(), 'tcscan-no-index'),
      catalog.loadPicture,
      catalog.printings,
    );
    expectShown(
      await bare.recognize(await photoOf(unpictured, sharply), { includeSamples: true }),
      unpictured,
    );
  });

  test('its name leads to a picture that the look-up misses', async () => {
    const { table } = recognizer.index;
    const search = table.search.bind(table);
    const missing = spyOn(table, 'search').mockImplementation((signature, scope, ...rest) =>
      search(signature, { ...scope, exclude: new Set([idOf(card)]) }, ...rest),
    );
    let found;
    const onFinding = ({ picture }) => (found = picture.reference.id);
    const photo = await photoOf(card, { width: 1100 });
    const result = await recognizer
      .recognize(photo, { includeSamples: true }, { onFinding })
      .finally(() => missing.mockRestore());
    expect(found).toBe(idOf(card));
    expectShown(result, card);
  });

  test("a run's set settles doubt, and does not overrule a number that was read", async () => {
    const inSet = (photo, { setCode }) =>
      recognizer.recognize(photo, { includeSamples: true }, { hints: { setCode } });
    const unnumbered = twinsOf(FIXTURES.manyTwins)[3];
    expectShown(await inSet(await photoOf(unnumbered), unnumbered), unnumbered);
    const [original, reprint] = twinsOf(FIXTURES.twin);
    expectShown(await inSet(await photoOf(original, sharply), reprint), original);
  });
});

describe('near-blank cards', () => {
  const ENERGIES = [
    ['#d8352a', 'M200 290l50 110h-100z'],
    ['#e8862a', 'M160 320h80v80h-80z'],
    ['#2a7fd8', 'M200 300l45 60l-45 60l-45-60z'],
    ['#3aa845', 'M150 345h100v30h-100zM185 310h30v100h-30z'],
  ];
  const energy = ([colour, symbol], border = '#111') =>
    sharp(
      Buffer.from(`<svg width="400" height="560"><rect width="400" height="560" fill="${border}"/>
        <rect x="20" y="20" width="360" height="520" fill="${colour}"/>
        <path d="M40 40h320v40h-320zM200 100l40 200l120 200l-160-50l-160 50l120-200z" fill="#fff"/>
        <circle cx="200" cy="360" r="95" fill="${colour}"/><path d="${symbol}"/></svg>`),
    )
      .png()
      .toBuffer();
  const dir = mkdtempSync(join(tmpdir(), 'tcscan-blank-'));
  let blanks;

  beforeAll(async () => {
    const loadPicture = (key) => energy(ENERGIES[key]);
    const entries = ENERGIES.map((_, at) => ({
      ...catalog.entries[0],
      ...{ id: at + 1, pictureKey: String(at), name: `Energy ${at}` },
    }));
    await fillIndex(dir, { loadPicture }, entries);
    blanks = await Recognizer.open(
      dir,
      loadPicture,
      new MemoryCatalog(
        entries.map((entry) => ({ ...entry, id: entry.name, pictureIds: [entry.id] })),
      ),
    );
  });
  afterAll(() => rmSync(dir, { recursive: true }));

  test.each([1, 2, 3, 4])('energy %d is found, and no other passes for it', async (id) => {
    const photo = await simulatePhoto(await energy(ENERGIES[id - 1]), { seed: id, width: 720 });
    expect((await blanks.recognize(photo, { includeSamples: true })).matches[0].printingId).toBe(
      `Energy ${id - 1}`,
    );
    const without = await blanks.recognize(photo, { includeSamples: true, exclude: new Set([id]) });
    expect(confidenceOf(without)).toBeLessThan(SHOWN_AT_ONCE);
  });

  test('a white border where the catalog has a black one opens the picker', async () => {
    const photo = await simulatePhoto(await energy(ENERGIES[0], '#fff'), { seed: 1, width: 720 });
    expectPicker(await blanks.recognize(photo, { includeSamples: true }));
  });
});

describe('a failure gives its reason', () => {
  test.each([
    ['unknown-card', (photo) => photo],
    ['blurred', (photo) => photo.blur(7)],
    ['dark', (photo) => photo.linear(0.15, 0)],
    ['glare', (photo) => photo.linear(2.2, 40)],
  ])('%s', async (reason, spoil) => {
    const photo = await spoil(sharp(await photoOf(card))).toBuffer();
    const result = await recognizer.recognize(photo, { includeSamples: true, game: 'digimon' });
    expect(result).toMatchObject({ matches: [], twinCount: 0, corners: null, failure: reason });
  });

  test.each(['plain', 'wood', 'busy'])('no card on a %s table', async (table) => {
    expect((await scan(await simulatePhoto(null, { seed: 1, table }))).failure).toBe('no-card');
  });

  test.each([
    [1, 1],
    [3, 1500],
    [1500, 9],
    [40, 40],
  ])('no card in %d by %d pixels', async (width, height) => {
    const blank = sharp({ create: { width, height, channels: 3, background: '#999' } });
    expect((await scan(await blank.png().toBuffer())).failure).toBe('no-card');
  });

  test('what is not a photo is refused', async () => {
    await expect(scan(Buffer.from('a shopping list'))).rejects.toBeInstanceOf(UnreadablePhoto);
  });
});

describe.each([
  ['an upright card', card],
  ['a landscape card', FIXTURES.landscape],
])('the corners of %s', (_, printing) => {
  test('start at its printed top left, whoever finds them', async () => {
    const picture = await pictureOf(printing);
    const { width, height } = await sharp(picture).metadata();
    const margins = { top: 150, bottom: 90, left: 120, right: 200, background: '#8a7a66' };
    const photo = await sharp(picture).extend(margins).toBuffer();
    const image = await decodePhoto(photo);
    const [left, top, right, bottom] = [120, 150, 120 + width, 150 + height];
    const expected = [left, top, right, top, right, bottom, left, bottom];
    const worstGap = (found, wanted) => Math.max(...found.map((v, i) => Math.abs(v - wanted[i])));
    const ascending = (values) => values.toSorted((a, b) => a - b);

    expect(worstGap((await scan(photo)).corners.flat(), expected)).toBeLessThan(12);
    expect(worstGap((await alignToPicture(image, picture)).flat(), expected)).toBeLessThan(12);
    const outline = findCard(image)[0].corners.flat();
    expect(worstGap(ascending(outline), ascending(expected))).toBeLessThan(0.05 * width);
  });
});
