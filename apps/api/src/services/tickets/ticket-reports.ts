import { valueAt, type Card } from '@tcscan/contracts/cards';
import { fromCents, toCents, type Cents } from '@tcscan/contracts/money';
import type { ReportRequest, TicketReport } from '@tcscan/contracts/tickets';
import type { CardReader } from '../catalog/card-reader';
import type { Media } from '../media/media';
import type { ScanHistory } from '../scans/scan-history';
import type { TicketRow } from './ticket-row';

const centsOf = (amount: number | null): Cents | null => (amount === null ? null : toCents(amount));

export const describeCard = ({ name, setName, number, variant }: Card): string =>
  [name, setName, number, variant].filter(Boolean).join(' · ');

interface CapturedReport {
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
    const { kind, scanId, cardId, price, device, withPhoto, withCandidates } = request;
    const scan = scanId ? await this.scans.get(userId, scanId) : undefined;
    const card = cardId ? (await this.cards.require(cardId)).card : undefined;
    const candidates = (withCandidates && scan?.candidates) || [];
    const report = {
      kind,
      photoKey: scan && withPhoto ? await this.copyPhoto(userId, scan.photoKey) : null,
      candidates: candidates.map((candidate) => ({
        cardId: candidate.card.id,
        confidence: candidate.confidence,
        market: centsOf(valueAt(candidate.prices, 'NM').market),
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
    const { photoKey, price, candidates } = report;
    const ids = [cardId, correctedCardId, ...candidates.map((candidate) => candidate.cardId)];
    const cards = await this.cards.byIds(ids);
    const cardOf = (id: string | null): Card | null => cards.get(id ?? '')?.card ?? null;
    return {
      ...report,
      photoUrl: photoKey && this.media.urlOf(photoKey),
      card: cardOf(cardId),
      correctedCard: cardOf(correctedCardId),
      price: price && { ...price, market: fromCents(price.market) },
      candidates: candidates.flatMap((candidate) => {
        const card = cardOf(candidate.cardId);
        return card ? [{ ...candidate, card, market: fromCents(candidate.market) }] : [];
      }),
    };
  }

  private async copyPhoto(userId: string, key: string): Promise<string> {
    const copy = await this.media.store(userId, await this.media.read(key));
    return (await this.media.register(copy)).key;
  }
}
