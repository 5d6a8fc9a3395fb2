import { countInbox, listAgents, UNASSIGNED } from '@tcscan/contracts/console';
import {
  STATUS_NAMES,
  TICKET_STATUSES,
  ticketStatusSchema,
  type TicketStatus,
} from '@tcscan/contracts/tickets';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { useRead } from '../../lib/api';
import { useAgent } from '../../lib/session';
import { Select, TextField } from '../../ui/fields';
import { Segments } from '../../ui/Segments';
import { useShortcut } from './shortcuts';

const ALL = 'all';

interface Filters {
  status?: TicketStatus;
  assignee?: string;
  q?: string;
}

/** The filters live in the address, so that a view can be reloaded and shared. */
export function useInboxFilters(): Filters {
  const { status, assignee, q } = Object.fromEntries(useSearchParams()[0]);
  // A search looks everywhere until a status is chosen.
  const unchosen = q ? ALL : 'open';
  return { status: ticketStatusSchema.safeParse(status ?? unchosen).data, assignee, q };
}

export function AgentOptions(): ReactElement {
  const me = useAgent();
  const agents = useRead(listAgents, {}, { refetchInterval: false }).data?.items ?? [];
  return (
    <>
      <option value={me.id}>Me</option>
      {agents
        .filter(({ id }) => id !== me.id)
        .map(({ id, email }) => (
          <option key={id} value={id}>
            {email}
          </option>
        ))}
    </>
  );
}

export function InboxFilters(): ReactElement {
  const [params, setParams] = useSearchParams();
  const { status, assignee, q = '' } = useInboxFilters();
  const counts = useRead(countInbox, { query: { assignee } }).data;
  const searchField = useRef<HTMLInputElement>(null);
  // The address changes a moment after a key is pressed, too late for a controlled field.
  const [typed, setTyped] = useState(q);
  useEffect(() => {
    if (document.activeElement !== searchField.current) setTyped(q);
  }, [q]);
  useShortcut('search', () => searchField.current?.select());

  function set(name: keyof Filters, value: string): void {
    if (value) params.set(name, value);
    else params.delete(name);
    setParams(params, { replace: true });
  }

  return (
    <>
      <div className="grid grid-cols-[1fr_7.5rem] gap-2">
        <TextField
          ref={searchField}
          hideLabel
          type="search"
          label="Search tickets"
          placeholder="Words, #1042, e-mail"
          maxLength={254}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value);
            set('q', target.value.trim());
          }}
        />
        <Select
          hideLabel
          label="Filter by assignee"
          value={assignee ?? ''}
          onChange={({ target }) => set('assignee', target.value)}
        >
          <option value="">Anyone</option>
          <option value={UNASSIGNED}>Unassigned</option>
          <AgentOptions />
        </Select>
      </div>
      <Segments
        label="Status"
        value={status ?? ALL}
        onChange={(chosen) => set('status', chosen)}
        options={[
          ...TICKET_STATUSES.map((value) => ({
            value,
            label: STATUS_NAMES[value],
            count: q ? undefined : counts?.[value],
          })),
          { value: ALL, label: 'All' },
        ]}
      />
    </>
  );
}
