import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/lib/colors';

const SCENES = [
  {
    place: 'translate(-92 14) rotate(-14) scale(.86)',
    sky: '#27508f',
    sun: '#d9ecff',
    far: '#3f78bd',
    near: '#14284a',
  },
  {
    place: 'translate(92 14) rotate(14) scale(.86)',
    sky: '#1f6b55',
    sun: '#e8f7c5',
    far: '#3b9a72',
    near: '#0f3529',
  },
  { place: '', sky: '#d9583b', sun: '#ffd98a', far: '#93323a', near: '#421a2b' },
];

/** A fan of cards with the middle one in the viewfinder. */
export function SignInArt(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="min-h-52 flex-1 items-center justify-center">
      <View className="absolute h-full max-h-130 w-full">
        <Svg width="100%" height="100%" viewBox="-190 -130 380 260">
          {SCENES.map(({ place, sky, sun, far, near }) => (
            <G key={sky} transform={place || undefined}>
              <Rect
                x={-60}
                y={-84}
                width={120}
                height={168}
                rx={7}
                fill={colors.surface}
                stroke={colors.rule}
              />
              <Rect x={-52} y={-76} width={104} height={104} fill={sky} />
              <Circle cx={14} cy={-38} r={19} fill={sun} />
              <Path d="M-52 28V-8l30-28L8 0l18-16L52 8v20z" fill={far} />
              <Path d="M-52 28V14l22-12L0 18 28 4l24 14v10z" fill={near} />
              <Path d="M-52 43H8" stroke={colors.ink} strokeWidth={6} />
              <Path d="M-52 58h96M-52 68h64" stroke={colors.rule} strokeWidth={4} />
            </G>
          ))}
          <Path
            d="M-74-74v-24h24M50-98h24v24M74 74v24H50M-50 98h-24V74"
            fill="none"
            stroke={colors.ink}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </View>
  );
}
