import { z } from 'zod';
import { cardSchema } from './cards';
import {
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';
import { mediaKeySchema } from './media';

/** All that one user sees of another. */
export const memberSchema = z.object({ id: z.string(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

const contentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Content = z.infer<typeof contentSchema>;

export const postSchema = contentSchema.extend({
  cardId: z.string().nullable(),
  card: cardSchema.nullable(),
  photoKey: z.string().nullable(),
  photoUrl: z.string().nullable(),
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = contentSchema.extend({ postId: z.string() });
export type Comment = z.infer<typeof commentSchema>;

export const listPosts = endpoint({
  method: 'GET',
  path: '/posts',
  summary: 'The feed, newest first, without users whom you block',
  access: 'user',
  query: pageQuery,
  reply: pageOf(postSchema),
});

export const createPost = endpoint({
  method: 'POST',
  path: '/posts',
  summary: 'Post to the community',
  access: 'user',
  body: z.object({
    text: typedText('Post', 2000),
    cardId: idSchema.nullish(),
    photoKey: mediaKeySchema.nullish(),
  }),
  reply: postSchema,
});

export const getPost = endpoint({
  method: 'GET',
  path: '/posts/:id',
  summary: 'One post',
  access: 'user',
  params: idParams,
  reply: postSchema,
});

export const deletePost = endpoint({
  method: 'DELETE',
  path: '/posts/:id',
  summary: 'Delete your post, with its comments, and its photo unless another record uses it',
  access: 'user',
  params: idParams,
  reply: okSchema,
});

export const listComments = endpoint({
  method: 'GET',
  path: '/posts/:id/comments',
  summary: "A post's comments, newest first",
  access: 'user',
  params: idParams,
  query: pageQuery,
  reply: pageOf(commentSchema),
});

export const createComment = endpoint({
  method: 'POST',
  path: '/posts/:id/comments',
  summary: 'Comment on a post',
  access: 'user',
  params: idParams,
  body: z.object({ text: typedText('Comment', 1000) }),
  reply: commentSchema,
});

export const deleteComment = endpoint({
  method: 'DELETE',
  path: '/comments/:id',
  summary: 'Delete your comment',
  access: 'user',
  params: idParams,
  reply: okSchema,
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The users whom you block',
  access: 'user',
  query: pageQuery,
  reply: pageOf(memberSchema),
});

export const blockUser = endpoint({
  method: 'PUT',
  path: '/blocks/:id',
  summary: "Hide a user's posts and comments from yourself",
  access: 'user',
  params: idParams,
  reply: okSchema,
});

export const unblockUser = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Stop blocking a user',
  access: 'user',
  params: idParams,
  reply: okSchema,
});
