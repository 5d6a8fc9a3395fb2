import { PALETTES } from '@tcscan/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

/** How far the shade fades on beyond the controls that it lies under. */
const FADE = 28;

const black = (opacity: string): string => `${PALETTES.dark.canvas}${opacity}`;

/** Darkens the picture behind its parent's controls, so that they can be read over a white table. */
export function Shade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const far = edge === 'top' ? 'bottom' : 'top';
  return (
    <LinearGradient
      colors={[black('e6'), black('b8'), black('00')]}
      locations={[0, 0.7, 1]}
      start={{ x: 0, y: edge === 'top' ? 0 : 1 }}
      end={{ x: 0, y: edge === 'top' ? 1 : 0 }}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        [edge]: 0,
        [far]: -FADE,
        pointerEvents: 'none',
      }}
    />
  );
}
