import { describe, expect, setDefaultTimeout, test } from 'bun:test';
import { FIXTURES, PRINTINGS, twinsOf } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import { withWatermark } from '@tcscan/samples/simulate';
import sharp from 'sharp';
import { MemoryCatalog } from '../../../bench/recognition/memory-catalog';
import { decodePhoto } from '../src/decode';
import { workingLayersOf } from '../src/image/layers';
import { boxPose, quarterTurned, upsideDown } from '../src/image/pose';
import { contestOfArtwork } from '../src/printing/priors';
import { weighPictures } from '../src/printing/weigh-pictures';
import { printCeiling, weighPrint } from '../src/printing/weigh-print';

setDefaultTimeout(120_000);

const SHOWN_AT_ONCE = 0.6;
const TABLE = 60;
let lastId = 0;

function twinOf({ game = 'pokemon', setCode, number }, picture, artNote = '') {
  const id = ++lastId;
  return { id, pictureKey: String(id), game, setCode, number, artNote, picture };
}

async function drawn(printing) {
  return twinOf(printing, await drawPicture(printing.id));
}

/** The artwork of `printing` with the bottom of `other`: one more printing of it. */
async function reprinted(printing, other) {
  const picture = await drawPicture(printing.id);
  const { width, height } = await sharp(picture).metadata();
  const footer = { left: 0, top: Math.round(height * 0.915), width, height: 60 };
  const input = await sharp(await drawPicture(other.id))
    .extract(footer)
    .toBuffer();
  const { left, top } = footer;
  return twinOf(other, await sharp(picture).composite([{ input, left, top }]).toBuffer());
}

function overlaid(picture, shapes) {
  const input = Buffer.from(`<svg width="630" height="630">${shapes}</svg>`);
  return sharp(picture)
    .composite([{ input, left: 0, top: 0 }])
    .toBuffer();
}

/** Ranks `twins` for a dim, soft photo of `picture`, whose outline is known only roughly. */
async function rank(picture, twins, blur = 0.8) {
  const { width, height } = await sharp(picture).metadata();
  const bytes = await sharp(picture)
    .extend({ top: TABLE, bottom: TABLE, left: TABLE, right: TABLE, background: '#776655' })
    .linear(0.7, 20)
    .blur(blur)
    .jpeg({ quality: 75 })
    .toBuffer();
  const image = await decodePhoto(bytes);
  const outline = boxPose(TABLE + 5, TABLE - 6, width - 4, height + 9);
  const pose = width > height ? upsideDown(quarterTurned(outline)) : outline;
  const { printings } = new MemoryCatalog(
    twins.map((twin) => ({ ...twin, id: String(twin.id), name: 'Twin', pictureIds: [twin.id] })),
  );
  const contest = contestOfArtwork(printings, printings);
  weighPrint(contest, image, boxPose(TABLE, TABLE, width, height));
  await weighPictures(contest, {
    image,
    photo: workingLayersOf(image),
    pose,
    twins,
    loadPicture: async (key) => twins.find(({ pictureKey }) => pictureKey === key).picture,
  });
  return contest.standings().map(({ contender, chance }) => ({
    id: +contender.printing.id,
    probability: Math.min(chance, printCeiling(contest)),
  }));
}

function expectDecided([top], twin) {
  expect(top.id).toBe(twin.id);
  expect(top.probability).toBeGreaterThanOrEqual(SHOWN_AT_ONCE);
}

function expectAsked([top]) {
  expect(top.probability).toBeLessThan(SHOWN_AT_ONCE);
}

const pair = () => Promise.all(twinsOf(FIXTURES.twin).map(drawn));
const stablemates = PRINTINGS.filter(
  ({ game, artwork }) => game === FIXTURES.twin.game && artwork !== FIXTURES.twin.artwork,
);

