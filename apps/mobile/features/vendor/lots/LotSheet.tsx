import {
  createLot,
  listLots,
  lotFormSchema,
  updateLot,
  type Lot,
  type LotForm,
} from '@tcscan/contracts/lots';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormField, FormNumberField, useZodForm } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { useUser } from '@/lib/session/session';
import { FormSheet } from '../parts';
import { rememberLot } from './lot-queue';

const SAVING = { invalidates: [listLots], onSuccess: rememberLot, quiet: true };

/** Starts a lot, or changes the terms of `lot`. */
export function LotSheet({ lot, onClose }: { lot?: Lot; onClose: () => void }): ReactElement {
  const { defaultBuyPct } = useUser();
  const { currency } = useMoney();
  const form = useZodForm(lotFormSchema, {
    customerLabel: lot?.customerLabel ?? '',
    buyPct: lot?.buyPct ?? defaultBuyPct,
    useEstimates: lot?.useEstimates ?? false,
  });
  const create = useApiMutation(createLot, SAVING);
  const update = useApiMutation(updateLot, SAVING);

  async function save(body: LotForm): Promise<void> {
    if (lot) await update.mutateAsync({ params: { id: lot.id }, body });
    else router.push(`/lots/${(await create.mutateAsync({ body: { ...body, currency } })).id}`);
  }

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
    </FormSheet>
  );
}
