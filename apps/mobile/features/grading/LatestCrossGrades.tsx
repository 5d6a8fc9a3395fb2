import { listGrades } from '@tcscan/contracts/grades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { NotLoaded, SectionNote } from '@/features/cards/SectionNote';
import { useApiQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { CrossGrades, DISCLAIMER } from './Scores';

export function LatestCrossGrades({ cardId }: { cardId: string }): ReactElement {
  const { data, isFetching } = useApiQuery(listGrades, { query: { cardId, limit: 1 } });
  if (!data) return <NotLoaded loading={isFetching} />;
  const [latest] = data.items;
  if (!latest?.crossGrades)
    return (
      <SectionNote>
        Grade your copy to see its estimate on the PSA, BGS, SGC and CGC scales.
      </SectionNote>
    );
  return (
    <View>
      <CrossGrades grades={latest.crossGrades} />
      <Row
        title={`Your grade of ${formatDate(latest.createdAt)}`}
        detail={DISCLAIMER}
        href={{ pathname: '/grade', params: { cardId, id: latest.id } }}
      />
    </View>
  );
}
