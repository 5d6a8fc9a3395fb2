import { TYPEFACES, PALETTES, RADII } from './tokens';

const HEADER = '/* Written from src/tokens.ts by `npm run generate -w packages/theme`. */';

function block(selector: string, lines: string[]): string[] {
  return [`${selector} {`, ...lines.map((line) => `  ${line}`), '}'];
}

function variables(prefix: string, values: Record<string, string | number>, unit = ''): string[] {
  return Object.entries(values).map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`);
}

const radii = variables('radius', RADII, 'px');
const dark = variables('color', PALETTES.dark);
const light = variables('color', PALETTES.light);

/** The tokens as Tailwind themes: one for the app (Uniwind) and one for plain web pages. */
export const STYLESHEETS = Object.entries({
  'app.css': [
    ...block('@theme', [...radii, ...variables('font', TYPEFACES)]),
    ...block(
      '@layer theme',
      block(':root', [...block('@variant dark', dark), ...block('@variant light', light)]),
    ),
  ],
  'web.css': [
    ...block('@theme', [...radii, ...light]),
    ...block('@media (prefers-color-scheme: dark)', block(':root', dark)),
  ],
}).map(([name, lines]) => ({
  file: new URL(`../css/${name}`, import.meta.url),
  text: [HEADER, ...lines, ''].join('\n'),
}));
