import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { Toaster } from 'sonner';
import { queryClient } from './lib/api';
import { Shell } from './shell/Shell';
import './styles.css';

const TOAST_CLASSES = {
  toast: 'flex w-full items-center gap-3 rounded-card border bg-overlay p-3 font-sans text-sm',
  error: '[&_svg]:text-danger',
  success: '[&_svg]:text-gain',
  actionButton: 'ml-auto px-2 font-bold underline',
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <BrowserRouter basename="/console">
      <Shell />
    </BrowserRouter>
    <Toaster position="top-center" toastOptions={{ unstyled: true, classNames: TOAST_CLASSES }} />
  </QueryClientProvider>,
);
