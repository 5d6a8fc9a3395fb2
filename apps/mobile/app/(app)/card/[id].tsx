export { CardDetailScreen as default } from '@/features/card-detail/CardDetailScreen';
