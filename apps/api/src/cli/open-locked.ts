import { discardOldDrafts } from '../backup/draft-folder';
import type { Instance } from '../platform';
import { openRuntime, type Runtime } from '../runtime';

/** For the process that has just taken the lock, and so finds what a killed one left. */
export async function openLocked(instance: Instance): Promise<Runtime> {
  if (!instance.settings.DATABASE_URL) await discardOldDrafts(instance.settings.DATA_DIR);
  return openRuntime(instance);
}
