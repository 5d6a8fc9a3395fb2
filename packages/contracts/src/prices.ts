import { z } from 'zod';
import { companySchema, currentPricesShape, pricePointSchema } from './cards';
import { dateSchema, endpoint, idParams, timestampSchema } from './endpoint';

/** How far back the history of a Free account reaches, counted from the card's newest price. */
export const RECENT_DAYS = 30;

/** A price older than this is called old, and nothing is predicted from it. */
export const FRESH_DAYS = 7;

export const gradedCompSchema = z.object({
  cardId: z.string(),
  company: companySchema,
  grade: z.number(),
  soldPrice: z.number(),
  soldAt: dateSchema,
  /** The source does not say which variant was sold. */
  variantUnknown: z.boolean(),
});
export type GradedComp = z.infer<typeof gradedCompSchema>;

export const gradedValueSchema = z.object({
  company: companySchema,
  grade: z.number(),
  /** The median of the last five sales. Null when no sale is known to be of this variant. */
  value: z.number().nullable(),
  /** The dates of those sales, newest first. */
  soldOn: z.array(dateSchema),
});
export type GradedValue = z.infer<typeof gradedValueSchema>;

/** The Near Mint market price expected on `date`, which is `horizonDays` after the newest one. */
export const predictionSchema = z.object({
  cardId: z.string(),
  horizonDays: z.number(),
  date: dateSchema,
  predictedMarket: z.number(),
  /** Most outcomes fall between `low` and `high`. */
  low: z.number(),
  high: z.number(),
  generatedAt: timestampSchema,
});
export type Prediction = z.infer<typeof predictionSchema>;

export const cardPricesSchema = z.object({
  ...currentPricesShape,
  /** Oldest first. */
  history: z.array(pricePointSchema),
  // The rest is for paid tiers only.
  comps: z.array(gradedCompSchema).optional(),
  gradedValues: z.array(gradedValueSchema).optional(),
  /** Null with too little history, or when the newest price is old. */
  prediction: predictionSchema.nullable().optional(),
});
export type CardPrices = z.infer<typeof cardPricesSchema>;

export const getCardPrices = endpoint({
  method: 'GET',
  path: '/cards/:id/prices',
  summary:
    'Prices by condition and their history; for paid tiers also graded sales and a prediction',
  access: 'user',
  params: idParams,
  reply: cardPricesSchema,
});

export const MAX_PRICED_IDS = 100;

export const listCurrentPrices = endpoint({
  method: 'GET',
  path: '/prices',
  summary: "Several cards' current prices, by ids separated by commas",
  access: 'user',
  query: z.object({
    ids: z
      .string()
      .refine(
        (ids) => ids.split(',').length <= MAX_PRICED_IDS,
        `Ask for at most ${MAX_PRICED_IDS} ids.`,
      )
      .default(''),
  }),
  reply: z.object({
    /** Stays the same for as long as no price or graded sale changes. */
    revision: z.string(),
    /** An unknown id is left out. */
    items: z.array(z.object({ cardId: z.string(), ...currentPricesShape })),
  }),
});
