import { conditionSchema, type PricedCard } from '@tcscan/contracts/cards';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { ApiError } from '@tcscan/contracts/client';
import type { Copy } from '@tcscan/contracts/copy';
import { getScan } from '@tcscan/contracts/scan';
import { reportKindSchema, type ReportKind } from '@tcscan/contracts/ticket-reports';
import type { Pricing } from '@tcscan/contracts/valuation';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApiQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { NEW_TICKET } from './drafts';
import { shownCardOf, type Complaint, type ReportedScan } from './report';

/** What is on screen. The picker and "not recognized" have a scan alone. */
export interface OnScreen {
  scanId?: string;
  shown?: PricedCard & Pricing;
  copy?: Partial<Copy>;
}

/** The query of a report's address. Without `kind`, a scan makes it a wrong card. */
export type ReportParams = Partial<Record<'scanId' | 'cardId' | 'condition' | 'kind', string>>;

/** An address cannot hold a price with all that it stands on, so that travels beside it. */
let lastOnScreen: OnScreen = {};

export function startReport(onScreen: OnScreen, kind?: ReportKind): void {
  const { scanId, shown, copy } = onScreen;
  lastOnScreen = onScreen;
  router.push({
    pathname: NEW_TICKET,
    params: { scanId, cardId: shown?.card.id, condition: copy?.condition, kind },
  });
}

export interface Reported {
  complaint: Complaint;
  scan?: ReportedScan;
}

/** What a report's address names: as it was on screen, or after a restart as the server has it. */
export function useReported({
  scanId,
  cardId,
  condition,
  kind,
}: ReportParams): Reported | 'loading' | null {
  const [onScreen] = useState(lastOnScreen);
  const wasShown =
    !!cardId && onScreen.shown?.card.id === cardId && onScreen.copy?.condition === condition;
  const money = useMoney();
  const scan = useApiQuery(getScan, { params: { id: scanId ?? '' } }, { enabled: !!scanId });
  const card = useApiQuery(
    getCard,
    { params: { id: cardId ?? '' } },
    { enabled: !!cardId && !wasShown },
  );
  if (!scanId && !cardId) return null;
  if (card.isLoading && !card.isFetched) return 'loading';

  const priced = wasShown ? onScreen.shown : card.data && toPriced(card.data);
  const copy = (wasShown && onScreen.copy) || {
    condition: conditionSchema.catch('NM').parse(condition),
  };
  const cleared = scan.error instanceof ApiError && scan.error.code === 'not_found';
  return {
    complaint: {
      kind: reportKindSchema.catch(scanId ? 'wrong-card' : 'wrong-price').parse(kind),
      shown: priced && shownCardOf(priced, copy, money),
    },
    scan: scanId && !cleared ? { id: scanId, detail: scan.data } : undefined,
  };
}
