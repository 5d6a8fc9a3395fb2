import {
  countInbox,
  listAgents,
  listInbox,
  listTags,
  UNASSIGNED,
  type InboxRow,
} from '@tcscan/contracts/console';
import { STATUS_NAMES, ticketStatusSchema, type TicketStatus } from '@tcscan/contracts/tickets';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { useRead } from '../../lib/api';
import { useAgent } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Select, TextField } from '../../ui/fields';
import { Segments } from '../../ui/Segments';
import { useShortcut } from './shortcuts';

const ALL = 'all';
const SNOOZED = 'snoozed';
/** Tags change seldom, and listing them reads every tagged ticket. */
const TAGS_REFRESH_MS = 60_000;

interface Filters {
  status?: TicketStatus;
  snoozed?: 'true';
  assignee?: string;
  tag?: string;
  q?: string;
}

/** The filters live in the address, so that a view can be reloaded and shared. */
export function useInboxFilters(): Filters {
  const { status, assignee, tag, q } = Object.fromEntries(useSearchParams()[0]);
  if (status === SNOOZED) return { snoozed: 'true', assignee, tag, q };
  // A search looks everywhere until a status is chosen.
  const unchosen = q ? ALL : 'open';
  return { status: ticketStatusSchema.safeParse(status ?? unchosen).data, assignee, tag, q };
}

export const useTags = (): string[] =>
  useRead(listTags, {}, { refetchInterval: TAGS_REFRESH_MS }).data?.items ?? [];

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

const passes = (row: InboxRow, { status, snoozed, assignee, tag }: Filters): boolean =>
  (!status || row.status === status) &&
  (!snoozed || row.snoozedUntil !== null) &&
  (!assignee || (row.assignee?.id ?? UNASSIGNED) === assignee) &&
  (!tag || row.tags.includes(tag));

/** Says when a search has matches that the filters keep out of the list. */
function HiddenMatches(): ReactElement | null {
  const [, setParams] = useSearchParams();
  const { q = '', ...filters } = useInboxFilters();
  const enabled = q !== '' && Object.values(filters).some(Boolean);
  const everywhere = useRead(listInbox, { query: { q } }, { enabled }).data;
  const hidden = enabled ? everywhere?.items.filter((row) => !passes(row, filters)).length : 0;
  if (!hidden) return null;
  return (
    <div role="status" className="flex items-center justify-between gap-3">
      Your filters hide {everywhere?.nextCursor && 'at least '}
      {hidden} {hidden === 1 ? 'match' : 'matches'}.
      <Button label="Show all" onClick={() => setParams({ q })} />
    </div>
  );
}

export function InboxFilters(): ReactElement {
  const [params, setParams] = useSearchParams();
  const { status, snoozed, assignee, tag, q = '' } = useInboxFilters();
  const counts = useRead(countInbox, { query: { assignee, tag } }).data;
  const tags = new Set(useTags().concat(tag ?? []));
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
      <TextField
        ref={searchField}
        hideLabel
        type="search"
        dir="auto"
        label="Search tickets"
        placeholder="Words, #1042, name or e-mail"
        maxLength={254}
        value={typed}
        onChange={({ target }) => {
          setTyped(target.value);
          set('q', target.value.trim());
        }}
      />
      <div className="grid auto-cols-fr grid-flow-col gap-2">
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
        <Select
          hideLabel
          label="Filter by tag"
          value={tag ?? ''}
          onChange={({ target }) => set('tag', target.value)}
        >
          <option value="">Any tag</option>
          {[...tags].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </Select>
      </div>
      <Segments
        label="Status"
        value={snoozed ? SNOOZED : (status ?? ALL)}
        onChange={(chosen) => set('status', chosen)}
        options={[
          { value: 'open', label: STATUS_NAMES.open, count: q ? undefined : counts?.open },
          { value: SNOOZED, label: 'Snoozed' },
          { value: 'answered', label: STATUS_NAMES.answered },
          { value: 'closed', label: STATUS_NAMES.closed },
          { value: ALL, label: 'All' },
        ]}
      />
      <HiddenMatches />
    </>
  );
}
