import type { Post, Content } from '@tcscan/contracts/community';
import { Image } from 'expo-image';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { formatAgo } from '@/lib/format';
import { serverUrl } from '@/lib/server';
import { LongText } from './LongText';

interface ContentViewProps<Shown extends Content> {
  content: Shown;
  onMenu: () => void;
  children?: ReactNode;
}

export function ContentView({
  content,
  onMenu,
  children,
}: ContentViewProps<Content>): ReactElement {
  return (
    <View role="article" className="gap-2 border-b border-rule pb-3">
      <View className="-mb-2 flex-row items-center gap-2 pt-1">
        <Text variant="name" numberOfLines={1} className="shrink">
          {content.authorName}
        </Text>
        <Text variant="mono" tone="soft" className="grow">
          {formatAgo(content.createdAt)}
        </Text>
        <IconButton
          icon={DotsThreeIcon}
          label={`Actions on what ${content.authorName} wrote`}
          className="-mr-2"
          onPress={onMenu}
        />
      </View>
      <LongText text={content.text} />
      {children}
    </View>
  );
}

export function PostPhoto({ uri }: { uri: string }): ReactElement {
  return (
    <View className="h-64 overflow-hidden rounded-card bg-well">
      <Image
        source={uri}
        recyclingKey={uri}
        accessibilityLabel="The post's photo"
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}

export function PostView({ children, ...view }: ContentViewProps<Post>): ReactElement {
  const { card, photoUrl } = view.content;
  return (
    <ContentView {...view}>
      {photoUrl && <PostPhoto uri={serverUrl(photoUrl)} />}
      {card && (
        <CardRow
          card={card}
          onPress={() => showCardDetail(card)}
          className="rounded-card border bg-surface px-3"
        />
      )}
      {children}
    </ContentView>
  );
}
