import { join } from 'node:path';
import type { Game } from '@tcscan/contracts/games';
import { newestFirst } from '../catalog/listing';
import { LAST_UPDATED } from '../import/find-files';
import { feedGroupsFormat, readGroup, type Group } from '../import/formats/feed-groups';
import { Skip } from '../import/formats/format';
import { lookThrough } from '../import/look-through';
import { categoryOf } from '../import/reading/vocabulary';
import { recognise } from '../import/recognise';
import type { FeedClient, FeedFile } from './feed-client';

/** Where TCGCSV and its copies keep a game's sets: as JSON, or else as CSV. */
export const groupsPaths = (game: Game): string[] =>
  ['groups', 'Groups.csv'].map((name) => `tcgplayer/${categoryOf(game)}/${name}`);

/** JSON keeps a set's products apart from its prices; CSV has both in one file. */
export function setPaths({ game, id }: Group): { products: string; prices: string; both: string } {
  const folder = `tcgplayer/${categoryOf(game)}/${id}`;
  return {
    products: `${folder}/products`,
    prices: `${folder}/prices`,
    both: `${folder}/ProductsAndPrices.csv`,
  };
}

export async function readStamp(client: FeedClient): Promise<string | undefined> {
  const file = await client.first(LAST_UPDATED);
  return file && Buffer.from(file.bytes).toString().trim();
}

export async function saveIn(folder: string, { relative, bytes }: FeedFile): Promise<string> {
  const path = join(folder, relative);
  await Bun.write(path, bytes);
  return path;
}

/** The sets that a groups file lists, newest first. None if it is not such a file. */
export async function groupsIn(path: string): Promise<Group[]> {
  const found = await recognise(path);
  if (!('format' in found) || found.format !== feedGroupsFormat) return [];
  const { values } = await lookThrough({ ...found, path }, readGroup);
  const groups = values.filter((group): group is Group => !(group instanceof Skip));
  return [...new Map(groups.map((group) => [group.id, group])).values()].sort(newestFirst);
}
