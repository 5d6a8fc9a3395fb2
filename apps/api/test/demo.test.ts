import { describe, expect, test } from 'bun:test';
import { getSamplePage, getSamplePhoto, getSampleSheet } from '@tcscan/contracts/samples';
import { scanPhoto } from '@tcscan/contracts/scan';
import { FIXTURES, PRINTINGS } from '@tcscan/samples/catalog';
import { SAMPLE_SLABS } from '@tcscan/samples/scenes';
import { gradedSales, printings } from '../src/db/schema';
import { refusalOf, useTestServer } from './support/server';

describe('a demo', () => {
  const server = useTestServer({ demo: true, scanner: true });

  async function scanSample(printing?, copy = {}) {
    const user = await server.newUser();
    const response = await user.call(getSamplePhoto, {
      query: { printingId: printing?.id, ...copy },
    });
    return user.call(scanPhoto, { body: { photo: await response.blob() } });
  }

  test('names and prices a sample photo through the real recogniser', async () => {
    const [top] = (await scanSample(FIXTURES.tenDollar)).candidates;
    expect(top.confidence).toBeGreaterThanOrEqual(0.6);
    expect(top.card).toMatchObject({ printingId: FIXTURES.tenDollar.id, sample: true });
    expect(top.prices.find((price) => price.condition === 'NM').market).toBe(10);
  });

  test.each([
    [FIXTURES.stamped, { edition: '1st', language: 'it' }, '1st Edition'],
    [FIXTURES.editionLine, { edition: '1st', language: 'de' }, '1st Edition'],
    [FIXTURES.withVariants, { finish: 'reverse' }, 'Reverse Holofoil'],
    [FIXTURES.foilStar, { finish: 'foil' }, 'Holofoil'],
  ])('prices sample copy %# as the variant that it shows', async (printing, copy, variant) => {
    const { candidates, seen } = await scanSample(printing, copy);
    expect(seen).toMatchObject(copy);
    expect(candidates[0].card).toMatchObject({ printingId: printing.id, variant });
  });

  test('serves a slab and a binder page', async () => {
    expect((await scanSample(undefined, { slab: 'PSA' })).seen.slab).toEqual({
      company: 'PSA',
      ...SAMPLE_SLABS.PSA,
    });
    expect((await server.nobody.call(getSamplePage)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  test('opens the picker for identical twins', async () => {
    const { candidates, twinCount } = await scanSample(FIXTURES.manyTwins);
    expect(candidates[0].confidence).toBeWithin(0.3, 0.6);
    expect(twinCount).toBe(7);
  });

  test('names a double-faced card from its second face', async () => {
    const [top] = (await scanSample({ id: `${FIXTURES.doubleFaced.id}-back` })).candidates;
    expect(top.card.printingId).toBe(FIXTURES.doubleFaced.id);
  });

  test('serves a random photo and a sheet of nine cards, and refuses an unknown card', async () => {
    expect((await server.nobody.fetch('/samples/photo')).headers.get('content-type')).toBe(
      'image/jpeg',
    );
    const sheet = await (await server.nobody.call(getSampleSheet)).text();
    expect(sheet.match(/<img /g)).toHaveLength(9);
    expect((await server.nobody.fetch('/samples/photo?printingId=none')).status).toBe(404);
  });

  test('adds nothing on a restart, and tops prices up on a later day', async () => {
    const { db, services } = server;
    const sales = await db.$count(gradedSales);
    await services.sampleCatalog.load('2020-01-01');
    expect(await db.$count(gradedSales)).toBe(sales);

    const later = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
    await services.sampleCatalog.load(later);
    const [top] = (await scanSample(FIXTURES.tenDollar)).candidates;
    expect(top.prices[0]).toMatchObject({ condition: 'NM', market: 10, date: later });
    expect(await db.$count(gradedSales)).toBeGreaterThan(sales);
    expect(await db.$count(printings)).toBe(PRINTINGS.length);
  });
});

describe('an ordinary server', () => {
  const server = useTestServer();

  test('loads and serves no samples', async () => {
    await server.services.sampleCatalog.load();
    expect(await server.db.$count(printings)).toBe(0);
    expect((await refusalOf(server.nobody.call(getSamplePhoto))).code).toBe('not_found');
    expect((await refusalOf(server.nobody.call(getSamplePage))).code).toBe('not_found');
    expect((await refusalOf(server.nobody.call(getSampleSheet))).code).toBe('not_found');
  });
});
