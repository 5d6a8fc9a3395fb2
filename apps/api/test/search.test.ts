import { beforeAll, describe, expect, test } from 'bun:test';
import { searchCards } from '@tcscan/contracts/catalog';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { Vocabulary } from '../src/services/search/vocabulary';
import { addCard } from './support/catalog';
import { catalogCsv, importFolder } from './support/import';
import { refusalOf, useTestServer } from './support/server';

const server = useTestServer();
let user;

// id, game, name, set name, set code, number, release date
const CATALOG = [
  ['applin', 'pokemon', 'Applin', 'Twilight Masquerade', 'TWM', '044/167', '2024-05-24'],
  ['bulbasaur', 'pokemon', 'Bulbasaur', 'Base Set', 'base1', '44', '1999-01-09'],
  ['cubone', 'pokemon', 'Cubone', 'Evolutions', 'EVO', '44/108', '2016-11-02'],
  ['dugtrio', 'pokemon', 'Dugtrio', 'Twilight Masquerade', 'TWM', '144/167', '2024-05-24'],
  ['zard-base', 'pokemon', 'Charizard', 'Base Set', 'base1', '004/102', '1999-01-09'],
  ['zard-evo', 'pokemon', 'Charizard', 'Evolutions', 'EVO', '11/108', '2016-11-02'],
  ['zard-ex', 'pokemon', 'Charizard ex', 'Obsidian Flames', 'OBF', '125/197', '2023-08-11'],
  ['zard-dark', 'pokemon', 'Dark Charizard', 'Team Rocket', 'TR', '4/82', '2000-04-24'],
  ['mew-again', 'pokemon', 'Mew', 'Expedition 2', 'E2', '9', '2003-01-01'],
  ['mew', 'pokemon', 'Mew', 'Expedition', 'ecard1', '55/165', '2002-09-15'],
  ['mew-box', 'pokemon', 'Code Card - Expedition Mew Box', 'Promos', 'PR', '', '2020-01-01'],
  ['flareon', 'pokemon', 'Flareon', 'Trainer Gallery', 'BRS', 'TG01/TG30', '2022-02-25'],
  ['flabebe', 'pokemon', 'Flabébé', 'Flashfire', 'FLF', '62/106', '2014-05-07'],
  ['farfetchd', 'pokemon', 'Farfetch’d', 'Base Set', 'base1', '27', '1999-01-09'],
  ['hooh', 'pokemon', 'Ho-Oh', 'Neo Revelation', 'N3', '7/64', '2001-09-21'],
  ['nidoran-f', 'pokemon', 'Nidoran ♀', 'Jungle', 'JU', '57/64', '1999-06-16'],
  ['nidoran-m', 'pokemon', 'Nidoran M', 'Base Set', 'base1', '55', '1999-01-09'],
  ['pikachu-ja', 'pokemon-japan', 'ピカチュウex', '超電ブレイカー', 'SV8', '033/106', '2024-10-18'],
  ['fubuki', 'hololive', '白上フブキ', 'クインテットスペクトラム', 'hBP02', 'hBP02-010', null],
  ['zoro', 'one-piece', 'Roronoa Zoro', 'Romance Dawn', 'OP01', 'OP01-001', '2022-12-02'],
  ['law', 'one-piece', 'Trafalgar Law', 'Romance Dawn', 'OP01', 'OP01-002', '2022-12-02'],
  ['newgate', 'one-piece', 'Edward.Newgate', 'Paramount War', 'OP02', 'OP02-001', '2023-03-10'],
  ['jace', 'magic', 'Jace, the Mind Sculptor', 'Worldwake', 'WWK', '31', '2010-02-05'],
  ['vial', 'magic', 'Æther Vial', 'Darksteel', 'DST', '91', '2004-02-06'],
  ['blank', 'magic', '_____', 'Unhinged', 'UNH', '23', '2004-11-19'],
  ['pure', 'magic', '100% Pure', 'Unfinity', 'UNF', '241a', '2022-10-07'],
  ['bolt-ru', 'magic', 'Молния', 'Magic 2010', 'M10', '146', '2009-07-17'],
  ['dragon', 'yugioh', 'Blue-Eyes White Dragon', 'Rarity', 'RA03', 'RA03-EN079', '2024-11-08'],
  ['scout', 'riftbound', 'Swift Scout', 'Origins', 'OGN', '307/298', '2025-10-31'],
  ['scout-signed', 'riftbound', 'Swift Scout', 'Origins', 'OGN', '307*/298', '2025-10-31'],
  ['suzaku', 'union-arena', 'Suzaku', 'Code Geass', 'UA01BT', 'UA01BT/CGH-1-020', null],
];

