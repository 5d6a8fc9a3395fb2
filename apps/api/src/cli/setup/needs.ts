import { statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { formatDistanceStrict } from 'date-fns';
import type { Survey } from '../../services/sync/survey';

/** A 400-pixel picture and its entry in the recognition index. */
const BYTES_A_PICTURE = 70_000;
/** A printing with its prices, and a year of their history. */
const BYTES_A_PRINTING = 15_000;
/** Two requests with the pauses that the source asks for, or the import of a usual set. */
const SECONDS_A_SET = 0.4;
/** Six downloads at a time, from a host far away. */
const PICTURES_A_SECOND = 25;

const about = (count: number): string =>
  Math.round(count).toLocaleString('en', { maximumSignificantDigits: count < 1000 ? 3 : 2 });

function sizeOf(bytes: number): string {
  return bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}

const timeOf = (seconds: number): string => formatDistanceStrict(0, Math.max(seconds, 5) * 1000);

/** Of the disk that the folder is on, or will be. */
async function freeBytesAt(folder: string): Promise<number> {
  const disk = await statfs(folder).catch(() => undefined);
  if (disk) return disk.bavail * disk.bsize;
  return dirname(folder) === folder ? Infinity : freeBytesAt(dirname(folder));
}

/** The disk and time that a first sync takes, in lines for the operator. */
export async function describeNeeds(
  { sets, printings, picturesByHost }: Survey,
  dataDir: string,
): Promise<string[]> {
  const [cardBytes, free] = [printings * BYTES_A_PRINTING, await freeBytesAt(dataDir)];
  const enough = free >= cardBytes + picturesByHost.total * BYTES_A_PICTURE;
  return [
    `Cards and prices: about ${about(printings)} printings in ${sets} sets. ` +
      `That takes about ${timeOf(sets * SECONDS_A_SET)}, and ${sizeOf(cardBytes)} of disk with a year of history.`,
    ...[...picturesByHost].map(
      ([host, count]) =>
        `Pictures: about ${about(count)} at ${host}. They follow the prices, and take about ` +
        `${timeOf(count / PICTURES_A_SECOND)} and ${sizeOf(count * BYTES_A_PICTURE)} of disk.`,
    ),
    `${dataDir} has ${sizeOf(free)} free${enough ? '.' : ', which is too little for all of it. Choose fewer games or sets.'}`,
  ];
}
