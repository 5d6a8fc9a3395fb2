import { listCurrentPrices, MAX_PRICED_IDS } from '@tcscan/contracts/prices';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { backgroundApi } from '@/lib/api/client';
import { inChunks } from '@/lib/chunks';
import type { Scanned } from './record';
import { gradeOf, loadSlabValue } from './revise';
import { allScanned, saveRecords, scannedOf } from './store';

// A list or a trade can stay on the device for days, while imports and agents change prices.

type CurrentPrices = Pick<ScannedVariant, 'prices' | 'estimates'>;

const cardsOf = ({ chosen, variants, candidates }: Scanned): ScannedVariant[] => [
  ...(chosen ? [chosen] : []),
  ...variants,
  ...candidates.flatMap((candidate) => [candidate, ...candidate.otherVariants]),
];

/** A deal keeps the prices that were quoted across the table. */
const followsMarket = (record: Scanned): boolean =>
  !record.removed && record.destination.kind !== 'deal' && cardsOf(record).length > 0;

/** Another card or grade may come with prices that were cached long ago. */
const stampOf = ({ chosen, copy }: Scanned, revision: string): string =>
  `${revision} ${chosen?.card.id} ${gradeOf(copy)}`;

async function loadPrices(records: Scanned[]): Promise<Map<string, CurrentPrices>> {
  const cardIds = new Set(records.flatMap(cardsOf).map(({ card }) => card.id));
  const current = new Map<string, CurrentPrices>();
  for (const ids of inChunks([...cardIds], MAX_PRICED_IDS)) {
    const { items } = await backgroundApi(listCurrentPrices, { query: { ids: ids.join() } });
    for (const { cardId, prices, estimates } of items) current.set(cardId, { prices, estimates });
  }
  return current;
}

/** Brings the records' prices up to the server's. It costs one small request while they are. */
export async function pullPrices(): Promise<void> {
  if (!allScanned().some(followsMarket)) return;
  const { revision } = await backgroundApi(listCurrentPrices, { query: {} });
  const outdated = allScanned().filter(
    (record) => followsMarket(record) && record.pricesStamp !== stampOf(record, revision),
  );
  const current = await loadPrices(outdated);
  const slabValues = new Map<string, Pick<ScannedVariant, 'slabValue'> | null>();
  for (const record of outdated) slabValues.set(record.key, await loadSlabValue(record));

  const repriced = <Priced extends ScannedVariant>(old: Priced): Priced => ({
    ...old,
    ...current.get(old.card.id),
  });
  saveRecords(
    outdated.flatMap((asked) => {
      const [record, pricesStamp] = [scannedOf(asked.key), stampOf(asked, revision)];
      if (!record || stampOf(record, revision) !== pricesStamp) return [];
      return {
        ...record,
        pricesStamp,
        chosen: record.chosen && { ...repriced(record.chosen), ...slabValues.get(record.key) },
        variants: record.variants.map(repriced),
        candidates: record.candidates.map((candidate) => ({
          ...repriced(candidate),
          otherVariants: candidate.otherVariants.map(repriced),
        })),
      };
    }),
  );
}
