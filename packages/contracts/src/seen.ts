import { z } from 'zod';
import { GRADING_COMPANIES } from './cards';

export const EDITIONS = ['1st', 'unlimited', 'limited'] as const;
export type Edition = (typeof EDITIONS)[number];

export const FINISHES = ['normal', 'foil', 'reverse'] as const;
export type Finish = (typeof FINISHES)[number];

export const seenSlabSchema = z.object({
  company: z.enum([...GRADING_COMPANIES, 'other']).nullable(),
  grade: z.number().nullable(),
  cert: z.string().nullable(),
});
export type SeenSlab = z.infer<typeof seenSlabSchema>;

/** What the photo shows, whatever the catalog has. A field is null when the photo does not settle it. */
export const seenSchema = z.object({
  number: z.string().nullable(),
  /** ISO 639-1. */
  language: z.string().nullable(),
  edition: z.enum(EDITIONS).nullable(),
  finish: z.enum(FINISHES).nullable(),
  slab: seenSlabSchema.nullable(),
});
export type Seen = z.infer<typeof seenSchema>;

export const NOTHING_SEEN: Seen = {
  number: null,
  language: null,
  edition: null,
  finish: null,
  slab: null,
};
