import { useEffect } from 'react';

/** Runs a handler by `KeyboardEvent.key`, unless the user is typing or a dialog is open. */
export function useShortcuts(keys: Record<string, () => void> | null): void {
  useEffect(() => {
    function handle(event: KeyboardEvent): void {
      if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]'))
        return;
      keys?.[event.key]?.();
    }
    document.addEventListener('keydown', handle);
    return () => document.removeEventListener('keydown', handle);
  }, [keys]);
}
