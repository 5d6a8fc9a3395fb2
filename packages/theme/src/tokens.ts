const dark = {
  canvas: '#070707',
  surface: '#101010',
  well: '#191919',
  overlay: '#232323',
  rule: '#2c2c2c',
  ink: '#f2f2f2',
  'ink-soft': '#a4a4a4',
  gain: '#2fca6f',
  loss: '#c6916e',
  danger: '#f2716a',
  scrim: '#000000d9',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;

const light: Palette = {
  canvas: '#f5f5f5',
  surface: '#ffffff',
  well: '#ebebeb',
  overlay: '#e1e1e1',
  rule: '#d1d1d1',
  ink: '#121212',
  'ink-soft': '#5d5d5d',
  gain: '#006e33',
  loss: '#8a4f22',
  danger: '#be222a',
  scrim: '#00000080',
};

export const PALETTES = { dark, light };

export const RADII = { control: 3, card: 10, sheet: 20 };

/** A phone picks a font file by name alone, so each weight is a family of its own. */
export const TYPEFACES = {
  body: 'Lato_400Regular',
  strong: 'Lato_700Bold',
  mono: 'GeistMono_400Regular',
  'mono-strong': 'GeistMono_600SemiBold',
} as const;
