import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { toast, Toaster as WebToaster } from 'sonner';
import type { ToasterProps } from './toaster';

/** Draws above open sheets, which a browser stacks outside the app's root. */
export function Toaster({ position, offset }: ToasterProps): ReactElement {
  const edges = { top: offset, bottom: offset, left: 0, right: 0 };
  return createPortal(
    <WebToaster
      expand
      visibleToasts={3}
      gap={8}
      position={position}
      offset={edges}
      mobileOffset={edges}
    />,
    document.body,
  );
}

export function presentToast(content: ReactElement, duration: number): () => void {
  // Hovering would hold a toast over whatever lies under it, so only its buttons take the pointer.
  const className = 'pointer-events-none w-full [&_button]:pointer-events-auto';
  const id = toast.custom(() => content, { duration, className });
  return () => void toast.dismiss(id);
}
