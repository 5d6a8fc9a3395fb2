import { beforeAll, describe, expect, test } from 'bun:test';
import { join } from 'node:path';
import { csvCatalog, sampleCatalog } from '../../../bench/recognition/catalog';
import { cachedIndex } from '../../../bench/recognition/indexing';
import {
  CONFIDENT_WITHOUT_ARTWORK,
  MEASURES,
  scanAll,
  tally,
} from '../../../bench/recognition/measures';
import { labelledPhotos, simulatedPhotos } from '../../../bench/recognition/photos';
import { Recognizer } from '../src/recognizer';

const SLOW = 900_000;
const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

/** Declares the gates of one photo set, and returns a way to scan it again. */
function gate(load, leastShares, mostConfidentlyWrong) {
  let scan, outcomes;
  beforeAll(async () => {
    const { catalog, photos } = await load();
    const recognizer = await Recognizer.open(await cachedIndex(catalog), catalog.loadPicture);
    scan = (leaveOut) => scanAll(recognizer, catalog, photos, leaveOut);
    outcomes = await scan(false);
  }, SLOW);

  test.each(Object.entries(leastShares))('%s reaches %p', (name, least) => {
    expect(tally(MEASURES[name], outcomes).share).toBeGreaterThanOrEqual(least);
  });

  test(`at most ${mostConfidentlyWrong} photos are confidently wrong`, () => {
    expect(tally(MEASURES['Confidently wrong'], outcomes).count).toBeLessThanOrEqual(
      mostConfidentlyWrong,
    );
  });

  return (leaveOut) => scan(leaveOut);
}

describe('simulated photos of the sample catalog', () => {
  gate(
    async () => {
      const catalog = sampleCatalog();
      return { catalog, photos: await simulatedPhotos(catalog, 4) };
    },
    { Card: 0.98, Printing: 0.88, Offered: 0.98, Direct: 0.92, Rejected: 0.95 },
    0,
  );
});

if (REAL_DATA_DIR) {
  describe('real photos', () => {
    const scan = gate(
      async () => ({
        catalog: await csvCatalog(join(REAL_DATA_DIR, 'cards/catalog.csv')),
        photos: await labelledPhotos(join(REAL_DATA_DIR, 'photos')),
      }),
      { Card: 0.98, Printing: 0.88, Offered: 0.98, Direct: 0.92, Rejected: 0.95 },
      1,
    );

    test(
      'at most 1% are confident when their own artwork is left out',
      async () => {
        expect(tally(CONFIDENT_WITHOUT_ARTWORK, await scan(true)).share).toBeLessThanOrEqual(0.01);
      },
      SLOW,
    );
  });
}
