import type { Condition } from '@tcscan/contracts/cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { QueryView, Section } from '@/components/ui';
import { isOld } from '@/features/cards/price-notes';
import { scanIdOf, useScanned } from '@/features/scanned';
import { ReportLinks } from '@/features/support/ReportButton';
import { formatDate } from '@/lib/format';
import { CardActions } from './CardActions';
import { CardHeader } from './CardHeader';
import { ConditionPrices } from './ConditionPrices';
import { OtherPrintings } from './OtherPrintings';
import { PaidSections } from './PaidSections';
import { PriceChart } from './PriceChart';
import { SavedCopyNotice } from './SavedCopyNotice';
import { usePricedCard, type CardDetail } from './usePricedCard';
import { VariantChooser } from './VariantChooser';

/** The chart ends with the newest price, which is not always a recent one. */
function recentTitleOf({ pricing, prices }: CardDetail): string {
  const end = pricing?.history.at(-1)?.date ?? prices[0]?.date;
  return isOld(end) ? `30 days to ${formatDate(end)}` : 'Last 30 days';
}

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
            <SavedCopyNotice query={query} detail={detail} />
            <CardHeader detail={detail} condition={condition} />
            <VariantChooser
              variants={detail.variants}
              chosen={detail.card}
              condition={condition}
              onChoose={(chosen) => router.setParams({ id: chosen.id })}
            />
            <CardActions priced={detail} condition={condition} record={record} />
            <ConditionPrices detail={detail} condition={condition} onChoose={setCondition} />
            <ReportLinks
              scanId={record?.inHistory ? scanIdOf(record) : scanId}
              shown={detail}
              copy={{ condition }}
            />
            <Section title={recentTitleOf(detail)}>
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
