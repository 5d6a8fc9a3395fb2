export { SetScreen as default } from '@/features/prices/SetScreen';
