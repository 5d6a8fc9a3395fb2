import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { Icon, Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';

interface AddButtonProps {
  added: boolean;
  /** The spoken name, which has room to say where the card goes. */
  name: string;
  label?: string;
  onPress: () => void;
}

/** The result card's one main button. Once the card is added, it undoes that. */
export function AddButton({ added, name, label = 'Add', onPress }: AddButtonProps): ReactElement {
  const tone = added ? 'ink' : 'inverse';
  return (
    <Tappable
      guardsSpot
      aria-label={name}
      onPress={onPress}
      className={cn(
        'min-w-22 flex-row items-center justify-center gap-1.5 px-3',
        added ? 'bg-overlay' : 'bg-ink',
      )}
    >
      <Icon
        icon={added ? CheckIcon : PlusIcon}
        tone={added ? 'gain' : tone}
        size={16}
        weight="bold"
      />
      <Text variant="name" tone={tone} maxFontSizeMultiplier={1.35}>
        {added ? 'Undo' : label}
      </Text>
    </Tappable>
  );
}
