import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';

const CARD_ASPECT = 5 / 7;
/** Room at each side for the torch and the like. */
const GUTTER = 60;
const TALLEST = 560;
const CORNERS = [
  'top-0 left-0 rounded-tl-card border-t-3 border-l-3',
  'top-0 right-0 rounded-tr-card border-t-3 border-r-3',
  'bottom-0 left-0 rounded-bl-card border-b-3 border-l-3',
  'right-0 bottom-0 rounded-br-card border-r-3 border-b-3',
];

export interface GuideProps {
  /** `area` takes all the room that there is, for a page of cards. */
  shape?: 'card' | 'area';
  /** Something else shows where the card is. */
  hidden?: boolean;
  children?: ReactNode;
}

/** Corner brackets that show where to hold the card, as large as its parent allows. */
export function Guide({ shape = 'card', hidden, children }: GuideProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const height = Math.min(room.height - 20, (room.width - 2 * GUTTER) / CARD_ASPECT, TALLEST);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View
        className={cn('absolute items-center justify-center', shape === 'area' && 'inset-2')}
        style={shape === 'card' && height > 0 && { height, width: height * CARD_ASPECT }}
      >
        {CORNERS.map((corner) => (
          <View
            key={corner}
            className={cn(
              'absolute size-8 border-ink web:transition-opacity',
              corner,
              hidden && 'opacity-0',
            )}
          />
        ))}
        {children}
      </View>
    </View>
  );
}
