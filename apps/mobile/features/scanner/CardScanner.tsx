import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { showToast } from '@/components/ui';
import { removeScanned, type Destination } from '@/features/scanned';
import { AddButton } from './AddButton';
import { ScannerView } from './ScannerView';
import { useScanner } from './useScanner';

interface CardScannerProps {
  /** Each card goes there as soon as it is settled. */
  destination: Destination;
  /** Over the camera, such as running totals. */
  summary?: ReactNode;
}

/** The scanner for a lot, deal or trade. It fills a Screen or Sheet with `scroll={false}`. */
export function CardScanner({ destination, summary }: CardScannerProps): ReactElement {
  return (
    <ScannerView
      scanner={useScanner(destination)}
      only={destination}
      top={{ banner: summary && <View className="px-4 py-1">{summary}</View> }}
      add={({ key, chosen, stranded }) =>
        !stranded && (
          <AddButton
            added
            name="Added · Undo"
            onPress={() =>
              showToast(`Removed ${chosen.card.name}`, {
                undo: removeScanned([key], { everywhere: true }),
              })
            }
          />
        )
      }
    />
  );
}
