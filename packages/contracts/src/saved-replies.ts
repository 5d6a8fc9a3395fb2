import { z } from 'zod';
import { endpoint, idParams, okSchema, pageOf, typedText } from './endpoint';
import { messageTextSchema } from './tickets';

export const savedReplyFields = z.object({
  title: typedText('Title', 80),
  text: messageTextSchema,
});
export const savedReplySchema = z.object({ id: z.string(), title: z.string(), text: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const listSavedReplies = endpoint({
  method: 'GET',
  path: '/console/saved-replies',
  summary: 'The saved replies that all agents share, by title',
  access: 'agent',
  reply: pageOf(savedReplySchema),
});

export const createSavedReply = endpoint({
  method: 'POST',
  path: '/console/saved-replies',
  summary: 'Add a saved reply',
  access: 'agent',
  body: savedReplyFields,
  reply: savedReplySchema,
});

export const updateSavedReply = endpoint({
  ...createSavedReply,
  method: 'PUT',
  path: '/console/saved-replies/:id',
  summary: 'Change a saved reply',
  params: idParams,
});

export const deleteSavedReply = endpoint({
  method: 'DELETE',
  path: '/console/saved-replies/:id',
  summary: 'Delete a saved reply',
  access: 'agent',
  params: idParams,
  reply: okSchema,
});
