import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  savedReplySchema,
  updateSavedReply,
} from './saved-replies';

export const MAX_HELP_QUESTION_LENGTH = 400;

export const findHelp = endpoint({
  method: 'GET',
  path: '/help',
  summary: 'Up to three help answers that match a question, best first',
  access: 'public',
  query: z.object({ q: z.string().max(MAX_HELP_QUESTION_LENGTH).default('') }),
  reply: pageOf(savedReplySchema),
});

// Like a saved reply, a help answer is a title and a text.

export const listHelpAnswers = endpoint({
  ...listSavedReplies,
  path: '/console/help',
  summary: 'The help answers that users are offered, by title',
});

export const createHelpAnswer = endpoint({
  ...createSavedReply,
  path: '/console/help',
  summary: 'Add a help answer, which anyone may read',
});

export const updateHelpAnswer = endpoint({
  ...updateSavedReply,
  path: '/console/help/:id',
  summary: 'Change a help answer',
});

export const deleteHelpAnswer = endpoint({
  ...deleteSavedReply,
  path: '/console/help/:id',
  summary: 'Delete a help answer',
});
