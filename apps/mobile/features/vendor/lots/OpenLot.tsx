import { hasAccess } from '@tcscan/contracts/account';
import { isUndecided, listLots, type Lot } from '@tcscan/contracts/lots';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StackPlusIcon } from 'phosphor-react-native/src/icons/StackPlus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, Tappable, Text } from '@/components/ui';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { useApiQuery } from '@/lib/api';
import { useUser } from '@/lib/session/session';
import { useVendorSelection } from '../selection';
import { contentsOf } from './describe-lot';
import { addToLot, removeItem, useLot } from './lot-queue';
import { TotalsBar } from './TotalsBar';

// The Scan tab's part of a lot.

const NEWEST_UNDECIDED = { query: { undecided: 'true', limit: 1 } } as const;

/** The lot last opened on this device while it is undecided, or else the newest such lot. */
export function useOpenLot(): Lot | undefined {
  const pro = hasAccess(useUser(), 'pro');
  const chosenId = useVendorSelection((selection) => selection.lotId);
  const chosen = useLot(pro ? chosenId : null);
  const lacksOne =
    pro && (chosen.lot ? !isUndecided(chosen.lot) : !chosenId || chosen.query.isError);
  const newest = useApiQuery(listLots, NEWEST_UNDECIDED, { enabled: lacksOne });
  const fallback = useLot(lacksOne ? newest.data?.items[0]?.id : null);
  const { lot } = lacksOne ? fallback : chosen;
  return lot && isUndecided(lot) ? lot : undefined;
}

export function OpenLotBar({ lot }: { lot: Lot }): ReactElement {
  return (
    <Tappable
      onPress={() => router.push(`/lots/${lot.id}`)}
      className="flex-row items-center gap-2 border-t border-rule px-4 py-1.5"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text
            variant="caption"
            tone="ink"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="min-w-16 flex-1"
          >
            Lot: {lot.customerLabel}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.4} className="shrink">
            {contentsOf(lot.totals)}
          </Text>
        </View>
        <TotalsBar lot={lot} />
      </View>
      <Icon icon={CaretRightIcon} size={14} tone="soft" weight="bold" />
    </Tappable>
  );
}

export function AddToLotButton({ scanned }: { scanned: ScannedCard }): ReactElement | null {
  const lot = useOpenLot();
  if (!lot) return null;
  const { key, chosen, condition } = scanned;
  const item = lot.items.find(({ id }) => id === key);
  return (
    <Button
      compact
      label={item ? 'In lot · Undo' : 'Add to lot'}
      icon={item ? CheckIcon : StackPlusIcon}
      variant={item ? 'outline' : 'primary'}
      className="w-full"
      onPress={() => (item ? removeItem(item) : addToLot(lot.id, key, { ...chosen, condition }))}
    />
  );
}
