import { PALETTES, type Palette } from '@tcscan/theme/tokens';
import { useUniwind } from 'uniwind';

/** Raw colours, for icons, charts and other parts that take no class name. */
export function useColors(): Palette {
  return useUniwind().theme === 'dark' ? PALETTES.dark : PALETTES.light;
}
