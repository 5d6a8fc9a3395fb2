import { XIcon } from '@phosphor-icons/react';
import {
  assignTicket,
  PRIORITIES,
  prioritySchema,
  triageTicket,
  type AgentTicket,
} from '@tcscan/contracts/console';
import type { RequestOf } from '@tcscan/contracts/endpoint';
import { addDays, addHours, nextMonday, setHours, startOfDay } from 'date-fns';
import { useId, useState, type ReactElement } from 'react';
import { useAgent } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Select, TextField } from '../../ui/fields';
import { Section } from '../../ui/parts';
import { AgentOptions, useTags } from './InboxFilters';
import { useShortcut } from './shortcuts';
import { useTicketWrite } from './ticket-write';

const morningOf = (day: Date): Date => setHours(startOfDay(day), 9);

const SNOOZES: Record<string, (now: Date) => Date> = {
  'For an hour': (now) => addHours(now, 1),
  'For 4 hours': (now) => addHours(now, 4),
  'Until tomorrow, 9:00': (now) => morningOf(addDays(now, 1)),
  'Until Monday, 9:00': (now) => morningOf(nextMonday(now)),
  'For a week': (now) => addDays(now, 7),
};

interface Props {
  ticket: AgentTicket;
}

function useTriage({ id }: AgentTicket): (body: RequestOf<typeof triageTicket>['body']) => void {
  const triage = useTicketWrite(triageTicket);
  return (body) => triage.mutate({ params: { id }, body });
}

function Assignee({ ticket: { id, assignee } }: Props): ReactElement {
  const me = useAgent();
  const assign = useTicketWrite(assignTicket);
  const assignTo = (agentId: string | null): void =>
    assign.mutate({ params: { id }, body: { agentId } });
  useShortcut('take', () => assignTo(me.id));
  return (
    <Select
      hideLabel
      label="Assignee"
      value={assignee?.id ?? ''}
      onChange={({ target }) => assignTo(target.value || null)}
    >
      <option value="">Unassigned</option>
      <AgentOptions />
    </Select>
  );
}

function Snooze({ ticket }: Props): ReactElement {
  const change = useTriage(ticket);
  if (ticket.snoozedUntil)
    return <Button label="End the snooze" onClick={() => change({ snoozedUntil: null })} />;
  return (
    <Select
      hideLabel
      label="Snooze"
      value=""
      onChange={({ target }) =>
        change({ snoozedUntil: SNOOZES[target.value]?.(new Date()).toISOString() })
      }
    >
      <option value="">Snooze…</option>
      {Object.keys(SNOOZES).map((name) => (
        <option key={name}>{name}</option>
      ))}
    </Select>
  );
}

function Tags({ ticket }: Props): ReactElement {
  const change = useTriage(ticket);
  const [typed, setTyped] = useState('');
  const known = useId();
  return (
    <form
      className="flex flex-col gap-2"
      onSubmit={(event) => {
        event.preventDefault();
        if (typed.trim()) change({ addTag: typed });
        setTyped('');
      }}
    >
      <TextField
        hideLabel
        label="Add a tag"
        placeholder="Add a tag"
        list={known}
        maxLength={30}
        enterKeyHint="done"
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <datalist id={known}>
        {useTags().map((tag) => (
          <option key={tag} value={tag} />
        ))}
      </datalist>
      <div className="flex flex-wrap gap-2 empty:hidden">
        {ticket.tags.map((tag) => (
          <Button
            key={tag}
            icon={XIcon}
            label={tag}
            aria-label={`Remove the tag ${tag}`}
            className="flex-row-reverse font-mono text-xs font-normal!"
            onClick={() => change({ removeTag: tag })}
          />
        ))}
      </div>
    </form>
  );
}

/** Who works on a ticket, how soon, and under which tags. */
export function Triage({ ticket }: Props): ReactElement {
  const change = useTriage(ticket);
  return (
    <Section title="In the queue">
      <Assignee ticket={ticket} />
      <Select
        hideLabel
        label="Priority"
        value={ticket.priority}
        onChange={({ target }) => change({ priority: prioritySchema.parse(target.value) })}
      >
        {PRIORITIES.map((priority) => (
          <option key={priority} value={priority}>
            Priority: {priority}
          </option>
        ))}
      </Select>
      {ticket.status === 'open' && <Snooze ticket={ticket} />}
      <Tags ticket={ticket} />
    </Section>
  );
}
