import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { type Font, parse, Path } from 'opentype.js';
import sharp from 'sharp';
import { CYRILLIC, HAN, HANGUL, KANA, LATIN, type Script, SYMBOLS } from './texts';

/** Pixels of a glyph's bitmap. */
export const CELL = 48;
export const CAP_HEIGHT = 20;
export const ORIGIN = { x: 8, y: 34 };

export interface Glyph {
  ink: Uint8Array;
  advance: number;
}
export type Typeface = Map<string, Glyph>;

/** Symbols, hairlines and handwriting are not what cards are set in. */
const UNSUITABLE = /Hairline|Thin|ExtraLight|D050000L|Symbols|Z003|_K\.|Libertine_I\.|Mono|Coding/;
/** Look-alikes of the faces that most cards use, which are drawn more often. */
const COMMON =
  /Gillius|Cabin|Spartan|Gothic-|Charis|P052|Caladea|NimbusSans-|LiberationSerif-Bold|OpenSans-(Semi|Reg|Bold\.)/;

function star(): Path {
  const path = new Path();
  for (let point = 0; point < 10; point++) {
    const [reach, angle] = [point % 2 ? 4 : 9, (point * Math.PI) / 5];
    const to = [
      ORIGIN.x + 10 + reach * Math.sin(angle),
      ORIGIN.y - 9 - reach * Math.cos(angle),
    ] as const;
    if (point === 0) path.moveTo(...to);
    else path.lineTo(...to);
  }
  return path;
}

async function rasterise(font: Font, chars: string): Promise<Typeface> {
  const size = (CAP_HEIGHT * font.unitsPerEm) / font.charToGlyph('H').getBoundingBox().y2;
  const shapes = [...new Set(chars)].flatMap((char) => {
    if (font.charToGlyphIndex(char) <= 0)
      return char === '★' ? { char, path: star(), advance: 20 } : [];
    const glyph = font.charToGlyph(char);
    const advance = ((glyph.advanceWidth ?? 0) * size) / font.unitsPerEm;
    return { char, path: glyph.getPath(ORIGIN.x, ORIGIN.y, size), advance };
  });
  const paths = shapes.map(({ path }, at) => {
    const steps = path.commands.map(({ type, ...to }) => {
      const { x1, y1, x2, y2, x, y } = to as Record<string, number | undefined>;
      return type + [x1, y1, x2, y2, x, y].filter((value) => value !== undefined).join(' ');
    });
    return `<path transform="translate(0 ${at * CELL})" d="${steps.join('')}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL}" height="${CELL * paths.length}">${paths.join('')}</svg>`;
  const sheet = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return new Map(
    shapes.map(({ char, advance }, at) => [
      char,
      { advance, ink: sheet.subarray(at * CELL ** 2, (at + 1) * CELL ** 2) },
    ]),
  );
}

/** The fonts under a folder, by the scripts that they can set. */
export async function loadTypefaces(folder: string): Promise<Record<Script, Typeface[]>> {
  const faces: Record<Script, Typeface[]> = { latin: [], japanese: [], korean: [], cyrillic: [] };
  const files = [
    ...new Bun.Glob('**/*.{ttf,otf}').scanSync({ cwd: folder, absolute: true }),
  ].sort();
  for (const file of files.filter((each) => !UNSUITABLE.test(basename(each)))) {
    const font = parse(new Uint8Array(readFileSync(file)).buffer);
    const has = (char: string): boolean => font.charToGlyphIndex(char) > 0;
    if (has('한')) faces.korean.push(await rasterise(font, HANGUL));
    else if (has('あ')) faces.japanese.push(await rasterise(font, KANA + HAN));
    else {
      const face = await rasterise(font, LATIN + SYMBOLS + CYRILLIC);
      faces.latin.push(...(COMMON.test(basename(file)) ? [face, face] : [face]));
      if (has('ж')) faces.cyrillic.push(face);
    }
  }
  return faces;
}
