import type { ScanHints } from '@tcscan/contracts/scan';
import { MAX_PAGE_CARDS } from '@tcscan/contracts/scan-page';
import type { Point } from '@tcscan/vision/image/pose';
import { cardsOfPage, placed, type PlacedCard, type ReadRegion } from '@tcscan/vision/page/cards';
import type { Region } from '@tcscan/vision/page/regions';
import type { Recognition, SearchScope } from '@tcscan/vision/types';
import { onlyRow } from '../../db/rows';
import { invalidField, Refusal } from '../../errors';
import { PATHS } from '../../paths';
import type { Platform } from '../../platform';
import { refuseUnreadable } from '../media/photo-faults';
import type { IndexProgress, PictureIndex } from './picture-index';
import { PrintingCatalog } from './printing-catalog';
import type { ScanTasks } from './scan-worker';
import { WorkerPool } from './worker-pool';

const TASK_TIMEOUT_MS = 30_000;
/** Cards at the photo's edge are looked at too, and must not get a full page refused. */
const MISCOUNT = 6;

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

  requireRoom(): void {
    this.requireReady();
    this.pool.requireRoom();
  }

  /** Throws at once, not through its promise, when there is no room for the photo. */
  recognize(photo: Uint8Array, hints: ScanHints = {}): Promise<Recognition> {
    this.requireRoom();
    return this.pool
      .run('recognize', this.index.commit, photo, this.scopeOf(hints), hints)
      .catch(refuseUnreadable);
  }

  /** One worker finds the cards; then each is a task of its own, and counts as a scan. */
  async recognizePage(photo: Uint8Array, hints: ScanHints = {}): Promise<PlacedCard[]> {
    const regions = await this.findRegions(photo, hints);
    if (regions.filter(({ showsFace }) => showsFace).length > MAX_PAGE_CARDS + MISCOUNT) {
      const message = `The photo shows more than ${MAX_PAGE_CARDS} cards. Take it in parts.`;
      throw invalidField('photo', message);
    }
    return cardsOfPage(await this.recognizeRegions(regions, hints));
  }

  /** The card under a point, given in fractions of the photo. */
  async recognizeAt(photo: Uint8Array, at: Point, hints: ScanHints): Promise<PlacedCard> {
    const regions = await this.findRegions(photo, hints, at);
    return placed(onlyRow(await this.recognizeRegions(regions, hints)));
  }

  private findRegions(photo: Uint8Array, hints: ScanHints, at?: Point): Promise<Region[]> {
    this.requireRoom();
    return this.pool
      .run('findRegions', this.index.commit, photo, this.scopeOf(hints), at)
      .catch(refuseUnreadable);
  }

  private recognizeRegions(regions: Region[], hints: ScanHints): Promise<ReadRegion[]> {
    this.pool.requireRoom(regions.length);
    const scope = this.scopeOf(hints);
    return Promise.all(
      regions.map(async (region) => ({
        region,
        recognition: await this.pool.run(
          'recognizeRegion',
          this.index.commit,
          region,
          scope,
          hints,
        ),
      })),
    );
  }

  private scopeOf({ game }: ScanHints): SearchScope {
    return { game, includeSamples: this.platform.demo };
  }
}
