import { signOut as revokeSession } from '@tcscan/contracts/account';
import { useEffect } from 'react';
import { confirm } from '@/components/ui/confirm';
import { api } from '@/lib/api/client';
import { endSession } from './session';

const unsentWork = new Set<string>();

/** While `warning` is a sentence, signing out shows it and asks first. */
export function useUnsentWork(warning: string | null): void {
  useEffect(() => {
    if (!warning) return;
    unsentWork.add(warning);
    return () => void unsentWork.delete(warning);
  }, [warning]);
}

export async function signOut(): Promise<void> {
  const agreed =
    unsentWork.size === 0 ||
    (await confirm({
      title: 'Sign out and lose unsent work?',
      message: [...unsentWork].join(' '),
      action: 'Sign out anyway',
      destructive: true,
    }));
  if (!agreed) return;
  // Signing out must work offline too; the token is then forgotten and left to expire.
  api(revokeSession).catch(() => undefined);
  await endSession('left');
}
