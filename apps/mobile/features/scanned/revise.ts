import { replaceEqualDeep } from '@tanstack/react-query';
import { GRADING_COMPANIES, type Card } from '@tcscan/contracts/cards';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { copyFromSeen, copyOf, foreignLanguage, type Copy } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { getSlabValue } from '@tcscan/contracts/slab-value';
import { randomUUID } from 'expo-crypto';
import { backgroundApi } from '@/lib/api/client';
import { deliver, followers, type Holder, type Revision } from './destinations';
import { isSettled, type Destination, type Scanned, type Settled } from './record';
import { checkRoom, newRecord, saveRecords, scannedOf, updateRecords } from './store';
import { forgetPhoto } from './stored-photos';

/** A card to settle on. One from a search comes without the other variants of its printing. */
export type Choice = ScannedVariant & { otherVariants?: ScannedVariant[]; confidence?: number };

const isSame = (a: unknown, b: unknown): boolean => replaceEqualDeep(a, b) === a;

function differences<Fields extends object>(from: Fields, to: Partial<Fields>): Partial<Fields> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    value !== undefined && !isSame(from[name as keyof Fields], value);
  return Object.fromEntries(Object.entries(to).filter(differs)) as Partial<Fields>;
}

/** The copy of this card that the photo shows, with what the user has said over it. */
export function copyFor(card: Card, { seen, corrections, runLanguage }: Scanned): Copy {
  const language = seen.language ?? runLanguage ?? null;
  const copy = { ...copyFromSeen(card, { ...seen, language }), ...corrections };
  return { ...copy, language: foreignLanguage(card, copy.language) };
}

export const gradeOf = ({ slab }: Copy): string => `${slab?.company} ${slab?.grade}`;
const withoutSlabValue = <Priced extends ScannedVariant>(priced: Priced): Priced => ({
  ...priced,
  slabValue: undefined,
});

export function withCopy<Record extends Scanned>(record: Record, copy: Copy): Record {
  if (gradeOf(copy) === gradeOf(record.copy)) return { ...record, copy };
  // Those values were for another grade.
  return {
    ...record,
    copy,
    chosen: record.chosen && withoutSlabValue(record.chosen),
    variants: record.variants.map(withoutSlabValue),
    candidates: record.candidates.map((candidate) => ({
      ...withoutSlabValue(candidate),
      otherVariants: candidate.otherVariants.map(withoutSlabValue),
    })),
  };
}

/** Null for a record that shows no graded card. */
export async function loadSlabValue({
  chosen,
  copy: { slab },
}: Scanned): Promise<Pick<ScannedVariant, 'slabValue'> | null> {
  const company = GRADING_COMPANIES.find((known) => known === slab?.company);
  if (!chosen || !company || !slab?.grade) return null;
  const query = { company, grade: slab.grade };
  return backgroundApi(getSlabValue, { params: { id: chosen.card.id }, query });
}

/** Loads what a search or a new grade left unknown. The record stands without it, should that fail. */
export async function completePrices(key: string): Promise<void> {
  const record = scannedOf(key);
  if (!record || !isSettled(record)) return;
  const { chosen, variants, copy } = record;
  const params = { id: chosen.card.id };
  const [card, graded] = await Promise.all([
    variants.length === 0 ? backgroundApi(getCard, { params }).catch(() => null) : null,
    chosen.slabValue === undefined ? loadSlabValue(record).catch(() => null) : null,
  ]);
  const now = scannedOf(key);
  if (now?.chosen?.card.id !== chosen.card.id) return;
  if (card) updateRecords([key], { variants: card.variants.map(toPriced) });
  if (graded && gradeOf(now.copy) === gradeOf(copy))
    updateRecords([key], { chosen: { ...now.chosen, ...graded } });
}

function tellFollowers(record: Settled, revision: Revision, except?: Holder): void {
  if (Object.keys(revision).length === 0) return;
  for (const [holder, { follow }] of followers) if (holder !== except) follow(record, revision);
}

/**
 * Changes a record, and with it the same fields wherever else the card is written down, but for
 * the place that the change came `from`.
 */
export function revise(key: string, wanted: Revision, from?: Holder): void {
  const before = scannedOf(key);
  if (!before) return;
  const { chosen: picked, quantity = before.quantity, ...said } = wanted;
  const corrections = { ...before.corrections, ...differences(from ? before.copy : {}, said) };
  // To name a variant is to say that the card is not some other one.
  if (picked && !from && said.unlistedVariant === undefined) corrections.unlistedVariant = null;
  if (!isSettled(before)) {
    const copy = { ...before.copy, ...corrections };
    return saveRecords([withCopy({ ...before, corrections, quantity }, copy)]);
  }

  const chosen = picked && picked.card.id !== before.chosen.card.id ? picked : undefined;
  const { card } = chosen ?? before.chosen;
  const samePrinting = card.printingId === before.chosen.card.printingId;
  const changed = { ...before, corrections, quantity, chosen: chosen ?? before.chosen };
  const copy = copyFor(card, changed);
  const record = withCopy({ ...changed, variants: samePrinting ? before.variants : [] }, copy);
  if (!isSame(before, record)) saveRecords([record]);
  const revision: Revision = {
    ...differences({ ...before.copy, quantity: before.quantity }, { ...copy, quantity }),
    ...(chosen && { chosen: record.chosen }),
  };
  tellFollowers(record, revision, from);
  // After the caller, which may bring the variants along.
  queueMicrotask(() => void completePrices(key));
}

/** Says which printing a record shows. Naming the one that it has changes nothing. */
export function settle(key: string, choice: Choice, from?: Holder): void {
  const before = scannedOf(key);
  if (!before || before.chosen?.card.printingId === choice.card.printingId) return;
  const { otherVariants, confidence: _, ...chosen } = choice;
  const variants = otherVariants ? [chosen, ...otherVariants] : [];
  const { unlistedVariant: _overruled, ...corrections } = before.corrections;

  if (isSettled(before)) {
    const { unlistedVariant } = copyFor(chosen.card, { ...before, corrections });
    revise(key, { chosen, unlistedVariant }, from);
    // A candidate's slab value is for the grade that the record had all along.
    return updateRecords([key], { variants });
  }
  const copy = copyFor(chosen.card, before);
  const record: Settled = { ...before, status: 'settled', chosen, variants, copy };
  saveRecords([record]);
  const unseen = differences(copyFromSeen(chosen.card, before.seen), copy);
  const revision = { ...unseen, ...(from !== 'history' && { chosen }) };
  if (Object.keys(revision).length > 0) followers.get('history')?.follow(record, revision);
  forgetPhoto(record);
  deliver(key);
  void completePrices(key);
}

/** A card that was found without a photo. Returns its key. */
export function addCard(
  choice: Choice,
  destination: Destination,
  copy: Partial<Copy> = {},
): string {
  checkRoom();
  const key = randomUUID();
  const corrections = copyOf(copy);
  saveRecords([{ ...newRecord(key, destination), corrections }]);
  const { card, prices, estimates, slabValue, otherVariants } = choice;
  settle(key, { card, prices, estimates, slabValue, otherVariants });
  return key;
}
