import type { GradeReport } from '@tcscan/contracts/grades';
import { getCardPrices } from '@tcscan/contracts/prices';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Section, Text } from '@/components/ui';
import { NotLoaded } from '@/features/cards/SectionNote';
import { CardFrame } from '@/features/cards/CardArt';
import { useApiQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { CrossGrades, DISCLAIMER, Scores } from './Scores';
import { worthSending } from './worth';

function Worth({ cardId, report }: { cardId: string; report: GradeReport }): ReactElement {
  const money = useMoney();
  const { data, isFetching } = useApiQuery(getCardPrices, { params: { id: cardId } });
  return (
    <Section title="Worth sending in?">
      {data ? (
        <Text>{worthSending(data, report.crossGrades, money.format)}</Text>
      ) : (
        <NotLoaded loading={isFetching} />
      )}
    </Section>
  );
}

export function GradeResult({ report }: { report: GradeReport }): ReactElement {
  const { overall, corners, edges, surface, centering, crossGrades, cardId } = report;
  return (
    <>
      <View className="flex-row items-center gap-4">
        <CardFrame uri={report.frontUrl} width={112} label="Your photo of the front" />
        <View className="flex-1 gap-1">
          <Text variant="label">Estimated grade</Text>
          <View className="flex-row items-baseline gap-2">
            <Text variant="figure" className="text-5xl leading-14" testID="overall-grade">
              {overall}
            </Text>
            <Text variant="mono" tone="soft">
              of 10
            </Text>
          </View>
          <Text variant="small" tone="soft">
            {DISCLAIMER}
          </Text>
        </View>
      </View>
      <Scores
        scores={[
          ['Corners', corners],
          ['Edges', edges],
          ['Surface', surface],
        ]}
      />
      <Text variant="small" tone="soft">
        {[
          centering === null
            ? 'Centering was not measured: no plain border was found.'
            : `Centering is about ${centering}/${100 - centering}.`,
          ...report.caveats,
        ].join(' ')}
      </Text>
      <Section title="Cross-grades">
        {crossGrades ? (
          <CrossGrades grades={crossGrades} />
        ) : (
          <Row
            icon={LockSimpleIcon}
            title="Unlock with Collector"
            detail="PSA, BGS, SGC and CGC estimates, and what those slabs sold for"
            href="/plans"
          />
        )}
      </Section>
      {cardId && <Worth cardId={cardId} report={report} />}
      <Row title="Past grades" detail="This result stays there, under More" href="/grades" />
    </>
  );
}
