import { useQuery } from '@tanstack/react-query';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Tappable } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';
import { serverUrl } from '@/lib/server';
import { loadPhoto } from '@/lib/storage/photos';
import { PictureViewer } from './PictureViewer';

interface PictureProps {
  uri: string | null;
  label: string;
  width?: number;
}

/** A thumbnail that opens the whole picture. */
export function Picture({ uri, label, width = 72 }: PictureProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} disabled={!uri} onPress={() => setOpen(true)}>
        <CardFrame uri={uri} width={width} />
      </Tappable>
      {open && uri && (
        <PictureViewer uri={serverUrl(uri)} label={label} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function StoredPicture({
  name,
  ...picture
}: Omit<PictureProps, 'uri'> & { name: string }): ReactElement {
  const { data } = useQuery({ queryKey: ['stored', name], queryFn: () => loadPhoto(name) });
  return <Picture uri={data?.uri ?? null} {...picture} />;
}

interface StoredPicturesProps {
  names: string[];
  onRemove?: (name: string) => void;
}

/** Pictures that have not been sent yet. */
export function StoredPictures({ names, onRemove }: StoredPicturesProps): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {names.map((name, index) => (
        <View key={name} className="flex-row items-start">
          <StoredPicture name={name} label={`Picture ${index + 1}`} width={44} />
          {onRemove ? (
            <IconButton
              icon={XIcon}
              guardsSpot
              label={`Remove picture ${index + 1}`}
              onPress={() => onRemove(name)}
            />
          ) : (
            <View className="w-2" />
          )}
        </View>
      ))}
    </View>
  );
}
