import { statfsSync } from 'node:fs';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

const MB = 2 ** 20;

/** The embedded database hangs when a write finds no room, so writes stop while some is left. */
export interface DiskSpace {
  isFull(): boolean;
  requireRoom(): void;
}

export function createDiskSpace(settings: Settings): DiskSpace {
  function isFull(): boolean {
    if (settings.DATABASE_URL && settings.S3_BUCKET) return false;
    const { bavail, blocks, bsize } = statfsSync(settings.DATA_DIR);
    // At least three of the database's log files, which it writes 16 MB at a time.
    const usual = Math.max(48, Math.min(200, (blocks * bsize) / MB / 20));
    return (bavail * bsize) / MB < (settings.MIN_FREE_DISK_MB ?? usual);
  }
  return {
    isFull,
    requireRoom() {
      if (!isFull()) return;
      const message = "The server's disk is full, so nothing can be saved until room is made.";
      throw new Refusal('unavailable', message, { retryAfterSeconds: 30 });
    },
  };
}
