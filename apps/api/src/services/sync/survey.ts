import type { Game } from '@tcscan/contracts/games';
import { DownloadFailure } from '../import/download';
import { findFiles, LAST_UPDATED, parseFileDate } from '../import/find-files';
import type { Group } from '../import/formats/feed-groups';
import { readListing } from '../import/formats/feed-listings';
import { feedProductsFormat } from '../import/formats/feed-products';
import { Skip } from '../import/formats/format';
import { lookThrough } from '../import/look-through';
import { recognise } from '../import/recognise';
import { BadFile, Tally } from '../import/report';
import type { FeedClient } from './feed-client';
import { groupsIn, groupsPaths, readStamp, saveIn, setPaths } from './feed-layout';
import { spreadOver } from './file-sample';

const SETS_SAMPLED = 16;

/** What a sync would bring, judged from a sample of the sets. */
export interface Survey {
  sets: number;
  printings: number;
  picturesByHost: Tally;
}

export interface FeedContents {
  /** The day of its prices. */
  date?: string;
  /** Each game that it has, with its sets, newest first. */
  games: Map<Game, Group[]>;
}

/** Throws `BadFile` with the reason if the base URL holds no feed. */
export async function readContents(
  client: FeedClient,
  games: Game[],
  scratch: string,
): Promise<FeedContents> {
  const contents: FeedContents = { games: new Map() };
  let asked = LAST_UPDATED;
  try {
    const stamp = await readStamp(client);
    contents.date = stamp && parseFileDate(stamp, LAST_UPDATED);
    for (const game of games) {
      const paths = groupsPaths(game);
      asked = paths[0] ?? '';
      const list = await client.first(...paths);
      const groups = list ? await groupsIn(await saveIn(scratch, list)) : [];
      if (groups.length > 0) contents.games.set(game, groups);
    }
  } catch (error) {
    throw error instanceof DownloadFailure
      ? new BadFile(`${client.urlOf(asked)}: ${error.message}.`)
      : error;
  }
  if (contents.games.size === 0)
    throw new BadFile(
      `${client.base.href} has no list of sets, such as ${groupsPaths(games[0] ?? 'pokemon')[0]}.`,
    );
  return contents;
}

async function surveyOf(samples: string[], sets: number): Promise<Survey> {
  const survey = { sets, printings: 0, picturesByHost: new Tally() };
  const weight = sets / samples.length;
  for (const path of samples) {
    const found = await recognise(path);
    if (!('format' in found) || found.format !== feedProductsFormat) continue;
    const { values } = await lookThrough({ ...found, path }, readListing);
    const products = new Map(
      values.flatMap((listing) => (listing instanceof Skip ? [] : [[listing.productId, listing]])),
    );
    survey.printings += products.size * weight;
    for (const { imageUrls } of products.values())
      for (const url of imageUrls) survey.picturesByHost.add(new URL(url).host, weight);
  }
  return survey;
}

export async function surveyFeed(
  client: FeedClient,
  groups: Group[],
  scratch: string,
): Promise<Survey> {
  const samples: string[] = [];
  for (const group of spreadOver(groups, SETS_SAMPLED)) {
    const { products, both } = setPaths(group);
    const file = await client.first(products, both).catch((error: unknown) => {
      // The sync reports a set that fails; the others still make a sample.
      if (!(error instanceof DownloadFailure)) throw error;
    });
    if (file) samples.push(await saveIn(scratch, file));
  }
  return surveyOf(samples, groups.length);
}

/** Throws `BadFile` with the reason if the folder holds nothing to import. */
export async function surveyFolder(folder: string): Promise<Survey> {
  const refuse = (name: string, reason: string): never => {
    throw new BadFile(`${name}: ${reason}`);
  };
  const formats = new Map<string, unknown>();
  for await (const { path } of findFiles(folder, folder, refuse)) {
    const found = await recognise(path);
    if ('format' in found) formats.set(path, found.format);
  }
  if (formats.size === 0) refuse(folder, 'it has no file of a format that can be imported.');
  const sets = [...formats].flatMap(([path, format]) =>
    format === feedProductsFormat ? path : [],
  );
  return surveyOf(spreadOver(sets, SETS_SAMPLED), sets.length);
}
