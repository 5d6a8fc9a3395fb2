import { Database, SQLiteError } from 'bun:sqlite';
import { join } from 'node:path';
import type { Reference } from '../types';
import { Projection, type Signature } from './projection';

/** Raise this whenever thumbnails, features or tables change: the index is then built anew. */
export const FORMAT = 2;

const PAGE = 20_000;

export const SCHEMA = `
  CREATE TABLE pictures (
    id INTEGER PRIMARY KEY, reference TEXT NOT NULL, checksum INTEGER NOT NULL,
    thumbnail BLOB NOT NULL
  );
  -- Readers follow this log by its position. An entry without a signature is a removal.
  CREATE TABLE entries (
    position INTEGER PRIMARY KEY AUTOINCREMENT, id INTEGER NOT NULL UNIQUE,
    game TEXT, sample INTEGER, name INTEGER, checksum INTEGER, signature BLOB
  );
  CREATE TABLE projection (
    edition TEXT NOT NULL, pictures INTEGER NOT NULL, checksum INTEGER NOT NULL,
    weights BLOB NOT NULL
  );
  PRAGMA user_version = ${FORMAT};`;

export interface Entry {
  id: number;
  game: string;
  sample: number;
  name: number;
  signature: Signature | null;
}

export interface StoredPicture {
  reference: Reference;
  thumbnail: Uint8Array;
}

class DamagedIndex extends Error {}

export function isDamage(error: unknown): boolean {
  return (
    error instanceof DamagedIndex ||
    (error instanceof SQLiteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code ?? ''))
  );
}

export function databasePath(dir: string): string {
  return join(dir, 'index.sqlite');
}

/** A reader that meets damage leaves this file; the next writer to open then starts afresh. */
export function damageNotePath(dir: string): string {
  return join(dir, 'damaged');
}

export const checksumOf = Bun.hash.crc32;

function checked(bytes: Uint8Array, checksum: number): Uint8Array {
  if (checksumOf(bytes) !== checksum) throw new DamagedIndex('The recognition index is damaged');
  return bytes;
}

/** Equal for names that differ only in case, punctuation or a bracketed remark. */
export function nameKey(name: string): number {
  return checksumOf(name.toLowerCase().replace(/\(.*?\)|\[.*?\]|[^\p{L}\p{N}]/gu, '')) | 0;
}

/** The index's SQLite file, and the reads that its writer and its readers share. */
export class Store {
  readonly db: Database;

  constructor(dir: string, create: boolean) {
    this.db = new Database(databasePath(dir), { create, readwrite: true });
    this.db.run('PRAGMA busy_timeout = 10000');
  }

  value<T>(sql: string): T | undefined {
    return this.db.query(sql).values()[0]?.[0] as T | undefined;
  }

  isCurrent(): boolean {
    return this.value('PRAGMA user_version') === FORMAT;
  }

  projection(): Projection | null {
    const row = this.db
      .query<{ weights: Uint8Array; checksum: number }, []>('SELECT * FROM projection')
      .get();
    if (!row) return null;
    return new Projection(new Float32Array(checked(row.weights, row.checksum).slice().buffer));
  }

  picture(id: number): StoredPicture | null {
    const row = this.db
      .query<{ reference: string; thumbnail: Uint8Array; checksum: number }, [number]>(
        'SELECT * FROM pictures WHERE id = ?',
      )
      .get(id);
    if (!row) return null;
    const thumbnail = checked(row.thumbnail, (row.checksum ^ checksumOf(row.reference)) >>> 0);
    return { reference: JSON.parse(row.reference), thumbnail };
  }

  *entriesAfter(position: number): Generator<Entry> {
    const page = this.db.query<
      Omit<Entry, 'signature'> & {
        position: number;
        signature: Uint8Array | null;
        checksum: number;
      },
      [number]
    >(`SELECT * FROM entries WHERE position > ? ORDER BY position LIMIT ${PAGE}`);
    for (let after = position, read = PAGE; read === PAGE;) {
      read = 0;
      for (const { position, id, game, sample, name, signature, checksum } of page.iterate(after)) {
        const bytes = signature && checked(signature, (checksum ^ id) >>> 0);
        yield { id, game, sample, name, signature: bytes && new Int8Array(bytes) };
        after = position;
        read++;
      }
      // Left to itself, the runtime lets the rows of a large catalog pile up to 150 MB a thread.
      if (read === PAGE) Bun.gc(true);
    }
  }
}
