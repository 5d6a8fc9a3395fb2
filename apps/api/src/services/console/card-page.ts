import { CONDITIONS, type Card, type PricedCard } from '@tcscan/contracts/cards';
import type {
  ConsoleCard,
  OpenReport,
  Origin,
  Sale,
  SourcedPrice,
} from '@tcscan/contracts/console-cards';
import { fromCents } from '@tcscan/contracts/money';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { gradedSales, imports, prices, sourceFiles } from '../../db/schema';
import type { CardReader } from '../catalog/card-reader';
import { priceHistory } from '../prices/price-history';
import type { AuditTrail } from '../audit/audit-trail';

const MAX_SALES_SHOWN = 500;

const originColumns = { file: sourceFiles.name, kind: imports.kind, at: imports.startedAt };

interface OriginRow {
  file: string | null;
  kind: 'import' | 'sync' | null;
  at: Date | null;
}

const originOf = ({ file, kind, at }: OriginRow): Origin =>
  file && kind && at ? { file, kind, at: at.toISOString() } : null;

/** What an agent needs to judge a card's price: every figure, and where it came from. */
export class CardPage {
  constructor(
    private readonly db: Database,
    private readonly cards: CardReader,
    private readonly audit: AuditTrail,
    private readonly reports: { openAbout(cardId: string): Promise<OpenReport[]> },
  ) {}

  async get(id: string): Promise<ConsoleCard> {
    const priced = await this.cards.require(id);
    const { card } = priced;
    const variants = (await this.cards.variantsOf([card.printingId])).get(card.printingId) ?? [];
    return {
      card,
      otherVariants: variants.map((variant) => variant.card).filter(({ id }) => id !== card.id),
      prices: await this.prices(priced),
      history: await priceHistory(this.db, card.id),
      sales: await this.sales(card),
      reports: await this.reports.openAbout(card.id),
      events: await this.audit.about(card.id),
    };
  }

  private async prices({ card, estimates = [] }: PricedCard): Promise<SourcedPrice[]> {
    const rows = await this.db
      .select({ price: prices, ...originColumns })
      .from(prices)
      .leftJoin(imports, eq(imports.id, prices.importId))
      .leftJoin(sourceFiles, eq(sourceFiles.id, prices.fileId))
      .where(eq(prices.cardId, card.id));
    return CONDITIONS.map((condition) => {
      const estimate = estimates.find((other) => other.condition === condition)?.market ?? null;
      const row = rows.find(({ price }) => price.condition === condition);
      if (!row) return { condition, estimate, imported: null, pin: null };
      const {
        importedMarket,
        low,
        date,
        importedOn,
        pinnedMarket,
        pinnedOn,
        pinnedUntil,
        pinReason,
      } = row.price;
      const imported = { market: fromCents(importedMarket), low: fromCents(low), date, importedOn };
      const until = pinnedUntil?.toISOString() ?? null;
      return {
        condition,
        estimate,
        imported: (importedMarket ?? low) === null ? null : { ...imported, origin: originOf(row) },
        pin:
          pinnedMarket && pinnedOn
            ? { market: fromCents(pinnedMarket), reason: pinReason ?? '', on: pinnedOn, until }
            : null,
      };
    });
  }

  private async sales({ printingId, variant }: Card): Promise<Sale[]> {
    const rows = await this.db
      .select({ sale: gradedSales, ...originColumns })
      .from(gradedSales)
      .leftJoin(imports, eq(imports.id, gradedSales.importId))
      .leftJoin(sourceFiles, eq(sourceFiles.id, gradedSales.fileId))
      .where(
        and(
          eq(gradedSales.printingId, printingId),
          or(eq(gradedSales.variant, variant), isNull(gradedSales.variant)),
        ),
      )
      .orderBy(desc(gradedSales.soldAt), desc(gradedSales.id))
      .limit(MAX_SALES_SHOWN);
    return rows.map(({ sale, ...origin }) => ({
      ...sale,
      soldPrice: fromCents(sale.soldPrice),
      variantUnknown: sale.variant === null,
      origin: originOf(origin),
    }));
  }
}
