import { MARK } from '@tcscan/theme/mark';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/lib/colors';

export function Mark({ size }: { size: number }): ReactElement {
  const { ink } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={MARK.corners} fill="none" stroke={ink} strokeWidth={MARK.cornerWidth} />
      <Path d={MARK.card} fill={ink} fillRule="evenodd" />
    </Svg>
  );
}
