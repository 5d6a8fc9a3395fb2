import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type * as OpenType from 'opentype.js';
import { tag } from './svg';

const require = createRequire(import.meta.url);
// The package's two builds export differently; `require` gives Node and Bun the same one.
const { parse } = require('opentype.js') as typeof OpenType;

const FILES = {
  regular: 'lato/400Regular/Lato_400Regular',
  italic: 'lato/400Regular_Italic/Lato_400Regular_Italic',
  black: 'lato/900Black/Lato_900Black',
  japanese: 'kosugi/Kosugi_400Regular',
};
type Weight = keyof typeof FILES;
const JAPANESE = /[\u3000-\u9fff]/;

interface Letter {
  outline: string;
  advance: number;
}

const EM = 100;
const fonts: Partial<Record<Weight, OpenType.Font>> = {};
const letters: Record<string, Letter> = {};

function loadFont(weight: Weight): OpenType.Font {
  const file = `@expo-google-fonts/${FILES[weight]}.ttf`;
  return parse(new Uint8Array(readFileSync(require.resolve(file))).buffer, { lowMemory: true });
}

function traceLetter(character: string, latinWeight: Weight): Letter {
  const weight = JAPANESE.test(character) ? 'japanese' : latinWeight;
  const font = (fonts[weight] ??= loadFont(weight));
  const glyph = font.charToGlyph(character);
  return {
    outline: glyph.getPath(0, 0, EM).toPathData(0),
    advance: ((glyph.advanceWidth ?? 0) * EM) / font.unitsPerEm,
  };
}

export interface TextStyle {
  size: number;
  fill: string;
  weight?: Weight;
  /** 0 starts at x, 0.5 centres on it, 1 ends at it. */
  anchor?: number;
  /** Extra room between letters, in hundredths of the size. */
  tracking?: number;
  /** Longer text shrinks to fit. */
  maxWidth?: number;
}

/** Text as outlines, so that it looks the same on a machine with no fonts. */
export function text(content: string, x: number, y: number, style: TextStyle): string {
  const { size, fill, weight = 'regular', anchor = 0, tracking = 0, maxWidth = Infinity } = style;
  let width = 0;
  const outlines = [...content].map((character) => {
    const letter = (letters[weight + character] ??= traceLetter(character, weight));
    const placed = tag('path', { d: letter.outline, transform: `translate(${width})` });
    width += letter.advance + tracking;
    return placed;
  });
  const scale = Math.min(size / EM, maxWidth / width);
  const transform = `translate(${x - anchor * width * scale} ${y}) scale(${scale})`;
  return tag('g', { transform, fill }, outlines);
}
