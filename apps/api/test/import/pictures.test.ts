import { beforeEach, describe, expect, test } from 'bun:test';
import sharp from 'sharp';
import { pictures } from '../../src/db/schema';
import { picturePath, readPicture } from '../../src/services/catalog/picture-files';
import { replacePicture } from '../../src/services/catalog/write/pictures';
import { useFileServer } from '../support/file-server';
import {
  catalogCsv,
  catalogOf,
  emptyCatalog,
  groupsCsv,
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

  test('a picture that unrelated rows share is none', async () => {
    const c = catalogCsv(
      ...['Owl', 'Bat', 'Elk'].map((name) => `${name},magic,,,,${name},,,,none.jpg`),
    );
    await load({ c, 'none.jpg': await picture(283) });
    expect(await stored()).toEqual({});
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
      '1_400w.jpg': await picture(560),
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
      'tcgplayer-1 0': 560,
      'tcgplayer-1 1': 680,
      'tcgplayer-2 0': 282,
      'a 0': 500,
    });
    expect(cdn.requests).toHaveLength(5);
  });

  test("a merge keeps the catalog's picture", async () => {
    cdn.files = { a: await picture(281) };
    const p = productsCsv([`7,Owl,1,C,,,,${cdn.url}/a`], { category: 1 });
    await load({ p, c: catalogCsv(entry('a', 'a.jpg')), 'a.jpg': await picture(500) }, [cdn.host]);
    await load({ c: catalogCsv(entry('a', '', 7)) });
    expect(await stored()).toEqual({ 'a 0': 500 });
  });
});

describe("the feed's pictures", () => {
  const feed = (names, modified = '') => ({
    p: productsCsv(
      names.map((name, at) => `${at + 1},${name},${at + 1},C,,,,${cdn.url}/${at + 1}`),
      { modified },
    ),
  });
  const serve = async (...heights) => {
    for (const [at, height] of heights.entries()) cdn.files[at + 1] = await picture(height);
  };
  const keys = async () => (await server.db.select().from(pictures)).map(({ key }) => key);
  const isOnDisk = async (key) =>
    (await server.services.platform.files.get(picturePath(key))) !== null;

  test('are fetched again when the product changes, and the old file goes once nothing uses it', async () => {
    await serve(301, 301);
    await load(feed(['Owl', 'Owl'], '2026-01-01T00:00:00'), [cdn.host]);
    const [old] = await keys();
    await serve(302, 303);
    await load(feed(['Owl', 'Owl'], '2026-01-01T00:00:00'), [cdn.host]);
    expect(cdn.requests).toHaveLength(2);

    await load(feed(['Owl'], '2026-02-01T00:00:00'), [cdn.host]);
    expect([await stored(), await isOnDisk(old)]).toEqual([
      { 'tcgplayer-1 0': 302, 'tcgplayer-2 0': 301 },
      true,
    ]);
    await load(feed(['Owl', 'Owl'], '2026-02-01T00:00:00'), [cdn.host]);
    expect(await isOnDisk(old)).toBe(false);
  });

  test('are no pictures when unrelated cards share one, also for a card that comes later', async () => {
    await serve(310, 310, 310, 311, 311, 311, 310);
    const names = ['Owl', 'Bat', 'Elk', 'Fox', 'Fox (Promo)', 'Fox - 6/99'];
    expect((await load(feed(names), [cdn.host])).summary).toContain(
      '3 pictures turned out to be a placeholder',
    );
    await load(feed([...names, 'Yak']), [cdn.host]);
    expect(Object.values(await stored())).toEqual([311, 311, 311]);

    await serve(312);
    await load(feed(['Owl'], '2026-02-01T00:00:00'), [cdn.host]);
    expect((await stored())['tcgplayer-1 0']).toBe(312);
  });

  test("never replace an agent's, and nor do the catalog's", async () => {
    await serve(320);
    await load(feed(['Owl']));
    await replacePicture(server.services.platform, 'tcgplayer-1', await picture(321));
    const c = catalogCsv('tcgplayer-1,pokemon,,,,Owl,,,,a.jpg');
    await load({ ...feed(['Owl'], '2026-02-01T00:00:00'), c, 'a.jpg': await picture(322) }, [
      cdn.host,
    ]);
    expect(await stored()).toEqual({ 'tcgplayer-1 0': 321 });
  });

  test('of the newest and dearest cards come first', async () => {
    const today = new Date().toISOString().slice(0, 10);
    const product = (id, dollars) => `${id},Owl,${id},C,Normal,${dollars},,${cdn.url}/${id}`;
    const bulk = Array.from({ length: 130 }, (_, at) => product(at + 10, 0.1));
    await load(
      {
        g: groupsCsv('10,Old,,2001-01-01,3', `11,New,,${today},3`),
        old: productsCsv([...bulk, product(1, 300)]),
        young: productsCsv([product(2, 0.1)], { group: 11 }),
      },
      [cdn.host],
    );
    // Six are fetched at a time.
    expect(cdn.requests.slice(0, 60)).toEqual(expect.arrayContaining(['1', '2']));
  });

  test('are asked for again by the next import when the host blocks every one', async () => {
    cdn.files = { 1: () => new Response('', { status: 403 }) };
    await load(feed(['Owl']), [cdn.host]);
    await serve(330);
    await load(feed(['Owl']), [cdn.host]);
    expect(await stored()).toEqual({ 'tcgplayer-1 0': 330 });
  });
});
