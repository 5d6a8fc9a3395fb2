import { toCents } from '@tcscan/contracts/money';
import { gradedSales } from '../../src/db/schema';
import type { TestServer } from './server';

/** PSA 9 sales, oldest first, in dollars. */
export const addSales = ({ db }: TestServer, card, dollars, variant = card.variant) =>
  db.insert(gradedSales).values(
    dollars.map((price, day) => ({
      printingId: card.printingId,
      variant,
      company: 'PSA',
      grade: 9,
      soldPrice: toCents(price),
      soldAt: `2026-03-0${day + 1}`,
    })),
  );
