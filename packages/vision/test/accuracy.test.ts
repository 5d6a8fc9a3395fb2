import { beforeAll, describe, expect, test } from 'bun:test';
import { join } from 'node:path';
import { csvCatalog, sampleCatalog } from '../../../bench/recognition/catalog';
import { hasPicturedTwin, MEASURES, scanAll, tally } from '../../../bench/recognition/measures';
import {
  labelledPhotos,
  simulatedPhotos,
  specialSamplePhotos,
} from '../../../bench/recognition/photos';
import { recognizerOf } from '../../../bench/recognition/subjects';

const SLOW = 900_000;
const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

/** `limits` are the least share of a good measure, and the largest share of a bad one. */
function gate(load, limits) {
  let recognizer, photos, outcomes;
  beforeAll(async () => {
    const loaded = await load();
    [recognizer, photos] = [await recognizerOf(loaded.catalog), loaded.photos];
    outcomes = await scanAll(recognizer, photos);
  }, SLOW);

  test.each(Object.entries(limits))('%s keeps to %p', (name, limit) => {
    const { share } = tally(MEASURES[name], outcomes);
    if (MEASURES[name].bad) expect(share).toBeLessThanOrEqual(limit);
    else expect(share).toBeGreaterThanOrEqual(limit);
  });

  test(
    "a reprint's picture does not pass for the card's own missing one",
    async () => {
      const reprinted = await scanAll(
        recognizer,
        photos.filter(hasPicturedTwin),
        ({ exact }) => exact,
      );
      expect(reprinted.length).toBeGreaterThan(10);
      expect(tally(MEASURES.Misleading, reprinted).count).toBeLessThanOrEqual(1);
    },
    SLOW,
  );
}

describe('simulated photos of the sample catalog', () => {
  gate(
    async () => {
      const catalog = sampleCatalog();
      const photos = [
        ...(await simulatedPhotos(catalog, 4)),
        ...(await specialSamplePhotos(catalog, 3)),
      ];
      return { catalog, photos };
    },
    {
      ...{
        Card: 0.98,
        First: 0.93,
        Exact: 0.88,
        'In hand': 0.8,
        Language: 0.65,
        '1st edition': 0.65,
      },
      ...{ 'By print alone': 0.6, Rejected: 1, Misread: 0.02, Misleading: 0 },
    },
  );
});

if (REAL_DATA_DIR) {
  describe('real photos against the wide catalog', () => {
    const inData = (...paths) => paths.map((path) => join(REAL_DATA_DIR, path));
    gate(
      async () => ({
        catalog: await csvCatalog(
          ...inData('cards/catalog.csv', 'cards/more.csv', 'cards/unpictured.csv'),
        ),
        photos: await labelledPhotos(...inData('photos', 'photos-more')),
      }),
      {
        ...{ Card: 0.99, First: 0.95, Exact: 0.8, 'In hand': 0.7 },
        ...{ Language: 0.85, '1st edition': 0.85, 'Reverse holo': 0.7, 'By print alone': 0.6 },
        ...{ Rejected: 1, Misread: 0.02, Misleading: 0.01 },
      },
    );
  });
}
