export { ShowScreen as default } from '@/features/vendor/shows/ShowScreen';
