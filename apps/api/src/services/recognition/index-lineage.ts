import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../../db/database';
import { writeWhole } from '../../disk';
import { readSharedValue, writeSharedValue } from '../../platform/shared-values';

interface Mark {
  name: string;
  updates: number;
}

/**
 * A database that was replaced or restored hands out picture ids again, and an index built before
 * that would name other cards with full confidence. So each index counts its updates both beside
 * itself and in the database, and is thrown away when the database has seen fewer.
 */
export class IndexLineage {
  private readonly file: string;

  constructor(
    private readonly db: Database,
    private readonly indexDir: string,
  ) {
    this.file = join(indexDir, 'lineage.json');
  }

  async discardForeignIndex(): Promise<void> {
    const mark = await this.read();
    const seen = mark && Number(await readSharedValue(this.db, mark.name));
    if (!mark || !seen || seen < mark.updates)
      await rm(this.indexDir, { recursive: true, force: true });
  }

  /** Call it after reading the pictures to add and before adding them. */
  async countUpdate(): Promise<void> {
    const mark = (await this.read()) ?? { name: `index ${crypto.randomUUID()}`, updates: 0 };
    mark.updates++;
    await writeSharedValue(this.db, mark.name, String(mark.updates));
    await writeWhole(this.file, JSON.stringify(mark));
  }

  private read(): Promise<Mark | undefined> {
    return Bun.file(this.file)
      .json()
      .catch(() => undefined);
  }
}
