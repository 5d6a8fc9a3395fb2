import { getPost, listBlocked, listComments, listPosts } from '@tcscan/contracts/community';

/** Any write in the community can change any of these. */
export const COMMUNITY_READS = [listPosts, getPost, listComments, listBlocked];
