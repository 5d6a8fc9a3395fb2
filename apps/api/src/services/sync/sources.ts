import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Platform } from '../../platform';
import { writeSharedValue } from '../../platform/shared-values';
import type { Settings } from '../../settings';
import { DownloadFailure, isWebUrl } from '../import/download';
import { failFile } from '../import/import-files';
import type { ImportRun } from '../import/import-run';
import { asFolderUrl, FeedClient } from './feed-client';
import { saveIn } from './feed-layout';
import { syncFolder } from './folder-source';
import type { Intake } from './intake';
import { asSyncFile, UrlSource } from './url-source';

/** The time until which the source's `Retry-After` asked to be left alone. */
export const PAUSED_UNTIL = 'sync paused until';

export type SyncSettings = Pick<
  Settings,
  'SYNC_SOURCE' | 'SYNC_GAMES' | 'SYNC_SETS' | 'RATES_SOURCE' | 'PICTURE_HOSTS'
>;

const scratchOf = ({ workDir }: Platform): string => join(workDir, 'sync');
const copiesOf = ({ workDir }: Platform): string => join(workDir, 'feed-copies');

export async function syncFeed(
  platform: Platform,
  settings: SyncSettings,
  run: ImportRun,
  intake: Intake,
): Promise<void> {
  const { SYNC_SOURCE: source, SYNC_GAMES: games, SYNC_SETS: sets } = settings;
  if (!source) return;
  if (!isWebUrl(source)) return syncFolder(resolve(source), run, intake);
  const client = new FeedClient(asFolderUrl(source), run.signal, copiesOf(platform));
  try {
    await new UrlSource(client, scratchOf(platform), run, intake).sync({ games, sets });
  } finally {
    const until = client.gaveUp?.asksToStop
      ? new Date(Date.now() + client.gaveUp.waitMs)
      : undefined;
    await writeSharedValue(run.db, PAUSED_UNTIL, until?.toISOString() ?? '');
  }
}

export async function syncRates(
  platform: Platform,
  { RATES_SOURCE: source }: SyncSettings,
  run: ImportRun,
  intake: Intake,
): Promise<void> {
  if (!source) return;
  if (!isWebUrl(source)) return syncFolder(resolve(source), run, intake);
  const scratch = scratchOf(platform);
  try {
    const file = await new FeedClient(new URL(source), run.signal, copiesOf(platform)).first(
      source,
    );
    if (!file) return failFile(run, source, 'the source does not have it.');
    await intake.import([asSyncFile(await saveIn(scratch, { ...file, relative: 'rates' }), file)], {
      quiet: true,
    });
  } catch (error) {
    if (!(error instanceof DownloadFailure)) throw error;
    failFile(run, source, `${error.message}.`);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
