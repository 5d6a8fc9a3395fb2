export { NewDealScreen as default } from '@/features/vendor/deals/NewDealScreen';
