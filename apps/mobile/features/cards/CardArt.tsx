import type { Card } from '@tcscan/contracts/cards';
import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { serverUrl } from '@/lib/server';

const THUMBNAIL_UP_TO = 96;

interface PictureProps {
  /** A path on the server or a file on the device. */
  uri: string | null;
  width: number;
  /** Without one the picture is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
}

/** Any picture in a card's 5:7 frame. */
export function CardFrame({ uri, width, label = '', fit = 'cover' }: PictureProps): ReactElement {
  return (
    <View
      className="items-center justify-center overflow-hidden bg-well"
      style={{ width, height: Math.round(width * 1.4), borderRadius: Math.max(3, width / 22) }}
    >
      {uri ? (
        <Image
          source={serverUrl(uri)}
          recyclingKey={uri}
          accessibilityLabel={label}
          contentFit={fit}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon icon={ImageIcon} tone="soft" />
      )}
    </View>
  );
}

export function CardArt({
  card,
  width = 44,
}: {
  card: Pick<Card, 'imageUrl'>;
  width?: number;
}): ReactElement {
  const { imageUrl } = card;
  const uri = imageUrl && width <= THUMBNAIL_UP_TO ? `${imageUrl}?size=thumb` : imageUrl;
  return <CardFrame uri={uri} width={width} fit="contain" />;
}
