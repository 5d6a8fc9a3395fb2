import { beforeAll, expect, test } from 'bun:test';
import { createBinder, listBinders } from '@tcscan/contracts/binders';
import {
  addEntry,
  editEntries,
  getCollectionTotals,
  listCollection,
} from '@tcscan/contracts/collection';
import {
  exportCollection,
  importCollection,
  listImports,
  undoImport,
} from '@tcscan/contracts/collection-files';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { numberKeyOf } from '../src/services/catalog/keys';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { setRates } from './support/vendor';

const server = useTestServer();
const cardIds = [];

const SETS = {
  EMB: { game: 'magic', setName: 'Emberfall' },
  TID: { game: 'magic', setName: 'Tidewrack' },
  MEA: { game: 'pokemon', setName: 'SV09: Meadow & Marsh' },
  OP77: { game: 'one-piece', setName: 'Far Harbour' },
  DUS: { game: 'yugioh', setName: 'Dusk Duel' },
};

beforeAll(async () => {
  await setRates(server, { EUR: 0.8 });
  for (const [id, setCode, number, name, variants, more] of [
    ['drake', 'EMB', '12', 'Cinder Drake, the Elder', ['Normal', 'Foil'], { tcgplayerId: 501 }],
    ['drake-showcase', 'EMB', '301', 'Cinder Drake, the Elder', ['Foil'], { artNote: 'Showcase' }],
    ['drake-reprint', 'TID', '12', 'Cinder Drake, the Elder', ['Normal'], { tcgplayerId: 502 }],
    ['scout', 'EMB', '40', 'Moor Scout', ['Normal']],
    ['mace', 'TID', '2', '+3 Flail', ['Normal']],
    ['frog', 'MEA', '007/120', 'Frögmon', ['Normal', 'Reverse Holofoil']],
    ['frog-ball', 'MEA', '007/120', 'Frögmon', ['Holofoil'], { artNote: 'Poke Ball Pattern' }],
    ['owl', 'MEA', '9/120', 'Owlmon', ['Unlimited Holofoil', '1st Edition Holofoil']],
    ['mate', 'OP77', 'OP77-001', 'First Mate', ['Normal']],
    ['mate-parallel', 'OP77', 'OP77-001', 'First Mate', ['Foil'], { artNote: 'Parallel' }],
    ['cook', 'OP77', 'OP77-002', 'Cook', ['Normal']],
    [
      'golem-super',
      'DUS',
      'DUS-EN005',
      'Golem',
      ['Unlimited', '1st Edition'],
      { artNote: 'Super Rare' },
    ],
    ['golem-secret', 'DUS', 'DUS-EN005', 'Golem', ['1st Edition'], { artNote: 'Secret Rare' }],
  ]) {
    const printing = { id, ...SETS[setCode], setCode, setKey: setCode, number, name, ...more };
    for (const variant of variants) {
      const fixed = { ...printing, numberKey: numberKeyOf(number), variant, prices: { NM: 10 } };
      cardIds.push((await addCard(server, fixed)).id);
    }
  }
});

async function newImporter() {
  const { call } = await server.newUser();
  return {
    call,
    load: (csv, more = {}) =>
      call(importCollection, { body: { file: new File([csv], 'cards.csv'), ...more } }),
    entries: async () => (await call(listCollection, { query: { limit: 200 } })).items.reverse(),
    exported: async () => (await call(exportCollection)).text(),
  };
}

/** For each row, its printing and variant, or the reason why it has none. */
async function outcomes(...lines) {
  const { preview, unmatched } = await (
    await newImporter()
  ).load(lines.join('\n'), { dryRun: 'true' });
  const described = preview.map(({ line, card, unlistedVariant, language }) => ({
    line,
    reason: [card.printingId, card.variant, unlistedVariant && `as ${unlistedVariant}`, language]
      .filter(Boolean)
      .join(' '),
  }));
  return [...described, ...unmatched].sort((a, b) => a.line - b.line).map(({ reason }) => reason);
}

test.each([
  'Count,Tradelist Count,Name,Edition,Condition,Language,Foil,Collector Number,Purchase Price,Folder Name\n3,0,"Cinder Drake, the Elder",emb,Good (Lightly Played),German,foil,12,1.50,Trades',
  '"sep=,"\r\nBinder Name,Qty,Card Name,Set Code,Set Name,Card #,Condition,Printing,Language,Price Bought,MARKET\r\nTrades,3,"Cinder Drake, the Elder",XX,Emberfall,012,Excellent,Foil,de,$1.50,9\r\n',
  '\ufeffMy cards\n\nNAME;SET;#;FINISH;LANG;COND;AMOUNT;PAID;LOCATION\n;;;;;;;;\nCinder Drake, the Elder;EMBERFALL;12;foil;DE;light_played;3x;1,50;Trades\n',
  'Product ID\tCondition\tLanguage\tQuantity\tCost\tPortfolio\n501\tLightly Played Foil\tGerman\t3\t1.5000\tTrades\n',
])('the same entry comes of any layout (%#)', async (csv) => {
  const { call, entries, load } = await newImporter();
  expect(await load(csv)).toMatchObject({ added: 1, cardCount: 3, unmatched: [] });
  const [binder] = (await call(listBinders)).items;
  expect(binder.name).toBe('Trades');
  expect(await entries()).toMatchObject([
    {
      card: { printingId: 'drake', variant: 'Foil' },
      condition: 'LP',
      language: 'de',
      quantity: 3,
      purchasePrice: 1.5,
      binderId: binder.id,
    },
  ]);
});

