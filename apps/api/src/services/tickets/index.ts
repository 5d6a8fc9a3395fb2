import type { Platform } from '../../platform';
import type { Users } from '../accounts/users';
import type { CardReader } from '../catalog/card-reader';
import type { AuditTrail } from '../audit/audit-trail';
import type { Media } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import { AgentMail } from './agent-mail';
import { AgentTickets } from './agent-tickets';
import { AgentView } from './agent-view';
import { GuestTickets } from './guest-tickets';
import { Inbox } from './inbox';
import { ReportGroups } from './report-groups';
import { Threads } from './threads';
import { TicketReports } from './ticket-reports';
import { Tickets } from './tickets';

interface Needs {
  audit: AuditTrail;
  cards: CardReader;
  media: Media;
  scanHistory: ScanHistory;
  users: Users;
}

export interface Support {
  agentMail: AgentMail;
  agentTickets: AgentTickets;
  agentView: AgentView;
  guestTickets: GuestTickets;
  inbox: Inbox;
  reportGroups: ReportGroups;
  tickets: Tickets;
}

export function createSupport(platform: Platform, needs: Needs): Support {
  const { db, jobs } = platform;
  const agentMail = new AgentMail(platform);
  const inbox = new Inbox(db);
  const reports = new TicketReports(needs.cards, needs.media, needs.scanHistory);
  const threads = new Threads(db, needs.media, reports);
  const tickets = new Tickets(platform, threads, reports, needs.media, agentMail);
  const agentView = new AgentView({ ...needs, db, inbox, threads, tickets });
  const agentTickets = new AgentTickets({ ...needs, agentMail, agentView, inbox, jobs, threads });
  return {
    agentMail,
    agentTickets,
    agentView,
    guestTickets: new GuestTickets(platform, threads, tickets),
    inbox,
    reportGroups: new ReportGroups(db, needs.cards, reports, agentTickets),
    tickets,
  };
}
