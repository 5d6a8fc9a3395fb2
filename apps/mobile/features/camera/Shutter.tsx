import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, type Glyph } from '@/components/ui';

interface ShutterProps {
  label: string;
  icon?: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

export function Shutter({ label, icon = ScanIcon, ...press }: ShutterProps): ReactElement {
  return (
    <Tappable
      guardsSpot
      aria-label={label}
      className="size-16 rounded-card border-2 border-ink p-1"
      {...press}
    >
      <View className="flex-1 items-center justify-center rounded-[5px] bg-ink">
        <Icon icon={icon} tone="inverse" size={26} weight="bold" />
      </View>
    </Tappable>
  );
}
