import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import { useWide } from '@/lib/layout';
import type { SheetPanelProps } from './SheetPanel';

// A browser scrolls and lifts inputs by itself, and a dragged sheet would only fight it.
export function SheetPanel({
  onClose,
  scroll,
  header,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const wide = useWide();
  return (
    <View className={cn('flex-1 items-center', wide ? 'justify-center' : 'justify-end')}>
      <div onClick={onClose} className="absolute inset-0 bg-scrim" />
      <View
        className={cn(
          'w-full max-w-xl overflow-hidden border-rule bg-surface pt-2 pb-safe motion-safe:animate-rise',
          wide ? 'max-h-[86%] rounded-sheet border' : 'max-h-[94%] rounded-t-sheet border-t',
          !scroll && 'h-full',
        )}
      >
        {header}
        {scroll ? (
          <ScrollView tabIndex={0}>{children}</ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer}
      </View>
    </View>
  );
}
