import type { CardCorners } from '@tcscan/contracts/scan';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Spinner, Tappable, Text } from '@/components/ui';
import { figureOf } from '@/features/scan-result/describe-record';
import { isCounted, type Scanned } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney } from '@/lib/money';
import { shownCardOf, spokenCard } from './describe';

/** Fractions of the photo's width and height. */
export interface Spot {
  x: number;
  y: number;
}

const MOST_OF_WINDOW = 0.56;
const USUAL_SHAPE = 3 / 4;

const percent = (share: number): DimensionValue => `${100 * share}%`;
const inPhoto = (share: number): number => Math.min(1, Math.max(0, share));

function boxOf(corners: CardCorners): Record<'left' | 'top' | 'width' | 'height', DimensionValue> {
  const [xs, ys] = [corners.map(([x]) => inPhoto(x)), corners.map(([, y]) => inPhoto(y))];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    left: percent(left),
    top: percent(top),
    width: percent(Math.max(...xs) - left),
    height: percent(Math.max(...ys) - top),
  };
}

/** White on black, so that it shows on any card and any binder. A card in no total is dashed. */
function Outlines({
  cards,
  width,
  height,
}: {
  cards: Scanned[];
  width: number;
  height: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {cards.flatMap((record) => {
        const points = record.corners?.map(([x, y]) => `${x * width},${y * height}`).join(' ');
        if (!points) return [];
        const shape = { points, fill: 'none', strokeLinejoin: 'round' } as const;
        const dashes = isCounted(record) ? undefined : [6, 5];
        return [
          <Polygon key={`${record.key}:edge`} {...shape} stroke="black" strokeWidth={4} />,
          <Polygon
            key={record.key}
            {...shape}
            stroke="white"
            strokeWidth={2}
            strokeDasharray={dashes}
          />,
        ];
      })}
    </Svg>
  );
}

interface PagePhotoProps {
  uri: string | null;
  cards: Scanned[];
  /** Where a missed card is being looked for. */
  looking: Spot | null;
  onCard: (record: Scanned) => void;
  onElsewhere?: (spot: Spot) => void;
}

/** The photo with each card outlined and priced. */
export function PagePhoto({
  uri,
  cards,
  looking,
  onCard,
  onElsewhere,
}: PagePhotoProps): ReactElement {
  const money = useMoney();
  const frame = useRef<View>(null);
  const [room, setRoom] = useState(0);
  const [shape, setShape] = useState(USUAL_SHAPE);
  const width = Math.min(room, MOST_OF_WINDOW * useWindowDimensions().height * shape);
  const height = width / shape;

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    frame.current?.measure((_x, _y, across, down, left, top) =>
      onElsewhere?.({ x: inPhoto((pageX - left) / across), y: inPhoto((pageY - top) / down) }),
    );
  }

  return (
    <View
      className="items-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View
        ref={frame}
        testID="page-photo"
        className="overflow-hidden rounded-card bg-well"
        style={{ width, height }}
      >
        {uri && (
          <Image
            source={uri}
            accessibilityLabel="Your photo"
            contentFit="fill"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setShape(source.width / source.height)}
          />
        )}
        <Outlines {...{ cards, width, height }} />
        {/* Without a pointer, a missed card is added by search. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0"
          disabled={!onElsewhere}
          onPress={press}
        />
        {cards.map(
          (record, place) =>
            record.corners && (
              <Tappable
                key={record.key}
                aria-label={spokenCard(record, place, money)}
                className="absolute items-center justify-end pb-1"
                style={boxOf(record.corners)}
                onPress={() => onCard(record)}
              >
                <Text
                  variant="price"
                  maxFontSizeMultiplier={1.2}
                  className={cn(
                    'rounded-control px-1 text-center text-xs',
                    isCounted(record) ? 'bg-canvas' : 'bg-loss text-canvas',
                  )}
                >
                  {shownCardOf(record) ? figureOf(record, money) : '?'}
                </Text>
              </Tappable>
            ),
        )}
        {looking && (
          <View
            role="progressbar"
            aria-label="Looking for a card"
            className="absolute -mt-5 -ml-5 size-10 items-center justify-center rounded-card bg-canvas"
            style={{ left: percent(looking.x), top: percent(looking.y) }}
          >
            <Spinner />
          </View>
        )}
      </View>
    </View>
  );
}
