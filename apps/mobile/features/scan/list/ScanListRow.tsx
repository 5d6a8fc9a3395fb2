import { valueAt } from '@tcscan/contracts/cards';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Stepper } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { joinFacts, priceAt, priceDateOf } from '@/features/cards/describe';
import { VariantChooser } from '@/features/cards/VariantChooser';
import { tallyOf, type ScanListItem } from './scan-list';

const MAX_QUANTITY = 999;

export function priceNoteOf({ chosen: { prices }, condition, quantity }: ScanListItem): string {
  const { estimated } = valueAt(prices, condition);
  const price = priceAt(prices, estimated ? 'NM' : condition);
  return [
    quantity > 1 && `${quantity} copies`,
    estimated && 'estimated',
    price && priceDateOf(price),
  ]
    .filter(Boolean)
    .join('\n');
}

interface ScanListRowProps {
  line: ScanListItem;
  editing: boolean;
  onToggle: () => void;
  onEdit: (edit: Partial<ScanListItem>) => void;
  onRemove: () => void;
}

export function ScanListRow({
  line,
  editing,
  onToggle,
  onEdit,
  onRemove,
}: ScanListRowProps): ReactElement {
  const { chosen, condition, quantity } = line;
  return (
    <CardRow
      card={chosen.card}
      detail={joinFacts(condition, line.entryId && 'In collection')}
      price={tallyOf([line]).value}
      priceNote={priceNoteOf(line)}
      onPress={onToggle}
      trailing={
        <IconButton
          icon={TrashIcon}
          label={`Remove ${chosen.card.name}`}
          className="-mr-2"
          onPress={onRemove}
        />
      }
    >
      {editing && (
        <View className="gap-2 pb-2">
          <ConditionChooser value={condition} onChange={(next) => onEdit({ condition: next })} />
          <VariantChooser scanned={line} onRevise={onEdit} />
          <Stepper
            label="quantity"
            value={quantity}
            max={MAX_QUANTITY}
            onChange={(next) => onEdit({ quantity: next })}
          />
        </View>
      )}
    </CardRow>
  );
}
