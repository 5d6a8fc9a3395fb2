import { ClockCounterClockwiseIcon } from '@phosphor-icons/react';
import { AUDIT_ACTIONS, listAudit, type AuditEntry } from '@tcscan/contracts/audit';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../lib/api';
import { dayAndTime } from '../../lib/format';
import { Page } from '../../ui/layouts';
import { Empty, Paged } from '../../ui/states';
import { Table } from '../../ui/Table';

const describeAction = ({ action, detail }: AuditEntry): string =>
  AUDIT_ACTIONS[action] + (detail && `: ${detail}`);

/** An entry among others about the same ticket or card. */
export function AuditLine({ entry }: { entry: AuditEntry }): ReactElement {
  return (
    <li className="flex gap-3 border-b px-4 py-2 text-xs text-ink-soft">
      <span className="wrap-anywhere">
        {entry.agentEmail} {describeAction(entry)}
      </span>
      <time className="fact ml-auto shrink-0">{dayAndTime(entry.at)}</time>
    </li>
  );
}

function Target({ action, targetId, targetLabel }: AuditEntry): ReactElement {
  const kind = /^(ticket|card)\./.exec(action)?.[1];
  if (!kind) return <>{targetLabel}</>;
  return (
    <Link to={`/${kind}s/${targetId}`} className="underline">
      {targetLabel}
    </Link>
  );
}

export function AuditPage(): ReactElement {
  const empty = (
    <Empty
      icon={ClockCounterClockwiseIcon}
      title="Nothing yet"
      message="Whatever an agent does in the console is listed here."
    />
  );
  return (
    <Page title="Audit trail">
      <Paged query={usePages(listAudit)} empty={empty}>
        {(entries) => (
          <Table
            label="Actions, newest first"
            rows={entries}
            columns={[
              {
                title: 'Time',
                cell: ({ at }) => <time className="fact whitespace-nowrap">{dayAndTime(at)}</time>,
              },
              { title: 'Agent', cell: ({ agentEmail }) => agentEmail },
              { title: 'Action', cell: describeAction },
              { title: 'On', cell: (entry) => <Target {...entry} /> },
            ]}
          />
        )}
      </Paged>
    </Page>
  );
}
