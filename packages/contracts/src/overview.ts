import { z } from 'zod';
import { reportedCardSchema } from './console-cards';
import { dateSchema, endpoint, timestampSchema } from './endpoint';
import { gameSchema } from './games';

/** The period of the reply time, the ratings and the most reported cards. */
export const OVERVIEW_DAYS = 30;

const gameHealthSchema = z.object({
  game: gameSchema,
  printings: z.number(),
  missingPictures: z.number(),
  /** Null when the game has no dated price. */
  newestPrice: dateSchema.nullable(),
  stale: z.boolean(),
});
export type GameHealth = z.infer<typeof gameHealthSchema>;

const overviewSchema = z.object({
  open: z.number(),
  unassigned: z.number(),
  longestWaitSince: timestampSchema.nullable(),
  medianFirstReplySeconds: z.number().nullable(),
  /** What users answered when a closed ticket asked whether it had helped. */
  helped: z.object({ yes: z.number(), no: z.number() }),
  mostReported: z.array(reportedCardSchema),
  games: z.array(gameHealthSchema),
  sync: z.object({
    state: z.enum(['off', 'ok', 'stale', 'failed']),
    lastSuccessAt: timestampSchema.nullable(),
    failure: z.string().nullable(),
  }),
});
export type Overview = z.infer<typeof overviewSchema>;

export const getOverview = endpoint({
  method: 'GET',
  path: '/console/overview',
  summary: 'The state of the queue, the catalog and the daily sync',
  access: 'agent',
  reply: overviewSchema,
});
