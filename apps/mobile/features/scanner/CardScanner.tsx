import type { Condition, PricedCard } from '@tcscan/contracts/cards';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { GamePicker } from './GamePicker';
import type { ScannedCard } from '@/features/cards/scanned-card';
import { ScannerView } from './ScannerView';
import { useScanner } from './useScanner';

interface CardScannerProps {
  /** `key` names the scan: a second call with the same key corrects the first. */
  onCard: (priced: PricedCard, condition: Condition, key: string) => void;
  /** The label of a button that hands the card over. Without one, every result and correction is handed over at once. */
  action?: string;
  /** Beside the game picker, such as running totals. */
  summary?: ReactNode;
}

/** Camera, result and picker for other features. It fills a Screen or Sheet with `scroll={false}`. */
export function CardScanner({ onCard, action, summary }: CardScannerProps): ReactElement {
  const handOver = ({ chosen, condition, key }: ScannedCard): void =>
    onCard(chosen, condition, key);
  const scanner = useScanner(action ? undefined : handOver);
  return (
    <ScannerView
      embedded
      scanner={scanner}
      header={
        <View className="flex-row items-center gap-3 px-4 py-1.5">
          <View className="flex-1">{summary}</View>
          <GamePicker />
        </View>
      }
      actions={(scanned) =>
        action && (
          <Button
            compact
            label={action}
            icon={PlusIcon}
            className="grow"
            onPress={() => {
              scanner.getState().dismiss();
              handOver(scanned);
            }}
          />
        )
      }
    />
  );
}
