export { ThreadScreen as default } from '@/features/support/ThreadScreen';