test('a printing is never guessed', async () => {
  const drake = '"Cinder Drake, the Elder"';
  expect(
    await outcomes(
      'Name,Set,Number,Product ID',
      `${drake},,,`,
      `${drake},,12,`,
      `${drake},Emberfall,,`,
      `${drake},Emberfall,13,`,
      `${drake},Lost Set,12,`,
      `${drake},Emberfall,12,502`,
      'Moor Ghost,Emberfall,40,',
      'Cook (Parallel),Far Harbour,OP77-002,',
      'Golem,Dusk Duel,DUS-EN005,',
      'Owlmon,,9/64,',
    ),
  ).toEqual(
    [
      'Add its set',
      'could be 2 printings',
      'Add its collector number',
      'not 13',
      'the set "Lost Set"',
      'another printing',
      'not in the catalog',
      'another version',
      'could be 2 printings',
      'with number 9/64',
    ].map((reason) => expect.stringContaining(reason)),
  );
});

test('names, notes, rarities and finishes settle the printing and its variant', async () => {
  const rows = {
    'Moor Scout // Moor Stalker,EMB,,,,501': 'scout Normal',
    '"Cinder Drake, the Elder (Showcase)",EMB,,Gilded Foil': 'drake-showcase Foil',
    '"Cinder Drake, the Elder",EMB,12,etched': 'drake Foil as Etched Foil',
    'Moor Scout,EMB,40,true': 'scout Normal as Foil',
    'Frogmon,Meadow and Marsh,7,Reverse Holo': 'frog Reverse Holofoil',
    'Frogmon (Poke Ball Pattern),Meadow & Marsh,7/120': 'frog-ball Holofoil',
    'Owlmon,Meadow & Marsh (Unlimited),9,Holofoil': 'owl Unlimited Holofoil',
    'Owlmon,MEA,9,1st Edition': 'owl 1st Edition Holofoil',
    'First Mate,,OP77-001': 'mate Normal',
    'First Mate (001) (Alternate Art),OP-77,OP77-001': 'mate-parallel Foil',
    ',,OP77-002': 'cook Normal',
    'Golem,Dusk Duel,DUS-DE005,1st,Super Rare': 'golem-super 1st Edition de',
  };
  const header = 'Name,Set,Number,Variant,Rarity,TCGplayer Id';
  expect(await outcomes(header, ...Object.keys(rows), '')).toEqual(Object.values(rows));
  expect(await outcomes('Card,Set,Total Qty,Reg Qty,Foil Qty', 'Moor Scout,EMB,3,2,1')).toEqual([
    'scout Normal',
    'scout Normal as Foil',
  ]);
});

test('grades and currencies are kept, and each row that is left out has its line and reason', async () => {
  const { entries, load } = await newImporter();
  const rows = [
    'Ungraded,Heavily Played,0.0000,1,false',
    'BGS 10.0 Pristine,Near Mint,€8.00,1,false',
    ',PSA 9,£5,1,false',
    'PSA 9.5,,,1,false',
    ',Shiny,,1,false',
    ',,,0,false',
    ',,,1.5,false',
    ',,cheap,1,false',
    ',,,1,true',
  ];
  const header = 'Product Name,Set,Grade,Card Condition,Average Cost Paid,Quantity,Watchlist';
  const result = await load([header, ...rows.map((row) => `Moor Scout,EMB,${row}`)].join('\n'));
  expect(await entries()).toMatchObject([
    { condition: 'HP', purchasePrice: null },
    { gradeCompany: 'BGS', gradeValue: 10, purchasePrice: 10, purchasePriceTyped: { amount: 8 } },
    { gradeCompany: 'PSA', gradeValue: 9, purchasePrice: null },
  ]);
  expect(result.warnings).toEqual([{ line: 4, reason: expect.stringContaining('GBP') }]);
  expect(result.unmatched).toEqual(
    ['no 9.5', 'Shiny', 'quantity is 0', 'whole number', 'cheap', 'watchlist'].map(
      (reason, at) => ({ line: at + 5, reason: expect.stringContaining(reason) }),
    ),
  );
});

