import { z } from 'zod';
import { GRADING_COMPANIES } from './cards';
import { endpoint, idSchema } from './endpoint';
import { EDITIONS, FINISHES } from './seen';

export const SAMPLE_LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'pt', 'ja'] as const;
export type SampleLanguage = (typeof SAMPLE_LANGUAGES)[number];

const sampleChoiceSchema = z.object({
  printingId: idSchema.optional(),
  language: z.enum(SAMPLE_LANGUAGES).optional(),
  edition: z.enum(EDITIONS).optional(),
  finish: z.enum(FINISHES).optional(),
  /** Puts the card in this company's slab. */
  slab: z.enum(GRADING_COMPANIES).optional(),
});
export type SampleChoice = z.infer<typeof sampleChoiceSchema>;

export const getSamplePhoto = endpoint({
  method: 'GET',
  path: '/samples/photo',
  summary: 'A simulated photo (JPEG) of a sample card, a random one by default; demo only',
  access: 'public',
  query: sampleChoiceSchema,
});

export const getSamplePage = endpoint({
  method: 'GET',
  path: '/samples/page',
  summary: 'A simulated photo (JPEG) of a binder page of sample cards; demo only',
  access: 'public',
});

export const getSampleSheet = endpoint({
  method: 'GET',
  path: '/samples/sheet',
  summary: 'A page of sample cards to print at real size; demo only',
  access: 'public',
});
