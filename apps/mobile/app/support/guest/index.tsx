export { GuestTicketScreen as default } from '@/features/support/GuestTicketScreen';
