import { ApiError } from '@tcscan/contracts/client';
import {
  cashFor,
  newDealSchema,
  recordDeal,
  type Cash,
  type Deal,
  type DealType,
  type Direction,
} from '@tcscan/contracts/deals';
import type { Terms } from '@tcscan/contracts/offer';
import { listShows } from '@tcscan/contracts/shows';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { invalidate, useApiMutation } from '@/lib/api';
import { messageOf } from '@/lib/errors';
import { useMoney } from '@/lib/money';
import { useUser } from '@/lib/session/session';
import type { CardCopy } from '../lots/lot-edits';
import { useShowChoice } from '../shows/ShowSelect';
import { CHANGED_BY_A_DEAL } from './deal-parts';
import { copiesOf, faultsByLine, priceOf, type DraftLine } from './draft';

type TypedCash = Record<keyof Cash, number | null>;

export interface DealDraft {
  terms: Terms;
  lines: DraftLine[];
  /** It follows the prices until it is typed. */
  cash: TypedCash;
  /** By "cashIn", "cashOut", "<line's key>.price" and ".cost"; "deal" sums them up. */
  faults: Record<string, string | undefined>;
  recording: boolean;
  put: (direction: Direction, line: CardCopy, key?: string) => void;
  change: (key: string, changes: Partial<DraftLine>) => void;
  remove: (key: string) => void;
  typeCash: (changes: Partial<TypedCash>) => void;
  record: () => void;
}

export function useDealDraft(type: DealType, onRecorded: (deal: Deal) => void): DealDraft {
  const { currency, perDollar } = useMoney();
  const buyPct = useUser().defaultBuyPct;
  // From the first card on, prices must not change their currency under the vendor's hands.
  const [pinnedTerms, pinTerms] = useState<Terms | null>(null);
  const terms = pinnedTerms ?? { currency, perDollar, buyPct };
  const { show } = useShowChoice();
  const [lines, setLines] = useState<DraftLine[]>([]);
  const [typedCash, setTypedCash] = useState<TypedCash | null>(null);
  const [faults, setFaults] = useState<DealDraft['faults']>({});
  const write = useApiMutation(recordDeal, {
    invalidates: CHANGED_BY_A_DEAL,
    onSuccess: onRecorded,
    quiet: true,
  });

  const copies = copiesOf(lines);
  const items = copies.map((line) => ({
    cardId: line.card.id,
    condition: line.condition,
    direction: line.direction,
    price: priceOf(line, terms),
    cost: line.cost,
  }));
  const cash = typedCash ?? cashFor(items);

  function edit(change: (lines: DraftLine[]) => DraftLine[]): void {
    pinTerms(terms);
    setLines(change);
    setFaults({});
  }

  function showRefusal(error: Error): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {});
    const named = faultsByLine(fields, copies);
    const askCost = (line: DraftLine): DraftLine =>
      named[`${line.key}.cost`] ? { cost: null, ...line } : line;
    setLines((current) => current.map(askCost));
    setFaults({ ...named, deal: messageOf(error) });
    void invalidate(listShows);
  }

  function record(): void {
    const parsed = newDealSchema.safeParse({
      type,
      items,
      showId: show?.id,
      currency: terms.currency,
      ...(typedCash && { cashIn: typedCash.cashIn ?? 0, cashOut: typedCash.cashOut ?? 0 }),
    });
    if (parsed.success) return write.mutate({ body: parsed.data }, { onError: showRefusal });
    const named = faultsByLine(
      parsed.error.issues.map(({ path, message }) => [path.join('.'), message]),
      copies,
    );
    setFaults({ ...named, deal: named.items ?? 'Check the amounts that are marked.' });
  }

  return {
    terms,
    lines,
    cash,
    faults,
    recording: write.isPending,
    put: (direction, line, key = randomUUID()) =>
      edit((current) =>
        current.some((other) => other.key === key)
          ? current.map((other) => (other.key === key ? { ...other, ...line } : other))
          : [...current, { ...line, key, direction, quantity: 1 }],
      ),
    change: (key, changes) =>
      edit((current) => current.map((line) => (line.key === key ? { ...line, ...changes } : line))),
    remove: (key) => edit((current) => current.filter((line) => line.key !== key)),
    typeCash(changes) {
      setTypedCash({ ...cash, ...changes });
      setFaults({});
    },
    record,
  };
}
