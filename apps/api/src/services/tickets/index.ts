import type { Platform } from '../../platform';
import type { Users } from '../accounts/users';
import type { CardReader } from '../catalog/card-reader';
import type { AuditTrail } from '../console/audit-trail';
import type { Media } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import { AgentTickets } from './agent-tickets';
import { Inbox } from './inbox';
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
  tickets: Tickets;
  inbox: Inbox;
  agentTickets: AgentTickets;
}

export function createSupport(platform: Platform, needs: Needs): Support {
  const { db, jobs } = platform;
  const reports = new TicketReports(needs.cards, needs.media, needs.scanHistory);
  const threads = new Threads(db, needs.media, reports);
  const tickets = new Tickets(platform, threads, reports, needs.media);
  const inbox = new Inbox(db);
  return {
    tickets,
    inbox,
    agentTickets: new AgentTickets({ ...needs, db, threads, tickets, inbox, jobs }),
  };
}
