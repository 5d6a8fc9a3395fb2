import { hasAccess } from '@tcscan/contracts/account';
import { listLots, type Lot } from '@tcscan/contracts/lots';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { isSettled, type Scanned } from '@/features/scanned';
import { useApiQuery } from '@/lib/api';
import { useUser } from '@/lib/session/session';
import { useVendorSelection } from '../selection';
import { contentsOf } from './describe-lot';
import { addToLot, removeItem, useLot } from './lot-queue';
import { TotalsBar } from './TotalsBar';

// The Scan tab's part of a lot.

const UNDECIDED = { query: { undecided: 'true' } } as const;

const isOpen = ({ status }: Pick<Lot, 'status'>): boolean => status === 'open';

/** The lot last opened on this device while it is open, or else the newest open one. */
export function useOpenLot(): Lot | undefined {
  const pro = hasAccess(useUser(), 'pro');
  const chosenId = useVendorSelection((selection) => selection.lotId);
  const chosen = useLot(pro ? chosenId : null);
  const lacksOne = pro && (chosen.lot ? !isOpen(chosen.lot) : !chosenId || chosen.query.isError);
  const newest = useApiQuery(listLots, UNDECIDED, { enabled: lacksOne });
  const fallback = useLot(lacksOne ? newest.data?.items.find(isOpen)?.id : null);
  const { lot } = lacksOne ? fallback : chosen;
  return lot && isOpen(lot) ? lot : undefined;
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

export interface LotToggle {
  inLot: boolean;
  /** Absent once the card's lot has been offered or decided. */
  toggle?: () => void;
}

/** A card that has gone into a lot stays that lot's, whichever one is open by now. */
export function useLotToggle(record: Scanned): LotToggle | null {
  const open = useOpenLot();
  const { lot: own } = useLot(record.lotId);
  const lot = record.lotId ? own : open;
  if (!lot || !isSettled(record)) return null;
  const inLot = lot.items.some(({ id }) => id === record.key);
  if (!isOpen(lot)) return inLot ? { inLot } : null;
  const toggle = (): void =>
    inLot ? removeItem({ lotId: lot.id, id: record.key }) : addToLot(lot.id, record);
  return { inLot, toggle };
}
