import { z } from 'zod';
import { bookAmountSchema, centsIn, denominationSchema, recordCurrencySchema } from './books';
import { cardSchema } from './cards';
import { copySchema } from './copy';
import { endpoint, idParams, idSchema, pageOf, pageQuery, timestampSchema } from './endpoint';
import { fromCents, toCents } from './money';

export const MAX_DEAL_ITEMS = 2000;
export const NAMED_CARDS = 3;

export const DEAL_TYPES = ['buy', 'sell', 'trade'] as const;
export type DealType = (typeof DEAL_TYPES)[number];

/** `in` comes to the vendor; `out` goes to the customer. */
const directionSchema = z.enum(['in', 'out']);
export type Direction = z.infer<typeof directionSchema>;

export const DIRECTIONS_OF: Record<DealType, Direction[]> = {
  buy: ['in'],
  sell: ['out'],
  trade: ['out', 'in'],
};

interface PricedLine {
  price: number | null;
  direction: Direction;
}

export interface Cash {
  cashIn: number;
  cashOut: number;
}

/** The cash that evens a deal: what the cards going out fetch, less what those coming in cost. */
export function cashFor(lines: PricedLine[]): Cash {
  const side = (wanted: Direction): number =>
    centsIn(lines.filter(({ direction }) => direction === wanted).map(({ price }) => price));
  const due = side('out') - side('in');
  return { cashIn: fromCents(Math.max(due, 0)), cashOut: fromCents(Math.max(-due, 0)) };
}

const netOf = ({ cashIn = 0, cashOut = 0 }: Partial<Cash>): number =>
  toCents(cashIn) - toCents(cashOut);

/** One physical card. */
const newItemSchema = z.object({
  cardId: idSchema,
  ...copySchema.partial().shape,
  price: bookAmountSchema,
  direction: directionSchema,
  /** What a card going out cost. Needed, and used, only when it is not in stock. */
  cost: bookAmountSchema.nullish(),
});

export const newDealSchema = z
  .object({
    /** A client may choose it, and then learn from `getDeal` whether a lost request arrived. */
    id: z.uuid().optional(),
    type: z.enum(DEAL_TYPES),
    showId: idSchema.nullish(),
    currency: recordCurrencySchema,
    items: z
      .array(newItemSchema)
      .min(1, 'Add at least one card.')
      .max(MAX_DEAL_ITEMS, `A deal can have at most ${MAX_DEAL_ITEMS} cards.`),
    /** Leave both out, and they follow from the prices. */
    cashIn: bookAmountSchema.optional(),
    cashOut: bookAmountSchema.optional(),
  })
  .superRefine((deal, context) => {
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const wanted = DIRECTIONS_OF[deal.type];
    const given = new Set(deal.items.map(({ direction }) => direction));
    if (given.size !== wanted.length || !wanted.every((direction) => given.has(direction))) {
      const cards = wanted.map((way) => (way === 'in' ? 'coming in' : 'going out')).join(' and ');
      return fault('items', `A ${deal.type} needs cards ${cards}${wanted[1] ? '' : ', only'}.`);
    }
    const due = netOf(cashFor(deal.items));
    if ((deal.cashIn ?? deal.cashOut) === undefined || netOf(deal) === due) return;
    const [more, less] = due < 0 ? ['out', 'in'] : ['in', 'out'];
    const amount = fromCents(Math.abs(due)).toFixed(2);
    fault(
      due < 0 ? 'cashOut' : 'cashIn',
      `At these prices, cash ${more} less cash ${less} must be ${amount}. Change a price or the cash.`,
    );
  });
export type NewDeal = z.output<typeof newDealSchema>;

const dealItemSchema = z.object({
  cardId: z.string(),
  ...copySchema.shape,
  price: z.number(),
  direction: directionSchema,
  /** What a card going out had cost. */
  cost: z.number().nullable(),
});

const dealSchema = denominationSchema.extend({
  id: z.string(),
  userId: z.string(),
  type: z.enum(DEAL_TYPES),
  lotId: z.string().nullable(),
  /** The customer of its lot. */
  customerLabel: z.string().nullable(),
  /** Of its `NAMED_CARDS` dearest cards. */
  cardNames: z.array(z.string()),
  showId: z.string().nullable(),
  showName: z.string().nullable(),
  items: z.array(dealItemSchema),
  cashIn: z.number(),
  cashOut: z.number(),
  /** The prices of the cards going out, less their cost. */
  profit: z.number(),
  createdAt: timestampSchema,
  /** A voided deal is kept, and counts for nothing. */
  voidedAt: timestampSchema.nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

const dealDetailSchema = dealSchema.extend({
  items: z.array(dealItemSchema.extend({ card: cardSchema })),
});
export type DealDetail = z.infer<typeof dealDetailSchema>;

const dealQuery = pageQuery.extend({ showId: idSchema.optional() });
export type DealQuery = z.output<typeof dealQuery>;

export const listDeals = endpoint({
  method: 'GET',
  path: '/deals',
  summary: 'Buys, sales and trades, newest first',
  access: 'pro',
  query: dealQuery,
  reply: pageOf(dealSchema),
});

export const getDeal = endpoint({
  method: 'GET',
  path: '/deals/:id',
  summary: 'A deal with its cards',
  access: 'pro',
  params: idParams,
  reply: dealDetailSchema,
});

export const recordDeal = endpoint({
  method: 'POST',
  path: '/deals',
  summary: 'Record a buy, sale or trade, and move its cards in and out of stock',
  access: 'pro',
  body: newDealSchema,
  reply: dealSchema,
});

export const voidDeal = endpoint({
  method: 'POST',
  path: '/deals/:id/void',
  summary: 'Mark a deal as void and put its stock back as it was. A second call does nothing',
  access: 'pro',
  params: idParams,
  reply: dealDetailSchema,
});
