import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { grades, media, posts, reports, scans, ticketMessages, tickets } from '../../db/schema';

// Conditions on a row of `media`. Every column that holds a photo's key belongs in one of them.

const anyRow = (from: SQL, where: SQL | undefined): SQL =>
  sql`EXISTS (SELECT FROM ${from} WHERE ${where})`;

const { key, userId: owner } = media;

/** A record needs it for as long as that record lasts. */
export const isAttached = sql`(${sql.join(
  [
    anyRow(sql`${posts}`, and(eq(posts.authorId, owner), eq(posts.photoKey, key))),
    anyRow(
      sql`${reports}`,
      and(eq(reports.authorId, owner), eq(reports.photoKey, key), isNull(reports.lastAction)),
    ),
    anyRow(
      sql`${grades}`,
      and(eq(grades.userId, owner), sql`${key} IN (${grades.frontKey}, ${grades.backKey})`),
    ),
    anyRow(
      sql`${tickets}`,
      and(
        eq(tickets.userId, owner),
        sql`${key} IN (${tickets.screenshotKey}, ${tickets.report}->>'photoKey')`,
      ),
    ),
    anyRow(
      sql`${tickets} JOIN ${ticketMessages} ON ${eq(ticketMessages.ticketId, tickets.id)}`,
      and(eq(tickets.userId, owner), sql`${key} = ANY(${ticketMessages.attachmentKeys})`),
    ),
  ],
  sql` OR `,
)})`;

/** A scan record shows it, which does not keep it from expiring. */
export const isScanned = anyRow(sql`${scans}`, eq(scans.photoKey, key));
