import type { ScanHints } from '@tcscan/contracts/scan';
import type { Point } from '@tcscan/vision/image/pose';
import type { Region } from '@tcscan/vision/page/regions';
import type { Recognition, SearchScope } from '@tcscan/vision/types';
import { Refusal } from '../../errors';
import { PATHS } from '../../paths';
import type { Platform } from '../../platform';
import { refuseUnreadable } from '../media/photo-faults';
import type { IndexProgress, PictureIndex } from './picture-index';
import { PrintingCatalog } from './printing-catalog';
import type { ScanTasks } from './scan-worker';
import { WorkerPool } from '../../platform/worker-pool';

const TASK_TIMEOUT_MS = 30_000;

const busy = (message: string): Refusal =>
  new Refusal('unavailable', message, { retryAfterSeconds: 2 });

/** The bounded pool of workers that look at photos. */
export class Scanner {
  readonly pool: WorkerPool<ScanTasks>;
  private readonly catalog: PrintingCatalog;
  private loaded = false;

  constructor(
    private readonly platform: Platform,
    private readonly index: PictureIndex,
  ) {
    const size = platform.settings.SCAN_WORKERS;
    this.catalog = new PrintingCatalog(platform.db);
    this.pool = new WorkerPool(PATHS.scanWorker, index.setup, size, TASK_TIMEOUT_MS, this.catalog);
  }

  /** Brings the index up to date and loads it into `workers` workers; others start on demand. */
  async start(workers: number, onProgress?: IndexProgress): Promise<void> {
    await this.index.sync(onProgress);
    await Promise.all(
      Array.from({ length: workers }, () => this.pool.run('load', this.index.commit)),
    );
    this.loaded = true;
  }

  /** Spares the first card that is named by its print the wait for the catalog's names. */
  loadNames(): Promise<void> {
    return this.catalog.loadNames();
  }

  /** A half-built index could name a card's twin with confidence, so scans wait for all of it. */
  requireReady(): void {
    if (!this.loaded || !this.index.complete)
      throw busy('The scanner is starting. Try again in a moment.');
  }

  requireRoom(scans = 1): void {
    this.requireReady();
    this.pool.requireRoom(scans);
  }

  /** Throws at once, not through its promise, when there is no room for the photo. */
  recognize(photo: Uint8Array, hints: ScanHints = {}): Promise<Recognition> {
    this.requireRoom();
    return this.pool
      .run('recognize', this.index.commit, photo, this.scopeOf(hints), hints)
      .catch(refuseUnreadable);
  }

  /** The part of the photo around each of its cards, or around the one at a point. */
  findRegions(photo: Uint8Array, hints: ScanHints, at?: Point): Promise<Region[]> {
    this.requireRoom();
    return this.pool
      .run('findRegions', this.index.commit, photo, this.scopeOf(hints), at)
      .catch(refuseUnreadable);
  }

  recognizeRegion(region: Region, hints: ScanHints): Promise<Recognition> {
    return this.pool.run('recognizeRegion', this.index.commit, region, this.scopeOf(hints), hints);
  }

  private scopeOf({ game }: ScanHints): SearchScope {
    return { game, includeSamples: this.platform.demo };
  }
}
