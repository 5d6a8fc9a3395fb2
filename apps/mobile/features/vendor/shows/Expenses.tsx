import {
  EXPENSE_CATEGORIES,
  getShow,
  listExpenses,
  listShows,
  newExpenseSchema,
  removeExpense,
  type Expense,
  type ExpenseCategory,
  type Show,
} from '@tcscan/contracts/shows';
import { randomUUID } from 'expo-crypto';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { WaitingChanges } from '@/components/shell/WaitingChanges';
import {
  Button,
  confirm,
  FormField,
  FormNumberField,
  IconButton,
  QueryView,
  Row,
  Section,
  Select,
  Skeleton,
  Text,
  useZodForm,
} from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/lib/api';
import { formatBooked } from '../amounts';
import { newExpense } from '../new-records';
import { FormSheet } from '../parts';

const CHANGED = [listExpenses, getShow, listShows];

const nameOf = (category: ExpenseCategory): string =>
  category.charAt(0).toUpperCase() + category.slice(1);
const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({ value, label: nameOf(value) }));

function ExpenseSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const form = useZodForm(newExpenseSchema, { category: 'table', note: '' });
  const { field: category } = useController({ control: form.control, name: 'category' });
  const [id] = useState(randomUUID);
  const labelOf = ({ amount, category }: Pick<Expense, 'amount' | 'category'>): string =>
    `${formatBooked(amount, show)} for ${category}`;
  return (
    <FormSheet
      title="New expense"
      action="Save expense"
      form={form}
      save={(body) =>
        newExpense.submit(
          { params: { id: show.id }, body: { ...body, id }, label: labelOf(body) },
          id,
        )
      }
      onClose={onClose}
    >
      <Select
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category.value}
        onChange={category.onChange}
      />
      <FormNumberField control={form.control} name="amount" label={`Amount (${show.currency})`} />
      <FormField control={form.control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}

export function Expenses({ show }: { show: Show }): ReactElement {
  const params = { id: show.id };
  const expenses = useApiQuery(listExpenses, { params }, { staleTime: 0 });
  const remove = useApiMutation(removeExpense, { invalidates: CHANGED });
  const [adding, setAdding] = useState(false);
  const waiting = newExpense
    .usePending()
    .filter(
      ({ key, job }) =>
        job.params.id === show.id && !expenses.data?.items.some(({ id }) => id === key),
    );
  const active = show.status === 'active';

  async function askToDelete({ id, category, amount }: Expense): Promise<void> {
    const title = `Delete ${formatBooked(amount, show)} for ${category}?`;
    if (await confirm({ title, action: 'Delete', destructive: true }))
      remove.mutate({ params: { ...params, expenseId: id } });
  }

  const rowOf = (expense: Expense): ReactElement => (
    <Row
      key={expense.id}
      title={nameOf(expense.category)}
      detail={expense.note}
      right={
        <>
          <Text variant="price">{formatBooked(expense.amount, show)}</Text>
          {active && (
            <IconButton
              icon={TrashIcon}
              guardsSpot
              label={`Delete ${expense.category} expense`}
              onPress={() => askToDelete(expense)}
            />
          )}
        </>
      }
    />
  );

  return (
    <Section
      title="Expenses"
      action={
        <Button
          compact
          label="Add expense"
          icon={PlusIcon}
          variant="outline"
          disabled={!active}
          onPress={() => setAdding(true)}
        />
      }
    >
      <WaitingChanges writes={waiting} />
      <QueryView query={expenses} loading={<Skeleton className="h-13" />}>
        {({ items }) =>
          items.length + waiting.length > 0 ? items.map(rowOf) : <Text tone="soft">None.</Text>
        }
      </QueryView>
      {adding && <ExpenseSheet show={show} onClose={() => setAdding(false)} />}
    </Section>
  );
}
