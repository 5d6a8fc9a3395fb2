import type { User } from '@tcscan/contracts/account';
import type { Page, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type {
  listReports,
  QueuedReport,
  Report,
  ReportAction,
  ReportTarget,
} from '@tcscan/contracts/reports';
import { and, asc, desc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { olderThanCursor, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { comments, posts, reports, suspensions, users } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { AuditTrail } from '../audit/audit-trail';
import type { Media } from '../media/media';
import { requireMember } from './blocks';
import type { Feed } from './feed';

const REPORTS: RateLimit = { of: 'reports', max: 60, windowMinutes: 60 };
const isOpen = isNull(reports.lastAction);

type QueueQuery = ParsedRequestOf<typeof listReports>['query'];

/** Users' reports of posts, comments and other users, and what agents do about them. */
export class Moderation {
  private readonly db: Database;

  constructor(
    private readonly platform: Platform,
    private readonly feed: Feed,
    private readonly media: Media,
    private readonly audit: AuditTrail,
  ) {
    this.db = platform.db;
  }

  /** Reporting the same thing again adds nothing. A user can be reported anew once an agent has acted. */
  async report(reporterId: string, fields: ReportTarget & { reason: string }): Promise<Report> {
    await this.platform.spendRate(REPORTS, reporterId);
    const subject = await this.subjectOf(fields);
    if (subject.authorId === reporterId) throw new Refusal('invalid', "You can't report yourself.");
    // Parallel requests take turns, so the later one finds the earlier one's report.
    await this.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, reporterId))
      .for('no key update');
    const [earlier] = await this.db
      .select()
      .from(reports)
      .where(
        and(
          eq(reports.reporterId, reporterId),
          eq(reports.targetId, fields.targetId),
          fields.targetType === 'user' ? isOpen : undefined,
        ),
      );
    const { id, reason } =
      earlier ??
      onlyRow(
        await this.db
          .insert(reports)
          .values({ ...fields, ...subject, reporterId })
          .returning(),
      );
    return { ...fields, id, reporterId, reason: reason ?? fields.reason };
  }

  countOpen(): Promise<number> {
    return this.db.$count(reports, isOpen);
  }

  async queue({ status, cursor, limit }: QueueQuery): Promise<Page<QueuedReport>> {
    const reporter = alias(users, 'reporter');
    const open = status === 'open';
    const rows = await this.db
      .select({
        report: reports,
        reporterEmail: reporter.email,
        author: { email: users.email, displayName: users.name },
        suspendedId: suspensions.userId,
        postId: posts.id,
        commentId: comments.id,
      })
      .from(reports)
      .leftJoin(reporter, eq(reporter.id, reports.reporterId))
      .innerJoin(users, eq(users.id, reports.authorId))
      .leftJoin(suspensions, eq(suspensions.userId, reports.authorId))
      .leftJoin(posts, eq(posts.id, reports.targetId))
      .leftJoin(comments, eq(comments.id, reports.targetId))
      .where(
        open
          ? and(isOpen, gt(reports.id, cursor ?? ''))
          : and(isNotNull(reports.lastAction), olderThanCursor(reports.id, { cursor })),
      )
      .orderBy((open ? asc : desc)(reports.id))
      .limit(limit + 1);
    const items = rows.map(({ report, reporterEmail, author, ...joined }) => ({
      ...report,
      reporterEmail,
      author: { ...author, suspended: joined.suspendedId !== null },
      photoUrl:
        report.photoKey && (open || joined.postId) ? this.media.urlOf(report.photoKey) : null,
      removable: (joined.postId ?? joined.commentId) !== null,
      createdAt: report.createdAt.toISOString(),
    }));
    return toPage(items, limit, ({ id }) => id);
  }

  async act(agent: User, id: string, action: ReportAction): Promise<void> {
    const [report] = await this.db.select().from(reports).where(eq(reports.id, id));
    const { targetType, targetId, photoKey, authorId: userId } = found(report, 'report');
    if (action === 'remove') {
      if (targetType === 'user')
        throw new Refusal('invalid', 'A report of a user has no content to remove.');
      await this.feed[targetType === 'post' ? 'removePost' : 'removeComment'](userId, targetId);
    }
    if (action === 'suspend')
      await this.db.insert(suspensions).values({ userId }).onConflictDoNothing();
    if (action === 'reinstate')
      await this.db.delete(suspensions).where(eq(suspensions.userId, userId));

    // A removal or suspension answers everyone who reported the same thing; a dismissal answers one.
    const answersAll = action === 'remove' || action === 'suspend';
    await this.db
      .update(reports)
      .set({ lastAction: action })
      .where(
        or(
          eq(reports.id, id),
          answersAll ? and(isOpen, eq(reports.targetId, targetId)) : undefined,
        ),
      );
    if (photoKey) await this.media.remove([photoKey]);
    await this.audit.record(agent, `report.${action}`, {
      id,
      label: `${targetType} …${targetId.slice(-6)}`,
    });
  }

  private async subjectOf({
    targetType,
    targetId,
  }: ReportTarget): Promise<{ authorId: string; excerpt: string; photoKey?: string | null }> {
    if (targetType === 'user') {
      return { authorId: targetId, excerpt: (await requireMember(this.db, targetId)).displayName };
    }
    const table = targetType === 'post' ? posts : comments;
    const [row] = await this.db.select().from(table).where(eq(table.id, targetId)).for('key share');
    const subject: { authorId: string; text: string; photoKey?: string | null } = found(
      row,
      targetType,
    );
    return { authorId: subject.authorId, excerpt: subject.text, photoKey: subject.photoKey };
  }
}
