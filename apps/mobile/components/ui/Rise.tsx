import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** Its content rises into place when it mounts. Reanimated skips that under reduced motion. */
export function Rise({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View entering={FadeInDown.duration(160)}>{children}</Animated.View>;
}
