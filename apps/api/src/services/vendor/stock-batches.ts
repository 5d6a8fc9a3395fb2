import { exchange, type Denomination } from '@tcscan/contracts/books';
import type { Condition } from '@tcscan/contracts/cards';
import type { Cents } from '@tcscan/contracts/money';
import type { stockItems } from '../../db/schema';
import { newId } from '../../db/schema/columns';

type Batch = typeof stockItems.$inferInsert & { id: string };

interface Copy {
  cardId: string;
  condition: Condition;
}

const keyOf = ({ cardId, condition }: Copy): string => `${condition} ${cardId}`;

/** A vendor's stock of some cards, in memory, while one deal works on it. */
export class StockBatches {
  readonly changed = new Set<Batch>();
  private readonly queues: Map<string, Batch[]>;

  constructor(
    private readonly userId: string,
    private readonly money: Denomination,
    oldestFirst: Batch[],
  ) {
    this.queues = Map.groupBy(oldestFirst, keyOf);
  }

  /** Takes the oldest copy and gives its cost, or null when there is none. */
  take(copy: Copy): Cents | null {
    const queue = this.queues.get(keyOf(copy)) ?? [];
    const [oldest] = queue;
    if (!oldest) return null;
    if (--oldest.quantity === 0) queue.shift();
    this.changed.add(oldest);
    return exchange(oldest.unitCost, oldest, this.money);
  }

  put(copy: Copy, unitCost: Cents): void {
    const { currency, perDollar } = this.money;
    const queue = this.queues.get(keyOf(copy)) ?? [];
    let batch = queue.at(-1);
    // Joining any batch but the newest would let this copy jump the queue.
    if (
      batch?.unitCost !== unitCost ||
      batch.currency !== currency ||
      batch.perDollar !== perDollar
    ) {
      const { cardId, condition } = copy;
      const stocked = { userId: this.userId, cardId, condition, unitCost, currency, perDollar };
      batch = { ...stocked, id: newId(), quantity: 0 };
      queue.push(batch);
      this.queues.set(keyOf(copy), queue);
    }
    batch.quantity++;
    this.changed.add(batch);
  }
}
