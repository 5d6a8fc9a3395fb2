import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Agent } from '@tcscan/contracts/console';
import type { Page, PageQuery } from '@tcscan/contracts/endpoint';
import type { HeldChoice, HeldFile } from '@tcscan/contracts/held-files';
import { and, desc, eq, lte, not, type SQL } from 'drizzle-orm';
import { isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { heldFiles } from '../../db/schema';
import { newId } from '../../db/schema/columns';
import { Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { AuditTrail } from '../audit/audit-trail';
import type { SourceFile } from '../import/find-files';
import { importFiles } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { markSynced, type Version } from './synced-files';

type Row = typeof heldFiles.$inferSelect;

const copyPathOf = (id: string): string => `held/${id}`;
const waiting = not(heldFiles.released);

/** Files that the sync did not believe, until an agent decides or a sound version comes. */
export class HeldFiles {
  constructor(
    private readonly platform: Platform,
    private readonly audit: AuditTrail,
  ) {}

  async list(query: PageQuery): Promise<Page<HeldFile>> {
    const rows = await this.platform.db
      .select()
      .from(heldFiles)
      .where(olderThanCursor(heldFiles.id, query))
      .orderBy(desc(heldFiles.id))
      .limit(query.limit + 1);
    const files = rows.map((row) => ({ ...row, heldAt: row.heldAt.toISOString() }));
    return toPage(files, query.limit, ({ id }) => id);
  }

  async count(): Promise<{ waiting: number }> {
    return { waiting: await this.platform.db.$count(heldFiles, waiting) };
  }

  /** A job imports them, since a day can be thousands of files. */
  async release(agent: Agent, choice: HeldChoice): Promise<void> {
    const { db, jobs } = this.platform;
    const rows = await db
      .update(heldFiles)
      .set({ released: true })
      .where(chosen(choice))
      .returning();
    await this.record(agent, 'held-file.release', rows);
    await jobs.enqueue('import-released-files', {});
  }

  /** These versions count as dealt with, so the next sync does not hold them again. */
  async discard(agent: Agent, choice: HeldChoice): Promise<void> {
    const rows = await this.remove(chosen(choice));
    for (const row of rows) await markSynced(this.platform.db, row);
    await this.record(agent, 'held-file.discard', rows);
  }

  named(names: string[]): Promise<Row[]> {
    return this.platform.db.select().from(heldFiles).where(isAnyOf(heldFiles.name, names));
  }

  /** A new id for each version, so that an agent never decides about one that they have not seen. */
  async hold(
    { path, name, fingerprint }: SourceFile & Version,
    date: string | null,
    reason: string,
  ): Promise<void> {
    const { db, files } = this.platform;
    const id = newId();
    await files.put(copyPathOf(id), await readFile(path));
    await db.atomically(async () => {
      await this.forget(name);
      await db.insert(heldFiles).values({ id, name, fingerprint, date, reason });
    });
  }

  async forget(name: string): Promise<void> {
    await this.remove(eq(heldFiles.name, name));
  }

  async importReleased(run: ImportRun): Promise<void> {
    const { db, files, workDir } = this.platform;
    const scratch = join(workDir, 'released');
    const rows = await db
      .select()
      .from(heldFiles)
      .where(eq(heldFiles.released, true))
      .orderBy(heldFiles.date);
    for (const [date, ofDay] of Map.groupBy(rows, (row) => row.date)) {
      const copies: (SourceFile & Version)[] = [];
      for (const { id, name, fingerprint } of ofDay) {
        const bytes = await files.get(copyPathOf(id));
        if (!bytes) continue;
        const path = join(scratch, id);
        await Bun.write(path, bytes);
        copies.push({
          path,
          name,
          fingerprint,
          address: name,
          size: bytes.length,
          modifiedMs: 0,
          named: true,
        });
      }
      await importFiles(copies, run, {
        date: date ?? undefined,
        onSettled: (file, report) => markSynced(db, file, report),
      });
      await this.remove(
        isAnyOf(
          heldFiles.id,
          ofDay.map(({ id }) => id),
        ),
      );
      await rm(scratch, { recursive: true, force: true });
    }
  }

  private async remove(which: SQL | undefined): Promise<Row[]> {
    const { db, jobs } = this.platform;
    const rows = await db.delete(heldFiles).where(which).returning();
    if (rows.length > 0)
      await jobs.enqueue('remove-photos', { paths: rows.map(({ id }) => copyPathOf(id)) });
    return rows;
  }

  private async record(
    agent: Agent,
    action: 'held-file.release' | 'held-file.discard',
    rows: Row[],
  ): Promise<void> {
    const [first] = rows;
    if (!first) throw new Refusal('not_found', 'No such file is held any more.');
    const label = rows.length === 1 ? first.name : `${rows.length} files`;
    await this.audit.record(
      agent,
      action,
      { id: first.id, label },
      rows.length === 1 ? first.reason : '',
    );
  }
}

function chosen({ id, andOlder }: HeldChoice): SQL | undefined {
  return and(waiting, (andOlder ? lte : eq)(heldFiles.id, id));
}
