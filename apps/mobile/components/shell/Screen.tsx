import { router, useIsFocused, type Href } from 'expo-router';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '@/components/ui/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { BottomSpaceContext } from '@/components/ui/bottom-space';
import { useToastsOverTitle } from '@/components/ui/toast';
import { cn } from '@/lib/cn';
import { DemoMark } from './DemoMark';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing under it. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. Names where it leads when there is nothing to go back to. */
  back?: Href;
  actions?: ReactNode;
  /** False for a child that scrolls by itself, such as a PagedList; it gets no padding. */
  scroll?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomSpace = use(BottomSpaceContext);
  const focused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastsOverTitle(focused && Boolean(footer));
  const spaceUnderContent = footer ? 0 : bottomSpace;
  const footerBar = footer ? (
    <View className="border-t border-rule bg-canvas" style={{ paddingBottom: bottomSpace }}>
      <View
        className="gap-2 px-4 py-3"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    // A browser would otherwise let the Tab key reach screens that lie underneath.
    <View
      role="main"
      className={cn('flex-1 bg-canvas', !focused && 'web:invisible')}
      style={{ paddingTop: top }}
    >
      <View className="w-full max-w-3xl flex-1 self-center">
        <View
          className={cn('min-h-16 flex-row items-center gap-2 py-2 pr-4', back ? 'pl-1' : 'pl-4')}
        >
          {back && <IconButton icon={ArrowLeftIcon} label="Back" onPress={() => goBack(back)} />}
          <View className="flex-1">
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className={cn(back && 'text-xl')}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="mono" tone="soft" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {!back && <DemoMark />}
          {actions}
        </View>
        {scroll ? (
          <>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + 32}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 16,
                paddingHorizontal: 16,
                paddingTop: 4,
                paddingBottom: spaceUnderContent + 24,
              }}
            >
              {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottomSpace }}>{footerBar}</KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={top - bottomSpace}
            style={{ flex: 1 }}
          >
            <BottomSpaceContext value={spaceUnderContent}>
              <View className="flex-1">{children}</View>
            </BottomSpaceContext>
            {footerBar}
          </KeyboardAvoidingView>
        )}
      </View>
    </View>
  );
}
