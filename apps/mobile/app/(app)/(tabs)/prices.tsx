export { PricesScreen as default } from '@/features/prices/PricesScreen';