describe('twins that differ in symbol and number', () => {
  const reprints = PRINTINGS.filter((printing) => {
    const [, reprint] = twinsOf(printing);
    return printing === reprint && reprint.numbered && reprint.pictured;
  });

  test.each(reprints.map((each) => [each.game, each]))('are decided in %s', async (_, printing) => {
    const twins = await Promise.all(twinsOf(printing).map(drawn));
    for (const twin of twins) expectDecided(await rank(twin.picture, twins), twin);
  });

  test('are decided by their pictures alone, on a landscape card', async () => {
    const original = { ...(await drawn(FIXTURES.landscape)), number: '' };
    const [, { picture }] = await pair();
    const input = await sharp(picture)
      .extract({ left: 20, top: 815, width: 260, height: 45 })
      .toBuffer();
    const reprint = twinOf(
      { setCode: 'OTHER', number: '' },
      await sharp(original.picture)
        .composite([{ input, left: 20, top: 565 }])
        .toBuffer(),
    );
    for (const twin of [original, reprint]) {
      expectDecided(await rank(twin.picture, [original, reprint]), twin);
    }
  });

  test('are decided when the right picture is the smaller, cropped and watermarked one', async () => {
    const [rival, printed] = await pair();
    const worse = await sharp(await withWatermark(printed.picture))
      .extract({ left: 8, top: 10, width: 616, height: 864 })
      .resize({ height: 520 })
      .toBuffer();
    const right = twinOf(printed, worse);
    expectDecided(await rank(printed.picture, [rival, right]), right);
  });

  test('are decided among more than the picker holds', async () => {
    const others = await Promise.all(stablemates.map((other) => reprinted(FIXTURES.twin, other)));
    const twins = [...(await pair()), ...others];
    const ranked = await rank(twins.at(-1).picture, twins);
    expect(twins.length).toBeGreaterThan(5);
    expectDecided(ranked, twins.at(-1));
    expect(new Set(ranked.map(({ id }) => id)).size).toBe(twins.length);
  });

  test('are asked about when the photo is too blurred to read', async () => {
    const twins = await pair();
    expectAsked(await rank(twins[1].picture, twins, 9));
  });

  test('are asked about when the card is a printing that the catalog lacks', async () => {
    const twins = await pair();
    for (const other of stablemates) {
      expectAsked(await rank((await reprinted(FIXTURES.twin, other)).picture, twins));
    }
  });

  test('are all offered, undecided, when a picture is damaged and the number unreadable', async () => {
    const [right, rival] = await pair();
    const damaged = twinOf(rival, new Uint8Array([1, 2, 3]));
    const ranked = await rank(right.picture, [damaged, right], 9);
    expect(ranked).toHaveLength(2);
    expectAsked(ranked);
  });
});

describe('twins with one set and number', () => {
  test('share the chance when their pictures are the same', async () => {
    const twins = await Promise.all(twinsOf(FIXTURES.manyTwins).map(drawn));
    const ranked = await rank(twins[0].picture, twins);
    expect(ranked).toHaveLength(twins.length);
    for (const { probability } of ranked) expect(probability).toBeCloseTo(1 / twins.length, 1);
  });

  test('are decided by a stamp that the photo shows', async () => {
    const plain = await drawn(FIXTURES.twin);
    const stamp = `<circle cx="130" cy="380" r="42" fill="#fff" stroke="#000" stroke-width="5"/>
      <path d="M130 345l20 63-53-39h66l-53 39z"/>`;
    const stamped = twinOf(plain, await overlaid(plain.picture, stamp), 'Prerelease');
    expectDecided(await rank(stamped.picture, [plain, stamped]), stamped);
    expectDecided(await rank(plain.picture, [stamped, plain]), plain);
  });

  test.each(['Cosmos Holo', 'Jumbo', 'Poke Ball Pattern'])(
    "are the set's own rather than the %s, even if its picture is the closer",
    async (note) => {
      const { picture, ...plain } = await drawn(FIXTURES.twin);
      const sparkle = await overlaid(
        picture,
        '<path d="M130 345l20 63-53-39h66l-53 39z" fill="#fff"/>',
      );
      const twins = [twinOf(plain, sparkle, note), twinOf(plain, picture)];
      expectDecided(await rank(sparkle, twins), twins[1]);
    },
  );

  test('are ordered by the colour of the border', async () => {
    const { picture } = await drawn(FIXTURES.twin);
    const face = await sharp(picture)
      .extract({ left: 24, top: 24, width: 582, height: 832 })
      .toBuffer();
    const twins = await Promise.all(
      ['#000000', '#ffffff'].map(async (background) => {
        const border = { top: 24, bottom: 24, left: 24, right: 24, background };
        return twinOf(FIXTURES.twin, await sharp(face).extend(border).toBuffer());
      }),
    );
    for (const twin of twins) {
      const ranked = await rank(twin.picture, twins);
      expect(ranked[0].id).toBe(twin.id);
    }
  });
});
