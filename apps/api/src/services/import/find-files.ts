import type { Stats } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { notInFuture, parseDay } from './reading/dates';
import { BadFile, BadRow, describeFileError } from './report';

export const LAST_UPDATED = 'last-updated.txt';

/** Hidden files, a spreadsheet's lock files, and pictures, of which there may be 400,000. */
const NEVER_DATA = /^(\.|~\$|__MACOSX$|node_modules$)|\.(jpe?g|png|webp|avif|gif|tiff?)$/i;
const DATED_FOLDER = /^(?:prices-)?(\d{4}-\d\d-\d\d)$/;
/** As far as the feed's root is from its files: root/tcgplayer/game/set/prices. */
const DATING_DEPTH = 4;

export interface SourceFile {
  path: string;
  /** What messages call it. */
  name: string;
  /** Where it came from, when `path` is only a copy. */
  address?: string;
  size: number;
  modifiedMs: number;
  /** Asked for by name rather than found in a folder, so it must be of a kind that we read. */
  named: boolean;
}

/** The file at `path`, or all in the folder there. Links are followed, each folder once. */
export async function* findFiles(
  path: string,
  name: string,
  onUnreadable: (name: string, reason: string) => void,
  visited?: Set<string>,
): AsyncGenerator<SourceFile> {
  const folders = visited ?? new Set<string>();
  let found: Stats;
  let entries: string[] = [];
  try {
    found = await stat(path);
    if (found.isDirectory()) {
      const real = await realpath(path);
      if (!folders.has(real)) entries = await readdir(path);
      folders.add(real);
    }
  } catch (error) {
    return onUnreadable(name, `${describeFileError(error as Error)}.`);
  }
  if (found.isFile())
    yield { path, name, size: found.size, modifiedMs: found.mtimeMs, named: !visited };
  for (const entry of entries.sort()) {
    if (NEVER_DATA.test(entry) || entry === LAST_UPDATED) continue;
    yield* findFiles(join(path, entry), join(name, entry), onUnreadable, folders);
  }
}

/** A day that dates whole files. `origin` names where it was written, for the error. */
export function parseFileDate(text: string, origin: string): string {
  try {
    return notInFuture(parseDay(text.trim().slice(0, 100)));
  } catch (error) {
    throw error instanceof BadRow ? new BadFile(`${origin}: ${error.message}`) : error;
  }
}

/** Tells the day of a file's prices from the folders around it. */
export class FileDates {
  private readonly stamps = new Map<string, string | null>();

  /** The nearest dated folder or, for the feed's files, the nearest `last-updated.txt`. */
  async of(path: string, isFeed: boolean): Promise<string | null> {
    let folder = dirname(path);
    for (let level = 0; level < DATING_DEPTH; level++, folder = dirname(folder)) {
      const named = DATED_FOLDER.exec(basename(folder))?.[1];
      if (named) return parseFileDate(named, "its folder's date");
      const stamp = isFeed ? await this.stampIn(folder) : null;
      if (stamp !== null) return parseFileDate(stamp, LAST_UPDATED);
    }
    return null;
  }

  private async stampIn(folder: string): Promise<string | null> {
    if (!this.stamps.has(folder)) {
      const file = Bun.file(join(folder, LAST_UPDATED));
      this.stamps.set(folder, (await file.exists()) ? await file.text() : null);
    }
    return this.stamps.get(folder) ?? null;
  }
}
