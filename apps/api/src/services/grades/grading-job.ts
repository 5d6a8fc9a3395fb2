import type { GradeFailure } from '@tcscan/contracts/grades';
import type { Grade } from '@tcscan/vision/grading/grade';
import { and, eq, sql } from 'drizzle-orm';
import { cards, grades, pictures, users } from '../../db/schema';
import type { Platform } from '../../platform';
import { readPicture } from '../catalog/picture-files';
import type { Media } from '../media/media';
import type { Scanner } from '../recognition/scanner';

export type GradeRow = typeof grades.$inferSelect;

type Outcome = { status: 'done'; measured: Grade } | { status: 'failed'; failure: GradeFailure };

/** Measures queued grades one at a time, so that they never hold more than one of the scan workers. */
export class GradingJob {
  constructor(
    private readonly platform: Platform,
    private readonly media: Media,
    private readonly scanner: Scanner,
  ) {}

  async run(id: string): Promise<void> {
    const { db, reportFault } = this.platform;
    const pending = and(eq(grades.id, id), eq(grades.status, 'pending'));
    const [row] = await db.select().from(grades).where(pending);
    if (!row) return;
    const outcome = await this.measure(row).catch((error: unknown): Outcome => {
      reportFault(error, 'grading');
      return { status: 'failed', failure: { reason: 'error', photo: null } };
    });
    await db.atomically(async () => {
      const [settled] = await db.update(grades).set(outcome).where(pending).returning();
      if (settled?.status !== 'failed' || !settled.free) return;
      await db
        .update(users)
        .set({ freeGradesUsed: sql`${users.freeGradesUsed} - 1` })
        .where(eq(users.id, settled.userId));
    });
  }

  private async measure({ frontKey, backKey, cardId }: GradeRow): Promise<Outcome> {
    const result = await this.scanner.pool.run('grade', {
      front: await this.media.read(frontKey),
      back: backKey ? await this.media.read(backKey) : undefined,
      pictures: cardId ? await this.picturesOf(cardId) : [],
    });
    return 'fault' in result
      ? { status: 'failed', failure: { reason: result.fault, photo: result.photo } }
      : { status: 'done', measured: result };
  }

  private async picturesOf(cardId: string): Promise<Uint8Array[]> {
    const faces = await this.platform.db
      .select({ key: pictures.key })
      .from(pictures)
      .innerJoin(cards, eq(cards.printingId, pictures.printingId))
      .where(eq(cards.id, cardId))
      .orderBy(pictures.face);
    return Promise.all(faces.map(({ key }) => readPicture(this.platform.files, key)));
  }
}
