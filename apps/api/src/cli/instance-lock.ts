import { Database, SQLiteError } from 'bun:sqlite';
import { createHash } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { controlFileOf } from './control-client';

/**
 * The folder of one running process: its lock, its control address and its recognition index.
 * The embedded database allows one process, so it has only slot 0.
 */
export function workDirOf({ DATA_DIR, DATABASE_URL }: Settings, slot = 0): string {
  const { host, pathname } = new URL(DATABASE_URL ?? 'embedded:');
  const database = DATABASE_URL
    ? createHash('sha256')
        .update(host + pathname)
        .digest('hex')
        .slice(0, 12)
    : 'embedded';
  return join(DATA_DIR, 'instances', `${database}-${slot}`);
}

// A collected connection would close, and its lock would go with it.
const held = new Set<Database>();

/** Holds until the process ends, however it ends. SQLite is used for its portable file lock. */
export function tryLock(workDir: string): boolean {
  mkdirSync(workDir, { recursive: true, mode: 0o700 });
  const lock = new Database(join(workDir, 'lock'));
  try {
    lock.run('BEGIN EXCLUSIVE');
    held.add(lock);
    // A holder that was killed leaves its address behind.
    rmSync(controlFileOf(workDir), { force: true });
    return true;
  } catch (error) {
    lock.close();
    if (error instanceof SQLiteError && error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}
