import { hasAccess } from '@tcscan/contracts/account';
import type { Condition } from '@tcscan/contracts/cards';
import type { CardPrices } from '@tcscan/contracts/prices';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Section, Text } from '@/components/ui';
import { isOld } from '@/features/cards/price-notes';
import { LatestCrossGrades } from '@/features/grading/LatestCrossGrades';
import { historyOf } from './price-history';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { useUser } from '@/lib/session/session';
import { GradedSales } from './GradedSales';
import { PriceChart } from './PriceChart';
import { NotLoaded, SectionNote } from '@/features/cards/SectionNote';
import type { CardDetail } from './usePricedCard';

interface PaidSectionProps {
  title: string;
  /** What a Free user would get. */
  offer: string;
  children: ReactNode;
}

function PaidSection({ title, offer, children }: PaidSectionProps): ReactElement {
  const unlocked = hasAccess(useUser(), 'collector');
  return (
    <View role="region" aria-label={title}>
      <Section title={title}>
        {unlocked ? (
          children
        ) : (
          <Row icon={LockSimpleIcon} title="Unlock with Collector" detail={offer} href="/plans" />
        )}
      </Section>
    </View>
  );
}

function PredictedPrice({
  pricing: { prediction, history },
}: {
  pricing: CardPrices;
}): ReactElement {
  const money = useMoney();
  if (!prediction) {
    const old = isOld(history.findLast(({ condition }) => condition === 'NM')?.date);
    return (
      <SectionNote>
        {old
          ? 'The last price is too old to predict from.'
          : 'Too little price history for a prediction.'}
      </SectionNote>
    );
  }
  const { predictedMarket, low, high, date } = prediction;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="price" className="text-base">
          {money.format(predictedMarket)}
        </Text>
        <Text variant="mono" tone="soft">
          Near Mint on {formatDate(date)}
        </Text>
      </View>
      <SectionNote>
        Likely between {money.format(low)} and {money.format(high)}. This is an estimate from recent
        prices; it cannot foresee reprints or bans.
      </SectionNote>
    </View>
  );
}

interface PaidSectionsProps {
  detail: CardDetail;
  condition: Condition;
  loading: boolean;
}

export function PaidSections({
  detail: { card, pricing },
  condition,
  loading,
}: PaidSectionsProps): ReactElement {
  const notLoaded = <NotLoaded loading={loading} />;
  return (
    <>
      <PaidSection title="Cross-grades" offer="Your grade on the PSA, BGS, SGC and CGC scales">
        <LatestCrossGrades cardId={card.id} />
      </PaidSection>
      <PaidSection title="Full history" offer="Every price since records began">
        <PriceChart
          label="Full price history"
          history={pricing && historyOf(pricing.history)}
          condition={condition}
          loading={loading}
        />
      </PaidSection>
      <PaidSection title="Graded sales" offer="Sold prices by company and grade">
        {pricing?.comps ? <GradedSales pricing={pricing} /> : notLoaded}
      </PaidSection>
      <PaidSection title="30-day prediction" offer="Where the price is heading, with a range">
        {pricing?.comps ? <PredictedPrice pricing={pricing} /> : notLoaded}
      </PaidSection>
    </>
  );
}
