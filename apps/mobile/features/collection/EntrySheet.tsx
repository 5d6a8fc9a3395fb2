import {
  copyOfEntry,
  entryFieldsOf,
  holdingSchema,
  type CollectionItem,
  type EntryFields,
} from '@tcscan/contracts/collection';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  confirm,
  confirmDiscard,
  FormAmountField,
  FormNumberField,
  Select,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui';
import { showCardDetail } from '@/features/cards/CardRow';
import { CopyFields } from '@/features/search/CopyFields';
import { useCopyDraft } from '@/features/search/useCopyDraft';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { removeEntries } from './edits';
import { useBinders } from './useCollection';

interface EntrySheetProps {
  priced: ScannedVariant;
  /** Absent while adding. */
  entry?: CollectionItem;
  fields: EntryFields;
  onSave: (fields: EntryFields, priced: ScannedVariant) => void;
  onClose: () => void;
}

export function EntrySheet({
  priced,
  entry,
  fields,
  onSave,
  onClose,
}: EntrySheetProps): ReactElement {
  const money = useMoney();
  const binders = useBinders();
  const draft = useCopyDraft(priced, copyOfEntry(fields));
  const { quantity, purchasePrice } = fields;
  const form = useZodForm(holdingSchema, { quantity, purchasePrice, binderId: fields.binderId });
  const { control } = form;
  const binderId = useWatch({ control, name: 'binderId' });
  const dirty = form.formState.isDirty || draft.dirty;

  function save(): Promise<void> {
    const copyIsValid = draft.check();
    return form.submit((holding) => {
      if (!copyIsValid) return;
      onClose();
      onSave({ ...holding, ...entryFieldsOf(draft.copy) }, draft.priced);
    })();
  }

  async function remove(saved: CollectionItem): Promise<void> {
    const title = `Delete ${saved.card.name} from your collection?`;
    if (!(await confirm({ title, action: 'Delete', destructive: true }))) return;
    onClose();
    removeEntries([saved]);
  }

  async function showCard(): Promise<void> {
    if (dirty && !(await confirmDiscard())) return;
    onClose();
    showCardDetail(draft.priced.card);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={entry ? 'Edit entry' : 'Add to collection'}
      dirty={dirty}
      footer={
        <View className="flex-row gap-2">
          {entry && <Button label="Delete entry" variant="danger" onPress={() => remove(entry)} />}
          <Button label={entry ? 'Save' : 'Add'} className="flex-1" onPress={save} />
        </View>
      }
    >
      <CopyFields draft={draft} onOpenCard={showCard} />
      {entry?.slabValue && !draft.dirty && (
        <Text variant="caption">
          {entry.gradeCompany} {entry.gradeValue} is valued at{' '}
          {money.format(entry.slabValue.median)}, the median of sales on{' '}
          {entry.slabValue.soldOn.map(formatDate).join(', ')}.
        </Text>
      )}
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          className="flex-1"
        />
        <FormAmountField
          control={control}
          name="purchasePrice"
          label="Purchase price"
          hint="Optional. What one copy cost."
          className="flex-2"
        />
      </View>
      {binders.length > 0 && (
        <Select
          label="Binder"
          options={[
            { value: null, label: 'No binder' },
            ...binders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={binderId}
          onChange={(value) => form.setValue('binderId', value, { shouldDirty: true })}
        />
      )}
    </Sheet>
  );
}
