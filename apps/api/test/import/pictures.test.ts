import { beforeEach, describe, expect, test } from 'bun:test';
import sharp from 'sharp';
import { pictures } from '../../src/db/schema';
import { readPicture } from '../../src/services/catalog/picture-files';
import { useFileServer } from '../support/file-server';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  importFolder,
  lines,
  productsCsv,
} from '../support/import';
import { plainPicture } from '../support/photos';
import { useTestServer } from '../support/server';

const server = useTestServer();
const [cdn, elsewhere] = [useFileServer(), useFileServer()];
const load = (files, pictureHosts = []) => importFolder(server, files, { pictureHosts });
const entry = (id, image, productId = '') => `${id},magic,,,,Owl,,,,${image},${productId}`;

/** Pictures are told apart by their height. */
const picture = (height) => plainPicture(200, height).jpeg().toBuffer();

async function stored() {
  const rows = await server.db.select().from(pictures);
  const heightOf = async (key) =>
    (await sharp(await readPicture(server.services.platform.files, key)).metadata()).height;
  return Object.fromEntries(
    await Promise.all(
      rows.map(async ({ printingId, face, key }) => [`${printingId} ${face}`, await heightOf(key)]),
    ),
  );
}

beforeEach(() => emptyCatalog(server));

describe('local pictures', () => {
  test('a -back row is a second face, wherever it stands', async () => {
    const c = catalogCsv(
      entry('a-back', 'art/2.jpg'),
      entry('a', 'art\\1.jpg'),
      entry('call-back', 'art/1.jpg'),
    );
    const files = { c, 'art/1.jpg': await picture(281), 'art/2.jpg': await picture(282) };
    await load(files);
    expect(await stored()).toEqual({ 'a 0': 281, 'a 1': 282, 'call-back 0': 281 });
    expect((await catalogOf(server)).map(({ id }) => id)).toEqual(['a', 'call-back']);
    expect((await load(files)).report.storedPictures).toBe(0);
  });

  test('a card whose picture is missing or broken goes in without it', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 };
    const noisy = sharp({
      create: { width: 300, height: 420, channels: 3, background: '#000', noise },
    });
    const cut = async (format) => (await noisy.toFormat(format).toBuffer()).subarray(0, 20_000);
    const images = ['gone.jpg', 'text.jpg', 'cut.jpg', 'cut.png', 'cut.webp'];
    const { problems, summary } = await load({
      c: catalogCsv(...images.map((image) => entry(image, image))),
      'text.jpg': 'Not found',
      'cut.jpg': await cut('jpeg'),
      'cut.png': await cut('png'),
      'cut.webp': await cut('webp'),
    });
    expect(problems.sort()).toEqual(
      ['no such file', 'not a JPEG', 'damaged', 'damaged', 'damaged'].map((cause) =>
        expect.stringContaining(cause),
      ),
    );
    expect(summary).toContain('5 printings; 5 without a picture');
  });
});

describe('linked pictures', () => {
  const linked = (...names) => ({
    c: catalogCsv(...names.map((name) => entry(name, `${cdn.url}/${name}`))),
  });

  test('are fetched only once their host is allowed, and only once', async () => {
    cdn.files = { a: await picture(281) };
    expect((await load(linked('a'))).summary).toContain(`set PICTURE_HOSTS=${cdn.host}`);
    expect(cdn.requests).toEqual([]);
    await load(linked('a'), [cdn.host]);
    await load(linked('a'), [cdn.host]);
    expect([cdn.requests, await stored()]).toEqual([['a'], { 'a 0': 281 }]);
  });

  test('follow a redirect only to an allowed host', async () => {
    elsewhere.files = { b: await picture(282) };
    cdn.files = {
      a: () => Response.redirect(`${cdn.url}/moved`),
      moved: await picture(281),
      b: () => Response.redirect(`${elsewhere.url}/b`),
    };
    const { problems } = await load(linked('a', 'b'), [cdn.host]);
    expect(problems).toEqual([expect.stringContaining(`${elsewhere.host}, which is not allowed`)]);
    expect([elsewhere.requests, await stored()]).toEqual([[], { 'a 0': 281 }]);
    await load(linked('a', 'b'), [cdn.host, elsewhere.host]);
    expect(await stored()).toEqual({ 'a 0': 281, 'b 0': 282 });
  });

  test('are retried and resumed, but a missing or oversized one is not asked for again', async () => {
    const [bytes, busy] = [await picture(281), () => new Response('', { status: 503 })];
    let tries = 0;
    cdn.files = {
      flaky: () => (++tries < 3 ? busy() : new Response(bytes)),
      down: busy,
      huge: new Uint8Array(20_000_001),
    };
    const files = linked('flaky', 'down', 'huge', 'gone');
    const { report, problems } = await load(files, [cdn.host]);
    expect([report.storedPictures, report.failedPictures]).toEqual([1, 3]);
    expect(problems.join()).toContain('larger than 20 MB');

    [cdn.files.down, cdn.requests] = [bytes, []];
    await load(files, [cdn.host]);
    expect([cdn.requests, await stored()]).toEqual([['down'], { 'flaky 0': 281, 'down 0': 281 }]);
  });

  test("of the feed come at their best size, with a second face, and never replace the catalog's", async () => {
    cdn.files = {
      '1_in_1000x1000.jpg': await picture(900),
      '1_1_in_1000x1000.jpg': await picture(901),
      '1_200w.jpg': await picture(281),
      '2_200w.jpg': await picture(282),
    };
    const product = (id, count) => `${id},Owl,1,5,${id},${cdn.url}/${id}_200w.jpg,${count}`;
    const p = lines(
      'productId,name,categoryId,groupId,extNumber,imageUrl,imageCount',
      product(1, 2),
      product(2, 1),
      product(3, 0),
      product(4, 1),
    );
    await load({ p, c: catalogCsv(entry('a', 'a.jpg', 4)), 'a.jpg': await picture(500) }, [
      cdn.host,
    ]);
    expect(await stored()).toEqual({
      'tcgplayer-1 0': 900,
      'tcgplayer-1 1': 901,
      'tcgplayer-2 0': 282,
      'a 0': 500,
    });
    expect(cdn.requests).toHaveLength(4);
  });

  test("a merge keeps the catalog's picture", async () => {
    cdn.files = { a: await picture(281) };
    const p = productsCsv([`7,Owl,1,C,,,,${cdn.url}/a`], { category: 1 });
    await load({ p, c: catalogCsv(entry('a', 'a.jpg')), 'a.jpg': await picture(500) }, [cdn.host]);
    await load({ c: catalogCsv(entry('a', '', 7)) });
    expect(await stored()).toEqual({ 'a 0': 500 });
  });
});
