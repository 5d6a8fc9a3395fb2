import { z } from 'zod';
import {
  dateSchema,
  endpoint,
  idParams,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
} from './endpoint';

/** A file of the sync's source whose content cannot be believed. None of it has been imported. */
export const heldFileSchema = z.object({
  id: z.string(),
  /** Its URL or path. */
  name: z.string(),
  /** The day of its prices. */
  date: dateSchema.nullable(),
  reason: z.string(),
  heldAt: timestampSchema,
  /** An agent has released it, and its import is under way. */
  released: z.boolean(),
});
export type HeldFile = z.infer<typeof heldFileSchema>;

const choiceBody = z.object({
  /** Also every file held before this one. One held later, which the agent has not seen, stays. */
  andOlder: z.boolean().default(false),
});
export type HeldChoice = { id: string } & z.output<typeof choiceBody>;

export const listHeldFiles = endpoint({
  method: 'GET',
  path: '/console/held-files',
  summary: 'Files that the sync has held back, newest first',
  access: 'agent',
  query: pageQuery,
  reply: pageOf(heldFileSchema),
});

export const countHeldFiles = endpoint({
  method: 'GET',
  path: '/console/held-files/counts',
  summary: 'How many held files wait for a decision',
  access: 'agent',
  reply: z.object({ waiting: z.number() }),
});

export const releaseHeldFile = endpoint({
  method: 'POST',
  path: '/console/held-files/:id/release',
  summary: 'Import a held file after all',
  access: 'agent',
  params: idParams,
  body: choiceBody,
  reply: okSchema,
});

export const discardHeldFile = endpoint({
  method: 'POST',
  path: '/console/held-files/:id/discard',
  summary: 'Drop a held file; its cards keep the prices that they have',
  access: 'agent',
  params: idParams,
  body: choiceBody,
  reply: okSchema,
});
