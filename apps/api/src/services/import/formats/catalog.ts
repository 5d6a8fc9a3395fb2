import { GAMES } from '@tcscan/contracts/games';
import { inBatches, writeStep } from '../../catalog/write/batches';
import { BACK, withCatalogRow, type CatalogRow } from '../../catalog/write/catalog-rows';
import { pricedAmong } from '../../catalog/write/prices';
import {
  printingsBy,
  productIdIn,
  SAMPLE_ID_PREFIX,
  savePrintings,
} from '../../catalog/write/printings';
import type { ImportRun } from '../import-run';
import { linkProducts } from '../matching/product-ids';
import { loadPictures } from '../pictures/catalog-pictures';
import type { Row } from '../reading/row';
import { gameNamed, nameOfLanguage, parseLanguage } from '../reading/vocabulary';
import { BadRow, type FileReport } from '../report';
import { readBatches, type Format, type Placed } from './format';

type Entry = CatalogRow & { image: string };

function readEntry(row: Row): Entry {
  const id = row.required('id');
  if (id.toLowerCase().startsWith(SAMPLE_ID_PREFIX))
    throw new BadRow(`ids that start with "${SAMPLE_ID_PREFIX}" belong to the sample cards.`);
  const game = gameNamed(row.required('game'));
  if (!game) throw new BadRow(`game: "${row.text('game')}" is not one of ${GAMES.join(', ')}.`);
  return {
    id,
    game,
    name: row.required('name'),
    setCode: row.text('setCode'),
    setName: row.text('setName'),
    number: row.collectorNumber('number'),
    artNote: row.text('variant'),
    language: row.parsed('language', parseLanguage) ?? undefined,
    releaseDate: row.day('releaseDate'),
    tcgplayerId: productIdIn(id) ?? (row.id('tcgplayerId') || null),
    image: row.link('image'),
  };
}

async function savePrintingsOf(
  entries: Placed<Entry>[],
  report: FileReport,
  run: ImportRun,
): Promise<void> {
  const { db } = run;
  const ids = entries.map(({ id }) => id);
  const linked = await linkProducts(entries, report, run);
  await writeStep(db, async () => {
    const stored = await printingsBy(db, 'id', ids);
    const changes = linked.map((entry) => {
      const before = stored.get(entry.id);
      return { entry, before, after: withCatalogRow(before, entry) };
    });
    const translated = changes.filter(
      ({ before, after }) => before && before.language !== after.language,
    );
    const translatedIds = translated.map(({ entry }) => entry.id);
    const priced = await pricedAmong(db, translatedIds, ['feed', 'seller']);
    for (const { entry, before, after } of translated) {
      if (!before || !priced.has(entry.id)) continue;
      after.language = before.language;
      const language = nameOfLanguage(before.language);
      report.warn(
        entry.place,
        `it stays ${language}, as its prices are. Give the other language its own id.`,
      );
    }
    run.countPrintings(await savePrintings(db, changes));
    await run.needsLinking(entries);
  });
}

export const catalogFormat: Format = {
  name: 'catalog',
  columns: ['id', 'game', 'name'],
  dateColumn: 'releaseDate',
  describesCards: true,
  async load(file, run) {
    const seen = new Map<string, string>();
    const readOnce = (row: Row): Entry => {
      const entry = readEntry(row);
      if (seen.has(entry.id))
        throw new BadRow(`${seen.get(entry.id)} already has the id "${entry.id}".`);
      seen.set(entry.id, row.place);
      return entry;
    };
    const saveFronts = async (fronts: Placed<Entry>[]): Promise<void> => {
      await savePrintingsOf(fronts, file.report, run);
      const faces = fronts.map((entry) => ({ ...entry, printingId: entry.id, face: 0 }));
      await loadPictures(faces, file, run);
    };

    // A second face may come before its front, so these wait for the end of the file.
    const backs: Placed<Entry>[] = [];
    for await (const batch of readBatches(file, readOnce)) {
      backs.push(...batch.filter(({ id }) => id.endsWith(BACK)));
      await saveFronts(batch.filter(({ id }) => !id.endsWith(BACK)));
    }
    for await (const batch of inBatches(backs)) {
      const faces = batch.map((back) => ({
        ...back,
        printingId: back.id.slice(0, -BACK.length),
        face: 1,
      }));
      const frontIds = faces.map(({ printingId }) => printingId);
      const fronts = await printingsBy(run.db, 'id', frontIds);
      const { second = [], alone = [] } = Object.groupBy(faces, ({ printingId }) =>
        fronts.has(printingId) ? 'second' : 'alone',
      );
      await loadPictures(second, file, run);
      await saveFronts(alone);
    }
  },
};
