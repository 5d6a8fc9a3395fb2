import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { RADII } from '@tcscan/theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withUniwind } from 'uniwind';
import { useColors } from '@/lib/colors';
import { InputContext, type InputComponent } from './input-context';

const SheetInput = withUniwind(BottomSheetTextInput) as InputComponent;

export interface SheetPanelProps {
  onClose: () => void;
  draggable: boolean;
  scroll: boolean;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  onClose,
  draggable,
  scroll,
  header,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const content = (
    <InputContext value={SheetInput}>
      {header}
      {scroll ? children : <View className="flex-1">{children}</View>}
      {footer}
      <View style={{ height: insets.bottom }} />
    </InputContext>
  );
  return (
    <>
      <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-scrim" />
      <BottomSheet
        accessible={false}
        onClose={onClose}
        enablePanDownToClose={draggable}
        enableDynamicSizing={scroll}
        enableContentPanningGesture={scroll}
        snapPoints={scroll ? undefined : ['96%']}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADII.sheet }}
        handleIndicatorStyle={{ backgroundColor: colors.rule, width: 56, height: 6 }}
      >
        {scroll ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        ) : (
          <View className="flex-1">{content}</View>
        )}
      </BottomSheet>
    </>
  );
}
