import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { reports } from '../../db/schema';

/** Open reports outlast their reporter's account, without the reporter or their words. */
export async function anonymiseOpenReports(db: Database, reporterId: string): Promise<void> {
  await db
    .update(reports)
    .set({ reporterId: null, reason: null })
    .where(and(eq(reports.reporterId, reporterId), isNull(reports.lastAction)));
}
