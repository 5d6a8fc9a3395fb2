import type { ColorName } from '@tcscan/theme/tokens';
import type { Icon as Glyph, IconWeight } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/lib/colors';
import type { Tone } from './Text';

export type { Glyph };

const colorOf = (tone: Tone): ColorName =>
  tone === 'soft' ? 'ink-soft' : tone === 'inverse' ? 'canvas' : tone;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  weight?: IconWeight;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Shape,
  size = 20,
  tone = 'ink',
  weight,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape size={size} weight={weight} color={colors[colorOf(tone)]} />
    </View>
  );
});

export function Spinner({
  tone = 'soft',
  label = 'Loading',
}: {
  tone?: Tone;
  label?: string;
}): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColors()[colorOf(tone)]} />;
}
