import { describe, expect, test } from 'bun:test';
import { GRADING_COMPANIES } from '@tcscan/contracts/cards';
import { GAMES } from '@tcscan/contracts/games';
import sharp from 'sharp';
import { FACES, FIXTURES, PRINTINGS, samplePrices, sampleSales, twinsOf } from '../src/catalog';
import { drawPicture } from '../src/draw';

const DAY = '2026-03-01';
const pricesOf = (printing, day = DAY, days = 1) =>
  samplePrices(day, days).filter((price) => price.printingId === printing.id);

describe('the sample catalog', () => {
  test('has at least eight printings of every game, each with an id of its own', () => {
    for (const game of GAMES) {
      expect(PRINTINGS.filter((each) => each.game === game).length).toBeGreaterThanOrEqual(8);
    }
    expect(new Set(FACES.map((face) => face.id)).size).toBe(FACES.length);
  });

  test('gives one name to no two artworks, alternate art aside', () => {
    const artworks = new Set(PRINTINGS.filter((each) => !each.artNote).map((each) => each.artwork));
    expect(new Set([...artworks].map((artwork) => artwork.title)).size).toBe(artworks.size);
  });

  test.each([DAY, '2031-12-31'])('prices the ten-dollar card exactly on %s', (day) => {
    const [nearMint, lightlyPlayed] = pricesOf(FIXTURES.tenDollar, day);
    expect(nearMint).toMatchObject({ condition: 'NM', market: 10, date: day });
    expect(lightlyPlayed).toMatchObject({ condition: 'LP', market: 7 });
  });

  test('keeps the promises of its other fixtures', () => {
    expect(pricesOf(FIXTURES.nmOnly).map((price) => price.condition)).toEqual(['NM']);
    expect(pricesOf(FIXTURES.unpriced)).toEqual([]);
    expect(twinsOf(FIXTURES.tenDollar)).toHaveLength(1);
    expect(twinsOf(FIXTURES.manyTwins)).toHaveLength(7);
    const sales = sampleSales(DAY).filter((sale) => sale.printingId === FIXTURES.tenDollar.id);
    expect(new Set(sales.map((sale) => sale.company))).toEqual(new Set(GRADING_COMPANIES));
  });

  test('does not rewrite history when a later day is asked for', () => {
    const earlier = pricesOf(FIXTURES.withVariants);
    const later = pricesOf(FIXTURES.withVariants, '2026-03-05', 5);
    expect(later.filter((price) => price.date === DAY)).toEqual(earlier);
  });
});

describe('sample pictures', () => {
  const drawTwins = (printing) => Promise.all(twinsOf(printing).map(({ id }) => drawPicture(id)));

  test('are the same for identical twins and differ for a reprint', async () => {
    const [first, second] = await drawTwins(FIXTURES.identicalTwin);
    expect(Buffer.compare(first, second)).toBe(0);
    const [original, reprint] = await drawTwins(FIXTURES.twin);
    expect(Buffer.compare(original, reprint)).not.toBe(0);
  }, 60_000);

  test('include a landscape card and a second face', async () => {
    const landscape = await sharp(await drawPicture(FIXTURES.landscape.id)).metadata();
    expect(landscape).toMatchObject({ width: 880, height: 630 });
    const back = await sharp(await drawPicture(`${FIXTURES.doubleFaced.id}-back`)).metadata();
    expect(back).toMatchObject({ width: 630, height: 880 });
  }, 60_000);
});
