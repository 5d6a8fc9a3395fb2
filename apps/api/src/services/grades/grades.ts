import { hasAccess, type User } from '@tcscan/contracts/account';
import type { Card } from '@tcscan/contracts/cards';
import type { Page, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import {
  FREE_GRADES,
  GRADE_FAILURES,
  type createGrade,
  type GradeReport,
  type listGrades,
} from '@tcscan/contracts/grades';
import type { Grade } from '@tcscan/vision/grading/grade';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { olderThanCursor, toPage } from '../../db/paging';
import { onlyRow } from '../../db/rows';
import { grades, users } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { CardReader } from '../catalog/card-reader';
import type { Media } from '../media/media';
import { centeringCap, crossGradesOf } from './cross-grades';
import type { GradeRow, GradingJob } from './grading-job';

const SUBMISSIONS: RateLimit = { of: 'grades', max: 300, windowMinutes: 60 };

function caveatsOf(
  { overall, centering, paleBorder, compared }: Grade,
  hasBack: boolean,
): string[] {
  const cap = centeringCap(centering);
  return [
    cap < overall && `The centering limits the grade to ${cap}.`,
    !hasBack && 'The back was not photographed, and wear often shows there first.',
    paleBorder && 'Wear is hard to see on a pale border.',
    !compared &&
      'With no catalog picture to compare, only scratches that cross a plain border can be seen.',
  ].filter((caveat) => caveat !== false);
}

export class Grades {
  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
    private readonly media: Media,
    readonly job: GradingJob,
  ) {}

  async submit(
    user: User,
    { frontKey, backKey, cardId }: ParsedRequestOf<typeof createGrade>['body'],
  ): Promise<GradeReport> {
    const free = !hasAccess(user, 'collector');
    if (free) await this.reserveFreeGrade(user.id);
    await this.platform.spendRate(SUBMISSIONS, user.id);
    await this.media.requireOwned(user.id, frontKey, 'frontKey');
    if (backKey) await this.media.requireOwned(user.id, backKey, 'backKey');
    const card = await this.cardOf(cardId);
    const row = onlyRow(
      await this.platform.db
        .insert(grades)
        .values({ userId: user.id, cardId: card?.id, frontKey, backKey, free })
        .returning(),
    );
    await this.platform.jobs.enqueue('grade', { id: row.id });
    return this.present(user, row, card);
  }

  async get(user: User, id: string): Promise<GradeReport> {
    const [row] = await this.platform.db
      .select()
      .from(grades)
      .where(and(eq(grades.userId, user.id), eq(grades.id, id)));
    return this.present(user, found(row, 'grade'), await this.cardOf(row?.cardId));
  }

  async list(
    user: User,
    query: ParsedRequestOf<typeof listGrades>['query'],
  ): Promise<Page<GradeReport>> {
    const cardId = (await this.cardOf(query.cardId))?.id;
    const rows = await this.platform.db
      .select()
      .from(grades)
      .where(
        and(
          eq(grades.userId, user.id),
          eq(grades.status, 'done'),
          cardId ? eq(grades.cardId, cardId) : undefined,
          olderThanCursor(grades.id, query),
        ),
      )
      .orderBy(desc(grades.id))
      .limit(query.limit + 1);
    const page = toPage(rows, query.limit, ({ id }) => id);
    const cards = await this.cards.byIds(page.items.map((row) => row.cardId));
    const items = page.items.map((row) =>
      this.present(user, row, cards.get(row.cardId ?? '')?.card ?? null),
    );
    return { ...page, items };
  }

  /** One statement checks and counts, so parallel requests cannot pass the limit together. */
  private async reserveFreeGrade(userId: string): Promise<void> {
    const reserved = await this.platform.db
      .update(users)
      .set({ freeGradesUsed: sql`${users.freeGradesUsed} + 1` })
      .where(and(eq(users.id, userId), lt(users.freeGradesUsed, FREE_GRADES)))
      .returning({ id: users.id });
    if (reserved.length === 0) {
      throw new Refusal(
        'tier_required',
        `You have used your ${FREE_GRADES} free grades. Collector and Pro have no limit.`,
      );
    }
  }

  private async cardOf(cardId?: string | null): Promise<Card | null> {
    return cardId ? (await this.cards.require(cardId)).card : null;
  }

  private present(
    user: User,
    { measured, failure, createdAt, ...row }: GradeRow,
    card: Card | null,
  ): GradeReport {
    const { corners = null, edges = null, surface = null, centering = null } = measured ?? {};
    const overall = measured && Math.min(measured.overall, centeringCap(centering));
    const crossGrades = overall === null ? [] : crossGradesOf(overall);
    return {
      ...row,
      ...{ card, corners, edges, surface, overall, centering },
      frontUrl: this.media.urlOf(row.frontKey),
      caveats: measured ? caveatsOf(measured, row.backKey !== null) : [],
      crossGrades: hasAccess(user, 'collector') ? crossGrades : undefined,
      failure: failure && { ...failure, message: GRADE_FAILURES[failure.reason] },
      createdAt: createdAt.toISOString(),
    };
  }
}
