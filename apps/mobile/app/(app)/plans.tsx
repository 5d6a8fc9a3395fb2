export { PlansScreen as default } from '@/features/plans/PlansScreen';
