import { announceFailure } from '@/lib/failures';
import { openAccountId, saved } from '@/lib/session/account-store';
import {
  deletePhotos,
  listPhotos,
  loadPhoto,
  storePhoto,
  type StoredPhoto,
} from '@/lib/storage/photos';
import { isSettled, type Scanned } from './record';
import { allScanned } from './store';

// A card's photo stays on the device until the card is settled. A page's cards share one.

const prefix = (): string => `${openAccountId()}-scan-`;
const nameOf = (key: string): string => `${prefix()}${key}.jpg`;

// One step at a time, so that a photo is not read or deleted before it is written.
let lastStep: Promise<unknown> = Promise.resolve();

function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = lastStep.then(step);
  lastStep = result.catch(() => undefined);
  return result;
}

/** False when the device has no room for it. */
export function keepPhoto(key: string, photo: StoredPhoto): Promise<boolean> {
  const name = nameOf(key);
  return inTurn(() => storePhoto(name, photo)).then(
    () => true,
    () => false,
  );
}

export function keptPhoto(key: string): Promise<StoredPhoto | null> {
  const name = nameOf(key);
  return inTurn(() => loadPhoto(name));
}

export function forgetPhoto({ key }: Pick<Scanned, 'key'>): void {
  const name = nameOf(key);
  // Until its record is saved, a restart would send the photo again.
  inTurn(() => saved().then(() => deletePhotos([name]))).catch(announceFailure);
}

/** Deletes the photos of cards that were removed, which Undo needed until now. */
export function sweepPhotos(): void {
  if (!openAccountId()) return;
  const own = prefix();
  const unsettled = allScanned().filter((record) => !isSettled(record));
  const needed = new Set(unsettled.map(({ pageId, key }) => nameOf(pageId ?? key)));
  inTurn(async () =>
    deletePhotos((await listPhotos(own)).filter((name) => !needed.has(name))),
  ).catch(announceFailure);
}
