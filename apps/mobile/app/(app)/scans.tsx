export { ScanHistoryScreen as default } from '@/features/scan/history/ScanHistoryScreen';
