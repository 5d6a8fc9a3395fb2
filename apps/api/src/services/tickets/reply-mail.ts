import { and, eq, isNull } from 'drizzle-orm';
import { ticketMessages, tickets, users } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { visibleToUser } from './threads';
import { referenceOf } from './ticket-row';

/** The job names its reply and holds none of it, so nothing of a deleted account waits in the queue. */
export async function mailTicketReply(
  { db, publicUrl, sendMail }: Platform,
  { ticketId, revision }: JobData['mail-ticket-reply'],
): Promise<void> {
  const [found] = await db
    .select({
      to: users.email,
      number: tickets.number,
      subject: tickets.subject,
      reply: ticketMessages,
    })
    .from(ticketMessages)
    .innerJoin(tickets, eq(tickets.id, ticketMessages.ticketId))
    .innerJoin(users, and(eq(users.id, tickets.userId), isNull(users.deletedAt)))
    .where(and(visibleToUser(ticketId), eq(ticketMessages.revision, revision)));
  if (!found) return;
  const { to, subject, reply } = found;
  const pictures = reply.attachmentKeys.length > 0 ? 'see the attached pictures and ' : '';
  await sendMail({
    to,
    subject: `[${referenceOf(found)}] ${subject}`,
    messageId: `<${reply.id}@${new URL(publicUrl()).hostname}>`,
    text: [
      'Support has replied to your ticket:',
      reply.text,
      `Open the ticket to ${pictures}answer:\n${publicUrl()}/support/${ticketId}`,
      'Replies to this e-mail are not read.',
    ].join('\n\n'),
  });
}
