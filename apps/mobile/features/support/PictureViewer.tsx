import { Image } from 'expo-image';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { Overlay } from '@/components/ui/Overlay';

const MAX_ZOOM = 8;
const TAP_ZOOM = 3;

interface PictureViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

/** A picture on the whole screen. A tap or the buttons zoom it, and it then scrolls both ways. */
export function PictureViewer({ uri, label, onClose }: PictureViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState({ y: 0, width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  /** The spot to keep in the middle, as fractions of the picture's box. */
  const centre = useRef({ x: 0.5, y: 0.5 });
  const [width, height] = [frame.width * zoom, frame.height * zoom];

  return (
    <Overlay label={label} onRequestClose={onClose}>
      <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-1 border-b border-rule py-1 pr-1 pl-4">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <IconButton
            repeatable
            icon={MagnifyingGlassMinusIcon}
            label="Zoom out"
            disabled={zoom === 1}
            onPress={() => setZoom(Math.max(1, zoom / 2))}
          />
          <IconButton
            repeatable
            icon={MagnifyingGlassPlusIcon}
            label="Zoom in"
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(Math.min(MAX_ZOOM, zoom * 2))}
          />
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          ref={down}
          tabIndex={0}
          className="flex-1"
          maximumZoomScale={MAX_ZOOM}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onContentSizeChange={() =>
            down.current?.scrollTo({
              y: centre.current.y * height - frame.height / 2,
              animated: false,
            })
          }
        >
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            onContentSizeChange={() =>
              across.current?.scrollTo({
                x: centre.current.x * width - frame.width / 2,
                animated: false,
              })
            }
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={({ nativeEvent: { pageX, pageY } }) => {
                if (zoom === 1)
                  centre.current = { x: pageX / width, y: (pageY - frame.y) / height };
                setZoom(zoom === 1 ? TAP_ZOOM : 1);
              }}
            >
              <Image
                source={uri}
                accessibilityLabel={label}
                contentFit="contain"
                allowDownscaling={false}
                style={{ width, height }}
              />
            </Pressable>
          </ScrollView>
        </ScrollView>
      </View>
    </Overlay>
  );
}
