import { XIcon } from '@phosphor-icons/react';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. Its first field, if it has one, takes the focus. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => {
    dialog.current?.showModal();
    dialog.current?.querySelector<HTMLElement>('input, textarea')?.focus();
  }, []);
  return (
    <dialog
      ref={dialog}
      aria-label={title}
      onClose={onClose}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
      className="mx-auto mt-[10dvh] max-h-[80dvh] w-130 max-w-[calc(100vw-2rem)] flex-col rounded-card border bg-surface text-ink backdrop:bg-scrim open:flex"
    >
      <header className="flex items-center justify-between border-b py-2 pr-2 pl-4">
        <h2 className="text-base font-bold">{title}</h2>
        <Button iconOnly icon={XIcon} label="Dismiss" variant="ghost" onClick={onClose} />
      </header>
      <div className="flex flex-col gap-3 overflow-y-auto p-4">{children}</div>
    </dialog>
  );
}
