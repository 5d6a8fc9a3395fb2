import type { ReactElement } from 'react';
import { Tappable, Text } from '@/components/ui';
import { cn } from '@/lib/cn';

interface AddButtonProps {
  added: boolean;
  /** The spoken name, which has room to say where the card goes. */
  name: string;
  /** Under "Add", when the card does not go to the collection. */
  where?: string;
  onPress: () => void;
}

/** The result card's one main button. Once the card is added, it undoes that. */
export function AddButton({ added, name, where, onPress }: AddButtonProps): ReactElement {
  const tone = added ? 'ink' : 'inverse';
  return (
    <Tappable
      aria-label={name}
      onPress={onPress}
      className={cn(
        'w-19 items-center justify-center rounded-control border',
        added ? 'border-rule bg-well' : 'border-ink bg-ink',
      )}
    >
      <Text variant="name" tone={tone} maxFontSizeMultiplier={1.2}>
        {added ? 'Added' : 'Add'}
      </Text>
      {(added || where) && (
        <Text variant="caption" tone={added ? 'soft' : tone} maxFontSizeMultiplier={1.1}>
          {added ? 'Undo' : where}
        </Text>
      )}
    </Tappable>
  );
}
