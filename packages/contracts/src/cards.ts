import { z } from 'zod';
import { dateSchema } from './endpoint';
import { gameSchema } from './games';

export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export const conditionSchema = z.enum(CONDITIONS);
export type Condition = z.infer<typeof conditionSchema>;

export const CONDITION_NAMES: Record<Condition, string> = {
  NM: 'Near Mint',
  LP: 'Lightly Played',
  MP: 'Moderately Played',
  HP: 'Heavily Played',
  DMG: 'Damaged',
};

export const GRADING_COMPANIES = ['PSA', 'BGS', 'CGC', 'SGC', 'TAG'] as const;
export const companySchema = z.enum(GRADING_COMPANIES);
export type GradingCompany = z.infer<typeof companySchema>;

/** The grades that a company gives, lowest first. PSA and TAG have no 9.5. */
export function gradesGivenBy(company: GradingCompany): number[] {
  const halfSteps = Array.from({ length: 19 }, (_, step) => 1 + step / 2);
  return company === 'PSA' || company === 'TAG' ? halfSteps.filter((g) => g !== 9.5) : halfSteps;
}

/** A printing (one picture, one marketplace product) in one variant, with prices of its own. */
export const cardSchema = z.object({
  id: z.string(),
  printingId: z.string(),
  game: gameSchema,
  setCode: z.string(),
  setName: z.string(),
  number: z.string(),
  name: z.string(),
  variant: z.string(),
  /** Free text about the picture, such as "Alternate Art" or a rarity. It selects no price. */
  artNote: z.string(),
  language: z.string(),
  /** A path on our own server. */
  imageUrl: z.string().nullable(),
  releaseDate: dateSchema.nullable(),
  sample: z.boolean(),
  /** The feed has dropped this variant or product, so its price no longer follows the market. */
  delisted: z.literal(true).optional(),
});
export type Card = z.infer<typeof cardSchema>;

/** The marketplace's product feed, a seller's export, the operator's own file, or a support agent. */
export const priceSourceSchema = z.enum(['feed', 'seller', 'own', 'support']);
export type PriceSource = z.infer<typeof priceSourceSchema>;

/** US dollars. A missing price is null, never 0. */
export const pricePointSchema = z.object({
  cardId: z.string(),
  condition: conditionSchema,
  market: z.number().nullable(),
  low: z.number().nullable(),
  /** Null when the source gave no date; `importedOn` then says when the price arrived. */
  date: dateSchema.nullable(),
  importedOn: dateSchema.optional(),
  /** The market price's change over 30 days, in percent, where history reaches back that far. */
  trendPct: z.number().optional(),
  /** Given for current prices, and not in history. */
  source: priceSourceSchema.optional(),
  /** The marketplace's page for the product, where the price is the marketplace's. */
  url: z.string().optional(),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

/** US dollars, for a condition without a market price: a usual share of the Near Mint price. */
export const conditionEstimateSchema = z.object({ condition: conditionSchema, market: z.number() });
export type ConditionEstimate = z.infer<typeof conditionEstimateSchema>;

export const currentPricesShape = {
  prices: z.array(pricePointSchema),
  estimates: z.array(conditionEstimateSchema).optional(),
};

export const pricedCardSchema = z.object({ card: cardSchema, ...currentPricesShape });
export type PricedCard = z.infer<typeof pricedCardSchema>;

export type MarketPrice = Pick<PricePoint, 'condition' | 'market'>;
