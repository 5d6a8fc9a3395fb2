import {
  conditionSchema,
  type Card,
  type Condition,
  type PricedCard,
} from '@tcscan/contracts/cards';
import type { Copy } from '@tcscan/contracts/copy';
import type { Pricing } from '@tcscan/contracts/valuation';
import { getCard } from '@tcscan/contracts/catalog';
import { ApiError } from '@tcscan/contracts/client';
import { getScan } from '@tcscan/contracts/scan';
import {
  MAX_SUBJECT_LENGTH,
  REPORT_NAMES,
  type Device,
  type ReportKind,
  type ReportRequest,
  type ShownPrice,
} from '@tcscan/contracts/tickets';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { finishOf, joinFacts, placeOf, priceAt } from '@/features/cards/describe';
import { knownCard } from '@/features/cards/known-cards';
import { useApiQuery } from '@/lib/api';
import { BLANK, NEW_TICKET, type Draft, type ReportPart } from './drafts';

/** A scan makes it a wrong-card report, and a card alone a wrong-price report. */
export type ReportTarget = { scanId?: string; cardId?: string; condition?: Condition };

/** What is on screen. The picker and "not recognized" have a scan alone. */
export interface OnScreen {
  scanId?: string;
  shown?: PricedCard & Pricing;
  copy?: Partial<Copy>;
}

export function startReport({ shown, copy, ...target }: ReportTarget & OnScreen): void {
  const params = { cardId: shown?.card.id, condition: copy?.condition, ...target };
  router.push({ pathname: NEW_TICKET, params });
}

/** What goes, or went, with a report. A part that is absent is not attached. */
export interface Evidence {
  card?: { card: Card; price: ShownPrice | null };
  /** Offline, a scan's parts have no preview; the server adds them all the same. */
  photo?: { url: string | null };
  candidates?: Card[];
  device?: Device;
}

export interface Report {
  kind: ReportKind;
  scanId?: string;
  evidence: Evidence;
}

function thisDevice(): Device {
  const system = Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`;
  return { appVersion: Constants.expoConfig?.version ?? 'unknown', platform: system };
}

/** Gathers what the user saw: from the device's price cache if it can, so it works offline. */
export function useReport(target: ReportTarget): Report | 'loading' | null {
  const { scanId, cardId } = target;
  const scan = useApiQuery(getScan, { params: { id: scanId ?? '' } }, { enabled: !!scanId });
  const cached = knownCard(cardId ?? '');
  const enabled = !!cardId && !cached;
  const fetched = useApiQuery(getCard, { params: { id: cardId ?? '' } }, { enabled });
  if (!scanId && !cardId) return null;
  const source = cardId ? fetched : scan;
  if (!cached && source.isLoading && !source.isFetched) return 'loading';

  const shown = cardId
    ? (cached ?? (fetched.data && { card: fetched.data, prices: fetched.data.prices }))
    : scan.data;
  const condition = conditionSchema.catch('NM').parse(target.condition);
  const { market = null, date = null } = priceAt(shown?.prices ?? [], condition) ?? {};
  const cleared = scan.error instanceof ApiError && scan.error.code === 'not_found';
  const attachedScan = cleared ? undefined : scanId;
  const candidates = scan.data?.candidates.map(({ card }) => card);
  return {
    kind: scanId ? 'wrong-card' : 'wrong-price',
    scanId: attachedScan,
    evidence: {
      card: shown?.card ? { card: shown.card, price: { condition, market, date } } : undefined,
      photo: attachedScan ? { url: scan.data?.photoUrl ?? null } : undefined,
      candidates: attachedScan && candidates?.length !== 0 ? (candidates ?? []) : undefined,
      device: thisDevice(),
    },
  };
}

export function draftOf({ kind, evidence }: Report): Draft {
  const card = evidence.card?.card;
  if (!card) {
    const text = kind === 'wrong-card' ? 'The scan did not find my card.' : 'A price looks wrong.';
    return {
      ...BLANK,
      subject: kind === 'wrong-card' ? 'Card not found' : REPORT_NAMES[kind],
      text,
    };
  }
  const named = `${card.name} (${joinFacts(placeOf(card), finishOf(card))})`;
  return {
    ...BLANK,
    subject: `${REPORT_NAMES[kind]}: ${card.name}`.slice(0, MAX_SUBJECT_LENGTH),
    text:
      kind === 'wrong-card'
        ? `The scan shows ${named}, which is not my card.`
        : `The price of ${named} looks wrong.`,
  };
}

export function requestOf(report: Report, leftOut: ReportPart[]): ReportRequest {
  const kept = { ...report.evidence };
  for (const part of leftOut) delete kept[part];
  return {
    kind: report.kind,
    // With both of its parts taken off, the scan is not named at all.
    scanId: (kept.photo ?? kept.candidates) && report.scanId,
    withPhoto: !!kept.photo,
    withCandidates: !!kept.candidates,
    cardId: kept.card?.card.id,
    price: kept.card?.price ?? undefined,
    device: kept.device,
  };
}
