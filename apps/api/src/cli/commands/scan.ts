import { resolve } from 'node:path';
import type { Game } from '@tcscan/contracts/games';
import type { CommandContext } from '.';
import { Refusal } from '../../errors';
import { photoBytes } from '../../services/media/photo-faults';
import { describePage, describeScan } from './describe-scan';

export interface ScanOptions {
  photos: string[];
  game?: Game;
  all?: boolean;
  json?: boolean;
}

async function readPhotoFile(path: string): Promise<Uint8Array> {
  const file = Bun.file(path);
  if (!(await file.exists())) throw new Refusal('not_found', 'There is no such file.');
  return photoBytes(file);
}

export async function scanCommand(
  { photos, game, all, json }: ScanOptions,
  { services: { scanner, scanning, pageScanning }, terminal, cwd, signal }: CommandContext,
): Promise<boolean> {
  async function scan(file: string, photo: Uint8Array): Promise<[result: object, lines: string[]]> {
    if (all) {
      const cards = await pageScanning.identify(photo, { game });
      return [{ cards }, describePage(file, cards)];
    }
    const answer = await scanning.identify(photo, { game });
    const offer = answer.severalCards ? ['  The photo shows more cards; --all names them.'] : [];
    return [answer, [...describeScan(file, answer), ...offer]];
  }

  await scanner.start(1, (done, total) => terminal.progress('Indexing pictures', done, total));
  let allRead = true;
  for (const file of photos) {
    signal.throwIfAborted();
    try {
      const photo = await readPhotoFile(resolve(cwd, file));
      const started = performance.now();
      const [result, lines] = await scan(file, photo);
      const ms = Math.round((performance.now() - started) * 10) / 10;
      terminal.print(json ? JSON.stringify({ file, ms, ...result }) : lines.join('\n'));
    } catch (error) {
      allRead = false;
      const { message } = error as Error;
      if (json) terminal.print(JSON.stringify({ file, error: message }));
      else terminal.note(`${file}: ${message}`);
    }
  }
  return allRead;
}
