import type { DealType } from '@tcscan/contracts/deals';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { removeScanned, revise, useScannedFor } from '@/features/scanned';
import { useMoney } from '@/lib/money';
import type { PendingWrite } from '@/lib/outbox';
import { useUser } from '@/lib/session/session';
import { useShowChoice } from '../shows/ShowSelect';
import {
  cashOf,
  linesOf,
  recordsOf,
  sideOf,
  type Draft,
  type DraftLine,
  type TypedCash,
} from './draft';
import { dealWrite, draftOf, isSubmitted, saveDraft, submitDraft, useDealDrafts } from './drafts';

export interface DealDraft extends Pick<Draft, 'id' | 'type' | 'terms' | 'faults'> {
  lines: DraftLine[];
  /** It follows the prices until it is typed. */
  cash: TypedCash;
  /** The deal in the outbox, from Record until the server has answered. */
  write: PendingWrite | undefined;
  recording: boolean;
  change: (key: string, changes: Partial<DraftLine>) => void;
  remove: (key: string) => void;
  typeCash: (changes: Partial<TypedCash>) => void;
  record: () => Promise<void>;
}

/** The draft with this id; else the newest of this type that is not on its way, or a new one. */
export function useDealDraft(type: DealType, wantedId?: string): DealDraft {
  const { currency, perDollar } = useMoney();
  const buyPct = useUser().defaultBuyPct;
  const [first] = useState((): Draft => {
    const unfinished = useDealDrafts
      .getState()
      .drafts.findLast((draft) => draft.type === type && !isSubmitted(draft.id));
    const found = draftOf(wantedId ?? '') ?? unfinished;
    if (found && recordsOf(found).length > 0) return found;
    const terms = { currency, perDollar, buyPct, useEstimates: true };
    return { id: found?.id ?? randomUUID(), type, terms, amounts: {}, cash: null, faults: {} };
  });
  useEffect(() => saveDraft(first), [first]);

  const draft = useDealDrafts(({ drafts }) => drafts.find(({ id }) => id === first.id)) ?? first;
  const records = [...useScannedFor(sideOf(draft, 'in')), ...useScannedFor(sideOf(draft, 'out'))];
  const lines = linesOf(draft, records.reverse());
  const cash = cashOf(draft, lines);
  const { show } = useShowChoice();
  const [recording, setRecording] = useState(false);
  const latest = (): Draft => draftOf(draft.id) ?? draft;
  const edit = (changes: Partial<Draft>): void => {
    if (draftOf(draft.id)) saveDraft({ ...latest(), ...changes, faults: {} });
  };

  return {
    ...draft,
    lines,
    cash,
    recording,
    write: dealWrite.usePending().find(({ key }) => key === draft.id),
    change(key, changes) {
      const { card, prices, estimates, slabValue, price, cost, ...rest } = changes;
      const { condition, language, unlistedVariant, slab, quantity } = rest;
      const chosen = card && prices && { card, prices, estimates, slabValue };
      revise(key, { chosen, condition, language, unlistedVariant, slab, quantity });
      const { amounts } = latest();
      const typed = { ...('price' in changes && { price }), ...('cost' in changes && { cost }) };
      edit({ amounts: { ...amounts, [key]: { ...amounts[key], ...typed } } });
    },
    remove(key) {
      removeScanned([key]);
      edit({});
    },
    typeCash: (changes) => edit({ cash: { ...cash, ...changes } }),
    async record() {
      setRecording(true);
      await submitDraft(latest(), show?.id);
      setRecording(false);
    },
  };
}
