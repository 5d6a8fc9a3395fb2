import { describe, expect, test } from 'bun:test';
import { addDays, formatISO, parseISO } from 'date-fns';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { gradedSales, pictures, prices } from '../src/db/schema';
import { rowsAsJson, selectionOf } from '../src/services/catalog/json-rows';
import { numberKeyOf } from '../src/services/catalog/keys';
import { readPicture } from '../src/services/catalog/picture-files';
import { given } from '../src/services/catalog/write/batches';
import { plainPicture } from './support/photos';
import { useTestServer } from './support/server';

const server = useTestServer();
const writer = () => server.services.catalogWriter;
const variantsOf = async (id) => (await server.services.cards.variantsOf([id])).get(id);

async function newPrinting() {
  const id = crypto.randomUUID();
  await writer().printings([{ id, game: 'pokemon', name: 'Mossling' }], { sample: false });
  return id;
}

const price = (printingId, variant, market, date) => ({
  printingId,
  variant,
  condition: 'NM',
  market,
  low: null,
  date,
});

describe('collector numbers', () => {
  test.each([
    ['44', '044', '44/167', '#044 / 167', '４４'],
    ['TG01', 'tg1', 'TG01/TG30'],
    ['OP01-001', 'op01 001', 'OP1-1'],
    ['309*', '309*/298'],
    ['WTR001', 'WTR001 // WTR003'],
  ])('%s is spelled in several ways', (...spellings) => {
    expect(new Set(spellings.map(numberKeyOf)).size).toBe(1);
  });

  test('prefixes and suffixes tell cards apart', () => {
    const numbers = ['12', 'H12', '12a', '12*', '12★', 'TG12', 'OP01-002', 'OP12', '1-2'];
    numbers.push('UA01BT/CGH-1-001', 'UA01BT/CGH-1-002');
    expect(new Set(numbers.map(numberKeyOf)).size).toBe(numbers.length);
  });
});

test('the one card of an unpriced printing becomes its plainest variant', async () => {
  const id = await newPrinting();
  const [{ card }] = await variantsOf(id);
  await writer().prices([price(id, '1st Edition', 900, null), price(id, 'Unlimited', 150, null)]);
  await writer().prices([price(id, 'UNLIMITED', 160, null)]);
  expect(await variantsOf(id)).toMatchObject([
    { card: { id: card.id, variant: 'Unlimited' }, prices: [{ market: 1.6, date: null }] },
    { card: { variant: '1st Edition' }, prices: [{ market: 9 }] },
  ]);
});

test('the current price and the price a month ago hold in whatever order days arrive', async () => {
  const dateOf = (day) =>
    formatISO(addDays(parseISO('2025-01-20'), day), { representation: 'date' });
  const days = fc.uniqueArray(fc.integer({ min: 0, max: 50 }), { minLength: 6, maxLength: 14 });
  const holds = fc.asyncProperty(days, fc.boolean(), async (order, together) => {
    const id = await newPrinting();
    const rows = order.map((day) => price(id, 'Normal', 100 + day, dateOf(day)));
    for (const batch of together ? [rows] : rows.map((row) => [row])) await writer().prices(batch);

    const last = Math.max(...order);
    const monthAgo = order.filter((day) => day <= last - 30 && day >= last - 36);
    const [{ card }] = await variantsOf(id);
    expect(await server.db.select().from(prices).where(eq(prices.cardId, card.id))).toMatchObject([
      {
        market: 100 + last,
        date: dateOf(last),
        marketMonthAgo: monthAgo.length > 0 ? 100 + Math.max(...monthAgo) : null,
      },
    ]);
  });
  await fc.assert(holds, { seed: 7, numRuns: 25 });
});

test('equal sales in one load are separate, and a repeated load adds none', async () => {
  const printingId = await newPrinting();
  const sale = { printingId, variant: null, company: 'PSA', grade: 9, soldPrice: 500 };
  const sales = [1, 1, 2].map((day) => ({ ...sale, soldAt: `2025-01-0${day}` }));
  await writer().sales(sales);
  await writer().sales(sales);
  expect(await server.db.$count(gradedSales, eq(gradedSales.printingId, printingId))).toBe(3);
});

test('a picture that fits is stored as it is, and a large one is scaled down', async () => {
  const printingId = await newPrinting();
  const store = async (bytes) => {
    await writer().pictures([{ printingId, face: 0, bytes }]);
    const [row] = await server.db
      .select()
      .from(pictures)
      .where(eq(pictures.printingId, printingId));
    return { id: row.id, bytes: await readPicture(server.services.platform.files, row.key) };
  };
  const small = await plainPicture(300, 420).webp().toBuffer();
  const first = await store(small);
  expect(small.equals(first.bytes)).toBe(true);
  expect((await store(small)).id).toBe(first.id);

  const second = await store(await plainPicture(1500, 2100).png().toBuffer());
  expect(second.id).not.toBe(first.id);
  expect((await sharp(second.bytes).metadata()).height).toBe(680);
});

test('rows come back from the database as they were given', async () => {
  const text = fc.oneof(
    fc.constantFrom('', 'NULL', 'null', '{a,"b"}', '\\', ' \n'),
    fc.string({ unit: 'grapheme' }),
  );
  const row = fc.record({
    name: fc.option(text),
    artNote: text,
    low: fc.option(fc.integer()),
    delisted: fc.option(fc.boolean()),
    date: fc.constantFrom('2024-02-29', null),
  });
  const types = { name: 'text', artNote: 'text', low: 'int', delisted: 'bool', date: 'date' };
  const rowsOf = fc.oneof(
    fc.array(row),
    row.map((same) => [same, same]),
  );
  await fc.assert(
    fc.asyncProperty(rowsOf, async (rows) => {
      const selection = selectionOf(Object.keys(types));
      expect(await rowsAsJson(server.db, selection, given(rows, types))).toEqual(rows);
    }),
    { seed: 1, numRuns: 60 },
  );
});
