import { signOut as revokeSession } from '@tcscan/contracts/account';
import { confirm } from '@/components/ui';
import { api } from '@/lib/api';
import { countOf } from '@/lib/format';
import { useOutbox } from '@/lib/outbox';
import { endSession } from '@/lib/session/session';
import { unsentWork } from '@/lib/session/unsent-work';

export async function signOut(): Promise<void> {
  const { length } = useOutbox.getState().writes;
  const warnings = [...unsentWork];
  if (length > 0) warnings.unshift(`${countOf(length, 'change')} could not be sent yet.`);
  const agreed =
    warnings.length === 0 ||
    (await confirm({
      title: 'Sign out and lose unsent work?',
      message: warnings.join(' '),
      action: 'Sign out anyway',
      destructive: true,
    }));
  if (!agreed) return;
  // Signing out must work offline too; the token is then forgotten and left to expire.
  api(revokeSession).catch(() => undefined);
  await endSession('left');
}
