import type { Tier } from '@tcscan/contracts/account';
import type { AuditAction } from '@tcscan/contracts/audit';
import type { Agent, answerTicket, AgentTicket } from '@tcscan/contracts/console';
import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { invalidField, Refusal } from '../../errors';
import type { Jobs } from '../../platform/jobs';
import type { Media, StoredPhoto } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import { agentViewOf, type AgentViewParts } from './agent-view';
import { isAgent, type Inbox } from './inbox';
import { describeCard } from './ticket-reports';
import { referenceOf, type TicketRow } from './ticket-row';
import { closed, reopened } from './ticket-state';

type Answer = ParsedRequestOf<typeof answerTicket>['body'];

interface AgentTicketsParts extends AgentViewParts {
  inbox: Inbox;
  jobs: Jobs;
  media: Media;
  scanHistory: ScanHistory;
}

/** What agents do to a ticket. Each action enters the audit trail in its own transaction. */
export class AgentTickets {
  constructor(private readonly parts: AgentTicketsParts) {}

  async get(id: string): Promise<AgentTicket> {
    return agentViewOf(this.parts, await this.parts.threads.find(id));
  }

  async answer(agent: Agent, id: string, answer: Answer): Promise<AgentTicket> {
    const { threads, jobs } = this.parts;
    const { close, revision, ...message } = answer;
    const before = await threads.lock(id);
    if (revision !== undefined && revision !== before.revision) {
      throw new Refusal(
        'conflict',
        'This ticket changed while you were writing. Nothing was sent.',
      );
    }
    const row = await threads.append(before, { ...message, from: 'agent', agentId: agent.id });
    if (message.internal) return this.done(agent, 'ticket.note', row);
    await jobs.enqueue('mail-ticket-reply', { ticketId: id, revision: row.revision });
    await this.record(agent, 'ticket.reply', row);
    return close ? this.close(agent, id) : agentViewOf(this.parts, row);
  }

  /** The picture belongs to the ticket's user from the start, and so goes with that account. */
  async storePicture(agent: Agent, id: string, photo: Blob): Promise<StoredPhoto> {
    const { userId } = await this.parts.threads.find(id);
    return this.parts.media.storeUpload(agent.id, photo, userId);
  }

  async addPicture(agent: Agent, id: string, photo: StoredPhoto): ReturnType<Media['register']> {
    await this.record(agent, 'ticket.upload', await this.parts.threads.find(id));
    return this.parts.media.register(photo);
  }

  async assign(agent: Agent, id: string, assigneeId: string | null): Promise<AgentTicket> {
    const { threads, inbox } = this.parts;
    const row = await threads.lock(id);
    if (!assigneeId) {
      return this.done(agent, 'ticket.unassign', await threads.update(row, { assigneeId }));
    }
    const [assignee] = await inbox.people(and(isAgent, eq(users.id, assigneeId)));
    if (!assignee) throw invalidField('agentId', 'Only an agent can be assigned a ticket.');
    const assigned = await threads.update(row, { assigneeId });
    return this.done(agent, 'ticket.assign', assigned, assignee.email);
  }

  async close(agent: Agent, id: string): Promise<AgentTicket> {
    const row = await this.parts.threads.lock(id);
    if (row.status === 'closed') return agentViewOf(this.parts, row);
    return this.done(agent, 'ticket.close', await this.parts.threads.revise(row, closed('agent')));
  }

  async reopen(agent: Agent, id: string): Promise<AgentTicket> {
    const row = await this.parts.threads.lock(id);
    if (row.status !== 'closed') return agentViewOf(this.parts, row);
    return this.done(agent, 'ticket.reopen', await this.parts.threads.revise(row, reopened(row)));
  }

  async correctScan(agent: Agent, id: string, cardId: string): Promise<AgentTicket> {
    const { threads, cards, scanHistory } = this.parts;
    const { scanId, userId } = await threads.find(id);
    if (!scanId) throw new Refusal('conflict', "The user's history has no scan for this ticket.");
    const { card } = await cards.require(cardId);
    // Scan first, ticket second: the order in which deleting a scan takes its locks.
    await scanHistory.correct(userId, scanId, { cardId: card.id });
    const row = await threads.update(await threads.lock(id), { correctedCardId: card.id });
    return this.done(agent, 'ticket.correct-card', row, describeCard(card));
  }

  async setTier(agent: Agent, id: string, tier: Tier): Promise<AgentTicket> {
    const row = await this.parts.threads.find(id);
    const { user } = await agentViewOf(this.parts, row);
    await this.parts.users.grant(row.userId, { tier });
    return this.done(agent, 'ticket.set-tier', row, `${user.tier} to ${tier}`);
  }

  private record(agent: Agent, action: AuditAction, row: TicketRow, detail = ''): Promise<void> {
    return this.parts.audit.record(agent, action, { id: row.id, label: referenceOf(row) }, detail);
  }

  private async done(...entry: Parameters<AgentTickets['record']>): Promise<AgentTicket> {
    await this.record(...entry);
    return agentViewOf(this.parts, entry[2]);
  }
}
