import type { CardCorners } from '@tcscan/contracts/scan';
import { clamp } from '@tcscan/vision/image/linear';
import { distance, poseOf, project, sizeOf } from '@tcscan/vision/image/pose';
import type { Crop } from '@tcscan/vision/live/crop';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View, type ImageStyle } from 'react-native';
import { serverUrl } from '@/lib/server';

export const CLOSE_UP = { width: 124, height: 62 };

const WHOLE_PICTURE: CardCorners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

interface CloseUpProps {
  uri: string;
  /** Where the card lies in the picture. A catalog picture is all card. */
  corners?: CardCorners;
  /** In shares of the upright card. */
  place: Crop;
  label?: string;
}

/** Grows the place to the close-up's shape, without running off the card. */
function viewOf({ x, y, width, height }: Crop, cardAspect: number): Crop {
  const shape = CLOSE_UP.width / CLOSE_UP.height / cardAspect;
  const across = Math.min(1, Math.max(width, height * shape));
  const down = Math.min(1, across / shape);
  return {
    x: clamp(x + (width - across) / 2, 0, 1 - across),
    y: clamp(y + (height - down) / 2, 0, 1 - down),
    width: across,
    height: down,
  };
}

function framing(
  { corners = WHOLE_PICTURE, place }: CloseUpProps,
  { width, height }: { width: number; height: number },
): { turn: number; picture: ImageStyle } {
  const pose = poseOf(corners.map(([x, y]) => [x * width, y * height]));
  const [cardWidth, cardHeight] = sizeOf(pose);
  const view = viewOf(place, cardWidth / cardHeight);
  const at = (across: number, down: number): [number, number] =>
    project(pose, view.x + across * view.width, view.y + down * view.height);
  const [left, right, middle] = [at(0, 0.5), at(1, 0.5), at(0.5, 0.5)];
  const scale = CLOSE_UP.width / distance(left, right);
  return {
    turn: -Math.atan2(right[1] - left[1], right[0] - left[0]),
    picture: {
      width: width * scale,
      height: height * scale,
      left: CLOSE_UP.width / 2 - middle[0] * scale,
      top: CLOSE_UP.height / 2 - middle[1] * scale,
    },
  };
}

/** One place on a card, enlarged and upright. */
export function CloseUp(props: CloseUpProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const framed = size && framing(props, size);
  return (
    <View className="overflow-hidden rounded-control bg-well" style={CLOSE_UP}>
      <View
        style={[
          CLOSE_UP,
          framed ? { transform: [{ rotate: `${framed.turn}rad` }] } : { opacity: 0 },
        ]}
      >
        <Image
          source={serverUrl(props.uri)}
          accessibilityLabel={props.label ?? ''}
          allowDownscaling={false}
          contentFit="fill"
          onLoad={({ source }) => setSize(source)}
          style={[{ position: 'absolute' }, framed?.picture ?? CLOSE_UP]}
        />
      </View>
    </View>
  );
}
