import type { Denomination } from '@tcscan/contracts/books';
import type { Card, PricedCard } from '@tcscan/contracts/cards';
import { copyOf, type Copy } from '@tcscan/contracts/copy';
import type { ScanDetail } from '@tcscan/contracts/scan';
import type { Seen } from '@tcscan/contracts/seen';
import {
  REPORT_NAMES,
  type Device,
  type ReportKind,
  type ReportRequest,
  type ShownPrice,
} from '@tcscan/contracts/ticket-reports';
import { MAX_SUBJECT_LENGTH } from '@tcscan/contracts/tickets';
import { valueOf, type Pricing } from '@tcscan/contracts/valuation';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { finishOf, joinFacts, placeOf } from '@/features/cards/describe';

export type ReportPart = 'card' | 'photo' | 'candidates' | 'device';

export interface ShownCard {
  card: Card;
  price: ShownPrice | null;
}

/** It is stored with the draft, so that the report keeps the price that its user saw. */
export interface Complaint {
  kind: ReportKind;
  shown?: ShownCard;
}

/** What goes, or went, with a report. A part that is absent is not attached. */
export interface Evidence {
  card?: ShownCard;
  /** Offline, a scan's parts have no preview; the server adds them all the same. */
  photo?: { url: string | null };
  candidates?: { cards: Card[]; seen: Seen | null };
  device?: Device;
}

/** A scan that is still in history. `detail` is absent until it has been read. */
export interface ReportedScan {
  id: string;
  detail?: ScanDetail;
}

export function shownCardOf(
  priced: PricedCard & Pricing,
  given: Partial<Copy>,
  money: Denomination,
): ShownCard {
  const { condition, ...copy } = copyOf(given);
  const { market, source, estimated } = valueOf(priced, given);
  const amount = valueOf(priced, given, money).market;
  const basis = source === 'price' ? condition : 'NM';
  const date = copy.slab
    ? priced.slabValue?.soldOn[0]
    : priced.prices.find((price) => price.condition === basis)?.date;
  const converted =
    amount !== null && money.currency !== 'USD' ? { amount, currency: money.currency } : undefined;
  return {
    card: priced.card,
    price: { condition, market, date: date ?? null, estimated, converted, copy },
  };
}

/** A wrong card is the scan's first answer, also when its user has put another in its place. */
function blamedCard({ kind, shown }: Complaint, scan?: ReportedScan): ShownCard | undefined {
  if (kind === 'wrong-price' || !shown || !scan?.detail) return shown;
  const { firstCardId, candidates } = scan.detail;
  if (firstCardId === shown.card.id) return shown;
  const first = candidates.find(({ card }) => card.id === firstCardId);
  return first && { card: first.card, price: null };
}

function thisDevice(): Device {
  const system = Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`;
  return { appVersion: Constants.expoConfig?.version ?? 'unknown', platform: system };
}

export function evidenceFor(complaint: Complaint, scan?: ReportedScan): Evidence {
  const detail = scan?.detail;
  return {
    card: blamedCard(complaint, scan),
    photo: scan && detail?.photoUrl !== null ? { url: detail?.photoUrl ?? null } : undefined,
    candidates: scan && {
      cards: detail?.candidates.map(({ card }) => card) ?? [],
      seen: detail?.seen ?? null,
    },
    device: thisDevice(),
  };
}

/** The words that a report begins with. */
export function wordingOf(
  complaint: Complaint,
  scan?: ReportedScan,
): { subject: string; text: string } {
  const { kind } = complaint;
  const card = blamedCard(complaint, scan)?.card;
  if (kind === 'wrong-card') {
    if (!card) return { subject: 'Card not found', text: 'The scan did not find my card.' };
    // Without the scan, the card on screen may be the user's own correction.
    if (scan && !scan.detail)
      return { subject: REPORT_NAMES[kind], text: 'The scan named the wrong card.' };
  }
  if (!card) return { subject: REPORT_NAMES[kind], text: 'A price looks wrong.' };
  const named = `${card.name} (${joinFacts(placeOf(card), finishOf(card))})`;
  return {
    subject: `${REPORT_NAMES[kind]}: ${card.name}`.slice(0, MAX_SUBJECT_LENGTH),
    text:
      kind === 'wrong-card'
        ? `The scan shows ${named}, which is not my card.`
        : `The price of ${named} looks wrong.`,
  };
}

export function requestOf(
  complaint: Complaint,
  scan: ReportedScan | undefined,
  leftOut: ReportPart[],
): ReportRequest {
  const kept = evidenceFor(complaint, scan);
  for (const part of leftOut) delete kept[part];
  return {
    kind: complaint.kind,
    // With both of its parts taken off, the scan is not named at all.
    scanId: (kept.photo ?? kept.candidates) && scan?.id,
    withPhoto: !!kept.photo,
    withCandidates: !!kept.candidates,
    cardId: kept.card?.card.id,
    price: kept.card?.price ?? undefined,
    device: kept.device,
  };
}
