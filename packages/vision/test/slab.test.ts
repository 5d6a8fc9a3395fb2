import { expect, setDefaultTimeout, test } from 'bun:test';
import { text } from '@tcscan/samples/art/text';
import sharp from 'sharp';
import { decodePhoto } from '../src/decode';
import { workingLayersOf } from '../src/image/layers';
import { boxPose } from '../src/image/pose';
import { readSlab } from '../src/slab/read-slab';

setDefaultTimeout(60_000);

// Millimetres: a card of 63 by 88 under a label of 69 by 21, at ten pixels to one.
const CARD = boxPose(85, 360, 630, 880);

const print = (words, x, y, style = {}) => text(words, x, y, { size: 3.2, fill: '#111', ...style });
const right = (words, y) => print(words, 65, y, { anchor: 1 });
const large = (grade) => print(grade, 59, 11, { size: 8, weight: 'black', anchor: 0.5 });

async function read(frame: string, ...lines: string[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1300" viewBox="0 0 80 130">
    <rect width="80" height="130" fill="#777"/><rect x="8.5" y="36" width="63" height="88" fill="#cb4"/>
    <g transform="translate(5.5 4)"><rect width="69" height="21" fill="${frame}"/>
    <rect x="1.5" y="1.5" width="66" height="18" fill="#fff"/>${lines.join('')}</g></svg>`;
  const image = await decodePhoto(await sharp(Buffer.from(svg)).blur(0.8).jpeg().toBuffer());
  return (await readSlab(image, workingLayersOf(image), CARD))?.slab ?? null;
}

const described = [print('1999 POKEMON GAME', 3.5, 6), print('KINDLED FOX', 3.5, 10)];
const readPsa = (...lines) => read('#d22', ...described, ...lines, right('27481936', 18));

test('an older label has words and figure on one line, and no barcode to lean on', async () => {
  expect(await readPsa(right('NM-MT 8', 10))).toEqual({
    company: 'PSA',
    grade: 8,
    cert: '27481936',
  });
});

test('a half grade is read with its plus', async () => {
  expect((await readPsa(right('NM+', 10), right('7.5', 14))).grade).toBe(7.5);
});

test.each([
  ['words and figure that disagree', 'GEM MT', '4'],
  ['a qualified grade', 'NM-MT', '8 (OC)'],
  ['a slab that is only authentic', 'AUTHENTIC', ''],
])('%s gives no grade', async (_, words, figure) => {
  expect(await readPsa(right(words, 10), right(figure, 14))).toMatchObject({
    company: 'PSA',
    grade: null,
  });
});

test('a clear label of no known company is "other"', async () => {
  const lines = [large('9'), print('MINT', 59, 15, { anchor: 0.5 }), print('583120', 3.5, 17)];
  expect(await read('#264', ...described, ...lines)).toEqual({
    company: 'other',
    grade: 9,
    cert: '583120',
  });
});

test("a shop's sticker is no slab", async () => {
  expect(await read('#fff', ...described, right('NM', 10), print('45.00', 3.5, 17))).toBeNull();
});
