import { desc } from 'drizzle-orm';
import { syncRuns } from '../../db/schema';
import type { Platform } from '../../platform';
import { readSharedValue } from '../../platform/shared-values';
import { NEWEST_PRICE_DATE } from '../import/importer';
import type { SyncRun } from './feed-sync';

/** The feed refreshes each evening, so until then yesterday's prices are the newest. One day more is slack. */
const STALE_AFTER_MS = 3 * 86_400_000;

export const isStale = (priceDate: string): boolean =>
  Date.now() - Date.parse(priceDate) >= STALE_AFTER_MS;

export interface SyncStatus {
  /** `off`: no source is set. `stale`: nothing fails, yet no recent price has arrived. */
  health: 'off' | 'ok' | 'failed' | 'stale';
  /** The newest day of any real price, however it was imported. */
  newestPriceDate: string | null;
  lastRun: SyncRun | null;
}

export async function syncStatus({ db, settings }: Platform): Promise<SyncStatus> {
  const recent = await db.select().from(syncRuns).orderBy(desc(syncRuns.id)).limit(2);
  const newestPriceDate = (await readSharedValue(db, NEWEST_PRICE_DATE)) || null;
  const failed = recent.find(({ outcome }) => outcome !== 'running')?.outcome === 'failed';
  const fresh = newestPriceDate && !isStale(newestPriceDate);
  const health = !settings.SYNC_SOURCE ? 'off' : failed ? 'failed' : fresh ? 'ok' : 'stale';
  return { health, newestPriceDate, lastRun: recent[0] ?? null };
}
