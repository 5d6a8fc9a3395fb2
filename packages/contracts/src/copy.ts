import { z } from 'zod';
import { conditionSchema, GRADING_COMPANIES, type Card, type Condition } from './cards';
import type { Seen } from './seen';
import { unlistedVariantOf } from './variant-names';

export const MAX_CERT_LENGTH = 30;

/** A part is null while it is not known, as when a label cannot be read. */
export const slabSchema = z.object({
  company: z.enum([...GRADING_COMPANIES, 'other']).nullable(),
  grade: z.number().min(1).max(10).multipleOf(0.5).nullable(),
  cert: z.string().trim().min(1).max(MAX_CERT_LENGTH).nullable(),
});
export type Slab = z.infer<typeof slabSchema>;

/** What sets one physical card apart from the catalog's card. Its card id goes beside it. */
export const copySchema = z.object({
  /** Counts only while `slab` is null. */
  condition: conditionSchema,
  /** ISO 639-1. Null is the card's own. */
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/, 'Use a language code such as "it".')
    .nullable(),
  /** The name of a variant that the catalog lacks. Null is the card's own. */
  unlistedVariant: z.string().trim().min(1).max(80).nullable(),
  /** Null is a raw card. */
  slab: slabSchema.nullable(),
});
export type Copy = z.infer<typeof copySchema>;

export const PLAIN_COPY: Copy = {
  condition: 'NM',
  language: null,
  unlistedVariant: null,
  slab: null,
};

/** The copy's own fields, out of anything that has them or some of them. */
export function copyOf(source: Partial<Copy>): Copy {
  const { condition = 'NM', language = null, unlistedVariant = null, slab = null } = source;
  return { condition, language, unlistedVariant, slab };
}

/** `language` as a copy of this card stores it. A photo's "zh" is the catalog's "zhs" or "zht". */
export const foreignLanguage = (
  card: Pick<Card, 'language'>,
  language: string | null,
): string | null => (language && !card.language.startsWith(language) ? language : null);

/** The copy that a photo shows, once its card is known. */
export function copyFromSeen(
  card: Pick<Card, 'language' | 'variant'>,
  seen: Seen,
  condition: Condition = 'NM',
): Copy {
  return {
    condition,
    language: foreignLanguage(card, seen.language),
    unlistedVariant: unlistedVariantOf(card.variant, seen),
    slab: seen.slab,
  };
}

/** Equal for copies that can stand in for each other. Each certificate is a copy of its own. */
export function copyKey(cardId: string, copy: Copy): string {
  const { condition, language, unlistedVariant, slab } = copy;
  const state = slab ? [slab.company, slab.grade, slab.cert] : condition;
  return JSON.stringify([cardId, language, unlistedVariant, state]);
}
