import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { UnreadablePhoto, type PhotoFault } from '@tcscan/vision/decode';
import pLimit from 'p-limit';
import { writeStep } from '../../catalog/write/batches';
import {
  faceKeyOf,
  hashOf,
  PICTURES_AT_ONCE,
  pictureSources,
  queueLinks,
  storePicture,
  writePictures,
  type Face,
  type StoredPicture,
} from '../../catalog/write/pictures';
import { dropPlaceholders } from '../../catalog/write/unused-pictures';
import { isWebUrl } from '../download';
import type { OpenFile, Placed } from '../formats/format';
import type { ImportRun } from '../import-run';
import { BadRow, describeFileError } from '../report';

export const MAX_PICTURE_BYTES = 20_000_000;

export const PICTURE_FAULTS: Record<PhotoFault, string> = {
  empty: 'it is empty',
  'not-an-image': 'it is not a JPEG, PNG, WebP, AVIF, GIF or TIFF picture',
  heic: 'HEIC cannot be read',
  'too-many-pixels': 'it has more than 50 megapixels',
  damaged: 'it is damaged or cut off',
};

type Pictured = Placed<Face & { image: string }>;

async function readPictureFile(path: string): Promise<Uint8Array> {
  const unreadable = (error: Error): never => {
    throw new BadRow(describeFileError(error));
  };
  const file = await stat(path).catch(unreadable);
  if (!file.isFile()) throw new BadRow('it is not a file');
  if (file.size > MAX_PICTURE_BYTES)
    throw new BadRow(`it is larger than ${MAX_PICTURE_BYTES / 1e6} MB`);
  return readFile(path).catch(unreadable);
}

/** Stores the rows' local pictures and queues their linked ones. A row without one still counts. */
export async function loadPictures(
  rows: Pictured[],
  file: OpenFile,
  run: ImportRun,
): Promise<void> {
  const { db, report } = run;
  const { linked = [], local = [] } = Object.groupBy(rows, ({ image }) =>
    image === '' ? 'none' : isWebUrl(image) ? 'linked' : 'local',
  );
  if (linked.length + local.length === 0) return;
  const sources = await pictureSources(db, local);

  async function store({ printingId, face, image, place }: Pictured): Promise<StoredPicture[]> {
    run.signal.throwIfAborted();
    try {
      const bytes = await readPictureFile(resolve(dirname(file.path), image.replaceAll('\\', '/')));
      const source = hashOf(bytes);
      if (sources.get(faceKeyOf({ printingId, face })) === source) return [];
      return [
        { printingId, face, source, origin: 'catalog', key: await storePicture(run.files, bytes) },
      ];
    } catch (error) {
      if (!(error instanceof BadRow || error instanceof UnreadablePhoto)) throw error;
      const reason = error instanceof UnreadablePhoto ? PICTURE_FAULTS[error.fault] : error.message;
      report.failedPictures++;
      file.report.warn(place, `imported without the picture "${image}": ${reason}.`);
      return [];
    }
  }

  const stored = (await pLimit(PICTURES_AT_ONCE).map(local, store)).flat();
  const links = linked.map(({ printingId, face, image }) => ({ printingId, face, url: image }));
  await writeStep(db, async () => {
    await writePictures(db, stored);
    report.placeholderPictures += await dropPlaceholders(
      db,
      stored.map(({ key }) => key),
    );
    await queueLinks(db, links, 'catalog');
  });
  report.storedPictures += stored.length;
}
