export { DealScreen as default } from '@/features/vendor/deals/DealScreen';
