import { z } from 'zod';
import { cardSchema, currentPricesShape, type PricedCard } from './cards';
import { dateSchema, endpoint, idParams, pageOf, pageQuery } from './endpoint';
import { gameSchema } from './games';

export const MAX_SEARCH_LENGTH = 200;

/** A card's own fields, with its current prices beside them. */
export const listedCardSchema = cardSchema.extend(currentPricesShape);
export type ListedCard = z.infer<typeof listedCardSchema>;

export const toListed = ({ card, prices, estimates }: PricedCard): ListedCard => ({
  ...card,
  prices,
  estimates,
});
export const toPriced = ({ prices, estimates, ...card }: ListedCard): PricedCard => ({
  card,
  prices,
  estimates,
});

const cardPage = pageOf(listedCardSchema);
const gameFilter = z.preprocess((game) => game || undefined, gameSchema.optional()).optional();

export const searchCards = endpoint({
  method: 'GET',
  path: '/cards',
  summary: 'Search by name, set and collector number, best match first',
  access: 'user',
  query: pageQuery.extend({
    q: z
      .string()
      .max(MAX_SEARCH_LENGTH, `A search can have at most ${MAX_SEARCH_LENGTH} characters.`)
      .default(''),
    game: gameFilter,
  }),
  reply: cardPage,
});

export const getCard = endpoint({
  method: 'GET',
  path: '/cards/:id',
  summary: 'A card, and every variant of its printing',
  access: 'user',
  params: idParams,
  reply: listedCardSchema.extend({ variants: z.array(listedCardSchema) }),
});

export const listPrintings = endpoint({
  method: 'GET',
  path: '/cards/:id/printings',
  summary: "Every printing with this card's name: its own, those of its set, then the newest",
  access: 'user',
  params: idParams,
  query: pageQuery,
  reply: cardPage,
});

export const cardSetSchema = z.object({
  game: gameSchema,
  key: z.string(),
  code: z.string(),
  name: z.string(),
  releaseDate: dateSchema.nullable(),
  sample: z.boolean(),
});
export type CardSet = z.infer<typeof cardSetSchema>;

export const listSets = endpoint({
  method: 'GET',
  path: '/games/:game/sets',
  summary: "All of a game's sets, newest first",
  access: 'user',
  params: z.object({ game: gameSchema }),
  reply: pageOf(cardSetSchema),
});

export const listSetCards = endpoint({
  method: 'GET',
  path: '/games/:game/cards',
  summary: "A set's cards in the order of their numbers",
  access: 'user',
  params: z.object({ game: gameSchema }),
  query: pageQuery.extend({ set: z.string().max(500).default('') }),
  reply: cardPage,
});

export const listMovers = endpoint({
  method: 'GET',
  path: '/movers',
  summary: 'The cards whose Near Mint price rose or fell most in 30 days',
  access: 'user',
  query: z.object({ game: gameFilter, direction: z.enum(['up', 'down']).default('up') }),
  reply: cardPage,
});
