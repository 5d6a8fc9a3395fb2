import type { Condition } from '@tcscan/contracts/cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { QueryView, Section } from '@/components/ui';
import { VariantChooser } from '@/features/cards/VariantChooser';
import { scanIdOf, useScanned } from '@/features/scanned';
import { ReportLinks } from '@/features/support/ReportButton';
import { CardActions } from './CardActions';
import { CardHeader } from './CardHeader';
import { ConditionPrices } from './ConditionPrices';
import { OtherPrintings } from './OtherPrintings';
import { PaidSections } from './PaidSections';
import { PriceChart } from './PriceChart';
import { SavedCopyNotice } from './SavedCopyNotice';
import { usePricedCard } from './usePricedCard';

export function CardDetailScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; scan?: string; scanId?: string }>();
  const { id, scanId } = params;
  const query = usePricedCard(id);
  const card = query.data?.card;
  const scanned = useScanned(params.scan ?? scanId);
  const record = scanned?.chosen?.card.printingId === card?.printingId ? scanned : undefined;
  const [condition, setCondition] = useState<Condition>(scanned?.copy.condition ?? 'NM');
  return (
    <Screen title={card?.name ?? 'Card'} subtitle={card && GAME_NAMES[card.game]} back="/prices">
      <QueryView query={query}>
        {(detail) => (
          <>
            <SavedCopyNotice query={query} loadedAt={detail.loadedAt} />
            <CardHeader detail={detail} condition={condition} />
            <VariantChooser
              scanned={{ variants: detail.variants, chosen: detail, condition }}
              onRevise={({ chosen }) => router.setParams({ id: chosen.card.id })}
            />
            <CardActions priced={detail} condition={condition} record={record} />
            <ConditionPrices detail={detail} condition={condition} onChoose={setCondition} />
            <ReportLinks
              scanId={record?.inHistory ? scanIdOf(record) : scanId}
              shown={detail}
              copy={{ condition }}
            />
            <Section title="Last 30 days">
              <PriceChart
                label="30-day price"
                history={detail.recent}
                condition={condition}
                loading={query.isFetching}
              />
            </Section>
            <PaidSections detail={detail} condition={condition} loading={query.isFetching} />
            <OtherPrintings card={detail.card} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
