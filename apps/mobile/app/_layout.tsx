import '@/global.css';

export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/components/shell/RootLayout';
