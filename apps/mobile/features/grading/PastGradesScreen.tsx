import { listGrades, type GradeReport } from '@tcscan/contracts/grades';
import { router } from 'expo-router';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, PagedList, Tappable, Text } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';
import { placeOf } from '@/features/cards/describe';
import { usePagedQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';

function GradeRow({ report }: { report: GradeReport }): ReactElement {
  const { id, card, frontUrl, overall, createdAt } = report;
  return (
    <Tappable
      className="flex-row items-center gap-3 border-b border-rule py-2"
      onPress={() => router.push({ pathname: '/grade', params: { id, cardId: card?.id } })}
    >
      <CardFrame uri={frontUrl} width={44} label="Your photo of the front" />
      <View className="flex-1 gap-0.5">
        <Text variant="name" numberOfLines={2}>
          {card?.name ?? 'Unnamed card'}
        </Text>
        {card && <Text variant="caption">{placeOf(card)}</Text>}
        <Text variant="caption">{formatDate(createdAt)}</Text>
      </View>
      <View className="items-end gap-0.5">
        <Text variant="price">{overall}</Text>
        <Text variant="caption">estimated</Text>
      </View>
    </Tappable>
  );
}

export function PastGradesScreen(): ReactElement {
  return (
    <Screen title="Past grades" back="/more" scroll={false}>
      <PagedList
        // A grade goes on after the user has left its screen.
        query={usePagedQuery(listGrades, undefined, { staleTime: 0 })}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={SealCheckIcon}
            title="No grades yet"
            message="Scan a card, then choose Grade."
          >
            <Button label="Scan a card" onPress={() => router.navigate('/scan')} />
          </EmptyState>
        }
        renderItem={(report) => <GradeRow report={report} />}
      />
    </Screen>
  );
}
