export { LotScreen as default } from '@/features/vendor/lots/LotScreen';