beforeAll(async () => {
  user = await server.newUser();
  for (const [id, game, name, setName, setCode, number, releaseDate] of CATALOG)
    await addCard(server, {
      id,
      game,
      name,
      setName,
      setCode,
      setKey: setCode,
      number,
      releaseDate,
    });
});

async function find(q, game?) {
  const { items } = await user.call(searchCards, { query: { q, game } });
  return items.map((card) => card.printingId);
}

describe('the best match comes first', () => {
  test.each([
    ['TWM 44', 'applin'],
    ['twm044', 'applin'],
    ['44/167', 'applin'],
    ['044 / 167', 'applin'],
    ['#44 twilight', 'applin'],
    ['44/108', 'cubone'],
    ['bulbasaur 44/102', 'bulbasaur'],
    ['base1-44', 'bulbasaur'],
    ['TG01', 'flareon'],
    ['tg1/tg30', 'flareon'],
    ['OP01-001', 'zoro'],
    ['op1-1', 'zoro'],
    ['OP01 002', 'law'],
    ['ＯＰ０１－００１', 'zoro'],
    ['241', 'pure'],
    ['241a', 'pure'],
    ['RA03-079', 'dragon'],
    ['307/298', 'scout'],
    ['307*/298', 'scout-signed'],
    ['UA01BT/CGH-1-020', 'suzaku'],
    ['CGH-1-020', 'suzaku'],
    ['charizard 4', 'zard-base'],
    ['charizard 4/82', 'zard-dark'],
    ['charizard base set', 'zard-base'],
    ['evolutions char', 'zard-evo'],
    ['Charizard EX', 'zard-ex'],
    ['pokemon charizard base 1st edition holo', 'zard-base'],
    ['Jace, the Mind Sculptor', 'jace'],
    ['mind jace', 'jace'],
    ['flabebe', 'flabebe'],
    ['FLABÉBÉ', 'flabebe'],
    ["farfetch'd", 'farfetchd'],
    ['hooh', 'hooh'],
    ['blueeyes white', 'dragon'],
    ['aether vial', 'vial'],
    ['nidoran f', 'nidoran-f'],
    ['nidoran♂', 'nidoran-m'],
    ['МОЛНИЯ', 'bolt-ru'],
    ['ピカチュウ', 'pikachu-ja'],
    ['ぴかちゅう', 'pikachu-ja'],
    ['ﾋﾟｶﾁｭｰ 33', 'pikachu-ja'],
    ['フブキ', 'fubuki'],
    ['白上', 'fubuki'],
    ['charzard', 'zard-evo'],
    ['chairzard base', 'zard-base'],
    ['sharizzard evolutoins', 'zard-evo'],
    ['saur', 'bulbasaur'],
    ['applin-44', 'applin'],
    ['OP02-0', 'newgate'],
    ['ecard1 55/165', 'mew'],
    ['mew expedition', 'mew'],
    ['bulbs', 'bulbasaur'],
    ['jcae mind sculpter', 'jace'],
    ['flarion holo', 'flareon'],
  ])('%s', async (typed, id) => expect((await find(typed))[0]).toBe(id));
});

test('a number finds every card that bears it, padded or not, and no other', async () => {
  expect(await find('44')).toEqual(['applin', 'cubone', 'bulbasaur']);
  expect(await find('044')).toEqual(await find('44'));
  expect(await find('OP01-001')).toEqual(['zoro']);
  expect(await find('OP01')).toEqual(['zoro', 'law']);
  expect(await find('167')).toEqual([]);
});

test('whole names come before longer ones, and newer printings before older', async () => {
  expect(await find('charizard')).toEqual(['zard-evo', 'zard-base', 'zard-ex', 'zard-dark']);
});

