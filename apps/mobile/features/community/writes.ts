import { createComment, createPost, type Comment, type Post } from '@tcscan/contracts/community';
import type { RequestOf } from '@tcscan/contracts/endpoint';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui';
import { defineWrite, type Write } from '@/lib/outbox';
import { COMMUNITY_READS } from './reads';

const postWrite = defineWrite<RequestOf<typeof createPost>, Post>({
  name: 'post',
  lane: 'messages',
  label: () => 'your post',
  changes: () => ['feed'],
  send: (request, { call }) => call(createPost, request),
  invalidates: COMMUNITY_READS,
});

const commentWrite = defineWrite<RequestOf<typeof createComment>, Comment>({
  name: 'comment',
  lane: 'messages',
  label: () => 'your comment',
  changes: ({ params }) => [`post:${params.id}`],
  send: (request, { call }) => call(createComment, request),
  invalidates: COMMUNITY_READS,
});

/** Once this resolves the text is the outbox's, which sends it once, also after a restart. */
function sender<Job>(write: Write<Job, unknown>): (job: Job) => Promise<void> {
  return async (job) => {
    if (!(await write.submit(job, randomUUID())))
      showToast('Saved. It will be posted when you are back online.');
  };
}

export const sendPost = sender(postWrite);
export const sendComment = sender(commentWrite);
