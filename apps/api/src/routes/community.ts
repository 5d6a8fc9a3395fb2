import {
  blockUser,
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  listBlocked,
  listComments,
  listPosts,
  unblockUser,
} from '@tcscan/contracts/community';
import { OK } from '@tcscan/contracts/endpoint';
import { actOnReport, countReports, createReport, listReports } from '@tcscan/contracts/reports';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function communityRoutes({ blocks, feed, moderation }: Services): Route[] {
  return [
    route(listPosts, ({ user, query }) => feed.posts(user.id, query)),
    route(createPost, ({ user, body }) => feed.addPost(user.id, body)),
    route(getPost, ({ user, params }) => feed.post(user.id, params.id)),
    route(deletePost, ({ user, params }) => feed.removePost(user.id, params.id).then(() => OK)),
    route(listComments, ({ user, params, query }) => feed.comments(user.id, params.id, query)),
    route(createComment, ({ user, params, body }) =>
      feed.addComment(user.id, params.id, body.text),
    ),
    route(deleteComment, ({ user, params }) =>
      feed.removeComment(user.id, params.id).then(() => OK),
    ),

    route(listBlocked, ({ user, query }) => blocks.list(user.id, query)),
    route(blockUser, ({ user, params }) => blocks.block(user.id, params.id).then(() => OK)),
    route(unblockUser, ({ user, params }) => blocks.unblock(user.id, params.id).then(() => OK)),

    route(createReport, ({ user, body }) => moderation.report(user.id, body)),
    route(listReports, ({ query }) => moderation.queue(query)),
    route(countReports, async () => ({ open: await moderation.countOpen() })),
    route(actOnReport, ({ user, params, body }) =>
      moderation.act(user, params.id, body.action).then(() => OK),
    ),
  ];
}
