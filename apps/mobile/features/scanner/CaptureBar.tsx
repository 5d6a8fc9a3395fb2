import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Switch, Tappable, Text } from '@/components/ui';
import { Shutter } from '@/features/camera/Shutter';
import type { Capture } from './useCapture';

export function CaptureBar({ capture }: { capture: Capture }): ReactElement {
  const { handsFree, setHandsFree } = capture;
  const off = capture.status !== 'live';
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Tappable onPress={capture.choosePhoto} className="flex-1 items-center justify-center gap-1">
        <Icon icon={ImageIcon} />
        <Text variant="name" className="text-center">
          Choose a photo
        </Text>
      </Tappable>
      {handsFree ? (
        <Shutter label="Stop scanning" icon={PauseIcon} onPress={() => setHandsFree(false)} />
      ) : (
        <Shutter label="Scan card" disabled={off} onPress={capture.shoot} />
      )}
      <Switch
        label="Hands-free"
        value={handsFree}
        onChange={setHandsFree}
        disabled={off}
        className="flex-1 flex-col-reverse justify-center gap-1"
      />
    </View>
  );
}
