import type { Card } from '@tcscan/contracts/cards';
import { fromCents, toCents, type Cents } from '@tcscan/contracts/money';
import type { ScanRecord } from '@tcscan/contracts/scan';
import type { ReportRequest, TicketReport } from '@tcscan/contracts/ticket-reports';
import { valueOf } from '@tcscan/contracts/valuation';
import type { StoredReport } from '../../db/schema';
import type { CardReader } from '../catalog/card-reader';
import { describeCard } from '../console/card-fixes';
import type { Media } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import type { TicketRow } from './ticket-row';

const centsOf = (amount: number | null): Cents | null => (amount === null ? null : toCents(amount));

type Blamed = Pick<ReportRequest, 'cardId' | 'price'>;

/** After its user has corrected a scan, the card on screen is the right one and not to blame. */
function firstAnswer({ firstCardId }: ScanRecord, shown: Blamed): Blamed {
  if (!shown.cardId || shown.cardId === firstCardId) return shown;
  return { cardId: firstCardId ?? undefined };
}

export interface CapturedReport {
  columns: Pick<TicketRow, 'report' | 'scanId' | 'cardId'>;
  /** So that agents find the report by its card's name. */
  searchText: string;
}

/** A report keeps its own copy of what its user saw, so clearing scan history leaves it whole. */
export class TicketReports {
  constructor(
    private readonly cards: CardReader,
    private readonly media: Media,
    private readonly scans: ScanHistory,
  ) {}

  async capture(userId: string, request: ReportRequest): Promise<CapturedReport> {
    const { kind, scanId, device, withPhoto, withCandidates } = request;
    const scan = scanId ? await this.scans.get(userId, scanId) : undefined;
    const { cardId, price } = kind === 'wrong-card' && scan ? firstAnswer(scan, request) : request;
    const card = cardId ? (await this.cards.require(cardId)).card : undefined;
    const answer = withCandidates ? scan : undefined;
    const photo = withPhoto && scan?.photoUrl ? scan : undefined;
    const report: StoredReport = {
      kind,
      photoKey: photo ? await this.copyPhoto(userId, photo.photoKey) : null,
      corners: (photo?.pageId && photo.corners) || undefined,
      seen: answer?.seen,
      chosenCardId: (answer?.cardId !== answer?.firstCardId && answer?.cardId) || undefined,
      candidates: (answer?.candidates ?? []).map((candidate) => ({
        cardId: candidate.card.id,
        confidence: candidate.confidence,
        market: centsOf(valueOf(candidate).market),
      })),
      price: price ? { ...price, market: centsOf(price.market) } : null,
      device: device ?? null,
    };
    return {
      columns: { report, scanId: scan?.id ?? null, cardId: card?.id ?? null },
      searchText: card ? describeCard(card) : '',
    };
  }

  async present({ report, cardId, correctedCardId }: TicketRow): Promise<TicketReport | null> {
    if (!report) return null;
    const { candidates, chosenCardId = null, corners = null, seen = null } = report;
    const offered = candidates.map((candidate) => candidate.cardId);
    const cards = await this.cards.byIds([cardId, correctedCardId, chosenCardId, ...offered]);
    const cardOf = (id: string | null): Card | null => cards.get(id ?? '')?.card ?? null;
    return {
      ...report,
      ...this.photoAndPrice(report),
      corners,
      seen,
      card: cardOf(cardId),
      chosenCard: cardOf(chosenCardId),
      correctedCard: cardOf(correctedCardId),
      candidates: candidates.flatMap((candidate) => {
        const card = cardOf(candidate.cardId);
        return card ? [{ ...candidate, card, market: fromCents(candidate.market) }] : [];
      }),
    };
  }

  photoAndPrice({ photoKey, price }: StoredReport): Pick<TicketReport, 'photoUrl' | 'price'> {
    return {
      photoUrl: photoKey && this.media.urlOf(photoKey),
      price: price && { ...price, market: fromCents(price.market) },
    };
  }

  private async copyPhoto(userId: string, key: string): Promise<string> {
    const copy = await this.media.store(userId, await this.media.read(key));
    return (await this.media.register(copy)).key;
  }
}
