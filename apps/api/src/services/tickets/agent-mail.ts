import type { AgentSettings } from '@tcscan/contracts/console';
import { and, eq, type SQL } from 'drizzle-orm';
import { agentSettings, tickets, users } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { isAgent } from './inbox';
import { referenceOf, type TicketRow } from './ticket-row';

type Notice = JobData['mail-agent'];

const HEADLINES: Record<Notice['event'], string> = {
  new: 'A new ticket has arrived.',
  assigned: 'This ticket was assigned to you.',
  written: 'The user has written in your ticket.',
};

/** Mail to the agents who have asked for it. It names the ticket and quotes no message. */
export class AgentMail {
  constructor(private readonly platform: Platform) {}

  async settingsOf(userId: string): Promise<AgentSettings> {
    const { db } = this.platform;
    const [settings] = await db
      .select()
      .from(agentSettings)
      .where(eq(agentSettings.userId, userId));
    return settings ?? { mailNew: false, mailMine: false };
  }

  async choose(userId: string, settings: AgentSettings): Promise<AgentSettings> {
    await this.platform.db
      .insert(agentSettings)
      .values({ userId, ...settings })
      .onConflictDoUpdate({ target: agentSettings.userId, set: settings });
    return settings;
  }

  announceNew(row: TicketRow): Promise<void> {
    return this.queue(row, 'new', eq(agentSettings.mailNew, true));
  }

  async tellAssignee(row: TicketRow, event: 'assigned' | 'written'): Promise<void> {
    if (!row.assigneeId) return;
    const wants = and(eq(agentSettings.userId, row.assigneeId), eq(agentSettings.mailMine, true));
    await this.queue(row, event, wants);
  }

  async send({ ticketId, agentId, event }: Notice): Promise<void> {
    const { db, publicUrl, sendMail } = this.platform;
    const [found] = await db
      .select({ to: users.email, number: tickets.number, subject: tickets.subject })
      .from(tickets)
      .innerJoin(users, and(eq(users.id, agentId), isAgent))
      .where(eq(tickets.id, ticketId));
    if (!found) return;
    await sendMail({
      to: found.to,
      subject: `[${referenceOf(found)}] ${found.subject}`,
      text: [
        `${HEADLINES[event]}\n${publicUrl()}/console/tickets/${ticketId}`,
        'The bell above the queue turns these e-mails off. Replies to them are not read.',
      ].join('\n\n'),
    });
  }

  private async queue({ id }: TicketRow, event: Notice['event'], who?: SQL): Promise<void> {
    const { db, jobs } = this.platform;
    const agents = await db.select({ id: agentSettings.userId }).from(agentSettings).where(who);
    for (const agent of agents) {
      await jobs.enqueue('mail-agent', { ticketId: id, agentId: agent.id, event });
    }
  }
}
