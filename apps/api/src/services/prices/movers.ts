import { toListed, type ListedCard } from '@tcscan/contracts/catalog';
import type { Page } from '@tcscan/contracts/endpoint';
import type { Game } from '@tcscan/contracts/games';
import { FRESH_DAYS } from '@tcscan/contracts/prices';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../platform';
import type { CardReader } from '../catalog/card-reader';
import { visibleIn } from '../catalog/listing';

const SHOWN = 25;
const monthlyRatio = sql`(market::float8 / market_month_ago)`;

interface Ranking {
  direction: 'up' | 'down';
  game?: Game;
}

/** The cards whose Near Mint price changed most in 30 days. */
export class Movers {
  // For a game with few movers the query passes over every other game's, so its answer is kept a while.
  private readonly cardIds = new LRUCache<string, string[], Ranking>({
    max: 100,
    ttl: 60_000,
    fetchMethod: async (_key, _stale, { context }) => {
      const fresh = await this.largest(context, true);
      // Where the feed has stopped, its last movers show, with their dates.
      return fresh.length > 0 ? fresh : this.largest(context, false);
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
  ) {}

  async list(context: Ranking): Promise<Page<ListedCard>> {
    const ids = await this.cardIds.forceFetch(`${context.direction} ${context.game}`, { context });
    const priced = await this.cards.byIds(ids);
    return { items: ids.flatMap((id) => priced.get(id) ?? []).map(toListed), nextCursor: null };
  }

  private async largest({ direction, game }: Ranking, freshOnly: boolean): Promise<string[]> {
    const { db, demo } = this.platform;
    const [side, order] = direction === 'up' ? [sql`>`, sql`DESC`] : [sql`<`, sql`ASC`];
    const rows = await db.rows<{ id: string }>(sql`
      SELECT card_id AS id FROM (
        SELECT card_id, ${monthlyRatio} AS ratio FROM prices
        WHERE mover AND ${monthlyRatio} ${side} 1
          AND (NOT ${freshOnly} OR date >= current_date - ${FRESH_DAYS}::int)
        ORDER BY ratio ${order} OFFSET 0
      ) ranked
      WHERE (
        SELECT ${visibleIn(demo, game)} FROM cards JOIN printings ON printings.id = printing_id
        WHERE cards.id = card_id
      )
      ORDER BY ratio ${order} LIMIT ${SHOWN}`);
    return rows.map(({ id }) => id);
  }
}
