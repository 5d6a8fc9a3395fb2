import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import sharp from 'sharp';
import { addCard } from '../support/catalog';
import type { TestServer } from '../support/server';

export async function plainPhoto(shade: number): Promise<Blob> {
  const background = { r: shade * 20, g: 0, b: 0 };
  const create = { width: 64, height: 64, channels: 3 as const, background };
  return new Blob([await sharp({ create }).jpeg().toBuffer()]);
}

/**
 * Three printings of two variants each, and photos of them. The recogniser alone is replaced, by a
 * table: these tests are about what happens to its answers.
 */
export async function addCatalog(server: TestServer) {
  const printings = [];
  for (const [at, name] of ['Ashfox', 'Brinewisp', 'Cindermoth'].entries()) {
    const variants = [];
    for (const [variant, NM] of [
      ['Unlimited', 10 + at],
      ['1st Edition', 50 + at],
    ]) {
      const fixed = { id: name, name, number: `${at + 1}`, variant, prices: { NM, LP: NM - 3 } };
      variants.push(await server.services.cards.require((await addCard(server, fixed)).id));
    }
    printings.push(variants);
  }
  const candidate = ([plainest, ...otherVariants], confidence) => ({
    ...plainest,
    confidence,
    otherVariants,
  });
  const slab = { company: 'PSA', grade: 9, cert: '65893438' };
  const answers = [
    ...printings.map((variants) => ({ candidates: [candidate(variants, 0.9)] })),
    { candidates: printings.map((variants) => candidate(variants, 0.31)) },
    { candidates: [], failure: 'blurred' },
    { candidates: [candidate(printings[0], 0.9)], seen: { ...NOTHING_SEEN, language: 'it', slab } },
  ];
  const photos = await Promise.all(answers.map((_, at) => plainPhoto(at)));
  const hashes = await Promise.all(photos.map(async (photo) => Bun.hash(await photo.bytes())));
  const unremarkable = {
    twinCount: 1,
    failure: null,
    seen: NOTHING_SEEN,
    corners: null,
    severalCards: false,
    difference: null,
  };
  server.services.scanning.identify = async (bytes) => ({
    ...unremarkable,
    ...answers[hashes.indexOf(Bun.hash(bytes))],
  });
  server.services.scanner.requireRoom = () => undefined;
  // Every page shows one clear card and a doubtful one.
  const corners = [0, 1, 2, 3].map((corner) => [corner % 2, corner >> 1]);
  server.services.pageScanning.identify = async () =>
    [answers[1], answers[printings.length]].map((answer) => ({
      ...unremarkable,
      ...answer,
      corners,
    }));
  const [doubtful, blurred, italianSlab] = photos.slice(printings.length);
  return {
    printings,
    choices: printings.map((variants) => candidate(variants, 0.31)),
    photos: {
      of: photos.slice(0, printings.length),
      doubtful,
      blurred,
      italianSlab,
      page: photos[0],
    },
    pageCardIds: [printings[1][0].card.id, null],
    slab,
  };
}
