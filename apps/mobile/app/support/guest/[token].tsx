export { GuestThreadScreen as default } from '@/features/support/GuestThreadScreen';
