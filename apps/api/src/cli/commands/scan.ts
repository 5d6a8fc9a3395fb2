import { resolve } from 'node:path';
import type { PricedCard } from '@tcscan/contracts/cards';
import { GAME_NAMES, type Game } from '@tcscan/contracts/games';
import { verdictOf, type Candidate, type Identification } from '@tcscan/contracts/scan';
import type { CommandContext } from '.';
import { Refusal } from '../../errors';
import { photoBytes } from '../../services/media/photo-faults';

export interface ScanOptions {
  photos: string[];
  game?: Game;
  json?: boolean;
}

const languages = new Intl.DisplayNames('en', { type: 'language' });

function priceText({ card, prices }: PricedCard): string {
  const price = prices.find(({ condition }) => condition === 'NM');
  if (price?.market == null) return `${card.variant}: no Near Mint price`;
  const date = price.date ?? `date unknown, imported ${price.importedOn}`;
  return `${card.variant}: ${languages.of(card.language)} price $${price.market.toFixed(2)} (${date})`;
}

function candidateLines(candidate: Candidate): string[] {
  const { name, setName, number, game, sample } = candidate.card;
  const printing = [name, `${setName} ${number}`.trim(), GAME_NAMES[game], sample && 'sample card'];
  return [
    `  ${printing.filter(Boolean).join(', ')} (confidence ${candidate.confidence.toFixed(2)})`,
    ...[candidate, ...candidate.otherVariants].map((variant) => `    ${priceText(variant)}`),
  ];
}

function describe(file: string, { candidates, failure }: Identification): string {
  const verdict = verdictOf(candidates);
  if (verdict === 'unrecognized') return `${file}: card not recognized (${failure})`;
  const heading =
    verdict === 'direct' ? `${file}:` : `${file}: not certain; it may be one of these`;
  const shown = verdict === 'direct' ? candidates.slice(0, 1) : candidates;
  return [heading, ...shown.flatMap(candidateLines)].join('\n');
}

async function readPhotoFile(path: string): Promise<Uint8Array> {
  const file = Bun.file(path);
  if (!(await file.exists())) throw new Refusal('not_found', 'There is no such file.');
  return photoBytes(file);
}

export async function scanCommand(
  { photos, game, json }: ScanOptions,
  { services: { scanner, scanning }, terminal, cwd, signal }: CommandContext,
): Promise<boolean> {
  await scanner.start(1, (done, total) => terminal.progress('Indexing pictures', done, total));
  let allRead = true;
  for (const file of photos) {
    signal.throwIfAborted();
    try {
      const photo = await readPhotoFile(resolve(cwd, file));
      const started = performance.now();
      const result = await scanning.identify(photo, { game });
      const ms = Math.round((performance.now() - started) * 10) / 10;
      terminal.print(json ? JSON.stringify({ file, ms, ...result }) : describe(file, result));
    } catch (error) {
      allRead = false;
      const { message } = error as Error;
      if (json) terminal.print(JSON.stringify({ file, error: message }));
      else terminal.note(`${file}: ${message}`);
    }
  }
  return allRead;
}
