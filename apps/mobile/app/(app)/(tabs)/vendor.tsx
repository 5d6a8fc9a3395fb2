export { VendorScreen as default } from '@/features/vendor/VendorScreen';
