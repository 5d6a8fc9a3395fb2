import { exchange, type Denomination } from '@tcscan/contracts/books';
import { copyKey, copyOf, type Copy } from '@tcscan/contracts/copy';
import type { Cents } from '@tcscan/contracts/money';
import type { stockItems } from '../../db/schema';
import { newId } from '../../db/schema/columns';

type Batch = Omit<typeof stockItems.$inferSelect, 'position'>;
type CardCopy = Copy & { cardId: string };

const keyOf = (copy: CardCopy): string => copyKey(copy.cardId, copy);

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

  /** Takes the oldest such copy, if there is one. */
  take(copy: CardCopy): { stockId: string; cost: Cents } | null {
    const oldest = this.inStock(copy)[0];
    if (!oldest) return null;
    this.count(oldest, -1);
    return { stockId: oldest.id, cost: exchange(oldest.unitCost, oldest, this.money) };
  }

  /** Gives the id of the batch that the copy joined. */
  put(copy: CardCopy, unitCost: Cents): string {
    let batch = this.inStock(copy).at(-1);
    // Joining any batch but the newest would let this copy jump the queue.
    if (!batch || !this.costs(batch, unitCost)) {
      const { currency, perDollar } = this.money;
      const stocked = { userId: this.userId, cardId: copy.cardId, unitCost, currency, perDollar };
      batch = { ...copyOf(copy), ...stocked, id: newId(), quantity: 0 };
      this.queues.set(keyOf(copy), [...this.queueOf(copy), batch]);
    }
    this.count(batch, 1);
    return batch.id;
  }

  /** Undoes `take`. */
  giveBack(copy: CardCopy, stockId: string): void {
    const batch = this.queueOf(copy).find(({ id }) => id === stockId);
    if (batch) this.count(batch, 1);
  }

  /** Undoes `put`, with a like copy of the same cost if its own batch is sold. False without one. */
  takeBack(copy: CardCopy, unitCost: Cents, stockId: string | null): boolean {
    const alike = this.inStock(copy).filter((batch) => this.costs(batch, unitCost));
    const batch = alike.find(({ id }) => id === stockId) ?? alike.at(-1);
    if (batch) this.count(batch, -1);
    return batch !== undefined;
  }

  private queueOf(copy: CardCopy): Batch[] {
    return this.queues.get(keyOf(copy)) ?? [];
  }

  private inStock(copy: CardCopy): Batch[] {
    return this.queueOf(copy).filter(({ quantity }) => quantity > 0);
  }

  private costs(batch: Batch, unitCost: Cents): boolean {
    const { currency, perDollar } = this.money;
    return (
      batch.unitCost === unitCost && batch.currency === currency && batch.perDollar === perDollar
    );
  }

  private count(batch: Batch, change: number): void {
    batch.quantity += change;
    this.changed.add(batch);
  }
}
