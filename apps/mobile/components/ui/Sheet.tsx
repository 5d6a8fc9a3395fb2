import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScopedTheme, Uniwind } from 'uniwind';
import { BottomSpaceContext } from './bottom-space';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { useToastsOverSheet } from './toast';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  /** False gives a tall sheet without padding, for a child that scrolls or fills it. */
  scroll?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, or a centred dialog on a wide screen. Its children mount only while it is open. */
export function Sheet({ open, ...sheet }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  onClose,
  title,
  dirty,
  scroll = true,
  footer,
  children,
}: Omit<SheetProps, 'open'>): ReactElement {
  // A sheet opened from the always-dark camera follows the system like any other.
  const [theme] = useState(Uniwind.currentTheme);
  useToastsOverSheet();

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  const header = (
    <View className="flex-row items-center gap-2 pr-2 pl-4">
      <Text variant="heading" role="heading" aria-level={2} className="flex-1 py-3">
        {title}
      </Text>
      <IconButton icon={XIcon} label="Close" onPress={close} />
    </View>
  );
  return (
    <Overlay label={title} onRequestClose={close}>
      <ScopedTheme theme={theme}>
        <BottomSpaceContext value={0}>
          <SheetPanel
            onClose={close}
            draggable={!dirty}
            scroll={scroll}
            header={header}
            footer={
              footer ? <View className="gap-2 border-t border-rule px-4 py-3">{footer}</View> : null
            }
          >
            {scroll ? <View className="gap-4 px-4 pb-4">{children}</View> : children}
          </SheetPanel>
        </BottomSpaceContext>
      </ScopedTheme>
    </Overlay>
  );
}
