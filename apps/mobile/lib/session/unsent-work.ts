import { useEffect } from 'react';

export const unsentWork = new Set<string>();

/** While `warning` is a sentence, signing out shows it and asks first. */
export function useUnsentWork(warning: string | null): void {
  useEffect(() => {
    if (!warning) return;
    unsentWork.add(warning);
    return () => void unsentWork.delete(warning);
  }, [warning]);
}
