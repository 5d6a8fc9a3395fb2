import {
  getPost,
  listBlocked,
  listComments,
  listPosts,
  type Content,
} from '@tcscan/contracts/community';
import { changePages, queryClient } from '@/lib/api';

/** Any write in the community can change any of these. */
export const COMMUNITY_READS = [listPosts, getPost, listComments, listBlocked];

/** Takes posts and comments out of everything already loaded, which would outlast a failed refresh. */
export function forgetContent(isGone: (content: Content) => boolean): void {
  changePages(listPosts, (posts) => posts.filter((post) => !isGone(post)));
  changePages(listComments, (comments) => comments.filter((comment) => !isGone(comment)));
  void queryClient.resetQueries({
    queryKey: [getPost.path],
    predicate: ({ state }) => state.data !== undefined && isGone(state.data as Content),
  });
}
