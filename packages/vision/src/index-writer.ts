import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { fitProjection } from './index/fit';
import type { Projection } from './index/projection';
import {
  checksumOf,
  damageNotePath,
  databasePath,
  isDamage,
  nameKey,
  SCHEMA,
  Store,
  type StoredPicture,
} from './index/store';
import { THUMBNAIL_BYTES, unpackThumbnail, WHOLE_THUMBNAIL } from './index/thumbnail';
import type { Reference } from './types';

/** The projection is fitted again each time the catalog has grown by this factor. */
const REFIT_GROWTH = 2;
const FITTED_PICTURES = 4000;
/** Up to this many pictures are all read back on opening; more are checked as scans use them. */
const CHECKED_PICTURES = 5000;

function spreadSample<T>(items: T[], most: number): T[] {
  const length = Math.min(most, items.length);
  return Array.from({ length }, (_, i) => items[Math.floor((i * items.length) / length)]);
}

/** The only writer of an index folder. Changes are held in memory until `commit`. */
export class IndexWriter {
  private readonly stored = new Set<number>();
  /** What the next commit does to each id: null removes it. */
  private readonly pending = new Map<number, StoredPicture | null>();

  private constructor(private readonly store: Store) {}

  /** A missing, damaged or outdated index opens empty. */
  static async open(dir: string): Promise<IndexWriter> {
    mkdirSync(dir, { recursive: true });
    const existing = new IndexWriter(new Store(dir, true));
    if (!existsSync(damageNotePath(dir)) && existing.load()) return existing;
    existing.close();

    for (const suffix of ['', '-wal', '-shm']) rmSync(databasePath(dir) + suffix, { force: true });
    rmSync(damageNotePath(dir), { force: true });
    const store = new Store(dir, true);
    store.db.run('PRAGMA journal_mode = WAL');
    store.db.transaction(() => store.db.run(SCHEMA))();
    return new IndexWriter(store);
  }

  /** The pictures in the index, uncommitted changes included. */
  ids(): Set<number> {
    const ids = new Set(this.stored);
    this.applyPending(ids);
    return ids;
  }

  add(reference: Reference, description: Uint8Array): void {
    if (description.length !== THUMBNAIL_BYTES) {
      throw new RangeError(`The description of picture ${reference.id} has the wrong length`);
    }
    this.pending.set(reference.id, { reference, thumbnail: description });
  }

  remove(ids: Iterable<number>): void {
    for (const id of ids) this.pending.set(id, null);
  }

  async commit(): Promise<void> {
    if (this.pending.size === 0) return;
    const { db } = this.store;
    db.run('PRAGMA synchronous = FULL; PRAGMA journal_size_limit = 16000000');
    db.transaction(() => {
      for (const [id, picture] of this.pending) this.writePicture(id, picture);
      const fitted = this.store.value<number>('SELECT pictures FROM projection') ?? 0;
      const added = [...this.pending].filter(([id, picture]) => picture && !this.stored.has(id));
      const outgrown = added.length > 0 && this.stored.size + added.length >= REFIT_GROWTH * fitted;
      if (outgrown) return this.refit([...this.ids()]);
      const projection = this.store.projection();
      if (projection) for (const id of this.pending.keys()) this.writeEntry(id, projection);
    })();
    this.applyPending(this.stored);
    this.pending.clear();
  }

  close(): void {
    this.store.db.close();
  }

  private load(): boolean {
    try {
      if (!this.store.isCurrent()) return false;
      this.store.projection();
      for (const { id, signature } of this.store.entriesAfter(0)) {
        if (signature) this.stored.add(id);
      }
      const checked = spreadSample([...this.stored], CHECKED_PICTURES);
      return checked.every((id) => this.store.picture(id));
    } catch (error) {
      if (isDamage(error)) return false;
      throw error;
    }
  }

  private applyPending(ids: Set<number>): void {
    for (const [id, picture] of this.pending) {
      if (picture) ids.add(id);
      else ids.delete(id);
    }
  }

  private writePicture(id: number, picture: StoredPicture | null): void {
    const { db } = this.store;
    if (!picture) return void db.query('DELETE FROM pictures WHERE id = ?').run(id);
    const reference = JSON.stringify(picture.reference);
    const checksum = checksumOf(picture.thumbnail) ^ checksumOf(reference);
    db.query('REPLACE INTO pictures VALUES (?, ?, ?, ?)').run(
      id,
      reference,
      checksum,
      picture.thumbnail,
    );
  }

  private writeEntry(id: number, projection: Projection): void {
    const { db } = this.store;
    const picture = this.store.picture(id);
    if (!picture) return void db.query('REPLACE INTO entries (id) VALUES (?)').run(id);
    const { game, sample, name } = picture.reference;
    const signature = projection.sign(unpackThumbnail(picture.thumbnail), WHOLE_THUMBNAIL);
    db.query('REPLACE INTO entries VALUES (NULL, ?, ?, ?, ?, ?, ?)').run(
      id,
      game,
      Number(sample),
      nameKey(name),
      checksumOf(signature) ^ id,
      signature,
    );
  }

  /** Signs every stored thumbnail anew; no catalog picture is read again. */
  private refit(ids: number[]): void {
    const { db } = this.store;
    const projection = fitProjection(
      spreadSample(ids, FITTED_PICTURES).map((id) =>
        unpackThumbnail(this.store.picture(id)!.thumbnail),
      ),
    );
    const weights = new Uint8Array(projection.weights.buffer);
    db.run('DELETE FROM projection; DELETE FROM entries');
    db.query('INSERT INTO projection VALUES (?, ?, ?, ?)').run(
      crypto.randomUUID(),
      ids.length,
      checksumOf(weights),
      weights,
    );
    for (const id of ids) this.writeEntry(id, projection);
  }
}
