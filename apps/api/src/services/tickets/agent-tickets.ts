import type { Tier } from '@tcscan/contracts/account';
import type { AuditAction } from '@tcscan/contracts/audit';
import {
  MAX_TAGS,
  type Agent,
  type answerTicket,
  type triageTicket,
} from '@tcscan/contracts/console';
import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { invalidField, Refusal } from '../../errors';
import type { Jobs } from '../../platform/jobs';
import type { Users } from '../accounts/users';
import type { CardReader } from '../catalog/card-reader';
import type { AuditTrail } from '../audit/audit-trail';
import { describeCard } from '../console/card-fixes';
import type { Media, StoredPhoto } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import type { AgentMail } from './agent-mail';
import type { AgentView } from './agent-view';
import { isAgent, type Inbox } from './inbox';
import type { Threads } from './threads';
import { referenceOf, requireAccount, type TicketRow } from './ticket-row';
import { closed, reopened } from './ticket-state';

type Answer = ParsedRequestOf<typeof answerTicket>['body'];
type Triage = ParsedRequestOf<typeof triageTicket>['body'];

interface AgentTicketsParts {
  agentMail: AgentMail;
  agentView: AgentView;
  audit: AuditTrail;
  cards: CardReader;
  inbox: Inbox;
  jobs: Jobs;
  media: Media;
  scanHistory: ScanHistory;
  threads: Threads;
  users: Users;
}

const hasMovedOn = (row: TicketRow, seen?: number): boolean =>
  seen !== undefined && seen !== row.revision;

/** What agents do to a ticket. Each action enters the audit trail in its own transaction. */
export class AgentTickets {
  constructor(private readonly parts: AgentTicketsParts) {}

  async answer(agent: Agent, id: string, { close, revision, ...words }: Answer): Promise<void> {
    const { threads, jobs } = this.parts;
    const message = { ...words, from: 'agent' as const, agentId: agent.id };
    const before = await threads.lock(id);
    if (await threads.holds(before, message)) return;
    if (hasMovedOn(before, revision)) {
      throw new Refusal(
        'conflict',
        'This ticket changed while you were writing. Nothing was sent.',
      );
    }
    const row = await threads.append(before, message);
    if (message.internal) return this.record(agent, 'ticket.note', row);
    await jobs.enqueue('mail-ticket-reply', { ticketId: id, revision: row.revision });
    await this.record(agent, 'ticket.reply', row);
    if (close) await this.close(agent, id);
  }

  /** The picture belongs to the ticket's user from the start, and so goes with that account. */
  async storePicture(agent: Agent, id: string, photo: Blob): Promise<StoredPhoto> {
    const userId = requireAccount(await this.parts.threads.find(id));
    return this.parts.media.storeUpload(agent.id, photo, userId);
  }

  async addPicture(agent: Agent, id: string, photo: StoredPhoto): ReturnType<Media['register']> {
    await this.record(agent, 'ticket.upload', await this.parts.threads.find(id));
    return this.parts.media.register(photo);
  }

  async assign(agent: Agent, id: string, assigneeId: string | null): Promise<void> {
    const { threads, inbox, agentMail } = this.parts;
    const row = await threads.lock(id);
    if (assigneeId === row.assigneeId) return;
    if (!assigneeId) {
      return this.record(agent, 'ticket.unassign', await threads.update(row, { assigneeId }));
    }
    const [assignee] = await inbox.people(and(isAgent, eq(users.id, assigneeId)));
    if (!assignee) throw invalidField('agentId', 'Only an agent can be assigned a ticket.');
    const assigned = await threads.update(row, { assigneeId });
    if (assigneeId !== agent.id) await agentMail.tellAssignee(assigned, 'assigned');
    await this.record(agent, 'ticket.assign', assigned, assignee.email);
  }

