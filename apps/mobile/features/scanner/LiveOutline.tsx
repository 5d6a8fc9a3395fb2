import { distance } from '@tcscan/vision/image/pose';
import type { Corners } from '@tcscan/vision/types';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useColors } from '@/lib/colors';
import type { Scanner, Sight } from './scanner';

/** How far along each side a corner's curve reaches, in points. */
const ROUNDING = 10;

/** The picture covers the view, so its sides or its ends are cut off. */
function onScreen({ corners, aspect }: Sight, view: LayoutRectangle): Corners {
  const height = Math.max(view.height, view.width / aspect);
  return (corners ?? []).map(([x, y]) => [
    view.width / 2 + (x - 0.5) * height * aspect,
    view.height / 2 + (y - 0.5) * height,
  ]);
}

function roundedPath(corners: Corners): string {
  const steps = corners.map((corner, place) => {
    const toward = (offset: number): string => {
      const other = corners.at((place + offset) % corners.length) ?? corner;
      const share = ROUNDING / Math.max(2 * ROUNDING, distance(corner, other));
      return `${corner[0] + (other[0] - corner[0]) * share},${corner[1] + (other[1] - corner[1]) * share}`;
    };
    return `${place === 0 ? 'M' : 'L'}${toward(-1)} Q${corner.join()} ${toward(1)}`;
  });
  return `${steps.join(' ')} Z`;
}

/** The card as the device finds it: white, and green once it has been sent. */
export function LiveOutline({ scanner }: { scanner: Scanner }): ReactElement {
  const sight = useStore(scanner, (state) => state.sight);
  const [view, setView] = useState<LayoutRectangle | null>(null);
  const colors = useColors();
  const path = sight?.corners && view && roundedPath(onScreen(sight, view));
  const color = sight?.verdict === 'taken' ? colors.gain : colors.ink;
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
    >
      {path && (
        <Svg testID="card-outline" width={view.width} height={view.height}>
          <Path d={path} fill="none" stroke={colors.canvas} strokeOpacity={0.45} strokeWidth={6} />
          <Path d={path} fill="none" stroke={color} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}
