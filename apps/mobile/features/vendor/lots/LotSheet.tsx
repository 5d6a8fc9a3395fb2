import { listLots, lotFormSchema, updateLot, type Lot, type LotForm } from '@tcscan/contracts/lots';
import { totalsOf } from '@tcscan/contracts/offer';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField, FormNumberField, Switch, Text, useZodForm } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { useUser } from '@/lib/session/session';
import { newLot } from '../new-records';
import { FormSheet } from '../parts';
import { rememberLot } from './lot-queue';

const SAVING = { invalidates: [listLots], onSuccess: rememberLot, quiet: true };

/** Starts a lot, or changes the terms of `lot`. */
export function LotSheet({ lot, onClose }: { lot?: Lot; onClose: () => void }): ReactElement {
  const { id: userId, defaultBuyPct } = useUser();
  const { currency, perDollar } = useMoney();
  const [id] = useState(randomUUID);
  const form = useZodForm(lotFormSchema, {
    customerLabel: lot?.customerLabel ?? '',
    buyPct: lot?.buyPct ?? defaultBuyPct,
    useEstimates: lot?.useEstimates ?? false,
  });
  const useEstimates = useWatch({ control: form.control, name: 'useEstimates' });
  const update = useApiMutation(updateLot, SAVING);

  async function start(terms: LotForm): Promise<void> {
    const label = `starting the lot of ${terms.customerLabel}`;
    const started = await newLot.submit({ body: { ...terms, id, currency }, label }, id);
    // Cards can go into it before the server has it.
    if (!started)
      rememberLot({
        ...{ ...terms, id, userId, currency, perDollar, createdAt: new Date().toISOString() },
        ...{ status: 'open', items: [], totals: totalsOf([]), dealId: null, dealVoided: false },
      });
    router.push(`/lots/${id}`);
  }

  const save = (body: LotForm): Promise<unknown> =>
    lot ? update.mutateAsync({ params: { id: lot.id }, body }) : start(body);

  return (
    <FormSheet
      title={lot ? 'Edit lot' : 'New lot'}
      action={lot ? 'Save' : 'Start lot'}
      {...{ form, save, onClose }}
    >
      <FormField
        control={form.control}
        name="customerLabel"
        label="Customer"
        hint="It appears on the offer."
        autoFocus={!lot}
      />
      <FormNumberField
        control={form.control}
        name="buyPct"
        label="Buy %"
        hint="The share of market value that you offer."
      />
      <View>
        <Switch
          label="Estimate worn cards"
          value={useEstimates}
          onChange={(on) => form.setValue('useEstimates', on, { shouldDirty: true })}
        />
        <Text variant="caption">
          A condition without a price of its own counts at{' '}
          {useEstimates ? 'an estimate below the' : 'the full'} Near Mint price.
        </Text>
      </View>
    </FormSheet>
  );
}