test.each([
  ['', 'header row'],
  ['Date,Price\n2027-01-01,5', 'header row'],
  ['Name,Set\nMoor Scout,EMB\n"Moor Sc', 'line 3'],
])('a file that cannot be read whole adds nothing (%j)', async (csv, reason) => {
  const { entries, load } = await newImporter();
  expect((await refusalOf(load(csv))).message).toContain(reason);
  expect(await entries()).toEqual([]);
});

test('a dry run changes nothing, and undoing an import removes only what it made', async () => {
  const { call, entries, load } = await newImporter();
  await call(createBinder, { body: { name: 'Old' } });
  const csv = `Name,Set,Binder\n${['Old', 'Emptied', 'Used'].map((binder) => `Moor Scout,EMB,${binder}\n`).join('')}`;
  const binders = async () => (await call(listBinders)).items;
  expect(await load(csv, { dryRun: 'true' })).toMatchObject({ added: 3, importId: null });
  expect([await entries(), (await binders()).length]).toEqual([[], 1]);

  const params = { id: (await load(csv, { dryRun: 'false' })).importId };
  expect((await call(getCollectionTotals, { query: { game: 'magic' } })).totalValue).toBe(30);
  const [past] = (await call(listImports)).items;
  expect(past).toMatchObject({ ...params, cardCount: 3 });
  expect(past.importedAt.slice(0, 4)).toBe(new Date().toISOString().slice(0, 4));
  const own = await call(addEntry, {
    body: { cardId: cardIds[0], binderId: (await binders())[2].id },
  });
  expect((await refusalOf((await newImporter()).call(undoImport, { params }))).code).toBe(
    'not_found',
  );
  expect(await call(undoImport, { params })).toEqual({ removed: 3 });
  expect([await entries(), (await binders()).map(({ name }) => name)]).toEqual([
    [own],
    ['Old', 'Used'],
  ]);
});

test('any collection loads back from its export, in which no cell is a formula', async () => {
  const binderName = fc.oneof(
    fc.constantFrom('=1+1', "'=A1", '@me', '-', 'n/a', 'a,"b";\n=c', 'two  spaces', 'ポケモン 🎴'),
    fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
      .filter((name) => /^\S(.*\S)?$/.test(name)),
  );
  const slab = fc.record({
    kind: fc.constant('graded'),
    gradeCompany: fc.constantFrom('PSA', 'TAG', 'other', null),
    gradeValue: fc.constantFrom(1.5, 10, null),
    cert: fc.constantFrom(null, '0012345', '=2+2'),
  });
  const entry = fc.record({
    card: fc.nat(cardIds.length - 1),
    state: fc.oneof(slab, fc.record({ condition: fc.constantFrom('NM', 'LP', 'MP', 'HP', 'DMG') })),
    language: fc.constantFrom(null, 'it', 'ja', 'zh', 'zht'),
    unlistedVariant: fc.constantFrom(null, null, 'Cold foil', '+Signed #2'),
    quantity: fc.integer({ min: 1, max: 9999 }),
    purchasePrice: fc.constantFrom(null, 0, 1234.5, {
      amount: 900,
      currency: 'JPY',
      perDollar: 1000 / 7,
    }),
    inBinder: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(entry, { size: 'medium' }),
    binderName,
    async (entries, name) => {
      const [from, to, elsewhere] = [await newImporter(), await newImporter(), await newImporter()];
      const { id } = await from.call(createBinder, { body: { name } });
      const add = entries.map((one) => ({
        ...one,
        ...one.state,
        cardId: cardIds[one.card],
        binderId: one.inBinder ? id : null,
      }));
      await from.call(editEntries, { body: { add } });
      const csv = await from.exported();
      expect(
        parse(csv, { bom: true })
          .flat()
          .filter((cell) => /^[=+\-@]/.test(cell)),
      ).toEqual([]);

      expect(await to.load(csv)).toMatchObject({ added: entries.length, unmatched: [] });
      expect(await to.exported()).toBe(csv);
      const comparable = async (user) =>
        (await user.entries()).map((one) => ({
          ...one,
          id: 0,
          userId: 0,
          binderId: Boolean(one.binderId),
        }));
      expect(await comparable(to)).toEqual(await comparable(from));

      // Another server has other card ids.
      await elsewhere.load(csv.replace(/[\da-f-]{36}(?=\r\n)/g, 'unknown'));
      const copies = async (user) =>
        (await user.entries()).map(({ card, unlistedVariant }) => [
          card.printingId,
          unlistedVariant ?? card.variant,
        ]);
      expect(await copies(elsewhere)).toEqual(await copies(from));
    },
  );
  await fc.assert(property, { seed: 20, numRuns: 12 });
});
