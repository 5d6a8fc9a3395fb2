import type { Condition } from '@tcscan/contracts/cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { QueryView, Section } from '@/components/ui';
import { VariantChooser } from '@/features/cards/VariantChooser';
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
  const { id, scanId } = useLocalSearchParams<{ id: string; scanId?: string }>();
  const query = usePricedCard(id);
  const [condition, setCondition] = useState<Condition>('NM');
  const card = query.data?.card;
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
            <CardActions card={detail.card} prices={detail.prices} condition={condition} />
            <ConditionPrices detail={detail} condition={condition} onChoose={setCondition} />
            <ReportLinks scanId={scanId} cardId={detail.card.id} condition={condition} />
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
