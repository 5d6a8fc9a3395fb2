import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { ToCheck } from '@/features/scan-result/ToCheck';
import { addCard, type Destination } from '@/features/scanned';
import { CardScanner } from '@/features/scanner/CardScanner';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { cn } from '@/lib/cn';
import { StockList } from './stock/StockList';

const SOURCES = [
  { label: 'From stock', icon: PackageIcon },
  { label: 'Scan', icon: ScanIcon },
  { label: 'Search', icon: MagnifyingGlassIcon },
] as const;

interface AddCardsProps {
  /** The scanner's title. */
  title: string;
  /** Over the camera: what the cards so far come to. */
  summary: ReactNode;
  fromStock?: boolean;
  destination: Destination;
  className?: string;
}

/** The ways to put a card into a lot or a deal. */
export function AddCards({
  title,
  summary,
  fromStock,
  destination,
  className,
}: AddCardsProps): ReactElement {
  const [source, setSource] = useState<(typeof SOURCES)[number]['label'] | null>(null);
  const close = (): void => setSource(null);
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {SOURCES.slice(fromStock ? 0 : 1).map((button) => (
        <Button
          key={button.label}
          {...button}
          compact
          variant="outline"
          className="grow"
          onPress={() => setSource(button.label)}
        />
      ))}
      <ToCheck destination={destination} />
      <Sheet open={source === 'From stock'} onClose={close} title="From stock" scroll={false}>
        <StockList
          onPick={(item) => {
            close();
            addCard(item, destination, item);
          }}
        />
      </Sheet>
      <Sheet open={source === 'Scan'} onClose={close} title={title} scroll={false}>
        <CardScanner destination={destination} summary={summary} />
      </Sheet>
      <CardSearchSheet
        open={source === 'Search'}
        onClose={close}
        onPick={(priced) => addCard(priced, destination)}
      />
    </View>
  );
}
