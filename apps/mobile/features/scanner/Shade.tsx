import { PALETTES } from '@tcscan/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** How far the shade fades on beyond the controls that it lies under. */
const FADE = 32;

const black = (opacity: string): string => `${PALETTES.dark.canvas}${opacity}`;

/** Darkens the picture behind its parent's controls, so that they can be read over a white table. */
export function Shade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const top = edge === 'top';
  const [near, away] = [black('c2'), black('00')];
  return (
    <View className="absolute inset-0" style={{ backgroundColor: near, pointerEvents: 'none' }}>
      <LinearGradient
        colors={top ? [near, black('4d'), away] : [away, black('4d'), near]}
        style={{
          position: 'absolute',
          left: 0,
          right: 0,
          [top ? 'bottom' : 'top']: -FADE,
          height: FADE,
        }}
      />
    </View>
  );
}
