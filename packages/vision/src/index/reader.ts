import { statSync, writeFileSync } from 'node:fs';
import type { Reference } from '../types';
import type { Projection } from './projection';
import { SignatureTable } from './signature-table';
import { damageNotePath, databasePath, isDamage, Store } from './store';
import { type Thumbnail, unpackThumbnail } from './thumbnail';

export interface Picture {
  reference: Reference;
  thumbnail: Thumbnail;
}

/** Follows an index that another thread writes. Thumbnails stay on disk until they are needed. */
export class IndexReader {
  table = new SignatureTable();
  /** Null while the index is empty. */
  projection: Projection | null = null;
  private store: Store | null = null;
  private file: string | undefined;
  private edition: string | undefined;
  private position = 0;

  constructor(private readonly dir: string) {}

  refresh(): void {
    // A rebuilt index is a new file.
    const stats = statSync(databasePath(this.dir), { throwIfNoEntry: false });
    const file = stats && `${stats.ino} ${stats.birthtimeMs}`;
    if (file !== this.file) {
      this.store?.db.close();
      this.store = file ? new Store(this.dir, false) : null;
      this.file = file;
      this.forget();
    }
    const { store } = this;
    if (!store) return;
    try {
      store.db.transaction(() => this.catchUp(store))();
    } catch (error) {
      this.forget();
      this.noteDamage(error);
    }
  }

  /** Null for a picture that was removed since the last refresh, or that is damaged. */
  picture(id: number): Picture | null {
    try {
      const stored = this.store?.picture(id);
      return stored ? { ...stored, thumbnail: unpackThumbnail(stored.thumbnail) } : null;
    } catch (error) {
      this.noteDamage(error);
      return null;
    }
  }

  private catchUp(store: Store): void {
    if (!store.isCurrent()) return;
    const edition = store.value<string>('SELECT edition FROM projection');
    if (edition !== this.edition) {
      this.forget();
      this.edition = edition;
      this.projection = store.projection();
      this.table.reserve(store.value<number>('SELECT count(*) FROM entries') ?? 0);
    }
    this.table.apply(store.entriesAfter(this.position));
    this.position = store.value<number>('SELECT max(position) FROM entries') ?? 0;
  }

  private forget(): void {
    this.table = new SignatureTable();
    this.projection = null;
    this.edition = undefined;
    this.position = 0;
  }

  private noteDamage(error: unknown): void {
    if (!isDamage(error)) throw error;
    writeFileSync(damageNotePath(this.dir), '');
  }
}
