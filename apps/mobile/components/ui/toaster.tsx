import type { ReactElement } from 'react';
import { toast, Toaster as NativeToaster } from 'sonner-native';

export interface ToasterProps {
  position: 'top-center' | 'bottom-center';
  offset: number;
}

export const Toaster = (props: ToasterProps): ReactElement => (
  <NativeToaster visibleToasts={3} gap={8} {...props} />
);

/** Returns what dismisses it. */
export function presentToast(content: ReactElement, duration: number): () => void {
  const id = toast.custom(content, { duration });
  return () => void toast.dismiss(id);
}