  async triage(agent: Agent, id: string, triage: Triage): Promise<void> {
    const { priority, addTag, removeTag, snoozedUntil } = triage;
    let row = await this.parts.threads.lock(id);
    const change = async (changes: Partial<TicketRow>, action: AuditAction, detail?: string) => {
      row = await this.parts.threads.update(row, changes);
      await this.record(agent, action, row, detail);
    };
    if (priority) await change({ priority }, 'ticket.prioritize', priority);
    if (addTag ?? removeTag) {
      const tags = [...new Set(row.tags.concat(addTag ?? []))].filter((tag) => tag !== removeTag);
      if (tags.length > MAX_TAGS)
        throw invalidField('addTag', `A ticket can have at most ${MAX_TAGS} tags.`);
      // The tags stay out of the permanent trail, since one could name the user.
      await change({ tags }, 'ticket.tag');
    }
    if (snoozedUntil === null) await change({ snoozedUntil }, 'ticket.wake');
    if (snoozedUntil) {
      const until = new Date(snoozedUntil);
      if (row.status !== 'open')
        throw new Refusal('conflict', 'Only an open ticket can be snoozed.');
      if (until <= new Date())
        throw invalidField('snoozedUntil', 'Choose a time that is still to come.');
      await change({ snoozedUntil: until }, 'ticket.snooze');
    }
  }

  async close(agent: Agent, id: string, revision?: number): Promise<void> {
    const row = await this.parts.threads.lock(id);
    if (row.status === 'closed') return;
    if (hasMovedOn(row, revision)) {
      throw new Refusal('conflict', 'This ticket has just changed. Read it before you close it.');
    }
    if (row.correctionUntold) return this.tellOfCorrection(agent, row, true);
    await this.record(agent, 'ticket.close', await this.parts.threads.revise(row, closed('agent')));
  }

  async reopen(agent: Agent, id: string): Promise<void> {
    const row = await this.parts.threads.lock(id);
    if (row.status !== 'closed') return;
    await this.record(agent, 'ticket.reopen', await this.parts.threads.revise(row, reopened(row)));
  }

  /** The user hears of it with the reply or the close that an open ticket awaits, else at once. */
  async correctScan(agent: Agent, id: string, cardId: string): Promise<void> {
    const { threads, cards, scanHistory } = this.parts;
    const { scanId, userId, correctedCardId } = await threads.find(id);
    if (!scanId || !userId) {
      throw new Refusal('conflict', "The user's history has no scan for this ticket.");
    }
    const { card } = await cards.require(cardId);
    // Scan first, ticket second: the order in which deleting a scan takes its locks.
    await scanHistory.correct(userId, scanId, { cardId: card.id });
    if (card.id === correctedCardId) return;
    const changes = { correctedCardId: card.id, correctionUntold: true };
    const row = await threads.update(await threads.lock(id), changes);
    await this.record(agent, 'ticket.correct-card', row, describeCard(card));
    if (row.status !== 'open') await this.tellOfCorrection(agent, row, row.status === 'closed');
  }

  async setTier(agent: Agent, id: string, tier: Tier): Promise<void> {
    const row = await this.parts.threads.find(id);
    const userId = requireAccount(row);
    const before = await this.parts.agentView.user(userId);
    await this.parts.users.grant(userId, { tier });
    await this.record(agent, 'ticket.set-tier', row, `${before.tier} to ${tier}`);
  }

  async restoreFreeGrades(agent: Agent, id: string): Promise<void> {
    const row = await this.parts.threads.find(id);
    await this.parts.users.update(requireAccount(row), { freeGradesUsed: 0 });
    await this.record(agent, 'ticket.restore-grades', row);
  }

  private async tellOfCorrection(agent: Agent, row: TicketRow, close: boolean): Promise<void> {
    const { card } = await this.parts.cards.require(row.correctedCardId ?? '');
    const text = `We have corrected your scan. It now shows ${describeCard(card)}.`;
    await this.answer(agent, row.id, { text, close, internal: false, attachmentKeys: [] });
  }

  private record(agent: Agent, action: AuditAction, row: TicketRow, detail = ''): Promise<void> {
    return this.parts.audit.record(agent, action, { id: row.id, label: referenceOf(row) }, detail);
  }
}
