import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { damageNotePath } from '@tcscan/vision/index/store';
import type { Reference } from '@tcscan/vision/types';
import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { isAnyOf } from '../../db/paging';
import { pictures, printings } from '../../db/schema';
import { PATHS } from '../../paths';
import type { Platform } from '../../platform';
import { readSharedValue } from '../../platform/shared-values';
import { WorkerPool } from '../../platform/worker-pool';
import type { Settings } from '../../settings';
import { PICTURES_REVISION } from '../catalog/revision';
import { IndexLineage } from './index-lineage';
import type { DescribedReference, IndexTasks } from './index-worker';

const BATCH = 250;
const BATCHES_PER_COMMIT = 40;
const WATCH_EVERY_MS = 3000;
const DESCRIBE_TIMEOUT_MS = 60_000;
const WRITE_TIMEOUT_MS = 3_600_000;

export interface WorkerSetup {
  settings: Settings;
  indexDir: string;
}

export type IndexProgress = (done: number, total: number) => void;

/** Keeps this instance's recognition index equal to the `pictures` table, which is the truth. */
export class PictureIndex {
  readonly setup: WorkerSetup;
  /** Counts this process's commits, so that scan workers know when to look again. */
  commit = 0;
  /** False until the first sync ends, and while a damaged index is filled again. */
  complete = false;
  private syncedRevision?: string;
  private readonly oneAtATime = pLimit(1);
  private watcher?: NodeJS.Timeout;
  private closed = false;

  constructor(private readonly platform: Platform) {
    this.setup = { settings: platform.settings, indexDir: join(platform.workDir, 'index') };
  }

  /** Resolves once every picture stored before the call can be scanned. */
  sync(onProgress?: IndexProgress): Promise<void> {
    return this.oneAtATime(async () => {
      const revision = (await readSharedValue(this.platform.db, PICTURES_REVISION)) ?? '';
      const damaged = existsSync(damageNotePath(this.setup.indexDir));
      if ((revision === this.syncedRevision && this.complete && !damaged) || this.closed) return;
      if (damaged) this.complete = false;
      await this.catchUp(onProgress);
      this.complete = true;
      this.syncedRevision = revision;
    });
  }

  /** Follows imports made through other instances. */
  watch(): void {
    this.watcher = setInterval(() => {
      if (this.oneAtATime.activeCount > 0) return;
      this.sync().catch((error: unknown) => this.platform.log.warn({ error }, 'Indexing failed'));
    }, WATCH_EVERY_MS);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.watcher);
    await this.oneAtATime(() => undefined);
  }

  private async catchUp(onProgress?: IndexProgress): Promise<void> {
    const lineage = new IndexLineage(this.platform.db, this.setup.indexDir);
    await lineage.discardForeignIndex();
    const workers = (size: number, timeoutMs: number): WorkerPool<IndexTasks> =>
      new WorkerPool(PATHS.indexWorker, this.setup, size, timeoutMs);
    const writer = workers(1, WRITE_TIMEOUT_MS);
    const describers = workers(this.platform.settings.SCAN_WORKERS, DESCRIBE_TIMEOUT_MS);
    const write = async (...change: Parameters<IndexTasks['write']>): Promise<void> => {
      await writer.run('write', ...change);
      if (change[2]) this.commit++;
    };
    try {
      const [indexed, stored] = await Promise.all([writer.run('ids'), this.storedIds()]);
      const missing = [...stored.difference(indexed)];
      const removed = [...indexed.difference(stored)];
      if (missing.length > 0) await lineage.countUpdate();
      if (removed.length > 0) await write([], removed, missing.length === 0);
      for (let batch = 1, done = 0; done < missing.length && !this.closed; batch++) {
        const references = await this.references(missing.slice(done, done + BATCH));
        done = Math.min(done + BATCH, missing.length);
        const commit = done === missing.length || batch % BATCHES_PER_COMMIT === 0;
        await write(await this.describe(references, describers), [], commit);
        onProgress?.(done, missing.length);
      }
      await writer.run('close');
    } finally {
      await Promise.all([writer.close(), describers.close()]);
    }
  }

  private async describe(
    references: Reference[],
    describers: WorkerPool<IndexTasks>,
  ): Promise<DescribedReference[]> {
    const described = await Promise.all(
      references.map(async (reference) => {
        const description = await describers.run('describe', reference.pictureKey);
        if (description) return [{ reference, description }];
        this.platform.log.warn({ key: reference.pictureKey }, 'A card picture cannot be read');
        return [];
      }),
    );
    return described.flat();
  }

  private async storedIds(): Promise<Set<number>> {
    // One JSON value reads many times faster than 400,000 rows.
    const [row] = await this.platform.db
      .select({ ids: sql<number[] | null>`json_agg(${pictures.id} ORDER BY ${pictures.id})` })
      .from(pictures);
    return new Set(row?.ids);
  }

  private references(ids: number[]): Promise<Reference[]> {
    const { game, sample, setCode, number, name, language } = printings;
    return this.platform.db
      .select({
        id: pictures.id,
        pictureKey: pictures.key,
        game,
        sample,
        setCode,
        number,
        name,
        language,
      })
      .from(pictures)
      .innerJoin(printings, eq(printings.id, pictures.printingId))
      .where(isAnyOf(pictures.id, ids));
  }
}
