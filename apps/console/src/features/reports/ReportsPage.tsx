import { FlagIcon } from '@phosphor-icons/react';
import { AUDIT_ACTIONS } from '@tcscan/contracts/audit';
import {
  actOnReport,
  countReports,
  listReports,
  type QueuedReport,
  type ReportAction,
} from '@tcscan/contracts/reports';
import { useState, type ReactElement } from 'react';
import { usePages, useRead, useWrite } from '../../lib/api';
import { dayAndTime } from '../../lib/format';
import { Page } from '../../ui/layouts';
import { Button } from '../../ui/Button';
import { Picture, Tag } from '../../ui/parts';
import { Segments } from '../../ui/Segments';
import { Empty, Paged } from '../../ui/states';

export const useOpenReports = (): number | undefined => useRead(countReports).data?.open;

function ReportEntry({ report }: { report: QueuedReport }): ReactElement {
  const { id, author, targetType, lastAction } = report;
  const write = useWrite(actOnReport);
  const act = (action: ReportAction): void => write.mutate({ params: { id }, body: { action } });
  return (
    <li className="flex flex-col gap-3 border-b py-4 wrap-anywhere">
      <div className="flex flex-wrap items-center gap-2">
        <Tag>{targetType}</Tag>
        <span className="font-bold">{author.displayName}</span>
        <span className="fact">{author.email}</span>
        {!report.removable && targetType !== 'user' && <Tag>{`${targetType} deleted`}</Tag>}
        {author.suspended && <Tag className="text-danger">Suspended</Tag>}
      </div>
      <div className="flex items-start gap-3 rounded-control bg-well p-3">
        <p tabIndex={0} className="typed max-h-60 grow overflow-y-auto">
          {report.excerpt}
        </p>
        {report.photoUrl && <Picture url={report.photoUrl} label="The post's photo" />}
      </div>
      <div>
        <p className="fact">
          Reported by {report.reporterEmail ?? 'an account that has been deleted'},{' '}
          {dayAndTime(report.createdAt)}
        </p>
        {report.reason && (
          <p tabIndex={0} className="typed max-h-40 overflow-y-auto">
            {report.reason}
          </p>
        )}
      </div>
      <fieldset disabled={write.isPending} className="flex flex-wrap items-center gap-2">
        {!lastAction && <Button label="Dismiss" onClick={() => act('dismiss')} />}
        {report.removable && (
          <Button
            variant="danger"
            label={`Remove ${targetType}`}
            onClick={() => confirm(`Remove this ${targetType} for good?`) && act('remove')}
          />
        )}
        {author.suspended ? (
          <Button label="Lift suspension" onClick={() => act('reinstate')} />
        ) : (
          <Button variant="danger" label="Suspend author" onClick={() => act('suspend')} />
        )}
        {lastAction && (
          <span className="fact">An agent {AUDIT_ACTIONS[`report.${lastAction}`]}</span>
        )}
      </fieldset>
    </li>
  );
}

export function ReportsPage(): ReactElement {
  const [status, setStatus] = useState<'open' | 'handled'>('open');
  const empty = (
    <Empty
      icon={FlagIcon}
      title={`No ${status} reports`}
      message="Posts, comments and users reported in the community come here."
    />
  );
  return (
    <Page
      title="Reports"
      actions={
        <Segments
          label="Status"
          value={status}
          onChange={setStatus}
          options={[
            { value: 'open', label: 'Open', count: useOpenReports() },
            { value: 'handled', label: 'Handled' },
          ]}
        />
      }
    >
      <Paged query={usePages(listReports, { query: { status } })} empty={empty}>
        {(reports) => (
          <ul aria-label="Reports" className="border-t">
            {reports.map((report) => (
              <ReportEntry key={report.id} report={report} />
            ))}
          </ul>
        )}
      </Paged>
    </Page>
  );
}
