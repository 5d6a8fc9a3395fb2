import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';

interface NoticeProps {
  photoUri: string | null;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The user's own photo beside what became of it. */
export function Notice({ photoUri, title, message, children }: NoticeProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <CardFrame uri={photoUri} width={68} label="Your photo" />
        <View role="alert" className="flex-1 gap-1">
          <Text variant="strong" className="leading-5">
            {title}
          </Text>
          <Text variant="small" tone="soft">
            {message}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