test('a set lists in the order of its numbers', async () => {
  expect(await find('base set')).toEqual(['zard-base', 'farfetchd', 'bulbasaur', 'nidoran-m']);
});

test('the game narrows a search', async () => {
  expect(await find('1', 'one-piece')).toEqual(['newgate', 'zoro']);
  expect(await find('charizard', 'magic')).toEqual([]);
  expect((await user.fetch('/cards?q=jace&game=')).status).toBe(200);
  expect((await user.fetch('/cards?q=jace&game=chess')).status).toBe(422);
});

test('wildcards and operators are only text', async () => {
  expect(await find('%')).toEqual(['pure']);
  expect(await find('_')).toEqual(['blank']);
  for (const typed of ['c%d', "' | !", '\\', ':*']) expect(await find(typed)).not.toContain('jace');
  expect(await find('zzzzzz')).toEqual([]);
});

test('any text gets an answer', async () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
  await fc.assert(
    fc.asyncProperty(typed, async (q) => expect(await find(q)).toBeArray()),
    { seed: 4, numRuns: 60 },
  );
  expect((await refusalOf(find('a'.repeat(201)))).fields.q).toContain('at most 200');
});

test('a new card is found at once, even mistyped', async () => {
  expect(await find('zekromm')).toEqual([]);
  await addCard(server, { id: 'tag-team', name: 'Pikachu & Zekrom GX' });
  expect(await find('zekromm')).toEqual(['tag-team']);
  expect(await find('pikachu and zekrom')).toEqual(['tag-team']);
});

test('sample cards are not searched outside a demo', async () => {
  await addCard(server, { name: 'Emberfox', sample: true });
  expect([...(await find('emberfox')), ...(await find('emberfix'))]).toEqual([]);
});

test('pages hold every variant once, each with its own prices', async () => {
  for (const id of ['eevee-1', 'eevee-2']) {
    for (const [variant, NM] of [
      ['Reverse Holofoil', 3],
      ['Normal', 1],
      ['Holofoil', 2],
    ])
      await addCard(server, { id, name: 'Eevee', variant, prices: { NM } });
  }
  const walk = async (q) => {
    const all = [];
    let cursor;
    do {
      const page = await user.call(searchCards, { query: { q, limit: 2, cursor } });
      expect(page.items.length).toBeLessThanOrEqual(2);
      all.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return all;
  };
  expect((await walk('eevee')).map((card) => card.prices[0].market)).toEqual([1, 2, 3, 1, 2, 3]);
  const everything = await user.call(searchCards, { query: { limit: 200 } });
  expect(await walk('')).toEqual(everything.items);
  expect(everything.items.length).toBeGreaterThan(CATALOG.length);
});

test('a card that an import renames can be mistyped under its new name, also after a start', async () => {
  for (const name of ['Mossling', 'Fernling'])
    await importFolder(server, { c: catalogCsv(`renamed,lorcana,DT,Deep Tides,1,${name}`) });
  expect(await find('fernlnig')).toEqual(['renamed']);

  // Only the stored list still has the word.
  await server.db.rows(sql`UPDATE printings SET name = 'Other' WHERE id = 'renamed'`);
  const started = new Vocabulary(server.services.platform);
  const { phrases } = await started.respell({ phrases: [{ words: ['fernlnig'] }] });
  expect([...phrases[0].respellings]).toEqual([['fernling', 1]]);
});

test('among thousands of cards with a common word, the closest still come first', async () => {
  const card = (id, name, setName = 'Quarry') => ({ id, game: 'magic', name, setName });
  await server.services.catalogWriter.printings(
    [
      ...Array.from({ length: 2100 }, (_, at) => card(`filler-${at}`, `Pebble ${at}`, 'Golems')),
      card('golem', 'Iron Golem'),
      card('lonely', 'Lonely Pebble'),
      card('hill', 'Lonely Hill'),
    ],
    { sample: false },
  );
  await server.services.vocabulary.rebuild();
  expect(await find('lonley pebb')).toEqual(['lonely']);
  expect(await find('pebb lonely')).toEqual(['lonely']);
  expect((await find('golem'))[0]).toBe('golem');
});
