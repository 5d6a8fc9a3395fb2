import { describe, expect, test } from 'bun:test';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawPicture } from '@tcscan/samples/draw';
import fc from 'fast-check';
import { MemoryCatalog } from '../../../bench/recognition/memory-catalog';
import { decodePhoto } from '../src/decode';
import { boxPose } from '../src/image/pose';
import { shareImprint, spellingsOf } from '../src/printing/imprint';
import { layoutOf } from '../src/printing/layouts';
import { NameIndex } from '../src/printing/name-index';
import { contestOfName } from '../src/printing/priors';
import { readPlace } from '../src/printing/read-place';
import { weighFirstEdition } from '../src/printing/weigh-facts';
import { ALPHABET, BLANK } from '../src/reading/alphabet';
import { TextLine } from '../src/reading/line';
import { readLine } from '../src/reading/read-line';

const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };

/** What a reader that is never in doubt would give. */
function lineOf(text) {
  const frames = [...text].flatMap((char) => [ALPHABET.indexOf(char), BLANK]);
  const chances = new Float32Array(frames.length * ALPHABET.length);
  frames.forEach((char, at) => (chances[at * ALPHABET.length + char] = 1));
  return new TextLine(chances, WHOLE);
}

const printingOf = (facts) =>
  new MemoryCatalog([
    { id: 'id', game: 'pokemon', name: 'Name', setCode: '', pictureIds: [], ...facts },
  ]).printings[0];

describe('a line', () => {
  test('holds any of its words, whatever their case', () => {
    const word = fc.stringMatching(/^[a-z2-9]{3,8}$/);
    fc.assert(
      fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), (words) => {
        const line = lineOf(words.join(' '));
        expect(line.text).toBe(words.join(' '));
        for (const each of words) expect(line.cost(each.toUpperCase())).toBeLessThan(0.1);
      }),
      { seed: 1 },
    );
  });

  test.each(['19/196', '119/19', '118/196', '1199/196'])('119/196 does not hold %s', (text) => {
    expect(lineOf('119/196 c').cost(text)).toBeGreaterThan(6);
  });

  test('takes look-alikes and accents for each other, and a wildcard for any digit', () => {
    const line = lineOf('o19/l96 pokemon');
    for (const text of ['019/196', '019/∗∗∗', 'Pokémon']) expect(line.cost(text)).toBeLessThan(0.1);
    expect(line.support('019/196')).toBeGreaterThan(line.support('019/∗∗∗'));
    expect(line.support('yugioh')).toBeLessThan(0);
  });
});

describe('the reader', () => {
  test('reads a number, the same after a wider line', async () => {
    const image = await decodePhoto(await drawPicture(FIXTURES.unpicturedReprint.id));
    const pose = boxPose(0, 0, image.width, image.height);
    const read = () => readPlace(image, pose.slice(), layoutOf('magic').numbers[0]);
    const first = read();
    expect(Math.min(...first.map((line) => line.cost('019/160')))).toBeLessThan(1);
    readLine(image, pose, { ...WHOLE, bottom: 0.001 });
    expect(read().map(({ chances }) => chances)).toEqual(first.map(({ chances }) => chances));
  });

  test('finds no number on a table', async () => {
    const image = await decodePhoto(await simulatePhoto(null, { seed: 1, table: 'wood' }));
    const line = readLine(image, boxPose(0, 0, image.width, image.height), {
      ...WHOLE,
      top: 0.5,
      bottom: 0.53,
    });
    expect(line.support('53/62')).toBeLessThan(-3);
  });
});

describe('a catalog number is looked for as it is printed', () => {
  test.each([
    [{ number: '53', productNumber: '053/062' }, '53/62'],
    [{ number: '22', setSize: 142 }, '022/142'],
    [{ number: 'TG03/TG30' }, 'TG03/TG30'],
    [{ game: 'magic', number: '48', releaseDate: '2024-11-15' }, '0048'],
    [{ game: 'magic', number: '253★' }, '253/∗∗∗'],
    [{ game: 'magic', number: 'XLN-117', setName: 'The List' }, '117/∗∗∗'],
    [{ game: 'yugioh', number: 'MP22-EN024' }, 'MP22-DE024'],
    [{ game: 'yugioh', number: 'LOB-001' }, 'LOB-G001'],
    [{ game: 'digimon', number: 'BT1-001 R' }, 'BT1-001'],
  ])('%j as %s', (facts, text) => {
    expect(spellingsOf(printingOf(facts), []).map((spelling) => spelling.text)).toContain(text);
  });

  test('but not on a Magic card from before there were numbers', () => {
    expect(
      spellingsOf(printingOf({ game: 'magic', number: '54', releaseDate: '1993-08-05' }), []),
    ).toEqual([]);
  });

  test("a stamped copy in a set of its own shares the original's, and another set's card does not", () => {
    const original = printingOf({ setCode: 'BS', number: '4/102' });
    expect(
      shareImprint(original, printingOf({ setName: 'Prize Pack Series Cards', number: '004/102' })),
    ).toBe(true);
    expect(shareImprint(original, printingOf({ setCode: 'BS2', number: '4/130' }))).toBe(false);
  });
});

test('a misread name finds its card', () => {
  const index = new NameIndex();
  for (const namesakeKey of ['blackdragon', 'bluedragon', 'llanowarelves'])
    index.add({ game: 'magic', namesakeKey });
  expect(index.like('b1ack dragcn 52')[0].namesakeKey).toBe('blackdragon');
  expect(index.like('black dragon', 'pokemon')).toEqual([]);
});

test.each([
  ['Base Set 2', '2000-02-24'],
  ['Legendary Collection', '2002-05-24'],
])('a 1st Edition stamp rules out %s, which had none', (setName, releaseDate) => {
  const original = printingOf({ setName: 'Base Set', releaseDate: '1999-01-09' });
  const contest = contestOfName([printingOf({ setName, releaseDate }), original]);
  weighFirstEdition(contest);
  expect(contest.leader.printing).toBe(original);
});
