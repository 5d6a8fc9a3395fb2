import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, Switch, Tappable, Text, type Glyph } from '@/components/ui';
import { Shutter } from '@/features/camera/Shutter';
import { cn } from '@/lib/cn';
import type { Mode, Scanner } from './scanner';

interface ToolProps extends PressableProps {
  icon: Glyph;
  label: string;
  /** Makes it a switch. */
  on?: boolean;
}

function Tool({ icon, label, on, ...press }: ToolProps): ReactElement {
  return (
    <Tappable
      {...(on !== undefined && { role: 'switch', 'aria-checked': on })}
      className="min-h-14 grow basis-0 items-center justify-center gap-0.5"
      {...press}
    >
      <View className={cn('h-8 w-11 items-center justify-center rounded-control', on && 'bg-ink')}>
        <Icon
          icon={icon}
          size={22}
          tone={on ? 'inverse' : 'ink'}
          weight={on ? 'fill' : 'regular'}
        />
      </View>
      <Text
        variant="name"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="text-[12px] leading-[16px]"
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface ControlsProps {
  scanner: Scanner;
  live: boolean;
  onShoot: () => void;
  onChoosePhotos: () => void;
}

export function Controls({ scanner, live, onShoot, onChoosePhotos }: ControlsProps): ReactElement {
  const mode = useStore(scanner, (state) => state.mode);
  const switchFor = (wanted: Mode): Pick<ToolProps, 'on' | 'onPress'> => ({
    on: mode === wanted,
    onPress: () => scanner.setMode(mode === wanted ? 'card' : wanted),
  });
  return (
    <View className="w-full max-w-110 flex-row items-center self-center px-1 py-2">
      <Tool icon={ImageIcon} label="Photos" aria-label="Choose photos" onPress={onChoosePhotos} />
      <Tool icon={MagnifyingGlassIcon} label="Search" onPress={() => scanner.open('search')} />
      <View className="px-2">
        <Shutter
          label={mode === 'page' ? 'Scan page' : 'Scan card'}
          icon={mode === 'page' ? GridNineIcon : undefined}
          disabled={!live}
          onPress={onShoot}
        />
      </View>
      <Tool icon={LightningIcon} label="Hands-free" disabled={!live} {...switchFor('hands-free')} />
      <Tool icon={GridNineIcon} label="Page" aria-label="Page mode" {...switchFor('page')} />
    </View>
  );
}

/** In place of the controls, while the camera is denied or missing. */
export function WithoutCamera({
  scanner,
  onChoosePhotos,
}: Pick<ControlsProps, 'scanner' | 'onChoosePhotos'>): ReactElement {
  const page = useStore(scanner, (state) => state.mode === 'page');
  const button = { compact: true, variant: 'outline', className: 'shrink grow' } as const;
  return (
    <>
      <View className="flex-row gap-2">
        <Button {...button} label="Choose a photo" icon={ImageIcon} onPress={onChoosePhotos} />
        <Button
          {...button}
          label="Search manually"
          icon={MagnifyingGlassIcon}
          onPress={() => scanner.open('search')}
        />
      </View>
      <Switch
        label="Page mode"
        value={page}
        onChange={(on) => scanner.setMode(on ? 'page' : 'card')}
        className="self-center"
      />
    </>
  );
}
