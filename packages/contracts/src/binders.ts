import { z } from 'zod';
import { endpoint, idParams, okSchema, pageOf, timestampSchema, typedText } from './endpoint';

/** Few enough that the list is always one page. */
export const MAX_BINDERS = 500;
export const MAX_BINDER_NAME = 40;

const binderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
});
export type Binder = z.infer<typeof binderSchema>;

export const binderFormSchema = z.object({ name: typedText('Binder name', MAX_BINDER_NAME) });

export const listBinders = endpoint({
  method: 'GET',
  path: '/binders',
  summary: 'Every binder, oldest first',
  access: 'user',
  reply: pageOf(binderSchema),
});

export const createBinder = endpoint({
  method: 'POST',
  path: '/binders',
  summary: 'Create a binder',
  access: 'user',
  body: binderFormSchema.extend({ id: z.uuid().optional() }),
  reply: binderSchema,
});

export const renameBinder = endpoint({
  method: 'PATCH',
  path: '/binders/:id',
  summary: 'Rename a binder',
  access: 'user',
  params: idParams,
  body: binderFormSchema,
  reply: binderSchema,
});

export const deleteBinder = endpoint({
  method: 'DELETE',
  path: '/binders/:id',
  summary: 'Delete a binder and keep its cards',
  access: 'user',
  params: idParams,
  reply: okSchema,
});
