export { NewPostScreen as default } from '@/features/community/NewPostScreen';
