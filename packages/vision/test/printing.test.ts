import { expect, test } from 'bun:test';
import { matchesOf } from '../src/printing/matches';
import { contestOfArtwork, contestOfName } from '../src/printing/priors';
import { SmallPrint } from '../src/printing/small-print';
import { isNumberFound, isNumberUndisputed } from '../src/printing/weigh-print';
import { ALPHABET, BLANK } from '../src/reading/alphabet';
import { TextLine } from '../src/reading/line';

const SHOWN_AT_ONCE = 0.6;

const printing = (id, more = {}) => ({
  id,
  game: 'magic',
  name: 'Lantern Keeper',
  namesakeKey: 'lanternkeeper',
  setCode: 'ABC',
  setName: 'First Light',
  number: '52',
  artNote: '',
  language: 'en',
  releaseDate: '2020-01-01',
  feedSetCode: '',
  productName: null,
  productNumber: null,
  setSize: null,
  delisted: false,
  variants: ['Normal'],
  pictureIds: [],
  ...more,
});
const pictured = printing('pictured', { pictureIds: [1] });
const matchesIn = (contest) =>
  matchesOf({ contest, print: new SmallPrint(), chance: 1, twins: [] }, 1, true).matches;

test('a number that was read opens the picker while another fits nearly as well', () => {
  const contest = contestOfName(['A03', 'C09'].map((id) => printing(id, { number: `DK-EN${id}` })));
  const [first, second] = contest.listed;
  first.clues.number = 8;
  second.clues.number = 7;
  expect(matchesIn(contest)[0].confidence).toBeLessThan(SHOWN_AT_ONCE);
  second.clues.number = 2;
  expect(matchesIn(contest)[0].confidence).toBeGreaterThan(SHOWN_AT_ONCE);
});

test('an alternate frame without a picture is a rival until the plain frame is clearly seen', () => {
  const relatives = [pictured, printing('borderless', { number: '352', artNote: 'Borderless' })];
  const confidence = (framed) =>
    matchesIn(contestOfArtwork(relatives, [pictured], framed))[0].confidence;
  expect(confidence(undefined)).toBeLessThan(SHOWN_AT_ONCE);
  expect(confidence(pictured)).toBeGreaterThan(SHOWN_AT_ONCE);
});

test("The List's copy is a hidden twin until its emblem is seen to be absent", () => {
  const copy = printing('copy', { setCode: 'PLST', setName: 'The List', number: 'ABC-52' });
  const contest = contestOfArtwork([pictured, copy], [pictured], pictured);
  expect(matchesIn(contest)[1]).toMatchObject({ printingId: 'copy', stampHidden: true });
  contest.listed[1].facts = -5;
  expect(matchesIn(contest)).toHaveLength(1);
});

const clearly = (text) => [...text].map((char) => ({ [char]: 1 }));

/** Each glyph gives the chances of its readings. */
function printOf(glyphs) {
  const frames = glyphs.flatMap((glyph) => [glyph, { [ALPHABET[BLANK]]: 1 }]);
  const chances = Float32Array.from(
    frames.flatMap((frame) => ALPHABET.map((char) => frame[char] ?? 0)),
  );
  const print = new SmallPrint();
  print.add([new TextLine(chances, { left: 0, top: 0, right: 1, bottom: 1 })]);
  return print;
}

test('a set total that lost its last digit is not reported, and is no clash', () => {
  const clashOf = (number) => printOf(clearly('014/16')).clashWith(printing('any', { number }));
  expect(clashOf('014/160')).toBe(0);
  expect(clashOf('015/160')).toBeGreaterThan(5);
  expect(printOf(clearly('014/16')).numberSeen(undefined)).toBe('014');
  expect(printOf(clearly('014/160')).numberSeen(undefined)).toBe('014/160');
  expect(printOf(clearly('14/16')).numberSeen(undefined)).toBe('14/16');
});

test('by print alone, a number that is only the second reading of a digit confirms nothing', () => {
  const print = printOf([{ 1: 1 }, { 1: 0.85, 0: 0.15 }, ...clearly('6/086')]);
  const verdictsFor = (number) => {
    const contest = contestOfName([printing('new', { number })]);
    contest.leader.clues = print.evidenceFor(contest.leader.printing);
    return [isNumberFound(contest), isNumberUndisputed(contest, print)];
  };
  expect(verdictsFor('116')).toEqual([true, true]);
  expect(verdictsFor('106')).toEqual([true, false]);
});
