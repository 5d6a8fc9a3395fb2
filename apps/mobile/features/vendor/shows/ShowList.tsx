import { createShow, listShows } from '@tcscan/contracts/shows';
import { lightFormat } from 'date-fns/lightFormat';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { WaitingChanges } from '@/components/shell/WaitingChanges';
import { Button, EmptyState, Field, FormField, PagedList, Row, useZodForm } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { usePagedQuery } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { formatBooked } from '../amounts';
import { newShow } from '../new-records';
import { FormSheet, RowAmount } from '../parts';
import { DayPicker } from './DayPicker';
import { selectShow } from './ShowSelect';

function NewShowSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { currency } = useMoney();
  const [today] = useState(() => lightFormat(new Date(), 'yyyy-MM-dd'));
  const form = useZodForm(createShow.body, { name: '', startDate: today, currency });
  const { field: day, fieldState } = useController({ control: form.control, name: 'startDate' });
  const [id] = useState(randomUUID);

  async function create(show: z.output<typeof createShow.body>): Promise<void> {
    const label = `creating the show ${show.name}`;
    const created = await newShow.submit({ body: { ...show, id }, label }, id);
    // One that is only planned must not start collecting today's deals.
    if (show.startDate === today) selectShow({ id, name: show.name });
    if (created) router.push(`/shows/${id}`);
  }

  return (
    <FormSheet title="New show" action="Create show" form={form} save={create} onClose={onClose}>
      <FormField control={form.control} name="name" label="Name" autoFocus />
      <Field label="Start date" error={fieldState.error?.message}>
        <DayPicker label="Start date" value={day.value} onChange={day.onChange} />
      </Field>
    </FormSheet>
  );
}

export function ShowList(): ReactElement {
  const [creating, setCreating] = useState(false);
  return (
    <>
      <Button
        label="New show"
        icon={PlusIcon}
        className="mx-4 mb-2"
        onPress={() => setCreating(true)}
      />
      <PagedList
        query={usePagedQuery(listShows)}
        header={<WaitingChanges writes={newShow.usePending()} />}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={CalendarBlankIcon}
            title="No shows yet"
            message="Create a show to track its deals, expenses and profit."
          />
        }
        renderItem={(show) => (
          <Row
            title={show.name}
            detail={joinFacts(formatDate(show.startDate), show.closedAt ? 'Closed' : 'Active')}
            right={<RowAmount value={formatBooked(show.summary.profit, show)} note="profit" />}
            href={`/shows/${show.id}`}
          />
        )}
      />
      {creating && <NewShowSheet onClose={() => setCreating(false)} />}
    </>
  );
}
