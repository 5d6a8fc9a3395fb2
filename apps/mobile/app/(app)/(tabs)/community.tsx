export { FeedScreen as default } from '@/features/community/FeedScreen';
