import { expect, test } from 'bun:test';
import { STYLESHEETS } from '../src/stylesheets';
import { PALETTES } from '../src/tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

test.each(Object.keys(PALETTES))('every %s text colour reaches 4.5 on every ground', (scheme) => {
  const palette = PALETTES[scheme];
  for (const text of ['ink', 'ink-soft', 'gain', 'loss', 'danger'])
    for (const ground of ['canvas', 'surface', 'well', 'overlay'])
      expect(contrast(palette[text], palette[ground]), `${text} on ${ground}`).toBeGreaterThan(4.5);
});

test('the stylesheets match the tokens', async () => {
  for (const { file, text } of STYLESHEETS) expect(await Bun.file(file).text()).toBe(text);
});
