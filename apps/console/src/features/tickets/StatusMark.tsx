import { STATUS_NAMES, type TicketStatus } from '@tcscan/contracts/tickets';
import type { ReactElement } from 'react';

const DOTS: Record<TicketStatus, string> = {
  open: 'bg-loss',
  answered: 'bg-gain',
  closed: 'border border-ink-soft',
};

export function StatusMark({ status }: { status: TicketStatus }): ReactElement {
  return (
    <span className="inline-flex shrink-0 items-center gap-1.5 font-sans text-xs text-ink">
      <span className={`size-2 rounded-full ${DOTS[status]}`} />
      {STATUS_NAMES[status]}
    </span>
  );
}
