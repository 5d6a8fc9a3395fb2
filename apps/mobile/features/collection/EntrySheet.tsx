import { GRADING_COMPANIES, type Card } from '@tcscan/contracts/cards';
import {
  entryFormSchema,
  type CollectionItem,
  type EntryFields,
} from '@tcscan/contracts/collection';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  confirm,
  confirmDiscard,
  Field,
  FormAmountField,
  FormNumberField,
  Segmented,
  Select,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { useBinders } from './useCollection';
import { removeEntries } from './edits';

const KINDS = [
  { value: 'raw', label: 'Raw' },
  { value: 'graded', label: 'Graded' },
] as const;
const COMPANIES = GRADING_COMPANIES.map((value) => ({ value, label: value }));

interface EntrySheetProps {
  card: Card;
  /** Absent while adding. */
  entry?: CollectionItem;
  fields: EntryFields;
  onSave: (fields: EntryFields) => void;
  onClose: () => void;
}

export function EntrySheet({
  card,
  entry,
  fields,
  onSave,
  onClose,
}: EntrySheetProps): ReactElement {
  const money = useMoney();
  const binders = useBinders();
  const form = useZodForm(entryFormSchema, {
    ...fields,
    condition: fields.condition ?? 'NM',
    gradeCompany: fields.gradeCompany ?? 'PSA',
  });
  const { control } = form;
  const { isDirty, isSubmitted } = form.formState;
  const [kind, condition, company, binderId] = useWatch({
    control,
    name: ['kind', 'condition', 'gradeCompany', 'binderId'],
  });

  function choose(name: keyof EntryFields, value: string | null): void {
    form.setValue(name, value, { shouldDirty: true });
    // An unreadable grade must not block the save from a field that is no longer shown.
    if (value === 'raw' && Number.isNaN(form.getValues('gradeValue')))
      form.setValue('gradeValue', null);
    if (isSubmitted) void form.trigger();
  }

  const save = form.submit((values) => {
    onClose();
    onSave(values);
  });

  async function remove(saved: CollectionItem): Promise<void> {
    const title = `Delete ${card.name} from your collection?`;
    if (!(await confirm({ title, action: 'Delete', destructive: true }))) return;
    onClose();
    removeEntries([saved]);
  }

  async function showCard(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    onClose();
    showCardDetail(card);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={entry ? 'Edit entry' : 'Add to collection'}
      dirty={isDirty}
      footer={
        <View className="flex-row gap-2">
          {entry && <Button label="Delete entry" variant="danger" onPress={() => remove(entry)} />}
          <Button label={entry ? 'Save' : 'Add'} className="flex-1" onPress={save} />
        </View>
      }
    >
      <CardRow card={card} onPress={showCard} />
      {entry?.slabValue && (
        <Text variant="caption">
          {entry.gradeCompany} {entry.gradeValue} is valued at{' '}
          {money.format(entry.slabValue.median)}, the median of sales on{' '}
          {entry.slabValue.soldOn.map(formatDate).join(', ')}.
        </Text>
      )}
      <Segmented
        label="Raw or graded"
        options={KINDS}
        value={kind}
        onChange={(value) => choose('kind', value)}
      />
      {kind === 'raw' ? (
        <Field label="Condition">
          <ConditionChooser
            value={condition ?? 'NM'}
            onChange={(value) => choose('condition', value)}
          />
        </Field>
      ) : (
        <>
          <Field label="Company">
            <Segmented
              label="Company"
              options={COMPANIES}
              value={company}
              onChange={(value) => choose('gradeCompany', value)}
            />
          </Field>
          <FormNumberField control={control} name="gradeValue" label="Grade" />
        </>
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
          onChange={(value) => choose('binderId', value)}
        />
      )}
    </Sheet>
  );
}
