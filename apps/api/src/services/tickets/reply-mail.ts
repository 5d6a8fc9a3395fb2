import { and, eq, isNull } from 'drizzle-orm';
import { ticketMessages, tickets, users } from '../../db/schema';
import type { Platform } from '../../platform';
import type { JobData } from '../../platform/jobs';
import { guestTokenOf } from './guest-tickets';
import { visibleToUser } from './threads';
import { referenceOf } from './ticket-row';

/** The job names its reply and holds none of it, so nothing of a deleted account waits in the queue. */
export async function mailTicketReply(
  { db, publicUrl, secret, sendMail }: Platform,
  { ticketId, revision }: JobData['mail-ticket-reply'],
): Promise<void> {
  const [found] = await db
    .select({
      userEmail: users.email,
      guestEmail: tickets.guestEmail,
      number: tickets.number,
      subject: tickets.subject,
      reply: ticketMessages,
    })
    .from(ticketMessages)
    .innerJoin(tickets, eq(tickets.id, ticketMessages.ticketId))
    .leftJoin(users, and(eq(users.id, tickets.userId), isNull(users.deletedAt)))
    .where(and(visibleToUser(ticketId), eq(ticketMessages.revision, revision)));
  const to = found?.userEmail ?? found?.guestEmail;
  if (!found || !to) return;
  const { subject, reply, guestEmail } = found;
  const path = guestEmail ? `guest/${guestTokenOf(secret, ticketId)}` : ticketId;
  const pictures = reply.attachmentKeys.length > 0 ? 'see the attached pictures and ' : '';
  await sendMail({
    to,
    subject: `[${referenceOf(found)}] ${subject}`,
    messageId: `<${reply.id}@${new URL(publicUrl()).hostname}>`,
    text: [
      'Support has replied to your ticket:',
      reply.text,
      `Open the ticket to ${pictures}answer:\n${publicUrl()}/support/${path}`,
      guestEmail &&
        'Keep this link to yourself: it opens the ticket without signing in. If you did not write to us, ignore this e-mail.',
      'Replies to this e-mail are not read.',
    ]
      .filter(Boolean)
      .join('\n\n'),
  });
}
