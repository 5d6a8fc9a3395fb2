import { signOut as revokeSession } from '@tcscan/contracts/account';
import { confirm } from '@/components/ui';
import { api } from '@/lib/api';
import { endSession } from '@/lib/session/session';
import { unsentWork } from '@/lib/session/unsent-work';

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
