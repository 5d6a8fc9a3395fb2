import type { Condition } from '@tcscan/contracts/cards';
import { toCents } from '@tcscan/contracts/money';
import { cards, prices, printings } from '../../src/db/schema';
import type { TestServer } from './server';

type Fixed = Partial<typeof printings.$inferInsert> & {
  variant?: string;
  /** Market prices in dollars, dated today. */
  prices?: Partial<Record<Condition, number>>;
};

/** Adds a card without a picture. Give the same `id` again for another variant of a printing. */
export async function addCard({ db, services }: TestServer, fixed: Fixed = {}) {
  const { variant = 'Normal', prices: dollars = {}, id = crypto.randomUUID(), ...printing } = fixed;
  const today = new Date().toISOString().slice(0, 10);
  await db
    .insert(printings)
    .values({
      id,
      game: 'pokemon',
      setKey: 'test',
      setName: 'Test Set',
      name: 'Test Card',
      ...printing,
    })
    .onConflictDoNothing();
  const [{ id: cardId }] = await db.insert(cards).values({ printingId: id, variant }).returning();
  for (const [condition, market] of Object.entries(dollars)) {
    await db.insert(prices).values({
      cardId,
      condition,
      importedMarket: toCents(market),
      date: today,
      importedOn: today,
    });
  }
  return (await services.cards.require(cardId)).card;
}
