import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export function Rise({ children }: { children: ReactNode }): ReactElement {
  return <View className="motion-safe:animate-rise">{children}</View>;
}
