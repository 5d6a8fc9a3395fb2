import { DEAL_TYPES, listDeals } from '@tcscan/contracts/deals';
import { router } from 'expo-router';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, PagedList } from '@/components/ui';
import { usePagedQuery } from '@/lib/api';
import { ShowSelect } from '../shows/ShowSelect';
import { DEAL_NAMES, DealRow } from './deal-parts';
import { UnrecordedDeals } from './UnrecordedDeals';

export function PointOfSale(): ReactElement {
  return (
    <>
      <View className="mx-4 mb-2 gap-3">
        <View className="flex-row gap-2">
          {DEAL_TYPES.map((type) => (
            <Button
              key={type}
              label={DEAL_NAMES[type].verb}
              className="flex-1"
              onPress={() => router.push({ pathname: '/deals/new', params: { type } })}
            />
          ))}
        </View>
        <ShowSelect />
      </View>
      <PagedList
        query={usePagedQuery(listDeals)}
        header={<UnrecordedDeals />}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={ReceiptIcon}
            title="No deals yet"
            message="Pick Buy, Sell or Trade to record your first."
          />
        }
        renderItem={(deal) => <DealRow deal={deal} />}
      />
    </>
  );
}
